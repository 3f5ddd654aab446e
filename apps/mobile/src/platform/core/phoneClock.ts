import type { Clock, Zone } from '@health/domain/time/clock';
import { createIntlZone } from '@health/domain/time/intlZone';
import { getCalendars } from 'expo-localization';

// getCalendars() is a native call, which is too slow to make for every offset.
const ZONE_CHECK_INTERVAL_MS = 1000;

/** Hermes caches the time zone until the app restarts, so `Date.getTimezoneOffset()` is stale after travel. */
export function createPhoneClock(): Clock {
  let zoneName = getCalendars()[0].timeZone;
  let zone = createIntlZone();
  let checkedAt = Date.now();

  function getCurrentZone(): Zone {
    if (Math.abs(Date.now() - checkedAt) < ZONE_CHECK_INTERVAL_MS) return zone;
    checkedAt = Date.now();
    const currentZoneName = getCalendars()[0].timeZone;
    if (currentZoneName !== zoneName) {
      zoneName = currentZoneName;
      zone = createIntlZone();
    }
    return zone;
  }

  return { now: () => Date.now(), utcOffsetMinAt: (at) => getCurrentZone().utcOffsetMinAt(at) };
}
