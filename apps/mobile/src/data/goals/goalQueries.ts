import { type Goal, goals } from '@health/domain/goals/goal';
import { canHaveGoal } from '@health/domain/goals/goalMetrics';
import { type GoalStatus, goalStatusOf } from '@health/domain/goals/goalStatus';
import type { PeriodResult } from '@health/domain/goals/judgePeriod';
import { daysPerPeriod, periodOf, recurs } from '@health/domain/goals/periods';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { type Person, personOn } from '@health/domain/profile/person';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { getProfile } from '../profile/profileQueries';
import type { Reader } from '../store/store';
import { listMeasuredDays } from './measuredDays';
import { getTally, listResults } from './tallies';

export async function getPersonOn(reader: Reader, day: LocalDay): Promise<Person | undefined> {
  const profile = await getProfile(reader);
  return profile && personOn(profile, day);
}

/** Newest first. A goal that is no longer suitable is kept, but neither this nor `getGoal` gives it out. */
export const listGoals = async (
  reader: Reader,
  person: Person,
  state: Goal['state'] = 'active',
): Promise<Goal[]> =>
  (await reader.list(goals, Q.where('state', state)))
    .filter(({ metric }) => canHaveGoal(metric, person))
    .sort((a, b) => b.createdAt - a.createdAt);

export async function getGoal(reader: Reader, person: Person, id: string): Promise<Goal | undefined> {
  const goal = await reader.get(goals, id);
  return goal && canHaveGoal(goal.metric, person) ? goal : undefined;
}

/** An archived goal stays as it stood on its last day. After a flight west, a goal can start tomorrow. */
const latestDayOf = ({ archivedOn, startDay }: Goal, today: LocalDay): LocalDay =>
  [archivedOn ?? today, startDay].sort()[1] ?? today;

export async function getStatus(reader: Reader, goal: Goal, today: LocalDay): Promise<GoalStatus> {
  const day = latestDayOf(goal, today);
  const running = { ...goal, archivedOn: undefined };
  const [tally, history] = await Promise.all([
    getTally(reader, running, day),
    listMeasuredDays(reader, goal.metric, periodOf(goal, day)),
  ]);
  return { ...goalStatusOf(running, tally, history, day), goal };
}

/** Of all active goals, or of those for one metric. */
export async function listStatuses(
  reader: Reader,
  person: Person,
  today: LocalDay,
  metric?: MetricId,
): Promise<GoalStatus[]> {
  const active = await listGoals(reader, person);
  return Promise.all(
    active
      .filter((goal) => goal.metric === (metric ?? goal.metric))
      .map((goal) => getStatus(reader, goal, today)),
  );
}

/** The last `count` periods that are over, newest first. */
export async function listPastPeriods(
  reader: Reader,
  goal: Goal,
  today: LocalDay,
  count: number,
): Promise<PeriodResult[]> {
  if (!recurs(goal)) return [];
  const until = periodOf(goal, latestDayOf(goal, today)).from;
  const from = addDays(until, -count * daysPerPeriod(goal));
  return (
    await listResults(reader, goal, { from: from > goal.startDay ? from : goal.startDay, until }, until)
  ).reverse();
}
