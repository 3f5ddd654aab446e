import type { AccountContext } from '../account/context';
import type { SyncService } from '../sync/startSync';
import type { DevicePorts } from './ports';

export interface DevicesService {
  /** Syncs whichever paired devices are awake, and does not wait for the others. */
  syncAll(): Promise<void>;
}

export function startDevices(_context: AccountContext<DevicePorts>, _sync: SyncService): DevicesService {
  return { syncAll: () => Promise.resolve() };
}
