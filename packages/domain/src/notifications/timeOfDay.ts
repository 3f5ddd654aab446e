import { fail, type Result, succeed } from '../result';
import { MINUTE_MS } from '../time/durations';

/** Minutes after midnight, as a time field holds them. */
export const toTypedTime = (minute: number): string =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

export function readTypedTime(time: string): Result<number, string> {
  const minute = Date.parse(`1970-01-01T${time}:00Z`) / MINUTE_MS;
  return minute < 24 * 60 ? succeed(minute) : fail('Enter a full time');
}
