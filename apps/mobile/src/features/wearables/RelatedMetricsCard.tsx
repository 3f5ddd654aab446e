import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { addDays, isInRange } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { getMetricMeans } from '../../data/wearables/metricMeans';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useUser } from '../shell/contexts';
import { useLive } from '../shell/useLive';
import { MetricStats } from './MetricStats';

export function RelatedMetricsCard({
  metric,
  window: { period, grain, range },
  relatedMetrics,
}: MetricSectionProps & { relatedMetrics: readonly MetricId[] }): ReactNode {
  const { today } = useUser();
  // Today's totals are still accumulating, so the chart's average leaves them out too.
  const excludesToday =
    metrics[metric].dietActivity && period !== 'day' && grain === 'day' && isInRange(today, range);
  const averagedRange = excludesToday ? { ...range, until: today } : range;
  const means = useLive(getMetricMeans, relatedMetrics, { grain, range: averagedRange }).value;
  if (!means || Object.keys(means).length === 0) return null;
  return (
    <Card>
      <Text variant="caption" color="muted">
        {period === 'day' ? 'On the same day' : 'Averages over the same days'}
      </Text>
      <MetricStats
        metricIds={relatedMetrics}
        values={means}
        currentMetric={metric}
        day={addDays(range.until, -1)}
      />
    </Card>
  );
}
