import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { CorePorts } from '../../services/account/corePorts';
import type { TransferPorts } from '../../services/transfer/ports';
import { expoFileExchange } from './expoFileExchange';

const WAKE_LOCK_TAG = 'transfer';

export const createTransferPorts = ({ reportError }: CorePorts): TransferPorts => ({
  fileExchange: expoFileExchange,
  acquireWakeLock() {
    activateKeepAwakeAsync(WAKE_LOCK_TAG).catch(reportError);
    return () => void deactivateKeepAwake(WAKE_LOCK_TAG).catch(reportError);
  },
});
