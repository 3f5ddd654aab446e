import type { Databases, SqlConnection } from '@health/mobile/src/data/store/sql';
import logger from '@nozbe/watermelondb/utils/common/logger';
import Database from 'libsql';

// WatermelonDB would warn that the writer of a killed process never finishes.
logger.silence();

/** Empty databases from closed storages. Reusing one avoids creating its schema and preparing its statements. */
const databasePool = [];

const acquireDatabase = () =>
  databasePool.pop() ?? { database: new Database(':memory:'), preparedStatements: new Map() };

/** One phone's SQLite database, in memory, with fault injection. It outlives the app processes that open it. */
export function createPhoneStorage() {
  const { database, preparedStatements } = acquireDatabase();
  let processId = 0;
  let pendingKill: { remainingCalls: number; onKill: () => void } | undefined;

  function runStatement([sql, args]) {
    if (!preparedStatements.has(sql)) {
      const statement = database.prepare(sql);
      preparedStatements.set(sql, { statement, returnsRows: statement.columns().length > 0 });
    }
    const { statement, returnsRows } = preparedStatements.get(sql);
    if (returnsRows) return statement.all(args);
    statement.run(args);
    return [];
  }

  function runScript(script: string) {
    if (storage.isDiskFull && script === 'commit') throw new Error('database or disk is full');
    database.exec(script);
  }

  function openConnection(): SqlConnection {
    const ownerId = processId;
    async function callIfAlive(call) {
      if (ownerId === processId && pendingKill && pendingKill.remainingCalls-- === 0) pendingKill.onKill();
      return ownerId === processId ? call() : new Promise(() => undefined);
    }
    return {
      all: (statement) => callIfAlive(() => runStatement(statement)),
      exec: (script) => callIfAlive(() => runScript(script)),
      close: async () => undefined,
    };
  }

  const storage = {
    databases: { open: async () => openConnection() } as Databases,
    isDiskFull: false,
    /** Rolls back the open transaction. Calls on existing connections never return, as in a killed process. */
    abandonConnections() {
      processId++;
      pendingKill = undefined;
      if (database.inTransaction) database.exec('rollback');
    },
    /** Calls `onKill` after `callCount` more SQL calls, before the next one runs. */
    scheduleKill: (callCount: number, onKill: () => void) =>
      void (pendingKill = { remainingCalls: callCount, onKill }),
    /** Deletes every row and returns the database to the pool. */
    close() {
      storage.abandonConnections();
      const tables = runStatement(["select name from sqlite_schema where type = 'table'", []]);
      for (const { name } of tables) runStatement([`delete from "${name}"`, []]);
      databasePool.push({ database, preparedStatements });
    },
  };
  return storage;
}
