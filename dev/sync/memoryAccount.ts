import { entitiesByName } from '@health/domain/entities/registry';
import { fail, type Result } from '@health/domain/result';
import { acceptPush, type WriteRules } from '@health/sync/ledger/acceptPush';
import { EMPTY_HEAD, type Entry, type Head, type Ledger, type Place } from '@health/sync/ledger/ledger';
import { readChanges } from '@health/sync/ledger/readChanges';
import { mergeRecords } from '@health/sync/records/merge';
import { recordKey } from '@health/sync/records/record';
import { MAX_BATCH_RECORDS, type RemoteFailure, type RemoteStore } from '@health/sync/remote/remoteStore';
import { takeTurns } from '@health/sync/takeTurns';

/** One account's records as a JSON tree. */
export interface AccountTree {
  records: Record<string, Entry>;
  writes: Head[];
}

export const emptyTree = (): AccountTree => ({ records: {}, writes: [] });

export const memoryRules = (now: () => number, randomMark: () => string): WriteRules => ({
  entities: entitiesByName,
  merge: mergeRecords,
  now,
  randomMark,
  yieldToEventLoop: () => Promise.resolve(),
  problemOf({ schema }, value) {
    try {
      schema.validateSync(value, { strict: true, disableStackTrace: true });
      return undefined;
    } catch (error) {
      return (error as Error).message;
    }
  },
});

const historyOrder = (first: Place, second: Place): number =>
  second.recency - first.recency || second.seq - first.seq;

function ledgerOf({ records, writes }: AccountTree): Ledger {
  const list = (
    wanted: (entry: Entry) => boolean,
    order: typeof historyOrder,
    limit: number,
  ): Promise<Entry[]> => Promise.resolve(Object.values(records).filter(wanted).sort(order).slice(0, limit));
  return {
    head: writes.at(-1) ?? EMPTY_HEAD,
    hasWrite: ({ seq, mark }) =>
      Promise.resolve(writes.some((write) => write.seq === seq && write.mark === mark)),
    count: () => Promise.resolve(Object.keys(records).length),
    find: (keys) => Promise.resolve(keys.flatMap(({ entity, id }) => records[recordKey(entity, id)] ?? [])),
    listAfter: (seq, limit) =>
      list(
        (entry) => entry.seq > seq,
        (first, second) => first.seq - second.seq,
        limit,
      ),
    listHistoryBefore: (place, limit) => list((entry) => historyOrder(place, entry) < 0, historyOrder, limit),
    append(entries, head) {
      for (const entry of entries) records[recordKey(entry.entity, entry.id)] = entry;
      writes.push(head);
      return Promise.resolve();
    },
  };
}

/** The in-memory RemoteStore. It runs the server's own rules, over the tree in place of PostgreSQL. */
export function memoryRemoteStore(
  tree: AccountTree,
  rules: WriteRules,
  pageSize = MAX_BATCH_RECORDS,
): RemoteStore {
  const inTurn = takeTurns();
  const answer = <Reply>(
    work: (ledger: Ledger) => Promise<Result<Reply, 'historyChanged'>>,
  ): Promise<Result<Reply, RemoteFailure>> =>
    inTurn(() => work(ledgerOf(tree))).then((reply) => (reply.ok ? reply : fail({ reason: reply.failure })));
  return {
    push: (push) =>
      push.records.length > MAX_BATCH_RECORDS
        ? Promise.resolve(fail({ reason: 'tooLarge' }))
        : answer((ledger) => acceptPush(ledger, push, rules)),
    pull: (cursor) => answer((ledger) => readChanges(ledger, { cursor, limit: pageSize, now: rules.now() })),
  };
}
