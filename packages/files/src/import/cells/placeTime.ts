import type { Zone } from '@health/domain/time/clock';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { momentAt, momentOfWallTime, type WallTime } from '@health/domain/time/moment';
import type { FoundTime } from '../found';
import type { WrittenTime } from './writtenTime';

// A device that has lost its clock starts again from 1970.
const EARLIEST_AT = Date.UTC(1971, 0, 1);

export const UNLIKELY_DATE = 'The date is in the future or before 1971';

export const isLikely = (at: number, now: number): boolean => at >= EARLIEST_AT && at <= now + DAY_MS;

/** An offset of zero gives the instant but not the place, since many apps write everything in UTC. */
export function placeTime(midnight: WallTime, { clockMs, offsetMin }: WrittenTime, zone: Zone): FoundTime {
  if (clockMs === undefined) return { ...momentOfWallTime(midnight + 12 * HOUR_MS, zone), dateOnly: true };
  if (offsetMin === undefined) return momentOfWallTime(midnight + clockMs, zone);
  const at = midnight + clockMs - offsetMin * MINUTE_MS;
  return offsetMin === 0 ? momentAt(at, zone) : { at, utcOffsetMin: offsetMin };
}
