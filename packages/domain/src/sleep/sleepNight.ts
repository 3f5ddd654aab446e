import { array, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, dayField, idField, instantField, utcOffsetField } from '../entities/fields';
import { roundTo } from '../metrics/rounding';

const minutesField = boundedField(0, 1440);

const schema = object({
  id: idField.required(),
  /** The local day of waking. */
  date: dayField.required(),
  asleepMin: minutesField.required(),
  // An import may give no more than the date and the time asleep.
  inBedMin: minutesField,
  efficiencyPct: boundedField(0, 100),
  awakenings: boundedField(0, 1000).integer(),
  startAt: instantField,
  endAt: instantField,
  /** The offset on waking. */
  utcOffsetMin: utcOffsetField,
  /** The offset at bedtime, where the clocks changed in the night. */
  startUtcOffsetMin: utcOffsetField,
  /** Seconds spent awake and asleep by turns from `startAt`, beginning with awake. */
  timelineS: array(boundedField(0, 86_400).integer().required()).max(3000),
  deviceId: idField,
  importId: idField,
});

/** One stretch of sleep. Whether it is a night or a nap depends on the rest of its day: see `sleepOfDay`. */
export type SleepNight = InferType<typeof schema>;

export const sleepEfficiencyPct = (asleepMin: number, inBedMin: number): number =>
  inBedMin > 0 ? Math.min(100, roundTo((asleepMin / inBedMin) * 100, 1)) : 0;

export const sleepNights: Entity<SleepNight> = {
  name: 'sleepNights',
  schema,
  columnsOf: ({ date, importId }) => ({ date, importId: importId ?? null }),
  indexes: [['date'], ['importId']],
  daysOf: ({ date }) => [date],
};
