import { medianAbsoluteDeviation, standardDeviation } from 'simple-statistics';
import { mean } from '../../lists';
import { adjustmentFor, type Calendar, isFlat } from './adjustment';
import { fitSlope, freedomOf, missesOf, type Slope } from './slope';

export interface Observation {
  time: number;
  habit: number;
  outcome: number;
}

export interface Association extends Slope {
  /** The observations that were used, with drift and weekday taken out. */
  points: Omit<Observation, 'time'>[];
}

const EXTREME_DEVIATIONS = 4;
const FARTHEST_MISS_DEVIATIONS = 3;
const DEVIATIONS_PER_MAD = 1.4826;

/** One extraordinary day could otherwise make a link, or hide one. */
function withoutExtremes(observations: readonly Observation[], side: 'habit' | 'outcome'): Observation[] {
  const values = observations.map((observation) => observation[side]);
  const [centre, reach] = [mean(values), EXTREME_DEVIATIONS * standardDeviation(values) || Infinity];
  return observations.filter((observation) => Math.abs(observation[side] - centre) <= reach);
}

/** Pulls in outcomes that lie far off the line, such as a night when the watch came off halfway. */
function withMissesCapped(x: readonly number[], y: readonly number[]): number[] {
  const misses = missesOf(x, y);
  const reach = FARTHEST_MISS_DEVIATIONS * DEVIATIONS_PER_MAD * medianAbsoluteDeviation(misses);
  return misses.map((miss, i) => (y[i] ?? 0) - miss + Math.min(reach, Math.max(-reach, miss)));
}

/** How the outcome moves with the habit, beyond drift and weekday. Gives nothing if either never varies. */
export function associationOf(all: readonly Observation[], calendar: Calendar): Association | undefined {
  const observations = withoutExtremes(withoutExtremes(all, 'habit'), 'outcome');
  const { apply, cost } = adjustmentFor(
    observations.map(({ time }) => time),
    calendar,
  );
  const habits = observations.map(({ habit }) => habit);
  const outcomes = observations.map(({ outcome }) => outcome);
  const [x, uncapped] = [apply(habits), apply(outcomes)];
  if (isFlat(x) || isFlat(uncapped)) return undefined;

  const y = apply(withMissesCapped(x, uncapped));
  const [usualHabit, usualOutcome] = [mean(habits), mean(outcomes)];
  return {
    ...fitSlope(x, y, freedomOf(x, y, cost)),
    points: x.map((habit, i) => ({ habit: usualHabit + habit, outcome: usualOutcome + (y[i] ?? 0) })),
  };
}
