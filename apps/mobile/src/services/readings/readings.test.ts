import { measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { ALL_DAYS } from '@health/domain/time/localDay';
import { currentMoment } from '@health/domain/time/moment';
import { expect, test } from 'vitest';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { listReadings } from '../../data/readings/readingQueries';
import { listRollups } from '../../data/rollups/rollupQueries';
import { syncQueue } from '../../data/store/systemTables';
import { startReadings } from './startReadings';

async function openPhone(ports = testPorts()) {
  const context = await openTestContext(ports);
  return {
    ...context,
    readings: startReadings(context),
    moment: currentMoment(ports.clock),
    pressures: () => listReadings(context.store, 'systolic', ALL_DAYS),
    rollups: async (grain) => {
      await context.derivations.settle();
      return listRollups(context.store, 'systolic', grain, ALL_DAYS);
    },
  };
}

test('a reading is stored, queued and rolled up by day, week and month', async () => {
  const { readings, moment, store, rollups } = await openPhone();
  await readings.add({ values: { systolic: 190, diastolic: 115 }, moment });
  await readings.add({
    values: { systolic: 120, diastolic: 80 },
    moment: { ...moment, at: moment.at - 86_400_000 },
  });

  expect(await store.count(syncQueue)).toBe(4);
  expect(await rollups('day')).toHaveLength(2);
  expect(await rollups('week')).toMatchObject([
    { start: '2026-06-08', count: 2, min: 120, max: 190, last: 190 },
  ]);
  expect(await rollups('month')).toMatchObject([{ start: '2026-06-01', sum: 310 }]);
});

test('moving a reading to another month corrects both months', async () => {
  const { readings, moment, pressures, rollups } = await openPhone();
  await readings.add({ values: { systolic: 130, diastolic: 80 }, moment });
  await rollups('month');
  await readings.edit((await pressures())[0], {
    values: { systolic: 130, diastolic: 80 },
    moment: { ...moment, at: Date.parse('2026-05-02T08:00Z') },
  });

  expect(await rollups('month')).toMatchObject([{ start: '2026-05-01', count: 1 }]);
});

test('a pulse can be cleared and typed again', async () => {
  const { readings, moment, pressures } = await openPhone();
  await readings.add({ values: { systolic: 130, diastolic: 80, pulse: 60 }, moment });
  await readings.edit((await pressures())[0], { values: { systolic: 130, diastolic: 80 }, moment });
  expect((await pressures())[0].values).toEqual({ systolic: 130, diastolic: 80 });

  await readings.edit((await pressures())[0], {
    values: { systolic: 130, diastolic: 80, pulse: 72 },
    moment,
    note: `it's "<b>" \u{1F600}`,
  });
  expect(await pressures()).toMatchObject([
    { values: { systolic: 130, pulse: 72 }, note: `it's "<b>" \u{1F600}` },
  ]);
});

test('a deleted reading leaves the charts at once, and undo brings it back', async () => {
  const { readings, moment, pressures, rollups } = await openPhone();
  await readings.add({ values: { systolic: 130, diastolic: 80 }, moment });
  const undo = await readings.remove((await pressures())[0]);
  expect(await rollups('month')).toEqual([]);

  await undo();
  expect(await pressures()).toHaveLength(1);
  expect(await rollups('month')).toHaveLength(1);
});

test('a delete that could still be undone is completed after a kill', async () => {
  const ports = testPorts();
  const killed = await openPhone(ports);
  await killed.readings.add({ values: { systolic: 130, diastolic: 80 }, moment: killed.moment });
  await killed.readings.remove((await killed.pressures())[0]);
  await killed.derivations.settle();

  const restarted = await openPhone(ports);
  await restarted.derivations.settle();
  expect((await restarted.store.list(syncQueue)).map(({ op }) => op)).toEqual(['delete', 'delete']);
});

test('a resent reading neither overwrites an edit nor returns after a delete', async () => {
  const { readings, moment, store, deletes, pressures } = await openPhone();
  const sent = toMeasurements(
    'r1',
    { systolic: 130, diastolic: 80 },
    { takenAt: moment.at, utcOffsetMin: 60, source: 'device' },
  );
  const resend = () => store.write((transaction) => transaction.save(measurements, sent, 'automatic'));
  await resend();
  await readings.edit((await pressures())[0], {
    values: { systolic: 130, diastolic: 80 },
    moment,
    note: 'after coffee',
  });
  await resend();
  expect(await pressures()).toMatchObject([{ note: 'after coffee' }]);

  await readings.remove((await pressures())[0]);
  await deletes.commitAll();
  await resend();
  expect(await pressures()).toEqual([]);
});

test('deleting a device reading takes its hidden imported twin along', async () => {
  const { readings, moment, store, pressures } = await openPhone();
  const values = { systolic: 137, diastolic: 87 };
  await store.write((transaction) =>
    transaction.save(measurements, [
      ...toMeasurements('file', values, { takenAt: moment.at, utcOffsetMin: 60, source: 'import' }),
      ...toMeasurements('cuff', values, { takenAt: moment.at + 42_000, utcOffsetMin: 60, source: 'device' }),
    ]),
  );
  expect(await pressures()).toMatchObject([{ id: 'cuff' }]);

  await readings.remove((await pressures())[0]);
  expect(await pressures()).toEqual([]);
});
