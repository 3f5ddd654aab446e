import type { Formats } from '@health/domain/format/formats';
import { figureText } from '@health/domain/format/quantityFormats';
import { addsUp, type Goal, type Target } from '@health/domain/goals/goal';
import { type Direction, type GoalMetricId, goalMetrics } from '@health/domain/goals/goalMetrics';
import type { GoalStatus } from '@health/domain/goals/goalStatus';
import { isOnTarget } from '@health/domain/goals/judgePeriod';
import type { Amount } from '@health/domain/goals/level';
import type { Pace } from '@health/domain/goals/pace';
import type { GoalShape } from '@health/domain/goals/revisions';
import type { Verdict } from '@health/domain/metrics/judge';
import { appearanceOf } from '../metrics/appearance';

export const directionLabels: Record<Direction, string> = {
  atLeast: 'At least',
  atMost: 'At most',
  reach: 'Reach',
};

export const amountText = (metric: GoalMetricId, { value, partnerValue }: Amount, formats: Formats): string =>
  figureText(formats.figure(metric, { [metric]: value, diastolic: partnerValue }));

export const targetText = (
  metric: GoalMetricId,
  { target, partnerTarget }: Target,
  formats: Formats,
): string => amountText(metric, { value: target, partnerValue: partnerTarget }, formats);

export function periodNoun({ metric, period }: GoalShape): string {
  if (period === 'weekly') return 'week';
  return appearanceOf[metric].color === 'sleep' ? 'night' : 'day';
}

export const levelNoun = (metric: GoalMetricId): string =>
  goalMetrics[metric].judgedOn === 'trend' ? 'trend' : 'recent average';

export function describeGoal(goal: Goal, formats: Formats): string {
  const { metric, direction, period, dueDate } = goal;
  const { judgedOn } = goalMetrics[metric];
  const aim = `${directionLabels[direction]} ${targetText(metric, goal, formats)}`;
  const by = dueDate ? ` by ${formats.day(dueDate)}` : '';
  if (direction === 'reach') return `${aim}${judgedOn === 'total' ? ' a day' : ''}${by}`;
  if (period === 'byDate')
    return `${aim}${{ total: ' in all', mean: ' on average' }[judgedOn as string] ?? ''}${by}`;
  if (judgedOn === 'mean' && period === 'weekly') return `${aim} on average each week`;
  return judgedOn === 'total' || judgedOn === 'mean'
    ? `${aim} a ${periodNoun(goal)}`
    : `${aim}, checked each ${periodNoun(goal)}`;
}

function describeTotal({ goal, current, state }: GoalStatus, formats: Formats): string {
  const { metric, direction, period, target } = goal;
  const value = current.amount?.value ?? 0;
  const when = { daily: ' today', weekly: ' this week', byDate: state === 'active' ? ' so far' : '' }[period];
  const rest = `${formats.number(Math.abs(target - value))}\u00a0${value > target ? 'over' : 'left'}`;
  return `${formats.number(value)} of ${formats.metric(metric, target)}${when}${direction === 'atMost' ? `, ${rest}` : ''}`;
}

export function describeProgress(status: GoalStatus, formats: Formats): string {
  const { goal, current, lastAchieved, fraction = 0 } = status;
  const { metric, direction, period } = goal;
  if (addsUp(goal)) return describeTotal(status, formats);
  if (direction === 'reach' && lastAchieved) return `Reached on ${formats.day(lastAchieved.day)}`;
  const when = { daily: 'today', weekly: 'this week', byDate: 'lately' }[period];
  if (!current.amount) return `Nothing recorded ${when}`;
  const amount = amountText(metric, current.amount, formats);
  const level = goalMetrics[metric].judgedOn === 'trend' ? 'Trend' : 'Averaging';
  if (direction === 'reach') return `${level} ${amount}, ${Math.floor(100 * fraction)}% of the way`;
  if ('recent' in current.amount) return `${level} ${amount}`;
  if (period !== 'daily') return `${amount} on average so far`;
  return `${amount} ${periodNoun(goal) === 'night' ? 'last night' : 'today'}`;
}

/** Gives nothing for a goal that is simply under way. */
export function verdictOf({ goal, state, current: { amount } }: GoalStatus): Verdict | undefined {
  if (state === 'achieved') return { label: 'Achieved', tone: 'normal' };
  if (state === 'missed') return { label: 'Past its date', tone: 'neutral' };
  if (goal.direction !== 'atMost' || !amount) return undefined;
  return isOnTarget(goal, amount)
    ? { label: 'On course', tone: 'low' }
    : { label: 'Above target', tone: 'elevated' };
}

export const describePace = (metric: GoalMetricId, { perWeek, clear }: Pace, formats: Formats): string =>
  clear
    ? `${perWeek < 0 ? 'Falling' : 'Rising'} by ${formats.difference(metric, perWeek)} a week lately.`
    : 'No clear rise or fall lately.';
