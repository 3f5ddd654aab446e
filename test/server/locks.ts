import { Client } from 'pg';
import { expect, onTestFinished } from 'vitest';
import { runSql, type TestDatabase } from '../support/testDatabase';
import { POLL_OPTIONS } from '../support/testServer';

/** Blocks each push after it has inserted its records and before it commits. Returns a function that unblocks. */
export async function blockPushCommits(database: TestDatabase) {
  const client = new Client({ connectionString: database.url });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table writes in exclusive mode');
  return () => client.query('rollback');
}

export const waitUntilQueryBlocked = (database: TestDatabase, sqlFragment: string) =>
  expect
    .poll(
      () =>
        runSql(
          database.url,
          `select pid from pg_stat_activity where datname = $1 and wait_event_type = 'Lock' and query like $2`,
          [database.name, `%${sqlFragment}%`],
        ),
      POLL_OPTIONS,
    )
    .not.toEqual([]);
