import type { Table } from '@health/domain/entities/definition';
import { type Result, succeed } from '@health/domain/result';
import { Database, Model } from '@nozbe/watermelondb';
import { migrate, type OpenFailure } from './migrate';
import { createReader } from './reader';
import { migrations, toAppSchema } from './schema';
import { serialSql } from './serialSql';
import type { Databases } from './sql';
import type { Store } from './store';
import { beginTransaction } from './transaction';
import { watermelonAdapter } from './watermelonAdapter';

export interface StoreOptions {
  name: string;
  tables: readonly Table[];
  databases: Databases;
  now(): number;
  randomId(): string;
}

const modelClassOf = ({ name }: Table): typeof Model =>
  class extends Model {
    static override table = name;
  };

export async function openStore(options: StoreOptions): Promise<Result<Store, OpenFailure>> {
  const connection = await options.databases.open(options.name);
  await connection.exec('pragma journal_mode = wal; pragma synchronous = full');
  const sql = serialSql(connection);
  const schema = toAppSchema(options.tables);
  const migrated = await migrate(sql, schema, migrations);
  if (!migrated.ok) {
    await sql.close();
    return migrated;
  }

  const database = new Database({
    adapter: watermelonAdapter(sql, schema, options.name),
    modelClasses: options.tables.map(modelClassOf),
  });
  const reader = createReader(database);
  const listeners = new Set<(changed: ReadonlySet<string>) => void>();
  const node = options.randomId().slice(-6);
  let lastWriteAt = 0;

  return succeed<Store>({
    ...reader,
    write: (work) =>
      database.write(async () => {
        lastWriteAt = Math.max(options.now(), lastWriteAt + 1);
        const { transaction, prepare } = beginTransaction(reader, { at: lastWriteAt, node });
        const value = await work(transaction);
        const { statements, changedTables } = await prepare();
        if (statements.length > 0) {
          await database.adapter.unsafeExecute({ sqls: statements });
          listeners.forEach((listener) => listener(changedTables));
        }
        return value;
      }),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => database.write(() => sql.close()),
  });
}
