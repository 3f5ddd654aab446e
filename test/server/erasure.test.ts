import { createHash } from 'node:crypto';
import { createWeightRecord } from '@health/dev/sync/sampleRecords';
import { expect, test } from 'vitest';
import { readResetCode, startTestServer } from '../support/testServer';
import { PASSWORD } from '../support/testServerClient';
import { blockPushCommits, waitUntilQueryBlocked } from './locks';

const server = await startTestServer();

/** Searches every column of every table for the uid, the email and the email's hash. */
async function listTablesMentioning({ uid, credentials: { email } }) {
  const patterns = [uid, email, createHash('sha256').update(email).digest('hex')].map((text) => `%${text}%`);
  const tables = await server.runSql(
    `select tablename from pg_tables where schemaname = 'public' order by 1`,
  );
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await server.runSql(`select true from ${tablename} as t where t::text like any($1)`, [
      patterns,
    ]);
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

test('deleting an account leaves only its token hashes', async () => {
  const user = await server.signUp();
  await user.remote.push({ records: [createWeightRecord('a')] });
  await server.sendRequest('POST', '/auth/request-reset', user.credentials);
  await readResetCode(server.mailbox, user.credentials.email);
  const expectedTables = ['attempts', 'emails', 'records', 'resets', 'sessions', 'tokens', 'users', 'writes'];
  expect(await listTablesMentioning(user)).toEqual(expectedTables);

  await user.sendRequest('DELETE', '', { password: PASSWORD });
  expect(await listTablesMentioning(user)).toEqual(['tokens']);
});

test('deleting an account leaves other accounts intact', async () => {
  const [user, otherUser] = [await server.signUp(), await server.signUp()];
  await otherUser.remote.push({ records: [createWeightRecord('a')] });
  await user.sendRequest('DELETE', '', { password: PASSWORD });
  expect((await otherUser.sendRequest('GET', '/measurements')).body.items).toHaveLength(1);
});

test('deleting an account logs its uid, for erasing it again after a restore', async () => {
  const user = await server.signUp();
  await user.sendRequest('DELETE', '', { password: PASSWORD });
  expect(server.logLines.map((line) => JSON.parse(line).erasedUid)).toContain(user.uid);
});

test('a push that commits during the deletion is erased too', async () => {
  const user = await server.signUp();
  const unblock = await blockPushCommits(server.database);
  const push = user.remote.push({ records: [createWeightRecord('a')] });
  await waitUntilQueryBlocked(server.database, 'insert into writes');
  const deletion = user.sendRequest('DELETE', '', { password: PASSWORD });
  await waitUntilQueryBlocked(server.database, 'delete from users');
  await unblock();

  expect([(await push).ok, (await deletion).status]).toEqual([true, 204]);
  expect(await listTablesMentioning(user)).toEqual(['tokens']);
});

test('a push that was authenticated before the deletion committed stores nothing', async () => {
  const user = await server.signUp();
  const unblock = await blockPushCommits(server.database);
  const deletion = user.sendRequest('DELETE', '', { password: PASSWORD });
  await waitUntilQueryBlocked(server.database, 'delete from users');
  const push = user.sendRequest('POST', '/changes', { records: [createWeightRecord('a')] });
  await waitUntilQueryBlocked(server.database, 'for update');
  await unblock();

  expect([(await deletion).status, (await push).status]).toEqual([204, 410]);
  expect(await listTablesMentioning(user)).toEqual(['tokens']);
});

test('a deleted record keeps no values', async () => {
  const user = await server.signUp();
  await user.remote.push({ records: [createWeightRecord('a')] });
  await user.sendRequest('DELETE', '/measurements/a');
  expect(await server.runSql('select data from records where user_id = $1', [user.uid])).toEqual([
    { data: null },
  ]);
});
