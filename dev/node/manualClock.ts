import type { Clock } from '@health/domain/time/clock';

export interface ManualClock extends Clock {
  set(time: string | number): void;
  advance(ms: number): void;
  /** Takes an IANA name, such as Europe/Berlin. */
  moveTo(timeZone: string): void;
}

const offsetFormat = (timeZone: string): Intl.DateTimeFormat =>
  new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });

export function manualClock(time: string | number, timeZone = 'UTC'): ManualClock {
  let now = new Date(time).getTime();
  let format = offsetFormat(timeZone);
  return {
    now: () => now,
    utcOffsetMinAt(at) {
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(at)) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },
    set: (next) => void (now = new Date(next).getTime()),
    advance: (ms) => void (now += ms),
    moveTo: (next) => void (format = offsetFormat(next)),
  };
}
