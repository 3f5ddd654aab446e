import { aimsHigher, type Goal } from '../goals/goal';
import { canHaveGoal, type GoalMetricId } from '../goals/goalMetrics';
import { isAdult, type Person } from '../profile/person';
import type { Plan } from './plan';
import { betterSleep } from './plans/betterSleep';
import { bloodPressure } from './plans/bloodPressure';
import { calories } from './plans/calories';
import { loseWeight } from './plans/loseWeight';
import { moreActivity } from './plans/moreActivity';
import { moreSteps } from './plans/moreSteps';

const plans: Partial<Record<GoalMetricId, Plan>> = {
  steps: moreSteps,
  activeMin: moreActivity,
  activeKcal: moreActivity,
  totalKcal: moreActivity,
  weight: loseWeight,
  systolic: bloodPressure,
  asleepMin: betterSleep,
  efficiencyPct: betterSleep,
  intakeKcal: calories,
};

/** The sources are for adults, say nothing of gaining weight, and give other pressure limits in pregnancy. */
export function planFor(goal: Goal, person: Person): Plan | undefined {
  const plan = plans[goal.metric];
  const unsuitable = (plan === loseWeight && aimsHigher(goal)) || (plan === bloodPressure && person.pregnant);
  return isAdult(person) && canHaveGoal(goal.metric, person) && !unsuitable ? plan : undefined;
}
