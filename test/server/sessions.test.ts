import { createHash } from 'node:crypto';
import { SESSION_IDLE_MS } from '@health/server/accounts/sessions';
import { openDatabase } from '@health/server/db/database';
import { sweep } from '@health/server/db/sweep';
import { expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createCredentials } from '../support/testServerClient';

const server = await startTestServer();

test('a password is stored as an argon2id hash', async () => {
  const { uid } = await server.signUp();
  const rows = await server.runSql('select password_hash from users where user_id = $1', [uid]);
  expect(rows).toEqual([{ password_hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/) }]);
});

test('a token is stored as its SHA-256 hash', async () => {
  const { uid, token } = await server.signUp();
  const rows = await server.runSql('select token_hash from tokens where user_id = $1', [uid]);
  expect(rows).toEqual([{ token_hash: createHash('sha256').update(token).digest() }]);
});

test('a password matches in either Unicode normal form', async () => {
  const { email } = createCredentials();
  const password = 'crème brûlée';
  await server.sendRequest('POST', '/auth/sign-up', { email, password: password.normalize('NFC') });
  const { status } = await server.sendRequest('POST', '/auth/sign-in', {
    email,
    password: password.normalize('NFD'),
  });
  expect(status).toBe(200);
});

test('a session expires when idle', async () => {
  const user = await server.signUp();
  server.clock.advance(SESSION_IDLE_MS);
  expect((await user.sendRequest('GET', '/changes')).status).toBe(401);
});

test('a session renews with use', async () => {
  const user = await server.signUp();
  for (let i = 0; i < 3; i++) {
    server.clock.advance(SESSION_IDLE_MS - 1);
    expect((await user.sendRequest('GET', '/changes')).status).toBe(200);
  }
});

test('the list of phones omits expired sessions', async () => {
  const { credentials } = await server.signUp();
  server.clock.advance(SESSION_IDLE_MS);
  const user = await server.signIn(credentials);
  expect((await user.sendRequest('GET', '/phones')).body.items).toMatchObject([{ current: true }]);
});

test('the sweep deletes expired tokens and keeps valid ones', async () => {
  const database = openDatabase(server.database.url);
  onTestFinished(() => database.close());
  await server.signUp();
  server.clock.advance(SESSION_IDLE_MS);
  const { uid } = await server.signUp();
  await sweep(database, server.clock.now());
  expect(await server.runSql('select user_id from tokens')).toEqual([{ user_id: uid }]);
});
