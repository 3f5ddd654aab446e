import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DevicePorts } from '@health/mobile/src/services/devices/ports';
import type { Kit } from '../root/kit';
import { type SimulatedRadio, simulatedRadio } from './radio/simulatedRadio';
import { simulatedBackgroundWork } from './simulatedBackgroundWork';

export interface DeviceKit extends Kit<DevicePorts> {
  radio: SimulatedRadio;
}

export function deviceKit(_core: CorePorts): DeviceKit {
  const radio = simulatedRadio();
  return { radio, ports: { radio, backgroundWork: simulatedBackgroundWork() }, Panel: () => null };
}
