import { addDays, daysBetween, type LocalDay } from '../time/localDay';
import { type MeasuredDay, recentDaysOn } from './level';
import { slopeOf } from './weightTrend';

export interface Pace {
  perWeek: number;
  /** Whether the change stands out from day-to-day swings. */
  clear: boolean;
}

const LEAST_SPAN_DAYS = 10;
export const FURTHEST_DAYS_AHEAD = 2 * 366;

/** The weekly rate over the last four weeks. */
export function paceOn(history: readonly MeasuredDay[], today: LocalDay): Pace | undefined {
  const days = recentDaysOn(history, today);
  const slope = slopeOf(days);
  const spanDays = daysBetween(days[0]?.day ?? today, days.at(-1)?.day ?? today);
  if (!slope || spanDays < LEAST_SPAN_DAYS) return undefined;
  const perWeek = 7 * slope.perDay;
  return { perWeek, clear: Math.abs(perWeek) >= Math.max(0.05, 2 * 7 * slope.standardError) };
}

/** When `change` will have been made at this pace, if it is clearly heading that way. */
export function projectedDay(pace: Pace, change: number, today: LocalDay): LocalDay | undefined {
  const dayCount = Math.ceil((7 * change) / pace.perWeek);
  return pace.clear && dayCount > 0 && dayCount <= FURTHEST_DAYS_AHEAD ? addDays(today, dayCount) : undefined;
}
