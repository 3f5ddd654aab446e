import type { AppSchema, DatabaseAdapter, RawRecord } from '@nozbe/watermelondb';
import encodeBatch from '@nozbe/watermelondb/adapters/sqlite/encodeBatch';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import type { SerialSql } from './serialSql';
import type { SqlRow, SqlStatement } from './sql';

function answer<Value>(callback: ResultCallback<Value>, work: Promise<Value>): void {
  work.then(
    (value) => callback({ value }),
    (error: unknown) => callback({ error: error as Error }),
  );
}

const idsOf = (rows: SqlRow[]): string[] => rows.map(({ id }) => id as string);

const refused = (operation: string): Promise<never> =>
  Promise.reject(new Error(`The app does not allow ${operation}`));

/** WatermelonDB over our SQL port, so that phones, the browser and tests share one storage path. */
export function watermelonAdapter(sql: SerialSql, schema: AppSchema, dbName: string): DatabaseAdapter {
  const records = (statement: SqlStatement): Promise<RawRecord[]> =>
    sql.all(statement) as Promise<unknown> as Promise<RawRecord[]>;
  return {
    schema,
    dbName,
    find: (table, id, callback) =>
      answer(
        callback,
        records([`select * from "${table}" where id = ?`, [id]]).then(([record]) => record),
      ),
    query: (query, callback) => answer(callback, records(encodeQuery(query))),
    queryIds: (query, callback) => answer(callback, sql.all(encodeQuery(query)).then(idsOf)),
    unsafeQueryRaw: (query, callback) => answer(callback, sql.all(encodeQuery(query))),
    count: (query, callback) =>
      answer(
        callback,
        sql.all(encodeQuery(query, true)).then(([row]) => Number(row?.count)),
      ),
    batch: (operations, callback) =>
      answer(
        callback,
        sql.transaction(
          encodeBatch(operations, schema).flatMap(([, , text, argLists]) =>
            argLists.map((args): SqlStatement => [text, args]),
          ),
        ),
      ),
    unsafeExecute: (work, callback) =>
      answer(callback, 'sqls' in work ? sql.transaction(work.sqls as SqlStatement[]) : refused('scripts')),
    getLocal: (key, callback) =>
      answer(
        callback,
        sql
          .all(['select value from local_storage where key = ?', [key]])
          .then(([row]) => row?.value as string | undefined),
      ),
    setLocal: (key, value, callback) =>
      answer(
        callback,
        sql.transaction([['replace into local_storage (key, value) values (?, ?)', [key, value]]]),
      ),
    removeLocal: (key, callback) =>
      answer(callback, sql.transaction([['delete from local_storage where key = ?', [key]]])),
    unsafeResetDatabase: (callback) => answer(callback, refused('resetting the database')),
    // The app keeps its own queue, so what only synchronize() calls is refused.
    getDeletedRecords: (_table, callback) => answer(callback, refused('synchronize()')),
    destroyDeletedRecords: (_table, _ids, callback) => answer(callback, refused('synchronize()')),
    unsafeLoadFromSync: (_id, callback) => answer(callback, refused('synchronize()')),
    provideSyncJson: (_id, _json, callback) => answer(callback, refused('synchronize()')),
  };
}
