import type { Entity, Identified, LocalTable } from '@health/domain/entities/definition';
import { mergeRecords, sameData } from '@health/sync/records/merge';
import type { SyncRecord } from '@health/sync/records/record';
import { type Author, parseStamp, stampAfter } from '@health/sync/records/stamp';
import { Batch } from './batch';
import { type LocalWrites, prepareLocalWrites } from './localWrites';
import { prepareRecordWrites, type RecordWrite } from './recordWrites';
import type { Reader, Transaction } from './store';
import { correctedTime, getSyncState } from './syncState';

interface Writer {
  phoneTime: number;
  node: string;
  queuedAt: number;
}

/** Collects a transaction's changes; `prepare` then turns them into one batch. */
export function beginTransaction(
  reader: Reader,
  writer: Writer,
): { transaction: Transaction; prepare: () => Promise<Batch> } {
  const recordWrites = new Map<Entity, RecordWrite[]>();
  const localWrites = new Map<LocalTable, LocalWrites>();
  const lastSteps: ((batch: Batch) => void | Promise<void>)[] = [];
  const clock = { at: 0, node: writer.node };

  function addRecordWrites(entity: Entity, writes: readonly RecordWrite[]): void {
    if (writes.length === 0) return;
    const all = recordWrites.get(entity) ?? [];
    for (const write of writes) all.push(write);
    recordWrites.set(entity, all);
  }

  function addLocalWrite(table: LocalTable, id: string, value: Identified | null): void {
    localWrites.set(table, (localWrites.get(table) ?? new Map<string, Identified | null>()).set(id, value));
  }

  function edit(entity: Entity, id: string, data: Identified | null, author: Author): RecordWrite {
    const apply = (held: SyncRecord | undefined): SyncRecord => {
      const record = { entity: entity.name, id, data, stamp: stampAfter(held?.stamp, { ...clock, author }) };
      return held && author === 'automatic' && sameData(held, record)
        ? held
        : mergeRecords(held, record, entity);
    };
    return { id, apply, local: true };
  }

  /** Keeps the stored version's author, and is stamped 1 ms after it. */
  function createAmendment(entity: Entity, data: Identified): RecordWrite {
    const automaticWrite = edit(entity, data.id, data, 'automatic');
    const apply = (stored: SyncRecord | undefined): SyncRecord => {
      if (!stored) return automaticWrite.apply(stored);
      const stamp = stampAfter(stored.stamp, { ...parseStamp(stored.stamp), node: writer.node });
      const amended = { ...stored, data, stamp };
      return sameData(stored, amended) ? stored : mergeRecords(stored, amended, entity);
    };
    return { ...automaticWrite, apply };
  }

  const ifNew = (write: RecordWrite): RecordWrite => ({
    ...write,
    apply: (held) => held ?? write.apply(held),
  });

  const transaction: Transaction = {
    ...reader,
    save: (entity, values, author = 'user') =>
      addRecordWrites(
        entity,
        values.map((value) => edit(entity, value.id, value, author)),
      ),
    saveIfNew: (entity, values) =>
      addRecordWrites(
        entity,
        values.map((value) => ifNew(edit(entity, value.id, value, 'automatic'))),
      ),
    amend: (entity, values) =>
      addRecordWrites(
        entity,
        values.map((value) => createAmendment(entity, value)),
      ),
    remove: (entity, ids) =>
      addRecordWrites(
        entity,
        ids.map((id) => edit(entity, id, null, 'user')),
      ),
    receive: (entity, records) =>
      addRecordWrites(
        entity,
        records.map((record) => ({
          id: record.id,
          apply: (held) => mergeRecords(held, record, entity),
          local: false,
        })),
      ),
    restamp: (entity, record) =>
      addRecordWrites(entity, [{ id: record.id, apply: () => record, local: false }]),
    queueAll(entities) {
      lastSteps.push((batch) => batch.queueAll(entities, writer.queuedAt));
    },
    dequeue(items) {
      lastSteps.push((batch) => batch.dequeue(items));
    },
    setHidden(entity, ids, hidden) {
      lastSteps.push(async (batch) => {
        batch.setHidden(entity, ids, hidden);
        batch.markDaysOf(
          entity,
          (await reader.getRecords(entity, ids)).map(({ data }) => data),
        );
      });
    },
    put: (table, values) => values.forEach((value) => addLocalWrite(table, value.id, value)),
    drop: (table, ids) => ids.forEach((id) => addLocalWrite(table, id, null)),
    markStale(source, days) {
      lastSteps.push((batch) => batch.markStale(source, days));
    },
  };

  async function prepare(): Promise<Batch> {
    const batch = new Batch();
    if (recordWrites.size > 0) clock.at = correctedTime(await getSyncState(reader), writer.phoneTime);
    for (const [table, writes] of localWrites) await prepareLocalWrites(batch, reader, table, writes);
    for (const [entity, writes] of recordWrites)
      await prepareRecordWrites(batch, reader, entity, writes, writer.queuedAt);
    for (const step of lastSteps) await step(batch);
    return batch;
  }

  return { transaction, prepare };
}
