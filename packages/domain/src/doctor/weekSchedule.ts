import type { PlannedNotification } from '../notifications/notification';
import { localDayOf } from '../time/localDay';
import type { Moment } from '../time/moment';
import { isSameSlot, type Slot, slotAt } from './partOfDay';
import { type FilledSlot, isFull, type WeekProgress } from './weekProgress';

/** The first morning or evening that can still be filled, and whether its hours have begun. */
export function nextSlotOf(
  { slots }: WeekProgress,
  now: Moment,
): (FilledSlot & { open: boolean }) | undefined {
  const current = slotAt(now);
  const earliest: Slot = current ?? { day: localDayOf(now), part: 'evening' };
  const hasPassed = ({ day, part }: Slot): boolean =>
    day === earliest.day ? part === 'morning' && earliest.part === 'evening' : day < earliest.day;
  const next = slots.find((slot) => !hasPassed(slot) && !isFull(slot));
  return next && { ...next, open: isSameSlot(current, next) };
}

/** One for each morning and evening that still lacks a reading. */
export const remindersOf = ({ week, slots }: WeekProgress): PlannedNotification[] =>
  slots.flatMap((slot): PlannedNotification[] => {
    const minute = week[`${slot.part}Minute`];
    if (minute === undefined || isFull(slot)) return [];
    return [
      {
        title: `Time for your ${slot.part} readings`,
        body: 'Sit quietly for five minutes, then measure twice.',
        opens: { screen: 'HomeWeek' },
        when: { day: slot.day, minute },
      },
    ];
  });
