import { MINUTE_MS } from '../time/durations';
import type { WornMinute } from '../wearables/wornMinutes';

const WINDOW_MIN = 5;
// At rest the watch measures every second minute.
const LEAST_MEASURED_MIN = 3;

/** The lowest mean over five minutes in a row with no steps. Takes minutes oldest first. */
export function restingHeartRate(minutes: readonly WornMinute[]): number | undefined {
  let lowest = Infinity;
  let [stillMin, measuredMin, total] = [0, 0, 0];
  let nextAt = 0;
  minutes.forEach(({ at, steps, bpm }, i) => {
    if (steps > 0 || at !== nextAt) stillMin = measuredMin = total = 0;
    nextAt = at + MINUTE_MS;
    if (steps > 0) return;
    stillMin += 1;
    const leaving = stillMin > WINDOW_MIN ? minutes[i - WINDOW_MIN]?.bpm : undefined;
    total += (bpm ?? 0) - (leaving ?? 0);
    measuredMin += Number(bpm !== undefined) - Number(leaving !== undefined);
    if (stillMin >= WINDOW_MIN && measuredMin >= LEAST_MEASURED_MIN)
      lowest = Math.min(lowest, total / measuredMin);
  });
  return lowest === Infinity ? undefined : Math.round(lowest);
}
