import { canHaveGoal, type GoalMetricId } from '@health/domain/goals/goalMetrics';
import type { GoalFormSetting } from '@health/domain/goals/typedGoal';
import { personOn } from '@health/domain/profile/person';
import type { UserProfile } from '@health/domain/profile/profile';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Reader } from '../store/store';
import { getGoal, listGoals } from './goalQueries';
import { getUsualValues } from './measuredDays';

export async function getGoalFormData(
  reader: Reader,
  profile: UserProfile,
  metric: GoalMetricId,
  goalId: string | undefined,
  today: LocalDay,
): Promise<Pick<GoalFormSetting, 'metric' | 'goal' | 'activeGoals' | 'usual'> | undefined> {
  const person = personOn(profile, today);
  if (!canHaveGoal(metric, person)) return undefined;
  const [goal, activeGoals, usual] = await Promise.all([
    goalId === undefined ? undefined : getGoal(reader, person, goalId),
    listGoals(reader, person),
    getUsualValues(reader, [metric, 'totalKcal'], profile, today),
  ]);
  return { metric, goal, activeGoals, usual };
}
