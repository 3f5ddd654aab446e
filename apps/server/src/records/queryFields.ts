import { boundedField, dayField } from '@health/domain/entities/fields';
import { type DayRange, daysBetween, isLocalDay } from '@health/domain/time/localDay';
import { MAX_BATCH_RECORDS } from '@health/sync/remote/remoteStore';
import { ApiError } from '../http/errors';

export const limitField = boundedField(1, MAX_BATCH_RECORDS).integer();
export const fromField = dayField.meta({ description: 'The first local day, inclusive' });
export const untilField = dayField.meta({ description: 'The last local day, exclusive' });

function findRangeError({ from, until }: DayRange, maxDays: number): string | undefined {
  if (!isLocalDay(from)) return `from is not a calendar date: ${from}`;
  if (!isLocalDay(until)) return `until is not a calendar date: ${until}`;
  if (until <= from) return 'until must be later than from';
  if (daysBetween(from, until) > maxDays) return `until must be at most ${maxDays} days after from`;
  return undefined;
}

/** Returns `range`, or throws a 400. */
export function validateRange(range: DayRange, maxDays = Infinity): DayRange {
  const message = findRangeError(range, maxDays);
  if (message) throw new ApiError('invalid', { message });
  return range;
}
