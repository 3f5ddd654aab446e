import { momentTaken } from '../readings/measurement';
import type { Sitting } from '../readings/sitting';
import { minuteOfDay } from '../time/moment';

export const partsOfDay = ['morning', 'evening'] as const;

export type PartOfDay = (typeof partsOfDay)[number];

/** Minutes after midnight, half-open. The guidelines name no hours, so these are wide. */
export const partHours: Record<PartOfDay, { from: number; until: number }> = {
  morning: { from: 3 * 60, until: 12 * 60 },
  evening: { from: 16 * 60, until: 24 * 60 },
};

export const partAtMinute = (minute: number): PartOfDay | undefined =>
  partsOfDay.find((part) => partHours[part].from <= minute && minute < partHours[part].until);

/** By the clock where the sitting began, so neither travel nor noon falling between two readings moves it. */
export const partOfDayOf = (sitting: Sitting): PartOfDay | undefined =>
  sitting.dateOnly ? undefined : partAtMinute(minuteOfDay(momentTaken(sitting)));
