import type { Span } from '../activities/span';
import { getMinuteIndex, type MinuteRates } from './minuteRates';

const WINDOW_MIN = 5;
// At rest the watch measures every second minute.
const MIN_MEASURED_MINUTES = 3;

/** Returns Infinity when the window has too few measured minutes. */
function computeWindowMean(bpm: Uint16Array, startIndex: number): number {
  let total = 0;
  let measuredCount = 0;
  for (let index = startIndex; index < startIndex + WINDOW_MIN; index++) {
    const rate = bpm[index] ?? 0;
    total += rate;
    if (rate > 0) measuredCount += 1;
  }
  return measuredCount >= MIN_MEASURED_MINUTES ? total / measuredCount : Infinity;
}

/** The lowest mean over five consecutive minutes that overlap none of `activeSpans`. */
export function computeRestingHeartRate(
  rates: MinuteRates,
  activeSpans: readonly Span[],
): number | undefined {
  const isActive = new Uint8Array(rates.bpm.length);
  for (const { startAt, endAt } of activeSpans) {
    const startIndex = Math.max(0, getMinuteIndex(rates, startAt));
    const endIndex = Math.max(0, getMinuteIndex(rates, endAt - 1) + 1);
    isActive.fill(1, startIndex, endIndex);
  }

  let lowestMean = Infinity;
  let restMinuteCount = 0;
  for (let index = 0; index < isActive.length; index++) {
    restMinuteCount = isActive[index] ? 0 : restMinuteCount + 1;
    if (restMinuteCount >= WINDOW_MIN)
      lowestMean = Math.min(lowestMean, computeWindowMean(rates.bpm, index + 1 - WINDOW_MIN));
  }
  return lowestMean === Infinity ? undefined : Math.round(lowestMean);
}
