import type { LocalTable, Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { SyncRecord } from '@health/sync/records/record';
import type { Stamp } from '@health/sync/records/stamp';
import type { Cursor, Refusal } from '@health/sync/remote/remoteStore';

export interface SyncQueueItem {
  id: string;
  entity: string;
  recordId: string;
  op: 'upsert' | 'delete';
  attempts: number;
  /** Differs for every write, so that an edit made during a push stays queued. */
  queuedAt: number;
}

export const syncQueue: LocalTable<SyncQueueItem> = {
  name: 'syncQueue',
  columnsOf: ({ queuedAt }) => ({ queuedAt }),
  indexes: [['queuedAt']],
};

export type RefusedItem = SyncQueueItem & Omit<Refusal, 'index'>;

/** Queue items that the server would not take, set aside so that they block nothing. */
export const refusals: LocalTable<RefusedItem> = { name: 'refusals' };

/** Records from a newer app, kept as they came until this one can read them. */
export const unreadRecords: LocalTable<{ id: string; record: SyncRecord }> = {
  name: 'unreadRecords',
  columnsOf: ({ record }) => ({ entity: record.entity }),
  indexes: [['entity']],
};

export interface SyncState {
  id: string;
  cursor?: Cursor;
  /** By the server's clock. */
  lastContactAt?: number;
  /** How far the phone's clock was ahead of the server's at the last contact. */
  clockErrorMs: number;
  /** With `remaining`, the progress of a pull that takes several pages. */
  received: number;
  remaining: number;
  caughtUpOnce: boolean;
}

export const syncStates: LocalTable<SyncState> = { name: 'syncState' };

export interface Tombstone {
  id: string;
  entity: string;
  recordId: string;
  stamp: Stamp;
}

export const tombstones: LocalTable<Tombstone> = { name: 'tombstones' };

/** A day whose derived values have not caught up with a change to the table named by `source`. */
export interface StaleDay {
  id: string;
  source: string;
  day: LocalDay;
}

export const staleDay = (source: string, day: LocalDay): StaleDay => ({
  id: `${day}/${source}`,
  source,
  day,
});

export const staleDays: LocalTable<StaleDay> = { name: 'staleDays' };

/** Records that are hidden while their delete can still be undone. */
export interface HeldDelete {
  id: string;
  entity: string;
  recordIds: readonly string[];
}

export const heldDeletes: LocalTable<HeldDelete> = { name: 'heldDeletes' };

export const localValues: LocalTable<{ id: string; value: unknown }> = { name: 'localValues' };

export const systemTables: Table[] = [
  syncQueue,
  refusals,
  unreadRecords,
  syncStates,
  tombstones,
  staleDays,
  heldDeletes,
  localValues,
];
