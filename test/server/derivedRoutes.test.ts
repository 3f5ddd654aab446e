import { addSampleHistory } from '@health/dev/sample/sampleHistory';
import { createRecord, createStepChunks, createWeight, SAMPLE_AT } from '@health/dev/sync/sampleRecords';
import { syncUntilIdle } from '@health/dev/sync/syncUntilIdle';
import { entities } from '@health/domain/entities/registry';
import { createFormats } from '@health/domain/format/formats';
import { dailyInsights } from '@health/domain/insights/dailyInsights';
import { personOn } from '@health/domain/profile/person';
import { tableConverter } from '@health/domain/units/converter';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { getInsightInputs } from '@health/mobile/src/data/insights/insightQueries';
import { getProfile } from '@health/mobile/src/data/profile/profileQueries';
import { listRollups } from '@health/mobile/src/data/rollups/rollupQueries';
import { storeReplica } from '@health/mobile/src/data/sync/storeReplica';
import { toJsonSchema } from '@health/server/http/jsonSchema';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { adultAnswers } from '../support/testPhone';
import { startTestServer } from '../support/testServer';
import { createTestApp } from '../support/testServerApp';
import { createCredentials } from '../support/testServerClient';
import { createValueArbitrary } from './arbitraries';

const server = await startTestServer();

async function uploadSampleHistory() {
  const credentials = createCredentials();
  const app = createTestApp(server);
  const account = await app.signUp(credentials);
  const { clock } = app.ports;
  await account.profile.create(adultAnswers);
  await addSampleHistory(account, 40, { seed: 1, clock, heavy: false });
  const user = await server.signIn(credentials);
  await syncUntilIdle(storeReplica(account.store, clock.now), user.remote);
  return { store: account.store, user };
}

test('dailySummaries equal the rollups on the phone', async () => {
  const { store, user } = await uploadSampleHistory();
  const range = { from: '2026-05-10', until: '2026-06-11' };
  const { items } = (await user.sendRequest('GET', `/dailySummaries?${new URLSearchParams(range)}`)).body;
  for (const metric of ['steps', 'activeKcal', 'totalKcal', 'intakeKcal']) {
    const expectedTotals = (await listRollups(store, metric, 'day', range)).map(({ start, sum }) => [
      start,
      expect.closeTo(sum, 6),
    ]);
    const totals = items.filter((item) => metric in item).map((item) => [item.date, item[metric]]);
    expect(expectedTotals.length, metric).toBeGreaterThan(10);
    expect(totals, metric).toEqual(expectedTotals);
  }
});

test('insights equal those computed from the data on the phone', async () => {
  const { store, user } = await uploadSampleHistory();
  const today = '2026-06-10';
  const profile = await getProfile(store);
  const inputs = await getInsightInputs(store, today, personOn(profile, today));
  const expectedInsights = dailyInsights(inputs, createFormats('en-GB', profile, tableConverter));
  expect(expectedInsights).not.toEqual([]);
  expect((await user.sendRequest('GET', `/insights?from=${today}&until=2026-06-11`)).body.items).toEqual(
    expectedInsights,
  );
});

test.each(['dailySummaries', 'insights'])('%s are empty for an account without data', async (name) => {
  const user = await server.signUp();
  expect((await user.sendRequest('GET', `/${name}?from=2026-06-01&until=2026-06-11`)).body).toEqual({
    items: [],
  });
});

test('dailySummaries tolerate a NUL character in a note', async () => {
  const user = await server.signUp();
  await user.sendRequest('PUT', '/measurements/a', createWeight('a', { note: '\u0000' }));
  expect((await user.sendRequest('GET', '/dailySummaries?from=2026-06-01&until=2026-06-30')).status).toBe(
    200,
  );
});

test('dailySummaries return 413 for small chunks that decode to too many samples', async () => {
  const user = await server.signUp();
  const [chunk] = createStepChunks(Array.from({ length: 60_000 }, (_, second) => SAMPLE_AT + second * 1000));
  const records = Array.from({ length: 17 }, (_, index) =>
    createRecord(sampleChunks, { ...chunk, id: `c${index}` }),
  );
  await user.remote.push({ records });
  expect((await user.sendRequest('GET', '/dailySummaries?from=2026-06-10&until=2026-06-11')).status).toBe(
    413,
  );
});

/** Dates a generated value on the sample day, keeping its other fields, including any end time. */
function moveToSampleDay(value) {
  const dates = {
    takenAt: SAMPLE_AT,
    loggedAt: SAMPLE_AT,
    startAt: SAMPLE_AT,
    date: '2026-06-10',
    utcDay: '2026-06-10',
  };
  return Object.fromEntries(Object.entries(value).map(([name, field]) => [name, dates[name] ?? field]));
}

test.each(['dailySummaries', 'insights'])('no combination of schema-valid records makes %s fail', (name) => {
  const recordArbitraries = entities.map((entity) =>
    createValueArbitrary(toJsonSchema(entity.schema)).map((value) =>
      createRecord(entity, { ...moveToSampleDay(value), id: 'profile' }),
    ),
  );
  const property = fc.asyncProperty(fc.tuple(...recordArbitraries), async (records) => {
    const user = await server.signUp();
    await user.remote.push({ records });
    expect((await user.sendRequest('GET', `/${name}?from=2026-06-10&until=2026-06-12`)).status).toBe(200);
  });
  return fc.assert(property, { numRuns: 10, endOnFailure: true });
});
