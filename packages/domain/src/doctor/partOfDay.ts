import { momentTaken } from '../readings/measurement';
import type { Sitting } from '../readings/sitting';
import { addDays, type LocalDay, localDayOf } from '../time/localDay';
import { minuteOfDay, type Moment } from '../time/moment';

export const partsOfDay = ['morning', 'evening'] as const;

export type PartOfDay = (typeof partsOfDay)[number];

/** One morning or one evening. */
export interface Slot {
  day: LocalDay;
  part: PartOfDay;
}

/** Minutes after midnight, half-open. The guidelines name no hours, so these are wide. */
export const partMinutes: Record<PartOfDay, { from: number; until: number }> = {
  morning: { from: 3 * 60, until: 12 * 60 },
  evening: { from: 16 * 60, until: 24 * 60 },
};

/** The small hours still belong to the evening before. An early afternoon is neither. */
export function slotAt(moment: Moment): Slot | undefined {
  const [day, minute] = [localDayOf(moment), minuteOfDay(moment)];
  if (minute < partMinutes.morning.from) return { day: addDays(day, -1), part: 'evening' };
  if (minute < partMinutes.morning.until) return { day, part: 'morning' };
  return minute >= partMinutes.evening.from ? { day, part: 'evening' } : undefined;
}

/** By the clock where the sitting began, so neither travel nor noon falling between two readings moves it. */
export const slotOf = (sitting: Sitting): Slot | undefined =>
  sitting.dateOnly ? undefined : slotAt(momentTaken(sitting));

export const isSameSlot = (first: Slot | undefined, second: Slot): boolean =>
  first?.day === second.day && first.part === second.part;
