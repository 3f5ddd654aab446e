import { groupBy } from '@health/domain/lists';
import { metricIds } from '@health/domain/metrics/catalogue';
import { type Grain, rollupId, rollupOf } from '@health/domain/metrics/rollup';
import { periodAround } from '@health/domain/time/calendar';
import { type DayRange, daysIn, isInRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Derivation } from '../derived/derivations';
import { rollups } from './rollupTable';

/** The distinct weeks or months that contain the sorted `days`. */
function listPeriods(days: readonly LocalDay[], grain: Grain): DayRange[] {
  const periods: DayRange[] = [];
  for (const day of days) {
    const lastPeriod = periods.at(-1);
    if (!lastPeriod || !isInRange(day, lastPeriod)) periods.push(periodAround(day, grain));
  }
  return periods;
}

/** Weeks and months of every metric, from its days. */
export const periodRollups: Derivation = {
  sources: [rollups],
  async recompute(transaction, days) {
    const periods = (['week', 'month'] as const).flatMap((grain) =>
      listPeriods(days, grain).map((range) => ({ grain, range })),
    );
    const covered = [...new Set(periods.flatMap(({ range }) => daysIn(range)))];
    const dayRollups = await transaction.list(
      rollups,
      Q.where('grain', 'day'),
      Q.where('start', Q.oneOf(covered)),
      Q.sortBy('start'),
    );
    for (const { grain, range } of periods) {
      const byMetric = groupBy(
        dayRollups.filter(({ start }) => isInRange(start, range)),
        ({ metric }) => metric,
      );
      transaction.drop(
        rollups,
        metricIds.map((metric) => rollupId(metric, grain, range.from)),
      );
      transaction.put(
        rollups,
        [...byMetric].flatMap(([metric, parts]) => rollupOf(metric, grain, range.from, parts)),
      );
    }
  },
};
