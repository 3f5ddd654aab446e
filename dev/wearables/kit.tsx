import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DeviceKit } from '../devices/kit';
import type { Kit } from '../root/kit';

export const wearableKit = (_core: CorePorts, _devices: DeviceKit): Kit => ({ ports: {}, Panel: () => null });
