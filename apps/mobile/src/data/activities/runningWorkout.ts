import { activitySessions, daysTouched } from '@health/domain/activities/activitySession';
import type { Fix } from '@health/domain/activities/route/activityRoute';
import { orderedFixes } from '@health/domain/activities/route/believableFixes';
import { createCheckpoint, extendCheckpoint } from '@health/domain/activities/route/checkpoint';
import { getRouteTotals, type RouteTotals } from '@health/domain/activities/route/track';
import type { Workout } from '@health/domain/activities/workout';
import { Q } from '@nozbe/watermelondb';
import type { Reader, Transaction } from '../store/store';
import { type FixRow, workoutFixes, workouts } from './tables';

const FIXES_PER_ROW = 120;

export const getWorkout = async (reader: Reader): Promise<Workout | undefined> =>
  (await reader.list(workouts))[0];

export const listWorkoutFixes = async (reader: Reader): Promise<Fix[]> =>
  orderedFixes((await reader.list(workoutFixes)).flatMap(({ fixes }) => fixes));

const getLastFixRow = async (reader: Reader): Promise<FixRow | undefined> =>
  (await reader.list(workoutFixes, Q.sortBy('id', Q.desc), Q.take(1)))[0];

export async function appendFixes(transaction: Transaction, workout: Workout, fixes: Fix[]): Promise<void> {
  if (fixes.length === 0) return;
  const lastRow = await getLastFixRow(transaction);
  if (lastRow && lastRow.fixes.length < FIXES_PER_ROW) {
    transaction.put(workoutFixes, [{ ...lastRow, fixes: [...lastRow.fixes, ...fixes] }]);
    return;
  }
  const id = String(Number(lastRow?.id ?? 0) + 1).padStart(6, '0');
  const checkpoint = createCheckpoint(await listWorkoutFixes(transaction), workout);
  transaction.put(workoutFixes, [{ id, checkpoint, fixes }]);
}

export async function dropWorkout(transaction: Transaction, workout: Workout): Promise<void> {
  // Detection skipped the samples from `startAt` onwards while the workout was running.
  transaction.markStale(activitySessions, daysTouched({ ...workout, endAt: workout.heardAt }));
  transaction.drop(workouts, [workout.id]);
  transaction.drop(
    workoutFixes,
    (await transaction.list(workoutFixes)).map((row) => row.id),
  );
}

/** Reruns on every fix, so it reads only the last row. */
export async function getRouteProgress(
  reader: Reader,
): Promise<{ totals?: RouteTotals; lastFixAt?: number }> {
  const workout = await getWorkout(reader);
  const lastRow = await getLastFixRow(reader);
  if (!workout || !lastRow) return {};
  return {
    totals: getRouteTotals(extendCheckpoint(lastRow.checkpoint, lastRow.fixes, workout)),
    lastFixAt: lastRow.fixes.at(-1)?.t,
  };
}
