import type { AccountContext } from '../account/context';
import type { DevicesService } from '../devices/startDevices';

export type WearablesService = object;

export function startWearables(_context: AccountContext, _devices: DevicesService): WearablesService {
  return {};
}
