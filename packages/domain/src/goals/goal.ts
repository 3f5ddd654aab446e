import { array, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, dayField, idField, instantField } from '../entities/fields';
import type { LocalDay } from '../time/localDay';
import { directions, goalMetricIds, goalMetrics } from './goalMetrics';

export const goalPeriods = ['daily', 'weekly', 'byDate'] as const;

export type GoalPeriod = (typeof goalPeriods)[number];

export const MAX_EARLIER_TARGETS = 2000;

const amountField = boundedField(0, 1e9);

const schema = object({
  id: idField.required(),
  metric: choiceField(goalMetricIds).required(),
  direction: choiceField(directions).required(),
  period: choiceField(goalPeriods).required(),
  target: amountField.positive().required(),
  /** The diastolic half of a blood pressure target. */
  partnerTarget: amountField,
  /** A `reach` goal may have none. */
  dueDate: dayField,
  /** `achieved` is never stored: it follows from the readings, so correcting one corrects the goal. */
  state: choiceField(['active', 'archived']).required(),
  createdAt: instantField.required(),
  startDay: dayField.required(),
  /** What a `reach` goal measures from. */
  startValue: amountField,
  partnerStartValue: amountField,
  archivedOn: dayField,
  /** Oldest first, each in force up to the day before `until`. One with no target is a spell in the archive. */
  earlierTargets: array(
    object({ until: dayField.required(), target: amountField, partnerTarget: amountField }),
  ).max(MAX_EARLIER_TARGETS),
  /** Minutes after midnight, wherever the phone is. */
  reminderMinute: boundedField(0, 1439).integer(),
});

export type Goal = InferType<typeof schema>;

export type Target = Pick<Goal, 'target' | 'partnerTarget'>;

export type Aim = Target & Pick<Goal, 'metric' | 'direction' | 'startValue'>;

export const goals: Entity<Goal> = {
  name: 'goals',
  schema,
  columnsOf: ({ state, metric }) => ({ state, metric }),
  indexes: [['state'], ['metric']],
};

/** The target in force on a day. Editing a goal never changes the answer for an earlier day. */
export function targetOn(goal: Goal, day: LocalDay): Target | undefined {
  const { startDay, dueDate = day, archivedOn, earlierTargets = [] } = goal;
  if (day < startDay || day > dueDate || (archivedOn !== undefined && day >= archivedOn)) return undefined;
  const { target, partnerTarget } = earlierTargets.find(({ until }) => day < until) ?? goal;
  return target === undefined ? undefined : { target, partnerTarget };
}

/** Whether higher values lie towards the target. */
export function aimsHigher({ metric, direction, target, startValue = 0 }: Aim): boolean {
  if (direction !== 'reach') return direction === 'atLeast';
  const allowed = goalMetrics[metric].directions;
  return allowed.includes('atLeast') && (!allowed.includes('atMost') || target > startValue);
}

/** Whether the target is a total for the whole period. */
export const addsUp = ({ metric, direction }: Pick<Goal, 'metric' | 'direction'>): boolean =>
  direction !== 'reach' && goalMetrics[metric].judgedOn === 'total';
