import { HOME_WEEK_DAYS } from '@health/domain/doctor/homeWeek';
import type { Slot } from '@health/domain/doctor/partOfDay';
import type { WeekProgress } from '@health/domain/doctor/weekProgress';
import { nextSlotOf } from '@health/domain/doctor/weekSchedule';
import { describeHours } from '@health/domain/doctor/wording';
import { SECOND_MS } from '@health/domain/time/durations';
import { daysBetween } from '@health/domain/time/localDay';
import { useUser } from '../shell/contexts';
import { useNow } from '../shell/useNow';

export interface WeekStatus {
  title: string;
  next?: string;
  /** The morning or evening that is waiting for readings now. */
  due?: Slot;
  over: boolean;
}

export function useWeekStatus(progress: WeekProgress): WeekStatus {
  const { today, formats } = useUser();
  const slot = nextSlotOf(progress, useNow(10 * SECOND_MS));
  if (!slot) return { title: 'Week finished', over: true };

  const { day, part, open } = slot;
  const dayNumber = daysBetween(progress.week.startDay, open ? day : today) + 1;
  const title = dayNumber < 1 ? 'Not started yet' : `Day ${dayNumber} of ${HOME_WEEK_DAYS}`;
  if (open) return { title, over: false, due: { day, part }, next: `Your ${part} readings are due.` };
  const when = [`this ${part}`, `tomorrow ${part}`][daysBetween(today, day)] ?? formats.day(day, 'longDay');
  return { title, over: false, next: `Next: ${when}, ${describeHours(part, formats)}.` };
}
