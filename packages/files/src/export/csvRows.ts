import {
  activityLabels,
  type ActivitySession,
  momentEnded,
  momentStarted,
} from '@health/domain/activities/activitySession';
import type { Marker } from '@health/domain/doctor/marker';
import type { Entity, Identified } from '@health/domain/entities/definition';
import { type FoodEntry, momentEaten } from '@health/domain/food/foodEntry';
import { mealLabels } from '@health/domain/food/meals';
import { type Goal, goals } from '@health/domain/goals/goal';
import { groupBy } from '@health/domain/lists';
import { metrics, titleOf } from '@health/domain/metrics/catalogue';
import type { Rollup } from '@health/domain/metrics/rollup';
import { cuffFlagLabels, type Measurement, momentTaken } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import type { SleepNight } from '@health/domain/sleep/sleepNight';
import { MINUTE_MS } from '@health/domain/time/durations';
import { type Moment, wallTimeOf } from '@health/domain/time/moment';
import type { Sample } from '@health/domain/wearables/sample';
import { splitWords } from '../import/vocabulary/spelling';
import type { RecordKey, SampleKey } from './csvColumns';
import type { CsvRow } from './csvWriter';

export type RecordRow = CsvRow<RecordKey>;

const sourceLabels = { device: 'Device', watch: 'Watch', manual: 'Typed', app: 'Typed', import: 'Import' };

/** The UTC prefix stops a spreadsheet from reading +01:00 as a formula. */
function formatOffset(utcOffsetMin: number): string {
  const hours = String(Math.floor(Math.abs(utcOffsetMin) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMin) % 60).padStart(2, '0');
  return `UTC${utcOffsetMin < 0 ? '-' : '+'}${hours}:${minutes}`;
}

function formatTimeCells(moment: Moment, dateOnly = false): { date: string; time?: string; offset: string } {
  const isoText = new Date(wallTimeOf(moment)).toISOString();
  return {
    date: isoText.slice(0, 10),
    time: dateOnly ? undefined : isoText.slice(11, 19),
    offset: formatOffset(moment.utcOffsetMin),
  };
}

const formatEndCell = (moment: Moment): string => Object.values(formatTimeCells(moment)).join(' ');

export const sortRowsByTime = <Row extends CsvRow<'date' | 'time'>>(rows: Row[]): Row[] =>
  rows
    .map((row) => ({ row, key: `${row.date} ${row.time ?? ''}` }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ row }) => row);

export const createReadingRow = (reading: Reading): RecordRow => ({
  record: titleOf(reading.kind),
  ...formatTimeCells(momentTaken(reading), reading.dateOnly),
  ...reading.values,
  flags: reading.flags?.map((flag) => cuffFlagLabels[flag]).join(', '),
  source: sourceLabels[reading.source],
  note: reading.note,
});

export const createMeasurementRow = (measurement: Measurement): RecordRow => ({
  record: titleOf(measurement.type),
  ...formatTimeCells(momentTaken(measurement), measurement.dateOnly),
  [measurement.type]: measurement.value,
  source: sourceLabels[measurement.source],
});

export const createDayRows = (rollups: readonly Rollup[]): RecordRow[] =>
  [...groupBy(rollups, ({ start }) => start)].map(([date, dayRollups]) => ({
    record: 'Day',
    date,
    ...Object.fromEntries(dayRollups.map(({ metric, last }) => [metric, last])),
  }));

export function createSleepRow(night: SleepNight): RecordRow {
  const { startAt, endAt, utcOffsetMin = 0, startUtcOffsetMin = utcOffsetMin } = night;
  const row = { ...night, record: 'Sleep', source: sourceLabels[night.importId ? 'import' : 'watch'] };
  if (startAt === undefined || endAt === undefined) return row;
  return {
    ...row,
    ...formatTimeCells({ at: startAt, utcOffsetMin: startUtcOffsetMin }),
    end: formatEndCell({ at: endAt, utcOffsetMin }),
  };
}

export const createFoodRow = (entry: FoodEntry): RecordRow => ({
  ...entry,
  record: 'Food',
  ...formatTimeCells(momentEaten(entry)),
  food: entry.name,
  meal: mealLabels[entry.meal],
  intakeKcal: entry.kcal,
  source: sourceLabels[entry.source],
});

export const createSessionRow = (session: ActivitySession): RecordRow => ({
  ...session,
  record: 'Activity',
  ...formatTimeCells(momentStarted(session)),
  end: formatEndCell(momentEnded(session)),
  activity: activityLabels[session.kind],
  burnedKcal: session.kcal,
  source: session.importId
    ? sourceLabels.import
    : { auto: 'Detected', manual: 'Recorded' }[session.detectedBy],
  details: session.zoneSeconds.some(Boolean)
    ? `seconds in each zone: ${session.zoneSeconds.join(' ')}`
    : undefined,
});

export const createMarkerRow = ({ day, label }: Marker): RecordRow => ({
  record: 'Marker',
  date: day,
  marker: label,
});

const formatIdentifier = (name: string): string => splitWords(name).join(' ');

// Ids mean nothing in a spreadsheet, and a consent code unlocks a device's stored readings.
const OMITTED_FIELD = /^id$|Id$|^consentCode$/;

function formatDetails(value: unknown, name = ''): string {
  if (Array.isArray(value)) return value.map((item) => `(${formatDetails(item)})`).join(' ');
  if (typeof value === 'number' && name.endsWith('At')) return new Date(value).toISOString();
  if (typeof value !== 'object' || value === null) return String(value);
  return Object.entries(value)
    .filter(([key]) => !OMITTED_FIELD.test(key))
    .map(([key, field]) => `${formatIdentifier(key)}: ${formatDetails(field, key)}`)
    .join('; ');
}

/** For records that are not part of a time series, such as the profile, goals, devices and recipes. */
export function createDetailsRow({ name }: Entity, value: Identified): RecordRow {
  // Other entities name the unit in each field, as in `weightKg`.
  const fields = name === goals.name ? { ...value, unit: metrics[(value as Goal).metric].unit } : value;
  return {
    record: formatIdentifier(name).replace(
      /^(.)(.*)s$/,
      (_, first: string, rest: string) => first.toUpperCase() + rest,
    ),
    details: formatDetails(fields),
  };
}

export const createSampleRows = (
  steps: readonly Sample[],
  heartRates: readonly Sample[],
): CsvRow<SampleKey>[] =>
  sortRowsByTime([
    ...heartRates.map((sample) => ({ ...formatTimeCells(sample), hr: sample.value })),
    ...steps
      .filter(({ value }) => value > 0)
      .map((sample) => ({
        ...formatTimeCells(sample),
        steps: sample.value,
        end: formatEndCell({ ...sample, at: sample.at + MINUTE_MS }),
      })),
  ]);
