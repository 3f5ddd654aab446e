import { type ActivityKind, activitySessions } from '@health/domain/activities/activitySession';
import { activityRoutes, fixesOf, packRoute } from '@health/domain/activities/route/activityRoute';
import { buildTrack, getRouteTotals } from '@health/domain/activities/route/track';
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
import { appendFixes, dropWorkout, getWorkout, listWorkoutFixes } from '../../data/activities/runningWorkout';
import { measureSession } from '../../data/activities/sessionSamples';
import { workouts } from '../../data/activities/tables';
import { getProfile } from '../../data/profile/profileQueries';
import type { Transaction } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import type { ActivityPorts, ReportedFix } from './ports';
import { type HeartRateSource, startWorkoutSensors, type WorkoutSensors } from './workoutSensors';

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
// Less accurate fixes come from Wi-Fi or cell positioning.
const MAX_ACCURACY_M = 35;

/** iOS reports a negative `accuracyM` for an invalid position. */
const isAccurateFix = ({ accuracyM = 0 }: ReportedFix): boolean =>
  accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;

async function storeFixes(transaction: Transaction, reportedFixes: readonly ReportedFix[]): Promise<void> {
  const workout = await getWorkout(transaction);
  if (!workout?.withGps) return;
  const endAt = workout.paused?.at ?? Infinity;
  const fixes = reportedFixes
    .filter((fix) => fix.t >= workout.startAt && fix.t <= endAt && isAccurateFix(fix))
    .map(({ lat, lon, t }) => ({ lat, lon, t: Math.round(t) }));
  await appendFixes(transaction, workout, fixes);
}

async function saveAsSession(transaction: Transaction, workout: Workout): Promise<void> {
  const profile = await getProfile(transaction);
  if (!profile) throw new Error('A session cannot be saved before onboarding');
  const outline = outlineOf(workout);
  const fixes = (await listWorkoutFixes(transaction)).filter(({ t }) => t <= outline.endAt);
  const route = packRoute(workout.id, fixes);
  const totals = getRouteTotals(buildTrack(fixesOf(route), outline));
  // Automatic, so that heart rate which the watch sends later can still complete its figures.
  transaction.save(
    activitySessions,
    [await measureSession(transaction, { ...outline, ...totals }, profile)],
    'automatic',
  );
  if (totals) transaction.save(activityRoutes, [route]);
  await dropWorkout(transaction, workout);
}

export function startWorkouts(
  context: AccountContext<ActivityPorts>,
  heartRate: HeartRateSource,
): WorkoutService {
  const { store, ports, onClose } = context;
  const { clock, location, inForeground, randomId, reportError } = ports;
  const sensors = startWorkoutSensors(context, heartRate);

  async function writeWorkout(
    write: (transaction: Transaction, workout: Workout) => void | Promise<void>,
  ): Promise<void> {
    await store.write(async (transaction) => {
      const workout = await getWorkout(transaction);
      if (workout) await write(transaction, heard(workout, clock.now()));
    });
    await sensors.update();
  }

  const updateWorkout = (update: (workout: Workout) => Workout): Promise<void> =>
    writeWorkout((transaction, workout) =>
      isOverdue(workout) ? saveAsSession(transaction, workout) : transaction.put(workouts, [update(workout)]),
    );

  /** Advances `heardAt`, applies the workout's time limits and updates the sensors. */
  const refreshWorkout = (): Promise<void> => updateWorkout((workout) => workout);

  // At start-up this also stops location updates that a previous process left running.
  let heartbeat = { at: clock.now(), done: refreshWorkout().catch(reportError) };

  function runHeartbeat(): Promise<void> {
    if (!sensors.isIdle()) heartbeat = { at: clock.now(), done: refreshWorkout().catch(reportError) };
    return heartbeat.done;
  }

  // Android suspends JavaScript timers in the background, so sensor events also trigger the heartbeat.
  async function runHeartbeatIfDue(): Promise<void> {
    if (clock.now() - heartbeat.at >= HEARTBEAT_MS) await runHeartbeat();
  }

  const timer = setInterval(() => void runHeartbeat(), HEARTBEAT_MS);
  const disposers = [
    () => clearInterval(timer),
    reaction(
      () => inForeground.get(),
      () => void runHeartbeat(),
    ),
    reaction(
      () => heartRate.bpm,
      () => void runHeartbeatIfDue(),
    ),
    location.listen(async (fixes) => {
      await store.write((transaction) => storeFixes(transaction, fixes));
      await runHeartbeatIfDue();
    }),
  ];
  onClose(() => {
    for (const dispose of disposers) dispose();
    return heartbeat.done;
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
    pause: () => updateWorkout(paused),
    resume: () => updateWorkout(resumed),
    cancelPause: () => updateWorkout(unpaused),
    stop: () => writeWorkout(saveAsSession),
    discard: () => writeWorkout(dropWorkout),
  };
}
