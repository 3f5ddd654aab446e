import type { LocalTable } from '@health/domain/entities/definition';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { type Rollup, rollupId } from '@health/domain/metrics/rollup';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Transaction } from '../store/store';

export const rollups: LocalTable<Rollup> = {
  name: 'rollups',
  columnsOf: ({ grain, start }) => ({ grain, start }),
  indexes: [['grain', 'start']],
  daysOf: ({ grain, start }) => (grain === 'day' ? [start] : []),
};

/** Sets these metrics on these days. Any that `values` lacks has no data that day. */
export function replaceDayRollups(
  transaction: Transaction,
  metrics: readonly MetricId[],
  days: readonly LocalDay[],
  values: readonly Rollup[],
): void {
  transaction.drop(
    rollups,
    days.flatMap((day) => metrics.map((metric) => rollupId(metric, 'day', day))),
  );
  transaction.put(rollups, values);
}
