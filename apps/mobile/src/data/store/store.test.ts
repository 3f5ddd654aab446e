import { createWeight, createWeightRecord } from '@health/dev/sync/sampleRecords';
import { measurements } from '@health/domain/readings/measurement';
import { DAY_MS } from '@health/domain/time/durations';
import { Q } from '@nozbe/watermelondb';
import { addColumns, schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { testPorts } from '../../../../../test/support/testPhone';
import { migrate } from './migrate';
import { observe } from './observe';
import { openStore } from './openStore';
import { migrations, SCHEMA_VERSION, toAppSchema } from './schema';
import { createSerialSql } from './serialSql';
import { syncQueue, systemTables } from './systemTables';

const NAME = 'phone.db';
const tables = [measurements, ...systemTables];
const nextSchema = { ...toAppSchema(tables), version: SCHEMA_VERSION + 1 };

let ports, connection, store;

const openWith = (databases) =>
  openStore({ name: NAME, tables, databases, now: ports.clock.now, randomId: ports.randomId });

beforeEach(async () => {
  ports = testPorts();
  connection = await ports.databases.open(NAME);
  store = (await openWith({ open: async () => connection })).value;
  return () => store.close();
});

const saveWeights = (weights, author?) =>
  store.write((transaction) => transaction.save(measurements, weights, author));
const listStoredIds = async () =>
  (await connection.all(['select id from measurements', []])).map(({ id }) => id);
// SQLite clamps the limit to the current size, and then reports growth as a full disk.
const fillDisk = (target) => target.all(['pragma max_page_count = 1', []]);

test('a save adds a queue item', async () => {
  await saveWeights([createWeight('a')]);
  expect(await store.list(syncQueue)).toMatchObject([
    { entity: 'measurements', recordId: 'a', op: 'upsert' },
  ]);
});

test('a received record adds no queue item', async () => {
  await store.write((transaction) => transaction.receive(measurements, [createWeightRecord('a')]));
  expect([await listStoredIds(), await store.list(syncQueue)]).toEqual([['a'], []]);
});

test('a record is rolled back if its queue item cannot be written', async () => {
  await connection.exec(
    `create trigger fail before insert on syncQueue begin select raise(abort, 'injected'); end`,
  );
  await expect(saveWeights([createWeight('a')])).rejects.toThrow('injected');
  expect(await listStoredIds()).toEqual([]);
});

test('an edit is saved after the clock goes back a year', async () => {
  await saveWeights([createWeight('a', { value: 71 })]);
  ports.clock.advance(-365 * DAY_MS);
  await saveWeights([createWeight('a', { value: 70 })]);
  expect((await store.get(measurements, 'a')).value).toBe(70);
});

test('a later automatic write does not overwrite an edit', async () => {
  await saveWeights([createWeight('a', { value: 71 })]);
  ports.clock.advance(DAY_MS);
  await saveWeights([createWeight('a', { value: 72 })], 'automatic');
  expect((await store.get(measurements, 'a')).value).toBe(71);
});

async function amendEditNextDay() {
  await saveWeights([createWeight('a', { value: 71 })]);
  ports.clock.advance(DAY_MS);
  await store.write((transaction) => transaction.amend(measurements, [createWeight('a', { value: 72 })]));
}

test('an amendment replaces the edit that it follows', async () => {
  await amendEditNextDay();
  expect((await store.get(measurements, 'a')).value).toBe(72);
});

test('an amendment loses to an edit made after the version that it follows', async () => {
  const laterEdit = createWeightRecord('a', { value: 73 }, { at: ports.clock.now() + 1000 });
  await amendEditNextDay();
  await store.write((transaction) => transaction.receive(measurements, [laterEdit]));
  expect((await store.get(measurements, 'a')).value).toBe(73);
});

test('a save does not revive a deleted record', async () => {
  await store.write((transaction) => transaction.remove(measurements, ['a']));
  await saveWeights([createWeight('a')]);
  expect(await listStoredIds()).toEqual([]);
});

test.each(['\u0000', '\ud83d', `'"; --`, '😀\n'])('the note %j is stored unchanged', async (note) => {
  await saveWeights([createWeight('a', { note })]);
  expect((await store.get(measurements, 'a')).note).toBe(note);
});

test.each([
  { clauses: [Q.sortBy('day')], expectedIds: ['b', 'c', 'a'] },
  { clauses: [Q.sortBy('day', Q.desc)], expectedIds: ['a', 'c', 'b'] },
  { clauses: [Q.where('metric', 'weight'), Q.sortBy('day', Q.desc), Q.take(2)], expectedIds: ['a', 'c'] },
])('list keeps the sort order $expectedIds', async ({ clauses, expectedIds }) => {
  const dayNumbers = { a: 3, b: 1, c: 2 };
  await saveWeights(
    Object.entries(dayNumbers).map(([id, day]) => createWeight(id, { takenAt: day * DAY_MS })),
  );
  expect((await store.list(measurements, ...clauses)).map(({ id }) => id)).toEqual(expectedIds);
});

test('an observer receives an edit to an existing row', async () => {
  await saveWeights([createWeight('a')]);
  const next = vi.fn();
  onTestFinished(observe(store, (reader) => reader.list(measurements), { next, error: ports.reportError }));
  await saveWeights([createWeight('a', { value: 71 })]);
  await vi.waitFor(() => expect(next).toHaveBeenLastCalledWith([createWeight('a', { value: 71 })]), 10_000);
});

test('a full disk fails the save and keeps earlier records', async () => {
  await saveWeights([createWeight('a')]);
  await fillDisk(connection);
  const weights = Array.from({ length: 500 }, (_, index) => createWeight(`w${index}`));
  await expect(saveWeights(weights)).rejects.toThrow('disk is full');
  expect(await listStoredIds()).toEqual(['a']);
});

test('a full disk fails the first open with storageFull', async () => {
  const newConnection = await ports.databases.open('new.db');
  await fillDisk(newConnection);
  expect((await openWith({ open: async () => newConnection })).failure).toBe('storageFull');
});

test('a database from a newer version is refused and kept', async () => {
  await saveWeights([createWeight('a')]);
  await connection.exec(`pragma user_version = ${SCHEMA_VERSION + 1}`);
  expect((await openWith(ports.databases)).failure).toBe('newerVersion');
  expect(await listStoredIds()).toEqual(['a']);
});

test('a database without a migration path is refused and kept', async () => {
  await saveWeights([createWeight('a')]);
  expect((await migrate(createSerialSql(connection), nextSchema, migrations)).failure).toBe('noMigration');
  expect(await listStoredIds()).toEqual(['a']);
});

test('a migration changes the schema and keeps the records', async () => {
  await saveWeights([createWeight('a')]);
  const steps = [
    addColumns({ table: 'measurements', columns: [{ name: 'added', type: 'string', isOptional: true }] }),
  ];
  await migrate(
    createSerialSql(connection),
    nextSchema,
    schemaMigrations({ migrations: [{ toVersion: nextSchema.version, steps }] }),
  );
  expect(await connection.all(['select id, added from measurements', []])).toEqual([
    { id: 'a', added: null },
  ]);
});
