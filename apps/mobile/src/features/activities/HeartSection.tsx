import type { ActivitySession } from '@health/domain/activities/activitySession';
import { listZoneRanges } from '@health/domain/heart/zones';
import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { useUser } from '../shell/contexts';
import { BarRow } from './BarRow';
import { stopwatchText } from './wording';

export function HeartSection({
  session,
  recoveryBpm,
}: {
  session: ActivitySession;
  recoveryBpm?: number;
}): ReactNode {
  const { formats } = useUser();
  const { avgHr, zoneSeconds, durationS, importId, maxHr } = session;
  const rangeLabels = (maxHr === undefined ? [] : listZoneRanges(maxHr)).map(
    ({ minBpm, maxBpm }) => `${formats.number(minBpm)}–${formats.metric('hr', maxBpm)}`,
  );
  const hasZones = zoneSeconds.some((seconds) => seconds > 0);
  if (importId && !hasZones) return null;
  return (
    <Section title="Heart rate zones">
      <Card>
        {hasZones ? (
          zoneSeconds.map((seconds, i) => (
            <BarRow
              key={i}
              title={`Zone ${i + 1}`}
              note={rangeLabels[i]}
              value={stopwatchText(seconds)}
              fraction={seconds / durationS}
              color="heart"
            />
          ))
        ) : (
          <Text color="muted">
            {avgHr === undefined
              ? 'No heart rate was recorded. If you wore your watch, it appears after the next sync.'
              : 'Your heart rate stayed below zone 1.'}
          </Text>
        )}
      </Card>
      {recoveryBpm !== undefined && (
        <Card>
          <Row wrap justify="space-between">
            <Text variant="strong">Recovery</Text>
            <Text variant="strong">{formats.metric('hrRecovery', recoveryBpm)}</Text>
          </Row>
          <Text variant="caption" color="muted">
            The fall in the minute after you stopped
          </Text>
        </Card>
      )}
    </Section>
  );
}
