import {
  createRecord,
  createStepChunks,
  createWeightRecord,
  SAMPLE_AT,
} from '@health/dev/sync/sampleRecords';
import { pullAllRecords } from '@health/dev/sync/syncUntilIdle';
import { PROFILE_ID, profiles } from '@health/domain/profile/profile';
import { DAY_MS, MINUTE_MS } from '@health/domain/time/durations';
import { sampleChunks, samplesIn } from '@health/domain/wearables/sampleChunk';
import { parseStamp } from '@health/sync/records/stamp';
import { MAX_BATCH_RECORDS } from '@health/sync/remote/remoteStore';
import { beforeEach, describe, expect, test } from 'vitest';
import { adultAnswers } from '../../support/testPhone';
import { createCredentials, PASSWORD } from '../../support/testServerClient';
import { createFailure, listBackends } from './backends';

const createChunkRecord = (at: number, overrides = {}) =>
  createRecord(sampleChunks, { ...createStepChunks([at])[0], ...overrides });

const createWeightRecords = (count: number, idPrefix = 'w') =>
  Array.from({ length: count }, (_, index) => createWeightRecord(`${idPrefix}${index}`));

describe.each(await listBackends())('RemoteStore: $name', ({ connect }) => {
  let server, backend, uid, remote;

  beforeEach(async () => {
    server = connect();
    backend = server.createBackend();
    ({ uid } = (await backend.auth.signUp(createCredentials())).value);
    remote = backend.remoteStoreOf(uid);
  });

  const pushRecords = async (...records) => (await remote.push({ records })).value;

  test('a repeated push stores the record once', async () => {
    const record = createWeightRecord('a');
    await pushRecords(record);
    await pushRecords(record);
    expect(await pullAllRecords(remote)).toEqual([record]);
  });

  test('the later stamp wins over the later arrival', async () => {
    const newerRecord = createWeightRecord('a', { value: 72 }, { at: SAMPLE_AT + 1 });
    await pushRecords(newerRecord);
    await pushRecords(createWeightRecord('a', { value: 71 }));
    expect(await pullAllRecords(remote)).toEqual([newerRecord]);
  });

  test('a delete wins over a later edit', async () => {
    const tombstone = { ...createWeightRecord('a'), data: null };
    await pushRecords(tombstone);
    await pushRecords(createWeightRecord('a', {}, { at: SAMPLE_AT + 1 }));
    expect(await pullAllRecords(remote)).toEqual([tombstone]);
  });

  test('two versions of a sample chunk merge by union', async () => {
    await pushRecords(createChunkRecord(SAMPLE_AT));
    await pushRecords(createChunkRecord(SAMPLE_AT + MINUTE_MS));
    const [{ data }] = await pullAllRecords(remote);
    expect(samplesIn(data).map(({ at }) => at)).toEqual([SAMPLE_AT, SAMPLE_AT + MINUTE_MS]);
  });

  test('unknown fields survive a round trip', async () => {
    const record = createWeightRecord('a', { futureField: { nested: [1] } });
    await pushRecords(record);
    expect(await pullAllRecords(remote)).toEqual([record]);
  });

  test.each(['\u0000', '\ud83d', "'); drop table records; --", 'a\nb\\n"c"', 'null', '😀'])(
    'the note %j survives a round trip',
    async (note) => {
      const record = createWeightRecord('a', { note });
      await pushRecords(record);
      expect(await pullAllRecords(remote)).toEqual([record]);
    },
  );

  test.each([
    ['an out-of-range value', createWeightRecord('bad', { value: -1 }), 'invalid'],
    ['samples that are not base64', createChunkRecord(SAMPLE_AT, { samples: 'abc' }), 'invalid'],
    ['an unknown entity', createRecord({ name: 'future' }, { id: 'bad' }), 'unknownEntity'],
  ])('a record with %s is refused without blocking its batch', async (_name, badRecord, reason) => {
    const validRecord = createWeightRecord('valid');
    expect((await pushRecords(badRecord, validRecord)).refused).toMatchObject([{ index: 0, reason }]);
    expect(await pullAllRecords(remote)).toEqual([validRecord]);
  });

  test('a future stamp is not stored, and is answered with the server time', async () => {
    const { early } = await pushRecords(createWeightRecord('a', {}, { at: SAMPLE_AT + 365 * DAY_MS }));
    expect(parseStamp(early[0].stamp).at).toBe(server.clock.now());
    expect(await pullAllRecords(remote)).toEqual([]);
  });

  test('a batch over MAX_BATCH_RECORDS is too large', async () => {
    const records = createWeightRecords(MAX_BATCH_RECORDS + 1);
    expect(await remote.push({ records })).toMatchObject(createFailure('tooLarge'));
  });

  test('a pull from a cursor returns only later changes', async () => {
    await pushRecords(createWeightRecord('earlier'));
    const { cursor } = (await remote.pull(undefined)).value;
    await pushRecords(createWeightRecord('later'));
    expect(await pullAllRecords(remote, cursor)).toMatchObject([{ id: 'later' }]);
  });

  test('an up-to-date phone does not download its own push', async () => {
    const { cursor } = (await remote.pull(undefined)).value;
    const reply = (await remote.push({ records: [createWeightRecord('a')], cursor })).value;
    expect(await pullAllRecords(remote, reply.cursor)).toEqual([]);
  });

  test('a first pull returns the profile, then the latest day first', async () => {
    const settings = { disclaimerAcceptedAt: SAMPLE_AT, backgroundSync: false, backgroundGps: false };
    await pushRecords(
      createWeightRecord('yesterday', { takenAt: SAMPLE_AT - DAY_MS }),
      createRecord(profiles, { id: PROFILE_ID, ...adultAnswers, ...settings }),
      createWeightRecord('today'),
      createWeightRecord('lastWeek', { takenAt: SAMPLE_AT - 7 * DAY_MS }),
    );
    const ids = (await pullAllRecords(remote)).map(({ id }) => id);
    expect(ids).toEqual([PROFILE_ID, 'today', 'yesterday', 'lastWeek']);
  });

  test('a first pull of several pages includes records written between its pages', async () => {
    await pushRecords(...createWeightRecords(MAX_BATCH_RECORDS, 'a'));
    await pushRecords(...createWeightRecords(10, 'b'));
    const firstPage = (await remote.pull(undefined)).value;
    await pushRecords(...createWeightRecords(5, 'c'));
    const records = [...firstPage.records, ...(await pullAllRecords(remote, firstPage.cursor))];
    expect(new Set(records.map(({ id }) => id)).size).toBe(MAX_BATCH_RECORDS + 15);
  });

  test('a cursor from another history is rejected, although the counter has passed it', async () => {
    const otherBackend = server.createBackend();
    const otherUser = (await otherBackend.auth.signUp(createCredentials())).value;
    const otherReply = await otherBackend
      .remoteStoreOf(otherUser.uid)
      .push({ records: createWeightRecords(1) });
    for (const record of createWeightRecords(2)) await pushRecords(record);
    expect(await remote.pull(otherReply.value.cursor)).toMatchObject(createFailure('historyChanged'));
  });

  test('the store of one account does not use the session of the next', async () => {
    await backend.auth.signOut();
    await backend.auth.signUp(createCredentials());
    expect(await remote.push({ records: [createWeightRecord('a')] })).toMatchObject(
      createFailure('signedOut'),
    );
  });

  test('a push after account deletion fails with accountErased', async () => {
    await backend.auth.deleteAccount(PASSWORD);
    expect(await remote.push({ records: [createWeightRecord('a')] })).toMatchObject(
      createFailure('accountErased'),
    );
  });
});
