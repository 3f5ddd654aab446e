import { groupBy } from '@health/domain/lists';
import type { MeasurementType } from '@health/domain/readings/measurement';
import { type ReadingKind, readingKindOf } from '@health/domain/readings/readingKind';
import { MINUTE_MS } from '@health/domain/time/durations';
import { type ParsedRecord, type ParsedReading, filterByKind } from '../parsedRecord';
import { getPressureError } from '../records/parseReadings';
import { mergeSleepStages } from './mergeSleepStages';

export type SkipReporter = (reason: string, row?: number) => void;

// Bounds the comparisons per reading, which would be quadratic if every row had the same timestamp.
const MAX_MERGE_CANDIDATES = 50;

const listValueTypes = ({ values }: ParsedReading): MeasurementType[] =>
  Object.keys(values) as MeasurementType[];

const getReadingKind = (reading: ParsedReading): ReadingKind =>
  readingKindOf(listValueTypes(reading)[0] ?? 'weight') ?? 'weight';

/** Two equal rows in one minute are two readings, unless they share a second or come from different apps. */
function isSameReading(first: ParsedReading, second: ParsedReading): boolean {
  const sharedTypes = listValueTypes(second).filter((type) => type in first.values);
  if (sharedTypes.some((type) => Math.abs((first.values[type] ?? 0) - (second.values[type] ?? 0)) > 0.01))
    return false;
  if (first.by !== second.by) return sharedTypes.length > 0;
  return Boolean(second.partial) || first.at % MINUTE_MS !== 0;
}

function mergeReadings(readings: readonly ParsedReading[], reportSkippedRow: SkipReporter): ParsedReading[] {
  return [...groupBy(readings, (reading) => `${getReadingKind(reading)}/${reading.at}`).values()].flatMap(
    (simultaneousReadings) => {
      const merged: ParsedReading[] = [];
      // Readings with the most values come first, because they determine which values belong together.
      for (const reading of simultaneousReadings.sort(
        (a, b) => listValueTypes(b).length - listValueTypes(a).length,
      )) {
        const match = merged.slice(-MAX_MERGE_CANDIDATES).find((other) => isSameReading(other, reading));
        if (!match) merged.push({ ...reading });
        else {
          Object.assign(match, {
            values: { ...reading.values, ...match.values },
            basis: 'musclePct' in match.values ? match.basis : reading.basis,
            note: match.note ?? reading.note,
          });
          if (!reading.partial) reportSkippedRow('The same reading is listed twice', reading.row);
        }
      }
      return merged.filter(({ values, row }) => {
        const problem = getPressureError(values);
        if (problem) reportSkippedRow(problem, row);
        return !problem;
      });
    },
  );
}

/** Merges partial readings and sleep stages. `records` must contain complete days from one file. */
export function mergePartialRecords(
  records: readonly ParsedRecord[],
  reportSkippedRow: SkipReporter,
): ParsedRecord[] {
  const readings = mergeReadings(filterByKind('reading', records), reportSkippedRow);
  const readingsWithoutPulse = groupBy(
    readings.filter(({ partial, values }) => partial && values.systolic && !values.pulse),
    ({ at }) => at,
  );
  const others = records.filter((item) => {
    if (item.is !== 'heartRate') return item.is !== 'reading' && item.is !== 'sleepStage';
    // A heart rate with the same source and timestamp as a blood pressure reading is that reading's pulse.
    const reading = readingsWithoutPulse
      .get(item.at)
      ?.find(({ by, values }) => by === item.by && !values.pulse);
    if (reading) reading.values = { ...reading.values, pulse: item.value };
    return !reading;
  });
  return others.concat(readings, mergeSleepStages(filterByKind('sleepStage', records), reportSkippedRow));
}
