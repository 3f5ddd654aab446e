import type { ActivityKind } from '@health/domain/activities/activitySession';
import { type Fix, fixesOf, packRoute } from '@health/domain/activities/route/activityRoute';
import { orderedFixes } from '@health/domain/activities/route/believableFixes';
import type { Gait } from '@health/domain/activities/route/smoothing';
import { buildTrack } from '@health/domain/activities/route/track';
import { SECOND_MS } from '@health/domain/time/durations';

/** Times are in seconds from the start. */
export interface RecordedRoute {
  kind: ActivityKind;
  pausesS: [from: number, to: number][];
  fixes: Fix[];
}

/** Returns the distance in metres, after the downsampling and rounding that the app applies on storage. */
export function measureRecordedRoute({ kind, pausesS, fixes }: RecordedRoute, gait?: Gait): number {
  const validFixes = orderedFixes(fixes.map((fix) => ({ ...fix, t: fix.t * SECOND_MS })));
  const storedFixes = fixesOf(packRoute('recorded', validFixes));
  const pauses = pausesS.map(([from, to]) => ({ startAt: from * SECOND_MS, endAt: to * SECOND_MS }));
  const session = { kind, startAt: 0, endAt: storedFixes.at(-1)?.t ?? 0, pauses };
  return buildTrack(storedFixes, session, gait).distanceM;
}
