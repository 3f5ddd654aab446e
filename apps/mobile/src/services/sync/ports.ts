import type { Backend } from '@health/sync/backend';

export type SyncPorts = Backend;
