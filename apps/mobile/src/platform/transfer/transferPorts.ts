import type { CorePorts } from '../../services/account/corePorts';
import type { TransferPorts } from '../../services/transfer/ports';
import { acquireWakeLock } from '../core/wakeLock';
import { expoFileExchange } from './expoFileExchange';

export const createTransferPorts = ({ reportError }: CorePorts): TransferPorts => ({
  fileExchange: expoFileExchange,
  acquireWakeLock: () => acquireWakeLock('transfer', reportError),
});
