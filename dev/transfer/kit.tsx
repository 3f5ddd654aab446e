import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import type { TransferPorts } from '@health/mobile/src/services/transfer/ports';
import type { Kit } from '../root/kit';
import { createBrowserFileExchange } from './browserFiles';

export const createTransferKit = (_core: CorePorts): Kit<TransferPorts> => ({
  ports: { fileExchange: createBrowserFileExchange(), acquireWakeLock: () => () => undefined },
  Panel: () => null,
});
