import type { CorePorts } from '../../services/account/corePorts';
import type { DoctorPorts } from '../../services/doctor/ports';

export const doctorPorts = (_core: CorePorts): DoctorPorts => ({});
