import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { DoctorPorts } from '@health/mobile/src/services/doctor/ports';
import type { Kit } from '../root/kit';

export const doctorKit = (_core: CorePorts): Kit<DoctorPorts> => ({ ports: {}, Panel: () => null });
