import type { Schema } from 'yup';
import { fail, type Result, succeed } from '../result';
import type { Clock } from '../time/clock';
import { MINUTE_MS } from '../time/durations';
import { isLocalDay, localDayOf } from '../time/localDay';
import { minuteOfDay, type Moment, momentOfWallTime } from '../time/moment';
import { fieldInput } from './fieldInput';
import { toTypedTime } from './timeInput';

/** The contents of a date and time field, and the moment that it started from. */
export interface TypedMoment {
  day: string;
  time: string;
  original: Moment;
}

export const toTypedMoment = (original: Moment): TypedMoment => ({
  day: localDayOf(original),
  time: toTypedTime(minuteOfDay(original)),
  original,
});

export function readPastMoment({ day, time, original }: TypedMoment, clock: Clock): Result<Moment, string> {
  const untouched = toTypedMoment(original);
  if (day === untouched.day && time === untouched.time) return succeed(original);

  const wallTime = Date.parse(`${day}T${time}:00Z`);
  if (!isLocalDay(day) || Number.isNaN(wallTime)) return fail('Enter a full date and time');
  // Correcting a reading taken abroad keeps it in the zone where it was taken.
  const abroad = clock.utcOffsetMinAt(original.at) !== original.utcOffsetMin;
  const moment = abroad
    ? { ...original, at: wallTime - original.utcOffsetMin * MINUTE_MS }
    : momentOfWallTime(wallTime, clock);
  if (moment.at < 0) return fail('The date must be in 1970 or later');
  return moment.at > clock.now() ? fail('The date and time cannot be in the future') : succeed(moment);
}

export const pastMomentInput = (clock: Clock): Schema<Moment> =>
  fieldInput((typed: TypedMoment) => readPastMoment(typed, clock));
