import { entitiesByName } from '@health/domain/entities/registry';
import { groupBy, slicesOf } from '@health/domain/lists';
import type { Outgoing } from '@health/sync/engine/replica';
import { recordKey, type SyncRecord } from '@health/sync/records/record';
import { MAX_BATCH_RECORDS, type PushReply } from '@health/sync/remote/remoteStore';
import { Q } from '@nozbe/watermelondb';
import type { Reader, Store, Transaction } from '../store/store';
import { refusals, syncQueue, type SyncQueueItem, unreadRecords } from '../store/systemTables';
import { saveProgress } from './saveProgress';

// A batch is compressed on the thread that draws the screen.
const MAX_BATCH_LENGTH = 300_000;
const READ_AT_ONCE = 250;

interface Sent {
  item: SyncQueueItem;
  record: SyncRecord;
}

async function findRecords(reader: Reader, items: readonly SyncQueueItem[]): Promise<Sent[]> {
  const found = new Map<string, SyncRecord>();
  for (const [name, group] of groupBy(items, ({ entity }) => entity)) {
    const entity = entitiesByName.get(name);
    const records = entity
      ? await reader.getRecords(
          entity,
          group.map(({ recordId }) => recordId),
        )
      : [];
    for (const record of records) found.set(recordKey(name, record.id), record);
  }
  const others = items.flatMap(({ id }) => (found.has(id) ? [] : [id]));
  for (const { id, record } of await reader.getMany(unreadRecords, others)) found.set(id, record);
  return items.map((item) => {
    const record = found.get(item.id);
    if (!record) throw new Error('A queue item has no record');
    return { item, record };
  });
}

/** Newest first, so that a reading taken now never waits behind an import. */
async function takeBatch(reader: Reader): Promise<Sent[]> {
  const items = await reader.list(syncQueue, Q.sortBy('queuedAt', Q.desc), Q.take(MAX_BATCH_RECORDS));
  const limit = Math.max(1, Math.floor(MAX_BATCH_RECORDS / 2 ** (items[0]?.attempts ?? 0)));
  const batch: Sent[] = [];
  let length = 0;
  for (const slice of slicesOf(items.slice(0, limit), READ_AT_ONCE)) {
    for (const sent of await findRecords(reader, slice)) {
      length += JSON.stringify(sent.record.data).length;
      if (length > MAX_BATCH_LENGTH && batch.length > 0) return batch;
      batch.push(sent);
    }
  }
  return batch;
}

/** A record that was edited while the batch was away must stay queued. */
async function untouched(reader: Reader, batch: readonly Sent[]): Promise<Sent[]> {
  const queued = await reader.getMany(
    syncQueue,
    batch.map(({ item }) => item.id),
  );
  const queuedAt = new Map(queued.map((item) => [item.id, item.queuedAt]));
  return batch.filter(({ item }) => queuedAt.get(item.id) === item.queuedAt);
}

async function settle(
  transaction: Transaction,
  batch: readonly Sent[],
  { refused, early }: Pick<PushReply, 'refused' | 'early'>,
): Promise<void> {
  const answered = new Set(await untouched(transaction, batch));
  for (const { index, stamp } of early) {
    const sent = batch[index];
    const entity = sent && entitiesByName.get(sent.record.entity);
    if (entity && answered.delete(sent)) transaction.restamp(entity, { ...sent.record, stamp });
  }
  const ids = [...answered].map(({ item }) => item.id);
  transaction.drop(syncQueue, ids);
  transaction.drop(refusals, ids);
  for (const { index, reason, message } of refused) {
    const sent = batch[index];
    if (sent && answered.has(sent)) transaction.put(refusals, [{ ...sent.item, reason, message }]);
  }
}

export async function nextOutgoing(store: Store, now: () => number): Promise<Outgoing | undefined> {
  const batch = await takeBatch(store);
  if (batch.length === 0) return undefined;
  return {
    records: batch.map(({ record }) => record),
    acknowledge(reply) {
      const phoneTime = now();
      return store.write(async (transaction) => {
        await settle(transaction, batch, reply);
        await saveProgress(transaction, reply, { phoneTime, received: 0 });
      });
    },
    setAside: (refusal) =>
      store.write((transaction) => settle(transaction, batch, { refused: [refusal], early: [] })),
    postpone: () =>
      store.write(async (transaction) => {
        const items = (await untouched(transaction, batch)).map(({ item }) => item);
        transaction.put(
          syncQueue,
          items.map((item) => ({ ...item, attempts: item.attempts + 1 })),
        );
      }),
  };
}
