/** The rules of the time zone that the phone is in now. */
export interface Zone {
  utcOffsetMinAt(at: number): number;
}

export interface Clock extends Zone {
  now(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  // Subtracting avoids the -0 that negating gives in UTC.
  utcOffsetMinAt: (at) => 0 - Math.round(new Date(at).getTimezoneOffset()),
};
