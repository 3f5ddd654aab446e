import { SECOND_MS } from '../../time/durations';
import { ascending, quantile } from '../quantile';
import type { Fix } from './activityRoute';
import { LOST_SIGNAL_MS } from './believableFixes';
import { metresBetween } from './geometry';

/** How one kind of activity moves. Speeds are in metres a second. */
export interface Gait {
  stoppedMps: number;
  usualMps: number;
  topMps: number;
  leastSmoothingS: number;
}

interface NoisyFix extends Fix {
  /** How far it lies from where its neighbours put it. */
  jitterM: number;
  stepM: number;
}

const SMOOTH_JITTER_M = 1;
const MOST_SMOOTHING_S = 15;
// Each point is averaged over about this many times the jitter, along the path either side.
const SMOOTHING_PER_JITTER = 5;
const HEADWAY_MS = 15 * SECOND_MS;
// Jitter is about 0.2 of a step along a real path, and 0.7 to 0.9 in random scatter.
const SCATTER = { perStep: 0.5, marginM: 0.8 };
// Further than a resting receiver wanders, so even a tight circuit adds up.
const SURELY_MOVED_M = 50;

function withNoise(fix: Fix, before = fix, after = fix): NoisyFix {
  const { lat, lon, t } = fix;
  const apartMs = after.t - before.t;
  const share = (t - before.t) / apartMs;
  const expected = {
    lat: before.lat + share * (after.lat - before.lat),
    lon: before.lon + share * (after.lon - before.lon),
  };
  const jitterM = apartMs > 0 && apartMs <= LOST_SIGNAL_MS ? metresBetween(fix, expected) : 0;
  return { lat, lon, t, jitterM, stepM: metresBetween(before, fix) };
}

/** For each fix, the mean of those from `backMs` before it to `aheadMs` after. */
function movingMeans(fixes: readonly NoisyFix[], backMs: number, aheadMs: number): NoisyFix[] {
  let [lat, lon, t, jitterM, stepM] = [0, 0, 0, 0, 0];
  function add(fix: NoisyFix, sign: number): void {
    lat += sign * fix.lat;
    lon += sign * fix.lon;
    t += sign * fix.t;
    jitterM += sign * fix.jitterM;
    stepM += sign * fix.stepM;
  }
  let [from, until] = [0, 0];
  return fixes.map((fix) => {
    for (let next = fixes[until]; next && next.t <= fix.t + aheadMs; next = fixes[++until]) add(next, 1);
    for (let old = fixes[from]; old && old.t < fix.t - backMs; old = fixes[++from]) add(old, -1);
    const count = until - from;
    return {
      lat: lat / count,
      lon: lon / count,
      t: t / count,
      jitterM: jitterM / count,
      stepM: stepM / count,
    };
  });
}

/** Takes the means before and after a fix. Scattered fixes must show far more progress to be believed. */
function makesHeadway(before: NoisyFix, after: NoisyFix, { stoppedMps, usualMps }: Gait): boolean {
  const seconds = (after.t - before.t) / SECOND_MS;
  const jitterM = before.jitterM + after.jitterM;
  const scattered = jitterM > SCATTER.perStep * (before.stepM + after.stepM) + SCATTER.marginM;
  const leastM = scattered ? Math.max(jitterM, seconds * usualMps) : seconds * stoppedMps;
  return seconds === 0 || metresBetween(before, after) >= leastM;
}

/**
 * The path behind a chain of fixes, with no points during a stop.
 * Receivers mostly smooth their own output, and more would cut real corners, so smoothing follows the jitter.
 */
export function pathOf(chain: readonly Fix[], gait: Gait): Fix[] {
  const fixes = chain.map((fix, i) => withNoise(fix, chain[i - 1], chain[i + 1]));
  const jitterM = quantile(ascending(fixes.map((fix) => fix.jitterM)), 0.5);
  const reachS = jitterM < SMOOTH_JITTER_M ? 0 : (SMOOTHING_PER_JITTER * jitterM) / gait.usualMps;
  const reachMs = Math.min(MOST_SMOOTHING_S, Math.max(gait.leastSmoothingS, reachS)) * SECOND_MS;
  const smoothed = movingMeans(fixes, reachMs, reachMs);
  const [behind, ahead] = [movingMeans(fixes, HEADWAY_MS, 0), movingMeans(fixes, 0, HEADWAY_MS)];

  const path: Fix[] = [];
  fixes.forEach((fix, i) => {
    const [last, before = fix, after = fix] = [path.at(-1), behind[i], ahead[i]];
    const { lat, lon } = smoothed[i] ?? fix;
    if (!last || makesHeadway(before, after, gait) || metresBetween(last, before) >= SURELY_MOVED_M)
      path.push(last && i < fixes.length - 1 ? { lat, lon, t: fix.t } : fix);
  });
  return path;
}
