import type { AccountContext } from '../account/context';
import type { SyncService } from '../sync/startSync';
import type { DevicePorts } from './ports';

export type DevicesService = object;

export function startDevices(_context: AccountContext<DevicePorts>, _sync: SyncService): DevicesService {
  return {};
}
