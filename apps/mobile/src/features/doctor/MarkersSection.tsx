import { MARKER_REACH_DAYS } from '@health/domain/doctor/markerEffect';
import type { Average } from '@health/domain/doctor/pressureAverage';
import { counted } from '@health/domain/doctor/wording';
import { figureText } from '@health/domain/format/quantityFormats';
import { metrics } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';
import { listMarkerEffects } from '../../data/doctor/markerQueries';
import { ListGroup } from '../../ui/ListGroup';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { spoken } from '../metrics/wording';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { useLive } from '../shell/useLive';

const MOST_LISTED = 10;

export function MarkersSection({ metric, window }: MetricSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const { formats } = useUser();
  const effects = useLive(listMarkerEffects, metric, window.range, MOST_LISTED).value ?? [];
  if (effects.length === 0) return null;

  const noun = metrics[metric].aggregation === 'daily' ? 'day' : 'reading';
  const describe = (average: Average | undefined): string =>
    average
      ? `${figureText(formats.figure(metric, average.values))} (${counted(average.count, noun, formats)})`
      : 'nothing recorded';
  return (
    <Section title="Markers">
      <ListGroup>
        {[...effects].reverse().map(({ marker, before, after }) => {
          const sides = [`Before: ${describe(before)}`, `After: ${describe(after)}`];
          return (
            <ListRow
              key={marker.id}
              title={marker.label}
              subtitle={formats.day(marker.day)}
              label={spoken(`Marker: ${marker.label}`, formats.day(marker.day), ...sides)}
              onPress={() => navigation.navigate('MarkerForm', { metric, marker })}
            >
              <Text variant="caption">{sides.join('\n')}</Text>
            </ListRow>
          );
        })}
      </ListGroup>
      <Text variant="footnote" color="muted" style={{ paddingHorizontal: space.xs }}>
        Averages of up to {MARKER_REACH_DAYS} days on each side. They do not show why a number changed.
      </Text>
    </Section>
  );
}
