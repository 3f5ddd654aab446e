import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { recoveryAfter } from './recovery';
import { restingHeartRate } from './restingRate';
import { listZoneRanges, maxHrOf, zoneOf } from './zones';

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

describe('resting heart rate', () => {
  const createMinutes = (rates: (number | undefined)[]) =>
    rates.map((bpm, index) => ({ at: index * 60_000, utcOffsetMin: 0, steps: 0, bpm }));

  test('is the lowest five-minute mean', () => {
    expect(restingHeartRate(createMinutes([80, 60, 60, 50, 60, 60, 80]))).toBe(58);
  });

  test('accepts a sample every second minute', () => {
    expect(restingHeartRate(createMinutes([54, undefined, 56, undefined, 58]))).toBe(56);
  });

  test('is undefined with only two samples in five minutes', () => {
    expect(restingHeartRate(createMinutes([54, undefined, undefined, undefined, 58]))).toBeUndefined();
  });

  test('excludes a window that contains steps', () => {
    const minutes = createMinutes([60, 60, 60, 60, 60]);
    minutes[2].steps = 12;
    expect(restingHeartRate(minutes)).toBeUndefined();
  });

  test('excludes a window that contains a gap', () => {
    const minutes = createMinutes([60, 60, 60, 60, 60, 60]).filter((_, index) => index !== 2);
    expect(restingHeartRate(minutes)).toBeUndefined();
  });
});

describe('recovery', () => {
  const createSample = (second: number, value: number) => ({ at: second * 1000, utcOffsetMin: 0, value });

  test('is the decrease in the 60 seconds after a session', () => {
    expect(recoveryAfter([createSample(0, 152), createSample(30, 140), createSample(60, 128)], 0)).toBe(24);
  });

  test('is undefined without a sample near 60 seconds', () => {
    expect(recoveryAfter([createSample(0, 152), createSample(120, 110)], 0)).toBeUndefined();
  });
});
