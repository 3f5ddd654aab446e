import { type ActivitySession, momentStarted } from '@health/domain/activities/activitySession';
import { lengthMs, overlapMs } from '@health/domain/activities/span';
import type { Marker } from '@health/domain/doctor/marker';
import { dayEaten, type FoodEntry, momentEaten } from '@health/domain/food/foodEntry';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { dayTaken, type Measurement, momentTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import { areTwins } from '@health/domain/readings/twins';
import type { SleepNight } from '@health/domain/sleep/sleepNight';
import { type LocalDay, midnightOf } from '@health/domain/time/localDay';
import type { Moment } from '@health/domain/time/moment';
import type { Comparison } from './removeDuplicates';

const isWithinTolerance = (first = NaN, second = NaN, tolerance = 0.5): boolean =>
  Math.abs(first - second) <= tolerance;

const toMidnightMoment = (day: LocalDay): Moment => ({ at: midnightOf(day), utcOffsetMin: 0 });

const PLACEHOLDER_PRIMARY_VALUES = { systolic: 0, diastolic: 0, weight: 0 };

export const readingComparison: Comparison<Reading> = {
  getMoment: momentTaken,
  isSame(imported, existing) {
    // A reading with only a pulse or body fat has no primary value, so all of its values are compared.
    if (imported.values[imported.kind] === undefined)
      return (
        (Object.keys(imported.values) as MetricId[]).every((id) =>
          isWithinTolerance(imported.values[id], existing.values[id], 0.05),
        ) &&
        readingComparison.isSame(
          { ...imported, values: PLACEHOLDER_PRIMARY_VALUES },
          { ...existing, values: PLACEHOLDER_PRIMARY_VALUES },
        )
      );
    // UTC timestamps may have been resolved in a different zone, so also compare with the existing offset.
    return (
      areTwins(imported, existing) ||
      (!imported.dateOnly && areTwins({ ...imported, utcOffsetMin: existing.utcOffsetMin }, existing))
    );
  },
};

export const measurementComparison: Comparison<Measurement> = {
  getMoment: momentTaken,
  isSame: (imported, existing) =>
    imported.type === existing.type &&
    isWithinTolerance(imported.value, existing.value) &&
    (imported.takenAt === existing.takenAt || dayTaken(imported) === dayTaken(existing)),
};

export const sleepComparison: Comparison<SleepNight> = {
  getMoment: ({ date }) => toMidnightMoment(date),
  isSame: (imported, existing) =>
    isWithinTolerance(imported.asleepMin, existing.asleepMin) &&
    (imported.date === existing.date || isWithinTolerance(imported.endAt, existing.endAt)),
};

export const foodComparison: Comparison<FoodEntry> = {
  getMoment: momentEaten,
  isSame: (imported, existing) =>
    imported.name === existing.name &&
    isWithinTolerance(imported.kcal, existing.kcal) &&
    (imported.loggedAt === existing.loggedAt ||
      (imported.meal === existing.meal && dayEaten(imported) === dayEaten(existing))),
};

export const sessionComparison: Comparison<ActivitySession> = {
  getMoment: momentStarted,
  isSame: (imported, existing) => overlapMs(imported, existing) > lengthMs(imported) / 2,
};

export const markerComparison: Comparison<Marker> = {
  getMoment: ({ day }) => toMidnightMoment(day),
  isSame: (imported, existing) => imported.day === existing.day && imported.label === existing.label,
};
