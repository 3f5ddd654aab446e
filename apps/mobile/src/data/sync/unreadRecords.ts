import { entitiesByName } from '@health/domain/entities/registry';
import { groupBy } from '@health/domain/lists';
import { mergeRecords } from '@health/sync/records/merge';
import { isReadable, recordKey, type SyncRecord } from '@health/sync/records/record';
import { Q } from '@nozbe/watermelondb';
import type { Store, Transaction } from '../store/store';
import { unreadRecords } from '../store/systemTables';

const ADOPTED_AT_ONCE = 500;

const keyOf = ({ entity, id }: SyncRecord): string => recordKey(entity, id);

export function canRead({ entity: name, data }: SyncRecord): boolean {
  const entity = entitiesByName.get(name);
  return entity !== undefined && (data === null || isReadable(entity, data));
}

/** Merges the records that pass `accepts`, and keeps the rest for a later version of the app. */
export async function receiveRecords(
  transaction: Transaction,
  records: readonly SyncRecord[],
  accepts: (record: SyncRecord) => boolean,
): Promise<void> {
  const groups = groupBy(records, (record) =>
    accepts(record) ? entitiesByName.get(record.entity) : undefined,
  );
  for (const [entity, group] of groups) if (entity) transaction.receive(entity, group);

  const unread = groups.get(undefined) ?? [];
  const held = new Map(
    (await transaction.getMany(unreadRecords, unread.map(keyOf))).map((kept) => [kept.id, kept.record]),
  );
  transaction.put(
    unreadRecords,
    unread.map((record) => {
      const before = held.get(keyOf(record));
      // The server's union of packed data keeps the stamp that it had.
      return {
        id: keyOf(record),
        record: before?.stamp === record.stamp ? record : mergeRecords(before, record, {}),
      };
    }),
  );
}

/** After an update, takes in what an earlier version could only keep. */
export async function adoptUnreadRecords(store: Store): Promise<void> {
  const known = Q.where('entity', Q.oneOf([...entitiesByName.keys()]));
  let after: string | undefined = '';
  while (after !== undefined) {
    const rest = Q.where('id', Q.gt(after));
    after = await store.write(async (transaction): Promise<string | undefined> => {
      const kept = await transaction.list(
        unreadRecords,
        known,
        rest,
        Q.sortBy('id'),
        Q.take(ADOPTED_AT_ONCE),
      );
      const readable = kept.map(({ record }) => record).filter(canRead);
      await receiveRecords(transaction, readable, () => true);
      transaction.drop(unreadRecords, readable.map(keyOf));
      return kept.at(-1)?.id;
    });
  }
}
