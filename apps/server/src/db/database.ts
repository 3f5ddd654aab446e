import { SECOND_MS } from '@health/domain/time/durations';
import { DatabaseError, Pool, type PoolClient, TypeOverrides, types } from 'pg';

export type Query = <Row = never>(sql: string, values?: unknown[]) => Promise<Row[]>;

export interface Database {
  query: Query;
  transaction<Value>(work: (query: Query) => Promise<Value>): Promise<Value>;
  /** Several reads that see the same moment. */
  snapshot<Value>(work: (query: Query) => Promise<Value>): Promise<Value>;
  close(): Promise<void>;
}

/** The database is down, restarting or overloaded, so the same request may work later. */
export class DatabaseUnavailable extends Error {
  override name = 'DatabaseUnavailable';
}

export const CONNECT_TIMEOUT_MS = 10 * SECOND_MS;
const STATEMENT_TIMEOUT_MS = 50 * SECOND_MS;
// SQLSTATE classes: connection, rollback, resources, object not ready and operator intervention.
const PASSING_FAULT = /^(08|40|53|55|57)/;

function rethrow(error: unknown): never {
  if (error instanceof DatabaseError && !PASSING_FAULT.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailable('The database is unavailable', { cause: error });
}

const queryOn =
  (client: Pool | PoolClient): Query =>
  async <Row>(sql: string, values?: unknown[]) =>
    (await client.query(sql, values).catch(rethrow)).rows as Row[];

export function openDatabase(connectionString: string): Database {
  const typeParsers = new TypeOverrides();
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: typeParsers,
    keepAlive: true,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: STATEMENT_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // A frozen server must not hold a user's lock for ever.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });
  // Unheard, a lost connection would end the process. The query that needed it reports it instead.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  async function within<Value>(begin: string, work: (query: Query) => Promise<Value>): Promise<Value> {
    const client = await pool.connect().catch(rethrow);
    const query = queryOn(client);
    try {
      await query(begin);
      const value = await work(query);
      await query('commit');
      client.release();
      return value;
    } catch (error) {
      const [rollback] = await Promise.allSettled([query('rollback')]);
      client.release(rollback.status === 'rejected');
      throw error;
    }
  }

  return {
    query: queryOn(pool),
    transaction: (work) => within('begin', work),
    snapshot: (work) => within('begin isolation level repeatable read read only', work),
    close: () => pool.end(),
  };
}
