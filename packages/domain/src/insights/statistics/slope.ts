import { dot, isFlat, plusMultiple } from './adjustment';

// Every series passed to this module is in time order and has a mean of zero.

export interface Slope {
  slope: number;
  standardError: number;
  degreesOfFreedom: number;
}

const MAX_AUTOCORRELATION = 0.95;

/** Lag-1 autocorrelation, clamped to the range 0 to `MAX_AUTOCORRELATION`. */
function estimateAutocorrelation(series: readonly number[]): number {
  const observed = isFlat(series) ? 0 : dot(series.slice(1), series) / dot(series, series);
  // Detrending biases the estimate downwards in a short series.
  const biasCorrection = (2 + 4 * observed) / series.length;
  return Math.min(MAX_AUTOCORRELATION, Math.max(0, observed + biasCorrection));
}

/** Applies Bartlett's correction for autocorrelation. `parameterCount` parameters were already fitted to both series. */
export function estimateDegreesOfFreedom(
  x: readonly number[],
  y: readonly number[],
  parameterCount: number,
): number {
  const product = estimateAutocorrelation(x) * estimateAutocorrelation(y);
  return Math.max(1, ((x.length - parameterCount) * (1 - product)) / (1 + product) - 1);
}

const computeSlope = (x: readonly number[], y: readonly number[]): number => dot(x, y) / dot(x, x);

/** The residuals of the least-squares regression of `y` on `x`. */
export const computeResiduals = (x: readonly number[], y: readonly number[]): number[] =>
  plusMultiple(y, -computeSlope(x, y), x);

export function fitSlope(x: readonly number[], y: readonly number[], degreesOfFreedom: number): Slope {
  const residuals = computeResiduals(x, y);
  const standardError = Math.sqrt(dot(residuals, residuals) / dot(x, x) / degreesOfFreedom);
  return { slope: computeSlope(x, y), standardError, degreesOfFreedom };
}
