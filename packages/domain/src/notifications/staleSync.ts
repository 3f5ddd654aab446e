import type { Device } from '../devices/device';
import { HOUR_MS } from '../time/durations';
import type { PlannedNotification } from './notification';

const STALE_AFTER_MS = 48 * HOUR_MS;

/** One for each silence: its time moves only when the device syncs. A strap stores nothing to sync. */
export const staleSyncNotices = (devices: readonly Device[]): PlannedNotification[] =>
  devices
    .filter(({ type }) => type !== 'heartRateStrap')
    .map(({ name, lastSyncAt, pairedAt }) => ({
      title: 'Device not synced',
      body: `${name} has not synced for two days.`,
      opens: { screen: 'Devices' },
      when: { at: (lastSyncAt ?? pairedAt) + STALE_AFTER_MS },
    }));
