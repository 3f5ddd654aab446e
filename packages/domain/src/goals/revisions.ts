import type { LocalDay } from '../time/localDay';
import { type Goal, MAX_EARLIER_TARGETS, type Target } from './goal';
import { recurs } from './periods';

/** What the user chooses. */
export type GoalEntry = Omit<
  Goal,
  'id' | 'state' | 'createdAt' | 'startDay' | 'archivedOn' | 'earlierTargets'
>;

export type GoalShape = Pick<Goal, 'metric' | 'direction' | 'period'>;

export const haveSameShape = (first: GoalShape, second: GoalShape): boolean =>
  first.metric === second.metric && first.direction === second.direction && first.period === second.period;

/** Only one daily or weekly goal of each shape may be active. Goals that end can overlap, as milestones do. */
export const findDuplicateGoal = (shape: GoalShape, activeGoals: readonly Goal[]): Goal | undefined =>
  recurs(shape) ? activeGoals.find((goal) => haveSameShape(goal, shape)) : undefined;

/** Records what applied up to the day before `until`, unless that was never a whole day. */
function withPast(goal: Goal, until: LocalDay, applied?: Target): Goal {
  const { earlierTargets = [], startDay } = goal;
  if (until <= (earlierTargets.at(-1)?.until ?? startDay)) return goal;
  const past = { until, target: applied?.target, partnerTarget: applied?.partnerTarget };
  return { ...goal, earlierTargets: [...earlierTargets, past].slice(-MAX_EARLIER_TARGETS) };
}

/** A new target applies from today. The entry must have the goal's shape. */
export function editGoal(goal: Goal, entry: GoalEntry, today: LocalDay): Goal {
  const sameTarget = goal.target === entry.target && goal.partnerTarget === entry.partnerTarget;
  return { ...(sameTarget ? goal : withPast(goal, today, goal)), ...entry };
}

export const archiveGoal = (goal: Goal, today: LocalDay): Goal => ({
  ...goal,
  state: 'archived',
  archivedOn: goal.archivedOn ?? today,
});

/** The days that it spent in the archive are never judged. */
export function restoreGoal({ archivedOn, ...goal }: Goal, today: LocalDay): Goal {
  const paused = archivedOn !== undefined && archivedOn < today;
  return { ...(paused ? withPast(withPast(goal, archivedOn, goal), today) : goal), state: 'active' };
}
