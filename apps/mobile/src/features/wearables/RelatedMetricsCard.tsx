import type { MetricId } from '@health/domain/metrics/catalogue';
import { addDays } from '@health/domain/time/localDay';
import type { ReactNode } from 'react';
import { getMetricMeans } from '../../data/wearables/metricMeans';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import type { MetricSectionProps } from '../metrics/sectionProps';
import { useLive } from '../shell/useLive';
import { MetricStats } from './MetricStats';

export function RelatedMetricsCard({
  metric,
  window: { period, grain, range },
  relatedMetrics,
}: MetricSectionProps & { relatedMetrics: readonly MetricId[] }): ReactNode {
  const means = useLive(getMetricMeans, relatedMetrics, { grain, range }).value;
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
