import type { Entity, Identified, LocalTable, Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { SyncRecord } from '@health/sync/records/record';
import type { Author } from '@health/sync/records/stamp';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import type { SyncQueueItem } from './systemTables';

/** Clauses may name `id` and a table's indexed columns. */
export interface Reader {
  get<Value extends Identified>(table: Table<Value>, id: string): Promise<Value | undefined>;
  getMany<Value extends Identified>(table: Table<Value>, ids: readonly string[]): Promise<Value[]>;
  list<Value extends Identified>(table: Table<Value>, ...clauses: Clause[]): Promise<Value[]>;
  count(table: Table, ...clauses: Clause[]): Promise<number>;
  /** Versions as sync sees them: with stamps, tombstones and hidden records. */
  getRecords(entity: Entity, ids: readonly string[]): Promise<SyncRecord[]>;
}

/** Collects changes that commit together. Its reads see what was committed before it began. */
export interface Transaction extends Reader {
  /** An automatic write loses to any user's edit, and every write loses to a delete. */
  save<Value extends Identified>(entity: Entity<Value>, values: readonly Value[], author?: Author): void;
  /** An automatic write that leaves alone any id already stored or deleted. */
  saveIfNew<Value extends Identified>(entity: Entity<Value>, values: readonly Value[]): void;
  /** An automatic update that wins over the stored version, even a user's edit, and loses to any later edit. */
  amend<Value extends Identified>(entity: Entity<Value>, values: readonly Value[]): void;
  /** Leaves permanent tombstones. */
  remove(entity: Entity, ids: readonly string[]): void;
  /** Merges versions that came from the server, without queueing them again. */
  receive(entity: Entity, records: readonly SyncRecord[]): void;
  /** Replaces a version whose stamp the server found to be in the future. */
  restamp(entity: Entity, record: SyncRecord): void;
  /** Queues all that the phone holds, for a server that has lost some of it. */
  queueAll(entities: readonly Entity[]): void;
  /** Removes `items` from the sync queue, except those whose record has been written again since. */
  dequeue(items: readonly SyncQueueItem[]): void;
  /** A hidden record is left out of every query and derived value on this phone. */
  setHidden(entity: Entity, ids: readonly string[], hidden: boolean): void;
  put<Value extends Identified>(table: LocalTable<Value>, values: readonly Value[]): void;
  drop(table: LocalTable, ids: readonly string[]): void;
  /** For a change that reaches other days than its own. */
  markStale(source: Table, days: readonly LocalDay[]): void;
}

interface WriteOptions {
  /** Skips the fsync. A power loss may roll the whole commit back, which leaves its days stale. */
  isRecomputable?: boolean;
}

/** One account's database. */
export interface Store extends Reader {
  /** The one write path. Writers take turns, so never start a write inside another. */
  write<Value>(
    work: (transaction: Transaction) => Value | Promise<Value>,
    options?: WriteOptions,
  ): Promise<Value>;
  /** Hears the names of the tables that each commit changed. */
  subscribe(listener: (changed: ReadonlySet<string>) => void): () => void;
  close(): Promise<void>;
}
