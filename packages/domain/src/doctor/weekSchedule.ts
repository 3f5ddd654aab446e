import type { PlannedNotification } from '../notifications/notification';
import { groupIntoSittings } from '../readings/sitting';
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

/** Whether a reading taken at `now` would fall in `slot`: within its hours, or in the sitting of its last reading. */
export function acceptsReadingAt(slot: FilledSlot, now: Moment): boolean {
  if (isSameSlot(slotAt(now), slot)) return true;
  const lastReading = slot.readings.at(-1);
  if (!lastReading) return false;
  const nextReading = { ...lastReading, takenAt: now.at };
  return groupIntoSittings([lastReading, nextReading]).length === 1;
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
