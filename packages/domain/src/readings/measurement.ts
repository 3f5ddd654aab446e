import { array, boolean, type InferType, object, string } from 'yup';
import type { Entity } from '../entities/definition';
import {
  boundedField,
  choiceField,
  idField,
  instantField,
  textField,
  utcOffsetField,
} from '../entities/fields';
import type { MetricId } from '../metrics/catalogue';
import { type LocalDay, localDayOf } from '../time/localDay';
import type { Moment } from '../time/moment';

export const measurementTypes = [
  'systolic',
  'diastolic',
  'pulse',
  'weight',
  'bodyFatPct',
  'musclePct',
  'waterPct',
  'boneKg',
  'bmi',
  'tempC',
  'hr',
  'restingHr',
  'hrRecovery',
  'steps',
] as const satisfies readonly MetricId[];

export type MeasurementType = (typeof measurementTypes)[number];

export const cuffFlagLabels = {
  irregularPulse: 'Irregular pulse',
  bodyMovement: 'Movement',
  cuffLoose: 'Loose cuff',
  improperPosition: 'Cuff position',
} as const;

export type CuffFlag = keyof typeof cuffFlagLabels;

export const MAX_NOTE_LENGTH = 2000;

const schema = object({
  id: idField.required(),
  type: choiceField(measurementTypes).required(),
  // Wider than the typed bounds: a user may keep an unusual value that a device sent.
  value: boundedField(0, 1_000_000).required(),
  unit: textField(16).defined(),
  takenAt: instantField.required(),
  utcOffsetMin: utcOffsetField.required(),
  source: choiceField(['device', 'manual', 'import']).required(),
  /** Shared by all values of one reading: both pressures and the pulse, or a weight and its composition. */
  pairId: idField,
  deviceId: idField,
  /** What the device's own clock showed. */
  deviceTime: string().matches(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d$/),
  importId: idField,
  /** The source gave a day and no time. */
  dateOnly: boolean(),
  /** Which tissue a muscle share counts, where the source says. */
  basis: choiceField(['skeletal', 'total']),
  flags: array(choiceField(Object.keys(cuffFlagLabels) as CuffFlag[]).required()).max(8),
  note: textField(MAX_NOTE_LENGTH),
});

export type Measurement = InferType<typeof schema>;

type Taken = Pick<Measurement, 'takenAt' | 'utcOffsetMin'>;

export const momentTaken = ({ takenAt, utcOffsetMin }: Taken): Moment => ({ at: takenAt, utcOffsetMin });

export const dayTaken = (taken: Taken): LocalDay => localDayOf(momentTaken(taken));

/** Muscle shares on different bases differ by half, so each has a line of its own. */
export const metricOf = ({ type, basis }: Pick<Measurement, 'type' | 'basis'>): MetricId =>
  type === 'musclePct' && basis ? `${basis}MusclePct` : type;

export const measurements: Entity<Measurement> = {
  name: 'measurements',
  schema,
  columnsOf: (measurement) => ({ metric: metricOf(measurement), day: dayTaken(measurement) }),
  indexes: [['metric', 'day']],
  daysOf: (measurement) => [dayTaken(measurement)],
};
