import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';

/** How many attempts fit in a window. `perAccount` is well above `perCaller`, so one stranger cannot use it up. */
export interface AttemptLimit {
  windowMs: number;
  /** For one account, from one address or one phone that has signed in before. */
  perCaller: number;
  perAddress: number;
  perAccount: number;
}

export interface Limits {
  /** Also once unpacked. */
  bodyBytes: number;
  nesting: number;
  /** Writes, summaries and insights that are running or waiting on one instance. */
  queuedRequestsPerAccount: number;
  requestsPerMinute: { perAddress: number; perSession: number };
  signUp: AttemptLimit;
  signIn: AttemptLimit;
  reset: AttemptLimit;
}

export const defaultLimits: Limits = {
  bodyBytes: 4 * 1024 * 1024,
  nesting: 16,
  queuedRequestsPerAccount: 64,
  requestsPerMinute: { perAddress: 12_000, perSession: 1200 },
  signUp: { windowMs: HOUR_MS, perCaller: 10, perAddress: 60, perAccount: 100 },
  signIn: { windowMs: 15 * MINUTE_MS, perCaller: 10, perAddress: 100, perAccount: 100 },
  reset: { windowMs: DAY_MS, perCaller: 5, perAddress: 100, perAccount: 25 },
};
