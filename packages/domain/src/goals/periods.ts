import { daysBetween } from '../time/localDay';
import type { Goal } from './goal';

type Timing = Pick<Goal, 'period' | 'startDay' | 'dueDate'>;

export function daysPerPeriod({ period, startDay, dueDate = startDay }: Timing): number {
  return { daily: 1, weekly: 7, byDate: daysBetween(startDay, dueDate) + 1 }[period];
}
