import { metrics } from '../metrics/catalogue';
import type { CuffFlag, Measurement, MeasurementType } from '../readings/measurement';
import { type MeasuredValues, toMeasurements } from '../readings/reading';
import type { ReadingKind } from '../readings/readingKind';
import type { Moment, WallTime } from '../time/moment';
import type { ReadingTime, Stamped } from './readingTimes';

/** A reading as a device sent it. */
export interface SentReading extends Stamped {
  id: string;
  deviceId: string;
  kind: ReadingKind;
  values: MeasuredValues;
  flags?: CuffFlag[];
  slot?: number;
}

export interface DeviceReading extends SentReading {
  time: ReadingTime;
}

export const isWithinBounds = (type: MeasurementType, value: number): boolean =>
  metrics[type].bounds.min <= value && value <= metrics[type].bounds.max;

/** The record whose presence or tombstone shows that the reading has been stored before. */
export const leadingRecordIdOf = ({ id, kind }: SentReading): string => `${id}.${kind}`;

export const formatDeviceTime = (time: WallTime | undefined): string | undefined =>
  time === undefined ? undefined : new Date(time).toISOString().slice(0, 19);

export const measurementsOf = (
  { id, values, deviceId, deviceTime, flags }: SentReading,
  { at, utcOffsetMin }: Moment,
): Measurement[] =>
  toMeasurements(id, values, {
    takenAt: at,
    utcOffsetMin,
    source: 'device',
    deviceId,
    deviceTime: formatDeviceTime(deviceTime),
    flags,
  });
