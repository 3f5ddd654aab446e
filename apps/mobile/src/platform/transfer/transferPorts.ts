import type { CorePorts } from '../../services/account/corePorts';
import type { TransferPorts } from '../../services/transfer/ports';

export const transferPorts = (_core: CorePorts): TransferPorts => ({});
