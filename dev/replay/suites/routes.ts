import type { ActivityKind } from '@health/domain/activities/activitySession';
import { type Fix, fixesOf, packRoute } from '@health/domain/activities/route/activityRoute';
import { orderedFixes } from '@health/domain/activities/route/believableFixes';
import { trackOf } from '@health/domain/activities/route/track';
import { SECOND_MS } from '@health/domain/time/durations';

/** Times are in seconds from the start. */
interface RouteCase {
  kind: ActivityKind;
  pausesS: [from: number, to: number][];
  fixes: Fix[];
}

export function answer({ kind, pausesS, fixes }: RouteCase): { distanceM: number } {
  const stored = fixesOf(
    packRoute('replay', orderedFixes(fixes.map((fix) => ({ ...fix, t: fix.t * SECOND_MS })))),
  );
  const pauses = pausesS.map(([from, to]) => ({ startAt: from * SECOND_MS, endAt: to * SECOND_MS }));
  return { distanceM: trackOf(stored, { kind, startAt: 0, endAt: stored.at(-1)?.t ?? 0, pauses }).distanceM };
}
