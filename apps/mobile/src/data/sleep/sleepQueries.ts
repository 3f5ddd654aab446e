import { computeSleepRegularity, type SleepRegularity } from '@health/domain/sleep/regularity';
import { type SleepNight, sleepNights } from '@health/domain/sleep/sleepNight';
import { type SleepOfDay, sleepOfDay } from '@health/domain/sleep/sleepOfDay';
import { type DayRange, daysEnding, daysIn, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

const REGULARITY_DAY_COUNT = 7;

export const listSleepOn = (reader: Reader, days: readonly LocalDay[]): Promise<SleepNight[]> =>
  reader.list(sleepNights, Q.where('date', Q.oneOf([...days])));

export const getSleepOfDay = async (reader: Reader, day: LocalDay): Promise<SleepOfDay> =>
  sleepOfDay(day, await listSleepOn(reader, [day]));

export interface SleepOverview extends SleepOfDay {
  /** Over the week that ends on `date`. */
  regularity: SleepRegularity | undefined;
}

/** Describes the last day in `range` that has any sleep. */
export async function getSleepOverview(reader: Reader, range: DayRange): Promise<SleepOverview | undefined> {
  const [latest] = await reader.list(
    sleepNights,
    inRange('date', range),
    Q.sortBy('date', Q.desc),
    Q.take(1),
  );
  if (!latest) return undefined;
  const days = daysIn(daysEnding(latest.date, REGULARITY_DAY_COUNT));
  const records = await listSleepOn(reader, days);
  const nights = days.flatMap((day) => sleepOfDay(day, records).night ?? []);
  return { ...sleepOfDay(latest.date, records), regularity: computeSleepRegularity(nights) };
}
