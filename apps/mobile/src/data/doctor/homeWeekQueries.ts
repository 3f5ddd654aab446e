import { daysOfHomeWeek, HOME_WEEK_DAYS, type HomeWeek, homeWeeks } from '@health/domain/doctor/homeWeek';
import { progressOf, type WeekProgress } from '@health/domain/doctor/weekProgress';
import { addDays, ALL_DAYS, type DayRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { listReadings } from '../readings/readingQueries';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

const RESULT_STAYS_DAYS = 3;

/** Newest first, by the day on which they start. */
export const listHomeWeeks = (
  reader: Reader,
  count: number,
  starts: DayRange = ALL_DAYS,
): Promise<HomeWeek[]> =>
  reader.list(homeWeeks, inRange('day', starts), Q.sortBy('day', Q.desc), Q.sortBy('id'), Q.take(count));

export async function getProgressOf(reader: Reader, week: HomeWeek): Promise<WeekProgress> {
  const { from, until } = daysOfHomeWeek(week);
  // The last evening runs on past midnight.
  return progressOf(week, await listReadings(reader, 'systolic', { from, until: addDays(until, 1) }));
}

/** The week with this id, or else the latest. */
export async function getWeekProgress(reader: Reader, id?: string): Promise<WeekProgress | undefined> {
  const week = (id && (await reader.get(homeWeeks, id))) || (await listHomeWeeks(reader, 1))[0];
  return week && getProgressOf(reader, week);
}

/** The week that is planned, under way or only just over. */
export async function getCurrentWeek(reader: Reader, today: LocalDay): Promise<WeekProgress | undefined> {
  const from = addDays(today, 1 - HOME_WEEK_DAYS - RESULT_STAYS_DAYS);
  const [week] = await listHomeWeeks(reader, 1, { ...ALL_DAYS, from });
  return week && getProgressOf(reader, week);
}
