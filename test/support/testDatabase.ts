import { randomBytes } from 'node:crypto';
import { config } from 'dotenv';
import { Client } from 'pg';

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function runSql<Row>(url: string, sql: string, values?: unknown[]): Promise<Row[]> {
  const client = new Client({ connectionString: url, connectionTimeoutMillis: 20_000 });
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own, on the server at DATABASE_URL. Rejects with a message of one line. */
export async function createTestDatabase(): Promise<TestDatabase> {
  config({ quiet: true });
  const serverUrl = process.env.DATABASE_URL;
  if (!serverUrl)
    throw new Error('Set DATABASE_URL to a PostgreSQL server where tests may create databases.');

  const name = `health_test_${randomBytes(6).toString('hex')}`;
  await runSql(serverUrl, `create database ${name} template template0 encoding 'UTF8'`).catch(
    ({ message, code }) => {
      throw new Error(`Cannot create a test database on the server at DATABASE_URL: ${message || code}`);
    },
  );
  return {
    name,
    url: serverUrl.replace(/^([^/]*\/\/[^/?]*)[^?]*/, `$1/${name}`),
    async drop() {
      // "with (force)" fails for a role that may not end an autovacuum worker, which a plain drop cancels.
      const own = 'from pg_stat_activity where datname = $1 and usename = current_user';
      await runSql(serverUrl, `select pg_terminate_backend(pid) ${own}`, [name]);
      await runSql(serverUrl, `drop database ${name}`);
    },
  };
}
