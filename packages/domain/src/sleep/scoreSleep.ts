import { type SleepFeatures, sleepFeaturesOf } from './sleepFeatures';
import { sleepWeights } from './sleepWeights.generated';

// Under a half, because lying still awake looks like sleep and would otherwise lengthen every night.
const AWAKE_FROM_CHANCE = 0.35;
const AWAKE_FROM_LOG_ODDS = Math.log(AWAKE_FROM_CHANCE / (1 - AWAKE_FROM_CHANCE));

const logOddsAwake = (epoch: SleepFeatures, weights: SleepFeatures): number =>
  weights.constant +
  weights.settling * epoch.settling +
  weights.thisMinute * epoch.thisMinute +
  weights.nearby * epoch.nearby +
  weights.earlier * epoch.earlier;

/** Whether each epoch of one time in bed was spent asleep, by logistic regression. A gap is never sleep. */
export const scoreSleep = (
  movement: readonly (number | null)[],
  epochS: number,
  weights: SleepFeatures = sleepWeights,
): boolean[] =>
  sleepFeaturesOf(movement, epochS).map(
    (epoch, i) => movement[i] !== null && logOddsAwake(epoch, weights) < AWAKE_FROM_LOG_ODDS,
  );
