import { boolean, mixed, object, type ObjectSchema, type Schema } from 'yup';
import type { Formats } from '../format/formats';
import { fieldInput } from '../input/fieldInput';
import { readTime, toTypedTime } from '../input/timeInput';
import { fail } from '../result';
import { addDays, type LocalDay, localDayOf } from '../time/localDay';
import { minuteOfDay, type Moment } from '../time/moment';
import { dayInput } from './dayInput';
import type { HomeWeek } from './homeWeek';
import { partMinutes, type PartOfDay } from './partOfDay';
import { describeHours } from './wording';

const MOST_DAYS_AHEAD = 90;
const usualMinute: Record<PartOfDay, number> = { morning: 7 * 60, evening: 19 * 60 };

export interface HomeWeekAnswers<Time = number> {
  startDay: LocalDay;
  remind: boolean;
  morningMinute?: Time;
  eveningMinute?: Time;
}

/** A new week starts tomorrow once this morning has gone. */
export const toTypedHomeWeek = (week: HomeWeek | undefined, now: Moment): HomeWeekAnswers<string> => ({
  startDay: week?.startDay ?? addDays(localDayOf(now), minuteOfDay(now) < partMinutes.morning.until ? 0 : 1),
  remind: !week || (week.morningMinute ?? week.eveningMinute) !== undefined,
  morningMinute: toTypedTime(week?.morningMinute ?? usualMinute.morning),
  eveningMinute: toTypedTime(week?.eveningMinute ?? usualMinute.evening),
});

function reminderInput(part: PartOfDay, formats: Formats): Schema<number> {
  const { from, until } = partMinutes[part];
  return fieldInput((typed: string) => {
    const time = readTime(typed);
    return time.ok && (time.value < from || time.value >= until)
      ? fail(`Choose a time ${describeHours(part, formats)}`)
      : time;
  });
}

export function homeWeekFormSchema(today: LocalDay, formats: Formats): ObjectSchema<HomeWeekAnswers> {
  const reminder = (part: PartOfDay): Schema =>
    reminderInput(part, formats).when('remind', {
      is: false,
      then: () => mixed().transform(() => undefined),
    });
  return object({
    startDay: dayInput(
      addDays(today, MOST_DAYS_AHEAD),
      `Choose a day within the next ${MOST_DAYS_AHEAD} days`,
    ),
    remind: boolean().required(),
    morningMinute: reminder('morning'),
    eveningMinute: reminder('evening'),
  });
}
