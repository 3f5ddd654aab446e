import type { LocalTable, Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Stamp } from '@health/sync/records/stamp';

export const recordKey = (entity: string, recordId: string): string => `${entity}/${recordId}`;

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

export const systemTables: Table[] = [syncQueue, tombstones, staleDays, heldDeletes, localValues];
