import { markedMetrics } from '@health/domain/doctor/markerEffect';
import type { ReactNode } from 'react';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useAppNavigation } from '../shell/navigation';
import { MarkersSection } from './MarkersSection';

export function DoctorSections({ metric, window }: MetricSectionProps): ReactNode {
  const navigation = useAppNavigation();
  if (!markedMetrics.includes(metric)) return null;
  return (
    <>
      <MarkersSection metric={metric} window={window} />
      <ListGroup>
        <ListRow
          icon="map-marker-outline"
          title="Add a marker"
          subtitle="Compare before and after a change"
          onPress={() => navigation.navigate('MarkerForm', { metric })}
        />
        {metric === 'systolic' && (
          <ListRow
            icon="calendar-heart"
            title="Home blood pressure week"
            subtitle="Seven days, morning and evening"
            onPress={() => navigation.navigate('HomeWeek')}
          />
        )}
        {metric === 'systolic' && (
          <ListRow
            icon="file-document-outline"
            title="Report for your doctor"
            subtitle="A PDF to send or print"
            onPress={() => navigation.navigate('Report', { range: window.range })}
          />
        )}
      </ListGroup>
    </>
  );
}
