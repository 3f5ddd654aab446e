import type { GoalStatus } from '@health/domain/goals/goalStatus';
import type { PeriodResult } from '@health/domain/goals/judgePeriod';
import type { Guidance } from '@health/domain/guidance/guidance';
import type { Person } from '@health/domain/profile/person';
import type { LocalDay } from '@health/domain/time/localDay';
import { getGuidanceFor } from '../guidance/guidanceQueries';
import type { Reader } from '../store/store';
import { getGoal, getStatus, listPastPeriods } from './goalQueries';

export interface GoalDetail {
  status: GoalStatus;
  guidance?: Guidance;
  past: PeriodResult[];
}

export async function getGoalDetail(
  reader: Reader,
  person: Person,
  goalId: string,
  today: LocalDay,
  periodCount: number,
): Promise<GoalDetail | undefined> {
  const goal = await getGoal(reader, person, goalId);
  if (!goal) return undefined;
  const [status, guidance, past] = await Promise.all([
    getStatus(reader, goal, today),
    getGuidanceFor(reader, person, goal),
    listPastPeriods(reader, goal, today, periodCount),
  ]);
  return { status, guidance, past };
}
