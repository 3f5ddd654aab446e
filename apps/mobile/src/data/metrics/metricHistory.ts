import type { MetricId } from '@health/domain/metrics/catalogue';
import type { Rollup } from '@health/domain/metrics/rollup';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { groupIntoSittings, type Sitting } from '@health/domain/readings/sitting';
import type { DayRange } from '@health/domain/time/localDay';
import { listLatestReadings } from '../readings/readingQueries';
import { listLatestDays } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';

export const listLatestSittings = async (
  reader: Reader,
  metric: MetricId,
  count: number,
  range?: DayRange,
): Promise<Sitting[]> =>
  groupIntoSittings((await listLatestReadings(reader, metric, count, range)).reverse()).reverse();

/** Newest first: sittings for a metric that is measured by hand, days for any other. */
export async function listMetricHistory(
  reader: Reader,
  metric: MetricId,
  count: number,
  range: DayRange | undefined,
): Promise<(Sitting | Rollup)[]> {
  if (!range) return [];
  return readingKindOf(metric)
    ? listLatestSittings(reader, metric, count, range)
    : (await listLatestDays(reader, metric, count, range)).reverse();
}
