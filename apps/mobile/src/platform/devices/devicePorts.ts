import type { CorePorts } from '../../services/account/corePorts';
import type { DevicePorts } from '../../services/devices/ports';

export const devicePorts = (_core: CorePorts): DevicePorts => ({}) as DevicePorts;
