import type { Zone } from '@health/domain/time/clock';
import { DAY_MS, MINUTE_MS } from '@health/domain/time/durations';
import { parseOffset, parseWrittenTime } from './writtenTime';

const MAX_REMEMBERED_ZONES = 1000;

/** Asking the platform is slow, so a day on which the clocks did not change is asked about only once. */
export function remembering(zone: Zone): Zone {
  const atMidnight = new Map<number, number>();
  function offsetOn(day: number): number {
    const offset = atMidnight.get(day) ?? zone.utcOffsetMinAt(day * DAY_MS);
    atMidnight.set(day, offset);
    return offset;
  }
  return {
    utcOffsetMinAt(at) {
      const day = Math.floor(at / DAY_MS);
      const offset = offsetOn(day);
      return offset === offsetOn(day + 1) ? offset : zone.utcOffsetMinAt(at);
    },
  };
}

function lookUp(name: string): Zone | undefined {
  const fixed = parseOffset(name);
  if (fixed !== undefined) return { utcOffsetMinAt: () => fixed };
  let format: Intl.DateTimeFormat;
  try {
    // Hermes cannot name an offset, but it can show the time in any zone.
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: name,
      year: 'numeric',
      month: 'short',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  } catch {
    return undefined;
  }
  return remembering({
    utcOffsetMinAt(at) {
      const { day, clockMs = NaN } = parseWrittenTime(format.format(at)) ?? {};
      return ((day?.MDY ?? NaN) + clockMs) / MINUTE_MS - Math.floor(at / MINUTE_MS);
    },
  });
}

const zones = new Map<string, Zone | undefined>();

/** Takes an IANA name, such as Asia/Tokyo, or an offset, such as UTC+02:00. */
export function zoneNamed(name: string): Zone | undefined {
  if (zones.size > MAX_REMEMBERED_ZONES) zones.clear();
  if (!zones.has(name)) zones.set(name, lookUp(name));
  return zones.get(name);
}
