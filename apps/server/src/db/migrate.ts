import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import { Client } from 'pg';
import { CONNECT_TIMEOUT_MS } from './database';

const quiet = (): void => undefined;

/** A refused connection to a name with several addresses has a code and no message. */
const failWith =
  (problem: string) =>
  ({ message, code }: NodeJS.ErrnoException): never => {
    throw new Error(`${problem}: ${(message || code)?.split('\n')[0]}`);
  };

/** Instances that start together wait for each other's lock. Rejects with a message of one line. */
export async function migrate(connectionString: string): Promise<void> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  client.on('error', quiet);
  try {
    await client.connect().catch(failWith('Cannot reach the database at DATABASE_URL'));
    await runner({
      dbClient: client,
      dir: join(__dirname, '../../migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      advisoryLockMode: 'wait',
      logger: { info: quiet, warn: quiet, error: quiet },
    }).catch(failWith('Cannot migrate the database at DATABASE_URL'));
  } finally {
    await client.end();
  }
}
