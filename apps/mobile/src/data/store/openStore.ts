import type { Table } from '@health/domain/entities/definition';
import { fail, type Result, succeed } from '@health/domain/result';
import { type AppSchema, Database, Model } from '@nozbe/watermelondb';
import { migrate, type OpenFailure } from './migrate';
import { createReader } from './reader';
import { migrations, toAppSchema } from './schema';
import { type SerialSql, createSerialSql } from './serialSql';
import type { Databases, SqlStatement } from './sql';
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

const isStorageFull = (error: unknown): boolean => /disk is full|no space left/i.test(String(error));

async function connect(
  { databases, name }: StoreOptions,
  schema: AppSchema,
): Promise<Result<SerialSql, OpenFailure>> {
  let sql: SerialSql | undefined;
  try {
    const connection = await databases.open(name);
    sql = createSerialSql(connection);
    await connection.exec('pragma journal_mode = wal; pragma synchronous = full');
    const migrated = await migrate(sql, schema, migrations);
    if (migrated.ok) return succeed(sql);
    await sql.close();
    return migrated;
  } catch (error) {
    await Promise.allSettled([sql?.close()]);
    if (isStorageFull(error)) return fail('storageFull');
    throw error;
  }
}

export async function openStore(options: StoreOptions): Promise<Result<Store, OpenFailure>> {
  const schema = toAppSchema(options.tables);
  const connected = await connect(options, schema);
  if (!connected.ok) return connected;

  const sql = connected.value;
  const database = new Database({
    adapter: watermelonAdapter(sql, schema, options.name),
    modelClasses: options.tables.map(modelClassOf),
  });
  const reader = createReader(database, sql);
  const listeners = new Set<(changed: ReadonlySet<string>) => void>();
  const node = options.randomId().slice(-6);
  let queuedAt = 0;
  let synchronousMode = 'full';

  async function commitStatements(statements: SqlStatement[], isRecomputable: boolean): Promise<void> {
    const requiredMode = isRecomputable ? 'normal' : 'full';
    if (requiredMode !== synchronousMode) await sql.all([`pragma synchronous = ${requiredMode}`, []]);
    synchronousMode = requiredMode;
    await database.adapter.unsafeExecute({ sqls: statements });
  }

  return succeed<Store>({
    ...reader,
    async write(work, { isRecomputable = false } = {}) {
      const committed = await database.write(async () => {
        const phoneTime = options.now();
        queuedAt = Math.max(phoneTime, queuedAt + 1);
        const { transaction, prepare } = beginTransaction(reader, { phoneTime, node, queuedAt });
        const value = await work(transaction);
        const { statements, changedTables } = await prepare();
        if (statements.length > 0) await commitStatements(statements, isRecomputable);
        return { value, changedTables };
      });
      // Outside the writer, because WatermelonDB delays by a timer any write that starts while another is running.
      if (committed.changedTables.size > 0)
        listeners.forEach((listener) => listener(committed.changedTables));
      return committed.value;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => database.write(() => sql.close()),
  });
}
