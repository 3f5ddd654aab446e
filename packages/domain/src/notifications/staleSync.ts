import type { Device } from '../devices/device';
import { syncStaleAt } from '../devices/staleSync';
import type { PlannedNotification } from './notification';

/** One for each silence: its time moves only when the device syncs. */
export const staleSyncNotices = (devices: readonly Device[]): PlannedNotification[] =>
  devices.flatMap((device) => {
    const at = syncStaleAt(device);
    const body = `${device.name} has not synced for two days.`;
    return at === undefined
      ? []
      : { title: 'Device not synced', body, opens: { screen: 'Devices' }, when: { at } };
  });
