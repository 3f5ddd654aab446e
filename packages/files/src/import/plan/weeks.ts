import { DAY_MS, HOUR_MS } from '@health/domain/time/durations';
import { wallTimeOf } from '@health/domain/time/moment';
import { spreadSteps } from '@health/domain/wearables/stepMinutes';
import type { Found } from '../found';

// The stages of one night stay together when the day turns at 18:00.
const EVENING_MS = 6 * HOUR_MS;

/** Files come in any order, so what they hold is sorted into weeks, which are then worked on a few at a time. */
export const weekOf = (found: Found): number =>
  Math.floor((wallTimeOf(found) + (found.is === 'sleepStage' ? EVENING_MS : 0)) / (7 * DAY_MS));

/** Steps that run on into the next week are cut into minutes, so that each week has all of its own. */
export function cutAtWeeks(found: Found): Found | Found[] {
  if (found.is !== 'steps' || weekOf(found) >= weekOf({ ...found, at: found.endAt })) return found;
  return spreadSteps(found, found.endAt, found.value).map((minute) => ({
    ...found,
    ...minute,
    endAt: minute.at,
  }));
}
