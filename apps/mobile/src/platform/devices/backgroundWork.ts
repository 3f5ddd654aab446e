import { SECOND_MS } from '@health/domain/time/durations';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { observable, runInAction, when } from 'mobx';
import { Platform } from 'react-native';
import foregroundService from 'react-native-background-actions';
import type { BackgroundWork } from '../../services/devices/ports';

const TASK_NAME = 'background-sync';
const MINIMUM_INTERVAL_MIN = 15;
const ACCOUNT_OPEN_TIMEOUT_MS = 8 * SECOND_MS;

/** No-op on iOS, which wakes the app for a pending connection. */
async function keepListening(on: boolean): Promise<void> {
  if (Platform.OS !== 'android' || on === foregroundService.isRunning()) return;
  if (!on) return foregroundService.stop();
  // The task never resolves. The service only keeps the app's process and timers running until it is stopped.
  await foregroundService.start(() => new Promise(() => undefined), {
    taskName: 'listen-for-devices',
    taskTitle: 'Listening for your devices',
    taskDesc: 'To stop, switch off Background sync in Settings.',
    // Made by the expo-notifications plugin.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    foregroundServiceType: ['connectedDevice'],
  });
}

/** Must be called while the bundle loads, because the system may have started the app for this task alone. */
export function createBackgroundWork(reportError: (error: unknown) => void): BackgroundWork {
  const scheduled = observable.box<Parameters<BackgroundWork['schedule']>[0]>(undefined, { deep: false });

  defineTask(TASK_NAME, async () => {
    try {
      await when(() => scheduled.get() !== undefined, { timeout: ACCOUNT_OPEN_TIMEOUT_MS });
      await scheduled.get()?.();
      return BackgroundTaskResult.Success;
    } catch (error) {
      reportError(error);
      return BackgroundTaskResult.Failed;
    }
  });

  return {
    keepListening,
    schedule(run) {
      runInAction(() => scheduled.set(run));
      return run
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN })
        : unregisterTaskAsync(TASK_NAME);
    },
  };
}
