import type { Zone } from '@health/domain/time/clock';
import { createIntlZone } from '@health/domain/time/intlZone';
import { parseOffset } from './dateTimeParts';

const MAX_CACHED_ZONES = 1000;

function createZone(name: string): Zone | undefined {
  const offsetMin = parseOffset(name);
  if (offsetMin !== undefined) return { utcOffsetMinAt: () => offsetMin };
  try {
    return createIntlZone(name);
  } catch {
    // Intl throws for an unknown zone name.
    return undefined;
  }
}

const zoneCache = new Map<string, Zone | undefined>();

/** `name` is an IANA name, such as Asia/Tokyo, or an offset, such as UTC+02:00. */
export function findZone(name: string): Zone | undefined {
  if (zoneCache.size > MAX_CACHED_ZONES) zoneCache.clear();
  if (!zoneCache.has(name)) zoneCache.set(name, createZone(name));
  return zoneCache.get(name);
}
