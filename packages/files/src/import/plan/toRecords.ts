import type { ActivitySession } from '@health/domain/activities/activitySession';
import type { FoodEntry } from '@health/domain/food/foodEntry';
import { GRAMS_BOUNDS } from '@health/domain/food/foodFields';
import { mealAt } from '@health/domain/food/meals';
import { zoneFloorsPct } from '@health/domain/heart/zones';
import type { Measurement } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { sleepEfficiencyPct, type SleepNight } from '@health/domain/sleep/sleepNight';
import { localDayOf } from '@health/domain/time/localDay';
import type { FoundFigure, FoundFood, FoundReading, FoundSession, FoundSleep } from '../found';

export interface NewIds {
  id: string;
  importId: string;
}

export function measurementsOf(found: FoundReading | FoundFigure, { id, importId }: NewIds): Measurement[] {
  const { at: takenAt, utcOffsetMin, dateOnly } = found;
  const details = { takenAt, utcOffsetMin, dateOnly, source: 'import', importId } as const;
  if (found.is === 'figure') return toMeasurements(id, { [found.type]: found.value }, details);
  return toMeasurements(id, found.values, { ...details, flags: found.flags, note: found.note }).map((part) =>
    part.type === 'musclePct' ? { ...part, basis: found.basis } : part,
  );
}

export function nightOf(found: FoundSleep, ids: NewIds): SleepNight {
  const { asleepMin, inBedMin, awakenings, end } = found;
  return {
    ...ids,
    date: localDayOf(end ?? found),
    asleepMin,
    inBedMin: inBedMin || undefined,
    efficiencyPct: inBedMin ? sleepEfficiencyPct(asleepMin, inBedMin) : undefined,
    awakenings: awakenings && Math.round(awakenings),
    ...(end && {
      startAt: found.at,
      endAt: end.at,
      utcOffsetMin: end.utcOffsetMin,
      startUtcOffsetMin: found.utcOffsetMin === end.utcOffsetMin ? undefined : found.utcOffsetMin,
    }),
  };
}

export function foodEntryOf(found: FoundFood, ids: NewIds): FoodEntry {
  const { is, by, row, at, dateOnly, meal, grams = 0, ...eaten } = found;
  return {
    ...ids,
    ...eaten,
    // A pinch keeps its calories, though the diary holds no weight under a gram.
    grams: grams >= GRAMS_BOUNDS.min ? grams : undefined,
    meal: meal ?? (dateOnly ? 'snack' : mealAt(found)),
    source: 'import',
    loggedAt: at,
  };
}

export function sessionOf(found: FoundSession, ids: NewIds): ActivitySession {
  const { is, by, row, at, dateOnly, ...session } = found;
  return { ...ids, ...session, startAt: at, detectedBy: 'manual', zoneSeconds: zoneFloorsPct.map(() => 0) };
}
