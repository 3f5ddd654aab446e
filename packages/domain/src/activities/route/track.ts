import { sum } from '../../lists';
import { SECOND_MS } from '../../time/durations';
import { activeSpansOf, type ActivityKind, type ActivitySession } from '../activitySession';
import { totalMs } from '../span';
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

export interface RouteTotals extends Progress {
  untrackedS: number;
}

/** A route once it is cleaned. A pause or a jump begins a new stretch. */
export interface Track extends RouteTotals {
  stretches: TrackPoint[][];
}

export const gaits: Record<ActivityKind, Gait> = {
  walk: { stoppedMps: 0.15, usualMps: 1.3, topMps: 8, leastSmoothingS: 0 },
  run: { stoppedMps: 0.2, usualMps: 2.8, topMps: 8, leastSmoothingS: 0 },
  // A bicycle takes corners in wide arcs, so smoothing costs it little.
  cycle: { stoppedMps: 0.6, usualMps: 5.5, topMps: 30, leastSmoothingS: 3 },
};

// Less than this is a receiver settling, as on a treadmill.
const SHORTEST_ROUTE_M = 20;

export function buildTrack(
  fixes: readonly Fix[],
  session: Pick<ActivitySession, 'kind' | 'startAt' | 'endAt' | 'pauses'>,
  gait = gaits[session.kind],
): Track {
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

  const activeSpans = activeSpansOf(session);
  const chains = activeSpans
    .map(({ startAt, endAt }) => ordered.filter(({ t }) => t >= startAt && t <= endAt))
    .flatMap((spanFixes) => believableChains(spanFixes, gait.topMps));
  const stretches = chains
    .map((chain) => pathOf(chain, gait).map((fix, i, path) => advance(fix, path[i - 1])))
    .filter(({ length }) => length > 1);
  const trackedMs = sum(chains.map((chain) => (chain.at(-1)?.t ?? 0) - (chain[0]?.t ?? 0)));
  return { stretches, distanceM, movingS, untrackedS: (totalMs(activeSpans) - trackedMs) / SECOND_MS };
}

/** Rounds the totals for storage. Returns undefined if `distanceM` is below `SHORTEST_ROUTE_M`. */
export const getRouteTotals = ({ distanceM, movingS, untrackedS }: RouteTotals): RouteTotals | undefined =>
  distanceM < SHORTEST_ROUTE_M
    ? undefined
    : { distanceM: Math.round(distanceM), movingS: Math.round(movingS), untrackedS: Math.round(untrackedS) };
