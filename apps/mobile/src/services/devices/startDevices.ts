import type { Stop } from '@health/bluetooth/gatt/radio';
import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import type { DeviceStatus } from '@health/bluetooth/lifecycle/status';
import type { AccountContext } from '../account/context';
import type { SyncService } from '../sync/startSync';
import type { DevicePorts } from './ports';

export interface DevicesService {
  register(driver: DeviceDriver): void;
  /** A mobx observable. */
  statusOf(deviceId: string): DeviceStatus;
  /** Keeps the device connected and live, reconnecting after each drop, until every hold is released. */
  hold(deviceId: string): Stop;
  /** Resolves once the device has synced, failed or stayed silent for a few seconds. */
  syncNow(deviceId: string): Promise<void>;
  /** Syncs whichever paired devices are awake, and does not wait for the others. */
  syncAll(): Promise<void>;
}

export function startDevices(
  _context: AccountContext<DevicePorts>,
  _sync: Pick<SyncService, 'syncNow'>,
): DevicesService {
  return {
    register: () => undefined,
    statusOf: () => ({ phase: 'waiting' }),
    hold: () => () => undefined,
    syncNow: () => Promise.resolve(),
    syncAll: () => Promise.resolve(),
  };
}
