import type { Entity } from '@health/domain/entities/definition';
import { recordKey, type SyncRecord } from '@health/sync/records/record';
import type { Batch } from './batch';
import type { Reader } from './store';
import { syncQueue, type SyncQueueItem, type Tombstone, tombstones } from './systemTables';

export interface RecordWrite {
  id: string;
  /** Gives the version to keep, which is `held` itself where nothing changes. */
  apply(held: SyncRecord | undefined): SyncRecord;
  /** Made on this phone, so the server has yet to hear of it. */
  local: boolean;
}

/** Adds records to the batch together with their tombstones, queue items and stale days. */
export async function prepareRecordWrites(
  batch: Batch,
  reader: Reader,
  entity: Entity,
  writes: readonly RecordWrite[],
  queuedAt: number,
): Promise<void> {
  const before = new Map(
    (
      await reader.getRecords(
        entity,
        writes.map(({ id }) => id),
      )
    ).map((record) => [record.id, record]),
  );
  const after = new Map<string, SyncRecord>();
  const queued = new Map<string, SyncQueueItem>();

  for (const write of writes) {
    const held = after.get(write.id) ?? before.get(write.id);
    const kept = write.apply(held);
    if (kept === held) continue;
    after.set(write.id, kept);
    if (!write.local) continue;
    const id = recordKey(entity.name, write.id);
    queued.set(id, {
      id,
      entity: entity.name,
      recordId: write.id,
      op: kept.data ? 'upsert' : 'delete',
      attempts: 0,
      queuedAt,
    });
  }

  const changed = [...after.values()];
  const deleted = changed.filter(({ data }) => data === null);
  batch.upsert(
    entity,
    changed.flatMap(({ data }) => data ?? []),
    (id) => after.get(id)?.stamp,
  );
  batch.delete(
    entity,
    deleted.map(({ id }) => id),
  );
  batch.upsert(
    tombstones,
    deleted.map(({ id, stamp }): Tombstone => ({
      id: recordKey(entity.name, id),
      entity: entity.name,
      recordId: id,
      stamp,
    })),
  );
  batch.upsert(syncQueue, [...queued.values()]);
  batch.markDaysOf(
    entity,
    changed.flatMap(({ id, data }) => [before.get(id)?.data, data]),
  );
}
