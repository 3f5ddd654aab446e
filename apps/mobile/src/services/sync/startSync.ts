import { createEngine, type EngineStatus } from '@health/sync/engine/engine';
import { exchange } from '@health/sync/engine/exchange';
import { MAX_BATCH_RECORDS } from '@health/sync/remote/remoteStore';
import { Q } from '@nozbe/watermelondb';
import { action, observable, reaction, when } from 'mobx';
import type { Transaction } from '../../data/store/store';
import { getSyncState } from '../../data/store/syncState';
import { refusals, syncQueue, syncStates } from '../../data/store/systemTables';
import { storeReplica } from '../../data/sync/storeReplica';
import { countRefused, countWaiting } from '../../data/sync/syncQueries';
import { adoptUnreadRecords } from '../../data/sync/unreadRecords';
import type { AccountContext } from '../account/context';
import type { SyncPorts } from './ports';

export interface SyncService {
  /** Observable. */
  readonly status: EngineStatus;
  /** Never rejects, and stops waiting soon if the server is silent. */
  syncNow(): Promise<void>;
  retryRefused(): Promise<void>;
  /** Tries briefly, before signing out. Gives how many changes are still on this phone alone. */
  sendLastChanges(): Promise<number>;
  /** The account was made just now, so there is no history to wait for. */
  markAccountNew(): Promise<void>;
}

const PATIENCE_MS = 8000;
const SIGN_OUT_PATIENCE_MS = 3000;

/** Gives the last id that it moved. */
async function requeueRefused(transaction: Transaction, after: string): Promise<string | undefined> {
  const refused = await transaction.list(
    refusals,
    Q.where('id', Q.gt(after)),
    Q.sortBy('id'),
    Q.take(MAX_BATCH_RECORDS),
  );
  transaction.drop(
    refusals,
    refused.map(({ id }) => id),
  );
  transaction.put(
    syncQueue,
    refused.map(({ reason, message, ...item }) => ({ ...item, attempts: 0 })),
  );
  return refused.at(-1)?.id;
}

export function startSync({ uid, store, deletes, ports, onClose }: AccountContext<SyncPorts>): SyncService {
  const replica = storeReplica(store, () => ports.clock.now());
  const remote = ports.remoteStoreOf(uid);
  const status = observable.box<EngineStatus>({ syncing: false }, { deep: false });
  const engine = createEngine({
    round: (signal) => exchange(replica, remote, signal),
    isOnline: () => ports.online.get(),
    shouldPoll: () => ports.inForeground.get(),
    onStatus: action((next: EngineStatus) => status.set(next)),
    reportError: ports.reportError,
  });

  async function syncNow(): Promise<void> {
    engine.syncNow();
    let seen: EngineStatus | undefined;
    while (status.get().syncing && status.get() !== seen) {
      seen = status.get();
      await Promise.allSettled([when(() => status.get() !== seen, { timeout: PATIENCE_MS })]);
    }
  }

  async function requeueAllRefused(after = ''): Promise<void> {
    const last = await store.write((transaction) => requeueRefused(transaction, after));
    if (last) await requeueAllRefused(last);
  }

  const stopWatching = [
    store.subscribe((changed) => {
      if (!changed.has(syncQueue.name)) return;
      replica.hasWaiting().then((waiting) => waiting && engine.nudge(), ports.reportError);
    }),
    reaction(
      () => ports.online.get(),
      (online) => (online ? engine.syncNow() : engine.interrupt()),
    ),
    reaction(
      () => ports.inForeground.get(),
      (inForeground) => inForeground && engine.syncNow(),
    ),
  ];

  // Either the app or the server may have been updated since the last start.
  const reconsidered = adoptUnreadRecords(store)
    .then(() => requeueAllRefused())
    .catch(ports.reportError);
  engine.syncNow();

  onClose(async () => {
    stopWatching.forEach((stop) => stop());
    await Promise.all([engine.stop(), reconsidered]);
  });

  return {
    get status() {
      return status.get();
    },
    syncNow,
    retryRefused: () => requeueAllRefused().then(() => syncNow()),
    async sendLastChanges() {
      await deletes.commitAll();
      if (await replica.hasWaiting()) {
        engine.syncNow();
        await Promise.allSettled([when(() => !status.get().syncing, { timeout: SIGN_OUT_PATIENCE_MS })]);
      }
      return (await countWaiting(store)) + (await countRefused(store));
    },
    markAccountNew: () =>
      store.write(async (transaction) =>
        transaction.put(syncStates, [{ ...(await getSyncState(transaction)), caughtUpOnce: true }]),
      ),
  };
}
