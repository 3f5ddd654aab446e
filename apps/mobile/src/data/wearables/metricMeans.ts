import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ChartWindow } from '@health/domain/metrics/chartPeriod';
import type { MetricValues } from '@health/domain/metrics/judge';
import { combineSummaries, meanOf } from '@health/domain/metrics/rollup';
import { listRollups } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';

/** Omits each metric that has no data in `range`. */
export async function getMetricMeans(
  reader: Reader,
  metricIds: readonly MetricId[],
  { grain, range }: Pick<ChartWindow, 'grain' | 'range'>,
): Promise<MetricValues> {
  const means: MetricValues = {};
  for (const metric of metricIds) {
    const summary = combineSummaries(await listRollups(reader, metric, grain, range));
    if (summary) means[metric] = meanOf(summary);
  }
  return means;
}
