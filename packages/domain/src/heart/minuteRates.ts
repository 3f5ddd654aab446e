import { MINUTE_MS } from '../time/durations';
import { type Sample, startOfMinute } from '../wearables/sample';

/** The rounded mean heart rate of consecutive minutes from `startAt`. A minute without samples holds 0. */
export interface MinuteRates {
  startAt: number;
  bpm: Uint16Array;
}

export const getMinuteIndex = ({ startAt }: MinuteRates, at: number): number =>
  Math.floor((at - startAt) / MINUTE_MS);

/** `heartRate` must be sorted. */
export function computeMinuteRates(heartRate: readonly Sample[]): MinuteRates {
  const first = heartRate[0];
  const last = heartRate.at(-1);
  if (!first || !last) return { startAt: 0, bpm: new Uint16Array() };

  // Read once: the bundler compiles each use of an import to a getter call, and the loop runs for every sample.
  const minuteMs = MINUTE_MS;
  const startAt = startOfMinute(first.at);
  const bpm = new Uint16Array(Math.floor((last.at - startAt) / minuteMs) + 1);
  let currentIndex = 0;
  let total = 0;
  let sampleCount = 0;
  for (const { at, value } of heartRate) {
    const index = Math.floor((at - startAt) / minuteMs);
    if (index !== currentIndex) total = sampleCount = 0;
    currentIndex = index;
    total += value;
    sampleCount += 1;
    bpm[index] = Math.round(total / sampleCount);
  }
  return { startAt, bpm };
}
