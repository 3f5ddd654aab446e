import { medianAbsoluteDeviation, standardDeviation } from 'simple-statistics';
import { mean } from '../../lists';
import { adjustmentFor, type Calendar, isFlat } from './adjustment';
import { computeResiduals, estimateDegreesOfFreedom, fitSlope, type Slope } from './slope';

export interface Observation {
  time: number;
  habit: number;
  outcome: number;
}

export interface Association extends Slope {
  /** The observations that were used, adjusted for trend and weekday. */
  points: Omit<Observation, 'time'>[];
}

const OUTLIER_DEVIATIONS = 4;
const MAX_RESIDUAL_DEVIATIONS = 3;
/** Scales a median absolute deviation to the standard deviation of a normal distribution. */
const DEVIATIONS_PER_MAD = 1.4826;

/** A single outlier could otherwise create or mask an association. */
function removeOutliers(observations: readonly Observation[], field: 'habit' | 'outcome'): Observation[] {
  const values = observations.map((observation) => observation[field]);
  const meanValue = mean(values);
  const maxDistance = OUTLIER_DEVIATIONS * standardDeviation(values) || Infinity;
  return observations.filter((observation) => Math.abs(observation[field] - meanValue) <= maxDistance);
}

/** Returns `y` with its residuals clamped, which limits the influence of errors such as a half-recorded night. */
function winsoriseResiduals(x: readonly number[], y: readonly number[]): number[] {
  const residuals = computeResiduals(x, y);
  // The MAD is zero when over half the residuals are equal, and clamping to zero would give a perfect fit.
  const limit = MAX_RESIDUAL_DEVIATIONS * DEVIATIONS_PER_MAD * medianAbsoluteDeviation(residuals) || Infinity;
  return residuals.map(
    (residual, index) => (y[index] ?? 0) - residual + Math.min(limit, Math.max(-limit, residual)),
  );
}

/** Regresses outcome on habit after adjusting both for `calendar`. Returns undefined if either has no variance. */
export function fitAssociation(
  allObservations: readonly Observation[],
  calendar: Calendar,
): Association | undefined {
  const observations = removeOutliers(removeOutliers(allObservations, 'habit'), 'outcome');
  const times = observations.map(({ time }) => time);
  const habits = observations.map(({ habit }) => habit);
  const outcomes = observations.map(({ outcome }) => outcome);

  const adjustment = adjustmentFor(times, calendar);
  const x = adjustment.apply(habits);
  const adjustedOutcomes = adjustment.apply(outcomes);
  if (isFlat(x) || isFlat(adjustedOutcomes)) return undefined;

  const y = adjustment.apply(winsoriseResiduals(x, adjustedOutcomes));
  const meanHabit = mean(habits);
  const meanOutcome = mean(outcomes);
  return {
    ...fitSlope(x, y, estimateDegreesOfFreedom(x, y, adjustment.cost)),
    points: x.map((habit, index) => ({ habit: meanHabit + habit, outcome: meanOutcome + (y[index] ?? 0) })),
  };
}
