import { addDays, type LocalDay } from '../time/localDay';
import { type Goal, targetOn } from './goal';
import type { PeriodResult } from './judgePeriod';
import { periodOf, recurs } from './periods';

export interface Achievement {
  /** The first day of the period that was met. Every phone gives the same one. */
  since: LocalDay;
  day: LocalDay;
}

/** All that later days need to know of the periods that ended by `until`. */
export interface Tally {
  until: LocalDay;
  streak: number;
  bestStreak: number;
  metCount: number;
  periodCount: number;
  lastAchieved?: Achievement;
}

/** A `reach` goal that is given a new target has to be reached again. */
const firstDayOf = (goal: Goal): LocalDay =>
  goal.direction === 'reach'
    ? (goal.earlierTargets?.at(-1)?.until ?? goal.startDay)
    : periodOf(goal, goal.startDay).from;

export const emptyTally = (goal: Goal): Tally => ({
  until: firstDayOf(goal),
  streak: 0,
  bestStreak: 0,
  metCount: 0,
  periodCount: 0,
});

/** A period that is still open neither adds to a streak nor breaks it. */
export function addToTally(
  goal: Goal,
  tally: Tally,
  { range, outcome }: PeriodResult,
  today: LocalDay,
): Tally {
  if (outcome === 'open') return tally;
  const next = { ...tally, until: range.until };
  if (tally.lastAchieved && !recurs(goal)) return next;
  const periodCount = tally.periodCount + (outcome === 'paused' ? 0 : 1);
  if (outcome !== 'met') return { ...next, periodCount, streak: 0 };
  return {
    ...next,
    periodCount,
    streak: tally.streak + 1,
    bestStreak: Math.max(tally.bestStreak, tally.streak + 1),
    metCount: tally.metCount + 1,
    lastAchieved: {
      since: recurs(goal) ? range.from : firstDayOf(goal),
      day: range.until <= today ? addDays(range.until, -1) : today,
    },
  };
}

/** Everything about a goal that bears on the days before `until`. A tally holds while this is unchanged. */
export const termsBefore = (goal: Goal, until: LocalDay): string =>
  JSON.stringify([
    [goal.metric, goal.direction, goal.period, goal.startValue, goal.dueDate, firstDayOf(goal)],
    goal.earlierTargets?.filter((earlier) => earlier.until < until) ?? [],
    targetOn(goal, addDays(until, -1)),
  ]);
