import type { Zone } from './clock';
import { DAY_MS, MINUTE_MS } from './durations';

/** `timeZone` is an IANA name, such as Europe/Berlin. It defaults to the system zone at the time of the call. */
export function createIntlZone(timeZone?: string): Zone {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hour12: false,
  });

  // Parses the formatted text, because Hermes does not implement `timeZoneName: 'longOffset'` on every platform.
  function computeOffsetMin(at: number): number {
    const fields = format.format(at).match(/\d+/g)?.map(Number);
    const [month, day, year, hour, minute] = fields as [number, number, number, number, number];
    // With `hour12: false`, some engines format midnight as hour 24.
    return Date.UTC(year, month - 1, day, hour % 24, minute) / MINUTE_MS - Math.floor(at / MINUTE_MS);
  }

  // Intl calls are slow on Hermes, and an import needs the offset of every row.
  const offsetsByDayIndex = new Map<number, number>();
  function getDayStartOffsetMin(dayIndex: number): number {
    const offsetMin = offsetsByDayIndex.get(dayIndex) ?? computeOffsetMin(dayIndex * DAY_MS);
    offsetsByDayIndex.set(dayIndex, offsetMin);
    return offsetMin;
  }

  return {
    utcOffsetMinAt(at) {
      const dayIndex = Math.floor(at / DAY_MS);
      const offsetMin = getDayStartOffsetMin(dayIndex);
      const hasTransition = offsetMin !== getDayStartOffsetMin(dayIndex + 1);
      return hasTransition ? computeOffsetMin(at) : offsetMin;
    },
  };
}
