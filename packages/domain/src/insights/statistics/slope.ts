import { dot, isFlat, plusMultiple } from './adjustment';

// Every series here is in order of time and centred on zero.

export interface Slope {
  slope: number;
  standardError: number;
  freedom: number;
}

const MOST_CARRY_OVER = 0.95;

/** How much each value resembles the one before it. */
function autocorrelation(series: readonly number[]): number {
  const seen = isFlat(series) ? 0 : dot(series.slice(1), series) / dot(series, series);
  // Taking the trend out of a short series hides some of it.
  const hidden = (2 + 4 * seen) / series.length;
  return Math.min(MOST_CARRY_OVER, Math.max(0, seen + hidden));
}

/** Bartlett's correction: days that resemble their neighbours count as fewer. `spent` went on centring. */
export function freedomOf(x: readonly number[], y: readonly number[], spent: number): number {
  const carryOver = autocorrelation(x) * autocorrelation(y);
  return Math.max(1, ((x.length - spent) * (1 - carryOver)) / (1 + carryOver) - 1);
}

const leastSquaresSlope = (x: readonly number[], y: readonly number[]): number => dot(x, y) / dot(x, x);

/** How far each `y` lies from the best line. */
export const missesOf = (x: readonly number[], y: readonly number[]): number[] =>
  plusMultiple(y, -leastSquaresSlope(x, y), x);

export function fitSlope(x: readonly number[], y: readonly number[], freedom: number): Slope {
  const misses = missesOf(x, y);
  const standardError = Math.sqrt(dot(misses, misses) / dot(x, x) / freedom);
  return { slope: leastSquaresSlope(x, y), standardError, freedom };
}
