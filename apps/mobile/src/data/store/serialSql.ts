import { takeTurns } from '@health/sync/takeTurns';
import type { SqlConnection, SqlRow, SqlStatement } from './sql';

export interface SerialSql {
  all(statement: SqlStatement): Promise<SqlRow[]>;
  /** A plain string is a script of several statements. */
  transaction(steps: readonly (SqlStatement | string)[]): Promise<void>;
  close(): Promise<void>;
}

/** Runs one thing at a time, so that a read never sees half of a transaction. */
export function serialSql(connection: SqlConnection): SerialSql {
  const inTurn = takeTurns();
  return {
    all: (statement) => inTurn(() => connection.all(statement)),
    transaction: (steps) =>
      inTurn(async () => {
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
    close: () => inTurn(() => connection.close()),
  };
}
