import { profiles } from '@health/domain/profile/profile';
import { SECOND_MS } from '@health/domain/time/durations';
import { action, observable } from 'mobx';
import { getWorkout } from '../../data/activities/runningWorkout';
import { getProfile } from '../../data/profile/profileQueries';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';
import type { LiveHeartRate } from '../wearables/liveHeartRate';
import type { ActivityPorts, LocationFailure } from './ports';

type GpsState = 'on' | 'off' | LocationFailure;

export type HeartRateSource = Pick<LiveHeartRate, 'bpm' | 'start'>;

export interface WorkoutSensors {
  gps: PhoneState<GpsState>;
  /** Switches each sensor on or off, to match the stored workout and the Settings switch. */
  update(): Promise<void>;
  /** True if the last update found no workout and left every sensor off. */
  isIdle(): boolean;
}

// Heart rate recovery needs a sample 60 seconds after the session ends.
const HEART_RATE_STOP_DELAY_MS = 75 * SECOND_MS;

export function startWorkoutSensors(
  { store, ports, onClose }: AccountContext<ActivityPorts>,
  heartRate: HeartRateSource,
): WorkoutSensors {
  const { location, clock, reportError } = ports;
  const gps = observable.box<GpsState>('off');
  const setGps = action((state: GpsState) => gps.set(state));
  let heartRateSubscription: { stop: () => void; stopAt?: number } | undefined;
  let isIdle = false;
  let updateQueue = Promise.resolve();

  async function switchGps(on: boolean): Promise<void> {
    if (!on) return location.stop().then(() => setGps('off'));
    const started = await location.start();
    setGps(started.ok ? 'on' : started.failure);
  }

  function switchHeartRate(on: boolean): void {
    if (on) {
      heartRateSubscription = { stop: heartRateSubscription?.stop ?? heartRate.start() };
    } else if (heartRateSubscription) {
      heartRateSubscription.stopAt ??= clock.now() + HEART_RATE_STOP_DELAY_MS;
      if (clock.now() < heartRateSubscription.stopAt) return;
      heartRateSubscription.stop();
      heartRateSubscription = undefined;
    }
  }

  async function switchSensors(): Promise<void> {
    const workout = await getWorkout(store);
    const isRunning = workout !== undefined && !workout.paused;
    const needsGps = isRunning && workout.withGps && (await getProfile(store))?.backgroundGps === true;
    switchHeartRate(isRunning);
    isIdle = !workout && !heartRateSubscription;
    await switchGps(needsGps);
  }

  const enqueueUpdate = (): Promise<void> =>
    (updateQueue = updateQueue.then(switchSensors).catch(reportError));

  const unsubscribe = store.subscribe((changed) => changed.has(profiles.name) && void enqueueUpdate());
  onClose(async () => {
    unsubscribe();
    await updateQueue;
    heartRateSubscription?.stop();
    await switchGps(false);
  });
  return { gps, update: enqueueUpdate, isIdle: () => isIdle };
}
