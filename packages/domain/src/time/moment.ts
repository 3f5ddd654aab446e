import type { Clock, Zone } from './clock';
import { DAY_MS, MINUTE_MS } from './durations';

/** An instant, in milliseconds since 1970, with the UTC offset of the place where it happened. */
export interface Moment {
  at: number;
  utcOffsetMin: number;
}

/** What a clock on the wall showed, counted in milliseconds as if it were UTC. */
export type WallTime = number;

export const momentAt = (at: number, zone: Zone): Moment => ({ at, utcOffsetMin: zone.utcOffsetMinAt(at) });

export const currentMoment = (clock: Clock): Moment => momentAt(clock.now(), clock);

export const wallTimeOf = ({ at, utcOffsetMin }: Moment): WallTime => at + utcOffsetMin * MINUTE_MS;

export const minuteOfDay = (moment: Moment): number =>
  Math.floor((((wallTimeOf(moment) % DAY_MS) + DAY_MS) % DAY_MS) / MINUTE_MS);

/** Earliest first: two moments in the hour that repeats when clocks go back, none in the hour they skip. */
export function momentsShowing(wallTime: WallTime, zone: Zone): Moment[] {
  const offsets = new Set([zone.utcOffsetMinAt(wallTime - DAY_MS), zone.utcOffsetMinAt(wallTime + DAY_MS)]);
  return [...offsets]
    .map((utcOffsetMin) => ({ at: wallTime - utcOffsetMin * MINUTE_MS, utcOffsetMin }))
    .filter(({ at, utcOffsetMin }) => zone.utcOffsetMinAt(at) === utcOffsetMin);
}

/** The first moment that shows this wall time. A skipped time keeps the earlier offset, so it still reads the same. */
export function momentOfWallTime(wallTime: WallTime, zone: Zone): Moment {
  const utcOffsetMin = zone.utcOffsetMinAt(wallTime - DAY_MS);
  return momentsShowing(wallTime, zone)[0] ?? { at: wallTime - utcOffsetMin * MINUTE_MS, utcOffsetMin };
}
