import type { Fix } from '@health/domain/activities/route/activityRoute';
import type { Result } from '@health/domain/result';

export interface ReportedFix extends Fix {
  accuracyM: number | undefined;
}

/** `approximate` means that the user granted location access without precise location. */
export type LocationFailure = 'denied' | 'approximate' | 'unavailable';

export type FixListener = (fixes: readonly ReportedFix[]) => Promise<void>;

export interface LocationSource {
  /** Asks the user, unless they have answered already. */
  requestAccess(): Promise<void>;
  /** Fixes then keep coming with the app in the background. Starting or stopping twice is harmless. */
  start(): Promise<Result<void, LocationFailure>>;
  stop(): Promise<void>;
  /** There is one listener at a time. Returns the way to stop listening. */
  listen(listener: FixListener): () => void;
  openSettings(): Promise<void>;
}

export interface ActivityPorts {
  location: LocationSource;
}
