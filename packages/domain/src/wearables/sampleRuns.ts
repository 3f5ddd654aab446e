import type { Span } from '../activities/span';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import type { Sample } from './sample';

export type SampleRun = [Sample, ...Sample[]];

const getNextMidnightAt = (at: number, offsetMs: number): number =>
  (Math.floor((at + offsetMs) / DAY_MS) + 1) * DAY_MS - offsetMs;

/**
 * Splits sorted `samples` into runs that share a UTC day, a local day and a UTC offset.
 * Callers then do calendar arithmetic once per run instead of once per sample.
 */
export function splitIntoRuns(samples: readonly Sample[]): SampleRun[] {
  const runs: SampleRun[] = [];
  let index = 0;
  for (let first = samples[0]; first; first = samples[index]) {
    const { at, utcOffsetMin } = first;
    const runEndAt = Math.min(getNextMidnightAt(at, 0), getNextMidnightAt(at, utcOffsetMin * MINUTE_MS));
    const startIndex = index;
    let next = samples[++index];
    while (next && next.at < runEndAt && next.utcOffsetMin === utcOffsetMin) next = samples[++index];
    runs.push(samples.slice(startIndex, index) as SampleRun);
  }
  return runs;
}

/** `concat` copies whole arrays, whereas `flat` visits every element. */
export const concatSamples = (lists: readonly Sample[][]): Sample[] => ([] as Sample[]).concat(...lists);

/** Binary search for the index of the first of the sorted `samples` at or after `at`. */
function findLowerBound(samples: readonly Sample[], at: number): number {
  let low = 0;
  let high = samples.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((samples[middle]?.at ?? Infinity) < at) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** `samples` must be sorted. */
export const sliceSpan = (samples: readonly Sample[], { startAt, endAt }: Span): Sample[] =>
  samples.slice(findLowerBound(samples, startAt), findLowerBound(samples, endAt));
