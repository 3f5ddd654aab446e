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

/** Omits the records that were edited during the push, which must stay queued. */
async function filterUnedited(reader: Reader, batch: readonly Sent[]): Promise<Sent[]> {
  const queued = await reader.getMany(
    syncQueue,
    batch.map(({ item }) => item.id),
  );
  const queuedAt = new Map(queued.map((item) => [item.id, item.queuedAt]));
  return batch.filter(({ item }) => queuedAt.get(item.id) === item.queuedAt);
}

async function applyReply(
  transaction: Transaction,
  batch: readonly Sent[],
  { refused, early }: Pick<PushReply, 'refused' | 'early'>,
): Promise<void> {
  const rejected = [...refused, ...early].flatMap(({ index }) => batch[index] ?? []);
  const uneditedRejected = new Set(await filterUnedited(transaction, rejected));
  const restamped = new Set<Sent>();
  for (const { index, stamp } of early) {
    const sent = batch[index];
    const entity = sent && entitiesByName.get(sent.record.entity);
    if (!entity || !uneditedRejected.has(sent)) continue;
    transaction.restamp(entity, { ...sent.record, stamp });
    restamped.add(sent);
  }
  const answeredItems = batch.filter((sent) => !restamped.has(sent)).map(({ item }) => item);
  transaction.dequeue(answeredItems);
  const hasRefusals = (await transaction.list(refusals, Q.take(1))).length > 0;
  if (hasRefusals)
    transaction.drop(
      refusals,
      answeredItems.map(({ id }) => id),
    );
  for (const { index, reason, message } of refused) {
    const sent = batch[index];
    if (sent && uneditedRejected.has(sent)) transaction.put(refusals, [{ ...sent.item, reason, message }]);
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
        await applyReply(transaction, batch, reply);
        await saveProgress(transaction, reply, { phoneTime, received: 0 });
      });
    },
    setAside: (refusal) =>
      store.write((transaction) => applyReply(transaction, batch, { refused: [refusal], early: [] })),
    postpone: () =>
      store.write(async (transaction) => {
        const items = (await filterUnedited(transaction, batch)).map(({ item }) => item);
        transaction.put(
          syncQueue,
          items.map((item) => ({ ...item, attempts: item.attempts + 1 })),
        );
      }),
  };
}
