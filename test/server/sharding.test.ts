import { createMailbox } from '@health/dev/sync/mailbox';
import { createWeight, createWeightRecord } from '@health/dev/sync/sampleRecords';
import { DAY_MS } from '@health/domain/time/durations';
import { buildServer } from '@health/server/buildServer';
import { openDatabase } from '@health/server/db/database';
import { createAccountQueue } from '@health/server/http/accountQueue';
import { defaultLimits } from '@health/server/limits';
import { expect, onTestFinished, test } from 'vitest';
import { adultAnswers } from '../support/testPhone';
import { readResetCode, startTestServer } from '../support/testServer';
import { createApiClient, PASSWORD } from '../support/testServerClient';

const server = await startTestServer();

// These two tables are read before the user is known. Every other table is sharded by user_id.
const LOOKUP_SHARD_KEYS = { emails: 'email', attempts: 'subject' };
const getShardKey = (table: string) => LOOKUP_SHARD_KEYS[table] ?? 'user_id';

const tableNames = (
  await server.runSql(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'migrations'`,
  )
).map(({ tablename }) => tablename);

test.each(tableNames)('every index of %s starts with its shard key', async (table) => {
  const indexes = await server.runSql(
    'select distinct pg_get_indexdef(indexrelid, 1, true) as "firstColumn" from pg_index where indrelid = $1::regclass',
    [table],
  );
  expect(indexes).toEqual([{ firstColumn: getShardKey(table) }]);
});

test('every foreign key starts with user_id on both sides', async () => {
  const foreignKeys = await server.runSql(
    `select pg_get_constraintdef(oid) as sql from pg_constraint where contype = 'f'`,
  );
  expect(foreignKeys).not.toEqual([]);
  for (const { sql } of foreignKeys)
    expect(sql).toMatch(/^FOREIGN KEY \(user_id\b.*REFERENCES \w+\(user_id\b/);
});

test('no application table uses a sequence', async () => {
  expect(await server.runSql('select sequencename from pg_sequences')).toEqual([
    { sequencename: 'migrations_id_seq' },
  ]);
});

async function callEveryKindOfRoute(client, mailbox) {
  const { credentials } = await client.signUp();
  const { ticket } = (await client.sendRequest('POST', '/auth/request-reset', credentials)).body;
  const code = await readResetCode(mailbox, credentials.email);
  await client.sendRequest('POST', '/auth/reset-password', { ...credentials, ticket, code });
  const user = await client.signIn(credentials);
  server.clock.advance(DAY_MS);
  const { cursor } = (await user.remote.push({ records: [createWeightRecord('a')] })).value;
  const range = 'from=2026-06-10&until=2026-06-11';
  const profile = { ...adultAnswers, disclaimerAcceptedAt: 0, backgroundSync: false, backgroundGps: false };
  for (const [method, path, body] of [
    ['PUT', '/profiles/profile', profile],
    ['PUT', '/measurements/b', createWeight('b')],
    ['PATCH', '/measurements/b', { value: 71 }],
    ['GET', '/measurements/b'],
    ['GET', `/measurements?${range}`],
    ['DELETE', '/measurements/b'],
    ['GET', '/changes'],
    ['GET', `/changes?cursor=${cursor}`],
    ['GET', `/dailySummaries?${range}`],
    ['GET', `/insights?${range}`],
    ['GET', '/phones'],
    ['DELETE', '/phones/a'],
    ['PUT', '/password', { password: PASSWORD, newPassword: PASSWORD }],
    ['DELETE', '', { password: PASSWORD }],
  ]) {
    expect((await user.sendRequest(method, path, body)).status, path).toBeLessThan(300);
  }
}

/** Returns the statements that the routes ran for two users, grouped by transaction. */
async function recordTransactions() {
  const transactions = [];
  function wrapQuery(query) {
    const statements = [];
    transactions.push(statements);
    return (sql, values = []) => {
      statements.push({ sql: sql.replace(/\s+/g, ' '), values });
      return query(sql, values);
    };
  }

  const pool = openDatabase(server.database.url);
  const database = {
    ...pool,
    query: (sql, values) => wrapQuery(pool.query)(sql, values),
    transaction: (work) => pool.transaction((query) => work(wrapQuery(query))),
    snapshot: (work) => pool.snapshot((query) => work(wrapQuery(query))),
  };
  const mailer = createMailbox();
  const app = await buildServer({
    database,
    accountQueue: createAccountQueue(defaultLimits.queuedRequestsPerAccount),
    mailer,
    limits: defaultLimits,
    now: server.clock.now,
    log: { level: 'error' },
  });
  onTestFinished(() => app.close().then(pool.close));
  const client = createApiClient(await app.listen({ host: '127.0.0.1', port: 0 }));
  await Promise.all([callEveryKindOfRoute(client, mailer), callEveryKindOfRoute(client, mailer)]);
  return transactions;
}

test('every table access in a request is restricted to the shard key in $1', async () => {
  const accessedTables = new Set();
  const tableAccess = new RegExp(`(?:from|update|into) (${tableNames.join('|')})\\b`, 'g');
  for (const { sql } of (await recordTransactions()).flat()) {
    for (const match of sql.matchAll(tableAccess)) {
      const [, table] = match;
      const key = getShardKey(table);
      const insertsKey = String.raw`into \w+ \(${key},[^)]*\) (values \(\$1|select \$1|select ${key}),`;
      const filtersByKey = String.raw`(from|update) ((?! where ).)* where ${key} = \$1\b`;
      expect(sql.slice(match.index)).toMatch(new RegExp(`^(${insertsKey}|${filtersByKey})`));
      accessedTables.add(table);
    }
    expect(sql).not.toMatch(/ join \w+ (?!using \(user_id\b)/);
  }
  expect(accessedTables).toEqual(new Set(tableNames));
});

test('no transaction involves two users', async () => {
  const isUid = (value) => /^[0-9a-f-]{36}$/.test(value);
  const userCounts = (await recordTransactions()).map(
    (statements) => new Set(statements.flatMap(({ values }) => values.filter(isUid))).size,
  );
  expect(Math.max(...userCounts)).toBe(1);
});
