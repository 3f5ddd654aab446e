import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { TransferPorts } from '@health/mobile/src/services/transfer/ports';
import type { Kit } from '../root/kit';

export const transferKit = (_core: CorePorts): Kit<TransferPorts> => ({ ports: {}, Panel: () => null });
