import type { Fix } from '@health/domain/activities/route/activityRoute';
import type { RouteCheckpoint } from '@health/domain/activities/route/checkpoint';
import type { Workout } from '@health/domain/activities/workout';
import type { LocalTable } from '@health/domain/entities/definition';

/** Holds the running workout, if there is one. */
export const workouts: LocalTable<Workout> = { name: 'workouts' };

/** About two minutes of the running workout's fixes. */
export interface FixRow {
  id: string;
  /** The totals of all previous rows. */
  checkpoint: RouteCheckpoint;
  fixes: Fix[];
}

export const workoutFixes: LocalTable<FixRow> = { name: 'workoutFixes' };

export const activityTables: LocalTable[] = [workouts, workoutFixes];
