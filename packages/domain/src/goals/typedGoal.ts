import { toTypedQuantity, type TypedQuantity } from '../input/quantityInput';
import { toTypedTime } from '../input/timeInput';
import { partnerOf } from '../metrics/catalogue';
import { addDays, isLocalDay, type LocalDay } from '../time/localDay';
import { addsUp, type Goal, type GoalPeriod } from './goal';
import { type Direction, type GoalMetricId, goalMetrics } from './goalMetrics';
import { isOnTarget } from './judgePeriod';
import type { Amount } from './level';
import { daysSharingTarget } from './periods';
import { type GoalShape, haveSameShape } from './revisions';
import { type Baseline, type Suggestion, suggestTarget } from './suggestion';

export type AmountField = 'target' | 'partnerTarget' | 'startValue' | 'partnerStartValue';

export interface TypedGoal extends Record<AmountField, TypedQuantity> {
  direction: Direction;
  period: GoalPeriod;
  /** Asked only of a `reach` goal. */
  hasDueDate: boolean;
  dueDate: string;
  remind: boolean;
  reminderTime: string;
}

export interface GoalFormSetting extends Baseline {
  metric: GoalMetricId;
  today: LocalDay;
  /** The goal being edited, whose metric may be another. */
  goal?: Goal;
  activeGoals: readonly Goal[];
}

const USUAL_DAYS_TO_DUE_DATE = 12 * 7;
const MORNING = 8 * 60;
const EVENING = 18 * 60;

export function usualAmountOf({ metric, usual }: GoalFormSetting): Amount | undefined {
  const [value, partnerValue] = [metric, partnerOf(metric)].map((id) => id && usual[id]);
  return value === undefined ? undefined : { value, partnerValue };
}

export function toTypedGoal(setting: GoalFormSetting): TypedGoal {
  const { metric, today, formats } = setting;
  const { judgedOn, directions } = goalMetrics[metric];
  const goal = setting.goal?.metric === metric ? setting.goal : undefined;
  const usual = usualAmountOf(setting);
  const typed = (value?: number): TypedQuantity => toTypedQuantity(value, formats.units.of(metric), formats);
  const measuredByHand = judgedOn === 'trend' || judgedOn === 'recentAverage';
  return {
    direction: goal?.direction ?? directions[0],
    period: goal?.period ?? (measuredByHand || metric === 'activeMin' ? 'weekly' : 'daily'),
    target: typed(goal?.target),
    partnerTarget: typed(goal?.partnerTarget),
    startValue: typed(goal?.startValue ?? usual?.value),
    partnerStartValue: typed(goal?.partnerStartValue ?? usual?.partnerValue),
    hasDueDate: goal?.dueDate !== undefined,
    dueDate: goal?.dueDate ?? addDays(today, USUAL_DAYS_TO_DUE_DATE),
    remind: goal?.reminderMinute !== undefined,
    reminderTime: toTypedTime(goal?.reminderMinute ?? (measuredByHand ? MORNING : EVENING)),
  };
}

export type TypedTiming = Pick<TypedGoal, 'direction' | 'period' | 'hasDueDate' | 'dueDate'>;

export type Timing = GoalShape & Pick<Goal, 'startDay' | 'dueDate'>;

/** A goal that changes its shape starts afresh. The due date is as typed, and may not be a date. */
export function timingOf(typed: TypedTiming, { metric, goal, today }: GoalFormSetting): Timing {
  const reach = typed.direction === 'reach';
  const shape = { metric, direction: typed.direction, period: reach ? 'byDate' : typed.period } as const;
  return {
    ...shape,
    startDay: goal && haveSameShape(goal, shape) ? goal.startDay : today,
    dueDate: (reach ? typed.hasDueDate : typed.period === 'byDate') ? typed.dueDate : undefined,
  };
}

/** The suggested target for the whole period. */
export function suggestionFor(timing: Timing, setting: GoalFormSetting): Suggestion | undefined {
  const suggestion = suggestTarget(timing.metric, timing.direction, setting);
  if (!suggestion || !isLocalDay(timing.dueDate ?? setting.today)) return undefined;
  if (addsUp(timing))
    return { ...suggestion, target: Math.ceil(suggestion.target * daysSharingTarget(timing) - 1e-6) };
  const usual = usualAmountOf(setting);
  const reached = usual && isOnTarget({ ...timing, ...suggestion, startValue: usual.value }, usual);
  return timing.direction === 'reach' && reached ? undefined : suggestion;
}
