import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createManualClock } from '@health/dev/node/manualClock';
import { nodePorts } from '@health/dev/node/nodePorts';
import { addSampleHistory } from '@health/dev/sample/sampleHistory';
import { createWeight } from '@health/dev/sync/sampleRecords';
import { syncUntilIdle } from '@health/dev/sync/syncUntilIdle';
import { goals } from '@health/domain/goals/goal';
import { measurements } from '@health/domain/readings/measurement';
import { currentDay } from '@health/domain/time/localDay';
import { SCHEMA_VERSION } from '@health/mobile/src/data/store/schema';
import { storeReplica } from '@health/mobile/src/data/sync/storeReplica';
import { databaseNameOf, openAccountContext } from '@health/mobile/src/services/account/context';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { startServer } from '@health/server/startServer';
import { createTestDatabase, runSql } from '../support/testDatabase';
import { createApiClient } from '../support/testServerClient';
import {
  DELETED_READING_ID,
  FIXTURE_BIRTH_DATE,
  FIXTURE_CREDENTIALS,
  FIXTURE_DIRECTORY,
  FIXTURE_GOAL,
  FIXTURE_TIME,
  UNSENT_READING_ID,
} from './fixtureAccount';

const SAMPLE_DAY_COUNT = 3;

async function populateAccount(context, remote) {
  const { store, ports } = context;
  const { clock } = ports;
  await startProfile(context).create({
    birthDate: FIXTURE_BIRTH_DATE,
    sex: 'male',
    heightCm: 175,
    weightKg: 80,
    units: 'metric',
    pregnant: false,
    type1Diabetes: false,
    sleepDisorder: false,
  });
  await addSampleHistory(context, SAMPLE_DAY_COUNT, { seed: 1, clock, heavy: false });
  await store.write((transaction) => {
    const start = { createdAt: clock.now(), startDay: currentDay(clock), startValue: 80 };
    transaction.save(goals, [{ id: 'goal', state: 'active', ...FIXTURE_GOAL, ...start }]);
    transaction.remove(measurements, [DELETED_READING_ID]);
  });
  await syncUntilIdle(storeReplica(store, clock.now), remote);
  await store.write((transaction) => transaction.save(measurements, [createWeight(UNSENT_READING_ID)]));
}

async function dumpSqlite(connection) {
  const statements = [`pragma user_version = ${SCHEMA_VERSION}`];
  for (const { type, name, sql } of await connection.all([
    'select * from sqlite_master where sql is not null',
    [],
  ])) {
    statements.push(sql);
    if (type !== 'table') continue;
    const columns = await connection.all(['select name from pragma_table_info(?)', [name]]);
    const literals = columns.map((column) => `quote("${column.name}")`).join(` || ', ' || `);
    const rows = await connection.all([`select ${literals} as literals from "${name}"`, []]);
    statements.push(...rows.map((row) => `INSERT INTO "${name}" VALUES (${row.literals})`));
  }
  return statements.map((statement) => `${statement};\n`).join('');
}

function dumpPostgres(databaseUrl: string) {
  const options = ['--column-inserts', '--no-owner', '--no-privileges', databaseUrl];
  // Removes comments, psql commands and version-specific settings, so that any client can load the dump.
  return execFileSync('pg_dump', options, { encoding: 'utf8' }).replace(/^(--.*|\\.*|SET .*|)\n/gm, '');
}

function writeFixture(format: string, name: string, sql: string) {
  const outputDirectory = join(FIXTURE_DIRECTORY, format);
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(join(outputDirectory, `${name}.sql`), sql);
  console.log(`Wrote ${format}/${name}.sql`);
}

/** Dumps one account in the current phone and server schemas. Fixtures of other schema versions are left alone. */
async function main() {
  const database = await createTestDatabase();
  const phoneDirectory = mkdtempSync(join(tmpdir(), 'health-fixture-'));
  const ports = nodePorts(phoneDirectory, createManualClock(FIXTURE_TIME, 'Europe/London'));
  const server = await startServer({
    databaseUrl: database.url,
    host: '127.0.0.1',
    port: 0,
    now: ports.clock.now,
  });
  try {
    const { auth, remoteStoreOf } = createApiClient(server.url).createBackend();
    const { uid } = (await auth.signUp(FIXTURE_CREDENTIALS)).value;
    const context = (await openAccountContext(uid, ports)).value;
    await populateAccount(context, remoteStoreOf(uid)).finally(context.close);

    const [migration] = await runSql(database.url, 'select max(name) as name from migrations');
    writeFixture('server', migration.name, dumpPostgres(database.url));
    writeFixture(
      'phone',
      `v${SCHEMA_VERSION}`,
      await dumpSqlite(await ports.databases.open(databaseNameOf(uid))),
    );
  } finally {
    await server.close();
    await database.drop();
    rmSync(phoneDirectory, { recursive: true });
  }
}

void main();
