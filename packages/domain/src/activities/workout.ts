import { HOUR_MS } from '../time/durations';
import { type ActivityKind, MAX_PAUSES, MAX_SESSION_MS } from './activitySession';
import type { SessionOutline } from './sessionFigures';
import type { Span } from './span';

/** A manual session that has not been stopped yet. */
export interface Workout {
  id: string;
  kind: ActivityKind;
  startAt: number;
  utcOffsetMin: number;
  withGps: boolean;
  pauses: Span[];
  /** When the app last ran or had a fix. It never goes back, whatever the phone's clock does. */
  heardAt: number;
  /** `unheard` means that the app paused it, after a long silence. */
  paused?: { at: number; unheard: boolean };
}

// After a flat battery or a forgotten session, a night must not count as a run.
const LONGEST_SILENCE_MS = 3 * HOUR_MS;

/** Brings a workout up to the present. Every other change starts from this. */
export function heard(workout: Workout, now: number): Workout {
  const silent = !workout.paused && now - workout.heardAt > LONGEST_SILENCE_MS;
  const paused = silent ? { at: workout.heardAt, unheard: true } : workout.paused;
  const heardAt = Math.min(Math.max(now, workout.heardAt), workout.startAt + MAX_SESSION_MS);
  return { ...workout, paused, heardAt };
}

export const isOverdue = ({ startAt, heardAt }: Workout): boolean => heardAt - startAt >= MAX_SESSION_MS;

export const paused = (workout: Workout): Workout => ({
  ...workout,
  paused: workout.paused ?? { at: workout.heardAt, unheard: false },
});

/** As if it had not been paused. */
export const unpaused = (workout: Workout): Workout => ({ ...workout, paused: undefined });

export function resumed(workout: Workout): Workout {
  if (!workout.paused) return workout;
  const pauses = [...workout.pauses, { startAt: workout.paused.at, endAt: workout.heardAt }];
  return { ...unpaused(workout), pauses: pauses.slice(0, MAX_PAUSES) };
}

export function outlineOf({ withGps, heardAt, paused: pause, ...workout }: Workout): SessionOutline {
  return { ...workout, endAt: pause?.at ?? heardAt, detectedBy: 'manual' };
}
