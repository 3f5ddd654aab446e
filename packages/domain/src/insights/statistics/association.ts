import { median, medianAbsoluteDeviation, standardDeviation } from 'simple-statistics';
import { adjustmentFor, type Calendar, isFlat, plusMultiple } from './adjustment';
import { fitSlope, leastSquaresSlope, type Slope } from './slope';

export interface Observation {
  time: number;
  habit: number;
  outcome: number;
}

export interface Association extends Slope {
  /** Each observation's departure from what the calendar predicts. */
  habits: number[];
  outcomes: number[];
}

const DEVIATIONS_PER_MAD = 1.4826;
const OUTLIER_DEVIATIONS = 3;

/** Pulls extreme values in, so that one odd day can neither make a link nor hide one. */
function tamed(values: number[]): number[] {
  const centre = median(values);
  const deviation = DEVIATIONS_PER_MAD * medianAbsoluteDeviation(values) || standardDeviation(values);
  const reach = OUTLIER_DEVIATIONS * deviation;
  return values.map((value) => Math.min(centre + reach, Math.max(centre - reach, value)));
}

/** How the outcome moves with the habit, beyond drift and weekday. Gives nothing if either never varies. */
export function associationOf(
  observations: readonly Observation[],
  calendar: Calendar,
): Association | undefined {
  const times = observations.map(({ time }) => time);
  const { apply, cost } = adjustmentFor(times, calendar);
  const habits = apply(tamed(apply(observations.map(({ habit }) => habit))));
  const untamed = apply(observations.map(({ outcome }) => outcome));
  if (isFlat(habits) || isFlat(untamed)) return undefined;

  // An outcome is odd if it is far from the line; taming it about its own median would shrink a real effect.
  const roughSlope = leastSquaresSlope(habits, untamed);
  const outcomes = apply(plusMultiple(tamed(plusMultiple(untamed, -roughSlope, habits)), roughSlope, habits));
  return { habits, outcomes, ...fitSlope(times, habits, outcomes, cost) };
}
