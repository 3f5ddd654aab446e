import type { AccountContext } from '../account/context';
import type { SyncPorts } from './ports';

export interface SyncService {
  /** Never rejects, and gives up soon if the server is silent. */
  syncNow(): Promise<void>;
}

export function startSync(_context: AccountContext<SyncPorts>): SyncService {
  return { syncNow: () => Promise.resolve() };
}
