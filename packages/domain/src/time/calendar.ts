import { add } from 'date-fns/add';
import { differenceInYears } from 'date-fns/differenceInYears';
import { formatISO } from 'date-fns/formatISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import type { DayRange, LocalDay } from './localDay';

export type CalendarUnit = 'day' | 'week' | 'month' | 'year';

/** A Date in the phone's zone, for date libraries and pickers. Noon exists on every day; midnight does not. */
export const toCalendarDate = (day: LocalDay): Date => new Date(`${day}T12:00:00`);

const fromCalendarDate = (date: Date): LocalDay => formatISO(date, { representation: 'date' });

const startOf: Record<CalendarUnit, (date: Date) => Date> = {
  day: (date) => date,
  week: startOfISOWeek,
  month: startOfMonth,
  year: startOfYear,
};

export const shiftDay = (day: LocalDay, unit: CalendarUnit, count: number): LocalDay =>
  fromCalendarDate(add(toCalendarDate(day), { [`${unit}s`]: count }));

/** The day, week (from Monday), month or year that holds `day`. */
export function periodAround(day: LocalDay, unit: CalendarUnit): DayRange {
  const from = fromCalendarDate(startOf[unit](toCalendarDate(day)));
  return { from, until: shiftDay(from, unit, 1) };
}

export const ageOn = (birthDate: LocalDay, day: LocalDay): number =>
  differenceInYears(toCalendarDate(day), toCalendarDate(birthDate));
