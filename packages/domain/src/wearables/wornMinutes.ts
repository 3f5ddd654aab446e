import { getMinuteIndex, type MinuteRates } from '../heart/minuteRates';
import { MINUTE_MS } from '../time/durations';
import type { Moment } from '../time/moment';
import { type Sample, startOfMinute } from './sample';

/** A minute in which some source counted steps or measured the heart rate. */
export interface WornMinute extends Moment {
  steps: number;
  /** The minute's mean. */
  bpm: number | undefined;
}

/** Takes and gives lists that are oldest first. */
export function wornMinutesOf(steps: readonly Sample[], heartRate: readonly Sample[]): WornMinute[] {
  const minutes: WornMinute[] = [];
  let nextStep = 0;
  let nextRate = 0;
  for (;;) {
    const step = steps[nextStep];
    let rate = heartRate[nextRate];
    const first = step && (!rate || step.at <= rate.at) ? step : rate;
    if (!first) return minutes;
    const at = startOfMinute(first.at);
    const firstRate = nextRate;
    let total = 0;
    for (; rate && rate.at < at + MINUTE_MS; rate = heartRate[++nextRate]) total += rate.value;
    if (first === step) nextStep += 1;
    minutes.push({
      at,
      utcOffsetMin: first.utcOffsetMin,
      steps: first === step ? first.value : 0,
      bpm: nextRate > firstRate ? Math.round(total / (nextRate - firstRate)) : undefined,
    });
  }
}

/** Only the minutes with steps, which are all that daily calories and active minutes depend on. */
export const listSteppedMinutes = (steps: readonly Sample[], rates: MinuteRates): WornMinute[] =>
  steps
    .filter(({ value }) => value > 0)
    .map(({ at, utcOffsetMin, value }) => ({
      at,
      utcOffsetMin,
      steps: value,
      bpm: rates.bpm[getMinuteIndex(rates, at)] || undefined,
    }));
