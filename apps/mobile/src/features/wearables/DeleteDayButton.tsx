import { metrics } from '@health/domain/metrics/catalogue';
import { daysEnding, type LocalDay } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { listRollups } from '../../data/rollups/rollupQueries';
import type { DeletableMetric } from '../../data/wearables/deleteDay';
import { Button } from '../../ui/Button';
import { useFeedback } from '../../ui/feedback/feedback';
import { useAccount, useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';

export function DeleteDayButton({ metric, day }: { metric: DeletableMetric; day: LocalDay }): ReactNode {
  const { wearables } = useAccount();
  const { formats } = useUser();
  const { confirm } = useFeedback();
  const rollups = useLive(listRollups, metric, 'day', daysEnding(day, 1)).value;
  const metricName = metrics[metric].label.toLowerCase();

  async function deleteDay(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete the ${metricName} of ${formats.day(day)}?`,
      message:
        'This removes what every device and import has recorded for that day so far. It cannot be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) await wearables.removeDay(metric, day);
  }

  if (!rollups?.length) return null;
  return (
    <Button
      label={`Delete this day’s ${metricName}`}
      icon="trash-can-outline"
      variant="quiet"
      onPress={deleteDay}
    />
  );
}
