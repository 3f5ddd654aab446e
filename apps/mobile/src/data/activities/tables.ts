import type { Fix } from '@health/domain/activities/route/activityRoute';
import type { Workout } from '@health/domain/activities/workout';
import type { LocalTable } from '@health/domain/entities/definition';

/** Holds the running workout, if there is one. */
export const workouts: LocalTable<Workout> = { name: 'workouts' };

/** Its fixes, a few minutes to a row. */
export const workoutFixes: LocalTable<{ id: string; fixes: Fix[] }> = { name: 'workoutFixes' };

export const activityTables: LocalTable[] = [workouts, workoutFixes];
