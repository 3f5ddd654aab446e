import { groupBy, mean } from '../lists';
import { periodAround } from '../time/calendar';
import { daysBetween, type LocalDay } from '../time/localDay';
import { type DayValue, type History, valuesOf } from './history';
import type { Calendar } from './statistics/adjustment';
import type { Observation } from './statistics/association';

export type Habit = 'steps' | 'activeMin' | 'asleepMin' | 'sodiumMg' | 'weight';
export type Outcome = 'asleepMin' | 'efficiencyPct' | 'restingHr' | 'systolic';

export interface LinkPair {
  habit: Habit;
  metric: Outcome;
  /** A night bears the date of waking, so "that night" is the next day. */
  timing: 'sameDay' | 'nextDay' | 'sameWeek';
}

/** Fixed in advance and few: each pair that is tried raises the bar for all of them. */
export const linkPairs: readonly LinkPair[] = [
  { habit: 'sodiumMg', metric: 'systolic', timing: 'nextDay' },
  { habit: 'weight', metric: 'systolic', timing: 'sameWeek' },
  { habit: 'steps', metric: 'systolic', timing: 'nextDay' },
  { habit: 'asleepMin', metric: 'systolic', timing: 'sameDay' },
  { habit: 'steps', metric: 'asleepMin', timing: 'nextDay' },
  { habit: 'activeMin', metric: 'asleepMin', timing: 'nextDay' },
  { habit: 'steps', metric: 'efficiencyPct', timing: 'nextDay' },
  { habit: 'activeMin', metric: 'restingHr', timing: 'nextDay' },
  { habit: 'asleepMin', metric: 'restingHr', timing: 'sameDay' },
];

export interface Paired {
  observations: Observation[];
  calendar: Calendar;
  dayCount: number;
}

const LEAST_DAYS = 28;
const LEAST_WEEKS = 20;

function pairDays(habit: readonly DayValue[], outcome: readonly DayValue[], lag: number): Paired | undefined {
  const habitByAgo = new Map(habit.map(({ ago, value }) => [ago, value]));
  const observations = outcome.flatMap(({ ago, value }) => {
    const before = habitByAgo.get(ago + lag);
    return before === undefined ? [] : [{ time: ago, habit: before, outcome: value }];
  });
  if (observations.length < LEAST_DAYS) return undefined;
  return { observations, dayCount: observations.length, calendar: { bendEvery: 28, weekdays: true } };
}

/** Only finished weeks count, so the question is asked once a week. */
function pairWeeks(
  habit: readonly DayValue[],
  outcome: readonly DayValue[],
  today: LocalDay,
): Paired | undefined {
  const sinceMonday = daysBetween(periodAround(today, 'week').from, today);
  const weeksAgo = ({ ago }: DayValue): number => Math.ceil((ago - sinceMonday) / 7);
  const habitByWeek = groupBy(habit, weeksAgo);
  const days = outcome.filter((day) => weeksAgo(day) > 0 && habitByWeek.has(weeksAgo(day)));
  const observations = [...groupBy(days, weeksAgo)].map(([time, week]) => ({
    time,
    habit: mean(valuesOf(habitByWeek.get(time) ?? [])),
    outcome: mean(valuesOf(week)),
  }));
  if (observations.length < LEAST_WEEKS) return undefined;
  return { observations, dayCount: days.length, calendar: { bendEvery: 26, weekdays: false } };
}

/** Gives nothing where there are too few days to try the pair. */
export const pairUp = (
  { habit, metric, timing }: LinkPair,
  history: History,
  today: LocalDay,
): Paired | undefined =>
  timing === 'sameWeek'
    ? pairWeeks(history[habit], history[metric], today)
    : pairDays(history[habit], history[metric], timing === 'nextDay' ? 1 : 0);
