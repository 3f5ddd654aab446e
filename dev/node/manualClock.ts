import type { Clock } from '@health/domain/time/clock';
import { createIntlZone } from '@health/domain/time/intlZone';

export interface ManualClock extends Clock {
  set(time: string | number): void;
  advance(ms: number): void;
  /** Takes an IANA name, such as Europe/Berlin. */
  moveTo(timeZone: string): void;
}

export function createManualClock(time: string | number, timeZone = 'UTC'): ManualClock {
  let now = new Date(time).getTime();
  let zone = createIntlZone(timeZone);
  return {
    now: () => now,
    utcOffsetMinAt: (at) => zone.utcOffsetMinAt(at),
    set: (next) => void (now = new Date(next).getTime()),
    advance: (ms) => void (now += ms),
    moveTo: (nextTimeZone) => void (zone = createIntlZone(nextTimeZone)),
  };
}
