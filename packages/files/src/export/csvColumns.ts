import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { allReadingMetrics } from '@health/domain/readings/readingKind';
import { type DisplayUnits, plainUnit } from '@health/domain/units/displayUnits';
import type { Nutrient } from '../import/found';
import { nutrients, unitOfNutrient } from '../import/records/recordsOfRow';
import { roles } from '../import/vocabulary/roles';
import { type CsvColumn, type CsvWriter, csvWriter } from './csvWriter';

type TimeKey = 'date' | 'time' | 'offset';
type FoodKey = 'food' | 'meal' | 'grams' | Nutrient;
type SessionKey = 'activity' | 'durationS' | 'distanceM' | 'burnedKcal' | 'avgHr';
type TextKey = 'record' | 'end' | 'marker' | 'flags' | 'source' | 'details' | 'note';

export type RecordKey = TimeKey | FoodKey | SessionKey | TextKey | MetricId;
export type SampleKey = TimeKey | 'end' | 'steps' | 'hr';

export const dayMetrics = [
  'steps',
  'activeMin',
  'activeKcal',
  'totalKcal',
  'restingHr',
  'hrRecovery',
] as const;

const timeColumns = {
  date: { heading: 'Date' },
  time: { heading: 'Time' },
  offset: { heading: 'UTC offset' },
};

const columnsOf = <Key extends string>(
  keys: readonly Key[],
  columnOf: (key: Key) => CsvColumn,
): Record<Key, CsvColumn> =>
  Object.fromEntries(keys.map((key) => [key, columnOf(key)])) as Record<Key, CsvColumn>;

/** One table for every kind of record, in the user's units. The importer reads it as it does any other. */
export function recordsCsv(units: DisplayUnits): CsvWriter<RecordKey> {
  const metricColumn = (metric: MetricId): CsvColumn => ({
    heading: metrics[metric].label,
    unit: metric === 'steps' ? undefined : units.of(metric),
  });
  const sleepMetrics = ['asleepMin', 'inBedMin', 'efficiencyPct', 'awakenings'] as const;
  return csvWriter<RecordKey>({
    record: { heading: 'Record' },
    ...timeColumns,
    ...columnsOf([...allReadingMetrics, ...dayMetrics, 'hr', ...sleepMetrics], metricColumn),
    food: { heading: 'Food' },
    meal: { heading: 'Meal' },
    grams: { heading: 'Amount eaten', unit: plainUnit('g') },
    intakeKcal: metricColumn('intakeKcal'),
    ...columnsOf(nutrients, (nutrient) => ({
      heading: roles[nutrient].label,
      unit: plainUnit(unitOfNutrient(nutrient)),
    })),
    activity: { heading: 'Activity' },
    durationS: { heading: 'Duration', unit: plainUnit('s') },
    distanceM: { heading: 'Distance', unit: units.distance },
    burnedKcal: { heading: 'Calories burned', unit: plainUnit('kcal') },
    avgHr: { heading: 'Average heart rate', unit: units.of('hr') },
    end: { heading: 'End' },
    marker: { heading: 'Marker' },
    flags: { heading: 'Cuff flags' },
    source: { heading: 'Source' },
    details: { heading: 'Details' },
    note: { heading: 'Note' },
  });
}

export const samplesCsv = (): CsvWriter<SampleKey> =>
  csvWriter({
    ...timeColumns,
    hr: { heading: 'Heart rate', unit: plainUnit('bpm') },
    steps: { heading: 'Steps' },
    end: { heading: 'End' },
  });
