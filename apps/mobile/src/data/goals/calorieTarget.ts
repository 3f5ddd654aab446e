import { type Goal, goals, targetOn } from '@health/domain/goals/goal';
import { canHaveGoal } from '@health/domain/goals/goalMetrics';
import { daysPerPeriod } from '@health/domain/goals/periods';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../store/store';
import { getPersonOn } from './goalQueries';

export interface CalorieTarget extends Pick<Goal, 'direction'> {
  goalId: string;
  kcal: number;
}

/** The calorie goal as it stood on that day. A daily goal comes first; a longer one gives its share of a day. */
export async function getCalorieTargetOn(reader: Reader, day: LocalDay): Promise<CalorieTarget | undefined> {
  const person = await getPersonOn(reader, day);
  if (!person || !canHaveGoal('intakeKcal', person)) return undefined;
  const all = await reader.list(goals, Q.where('metric', 'intakeKcal'));
  return all
    .sort((a, b) => daysPerPeriod(a) - daysPerPeriod(b) || b.createdAt - a.createdAt)
    .flatMap((goal) => {
      const target = targetOn(goal, day)?.target;
      return target ? { goalId: goal.id, direction: goal.direction, kcal: target / daysPerPeriod(goal) } : [];
    })[0];
}
