import {
  type InsightInputs,
  insightMetrics,
  insightRangeOf,
  pressureRangeOf,
} from '@health/domain/insights/insightInputs';
import type { Rollup } from '@health/domain/metrics/rollup';
import type { Person } from '@health/domain/profile/person';
import type { LocalDay } from '@health/domain/time/localDay';
import { listReadings } from '../readings/readingQueries';
import { listRollups } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';

/** One small query at a time, so that a screen's own queries never wait behind these. */
export async function getInsightInputs(
  reader: Reader,
  today: LocalDay,
  person: Person,
): Promise<InsightInputs> {
  const rollups: Rollup[] = [];
  for (const metric of insightMetrics)
    rollups.push(...(await listRollups(reader, metric, 'day', insightRangeOf(metric, today))));
  return {
    today,
    person,
    rollups,
    pressures: await listReadings(reader, 'systolic', pressureRangeOf(today)),
  };
}
