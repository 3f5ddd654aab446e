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
import type { Comparison } from './withoutDuplicates';

const near = (first = NaN, second = NaN, tolerance = 0.5): boolean => Math.abs(first - second) <= tolerance;

const onDay = (day: LocalDay): Moment => ({ at: midnightOf(day), utcOffsetMin: 0 });

const ANY_LEADING_VALUES = { systolic: 0, diastolic: 0, weight: 0 };

export const readingComparison: Comparison<Reading> = {
  momentOf: momentTaken,
  isSame(found, held) {
    // A pulse or a body fat that stands alone has no leading value to be judged by.
    if (found.values[found.kind] === undefined)
      return (
        (Object.keys(found.values) as MetricId[]).every((id) =>
          near(found.values[id], held.values[id], 0.05),
        ) &&
        readingComparison.isSame(
          { ...found, values: ANY_LEADING_VALUES },
          { ...held, values: ANY_LEADING_VALUES },
        )
      );
    // A file of instants may have been placed in another zone than the one where the reading was taken.
    return (
      areTwins(found, held) ||
      (!found.dateOnly && areTwins({ ...found, utcOffsetMin: held.utcOffsetMin }, held))
    );
  },
};

export const figureComparison: Comparison<Measurement> = {
  momentOf: momentTaken,
  isSame: (found, held) =>
    found.type === held.type &&
    near(found.value, held.value) &&
    (found.takenAt === held.takenAt || dayTaken(found) === dayTaken(held)),
};

export const sleepComparison: Comparison<SleepNight> = {
  momentOf: ({ date }) => onDay(date),
  isSame: (found, held) =>
    near(found.asleepMin, held.asleepMin) && (found.date === held.date || near(found.endAt, held.endAt)),
};

export const foodComparison: Comparison<FoodEntry> = {
  momentOf: momentEaten,
  isSame: (found, held) =>
    found.name === held.name &&
    near(found.kcal, held.kcal) &&
    (found.loggedAt === held.loggedAt || (found.meal === held.meal && dayEaten(found) === dayEaten(held))),
};

export const sessionComparison: Comparison<ActivitySession> = {
  momentOf: momentStarted,
  isSame: (found, held) => overlapMs(found, held) > lengthMs(found) / 2,
};

export const markerComparison: Comparison<Marker> = {
  momentOf: ({ day }) => onDay(day),
  isSame: (found, held) => found.day === held.day && found.label === held.label,
};
