import { expect, test } from 'vitest';
import { brokenMerges } from '../../bench/faults/brokenMerges';
import { findFailures } from '../../bench/faults/findFailures';
import { createMemoryServer } from '../../bench/faults/memoryServer';
import { startTestServer } from '../support/testServer';

let getServerTime = Date.now;
const server = await startTestServer({ now: () => getServerTime() });

/** A new account on the real server. Its backup is a copy of the account's rows. */
async function createPostgresServer({ clock, random }) {
  getServerTime = clock.now;
  const { uid, remote } = await server.signUp();
  const ownRows = `where user_id = '${uid}'`;
  const recordColumns = 'user_id, seq, recency, entity, id, stamp, data';
  return {
    remote,
    async createBackup() {
      const schema = `backup_${random.nextId()}`;
      const copies = ['users', 'writes', 'records'].map(
        (table) => `create table ${schema}.${table} as select * from ${table} ${ownRows}`,
      );
      await server.runSql(`create schema ${schema}; ${copies.join(';')}`);
      return () =>
        server.runSql(`delete from writes ${ownRows}; delete from records ${ownRows};
          insert into writes select * from ${schema}.writes;
          insert into records (${recordColumns}) select ${recordColumns} from ${schema}.records;
          update users set (seq, mark) = (select seq, mark from ${schema}.users) ${ownRows}`);
    },
  };
}

test('three phones converge under faults with no record lost, duplicated or revived', async () => {
  expect(await findFailures({ scheduleCount: 60 }, createMemoryServer)).toEqual([]);
});

test('three phones converge under faults through HTTP and PostgreSQL', async () => {
  expect(await findFailures({ scheduleCount: 10 }, createPostgresServer)).toEqual([]);
});

test.each([
  ['editOverwritesDelete', /revived/],
  ['lastArrivalWins', /edit/],
  ['noSampleUnion', /samples lost/],
])('the simulation detects the broken merge %s', async (name, expectedViolation) => {
  const createServer = (simulation) => createMemoryServer(simulation, brokenMerges[name]);
  const failures = await findFailures({ scheduleCount: 20 }, createServer);
  expect(failures).toContainEqual(expect.stringMatching(expectedViolation));
});
