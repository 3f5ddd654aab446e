import type { Zone } from '@health/domain/time/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { momentAt, momentOfWallTime, type WallTime } from '@health/domain/time/moment';
import type { ParsedTime } from '../parsedRecord';
import type { DateTimeParts } from './dateTimeParts';

// A device whose clock was reset reports dates in 1970.
const EARLIEST_AT = Date.UTC(1971, 0, 1);

export const IMPLAUSIBLE_DATE_MESSAGE = 'The date is in the future or before 1971';

export const isPlausibleTime = (at: number, now: number): boolean => at >= EARLIEST_AT && at <= now + DAY_MS;

/** An `offsetMin` of 0 fixes the instant but takes its offset from `zone`, since many apps export only UTC. */
export function resolveTime(
  midnight: WallTime,
  { clockMs, offsetMin }: DateTimeParts,
  zone: Zone,
): ParsedTime {
  if (clockMs === undefined) return { ...momentOfWallTime(midnight + 12 * HOUR_MS, zone), dateOnly: true };
  if (offsetMin === undefined) return momentOfWallTime(midnight + clockMs, zone);
  const at = midnight + clockMs - offsetMin * MINUTE_MS;
  return offsetMin === 0 ? momentAt(at, zone) : { at, utcOffsetMin: offsetMin };
}
