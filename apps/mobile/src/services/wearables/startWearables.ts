import type { AccountContext } from '../account/context';
import type { DevicesService } from '../devices/startDevices';
import type { WearablePorts } from './ports';

export type WearablesService = object;

export function startWearables(
  _context: AccountContext<WearablePorts>,
  _devices: DevicesService,
): WearablesService {
  return {};
}
