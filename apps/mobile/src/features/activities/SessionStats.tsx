import type { ActivitySession } from '@health/domain/activities/activitySession';
import { plainUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { Row } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { useUser } from '../shell/contexts';
import { paceLabel, paceParts } from './wording';

/** Each figure that the session has, then any further `Stat`s. */
export function SessionStats({
  session,
  children,
}: {
  session: ActivitySession;
  children?: ReactNode;
}): ReactNode {
  const { formats } = useUser();
  const { kind, distanceM, durationS, movingS = durationS, kcal, avgHr, steps } = session;
  return (
    <Row wrap align="stretch">
      {distanceM !== undefined && (
        <Stat label="Distance" parts={formats.parts(distanceM, formats.units.distance)} />
      )}
      {distanceM !== undefined && (
        <Stat
          label={paceLabel(kind)}
          parts={paceParts(kind, movingS > 0 ? distanceM / movingS : 0, formats)}
        />
      )}
      {kcal !== undefined && (
        <Stat label="Calories" parts={formats.figure('totalKcal', { totalKcal: kcal })} />
      )}
      {steps !== undefined && <Stat label="Steps" parts={formats.parts(steps, plainUnit(''))} />}
      {avgHr !== undefined && <Stat label="Average heart rate" parts={formats.figure('hr', { hr: avgHr })} />}
      {children}
    </Row>
  );
}
