import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createWeight } from '@health/dev/sync/sampleRecords';
import { pullAllRecords, syncUntilIdle } from '@health/dev/sync/syncUntilIdle';
import { measurements } from '@health/domain/readings/measurement';
import { storeReplica } from '@health/mobile/src/data/sync/storeReplica';
import { migrate } from '@health/server/db/migrate';
import { beforeEach, describe, expect, test } from 'vitest';
import { openTestContext, testPorts } from '../support/testPhone';
import { startTestServer } from '../support/testServer';
import {
  FIXTURE_BIRTH_DATE,
  FIXTURE_CREDENTIALS,
  FIXTURE_DIRECTORY,
  FIXTURE_GOAL,
  FIXTURE_TIME,
} from './fixtureAccount';

const directory = join(FIXTURE_DIRECTORY, 'server');
const server = await startTestServer({ now: () => Date.parse(FIXTURE_TIME) });

describe.each(readdirSync(directory))('the server dump %s', (fileName) => {
  const dump = readFileSync(join(directory, fileName), 'utf8');
  let user;

  async function restoreDump() {
    const tables = await server.runSql(`select tablename from pg_tables where schemaname = 'public'`);
    await server.runSql(`drop table ${tables.map(({ tablename }) => tablename).join(', ')}; ${dump}`);
    await migrate(server.database.url);
    user = await server.signIn(FIXTURE_CREDENTIALS);
  }

  beforeEach(restoreDump);

  test('keeps the birth date and the goal weight', async () => {
    expect((await user.sendRequest('GET', '/profiles/profile')).body.birthDate).toBe(FIXTURE_BIRTH_DATE);
    expect((await user.sendRequest('GET', '/goals')).body.items).toMatchObject([FIXTURE_GOAL]);
  });

  test('serves every record', async () => {
    const expectedCount = dump.match(/^INSERT INTO public\.records /gm).length;
    expect(await pullAllRecords(user.remote)).toHaveLength(expectedCount);
  });

  test('regains later saves and deletes from a phone once it is restored', async () => {
    const { store, ports } = await openTestContext(testPorts(FIXTURE_TIME));
    const replica = storeReplica(store, ports.clock.now);
    const listServerRecords = async () => new Set(await pullAllRecords(user.remote));
    await syncUntilIdle(replica, user.remote);
    const [existingReading] = await store.list(measurements);
    await store.write((transaction) => {
      transaction.save(measurements, [createWeight('after-backup')]);
      transaction.remove(measurements, [existingReading.id]);
    });
    await syncUntilIdle(replica, user.remote);
    const expectedRecords = await listServerRecords();

    await restoreDump();
    expect(await listServerRecords()).not.toEqual(expectedRecords);
    await syncUntilIdle(replica, user.remote);
    expect(await listServerRecords()).toEqual(expectedRecords);
  });
});
