import { type Goal, goals } from '@health/domain/goals/goal';
import {
  archiveGoal,
  editGoal,
  findDuplicateGoal,
  type GoalEntry,
  haveSameShape,
  restoreGoal,
} from '@health/domain/goals/revisions';
import { recordsWith } from '@health/domain/guidance/guidance';
import { guidanceSteps } from '@health/domain/guidance/guidanceStep';
import { fail, type Result, succeed } from '@health/domain/result';
import { currentDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { getPersonOn } from '../../data/goals/goalQueries';
import { goalCheckpoints } from '../../data/goals/tables';
import { dropOutdatedCheckpoints } from '../../data/goals/tallies';
import { getGuidanceFor, listStepRecords } from '../../data/guidance/guidanceQueries';
import type { Transaction } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import type { Undo } from '../account/undoableDeletes';
import { type GuidanceService, startGuidance } from '../guidance/startGuidance';
import { startStandingJob } from '../notifications/standingJob';
import type { NotificationsService } from '../notifications/startNotifications';
import { planNudges, planReminders, reviewGoals } from './reviewGoals';

export interface GoalsService {
  /** Edits the goal named, or else sets a new one. */
  save(entry: GoalEntry, goalId?: string): Promise<Goal>;
  archive(goalId: string): Promise<void>;
  /** Fails while another active goal has the same shape. */
  restore(goalId: string): Promise<Result<undefined, { duplicateGoalId: string }>>;
  remove(goalId: string): Promise<Undo>;
  /** Runs by itself whenever data changes. This runs it now, and waits. */
  review(): Promise<void>;
  guidance: GuidanceService;
}

export function startGoals(context: AccountContext, notifications: NotificationsService): GoalsService {
  const { store, derivations, deletes } = context;
  const { clock, randomId } = context.ports;
  derivations.add(dropOutdatedCheckpoints);
  notifications.keepScheduled('goal_reminder', planReminders);
  notifications.keepScheduled('guidance_nudge', planNudges);

  async function write(transaction: Transaction, entry: GoalEntry, goalId?: string): Promise<Goal> {
    const today = currentDay(clock);
    const held = goalId === undefined ? undefined : await transaction.get(goals, goalId);
    const goal: Goal =
      held && haveSameShape(held, entry)
        ? editGoal(restoreGoal(held, today), entry, today)
        : { ...entry, id: held?.id ?? randomId(), state: 'active', createdAt: clock.now(), startDay: today };
    // Periods of another shape cannot be compared, so they stay, as they were judged, in an archived copy.
    const past =
      held && held.startDay < goal.startDay ? [{ ...archiveGoal(held, today), id: randomId() }] : [];
    transaction.save(goals, [goal, ...past]);

    const person = await getPersonOn(transaction, today);
    const guidance = person && (await getGuidanceFor(transaction, person, goal));
    if (guidance) transaction.saveIfNew(guidanceSteps, recordsWith(guidance, []));
    return goal;
  }

  return {
    async save(entry, goalId) {
      const goal = await store.write((transaction) => write(transaction, entry, goalId));
      void notifications.askPermissionOnce();
      return goal;
    },
    archive: (goalId) =>
      store.write(async (transaction) => {
        const goal = await transaction.get(goals, goalId);
        if (goal) transaction.save(goals, [archiveGoal(goal, currentDay(clock))]);
      }),
    restore: (goalId) =>
      store.write(async (transaction) => {
        const goal = await transaction.get(goals, goalId);
        if (goal?.state !== 'archived') return succeed(undefined);
        const duplicate = findDuplicateGoal(goal, await transaction.list(goals, Q.where('state', 'active')));
        if (duplicate) return fail({ duplicateGoalId: duplicate.id });
        transaction.save(goals, [restoreGoal(goal, currentDay(clock))]);
        return succeed(undefined);
      }),
    async remove(goalId) {
      const undoGoal = await deletes.remove(goals, [goalId]);
      const stepIds = (await listStepRecords(store, goalId)).map(({ id }) => id);
      const undoSteps = await deletes.remove(guidanceSteps, stepIds);
      await store.write((transaction) => transaction.drop(goalCheckpoints, [goalId]));
      return () => undoSteps().then(undoGoal);
    },
    review: startStandingJob(context, (reader) => reviewGoals(reader, context, notifications)),
    guidance: startGuidance(context),
  };
}
