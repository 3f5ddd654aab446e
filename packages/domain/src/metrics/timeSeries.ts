import { shiftDay } from '../time/calendar';
import { midnightOf } from '../time/localDay';
import type { WallTime } from '../time/moment';
import type { Rollup, Summary } from './rollup';

/** A metric over a stretch of wall time. A single reading has a span of zero. */
export interface TimePoint extends Summary {
  from: WallTime;
  spanMs: number;
}

export function pointOfRollup({ start, grain, count, sum, min, max, last }: Rollup): TimePoint {
  const from = midnightOf(start);
  return { from, spanMs: midnightOf(shiftDay(start, grain, 1)) - from, count, sum, min, max, last };
}
