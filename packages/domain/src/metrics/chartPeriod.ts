import { periodAround } from '../time/calendar';
import { addDays, type DayRange, daysBetween, daysEnding, type LocalDay } from '../time/localDay';
import type { Grain } from './rollup';

export type ChartPeriod = 'day' | 'week' | 'month' | 'year' | 'all';

/** Periods end on a chosen day, so a chart is as full on 2 January as on 30 December. */
export const periodDays = { day: 1, week: 7, month: 30, year: 52 * 7 } as const;

export interface ChartWindow {
  period: ChartPeriod;
  /** Made of whole rollups of `grain`. */
  range: DayRange;
  grain: Grain;
}

const MOST_DAILY_POINTS = 92;
const MOST_WEEKLY_POINTS = 104;

function grainFor(dayCount: number): Grain {
  if (dayCount <= MOST_DAILY_POINTS) return 'day';
  return dayCount <= 7 * MOST_WEEKLY_POINTS ? 'week' : 'month';
}

/** The period that ends on `last`. All time starts at `first`, the first day with data. */
export function chartWindowOf(period: ChartPeriod, last: LocalDay, first: LocalDay = last): ChartWindow {
  const dayCount =
    period === 'all' ? Math.max(periodDays.week, daysBetween(first, last) + 1) : periodDays[period];
  const grain = grainFor(dayCount);
  const { until } = periodAround(last, grain);
  const from =
    period === 'all' ? periodAround(daysEnding(last, dayCount).from, grain).from : addDays(until, -dayCount);
  return { period, grain, range: { from, until } };
}
