import { expect, test } from 'vitest';
import { criticalT } from './criticalT';

test.each([
  { alpha: 0.05, degreesOfFreedom: 2, expected: 4.303, tolerance: 0.05 },
  { alpha: 0.05, degreesOfFreedom: 10, expected: 2.228, tolerance: 0.01 },
  { alpha: 0.01, degreesOfFreedom: 20, expected: 2.845, tolerance: 0.01 },
  { alpha: 0.001, degreesOfFreedom: 30, expected: 3.646, tolerance: 0.01 },
])(
  'alpha $alpha with $degreesOfFreedom degrees of freedom approximates the tabulated $expected',
  ({ alpha, degreesOfFreedom, expected, tolerance }) => {
    const relativeError = Math.abs(criticalT(alpha, degreesOfFreedom) / expected - 1);
    expect(relativeError).toBeLessThan(tolerance);
  },
);
