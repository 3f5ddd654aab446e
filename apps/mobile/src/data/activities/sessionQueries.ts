import {
  type ActivitySession,
  activitySessions,
  daysTouched,
} from '@health/domain/activities/activitySession';
import { activityRoutes, type Fix, fixesOf } from '@health/domain/activities/route/activityRoute';
import { addDays, type DayRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

/** Those that began on these days, oldest first. */
export const listSessions = (reader: Reader, range: DayRange): Promise<ActivitySession[]> =>
  reader.list(activitySessions, inRange('day', range), Q.sortBy('day'), Q.sortBy('startAt'));

/** Also those that began the evening before and ran past midnight. */
export async function listSessionsTouching(
  reader: Reader,
  days: readonly LocalDay[],
): Promise<ActivitySession[]> {
  const startDays = [...new Set(days.flatMap((day) => [addDays(day, -1), day]))];
  const sessions = await reader.list(activitySessions, Q.where('day', Q.oneOf(startDays)));
  return sessions.filter((session) => daysTouched(session).some((day) => days.includes(day)));
}

/** Oldest first, and empty for a session with no route. */
export async function listFixes(reader: Reader, sessionId: string): Promise<Fix[]> {
  const route = await reader.get(activityRoutes, sessionId);
  return route ? fixesOf(route) : [];
}
