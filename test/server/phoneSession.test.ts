import { once } from 'node:events';
import { createServer } from 'node:http';
import { createWeight } from '@health/dev/sync/sampleRecords';
import { measurements } from '@health/domain/readings/measurement';
import { countWaiting } from '@health/mobile/src/data/sync/syncQueries';
import { databaseNameOf } from '@health/mobile/src/services/account/context';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { adultAnswers } from '../support/testPhone';
import { POLL_OPTIONS, startTestServer } from '../support/testServer';
import { createTestApp } from '../support/testServerApp';
import { createApiClient, createCredentials, PASSWORD } from '../support/testServerClient';

const server = await startTestServer();

let app, credentials, account;
beforeEach(async () => {
  app = createTestApp(server);
  credentials = createCredentials();
  account = await app.signUp(credentials);
  await account.sync.syncNow();
});

const saveWeights = ({ store }, ids: string[]) =>
  store.write((transaction) =>
    transaction.save(
      measurements,
      ids.map((id) => createWeight(id)),
    ),
  );

async function listServerIds(userCredentials) {
  const user = await server.signIn(userCredentials);
  return (await user.sendRequest('GET', '/measurements')).body.items.map(({ id }) => id);
}

const waitUntilSignedOut = (ended: string) =>
  expect.poll(() => app.getSession().state.ended, POLL_OPTIONS).toBe(ended);

/** Restarts the app against a stub HTTP server. */
async function restartWithStubServer(handleRequest) {
  const stubServer = createServer(handleRequest);
  await once(stubServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => stubServer.close().closeAllConnections());
  const client = createApiClient(`http://127.0.0.1:${stubServer.address().port}`);
  return app.restartApp(client.createBackend('Phone', app.secureStorage));
}

test('a cached session opens offline', async () => {
  await saveWeights(account, ['a']);
  app.setOnline(false);
  expect(await (await app.restartApp()).store.count(measurements)).toBe(1);
});

test('the app starts and saves while the server accepts connections and never answers', async () => {
  const restartedAccount = await restartWithStubServer(() => undefined);
  await saveWeights(restartedAccount, ['a']);
  expect(await countWaiting(restartedAccount.store)).toBe(1);
  expect(restartedAccount.sync.status).toEqual({ syncing: true });
});

test('a 410 from a proxy does not wipe the phone', async () => {
  await saveWeights(account, ['a']);
  const restartedAccount = await restartWithStubServer((_request, response) => response.writeHead(410).end());
  await expect.poll(() => restartedAccount.sync.status.problem, POLL_OPTIONS).toBe('unreachable');
  expect(await restartedAccount.store.count(measurements)).toBe(1);
});

test.each(['<html>Sign in to Wi-Fi</html>', '{}'])(
  'a 200 with the body %s does not empty the queue',
  async (body) => {
    const restartedAccount = await restartWithStubServer((_request, response) => response.end(body));
    await saveWeights(restartedAccount, ['a']);
    await restartedAccount.sync.syncNow();
    await restartedAccount.sync.syncNow();
    expect(await countWaiting(restartedAccount.store)).toBe(1);
  },
);

test('a database from a newer version fails the start-up with that reason', async () => {
  const connection = await app.ports.databases.open(databaseNameOf(account.uid));
  await account.close();
  await connection.exec('pragma user_version = 1000');
  await connection.close();
  await app.restartApp();
  expect(app.getSession().state).toEqual({ status: 'failed', reason: 'newerVersion' });
});

test('a sign-out made offline revokes the token when the network returns', async () => {
  const otherPhone = await server.signIn(credentials);
  app.setOnline(false);
  await app.restartApp(
    createApiClient(`${server.url}/unreachable`).createBackend('Phone', app.secureStorage),
  );
  await app.getSession().signOut();
  const countPhones = async () => (await otherPhone.sendRequest('GET', '/phones')).body.items.length;
  expect(await countPhones()).toBe(2);

  await app.restartApp();
  app.setOnline(true);
  await expect.poll(countPhones, POLL_OPTIONS).toBe(1);
});

describe('after a 403 with three unsent readings', () => {
  beforeEach(async () => {
    app.setOnline(false);
    await saveWeights(account, ['a', 'b', 'c']);
    await restartWithStubServer((_request, response) => response.writeHead(403).end());
    app.setOnline(true);
    await waitUntilSignedOut('forbidden');
    await app.restartApp();
  });

  test('signing in again uploads them', async () => {
    await (await app.signIn(credentials)).sync.syncNow();
    expect(await listServerIds(credentials)).toEqual(['a', 'b', 'c']);
  });

  test('another account neither sees nor uploads them', async () => {
    const otherCredentials = createCredentials();
    const otherAccount = await app.signUp(otherCredentials);
    await otherAccount.sync.syncNow();
    expect(await otherAccount.store.count(measurements)).toBe(0);
    expect(await listServerIds(otherCredentials)).toEqual([]);
  });
});

const deleteFromOtherPhone = async () =>
  (await server.signIn(credentials)).sendRequest('DELETE', '', { password: PASSWORD });

describe.each([
  { origin: 'this phone', deleteAccount: () => app.getSession().deleteAccount(PASSWORD) },
  { origin: 'another phone', deleteAccount: () => deleteFromOtherPhone().then(() => account.sync.syncNow()) },
])('deleting the account from $origin', ({ deleteAccount }) => {
  const deleteAndWait = () => deleteAccount().then(() => waitUntilSignedOut('accountErased'));

  test('removes the database', async () => {
    expect(app.listDatabaseFiles()).not.toEqual([]);
    await deleteAndWait();
    expect(app.listDatabaseFiles()).toEqual([]);
  });

  test('removes the token', async () => {
    await deleteAndWait();
    expect(JSON.parse(await app.secureStorage.read())).toEqual({ former: [] });
  });

  test('removes exported temporary files', async () => {
    await app.ports.fileExchange.share();
    await app.ports.reportPrinter.offer();
    await deleteAndWait();
    expect(app.temporaryFiles).toEqual(new Set());
  });

  test('cancels scheduled notifications', async () => {
    const { notifier } = app.ports;
    await notifier.requestPermission();
    await account.profile.create(adultAnswers);
    await account.goals.save({
      metric: 'steps',
      direction: 'atLeast',
      period: 'daily',
      target: 8000,
      reminderMinute: 1080,
    });
    await expect.poll(() => notifier.listScheduledIds(), POLL_OPTIONS).not.toEqual([]);
    await deleteAndWait();
    expect(await notifier.listScheduledIds()).toEqual([]);
  });
});

test('a signed-out phone wipes a deleted account at its next contact, and keeps the current one', async () => {
  await app.getSession().signOut();
  const otherAccount = await app.signUp(createCredentials());
  app.setOnline(false);
  await deleteFromOtherPhone();
  app.setOnline(true);
  await expect.poll(() => app.secureStorage.read(), POLL_OPTIONS).not.toContain(account.uid);
  expect(app.listDatabaseFiles().filter((name) => name.endsWith('.db'))).toEqual([
    databaseNameOf(otherAccount.uid),
  ]);
});
