import { fail, type Result, succeed } from '../result';
import { MINUTE_MS } from '../time/durations';

/** Minutes after midnight as the HH:MM that a time field holds. */
export const toTypedTime = (minute: number): string =>
  new Date(minute * MINUTE_MS).toISOString().slice(11, 16);

export function readTime(typed: string): Result<number, string> {
  const minute = Date.parse(`1970-01-01T${typed}:00Z`) / MINUTE_MS;
  return Number.isNaN(minute) ? fail('Enter a full time') : succeed(minute);
}
