import { addSampleHistory } from '@health/dev/sample/sampleHistory';
import { sum } from '@health/domain/lists';
import { measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { runInAction } from 'mobx';
import { expect, test } from 'vitest';
import { createWearablePhone } from '../../../../../test/support/wearables/wearablePhone';
import { listSamplePoints } from '../../data/wearables/samplePoints';
import { saveBatch } from '../../data/wearables/saveBatch';

/** Mifflin-St Jeor for the test profile: a 40-year-old man of 175 cm and 70 kg. */
const RESTING_KCAL = 1599;
const pollOptions = { timeout: 30_000 };

function saveMinute({ store }, day: string, stepCount = 0, bpm = 70) {
  const moment = { at: Date.parse(`${day}T08:00+01:00`), utcOffsetMin: 60 };
  const samples = { steps: [{ ...moment, value: stepCount }], hr: [{ ...moment, value: bpm }] };
  return store.write((transaction) =>
    saveBatch(transaction, { source: 'watch', sourceId: 'watch' }, { samples }),
  );
}

test('total calories at noon include half of the daily resting burn', async () => {
  const phone = await createWearablePhone({ time: '2026-06-10T12:00+01:00' });
  await saveMinute(phone, '2026-06-10');
  expect(await phone.getDayValue('totalKcal')).toBe(Math.round(RESTING_KCAL / 2));
});

test('a partial day gets its full resting burn when the app returns to the foreground the next day', async () => {
  const phone = await createWearablePhone({ time: '2026-06-10T12:00+01:00' });
  const { inForeground } = phone.context.ports;
  await saveMinute(phone, '2026-06-10');
  await phone.context.derivations.settle();

  runInAction(() => inForeground.set(false));
  phone.clock.set('2026-06-11T08:00+01:00');
  runInAction(() => inForeground.set(true));
  await expect.poll(() => phone.getDayValue('totalKcal', '2026-06-10'), pollOptions).toBe(RESTING_KCAL);
});

test('a weigh-in changes the resting burn of later days only', async () => {
  const phone = await createWearablePhone();
  await saveMinute(phone, '2026-06-01');
  await saveMinute(phone, '2026-06-08');
  await phone.context.derivations.settle();

  const origin = {
    takenAt: Date.parse('2026-06-05T07:00+01:00'),
    utcOffsetMin: 60,
    source: 'manual',
  } as const;
  await phone.store.write((transaction) =>
    transaction.save(measurements, toMeasurements('weigh-in', { weight: 65 }, origin)),
  );
  expect(await phone.getDayValue('totalKcal', '2026-06-01')).toBe(RESTING_KCAL);
  expect(await phone.getDayValue('totalKcal', '2026-06-08')).toBe(RESTING_KCAL - 50);
});

test('a new maximum heart rate recomputes the active minutes of earlier days', async () => {
  const phone = await createWearablePhone();
  await saveMinute(phone, '2026-06-01', 40, 118);
  expect(await phone.getDayValue('activeMin', '2026-06-01')).toBe(1);

  await phone.profile.update({ ownMaxHr: 200 });
  await expect.poll(() => phone.getDayValue('activeMin', '2026-06-01'), pollOptions).toBe(0);
});

test.each(['steps', 'activeMin', 'activeKcal', 'totalKcal'] as const)(
  'hourly %s points sum to the daily value',
  async (metric) => {
    const { context, store, clock, getDayValue } = await createWearablePhone();
    await addSampleHistory(context, 2, { seed: 1, heavy: false, clock });
    const points = await listSamplePoints(store, metric, '2026-06-10');
    expect(Math.round(sum(points.map((point) => point.sum)))).toBe(await getDayValue(metric));
  },
);
