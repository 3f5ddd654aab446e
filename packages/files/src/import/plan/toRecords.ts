import type { ActivitySession } from '@health/domain/activities/activitySession';
import type { FoodEntry } from '@health/domain/food/foodEntry';
import { GRAMS_BOUNDS } from '@health/domain/food/foodFields';
import { mealAt } from '@health/domain/food/meals';
import { zoneFloorsPct } from '@health/domain/heart/zones';
import type { Measurement } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { sleepEfficiencyPct, type SleepNight } from '@health/domain/sleep/sleepNight';
import { localDayOf } from '@health/domain/time/localDay';
import type { ParsedValue, ParsedFood, ParsedReading, ParsedSession, ParsedSleep } from '../parsedRecord';

export interface NewIds {
  id: string;
  importId: string;
}

export function createMeasurements(
  record: ParsedReading | ParsedValue,
  { id, importId }: NewIds,
): Measurement[] {
  const { at: takenAt, utcOffsetMin, dateOnly } = record;
  const details = { takenAt, utcOffsetMin, dateOnly, source: 'import', importId } as const;
  if (record.is === 'figure') return toMeasurements(id, { [record.type]: record.value }, details);
  return toMeasurements(id, record.values, { ...details, flags: record.flags, note: record.note }).map(
    (part) => (part.type === 'musclePct' ? { ...part, basis: record.basis } : part),
  );
}

export function createSleepNight(record: ParsedSleep, ids: NewIds): SleepNight {
  const { asleepMin, inBedMin, awakenings, end } = record;
  return {
    ...ids,
    date: localDayOf(end ?? record),
    asleepMin,
    inBedMin: inBedMin || undefined,
    efficiencyPct: inBedMin ? sleepEfficiencyPct(asleepMin, inBedMin) : undefined,
    awakenings: awakenings && Math.round(awakenings),
    ...(end && {
      startAt: record.at,
      endAt: end.at,
      utcOffsetMin: end.utcOffsetMin,
      startUtcOffsetMin: record.utcOffsetMin === end.utcOffsetMin ? undefined : record.utcOffsetMin,
    }),
  };
}

export function createFoodEntry(record: ParsedFood, ids: NewIds): FoodEntry {
  const { is, by, row, at, dateOnly, meal, grams = 0, ...foodFields } = record;
  return {
    ...ids,
    ...foodFields,
    // Omits a weight under `GRAMS_BOUNDS.min` and keeps the entry's calories.
    grams: grams >= GRAMS_BOUNDS.min ? grams : undefined,
    meal: meal ?? (dateOnly ? 'snack' : mealAt(record)),
    source: 'import',
    loggedAt: at,
  };
}

export function createSession(record: ParsedSession, ids: NewIds): ActivitySession {
  const { is, by, row, at, dateOnly, ...session } = record;
  return { ...ids, ...session, startAt: at, detectedBy: 'manual', zoneSeconds: zoneFloorsPct.map(() => 0) };
}
