import { SECOND_MS } from '../../time/durations';
import type { Fix } from './activityRoute';
import { metresBetween } from './geometry';

/** With no fix for this long, the signal was lost. */
export const LOST_SIGNAL_MS = 30 * SECOND_MS;

const FIX_ERROR_M = 75;
const STRAY_M = 30;
const SHORTEST_CHAIN_MS = 20 * SECOND_MS;

/** Possible places only, oldest first and one an instant. Receivers with no fix report 0°, 0°. */
export const orderedFixes = (fixes: readonly Fix[]): Fix[] =>
  fixes
    .filter(({ lat, lon, t }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat || lon) && t >= 0)
    .sort((a, b) => a.t - b.t)
    .filter(({ t }, i, sorted) => t !== sorted[i - 1]?.t);

/** Lets longitudes run past 180°, so that a route over the date line stays in one piece. */
export function unwrapLongitudes(fixes: readonly Fix[]): Fix[] {
  const around = fixes[fixes.length >> 1]?.lon ?? 0;
  return fixes.map(({ lat, lon, t }) => ({ lat, lon: lon - 360 * Math.round((lon - around) / 360), t }));
}

/** Far from both neighbours, which are near each other. */
function isStray(fix: Fix, before?: Fix, after?: Fix): boolean {
  if (!before || !after || metresBetween(before, fix) < STRAY_M) return false;
  return metresBetween(fix, after) > Math.max(STRAY_M, 4 * metresBetween(before, after));
}

/** Splits wherever the next fix is out of reach. */
function chainsOf(fixes: readonly Fix[], topMps: number): Fix[][] {
  const chains: Fix[][] = [];
  for (const fix of fixes) {
    const chain = chains.at(-1) ?? [];
    const last = chain.at(-1);
    if (last && metresBetween(last, fix) <= FIX_ERROR_M + (topMps * (fix.t - last.t)) / SECOND_MS)
      chain.push(fix);
    else chains.push([fix]);
  }
  return chains;
}

/** A receiver often starts with its last known place, then falls silent until it finds the satellites. */
function afterWarmUp(fixes: readonly Fix[]): readonly Fix[] {
  const timeOf = (i: number): number => fixes[i]?.t ?? Infinity;
  const found = fixes.findIndex(({ t }) => t - timeOf(0) >= SHORTEST_CHAIN_MS);
  const fellSilent = timeOf(found) - timeOf(found - 1) > LOST_SIGNAL_MS;
  return fellSilent && timeOf(found + 1) - timeOf(found) <= LOST_SIGNAL_MS ? fixes.slice(found) : fixes;
}

/** The runs of fixes that someone could have followed. The jump from one to the next is no distance. */
export function believableChains(fixes: readonly Fix[], topMps: number): Fix[][] {
  const kept = afterWarmUp(fixes).filter((fix, i, all) => !isStray(fix, all[i - 1], all[i + 1]));
  const chains = chainsOf(kept, topMps);
  const lasting = chains.filter((chain) => (chain.at(-1)?.t ?? 0) - (chain[0]?.t ?? 0) >= SHORTEST_CHAIN_MS);
  return lasting.length === 0 || lasting.length === chains.length ? chains : chainsOf(lasting.flat(), topMps);
}
