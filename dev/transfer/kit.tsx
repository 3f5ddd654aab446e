import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { TransferPorts } from '@health/mobile/src/services/transfer/ports';
import type { Kit } from '../root/kit';
import { browserFiles } from './browserFiles';

export const transferKit = (_core: CorePorts): Kit<TransferPorts> => ({
  ports: { fileExchange: browserFiles() },
  Panel: () => null,
});
