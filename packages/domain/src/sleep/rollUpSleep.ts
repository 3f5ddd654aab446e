import { groupBy } from '../lists';
import type { MetricId } from '../metrics/catalogue';
import { dayRollup, type Rollup } from '../metrics/rollup';
import type { SleepNight } from './sleepNight';
import { sleepOfDay } from './sleepOfDay';

export const sleepMetrics = [
  'asleepMin',
  'inBedMin',
  'efficiencyPct',
  'awakenings',
] as const satisfies MetricId[];

export const isSleepMetric = (metric: MetricId): boolean => sleepMetrics.some((id) => id === metric);

/** Each day's night. Naps are left out. */
export const rollUpSleep = (records: readonly SleepNight[]): Rollup[] =>
  [...groupBy(records, ({ date }) => date)].flatMap(([date, own]) => {
    const { night } = sleepOfDay(date, own);
    return sleepMetrics.flatMap((metric) => dayRollup(metric, date, [night?.[metric] ?? []].flat()));
  });
