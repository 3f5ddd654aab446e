import type { SqlConnection, SqlRow, SqlStatement } from './sql';

export interface SerialSql {
  all(statement: SqlStatement): Promise<SqlRow[]>;
  /** A plain string is a script of several statements. */
  transaction(steps: readonly (SqlStatement | string)[]): Promise<void>;
  close(): Promise<void>;
}

/** A readers-writer lock on `connection`: reads overlap each other, but never a transaction. */
export function createSerialSql(connection: SqlConnection): SerialSql {
  const pendingReads = new Set<Promise<unknown>>();
  let lastExclusiveTask: Promise<unknown> = Promise.resolve();

  function runExclusively(task: () => Promise<void>): Promise<void> {
    const result = Promise.allSettled([lastExclusiveTask, ...pendingReads]).then(task);
    lastExclusiveTask = Promise.allSettled([result]);
    return result;
  }

  return {
    all(statement) {
      const read = lastExclusiveTask.then(() => connection.all(statement));
      pendingReads.add(read);
      return read.finally(() => pendingReads.delete(read));
    },
    transaction: (steps) =>
      runExclusively(async () => {
        await connection.exec('begin immediate');
        try {
          for (const step of steps)
            await (typeof step === 'string' ? connection.exec(step) : connection.all(step));
          await connection.exec('commit');
        } catch (error) {
          // After a full disk SQLite has already rolled back, and the first error is the one to report.
          await Promise.allSettled([connection.exec('rollback')]);
          throw error;
        }
      }),
    close: () => runExclusively(() => connection.close()),
  };
}
