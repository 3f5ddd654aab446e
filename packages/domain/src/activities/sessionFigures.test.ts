import { expect, test } from 'vitest';
import {
  createMinutes,
  createRecording,
  createSession,
  createSpan,
  testBody,
} from '../../../../test/support/activityFixtures';
import { withFigures } from './sessionFigures';

const { person, weightKg } = testBody;
const run = { ...createSession(0, 30), weightKg };
const createSamples = (bpm: number, minuteCount = 30) => ({
  steps: createMinutes(minuteCount, { value: 160 }),
  heartRate: createMinutes(minuteCount, { value: bpm }),
});

test('126 bpm at age 40 is time in zone 3', () => {
  expect(withFigures(run, createSamples(126), person).zoneSeconds).toEqual([0, 0, 1800, 0, 0]);
});

test('150 bpm with an own maximum of 195 is time in zone 3', () => {
  expect(withFigures(run, createSamples(150), { ...person, ownMaxHr: 195 }).zoneSeconds).toEqual([
    0, 0, 1800, 0, 0,
  ]);
});

test('a gap in heart rate adds no zone time', () => {
  expect(withFigures(run, createSamples(126, 10), person).zoneSeconds).toEqual([0, 0, 600, 0, 0]);
});

test('the average heart rate is weighted by time, not by sample count', () => {
  const sparseSamples = createMinutes(15, { value: 100 });
  const denseSamples = createRecording([['run', 15]], createSpan(15, 30).startAt).hr;
  expect(withFigures(run, { steps: [], heartRate: [...sparseSamples, ...denseSamples] }, person).avgHr).toBe(
    (100 + 152) / 2,
  );
});

test('steps during a pause are excluded', () => {
  expect(withFigures({ ...run, pauses: [createSpan(10, 20)] }, createSamples(150), person).steps).toBe(
    20 * 160,
  );
});

test('a ride has no step count', () => {
  expect(withFigures({ ...run, kind: 'cycle' }, createSamples(150), person).steps).toBeUndefined();
});
