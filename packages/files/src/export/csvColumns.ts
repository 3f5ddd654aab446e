import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { allReadingMetrics } from '@health/domain/readings/readingKind';
import { type DisplayUnits, plainUnit } from '@health/domain/units/displayUnits';
import type { Nutrient } from '../import/parsedRecord';
import { nutrients, getNutrientUnit } from '../import/records/parseRow';
import { roles } from '../import/vocabulary/roles';
import { type CsvColumn, type CsvWriter, createCsvWriter } from './csvWriter';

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

const createColumns = <Key extends string>(
  keys: readonly Key[],
  createColumn: (key: Key) => CsvColumn,
): Record<Key, CsvColumn> =>
  Object.fromEntries(keys.map((key) => [key, createColumn(key)])) as Record<Key, CsvColumn>;

/** Writes every record kind to one table in `units`. The generic CSV importer can parse the output. */
export function createRecordsCsvWriter(units: DisplayUnits): CsvWriter<RecordKey> {
  const createMetricColumn = (metric: MetricId): CsvColumn => ({
    heading: metrics[metric].label,
    unit: metric === 'steps' ? undefined : units.of(metric),
  });
  const sleepMetrics = ['asleepMin', 'inBedMin', 'efficiencyPct', 'awakenings'] as const;
  return createCsvWriter<RecordKey>({
    record: { heading: 'Record' },
    ...timeColumns,
    ...createColumns([...allReadingMetrics, ...dayMetrics, 'hr', ...sleepMetrics], createMetricColumn),
    food: { heading: 'Food' },
    meal: { heading: 'Meal' },
    grams: { heading: 'Amount eaten', unit: plainUnit('g') },
    intakeKcal: createMetricColumn('intakeKcal'),
    ...createColumns(nutrients, (nutrient) => ({
      heading: roles[nutrient].label,
      unit: plainUnit(getNutrientUnit(nutrient)),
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

export const createSamplesCsvWriter = (): CsvWriter<SampleKey> =>
  createCsvWriter({
    ...timeColumns,
    hr: { heading: 'Heart rate', unit: plainUnit('bpm') },
    steps: { heading: 'Steps' },
    end: { heading: 'End' },
  });
