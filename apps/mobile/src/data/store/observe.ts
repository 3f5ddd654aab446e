import type { Table } from '@health/domain/entities/definition';
import type { Reader, Store } from './store';

export interface Observer<Value> {
  next(value: Value): void;
  error(error: unknown): void;
}

function trackingReader(store: Store, tablesRead: Set<string>): Reader {
  const track = <Tracked extends Table>(table: Tracked): Tracked => {
    tablesRead.add(table.name);
    return table;
  };
  return {
    get: (table, id) => store.get(track(table), id),
    getMany: (table, ids) => store.getMany(track(table), ids),
    list: (table, ...clauses) => store.list(track(table), ...clauses),
    count: (table, ...clauses) => store.count(track(table), ...clauses),
    getRecords: (entity, ids) => store.getRecords(track(entity), ids),
  };
}

/** Runs a query now, and again after each commit to a table that it read. Returns the way to stop. */
export function observe<Value>(
  store: Store,
  query: (reader: Reader) => Promise<Value>,
  observer: Observer<Value>,
): () => void {
  const tablesRead = new Set<string>();
  const reader = trackingReader(store, tablesRead);
  const state = { stopped: false, running: false, outdated: true };

  async function refresh(): Promise<void> {
    state.outdated = true;
    if (state.running) return;
    state.running = true;
    while (state.outdated && !state.stopped) {
      state.outdated = false;
      await query(reader).then(
        (value) => state.stopped || observer.next(value),
        (error: unknown) => state.stopped || observer.error(error),
      );
    }
    state.running = false;
  }

  const unsubscribe = store.subscribe((changed) => {
    if ([...changed].some((table) => tablesRead.has(table))) void refresh();
  });
  void refresh();
  return () => {
    state.stopped = true;
    unsubscribe();
  };
}
