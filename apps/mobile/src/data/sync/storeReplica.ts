import { entities } from '@health/domain/entities/registry';
import type { Replica } from '@health/sync/engine/replica';
import type { SyncRecord } from '@health/sync/records/record';
import { Q } from '@nozbe/watermelondb';
import type { Store } from '../store/store';
import { getSyncState } from '../store/syncState';
import { syncQueue, syncStates } from '../store/systemTables';
import { nextOutgoing } from './outgoing';
import { saveProgress } from './saveProgress';
import { canRead, receiveRecords } from './unreadRecords';

export const storeReplica = (store: Store, now: () => number): Replica => ({
  getCursor: async () => (await getSyncState(store)).cursor,
  hasWaiting: async () => (await store.list(syncQueue, Q.take(1))).length > 0,
  nextOutgoing: () => nextOutgoing(store, now),
  receive(page) {
    const contact = { phoneTime: now(), received: page.records.length };
    const commit = (accepts: (record: SyncRecord) => boolean): Promise<void> =>
      store.write(async (transaction) => {
        await receiveRecords(transaction, page.records, accepts);
        await saveProgress(transaction, page, contact);
      });
    // Unpacking every record would slow a restore, so they are examined only once a page has failed.
    return commit(() => true).catch(() => commit(canRead));
  },
  startOver: () =>
    store.write(async (transaction) => {
      transaction.put(syncStates, [{ ...(await getSyncState(transaction)), cursor: undefined }]);
      transaction.queueAll(entities);
    }),
});
