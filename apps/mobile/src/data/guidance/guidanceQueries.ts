import type { Goal } from '@health/domain/goals/goal';
import { isOngoing } from '@health/domain/goals/goalStatus';
import { recurs } from '@health/domain/goals/periods';
import { type Guidance, guidanceOf } from '@health/domain/guidance/guidance';
import { type GuidanceStep, guidanceSteps } from '@health/domain/guidance/guidanceStep';
import type { Person } from '@health/domain/profile/person';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { getGoal, getStatus, listGoals } from '../goals/goalQueries';
import type { Reader } from '../store/store';

export const listStepRecords = (reader: Reader, goalId: string): Promise<GuidanceStep[]> =>
  reader.list(guidanceSteps, Q.where('goalId', goalId));

export const getGuidanceFor = async (
  reader: Reader,
  person: Person,
  goal: Goal,
): Promise<Guidance | undefined> => guidanceOf(goal, person, await listStepRecords(reader, goal.id));

/** An archived goal has none. */
export async function getGuidance(
  reader: Reader,
  person: Person,
  goalId: string,
): Promise<Guidance | undefined> {
  const goal = await getGoal(reader, person, goalId);
  return goal?.state === 'active' ? getGuidanceFor(reader, person, goal) : undefined;
}

/** Plans with a step left to do, for goals that are still being worked on. Newest goal first. */
export async function listOpenPlans(reader: Reader, person: Person, today: LocalDay): Promise<Guidance[]> {
  const plans = (await listGoals(reader, person)).map(async (goal) => {
    const guidance = await getGuidanceFor(reader, person, goal);
    return guidance?.current && (recurs(goal) || isOngoing(await getStatus(reader, goal, today)))
      ? guidance
      : [];
  });
  return (await Promise.all(plans)).flat();
}
