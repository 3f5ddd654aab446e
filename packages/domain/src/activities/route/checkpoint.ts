import type { ActivitySession } from '../activitySession';
import type { Fix } from './activityRoute';
import { orderedFixes } from './believableFixes';
import { buildTrack, type RouteTotals } from './track';

/** The totals of an unfinished route up to `lastFix`. */
export interface RouteCheckpoint extends RouteTotals {
  lastFix?: Fix;
}

type OpenSession = Pick<ActivitySession, 'kind' | 'startAt' | 'pauses'>;

/** Smoothing restarts at the checkpoint, so the result can differ from `buildTrack` by a few metres. */
export function extendCheckpoint(
  checkpoint: RouteCheckpoint,
  newFixes: readonly Fix[],
  session: OpenSession,
): RouteCheckpoint {
  const fixes = orderedFixes(checkpoint.lastFix ? [checkpoint.lastFix, ...newFixes] : newFixes);
  const lastFix = fixes.at(-1);
  const startAt = checkpoint.lastFix?.t ?? session.startAt;
  const track = buildTrack(fixes, { ...session, startAt, endAt: lastFix?.t ?? startAt });
  return {
    lastFix,
    distanceM: checkpoint.distanceM + track.distanceM,
    movingS: checkpoint.movingS + track.movingS,
    untrackedS: checkpoint.untrackedS + track.untrackedS,
  };
}

export const createCheckpoint = (fixes: readonly Fix[], session: OpenSession): RouteCheckpoint =>
  extendCheckpoint({ distanceM: 0, movingS: 0, untrackedS: 0 }, fixes, session);
