import type { Fix } from '@health/domain/activities/route/activityRoute';
import { orderedFixes } from '@health/domain/activities/route/believableFixes';
import { type Progress, totalsOf, trackOf } from '@health/domain/activities/route/track';
import type { SessionSamples } from '@health/domain/activities/sessionFigures';
import { outlineOf, type Workout } from '@health/domain/activities/workout';
import { Q } from '@nozbe/watermelondb';
import type { Reader, Transaction } from '../store/store';
import { getSessionSamples } from './sessionSamples';
import { workoutFixes, workouts } from './tables';

// iOS sends a fix every second whatever it is asked for.
const LEAST_FIX_GAP_MS = 1500;
const FIXES_PER_ROW = 100;

export const getWorkout = async (reader: Reader): Promise<Workout | undefined> =>
  (await reader.list(workouts))[0];

export const listWorkoutFixes = async (reader: Reader): Promise<Fix[]> =>
  orderedFixes((await reader.list(workoutFixes)).flatMap(({ fixes }) => fixes));

export async function appendFixes(transaction: Transaction, fixes: readonly Fix[]): Promise<void> {
  const [last] = await transaction.list(workoutFixes, Q.sortBy('id', Q.desc), Q.take(1));
  const nextId = String(Number(last?.id ?? 0) + 1).padStart(6, '0');
  const row = last && last.fixes.length < FIXES_PER_ROW ? last : { id: nextId, fixes: [] as Fix[] };
  let lastAt = last?.fixes.at(-1)?.t ?? 0;
  for (const fix of orderedFixes(fixes)) {
    if (Math.abs(fix.t - lastAt) < LEAST_FIX_GAP_MS) continue;
    row.fixes.push(fix);
    lastAt = fix.t;
    transaction.put(workoutFixes, [row]);
  }
}

export async function dropWorkout(transaction: Transaction, { id }: Workout): Promise<void> {
  transaction.drop(workouts, [id]);
  transaction.drop(
    workoutFixes,
    (await transaction.list(workoutFixes)).map((row) => row.id),
  );
}

/** What has been measured of the running workout. */
export async function getWorkoutProgress(
  reader: Reader,
): Promise<{ totals?: Progress; lastFixAt?: number; samples: SessionSamples } | undefined> {
  const workout = await getWorkout(reader);
  if (!workout) return undefined;
  const outline = outlineOf(workout);
  const fixes = await listWorkoutFixes(reader);
  return {
    totals: totalsOf(trackOf(fixes, outline)),
    lastFixAt: fixes.at(-1)?.t,
    samples: await getSessionSamples(reader, outline),
  };
}
