import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { type Moment, wallTimeOf } from '../time/moment';
import { type Sample, startOfMinute } from './sample';

const MAX_STEPS_PER_S = 6;

/** Shares the steps of an interval among the minutes that it touches, keeping their total exact. */
export function spreadSteps(start: Moment, endAt: number, steps: number): Sample[] {
  const firstAt = startOfMinute(start.at);
  const count = Math.max(1, Math.ceil((endAt - firstAt) / MINUTE_MS));
  return Array.from({ length: count }, (_, i) => ({
    at: firstAt + i * MINUTE_MS,
    utcOffsetMin: start.utcOffsetMin,
    value: Math.round((steps * (i + 1)) / count) - Math.round((steps * i) / count),
  }));
}

/** Adds up the parts of one source's intervals that fall in the same minute. */
export function sumByMinute(parts: Iterable<Sample>): Sample[] {
  const minutes = new Map<number, Sample>();
  for (const part of parts)
    minutes.set(part.at, { ...part, value: part.value + (minutes.get(part.at)?.value ?? 0) });
  return [...minutes.values()];
}

/** Turns readings of a counter that returns to zero at midnight, or on a restart, into steps a minute. */
export function stepsOfCounter(readings: readonly Sample[]): Sample[] {
  const parts: Sample[][] = [];
  let last: Sample | undefined;
  for (const reading of readings) {
    // The band's midnight is that of the zone in which its clock was last set.
    const { utcOffsetMin } = last ?? reading;
    const midnightAt = reading.at - (wallTimeOf({ at: reading.at, utcOffsetMin }) % DAY_MS);
    const from = last && last.at >= midnightAt ? last : { at: midnightAt, utcOffsetMin, value: 0 };
    const restarted = from !== last || reading.value < from.value;
    // More steps than fit since the restart: the count is an old one, read by a phone whose clock differs.
    if (restarted && reading.value > (MAX_STEPS_PER_S * (reading.at - from.at + MINUTE_MS)) / SECOND_MS)
      continue;
    parts.push(spreadSteps(from, reading.at, restarted ? reading.value : reading.value - from.value));
    last = reading;
  }
  return sumByMinute(parts.flat());
}
