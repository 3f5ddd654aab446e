import { liveSinceLastNight, sleepLastNight } from '@health/dev/wearables/routines';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { minuteOfDay } from '@health/domain/time/moment';
import { expect, test } from 'vitest';
import { createActs } from '../../../../../test/support/wearables/createActs';
import {
  createPhoneWithWatch,
  createWearablePhone,
} from '../../../../../test/support/wearables/wearablePhone';
import { getSleepOfDay } from '../../data/sleep/sleepQueries';
import { saveBatch } from '../../data/wearables/saveBatch';

const BEDTIME_AT = Date.parse('2026-06-09T22:45+01:00');
const MODEL_TOLERANCE_MIN = 10;

/** Asleep from 23:00 to 02:00. */
const recordFirstHalf = (watch) =>
  watch.wear(createActs(['sit', 15], ['sleep', 180], ['sit', 10]), BEDTIME_AT);

/** Asleep from 02:30 to 07:00. */
const recordSecondHalf = (watch) =>
  watch.wear(createActs(['sit', 20], ['sleep', 270], ['sit', 10]), Date.parse('2026-06-10T02:10+01:00'));

test('a 450-minute night and a 40-minute nap are detected separately in a full day of samples', async () => {
  const { watch, clock, store, syncDevices } = await createPhoneWithWatch({ time: '2026-06-10T20:00Z' });
  liveSinceLastNight(watch, clock);
  await syncDevices();

  const { night, naps } = await getSleepOfDay(store, '2026-06-10');
  expect(Math.abs(night.asleepMin - 450)).toBeLessThanOrEqual(MODEL_TOLERANCE_MIN);
  expect(naps).toHaveLength(1);
  expect(Math.abs(naps[0].asleepMin - 40)).toBeLessThanOrEqual(MODEL_TOLERANCE_MIN);
});

test('a night sent in two syncs equals the same night sent in one', async () => {
  const twoSyncs = await createPhoneWithWatch();
  const oneSync = await createPhoneWithWatch();
  for (const recordHalf of [recordFirstHalf, recordSecondHalf]) {
    recordHalf(twoSyncs.watch);
    recordHalf(oneSync.watch);
    await twoSyncs.syncDevices();
  }
  await oneSync.syncDevices();

  const expectedNights = await oneSync.store.list(sleepNights);
  expect(expectedNights).toMatchObject([{ date: '2026-06-10', awakenings: 1 }]);
  expect(await twoSyncs.store.list(sleepNights)).toEqual(expectedNights);
});

test('sleep first synced before midnight moves to the waking date', async () => {
  const { watch, syncDevices, store } = await createPhoneWithWatch();
  watch.wear(createActs(['sit', 10], ['sleep', 100]), Date.parse('2026-06-09T21:50+01:00'));
  await syncDevices();
  expect(await store.list(sleepNights)).toMatchObject([{ date: '2026-06-09' }]);

  watch.wear(createActs(['sleep', 400], ['sit', 10]), Date.parse('2026-06-09T23:40+01:00'));
  await syncDevices();
  expect(await store.list(sleepNights)).toMatchObject([{ date: '2026-06-10' }]);
});

test('a deleted night stays deleted when more of its samples arrive', async () => {
  const { watch, syncDevices, store, wearables, context, getDayValue } = await createPhoneWithWatch();
  recordSecondHalf(watch);
  await syncDevices();
  await wearables.removeSleep((await getSleepOfDay(store, '2026-06-10')).night);
  await context.deletes.commitAll();

  recordFirstHalf(watch);
  await syncDevices();
  expect(await getDayValue('asleepMin')).toBeUndefined();
});

test('an unworn watch records no sleep', async () => {
  const { watch, syncDevices, store } = await createPhoneWithWatch();
  watch.wear(createActs(['sit', 20], ['unworn', 480], ['sit', 20]), BEDTIME_AT);
  await syncDevices();
  expect(await store.list(sleepNights)).toEqual([]);
});

test('a charging watch records no sleep', async () => {
  const { watch, syncDevices, store } = await createPhoneWithWatch();
  watch.hardware.charging = true;
  recordFirstHalf(watch);
  await syncDevices();
  expect(await store.list(sleepNights)).toEqual([]);
});

test('sleep is removed once later samples show hours without any movement', async () => {
  const { store } = await createWearablePhone();
  function saveZeroMovement(durationMin: number) {
    const movement = Array.from({ length: 2 * durationMin }, (_, index) => ({
      at: BEDTIME_AT + index * 30_000,
      utcOffsetMin: 60,
      value: 0,
    }));
    return store.write((transaction) =>
      saveBatch(transaction, { source: 'watch', sourceId: 'watch' }, { samples: { movement } }),
    );
  }
  await saveZeroMovement(90);
  expect(await store.count(sleepNights)).toBe(1);
  await saveZeroMovement(480);
  expect(await store.count(sleepNights)).toBe(0);
});

test('a night in London keeps its 07:00 wake time when first synced in Los Angeles', async () => {
  const { watch, clock, syncDevices, store } = await createPhoneWithWatch({ time: '2026-01-12T08:00Z' });
  sleepLastNight(watch, clock);
  clock.set('2026-01-12T22:00Z');
  clock.moveTo('America/Los_Angeles');
  await syncDevices();

  const { night } = await getSleepOfDay(store, '2026-01-12');
  expect(Math.abs(minuteOfDay(night.waking) - 7 * 60)).toBeLessThanOrEqual(MODEL_TOLERANCE_MIN);
});

test('deleting an evening nap does not delete the night that follows it', async () => {
  const { watch, clock, syncDevices, store, wearables, context, getDayValue } = await createPhoneWithWatch({
    time: '2026-06-09T22:30+01:00',
  });
  watch.wear(createActs(['sit', 10], ['sleep', 40], ['sit', 10]), Date.parse('2026-06-09T21:30+01:00'));
  await syncDevices();
  await wearables.removeSleep((await getSleepOfDay(store, '2026-06-09')).naps[0]);
  await context.deletes.commitAll();

  clock.set('2026-06-10T08:00+01:00');
  sleepLastNight(watch, clock);
  await syncDevices();
  expect(Math.abs((await getDayValue('asleepMin')) - 450)).toBeLessThanOrEqual(MODEL_TOLERANCE_MIN);
});

test.each([
  { eveningSleepMin: 150, expectedPartCount: 2 },
  { eveningSleepMin: 40, expectedPartCount: 1 },
])(
  'after $eveningSleepMin minutes of evening sleep and 90 awake across midnight, the night has $expectedPartCount part(s)',
  async ({ eveningSleepMin, expectedPartCount }) => {
    const { watch, syncDevices, store } = await createPhoneWithWatch();
    watch.wear(
      createActs(['sit', 180 - eveningSleepMin], ['sleep', eveningSleepMin], ['sit', 80]),
      Date.parse('2026-06-09T20:30+01:00'),
    );
    await syncDevices();
    watch.wear(createActs(['sit', 10], ['sleep', 300], ['sit', 10]), Date.parse('2026-06-10T00:50+01:00'));
    await syncDevices();

    expect((await getSleepOfDay(store, '2026-06-10')).night.parts).toHaveLength(expectedPartCount);
  },
);
