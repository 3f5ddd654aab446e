import { createWeight } from '@health/dev/sync/sampleRecords';
import { syncUntilIdle } from '@health/dev/sync/syncUntilIdle';
import { measurements } from '@health/domain/readings/measurement';
import { storeReplica } from '@health/mobile/src/data/sync/storeReplica';
import { exchange } from '@health/sync/engine/exchange';
import { Client } from 'pg';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase, runSql } from '../support/testDatabase';
import { openTestContext, testPorts } from '../support/testPhone';
import { POLL_OPTIONS } from '../support/testServer';
import { createApiClient } from '../support/testServerClient';
import { spawnServer } from '../support/testServerProcess';
import { startRelay } from '../support/testServerRelay';
import { blockPushCommits, waitUntilQueryBlocked } from './locks';

// More than one batch.
const RECORD_COUNT = 1200;

const database = await createTestDatabase();
const { host, port, user: databaseUser, password } = new Client({ connectionString: database.url });
const relay = await startRelay(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
const userInfo = [databaseUser, password ?? ''].map(encodeURIComponent).join(':');
const DATABASE_URL = `postgres://${userInfo}@127.0.0.1:${relay.port}/${database.name}`;

async function startProcess() {
  const serverProcess = spawnServer({ DATABASE_URL });
  return { ...serverProcess, ...createApiClient(await serverProcess.waitUntilListening()) };
}

const servers = await Promise.all([startProcess(), startProcess()]);

afterAll(async () => {
  for (const { child } of servers) child.kill('SIGKILL');
  await Promise.all(servers.map(({ exit }) => exit));
  await relay.stop();
  await database.drop();
});

const getHealthStatus = async (server) => (await server.sendRequest('GET', '/health')).status;

async function openPhone() {
  const { store } = await openTestContext(testPorts());
  return { store, replica: storeReplica(store, Date.now) };
}

/** Starts a push through `server`, and runs `injectFault` after its insert and before its commit. */
async function interruptPush(server, injectFault: () => Promise<unknown>) {
  const user = await server.signUp();
  const { store, replica } = await openPhone();
  const weights = Array.from({ length: RECORD_COUNT }, (_, index) => createWeight(`w${index}`));
  await store.write((transaction) => transaction.save(measurements, weights));
  // The first round only pulls.
  await exchange(replica, user.remote);

  const unblock = await blockPushCommits(database);
  const round = exchange(replica, user.remote);
  await waitUntilQueryBlocked(database, 'insert into writes');
  await injectFault();
  expect((await round).failure.reason).toBe('unreachable');
  await unblock();
  return { user, replica };
}

/** Finishes the push through one server, then counts what a new phone receives through another. */
async function countAfterRetry({ user, replica }, pushServer, pullServer) {
  await syncUntilIdle(replica, pushServer.createUserClient(user).remote);
  const newPhone = await openPhone();
  await syncUntilIdle(newPhone.replica, pullServer.createUserClient(user).remote);
  return newPhone.store.count(measurements);
}

test.each([0, 1])('killing server %i mid-push loses no record', async (index) => {
  const push = await interruptPush(servers[index], () => {
    servers[index].child.kill('SIGKILL');
    return servers[index].exit;
  });
  servers[index] = await startProcess();
  expect(await countAfterRetry(push, servers[1 - index], servers[index])).toBe(RECORD_COUNT);
});

test('terminating the database backend mid-push loses no record', async () => {
  const sql = `select pg_terminate_backend(pid) from pg_stat_activity
    where datname = $1 and usename = current_user and wait_event_type = 'Lock'`;
  const push = await interruptPush(servers[0], () => runSql(database.url, sql, [database.name]));
  expect(await countAfterRetry(push, servers[0], servers[1])).toBe(RECORD_COUNT);
});

test('a database outage mid-push loses no record, and both servers recover', async () => {
  const push = await interruptPush(servers[1], () => relay.stop());
  expect(await Promise.all(servers.map(getHealthStatus))).toEqual([503, 503]);
  await relay.resume();
  await expect.poll(() => Promise.all(servers.map(getHealthStatus)), POLL_OPTIONS).toEqual([200, 200]);
  expect(await countAfterRetry(push, servers[1], servers[0])).toBe(RECORD_COUNT);
});
