import { withoutImportedTwins } from '@health/domain/activities/activitySession';
import { sum } from '@health/domain/lists';
import { daysEnding } from '@health/domain/time/localDay';
import { plainUnit } from '@health/domain/units/displayUnits';
import type { ReactNode } from 'react';
import { listSessions } from '../../data/activities/sessionQueries';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { durationParts } from './wording';

export function WeekSummary(): ReactNode {
  const { today, formats } = useUser();
  const sessions = withoutImportedTwins(useLive(listSessions, daysEnding(today, 7)).value ?? []);
  if (sessions.length === 0) return null;
  const distancesM = sessions.flatMap((session) => session.distanceM ?? []);
  const distanceM = sum(distancesM);
  return (
    <Card>
      <Text variant="strong" color="activity" role="heading" aria-level={2}>
        Last 7 days
      </Text>
      <Row wrap align="stretch">
        <Stat label="Activities" parts={formats.parts(sessions.length, plainUnit(''))} />
        <Stat label="Time" parts={durationParts(sum(sessions.map(({ durationS }) => durationS)), formats)} />
        {distanceM > 0 && <Stat label="Distance" parts={formats.parts(distanceM, formats.units.distance)} />}
      </Row>
      {distanceM > 0 && distancesM.length < sessions.length && (
        <Text variant="footnote" color="muted">
          Distance was measured in {distancesM.length} of these {sessions.length} activities.
        </Text>
      )}
    </Card>
  );
}
