import { type ActivitySession, activeSpansOf } from '../activities/activitySession';
import { coveredMs } from '../activities/span';
import type { Body } from '../energy/burnRates';
import { dayActivity } from '../energy/dayActivity';
import { groupBy } from '../lists';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { minuteOfDay, type Moment } from '../time/moment';
import type { WornMinute } from './wornMinutes';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Returns 24 groups, indexed by local hour. Both occurrences of a repeated hour share a group. */
export function groupByHour<Item extends Moment>(items: readonly Item[]): Item[][] {
  const groups = groupBy(items, (item) => Math.floor(minuteOfDay(item) / 60));
  return HOURS.map((hour) => groups.get(hour) ?? []);
}

/** The fraction of the session's active time on `day` that falls in `hour`. */
function getHourShare(session: ActivitySession, day: LocalDay, hour: number): number {
  const spans = activeSpansOf(session);
  const dayStartAt = midnightOf(day) - session.utcOffsetMin * MINUTE_MS;
  const dayMs = coveredMs({ startAt: dayStartAt, endAt: dayStartAt + DAY_MS }, spans);
  const startAt = dayStartAt + hour * HOUR_MS;
  return dayMs === 0 ? 0 : coveredMs({ startAt, endAt: startAt + HOUR_MS }, spans) / dayMs;
}

export interface DayActivityInputs {
  minutes: readonly WornMinute[];
  sessions: readonly ActivitySession[];
  body: Body;
}

/** Splits the day's active calories or minutes into 24 hourly values. */
export function computeHourlyActivity(
  metric: 'activeKcal' | 'activeMin',
  day: LocalDay,
  { minutes, sessions, body }: DayActivityInputs,
): number[] {
  const computeTotal = (someMinutes: readonly WornMinute[], sessionCount: number): number =>
    dayActivity(day, someMinutes, sessions.slice(0, sessionCount), body)[metric];
  // Marginal contributions, because overlapping sessions and samples count once.
  const contributions = sessions.map((session, index) => ({
    session,
    value: computeTotal([], index + 1) - computeTotal([], index),
  }));
  const sessionTotal = computeTotal([], sessions.length);
  return groupByHour(minutes).map((hourMinutes, hour) => {
    let total = computeTotal(hourMinutes, sessions.length) - sessionTotal;
    for (const { session, value } of contributions) total += value * getHourShare(session, day, hour);
    return Math.max(0, total);
  });
}

/** Splits `restingKcal`, the resting burn of the elapsed part of the day, into 24 hourly values. */
export function computeHourlyRestingKcal(restingKcal: number, wholeDayKcal: number): number[] {
  const kcalPerHour = wholeDayKcal / HOURS.length;
  return HOURS.map((hour) => Math.min(kcalPerHour, Math.max(0, restingKcal - hour * kcalPerHour)));
}
