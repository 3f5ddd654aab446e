import {
  type ActivitySession,
  activitySessions,
  MAX_SESSION_MS,
  withoutImportedTwins,
} from '@health/domain/activities/activitySession';
import { activityRoutes, type Fix, fixesOf } from '@health/domain/activities/route/activityRoute';
import { overlaps, type Span } from '@health/domain/activities/span';
import type { Entity, Identified } from '@health/domain/entities/definition';
import type { DayRange } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

/** Those that began on these days, oldest first. */
export const listSessions = (reader: Reader, range: DayRange): Promise<ActivitySession[]> =>
  reader.list(activitySessions, inRange('day', range), Q.sortBy('day'), Q.sortBy('startAt'));

export async function listOverlapping<Value extends Identified & Span>(
  reader: Reader,
  entity: Entity<Value>,
  span: Span,
): Promise<Value[]> {
  const near = await reader.list(
    entity,
    Q.where('startAt', Q.between(span.startAt - MAX_SESSION_MS, span.endAt)),
  );
  return near.filter((value) => overlaps(value, span));
}

/** Up to `count`, newest first. */
export const listLatestSessions = async (reader: Reader, count: number): Promise<ActivitySession[]> =>
  withoutImportedTwins(await reader.list(activitySessions, Q.sortBy('startAt', Q.desc), Q.take(count)));

/** Oldest first, and empty for a session with no route. */
export async function listFixes(reader: Reader, sessionId: string): Promise<Fix[]> {
  const route = await reader.get(activityRoutes, sessionId);
  return route ? fixesOf(route) : [];
}
