import type { CorePorts } from '../../services/account/corePorts';
import type { SyncPorts } from '../../services/sync/ports';

export const syncPorts = (_core: CorePorts): SyncPorts => ({}) as SyncPorts;
