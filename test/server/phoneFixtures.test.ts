import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { emptyTree, memoryRemoteStore, memoryRules } from '@health/dev/sync/memoryAccount';
import { createWeight } from '@health/dev/sync/sampleRecords';
import { pullAllRecords, syncUntilIdle } from '@health/dev/sync/syncUntilIdle';
import { entities, entitiesByName } from '@health/domain/entities/registry';
import { goals } from '@health/domain/goals/goal';
import { measurements } from '@health/domain/readings/measurement';
import { getProfile } from '@health/mobile/src/data/profile/profileQueries';
import { syncQueue } from '@health/mobile/src/data/store/systemTables';
import { storeReplica } from '@health/mobile/src/data/sync/storeReplica';
import { databaseNameOf } from '@health/mobile/src/services/account/context';
import { beforeEach, describe, expect, test } from 'vitest';
import { openTestContext, testPorts } from '../support/testPhone';
import {
  DELETED_READING_ID,
  FIXTURE_BIRTH_DATE,
  FIXTURE_DIRECTORY,
  FIXTURE_GOAL,
  FIXTURE_TIME,
  UNSENT_READING_ID,
} from './fixtureAccount';

const directory = join(FIXTURE_DIRECTORY, 'phone');

const LIST_COLUMNS_AND_INDEXES = `
  select item.name, field.name as field from sqlite_master as item, pragma_table_info(item.name) as field
  union select item.name, field.name from sqlite_master as item, pragma_index_info(item.name) as field
  order by 1, 2`;

describe.each(readdirSync(directory))('the phone database %s, opened in UTC+13', (fileName) => {
  const dump = readFileSync(join(directory, fileName), 'utf8');
  const dumpedEntityNames = [...dump.matchAll(/^INSERT INTO "(\w+)"/gm)]
    .map(([, tableName]) => tableName)
    .filter((tableName) => entitiesByName.has(tableName));
  let ports, store;

  async function runOnDatabase(uid: string, operation) {
    const connection = await ports.databases.open(databaseNameOf(uid));
    return operation(connection).finally(connection.close);
  }

  beforeEach(async () => {
    ports = testPorts(FIXTURE_TIME, 'Pacific/Tongatapu');
    await runOnDatabase('fixture', (connection) => connection.exec(`begin; ${dump} commit`));
    ({ store } = await openTestContext(ports, 'fixture'));
  });

  test('keeps the birth date and the goal weight', async () => {
    expect((await getProfile(store)).birthDate).toBe(FIXTURE_BIRTH_DATE);
    expect(await store.list(goals)).toMatchObject([FIXTURE_GOAL]);
  });

  test('keeps every record count', async () => {
    for (const entity of entities) {
      const expectedCount = dumpedEntityNames.filter((name) => name === entity.name).length;
      expect(await store.count(entity), entity.name).toBe(expectedCount);
    }
  });

  test('keeps the unsent reading queued', async () => {
    expect(await store.list(syncQueue)).toMatchObject([{ recordId: UNSENT_READING_ID }]);
  });

  test('keeps the tombstone', async () => {
    await store.write((transaction) => transaction.save(measurements, [createWeight(DELETED_READING_ID)]));
    expect(await store.get(measurements, DELETED_READING_ID)).toBeUndefined();
  });

  test('holds only records that the current server accepts', async () => {
    const emptyRemote = memoryRemoteStore(emptyTree(), memoryRules(ports.clock.now, ports.randomId));
    await syncUntilIdle(storeReplica(store, ports.clock.now), emptyRemote);
    expect((await pullAllRecords(emptyRemote)).filter(({ data }) => data)).toHaveLength(
      dumpedEntityNames.length,
    );
  });

  test('migrates to the columns and indexes of a new database', async () => {
    await openTestContext(ports, 'new');
    const describeSchema = (uid: string) =>
      runOnDatabase(uid, (connection) => connection.all([LIST_COLUMNS_AND_INDEXES, []]));
    const hint = 'A changed table needs a migration: see "Changing a stored format" in docs/sync.md';
    expect(await describeSchema('fixture'), hint).toEqual(await describeSchema('new'));
  });
});
