import { fail, succeed } from '@health/domain/result';
import {
  Accuracy,
  ActivityType,
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  type LocationTaskOptions,
  requestForegroundPermissionsAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { action, observable, when } from 'mobx';
import { Linking } from 'react-native';
import type { CorePorts } from '../../services/account/corePorts';
import type {
  FixListener,
  LocationFailure,
  LocationSource,
  ReportedFix,
} from '../../services/activities/ports';

const TASK = 'activity-route';
const ACCOUNT_WAIT_MS = 15_000;

// Updates that begin with the app open need only "while using" access on either platform.
const options: LocationTaskOptions = {
  accuracy: Accuracy.Highest,
  // iOS ignores this and also delivers one fix a second. Longer intervals shorten the measured distance.
  timeInterval: 1000,
  distanceInterval: 0,
  // In the background, fixes come in batches so that the app wakes less often.
  deferredUpdatesInterval: 10_000,
  activityType: ActivityType.Fitness,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Recording your route',
    notificationBody: 'GPS stays on until you pause or stop the activity.',
  },
};

const toFix = ({ coords, timestamp }: LocationObject): ReportedFix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  t: timestamp,
  accuracyM: coords.accuracy ?? undefined,
});

async function findAccessFailure(): Promise<LocationFailure | undefined> {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!(await hasServicesEnabledAsync())) return 'unavailable';
  const { granted, ios, android } = await getForegroundPermissionsAsync();
  if (!granted) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : undefined;
}

/** Must be made while the bundle loads, because the system may start the app only to deliver fixes. */
export function expoLocation({ inForeground, reportError }: CorePorts): LocationSource {
  const listener = observable.box<FixListener | undefined>(undefined, { deep: false });
  const setListener = action((next: FixListener | undefined) => listener.set(next));
  let startedHere = false;

  async function stop(): Promise<void> {
    startedHere = false;
    if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
  }

  defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
    // A lost signal arrives as an error, and the route bridges the gap.
    if (error) return;
    await Promise.allSettled([when(() => listener.get() !== undefined, { timeout: ACCOUNT_WAIT_MS })]);
    await (listener.get()?.(data.locations.map(toFix)) ?? stop()).catch(reportError);
  });

  return {
    async requestAccess() {
      await requestForegroundPermissionsAsync();
    },
    async start() {
      const failure = await findAccessFailure();
      if (failure) {
        await stop();
        return fail(failure);
      }
      // Android starts its foreground service only with the app open, and a restored task comes without one.
      if (!startedHere && inForeground.get()) {
        await startLocationUpdatesAsync(TASK, options);
        startedHere = true;
      }
      return (await hasStartedLocationUpdatesAsync(TASK)) ? succeed(undefined) : fail('unavailable');
    },
    stop,
    listen(next) {
      setListener(next);
      return () => setListener(undefined);
    },
    openSettings: () => Linking.openSettings(),
  };
}
