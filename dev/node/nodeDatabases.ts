import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Databases, SqlRow } from '@health/mobile/src/data/store/sql';
import Database from 'libsql';

const promised = <Value>(work: () => Value): Promise<Value> => new Promise((resolve) => resolve(work()));

/** SQLite files in a folder, for tests, benchmarks and replay. */
export const nodeDatabases = (folder: string): Databases => ({
  open: (name) =>
    promised(() => {
      const database = new Database(join(folder, name));
      return {
        all: ([sql, args]) =>
          promised(() => {
            const statement = database.prepare(sql);
            if (statement.columns().length > 0) return statement.all(args) as SqlRow[];
            statement.run(args);
            return [];
          }),
        exec: (script) => promised(() => void database.exec(script)),
        close: () => promised(() => void database.close()),
      };
    }),
  async erase(name) {
    await Promise.all(['', '-wal', '-shm'].map((suffix) => rm(join(folder, name + suffix), { force: true })));
  },
});
