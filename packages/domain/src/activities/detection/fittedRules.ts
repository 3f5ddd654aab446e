import type { Rule } from './classifier';

/** Written by dev/activities/fitting/main.ts. */
export const fittedRules: Rule[] = [
  {
    kind: 'run',
    limits: [['runningShare', '>=', 0.5]],
    bias: -12.94,
    weights: [
      ['intensityMg', 0.009136],
      ['runningShare', 8.806],
      ['stepSpread', -0.2029],
      ['logMedianTilt', 0.8726],
    ],
  },
  { kind: 'walk', limits: [['walkingShare', '>=', 0.95]] },
  {
    kind: 'walk',
    limits: [['walkingShare', '>=', 0.1]],
    bias: -7.469,
    weights: [
      ['walkingShare', 7.454],
      ['runningShare', -12.41],
      ['logIntensity', 1.092],
      ['logLeastTilt', -6.642],
      ['logMedianTilt', 1.734],
    ],
  },
  {
    kind: 'cycle',
    limits: [
      ['walkingShare', '<=', 0.35],
      ['runningShare', '<=', 0.35],
      ['steadiness', '>=', 0.7788],
      ['intensityMg', '>=', 8.5],
      ['lowTiltDeg', '<=', 1],
      ['intensityMg', '<=', 28],
      ['lowTiltDeg', '>=', 0.15],
    ],
  },
  {
    kind: 'cycle',
    limits: [
      ['walkingShare', '<=', 0.35],
      ['runningShare', '<=', 0.35],
      ['intensityMg', '>=', 80],
      ['lowTiltDeg', '<=', 3],
      ['steadiness', '>=', 0.5],
    ],
  },
];
