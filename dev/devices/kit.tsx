import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DevicePorts } from '@health/mobile/src/services/devices/ports';
import type { Kit } from '../root/kit';

export type DeviceKit = Kit<DevicePorts>;

export const deviceKit = (_core: CorePorts): Kit<DevicePorts> => ({ ports: {}, Panel: () => null });
