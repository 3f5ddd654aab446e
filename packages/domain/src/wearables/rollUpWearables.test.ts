import { expect, test } from 'vitest';
import { packSamples } from './packSamples';
import { rollUpWearables } from './rollUpWearables';

const DAY = '2026-06-10';

const createSample = (time: string, value: number, day = DAY) => ({
  at: Date.parse(`${day}T${time}Z`),
  utcOffsetMin: 0,
  value,
});

const packSource = (source, samples) => packSamples({ source, sourceId: source }, samples);

const importedTotal = {
  id: 'total',
  type: 'steps',
  value: 9000,
  takenAt: Date.parse(`${DAY}T12:00Z`),
  utcOffsetMin: 0,
};

function computeDayValue(metric: string, records) {
  const allRecords = { profile: undefined, chunks: [], sessions: [], measurements: [], ...records };
  const [{ rollups }] = rollUpWearables([DAY], allRecords, Date.parse('2026-06-12T00:00Z'));
  return rollups.find((rollup) => rollup.metric === metric)?.last;
}

test('the watch supersedes an import for the minutes that both recorded', () => {
  const chunks = [
    ...packSource('import', { steps: [createSample('09:00', 90), createSample('09:01', 40)] }),
    ...packSource('watch', { steps: [createSample('09:00', 70)] }),
  ];
  expect(computeDayValue('steps', { chunks })).toBe(70 + 40);
});

test('a band counter read hours after a walk does not double the steps that the watch recorded', () => {
  const chunks = [
    ...packSource('watch', { steps: [createSample('09:00', 100), createSample('09:01', 100)] }),
    ...packSource('band', { stepCounter: [createSample('12:00', 250)] }),
  ];
  expect(computeDayValue('steps', { chunks })).toBe(250);
});

test('a band counter restarts from zero at midnight', () => {
  const stepCounter = [createSample('22:00', 700, '2026-06-09'), createSample('10:00', 900)];
  expect(computeDayValue('steps', { chunks: packSource('band', { stepCounter }) })).toBe(900);
});

test('the previous day’s counter value, read just after midnight, is ignored', () => {
  const stepCounter = [
    createSample('23:59', 8000, '2026-06-09'),
    createSample('00:00:05', 8000),
    createSample('08:00', 300),
  ];
  expect(computeDayValue('steps', { chunks: packSource('band', { stepCounter }) })).toBe(300);
});

test('an imported daily total counts on a day without wearable steps', () => {
  expect(computeDayValue('steps', { measurements: [importedTotal] })).toBe(9000);
});

test('an imported daily total is not added to wearable steps', () => {
  const chunks = packSource('watch', { steps: [createSample('09:00', 70)] });
  expect(computeDayValue('steps', { chunks, measurements: [importedTotal] })).toBe(70);
});

test('a heart-rate strap alone gives no resting heart rate', () => {
  const hr = ['09:00', '09:01', '09:02', '09:03', '09:04'].map((time) => createSample(time, 130));
  expect(computeDayValue('restingHr', { chunks: packSource('heartRateStrap', { hr }) })).toBeUndefined();
});
