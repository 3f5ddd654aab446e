import { addDays, type DayRange, daysBetween, type LocalDay, localDayOf, midnightOf } from '../time/localDay';
import { type Moment, type WallTime, wallTimeOf } from '../time/moment';

const styles = {
  time: { hour: 'numeric', minute: '2-digit' },
  hour: { hour: 'numeric' },
  weekday: { weekday: 'short' },
  dayOfMonth: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof styles;

/** Every time is shown as the clock read where it happened, whatever zone the phone is in now. */
export interface DateFormats {
  wallTime(wallTime: WallTime, style: DateStyle): string;
  day(day: LocalDay, style?: DateStyle): string;
  time(moment: Moment): string;
  /** "Today", "Yesterday" or the date, with the year only where it differs. */
  relativeDay(day: LocalDay, today: LocalDay): string;
  relativeMoment(moment: Moment, today: LocalDay): string;
  dayRange(range: DayRange): string;
}

export function createDateFormats(locale: string): DateFormats {
  const byStyle: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};
  const wallTime = (time: WallTime, style: DateStyle): string =>
    (byStyle[style] ??= new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' })).format(time);
  const day = (date: LocalDay, style: DateStyle = 'date'): string => wallTime(midnightOf(date), style);
  const time = (moment: Moment): string => wallTime(wallTimeOf(moment), 'time');
  const sameYear = (first: LocalDay, second: LocalDay): boolean => first.slice(0, 4) === second.slice(0, 4);
  const relativeDay = (date: LocalDay, today: LocalDay): string =>
    ['Tomorrow', 'Today', 'Yesterday'][daysBetween(date, today) + 1] ??
    day(date, sameYear(date, today) ? 'weekdayDayMonth' : 'date');
  return {
    wallTime,
    day,
    time,
    relativeDay,
    relativeMoment(moment, today) {
      const date = localDayOf(moment);
      // After westward travel a past moment can be dated after `today`, where "Tomorrow" would be misleading.
      const dateText = date > today ? day(date, 'weekdayDayMonth') : relativeDay(date, today);
      return `${dateText}, ${time(moment)}`;
    },
    dayRange({ from, until }) {
      const last = addDays(until, -1);
      return from === last
        ? day(from)
        : `${day(from, sameYear(from, last) ? 'dayMonth' : 'date')} – ${day(last)}`;
    },
  };
}
