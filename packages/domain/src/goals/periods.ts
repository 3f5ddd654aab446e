import { periodAround } from '../time/calendar';
import { addDays, type DayRange, daysBetween, daysEnding, type LocalDay } from '../time/localDay';
import { addsUp, type Goal } from './goal';

type Timing = Pick<Goal, 'period' | 'startDay' | 'dueDate'>;

export function daysPerPeriod({ period, startDay, dueDate = startDay }: Timing): number {
  return { daily: 1, weekly: 7, byDate: Math.max(1, daysBetween(startDay, dueDate) + 1) }[period];
}

/** How many days share the target: divide by it for a figure that compares with one day's. */
export const daysSharingTarget = (goal: Timing & Pick<Goal, 'metric' | 'direction'>): number =>
  addsUp(goal) ? daysPerPeriod(goal) : 1;

/** Daily and weekly goals are achieved period by period, and start again. */
export const recurs = ({ direction, period }: Pick<Goal, 'direction' | 'period'>): boolean =>
  direction !== 'reach' && period !== 'byDate';

/** The days that are judged together with this one. A `reach` goal is checked on every day. */
export function periodOf(goal: Goal, day: LocalDay): DayRange {
  if (goal.direction === 'reach' || goal.period === 'daily') return daysEnding(day, 1);
  if (goal.period === 'weekly') return periodAround(day, 'week');
  return { from: goal.startDay, until: addDays(goal.startDay, daysPerPeriod(goal)) };
}

/** The periods from the one that holds `from` to the last that is over by `until`. */
export function periodsEnded(goal: Goal, { from, until }: DayRange): DayRange[] {
  const periods: DayRange[] = [];
  let period = periodOf(goal, from);
  while (period.until <= until && period.until > (periods.at(-1)?.until ?? from)) {
    periods.push(period);
    period = periodOf(goal, period.until);
  }
  return periods;
}
