import { groupBy } from '../lists';
import { metrics } from '../metrics/catalogue';
import type { MetricValues } from '../metrics/judge';
import { type Measurement, type MeasurementType, measurementTypes, metricOf } from './measurement';
import { type ReadingKind, readingKindOf } from './readingKind';

/** What all values of one reading have in common. */
export type ReadingDetails = Omit<Measurement, 'id' | 'type' | 'value' | 'unit' | 'pairId' | 'basis'>;

export type MeasuredValues = Partial<Record<MeasurementType, number>>;

/** One use of a cuff, scale or thermometer: the measurements that share a `pairId`, seen as a whole. */
export interface Reading extends ReadingDetails {
  id: string;
  kind: ReadingKind;
  values: MetricValues;
  parts: Measurement[];
  /** Imported copies that this device reading hides. They go when it goes. */
  twins?: Reading[];
}

/** The records for a new reading. Their ids derive from its id, so saving it again stores nothing new. */
export function toMeasurements(id: string, values: MeasuredValues, details: ReadingDetails): Measurement[] {
  return measurementTypes.flatMap((type) => {
    const value = values[type];
    return value === undefined
      ? []
      : [{ id: `${id}.${type}`, type, value, unit: metrics[type].unit, pairId: id, ...details }];
  });
}

function toReading(kind: ReadingKind, parts: [Measurement, ...Measurement[]]): Reading {
  const { id, pairId, type, value, unit, basis, ...details } =
    parts.find((part) => part.type === kind) ?? parts[0];
  const values = Object.fromEntries(parts.map((part) => [metricOf(part), part.value]));
  return { ...details, id: pairId ?? id, kind, values, parts };
}

/** Oldest first. Measurements that belong to no kind of reading, such as steps, are left out. */
export function groupIntoReadings(measurements: readonly Measurement[]): Reading[] {
  const readings = [...groupBy(measurements, ({ type }) => readingKindOf(type))].flatMap(([kind, ofKind]) =>
    kind
      ? [...groupBy(ofKind, ({ id, pairId }) => pairId ?? id).values()].map((parts) => toReading(kind, parts))
      : [],
  );
  return readings.sort((a, b) => a.takenAt - b.takenAt || (a.id < b.id ? -1 : 1));
}

/** A device can resend a reading with values that were missing the first time, so those ids need tombstones too. */
export function listIdsToDelete({ id, kind, source, parts, twins = [] }: Reading): string[] {
  const resendableTypes =
    source === 'device' ? measurementTypes.filter((type) => readingKindOf(type) === kind) : [];
  const ids = [
    ...parts.map((part) => part.id),
    ...resendableTypes.map((type) => `${id}.${type}`),
    ...twins.flatMap(listIdsToDelete),
  ];
  return [...new Set(ids)];
}
