import { groupBy } from '@health/domain/lists';
import { metricIds } from '@health/domain/metrics/catalogue';
import { rollupId, rollupOf } from '@health/domain/metrics/rollup';
import { periodAround } from '@health/domain/time/calendar';
import { daysIn, isInRange } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Derivation } from '../derived/derivations';
import { rollups } from './rollupTable';

/** Weeks and months of every metric, from its days. */
export const periodRollups: Derivation = {
  sources: [rollups],
  async recompute(transaction, days) {
    const periods = (['week', 'month'] as const).flatMap((grain) =>
      [
        ...groupBy(
          days.map((day) => periodAround(day, grain)),
          ({ from }) => from,
        ).values(),
      ].map(([range]) => ({ grain, range })),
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
