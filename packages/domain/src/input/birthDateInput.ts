import { fail, type Result, succeed } from '../result';
import { ageOn } from '../time/calendar';
import { isLocalDay, type LocalDay } from '../time/localDay';
import { meaningsOfNumber } from './typedNumber';

const MAX_AGE_YEARS = 120;

export type TypedDate = Record<'day' | 'month' | 'year', string>;

export function toTypedDate(date: LocalDay | undefined): TypedDate {
  const [year = '', month = '', day = ''] = date?.split('-') ?? [];
  return { day, month, year };
}

const digits = (text: string, width: number): string =>
  String(meaningsOfNumber(text)[0]).padStart(width, '0');

export function readBirthDate({ day, month, year }: TypedDate, today: LocalDay): Result<LocalDay, string> {
  if ([day, month, year].some((text) => text.trim() === ''))
    return fail('Enter the day, month and year you were born');
  if (year.trim().length !== 4) return fail('Enter the year with four digits, such as 1958');
  const date = `${digits(year, 4)}-${digits(month, 2)}-${digits(day, 2)}`;
  if (!isLocalDay(date)) return fail('That date does not exist. Check the day and month');
  if (date > today) return fail('Your date of birth cannot be in the future');
  return ageOn(date, today) > MAX_AGE_YEARS
    ? fail(`Check the year: it is over ${MAX_AGE_YEARS} years ago`)
    : succeed(date);
}
