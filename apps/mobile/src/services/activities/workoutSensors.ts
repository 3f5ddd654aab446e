import { heard } from '@health/domain/activities/workout';
import { profiles } from '@health/domain/profile/profile';
import { SECOND_MS } from '@health/domain/time/durations';
import { action, observable } from 'mobx';
import { appendFixes, getWorkout } from '../../data/activities/runningWorkout';
import { workouts } from '../../data/activities/tables';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';
import type { ActivityPorts, FixListener, LocationFailure } from './ports';

export type GpsState = 'on' | 'off' | LocationFailure;

/** Keeps a wearable measuring until the returned function is called. */
export type StartHeartRate = () => () => void;

export interface WorkoutSensors {
  gps: PhoneState<GpsState>;
  /** Switches each sensor on or off, to match the stored workout and the Settings switch. */
  update(): Promise<void>;
}

// Coarser fixes come from Wi-Fi and masts, not satellites.
const WORST_ACCURACY_M = 35;
// The minute of recovery, and a little more.
const RECOVERY_WAIT_MS = 75 * SECOND_MS;

export function startWorkoutSensors(
  { store, ports, onClose }: AccountContext<ActivityPorts>,
  startHeartRate: StartHeartRate,
): WorkoutSensors {
  const { location, clock, reportError } = ports;
  const gps = observable.box<GpsState>('off');
  const setGps = action((state: GpsState) => gps.set(state));
  let heartRate: { stop: () => void; release?: ReturnType<typeof setTimeout> } | undefined;
  let turn = Promise.resolve();

  const storeFixes: FixListener = (reported) =>
    store.write(async (transaction) => {
      const workout = await getWorkout(transaction);
      if (!workout?.withGps) return;
      const endAt = workout.paused?.at ?? Infinity;
      const fixes = reported
        .filter(({ t, accuracyM = 0 }) => t >= workout.startAt && t <= endAt && accuracyM <= WORST_ACCURACY_M)
        .map(({ lat, lon, t }) => ({ lat, lon, t: Math.round(t) }));
      await appendFixes(transaction, fixes);
      transaction.put(workouts, [heard(workout, clock.now())]);
    });

  async function switchGps(on: boolean): Promise<void> {
    if (!on) return location.stop().then(() => setGps('off'));
    const started = await location.start();
    setGps(started.ok ? 'on' : started.failure);
  }

  function stopHeartRate(): void {
    clearTimeout(heartRate?.release);
    heartRate?.stop();
    heartRate = undefined;
  }

  function switchHeartRate(on: boolean): void {
    if (on) {
      clearTimeout(heartRate?.release);
      heartRate = { stop: heartRate?.stop ?? startHeartRate() };
    } else if (heartRate) heartRate.release ??= setTimeout(stopHeartRate, RECOVERY_WAIT_MS);
  }

  async function matchWorkout(): Promise<void> {
    const workout = await getWorkout(store);
    const wantsGps = workout?.withGps && !workout.paused && (await getProfile(store))?.backgroundGps;
    switchHeartRate(workout !== undefined && !workout.paused?.unheard);
    await switchGps(wantsGps === true);
  }

  const update = (): Promise<void> => (turn = turn.then(matchWorkout).catch(reportError));

  const stopListening = location.listen(storeFixes);
  const unsubscribe = store.subscribe((changed) => changed.has(profiles.name) && void update());
  onClose(async () => {
    unsubscribe();
    stopListening();
    await turn;
    stopHeartRate();
    await switchGps(false);
  });
  return { gps, update };
}
