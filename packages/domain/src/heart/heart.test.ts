import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createSession } from '../../../../test/support/activityFixtures';
import { computeMinuteRates } from './minuteRates';
import { listRecoveries, recoveryAfter } from './recovery';
import { computeRestingHeartRate } from './restingRate';
import { listZoneRanges, maxHrOf, zoneOf } from './zones';

const createSample = (second: number, value: number) => ({ at: second * 1000, utcOffsetMin: 0, value });

describe('zones', () => {
  test.each([
    [89, 0],
    [90, 1],
    [125, 2],
    [126, 3],
    [150, 4],
    [200, 5],
  ])('%i bpm at age 40 is zone %i', (bpm, expectedZone) => {
    expect(zoneOf(bpm, maxHrOf({ ageYears: 40 }))).toBe(expectedZone);
  });

  test('150 bpm at age 40 is zone 3 with a custom maximum of 195', () => {
    expect(zoneOf(150, maxHrOf({ ageYears: 40, ownMaxHr: 195 }))).toBe(3);
  });

  test('the listed bounds of each zone agree with zoneOf', () => {
    fc.assert(
      fc.property(fc.integer({ min: 100, max: 230 }), (maxHr) => {
        for (const { zone, minBpm, maxBpm } of listZoneRanges(maxHr))
          expect([minBpm - 1, minBpm, maxBpm].map((bpm) => zoneOf(bpm, maxHr))).toEqual([
            zone - 1,
            zone,
            zone,
          ]);
      }),
    );
  });
});

test('the rate of a minute is the mean of its samples', () => {
  const samples = [createSample(0, 60), createSample(30, 70), createSample(120, 80)];
  expect([...computeMinuteRates(samples).bpm]).toEqual([65, 0, 80]);
});

describe('resting heart rate', () => {
  const createRates = (...bpm: number[]) => ({ startAt: 0, bpm: Uint16Array.from(bpm) });

  test('is the lowest five-minute mean', () => {
    expect(computeRestingHeartRate(createRates(80, 60, 60, 50, 60, 60, 80), [])).toBe(58);
  });

  test('accepts a sample every second minute', () => {
    expect(computeRestingHeartRate(createRates(54, 0, 56, 0, 58), [])).toBe(56);
  });

  test('is undefined with only two samples in five minutes', () => {
    expect(computeRestingHeartRate(createRates(54, 0, 0, 0, 58), [])).toBeUndefined();
  });

  test('excludes a window that overlaps activity', () => {
    expect(
      computeRestingHeartRate(createRates(60, 60, 60, 60, 60), [{ startAt: 120_000, endAt: 180_000 }]),
    ).toBeUndefined();
  });

  test('ignores activity before the first sample', () => {
    expect(
      computeRestingHeartRate(createRates(60, 60, 60, 60, 60), [{ startAt: -120_000, endAt: -60_000 }]),
    ).toBe(60);
  });
});

describe('recovery', () => {
  test('is the decrease in the 60 seconds after a session', () => {
    expect(recoveryAfter([createSample(0, 152), createSample(30, 140), createSample(60, 128)], 0)).toBe(24);
  });

  test('is undefined without a sample near 60 seconds', () => {
    expect(recoveryAfter([createSample(0, 152), createSample(120, 110)], 0)).toBeUndefined();
  });

  test('is listed once for a session that was both recorded and imported', () => {
    const recorded = createSession(0, 30);
    const imported = createSession(0, 30, { id: 'imported', importId: 'import' });
    const endS = recorded.endAt / 1000;
    const heartRate = [createSample(endS, 152), createSample(endS + 60, 128)];
    expect(listRecoveries(heartRate, [recorded, imported])).toEqual([createSample(endS, 24)]);
  });
});
