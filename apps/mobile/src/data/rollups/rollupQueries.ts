import type { MetricId } from '@health/domain/metrics/catalogue';
import { type Grain, type Rollup, rollupId } from '@health/domain/metrics/rollup';
import { ALL_DAYS, type DayRange } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';
import { rollups } from './rollupTable';

const startingIn = (metric: MetricId, grain: Grain, { from, until }: DayRange): Clause =>
  inRange('id', { from: rollupId(metric, grain, from), until: rollupId(metric, grain, until) });

/** Oldest first. A period with no data has no rollup. */
export const listRollups = (
  reader: Reader,
  metric: MetricId,
  grain: Grain,
  range: DayRange,
): Promise<Rollup[]> => reader.list(rollups, startingIn(metric, grain, range), Q.sortBy('id'));

/** The last `count` days that have data, oldest first. */
export const listLatestDays = async (
  reader: Reader,
  metric: MetricId,
  count: number,
  range = ALL_DAYS,
): Promise<Rollup[]> =>
  (
    await reader.list(rollups, startingIn(metric, 'day', range), Q.sortBy('id', Q.desc), Q.take(count))
  ).reverse();

export const getFirstDay = async (
  reader: Reader,
  metric: MetricId,
  range = ALL_DAYS,
): Promise<Rollup | undefined> =>
  (await reader.list(rollups, startingIn(metric, 'day', range), Q.sortBy('id'), Q.take(1)))[0];

/** Every metric's days in one query, oldest first. */
export const listDaysOfAllMetrics = (reader: Reader, range: DayRange): Promise<Rollup[]> =>
  reader.list(rollups, Q.where('grain', 'day'), inRange('start', range), Q.sortBy('start'));
