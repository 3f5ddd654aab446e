import { type ActivityKind, activitySessions, daysTouched } from '@health/domain/activities/activitySession';
import { activityRoutes, fixesOf, packRoute } from '@health/domain/activities/route/activityRoute';
import { totalsOf, trackOf } from '@health/domain/activities/route/track';
import {
  heard,
  isOverdue,
  outlineOf,
  paused,
  resumed,
  unpaused,
  type Workout,
} from '@health/domain/activities/workout';
import { SECOND_MS } from '@health/domain/time/durations';
import { currentMoment } from '@health/domain/time/moment';
import { reaction } from 'mobx';
import { dropWorkout, getWorkout, listWorkoutFixes } from '../../data/activities/runningWorkout';
import { measureSession } from '../../data/activities/sessionSamples';
import { workouts } from '../../data/activities/tables';
import { getProfile } from '../../data/profile/profileQueries';
import type { Transaction } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import type { ActivityPorts } from './ports';
import { type StartHeartRate, startWorkoutSensors, type WorkoutSensors } from './workoutSensors';

/** The running workout lives in the database, so it carries on after the app is killed. */
export interface WorkoutService extends Pick<WorkoutSensors, 'gps'> {
  /** Does nothing while another is running. */
  start(kind: ActivityKind, withGps: boolean): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Resumes, and counts the time since the pause as exercise. */
  cancelPause(): Promise<void>;
  /** Saves it as a session with the same id. */
  stop(): Promise<void>;
  discard(): Promise<void>;
}

const HEARTBEAT_MS = 30 * SECOND_MS;

async function saveAsSession(transaction: Transaction, workout: Workout): Promise<void> {
  const profile = await getProfile(transaction);
  if (!profile) throw new Error('A session cannot be saved before onboarding');
  const outline = outlineOf(workout);
  const fixes = (await listWorkoutFixes(transaction)).filter(({ t }) => t <= outline.endAt);
  const route = packRoute(workout.id, fixes);
  const totals = totalsOf(trackOf(fixesOf(route), outline));
  // Automatic, so that heart rate which the watch sends later can still complete its figures.
  transaction.save(
    activitySessions,
    [await measureSession(transaction, { ...outline, ...totals }, profile)],
    'automatic',
  );
  if (totals) transaction.save(activityRoutes, [route]);
  await dropWorkout(transaction, workout);
}

async function discard(transaction: Transaction, workout: Workout): Promise<void> {
  // Detection had left this time alone.
  transaction.markStale(activitySessions, daysTouched({ ...workout, endAt: workout.heardAt }));
  await dropWorkout(transaction, workout);
}

export function startWorkouts(
  context: AccountContext<ActivityPorts>,
  startHeartRate: StartHeartRate,
): WorkoutService {
  const { store, ports, onClose } = context;
  const { clock, location, inForeground, randomId, reportError } = ports;
  const sensors = startWorkoutSensors(context, startHeartRate);

  async function withWorkout(
    work: (transaction: Transaction, workout: Workout) => void | Promise<void>,
  ): Promise<void> {
    await store.write(async (transaction) => {
      const workout = await getWorkout(transaction);
      if (workout) await work(transaction, heard(workout, clock.now()));
    });
    await sensors.update();
  }

  const change = (next: (workout: Workout) => Workout): Promise<void> =>
    withWorkout((transaction, workout) =>
      isOverdue(workout) ? saveAsSession(transaction, workout) : transaction.put(workouts, [next(workout)]),
    );

  // At start-up this also stops GPS that an earlier run of the app left on.
  let lastBeat = change((workout) => workout).catch(reportError);
  function beat(): void {
    lastBeat = getWorkout(store)
      .then((running) => running && change((workout) => workout))
      .catch(reportError);
  }
  const timer = setInterval(beat, HEARTBEAT_MS);
  const stopWatching = reaction(() => inForeground.get(), beat);
  onClose(() => {
    clearInterval(timer);
    stopWatching();
    return lastBeat;
  });

  return {
    gps: sensors.gps,
    async start(kind, withGps) {
      if (withGps) await location.requestAccess();
      await store.write(async (transaction) => {
        if (await getWorkout(transaction)) return;
        const { at, utcOffsetMin } = currentMoment(clock);
        transaction.put(workouts, [
          { id: randomId(), kind, withGps, startAt: at, utcOffsetMin, heardAt: at, pauses: [] },
        ]);
      });
      await sensors.update();
    },
    pause: () => change(paused),
    resume: () => change(resumed),
    cancelPause: () => change(unpaused),
    stop: () => withWorkout(saveAsSession),
    discard: () => withWorkout(discard),
  };
}
