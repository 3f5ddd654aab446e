import { object, type ObjectSchema } from 'yup';
import { metricRule, readQuantity } from '../input/quantityInput';
import { readTime } from '../input/timeInput';
import { metrics, partnerOf } from '../metrics/catalogue';
import { fail, type Result, succeed } from '../result';
import { daysBetween, isLocalDay } from '../time/localDay';
import type { GoalMetricId } from './goalMetrics';
import { isOnTarget } from './judgePeriod';
import { FURTHEST_DAYS_AHEAD } from './pace';
import { daysSharingTarget } from './periods';
import { findDuplicateGoal, type GoalEntry, haveSameShape } from './revisions';
import { type Terms, getUnsafeDateReason, getUnsafeTargetReason } from './safety';
import {
  type AmountField,
  type GoalFormSetting,
  type Timing,
  timingOf,
  type TypedGoal,
  usualAmountOf,
} from './typedGoal';

export interface Refusal {
  field: keyof TypedGoal;
  message: string;
}

/** The number fields that a goal of this kind has, with their labels. */
export function amountFieldsOf(
  metric: GoalMetricId,
  direction: Timing['direction'],
): [AmountField, string][] {
  const fields: [AmountField, string][] = partnerOf(metric)
    ? [
        ['target', 'Systolic target'],
        ['partnerTarget', 'Diastolic target'],
        ['startValue', 'Starting systolic'],
        ['partnerStartValue', 'Starting diastolic'],
      ]
    : [
        ['target', 'Target'],
        ['startValue', 'Starting point'],
      ];
  return direction === 'reach' ? fields : fields.slice(0, fields.length / 2);
}

function whyDateIsWrong({ dueDate }: Timing, { today }: GoalFormSetting): string | undefined {
  if (dueDate === undefined) return undefined;
  if (!isLocalDay(dueDate)) return 'Enter a full date';
  if (dueDate < today) return 'That date has passed';
  return daysBetween(today, dueDate) > FURTHEST_DAYS_AHEAD ? 'Choose a date within two years' : undefined;
}

function readAmounts(
  typed: TypedGoal,
  timing: Timing,
  { metric, formats }: GoalFormSetting,
): Result<Partial<Record<AmountField, number>>, Refusal> {
  const amounts: Partial<Record<AmountField, number>> = {};
  for (const [field, label] of amountFieldsOf(metric, timing.direction)) {
    const measured = (field.startsWith('partner') && partnerOf(metric)) || metric;
    const { min, max } = metrics[measured].bounds;
    const bounds =
      field === 'target' ? { min: Math.max(1, min), max: max * daysSharingTarget(timing) } : { min, max };
    // A target that was left alone must still be checked, because its period may have changed.
    const { untouched = NaN, ...text } = typed[field];
    const contents = bounds.min <= untouched && untouched <= bounds.max ? typed[field] : text;
    const read = readQuantity(contents, { ...metricRule(measured, formats), label, bounds }, formats);
    if (!read.ok) return fail({ field, message: read.failure });
    if (read.value === undefined) return fail({ field, message: `${label} is needed` });
    amounts[field] = read.value;
  }
  return succeed(amounts);
}

function whyNothingIsLeftToReach(terms: Terms, setting: GoalFormSetting): string | undefined {
  const { startValue, partnerStartValue, target, partnerTarget } = terms;
  if (startValue === undefined) return undefined;
  if (isOnTarget(terms, { value: startValue, partnerValue: partnerStartValue }))
    return 'Your starting point already meets this target';
  const usual = usualAmountOf(setting);
  const unchanged = setting.goal?.target === target && setting.goal.partnerTarget === partnerTarget;
  return usual && !unchanged && isOnTarget(terms, usual)
    ? 'You are already past this target. Change it, or change the starting point'
    : undefined;
}

function getDuplicateReason(terms: Terms, { goal, activeGoals }: GoalFormSetting): string | undefined {
  // Two offline phones can each create a goal of one shape, and both must stay editable.
  const isAlreadyActive = activeGoals.some((other) => other.id === goal?.id && haveSameShape(other, terms));
  if (isAlreadyActive || !findDuplicateGoal(terms, activeGoals)) return undefined;
  return 'You already have this kind of goal. Edit that one, or choose another period';
}

function findRefusal(terms: Terms, setting: GoalFormSetting): Refusal | undefined {
  const { person, usual, today, formats } = setting;
  const checks: [Refusal['field'], string | false | undefined][] = [
    ['period', getDuplicateReason(terms, setting)],
    ['target', terms.target <= (terms.partnerTarget ?? 0) && 'Systolic must exceed diastolic'],
    ['target', getUnsafeTargetReason(terms, person, formats)],
    ['target', whyNothingIsLeftToReach(terms, setting)],
    ['dueDate', getUnsafeDateReason(terms, usual.weight, today, formats)],
  ];
  return checks.flatMap(([field, message]) => (message ? { field, message } : []))[0];
}

/** Fields that do not apply are present and undefined, so that an edit clears them. */
export function readGoalForm(typed: TypedGoal, setting: GoalFormSetting): Result<GoalEntry, Refusal> {
  const timing = timingOf(typed, setting);
  const wrongDate = whyDateIsWrong(timing, setting);
  if (wrongDate) return fail({ field: 'dueDate', message: wrongDate });
  const amounts = readAmounts(typed, timing, setting);
  if (!amounts.ok) return amounts;
  const reminder = typed.remind ? readTime(typed.reminderTime) : succeed(undefined);
  if (!reminder.ok) return fail({ field: 'reminderTime', message: reminder.failure });

  const { target = 0, partnerTarget, startValue, partnerStartValue } = amounts.value;
  const terms = {
    ...timing,
    target,
    partnerTarget,
    startValue,
    partnerStartValue,
    reminderMinute: reminder.value,
  };
  const { startDay, ...entry } = terms;
  const refusal = findRefusal(terms, setting);
  return refusal ? fail(refusal) : succeed(entry);
}

export const goalFormSchema = (setting: GoalFormSetting): ObjectSchema<GoalEntry> =>
  object()
    .transform((typed: TypedGoal) => {
      const read = readGoalForm(typed, setting);
      return read.ok ? read.value : {};
    })
    .test((_entry, context) => {
      const read = readGoalForm(context.originalValue as TypedGoal, setting);
      return read.ok || context.createError({ path: read.failure.field, message: read.failure.message });
    }) as ObjectSchema<object> as ObjectSchema<GoalEntry>;
