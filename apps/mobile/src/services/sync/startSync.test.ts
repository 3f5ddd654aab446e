import { emptyTree, memoryRemoteStore, memoryRules } from '@health/dev/sync/memoryAccount';
import { createRecord, createWeight, createWeightRecord, SAMPLE_AT } from '@health/dev/sync/sampleRecords';
import { pullAllRecords } from '@health/dev/sync/syncUntilIdle';
import { entitiesByName } from '@health/domain/entities/registry';
import { measurements } from '@health/domain/readings/measurement';
import { fail } from '@health/domain/result';
import { DAY_MS } from '@health/domain/time/durations';
import { exchange } from '@health/sync/engine/exchange';
import { runInAction } from 'mobx';
import { beforeEach, expect, test, vi } from 'vitest';
import { object } from 'yup';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { storeReplica } from '../../data/sync/storeReplica';
import { countWaiting, getPullFraction, listRefused } from '../../data/sync/syncQueries';
import { startSync } from './startSync';

const POLL_OPTIONS = { timeout: 10_000, interval: 5 };

let tree, rules, remote;
beforeEach(() => {
  const { clock, randomId } = testPorts();
  tree = emptyTree();
  rules = { ...memoryRules(clock.now, randomId), entities: new Map(entitiesByName) };
  remote = memoryRemoteStore(tree, rules);
});

async function startPhone(phoneRemote = remote) {
  const context = await openTestContext({ ...testPorts(), remoteStoreOf: () => phoneRemote });
  const sync = startSync(context);
  await sync.syncNow();
  const saveWeights = (...weights) =>
    context.store.write((transaction) => transaction.save(measurements, weights));
  return { ...context, sync, saveWeights };
}

const listServerIds = async () => (await pullAllRecords(remote)).map(({ id }) => id).sort();

test('a save is pushed without waiting for the next poll', async () => {
  const phone = await startPhone();
  await phone.saveWeights(createWeight('a'));
  await expect.poll(listServerIds, POLL_OPTIONS).toEqual(['a']);
});

test('a save made offline is pushed when the network returns', async () => {
  const phone = await startPhone();
  runInAction(() => phone.ports.online.set(false));
  await phone.saveWeights(createWeight('a'));
  expect(await countWaiting(phone.store)).toBe(1);
  runInAction(() => phone.ports.online.set(true));
  await expect.poll(listServerIds, POLL_OPTIONS).toEqual(['a']);
});

test('returning to the foreground pulls', async () => {
  const phone = await startPhone();
  runInAction(() => phone.ports.inForeground.set(false));
  await remote.push({ records: [createWeightRecord('a')] });
  runInAction(() => phone.ports.inForeground.set(true));
  await expect.poll(() => phone.store.count(measurements), POLL_OPTIONS).toBe(1);
});

test('a refused record is listed with its reason and does not block others', async () => {
  const phone = await startPhone();
  await phone.saveWeights(createWeight('bad', { value: -1 }), createWeight('valid'));
  await phone.sync.syncNow();
  expect(await listRefused(phone.store)).toMatchObject([
    { recordId: 'bad', reason: 'invalid', day: '2026-06-10' },
  ]);
  expect(await listServerIds()).toEqual(['valid']);
});

test('correcting a refused record clears the refusal', async () => {
  const phone = await startPhone();
  for (const value of [-1, 70]) {
    await phone.saveWeights(createWeight('a', { value }));
    await phone.sync.syncNow();
  }
  expect(await listRefused(phone.store)).toEqual([]);
});

test('retryRefused uploads a record once the server knows its entity', async () => {
  const phone = await startPhone();
  rules.entities.delete(measurements.name);
  await phone.saveWeights(createWeight('a'));
  await phone.sync.syncNow();
  expect(await listServerIds()).toEqual([]);
  rules.entities.set(measurements.name, measurements);
  await phone.sync.retryRefused();
  expect(await listServerIds()).toEqual(['a']);
});

test('a batch that is rejected whole is bisected down to the record at fault', async () => {
  const push = async (request) =>
    request.records.some(({ id }) => id === 'b') ? fail({ reason: 'tooLarge' }) : remote.push(request);
  const phone = await startPhone({ ...remote, push });
  await phone.saveWeights(...['a', 'b', 'c'].map((id) => createWeight(id)));
  await phone.sync.syncNow();
  expect(await listRefused(phone.store)).toMatchObject([{ recordId: 'b', reason: 'tooLarge' }]);
  expect(await listServerIds()).toEqual(['a', 'c']);
});

test("records of a newer app's entity are kept, and pushed again after a server restore", async () => {
  const futureEntity = { name: 'future', schema: object() };
  const record = createRecord(futureEntity, { id: 'a', value: 1 });
  rules.entities.set(futureEntity.name, futureEntity);
  await remote.push({ records: [record] });
  const phone = await startPhone();
  Object.assign(tree, emptyTree());
  await phone.sync.syncNow();
  expect(await pullAllRecords(remote)).toEqual([record]);
});

test('sendLastChanges pushes a delete that could still be undone', async () => {
  const phone = await startPhone();
  await phone.saveWeights(createWeight('a'));
  await phone.deletes.remove(measurements, ['a']);
  await phone.sync.sendLastChanges();
  await expect.poll(() => pullAllRecords(remote), { timeout: 5000 }).toMatchObject([{ id: 'a', data: null }]);
});

test('the first page on a new phone holds the latest day and reports progress', async () => {
  const records = [3, 0, 2, 1].map((age) =>
    createWeightRecord(`age${age}`, { takenAt: SAMPLE_AT - age * DAY_MS }),
  );
  await remote.push({ records });
  const { store, ports } = await openTestContext(testPorts());
  await exchange(storeReplica(store, ports.clock.now), memoryRemoteStore(tree, rules, 1));
  expect(await store.list(measurements)).toMatchObject([{ id: 'age0' }]);
  expect(await getPullFraction(store)).toBe(0.25);
});

test('a page that did not fit on the disk is pulled again once there is space', async () => {
  const ports = testPorts();
  const connection = await ports.databases.open('phone.db');
  const databases = { open: async () => connection };
  const context = await openTestContext({
    ...ports,
    databases,
    reportError: vi.fn(),
    remoteStoreOf: () => remote,
  });
  await remote.push({ records: Array.from({ length: 500 }, (_, index) => createWeightRecord(`w${index}`)) });
  await connection.all(['pragma max_page_count = 1', []]);
  const sync = startSync(context);
  await sync.syncNow();
  expect(sync.status.problem).toBe('storage');

  await connection.all(['pragma max_page_count = 100000', []]);
  await sync.syncNow();
  expect(await context.store.count(measurements)).toBe(500);
});
