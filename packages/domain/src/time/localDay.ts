import type { Clock, Zone } from './clock';
import { DAY_MS, MINUTE_MS } from './durations';
import { currentMoment, type Moment, momentOfWallTime, type WallTime, wallTimeOf } from './moment';

/** A calendar day with no zone, as YYYY-MM-DD. Days sort as text. */
export type LocalDay = string;

/** Half-open: `from` is inside the range and `until` is not. */
export interface DayRange {
  from: LocalDay;
  until: LocalDay;
}

export const ALL_DAYS: DayRange = { from: '1900-01-01', until: '2201-01-01' };

const daysByNumber = new Map<number, LocalDay>();

/** Memoised by day, because formatting a Date is slow and every write converts each of its records. */
export function getWallTimeDay(wallTime: WallTime): LocalDay {
  const dayNumber = Math.floor(wallTime / DAY_MS);
  let day = daysByNumber.get(dayNumber);
  if (day === undefined) {
    day = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    daysByNumber.set(dayNumber, day);
  }
  return day;
}

export const midnightOf = (day: LocalDay): WallTime => Date.parse(day);

export const localDayOf = (moment: Moment): LocalDay => getWallTimeDay(wallTimeOf(moment));

export const currentDay = (clock: Clock): LocalDay => localDayOf(currentMoment(clock));

export const momentOnDay = (day: LocalDay, minute: number, zone: Zone): Moment =>
  momentOfWallTime(midnightOf(day) + minute * MINUTE_MS, zone);

export const addDays = (day: LocalDay, count: number): LocalDay =>
  getWallTimeDay(midnightOf(day) + count * DAY_MS);

export const daysBetween = (from: LocalDay, until: LocalDay): number =>
  (midnightOf(until) - midnightOf(from)) / DAY_MS;

export const daysIn = ({ from, until }: DayRange): LocalDay[] =>
  Array.from({ length: daysBetween(from, until) }, (_, i) => addDays(from, i));

/** The `count` days that end with `last`. */
export const daysEnding = (last: LocalDay, count: number): DayRange => ({
  from: addDays(last, 1 - count),
  until: addDays(last, 1),
});

export const isInRange = (day: LocalDay, { from, until }: DayRange): boolean => from <= day && day < until;

export function isLocalDay(text: string): boolean {
  const midnight = midnightOf(text);
  return !Number.isNaN(midnight) && getWallTimeDay(midnight) === text;
}
