import { MINUTE_MS } from '../time/durations';
import type { Moment } from '../time/moment';
import type { Sample } from './sample';

/** A minute in which some source counted steps or measured the heart rate. */
export interface WornMinute extends Moment {
  steps: number;
  /** The minute's mean. */
  bpm: number | undefined;
}

/** Takes and gives lists that are oldest first. */
export function wornMinutesOf(steps: readonly Sample[], heartRate: readonly Sample[]): WornMinute[] {
  const minutes: WornMinute[] = [];
  // Read once: the bundler compiles each use of an import to a getter call, and this loop runs for every sample.
  const minuteMs = MINUTE_MS;
  let nextStep = 0;
  let nextRate = 0;
  for (;;) {
    const step = steps[nextStep];
    let rate = heartRate[nextRate];
    const first = step && (!rate || step.at <= rate.at) ? step : rate;
    if (!first) return minutes;
    const at = Math.floor(first.at / minuteMs) * minuteMs;
    const firstRate = nextRate;
    let total = 0;
    for (; rate && rate.at < at + minuteMs; rate = heartRate[++nextRate]) total += rate.value;
    if (first === step) nextStep += 1;
    minutes.push({
      at,
      utcOffsetMin: first.utcOffsetMin,
      steps: first === step ? first.value : 0,
      bpm: nextRate > firstRate ? Math.round(total / (nextRate - firstRate)) : undefined,
    });
  }
}
