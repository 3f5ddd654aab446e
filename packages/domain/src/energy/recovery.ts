import type { HeartSample } from '../activities/minuteSample';
import { MINUTE_MS, SECOND_MS } from '../time/durations';

const MAX_GAP_MS = 15 * SECOND_MS;

/** How long after a session's end its samples still matter. */
export const RECOVERY_REACH_MS = MINUTE_MS + MAX_GAP_MS;

/** Read between the samples on either side. Sparse samples give nothing, as the rate falls fast. */
function bpmAt(at: number, samples: readonly HeartSample[]): number | undefined {
  for (const [i, after] of samples.entries()) {
    const before = samples[i - 1];
    if (!before || after.at < at || before.at > at) continue;
    const gapMs = after.at - before.at;
    if (gapMs > 0 && gapMs <= MAX_GAP_MS)
      return before.bpm + ((after.bpm - before.bpm) * (at - before.at)) / gapMs;
  }
  return undefined;
}

/** The fall in the 60 seconds after a session, from samples oldest first. A rise is no recovery. */
export function recoveryBpm(endAt: number, samples: readonly HeartSample[]): number | undefined {
  const [atEnd, later] = [bpmAt(endAt, samples), bpmAt(endAt + MINUTE_MS, samples)];
  return atEnd === undefined || later === undefined || later > atEnd ? undefined : Math.round(atEnd - later);
}
