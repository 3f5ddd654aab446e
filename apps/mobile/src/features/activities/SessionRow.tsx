import {
  activityLabels,
  type ActivitySession,
  momentStarted,
} from '@health/domain/activities/activitySession';
import { figureText } from '@health/domain/format/quantityFormats';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useAppNavigation } from '../shell/navigation';
import { durationParts, kindIcons } from './wording';

export function SessionRow({ session }: { session: ActivitySession }): ReactNode {
  const navigation = useAppNavigation();
  const { today, formats } = useUser();
  const { id, kind, distanceM, kcal, avgHr } = session;
  const when = formats.relativeMoment(momentStarted(session), today);
  const duration = figureText(durationParts(session.durationS, formats));
  const figures = [
    distanceM === undefined ? [] : formats.quantity(distanceM, formats.units.distance),
    kcal === undefined ? [] : formats.metric('totalKcal', kcal),
    avgHr === undefined ? [] : formats.metric('hr', avgHr),
  ].flat();
  return (
    <ListRow
      icon={kindIcons[kind]}
      iconColor="activity"
      title={`${activityLabels[kind]}, ${duration}`}
      subtitle={when}
      label={[activityLabels[kind], duration, when, ...figures].join(', ')}
      onPress={() => navigation.navigate('ActivityDetail', { id })}
    >
      <Row wrap gap="m" style={{ rowGap: 0 }}>
        {figures.map((figure) => (
          <Text key={figure} variant="caption">
            {figure}
          </Text>
        ))}
      </Row>
    </ListRow>
  );
}
