import type { GoalStatus } from '@health/domain/goals/goalStatus';
import { completed, type Guidance, recordsWith, reopened, snoozed } from '@health/domain/guidance/guidance';
import { type GuidanceStep, guidanceSteps } from '@health/domain/guidance/guidanceStep';
import type { Person } from '@health/domain/profile/person';
import { addDays, currentDay } from '@health/domain/time/localDay';
import { getPersonOn, getStatus } from '../../data/goals/goalQueries';
import { getGuidance } from '../../data/guidance/guidanceQueries';
import type { Transaction } from '../../data/store/store';
import type { AccountContext } from '../account/context';

/** Each takes the steps that the user was looking at, so a plan that has just moved on loses no further step. */
export interface GuidanceService {
  complete(step: GuidanceStep): Promise<void>;
  snooze(step: GuidanceStep, dayCount: number): Promise<void>;
  /** Ends a snooze, or makes steps of one plan undone. */
  reopen(steps: readonly GuidanceStep[]): Promise<void>;
}

/** Completes one step for a period in which the goal was met. The step records the period, so no phone repeats it. */
export async function advanceGuidance(
  transaction: Transaction,
  person: Person,
  { goal, lastAchieved }: GoalStatus,
): Promise<void> {
  const guidance = lastAchieved && (await getGuidance(transaction, person, goal.id));
  if (!guidance?.current || !lastAchieved || lastAchieved.since <= guidance.advancedFor) return;
  const step = { ...completed(guidance.current.record), reachedIn: lastAchieved.since };
  transaction.save(guidanceSteps, recordsWith(guidance, [step]), 'automatic');
}

export function startGuidance({ store, ports: { clock } }: AccountContext): GuidanceService {
  const change = (
    steps: readonly GuidanceStep[],
    next: (
      held: GuidanceStep,
      guidance: Guidance,
      transaction: Transaction,
    ) => GuidanceStep | Promise<GuidanceStep>,
  ): Promise<void> =>
    store.write(async (transaction) => {
      const person = await getPersonOn(transaction, currentDay(clock));
      const guidance = person && steps[0] && (await getGuidance(transaction, person, steps[0].goalId));
      if (!guidance) return;
      const held = guidance.steps.filter(({ record }) => steps.some(({ id }) => id === record.id));
      const changed = await Promise.all(held.map(async ({ record }) => next(record, guidance, transaction)));
      transaction.save(guidanceSteps, recordsWith(guidance, changed));
    });

  return {
    complete: (step) => change([step], completed),
    snooze: (step, dayCount) => change([step], (held) => snoozed(held, addDays(currentDay(clock), dayCount))),
    reopen: (steps) =>
      change(steps, async (held, { goal }, transaction) => {
        // A goal that was met while the plan was finished must not complete the step again at once.
        const { lastAchieved } = await getStatus(transaction, goal, currentDay(clock));
        return { ...reopened(held), reachedIn: lastAchieved?.since };
      }),
  };
}
