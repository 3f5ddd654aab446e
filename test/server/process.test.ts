import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { createWeightRecord } from '@health/dev/sync/sampleRecords';
import { migrate } from '@health/server/db/migrate';
import { readSettings } from '@health/server/settings';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase, runSql } from '../support/testDatabase';
import { POLL_OPTIONS, startTestServer } from '../support/testServer';
import { createApiClient } from '../support/testServerClient';
import { spawnServer } from '../support/testServerProcess';
import { blockPushCommits, waitUntilQueryBlocked } from './locks';

const server = await startTestServer();
const DATABASE_URL = server.database.url;

test.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost/health'],
  ['PORT', '70000'],
  ['SMTP_URL', 'user:secret@localhost'],
  ['MAIL_FROM', 'nobody'],
  ['TRUSTED_PROXIES', 'true'],
  ['LOG_LEVEL', 'loud'],
])('an invalid %s is reported by name, without its value', (name, value) => {
  const readInvalidSettings = () => readSettings({ DATABASE_URL, MAIL_FROM: 'a@example.com', [name]: value });
  expect(readInvalidSettings).toThrow(name);
  expect(readInvalidSettings).not.toThrow(value);
});

test('the default settings listen on loopback and trust no proxy', () => {
  expect(readSettings({ DATABASE_URL })).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: undefined,
  });
});

test.each([
  ['is not set', '', /^Set DATABASE_URL .*\n$/],
  [
    'names a missing database',
    DATABASE_URL.replace(server.database.name, `${server.database.name}_missing`),
    /^Cannot reach the database .*\n$/,
  ],
])('the process exits with one line when DATABASE_URL %s', async (_name, url, expectedStderr) => {
  expect(await spawnServer({ DATABASE_URL: url }).exit).toEqual({
    exitCode: 1,
    stderr: expect.stringMatching(expectedStderr),
  });
});

test('concurrent migrations apply each file once', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  await Promise.all([1, 2, 3, 4].map(() => migrate(database.url)));
  const sql = 'select name from migrations order by name';
  expect(await runSql(database.url, sql)).toEqual(await server.runSql(sql));
});

test('SIGTERM lets a push in progress finish before the process exits', async () => {
  const { child, exit, waitUntilListening } = spawnServer({ DATABASE_URL });
  onTestFinished(() => void child.kill('SIGKILL'));
  const client = createApiClient(await waitUntilListening());
  const user = await client.signUp();
  const unblock = await blockPushCommits(server.database);
  const push = user.remote.push({ records: [createWeightRecord('a')] });
  await waitUntilQueryBlocked(server.database, 'insert into writes');

  child.kill('SIGTERM');
  const isListening = () =>
    client.sendRequest('GET', '/health').then(
      () => true,
      () => false,
    );
  await expect.poll(isListening, POLL_OPTIONS).toBe(false);
  await unblock();

  expect((await push).ok).toBe(true);
  expect(await exit).toEqual({ exitCode: 0, stderr: '' });
});

test('a reset code is delivered through SMTP_URL', async () => {
  const messages = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  const SMTP_URL = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  const { mailer } = readSettings({ DATABASE_URL, SMTP_URL, MAIL_FROM: 'health@example.com' });
  const instance = await server.startInstance({ mailer });
  const { email } = (await instance.signUp()).credentials;

  await instance.createBackend().auth.requestReset(email);
  await expect.poll(() => messages, POLL_OPTIONS).toHaveLength(1);
  expect(messages[0]).toContain(`To: ${email}`);
  expect(messages[0]).toMatch(/Your code is \d{8}/);
});

test('without SMTP_URL the client reports that reset is unavailable', async () => {
  const instance = await server.startInstance({ mailer: readSettings({ DATABASE_URL }).mailer });
  const result = await instance.createBackend().auth.requestReset('a@example.com');
  expect(result.failure.message).toMatch(/^Password reset is unavailable/);
});
