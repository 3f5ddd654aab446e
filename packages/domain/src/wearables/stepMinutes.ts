import { sum } from '../lists';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { type Moment, wallTimeOf } from '../time/moment';
import { type Sample, startOfMinute } from './sample';

const MAX_STEPS_PER_S = 6;

/** The shares for `index` from 0 to `count - 1` are integers that sum to `total`. */
const getEvenShare = (total: number, count: number, index: number): number =>
  Math.round((total * (index + 1)) / count) - Math.round((total * index) / count);

/** Shares the steps of an interval among the minutes that it touches, keeping their total exact. */
export function spreadSteps(start: Moment, endAt: number, steps: number): Sample[] {
  const firstAt = startOfMinute(start.at);
  const count = Math.max(1, Math.ceil((endAt - firstAt) / MINUTE_MS));
  return Array.from({ length: count }, (_, i) => ({
    at: firstAt + i * MINUTE_MS,
    utcOffsetMin: start.utcOffsetMin,
    value: getEvenShare(steps, count, i),
  }));
}

/** Adds up the parts of one source's intervals that fall in the same minute. */
export function sumByMinute(parts: Iterable<Sample>): Sample[] {
  const minutes = new Map<number, Sample>();
  for (const part of parts)
    minutes.set(part.at, { ...part, value: part.value + (minutes.get(part.at)?.value ?? 0) });
  return [...minutes.values()];
}

/**
 * A counter does not say when in an interval its steps were taken. Steps that another source counted in the
 * interval are therefore subtracted, and only the remainder goes to the minutes that the other source missed.
 */
function subtractCountedSteps(interval: Sample[], countedByMinute: ReadonlyMap<number, number>): Sample[] {
  const uncovered = interval.filter(({ at }) => !countedByMinute.has(at));
  if (uncovered.length === interval.length) return interval;
  const remainder = Math.max(0, sum(interval.map(({ at, value }) => value - (countedByMinute.get(at) ?? 0))));
  return uncovered.map((minute, index) => ({
    ...minute,
    value: getEvenShare(remainder, uncovered.length, index),
  }));
}

/**
 * Converts readings of a counter that resets at midnight or on a restart into steps per minute.
 * `countedSteps` are the minute samples of higher-priority sources.
 */
export function convertCounterToSteps(
  readings: readonly Sample[],
  countedSteps: readonly Sample[],
): Sample[] {
  const countedByMinute = new Map(countedSteps.map(({ at, value }) => [at, value]));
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
    const interval = spreadSteps(from, reading.at, restarted ? reading.value : reading.value - from.value);
    parts.push(subtractCountedSteps(interval, countedByMinute));
    last = reading;
  }
  return sumByMinute(parts.flat());
}
