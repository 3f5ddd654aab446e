import type { ActivityKind } from '../activitySession';
import type { MotionFeatures } from './motionFeatures';

export type Feature = keyof MotionFeatures;

export type Limit = readonly [Feature, '>=' | '<=', number];

/** Motion is of this kind if it is within every limit, and the bias and weighted features add up to 0 or more. */
export interface Rule {
  kind: ActivityKind;
  limits: readonly Limit[];
  bias?: number;
  weights?: readonly (readonly [Feature, number])[];
}

export const isWithin = (features: MotionFeatures, [feature, side, value]: Limit): boolean =>
  side === '>=' ? features[feature] >= value : features[feature] <= value;

const fits = (features: MotionFeatures, { limits, bias = 0, weights = [] }: Rule): boolean =>
  limits.every((limit) => isWithin(features, limit)) &&
  weights.reduce((score, [feature, weight]) => score + weight * features[feature], bias) >= 0;

/** The first rule that fits decides. */
export const classify = (features: MotionFeatures, rules: readonly Rule[]): ActivityKind | undefined =>
  rules.find((rule) => fits(features, rule))?.kind;
