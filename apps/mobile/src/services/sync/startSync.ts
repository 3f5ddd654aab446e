import type { AccountContext } from '../account/context';
import type { SyncPorts } from './ports';

export type SyncService = object;

export function startSync(_context: AccountContext<SyncPorts>): SyncService {
  return {};
}
