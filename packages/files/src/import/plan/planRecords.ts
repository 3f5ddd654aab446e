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
import { type ParsedRecord, type ParsedFood, filterByKind } from '../parsedRecord';
import * as comparisons from './comparisons';
import type { Category, ImportStats } from './importStats';
import { selectNewHeartRates, selectNewSteps } from './planSamples';
import { type Comparison, removeDuplicates } from './removeDuplicates';
import {
  createFoodEntry,
  createMeasurements,
  type NewIds,
  createSleepNight,
  createSession,
} from './toRecords';

/** The account's stored records on and adjacent to the imported days. */
export interface ExistingRecords {
  measurements: readonly Measurement[];
  dayRollups: readonly Rollup[];
  nights: readonly SleepNight[];
  food: readonly FoodEntry[];
  sessions: readonly ActivitySession[];
  markers: readonly Marker[];
  steps: readonly Sample[];
  heartRates: readonly Sample[];
}

export interface PlanContext {
  importId: string;
  stats: ImportStats;
  createId(): string;
}

export interface NewRecords {
  entity: string;
  values: Identified[];
}

const isDayTotal = ({ name, meal, dateOnly }: ParsedFood): boolean => !name && !meal && Boolean(dateOnly);

/** Removes daily totals that equal an existing rollup, and calorie totals for days that have meals. */
function removeDuplicateTotals(
  files: readonly ParsedRecord[][],
  existing: ExistingRecords,
  stats: ImportStats,
): ParsedRecord[][] {
  const dayValues = new Map(existing.dayRollups.map(({ id, last }) => [id, last]));
  const daysWithMeals = new Set([
    ...existing.food.map(dayEaten),
    ...files
      .flatMap((file) => filterByKind('food', file).filter((food) => !isDayTotal(food)))
      .map(localDayOf),
  ]);
  function getDuplicateCategory(record: ParsedRecord): Category | undefined {
    if (record.is === 'food')
      return isDayTotal(record) && daysWithMeals.has(localDayOf(record)) ? 'food' : undefined;
    if (record.is !== 'figure') return undefined;
    const dayValue = dayValues.get(rollupId(record.type, 'day', localDayOf(record))) ?? NaN;
    return Math.abs(dayValue - record.value) < 0.5 ? record.type : undefined;
  }
  return files.map((file) =>
    file.filter((record) => {
      const category = getDuplicateCategory(record);
      if (category) stats.countRecord(category, record, false);
      return !category;
    }),
  );
}

/** Returns the records to add to the account. `recordsByFile` must contain complete days. */
export function planRecords(
  recordsByFile: readonly ParsedRecord[][],
  existing: ExistingRecords,
  planContext: PlanContext,
): NewRecords[] {
  const { importId, stats, createId } = planContext;
  const files = removeDuplicateTotals(recordsByFile, existing, stats);

  function selectNewItems<Kind extends ParsedRecord['is'], Item>(
    recordKind: Kind,
    convertRecord: (record: Extract<ParsedRecord, { is: Kind }>, ids: NewIds) => NoInfer<Item | Item[]>,
    existingItems: readonly Item[],
    comparison: Comparison<Item>,
    getCategory: (item: Item) => Category,
  ): Item[] {
    return removeDuplicates(
      files.map((file) =>
        filterByKind(recordKind, file).flatMap((record) =>
          convertRecord(record, { id: createId(), importId }),
        ),
      ),
      existingItems,
      comparison,
      (item, isNew) => stats.countRecord(getCategory(item), comparison.getMoment(item), isNew),
    );
  }

  const readings = selectNewItems(
    'reading',
    (record, ids) => groupIntoReadings(createMeasurements(record, ids)),
    visibleReadings(existing.measurements),
    comparisons.readingComparison,
    ({ kind, values }) => (kind === 'systolic' && !values.systolic ? 'pulse' : kind),
  );
  stats.updateNewestReadings(readings);
  const standaloneMeasurements = selectNewItems(
    'figure',
    createMeasurements,
    existing.measurements,
    comparisons.measurementComparison,
    ({ type }) => type as Category,
  );
  const newMarkers = selectNewItems(
    'marker',
    (record, { id }) => ({ id, day: localDayOf(record), label: record.label }),
    existing.markers,
    comparisons.markerComparison,
    () => 'marker',
  );
  const samples = {
    steps: selectNewSteps(files, existing.steps, stats),
    hr: selectNewHeartRates(files, existing.heartRates, stats),
  };
  const byEntity = {
    [measurements.name]: readings.flatMap(({ parts }) => parts).concat(standaloneMeasurements),
    [sleepNights.name]: selectNewItems(
      'sleep',
      createSleepNight,
      existing.nights,
      comparisons.sleepComparison,
      () => 'sleep',
    ),
    [foodEntries.name]: selectNewItems(
      'food',
      createFoodEntry,
      existing.food,
      comparisons.foodComparison,
      () => 'food',
    ),
    [activitySessions.name]: selectNewItems(
      'session',
      createSession,
      existing.sessions,
      comparisons.sessionComparison,
      () => 'session',
    ),
    [markers.name]: newMarkers,
    [sampleChunks.name]: packSamples({ source: 'import', sourceId: importId }, samples),
  };
  return Object.entries(byEntity).map(([entity, values]) => ({ entity, values }));
}
