import { mean } from '../../lists';
import { dot, isFlat, plusMultiple } from './adjustment';

export interface Slope {
  slope: number;
  standardError: number;
  freedom: number;
}

const MOST_CARRY_OVER = 0.95;

/** How much a value resembles the one a step of time before it. */
function autocorrelation(times: readonly number[], centred: readonly number[]): number {
  const products = centred.flatMap((value, i) =>
    Math.abs((times[i] ?? NaN) - (times[i - 1] ?? NaN)) === 1 ? [value * (centred[i - 1] ?? 0)] : [],
  );
  if (products.length === 0 || isFlat(centred)) return 0;
  return Math.min(MOST_CARRY_OVER, Math.max(0, (mean(products) * centred.length) / dot(centred, centred)));
}

export const leastSquaresSlope = (x: readonly number[], y: readonly number[]): number =>
  dot(x, y) / dot(x, x);

/**
 * Fits `y` to `x`, both centred at a cost of `spent` degrees of freedom.
 * Neighbouring days that resemble each other count as fewer days (Bartlett's correction).
 */
export function fitSlope(
  times: readonly number[],
  x: readonly number[],
  y: readonly number[],
  spent: number,
): Slope {
  const slope = leastSquaresSlope(x, y);
  const misses = plusMultiple(y, -slope, x);
  const carryOver = autocorrelation(times, x) * autocorrelation(times, misses);
  const freedom = Math.max(1, ((times.length - spent) * (1 - carryOver)) / (1 + carryOver) - 1);
  return { slope, freedom, standardError: Math.sqrt(dot(misses, misses) / dot(x, x) / freedom) };
}
