import type { MetricId } from '@health/domain/metrics/catalogue';
import { sleepMetrics } from '@health/domain/sleep/rollUpSleep';
import type { Sleep } from '@health/domain/sleep/sleepOfDay';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { useAccount, useUser } from '../shell/contexts';
import { useOfferUndo } from '../shell/useOfferUndo';
import { MetricStats } from '../wearables/MetricStats';
import { SleepTimeline } from './SleepTimeline';

interface Props {
  kind: 'Night' | 'Nap';
  sleep: Sleep;
  currentMetric: MetricId;
}

export function SleepCard({ kind, sleep, currentMetric }: Props): ReactNode {
  const { wearables } = useAccount();
  const { formats } = useUser();
  const offerUndo = useOfferUndo();
  const deleteSleep = async (): Promise<void> =>
    offerUndo(`${kind} deleted`, await wearables.removeSleep(sleep));
  return (
    <Card>
      <Row>
        <Text variant="strong" color="sleep" grow>
          {kind === 'Nap' ? `Nap of ${formats.metric('asleepMin', sleep.asleepMin)}` : 'Night’s sleep'}
        </Text>
        <IconButton label={`Delete ${kind.toLowerCase()}`} icon="trash-can-outline" onPress={deleteSleep} />
      </Row>
      <SleepTimeline sleep={sleep} />
      {kind === 'Night' && (
        <MetricStats metricIds={sleepMetrics} values={sleep} currentMetric={currentMetric} day={sleep.date} />
      )}
    </Card>
  );
}
