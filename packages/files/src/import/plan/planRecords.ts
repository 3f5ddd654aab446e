import { type ActivitySession, activitySessions } from '@health/domain/activities/activitySession';
import { type Marker, markers } from '@health/domain/doctor/marker';
import type { Identified } from '@health/domain/entities/definition';
import { dayEaten, foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { type Rollup, rollupId } from '@health/domain/metrics/rollup';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import { groupIntoReadings } from '@health/domain/readings/reading';
import { visibleReadings } from '@health/domain/readings/twins';
import { type SleepNight, sleepNights } from '@health/domain/sleep/sleepNight';
import { localDayOf } from '@health/domain/time/localDay';
import { packSamples } from '@health/domain/wearables/packSamples';
import type { Sample } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { type Found, type FoundFood, only } from '../found';
import * as by from './comparisons';
import { newHeartRates, newSteps } from './planSamples';
import type { Category, Tally } from './tally';
import { foodEntryOf, measurementsOf, type NewIds, nightOf, sessionOf } from './toRecords';
import { type Comparison, withoutDuplicates } from './withoutDuplicates';

/** The account's live records around the days being planned. */
export interface Held {
  measurements: readonly Measurement[];
  dayFigures: readonly Rollup[];
  nights: readonly SleepNight[];
  food: readonly FoodEntry[];
  sessions: readonly ActivitySession[];
  markers: readonly Marker[];
  steps: readonly Sample[];
  heartRates: readonly Sample[];
}

export interface Planning {
  importId: string;
  tally: Tally;
  nextId(): string;
}

export interface NewRecords {
  entity: string;
  values: Identified[];
}

const isDayTotal = ({ name, meal, dateOnly }: FoundFood): boolean => !name && !meal && Boolean(dateOnly);

/** A day's total adds nothing where the app already has that total, or the meals that make it up. */
function withoutKnownTotals(files: readonly Found[][], held: Held, tally: Tally): Found[][] {
  const figures = new Map(held.dayFigures.map(({ id, last }) => [id, last]));
  const daysWithMeals = new Set([
    ...held.food.map(dayEaten),
    ...files.flatMap((file) => only('food', file).filter((food) => !isDayTotal(food))).map(localDayOf),
  ]);
  function knownAs(found: Found): Category | undefined {
    if (found.is === 'food')
      return isDayTotal(found) && daysWithMeals.has(localDayOf(found)) ? 'food' : undefined;
    if (found.is !== 'figure') return undefined;
    const figure = figures.get(rollupId(found.type, 'day', localDayOf(found))) ?? NaN;
    return Math.abs(figure - found.value) < 0.5 ? found.type : undefined;
  }
  return files.map((file) =>
    file.filter((found) => {
      const category = knownAs(found);
      if (category) tally.count(category, found, false);
      return !category;
    }),
  );
}

/** The records that some whole days add to the account. Takes what each file has for those days. */
export function planRecords(given: readonly Found[][], held: Held, planning: Planning): NewRecords[] {
  const { importId, tally, nextId } = planning;
  const files = withoutKnownTotals(given, held, tally);

  function fresh<Is extends Found['is'], Item>(
    is: Is,
    convert: (found: Extract<Found, { is: Is }>, ids: NewIds) => NoInfer<Item | Item[]>,
    heldItems: readonly Item[],
    comparison: Comparison<Item>,
    categoryOf: (item: Item) => Category,
  ): Item[] {
    return withoutDuplicates(
      files.map((file) => only(is, file).flatMap((found) => convert(found, { id: nextId(), importId }))),
      heldItems,
      comparison,
      (item, isNew) => tally.count(categoryOf(item), comparison.momentOf(item), isNew),
    );
  }

  const readings = fresh(
    'reading',
    (found, ids) => groupIntoReadings(measurementsOf(found, ids)),
    visibleReadings(held.measurements),
    by.readingComparison,
    ({ kind, values }) => (kind === 'systolic' && !values.systolic ? 'pulse' : kind),
  );
  tally.updateNewestReadings(readings);
  const figures = fresh(
    'figure',
    measurementsOf,
    held.measurements,
    by.figureComparison,
    ({ type }) => type as Category,
  );
  const newMarkers = fresh(
    'marker',
    (found, { id }) => ({ id, day: localDayOf(found), label: found.label }),
    held.markers,
    by.markerComparison,
    () => 'marker',
  );
  const samples = {
    steps: newSteps(files, held.steps, tally),
    hr: newHeartRates(files, held.heartRates, tally),
  };
  const byEntity = {
    [measurements.name]: readings.flatMap(({ parts }) => parts).concat(figures),
    [sleepNights.name]: fresh('sleep', nightOf, held.nights, by.sleepComparison, () => 'sleep'),
    [foodEntries.name]: fresh('food', foodEntryOf, held.food, by.foodComparison, () => 'food'),
    [activitySessions.name]: fresh(
      'session',
      sessionOf,
      held.sessions,
      by.sessionComparison,
      () => 'session',
    ),
    [markers.name]: newMarkers,
    [sampleChunks.name]: packSamples({ source: 'import', sourceId: importId }, samples),
  };
  return Object.entries(byEntity).map(([entity, values]) => ({ entity, values }));
}
