import { SECOND_MS } from '../../time/durations';
import { activeSpansOf, type ActivityKind, type ActivitySession } from '../activitySession';
import type { Fix } from './activityRoute';
import { believableChains, LOST_SIGNAL_MS, orderedFixes, unwrapLongitudes } from './believableFixes';
import { metresBetween } from './geometry';
import { type Gait, pathOf } from './smoothing';

export interface Progress {
  distanceM: number;
  movingS: number;
}

/** A place on the path, with the totals up to it. */
export type TrackPoint = Fix & Progress;

/** A route once it is cleaned. A pause or a jump begins a new stretch. */
export interface Track extends Progress {
  stretches: TrackPoint[][];
}

const gaits: Record<ActivityKind, Gait> = {
  walk: { stoppedMps: 0.15, usualMps: 1.3, topMps: 8, leastSmoothingS: 0 },
  run: { stoppedMps: 0.2, usualMps: 2.8, topMps: 8, leastSmoothingS: 0 },
  // A bicycle takes corners in wide arcs, so smoothing costs it little.
  cycle: { stoppedMps: 0.6, usualMps: 5.5, topMps: 30, leastSmoothingS: 3 },
};

// Less than this is a receiver settling, as on a treadmill.
const SHORTEST_ROUTE_M = 20;

export function trackOf(
  fixes: readonly Fix[],
  session: Pick<ActivitySession, 'kind' | 'startAt' | 'endAt' | 'pauses'>,
): Track {
  const gait = gaits[session.kind];
  const ordered = unwrapLongitudes(orderedFixes(fixes));
  let distanceM = 0;
  let movingS = 0;

  function advance(to: Fix, from = to): TrackPoint {
    const [legM, legMs] = [metresBetween(from, to), to.t - from.t];
    const legS = legMs / SECOND_MS;
    distanceM += legM;
    // A long, slow leg spans a stop, and only the time needed to cover it was spent moving.
    const stopped = legM / legS < (legMs > LOST_SIGNAL_MS ? gait.usualMps / 3 : gait.stoppedMps);
    movingS += stopped ? legM / gait.usualMps : legS;
    return { lat: to.lat, lon: to.lon, t: to.t, distanceM, movingS };
  }

  const stretches = activeSpansOf(session)
    .map(({ startAt, endAt }) => ordered.filter(({ t }) => t >= startAt && t <= endAt))
    .flatMap((own) => believableChains(own, gait.topMps))
    .map((chain) => pathOf(chain, gait).map((fix, i, path) => advance(fix, path[i - 1])));
  return { stretches: stretches.filter(({ length }) => length > 1), distanceM, movingS };
}

/** As a session stores them, or nothing for a track that went nowhere. */
export const totalsOf = ({ distanceM, movingS }: Progress): Progress | undefined =>
  distanceM < SHORTEST_ROUTE_M
    ? undefined
    : { distanceM: Math.round(distanceM), movingS: Math.round(movingS) };
