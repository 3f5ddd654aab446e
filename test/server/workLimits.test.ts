import { createRecord, createStepChunks, createWeightRecord } from '@health/dev/sync/sampleRecords';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { MAX_MERGED_BYTES, MAX_MERGED_SAMPLES } from '@health/server/records/mergeLimits';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { sharedAddressLimits } from '../support/testServerLimits';
import { blockPushCommits } from './locks';

const DAY_S = 86_400;
const MIDNIGHT_AT = Date.parse('2026-06-09');
// More than the 10 connections of the pool.
const QUEUE_LENGTH = 12;
const server = await startTestServer({
  limits: { ...sharedAddressLimits, queuedRequestsPerAccount: QUEUE_LENGTH },
});

// A constant value at every second encodes to 8 characters.
const [denseChunk] = createStepChunks(
  Array.from({ length: DAY_S }, (_, second) => MIDNIGHT_AT + second * 1000),
);
const [sparseChunk] = createStepChunks([MIDNIGHT_AT]);
const MAX_DENSE_MERGES = Math.floor(MAX_MERGED_SAMPLES / (2 * DAY_S));

const createChunkRecords = (chunk, count: number) =>
  Array.from({ length: count }, (_, index) =>
    createRecord(sampleChunks, { ...chunk, id: `chunk${index}`, sourceId: `watch${index}` }),
  );

const pushRecords = (user, records) => user.sendRequest('POST', '/changes', { records });

/** Blocks commits and sends one push more than the account's queue holds. */
async function overfillQueue(user) {
  const unblock = await blockPushCommits(server.database);
  const pushes = Array.from({ length: QUEUE_LENGTH + 1 }, (_, index) =>
    pushRecords(user, [createWeightRecord(`weight${index}`)]),
  );
  return {
    firstResponse: await Promise.race(pushes),
    drainQueue: () => unblock().then(() => Promise.all(pushes)),
  };
}

test.each([
  [MAX_DENSE_MERGES, 200],
  [MAX_DENSE_MERGES + 1, 413],
])('a push that merges %i full-day chunks returns %i', async (chunkCount, expectedStatus) => {
  const user = await server.signUp();
  const records = createChunkRecords(denseChunk, chunkCount);
  await pushRecords(user, records);
  expect((await pushRecords(user, records)).status).toBe(expectedStatus);
});

test('a chunk repeated within one push counts towards MAX_MERGED_SAMPLES', async () => {
  const records = Array(100).fill(createRecord(sampleChunks, denseChunk));
  const { body } = await pushRecords(await server.signUp(), records);
  expect(body.error).toEqual({
    code: 'tooLarge',
    message: expect.stringContaining(`samples, and the limit is ${MAX_MERGED_SAMPLES}`),
  });
});

test('a small push that would load more than MAX_MERGED_BYTES returns 413', async () => {
  const user = await server.signUp();
  const records = ['a', 'b', 'c', 'd', 'e'].map((id) => createWeightRecord(id));
  const padding = 'x'.repeat(MAX_MERGED_BYTES / records.length);
  for (const record of records) await pushRecords(user, [{ ...record, data: { ...record.data, padding } }]);
  expect((await pushRecords(user, records)).status).toBe(413);
});

test('a summary of a day with 33 sample sources returns 413', async () => {
  const user = await server.signUp();
  await pushRecords(user, createChunkRecords(sparseChunk, 33));
  expect((await user.sendRequest('GET', '/dailySummaries?from=2026-06-09&until=2026-06-10')).status).toBe(
    413,
  );
});

test('a write beyond queuedRequestsPerAccount returns 429 without waiting', async () => {
  const { firstResponse, drainQueue } = await overfillQueue(await server.signUp());
  await drainQueue();
  expect([firstResponse.status, firstResponse.headers.get('retry-after')]).toEqual([429, '1']);
});

test('every queued write succeeds once the queue drains', async () => {
  const { drainQueue } = await overfillQueue(await server.signUp());
  expect((await drainQueue()).filter(({ status }) => status === 200)).toHaveLength(QUEUE_LENGTH);
});

test("one account's queued writes leave database connections for other accounts", async () => {
  const otherUser = await server.signUp();
  const { drainQueue } = await overfillQueue(await server.signUp());
  const { status } = await otherUser.sendRequest('GET', '/changes');
  await drainQueue();
  expect(status).toBe(200);
});
