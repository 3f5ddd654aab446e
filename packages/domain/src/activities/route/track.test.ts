import { randomLcg, randomNormal } from 'd3-random';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  createFixes,
  createSpan,
  METRES_PER_DEGREE,
  START_AT,
} from '../../../../../test/support/activityFixtures';
import type { Span } from '../span';
import type { Fix } from './activityRoute';
import { createCheckpoint, extendCheckpoint } from './checkpoint';
import { splitsOf } from './splits';
import { buildTrack, getRouteTotals } from './track';

const buildRunTrack = (fixes: Fix[], pauses: Span[] = []) =>
  buildTrack(fixes, { kind: 'run', ...createSpan(0, 60), pauses });

const offsetFix = (fix: Fix, northM: number, eastM = 0): Fix => ({
  ...fix,
  lat: fix.lat + northM / METRES_PER_DEGREE,
  lon: fix.lon + eastM / METRES_PER_DEGREE,
});

const createNoise = (deviationM: number) => randomNormal.source(randomLcg(1))(0, deviationM);

const getRelativeError = (actual: number, expected: number) => Math.abs(actual / expected - 1);

const threeKilometres = createFixes([{ durationS: 1000, speedMps: 3 }]);

describe('a 5 km route with a 10-minute stop in poor reception and one fix 2 km away', () => {
  const half = { durationS: 1000, speedMps: 2.5 };
  const nextNoiseM = createNoise(8);
  const fixes = createFixes([half, { durationS: 600, speedMps: 0 }, half])
    .map((fix, second) => (second > 1000 && second < 1600 ? offsetFix(fix, nextNoiseM(), nextNoiseM()) : fix))
    .map((fix, second) => (second === 1300 ? offsetFix(fix, 2000) : fix));

  test('measures 5 km within 2%', () => {
    expect(getRelativeError(buildRunTrack(fixes).distanceM, 5000)).toBeLessThan(0.02);
  });

  test('leaves the stop out of the moving time', () => {
    expect(getRelativeError(buildRunTrack(fixes).movingS, 2000)).toBeLessThan(0.02);
  });
});

describe('distance', () => {
  test('3 m of jitter on every fix adds under 2%', () => {
    const nextNoiseM = createNoise(3);
    const fixes = threeKilometres.map((fix) => offsetFix(fix, nextNoiseM(), nextNoiseM()));
    expect(getRelativeError(buildRunTrack(fixes).distanceM, 3000)).toBeLessThan(0.02);
  });

  test('a burst of outliers during the route does not change it', () => {
    const burst = fc.record({
      startIndex: fc.integer({ min: 30, max: 950 }),
      fixCount: fc.integer({ min: 1, max: 15 }),
      offsetM: fc.integer({ min: 200, max: 50_000 }),
    });
    fc.assert(
      fc.property(burst, ({ startIndex, fixCount, offsetM }) => {
        const fixes = threeKilometres.map((fix, i) =>
          i >= startIndex && i < startIndex + fixCount ? offsetFix(fix, offsetM) : fix,
        );
        expect(buildRunTrack(fixes).distanceM).toBeCloseTo(3000, 0);
      }),
    );
  });

  test('is finite for arbitrary coordinates', () => {
    const fix = fc.record({
      lat: fc.double(),
      lon: fc.double(),
      t: fc.integer({ min: START_AT, max: START_AT + 60_000 }),
    });
    fc.assert(fc.property(fc.array(fix), (fixes) => Number.isFinite(buildRunTrack(fixes).distanceM)));
  });

  test('duplicate and out-of-order fixes change nothing', () => {
    expect(buildRunTrack([...threeKilometres, ...threeKilometres].reverse())).toEqual(
      buildRunTrack(threeKilometres),
    );
  });

  test('a lost signal is interpolated with a straight line', () => {
    const fixes = threeKilometres.filter((_, second) => second < 300 || second > 540);
    expect(buildRunTrack(fixes).distanceM).toBeCloseTo(3000, 0);
  });

  test('movement during a pause is excluded', () => {
    expect(buildRunTrack(threeKilometres, [createSpan(5, 10)]).distanceM).toBeCloseTo(3000 - 900, 0);
  });

  test('a route may cross the date line', () => {
    expect(buildRunTrack(createFixes([{ durationS: 1000, speedMps: 3 }], 179.99)).distanceM).toBeCloseTo(
      3000,
      0,
    );
  });
});

describe('totals', () => {
  test('a stationary receiver gives no totals', () => {
    expect(getRouteTotals(buildRunTrack(createFixes([{ durationS: 600, speedMps: 0 }])))).toBeUndefined();
  });

  test('time after the last fix is untracked', () => {
    expect(buildRunTrack(threeKilometres).untrackedS).toBe(3600 - 1000);
  });

  test('extending a checkpoint gives the totals of the whole route', () => {
    const session = { kind: 'run', startAt: START_AT } as const;
    const checkpoint = createCheckpoint(threeKilometres.slice(0, 900), session);
    const totals = getRouteTotals(extendCheckpoint(checkpoint, threeKilometres.slice(900), session));
    expect(totals).toEqual({ distanceM: 3000, movingS: 1000, untrackedS: 0 });
  });
});

describe('splits', () => {
  const listRoundedSplits = (fixes: Fix[], splitM: number) =>
    splitsOf(buildRunTrack(fixes), splitM).map(({ distanceM, movingS }) => ({
      distanceM: Math.round(distanceM),
      movingS: Math.round(movingS),
    }));

  test('each kilometre has its own time', () => {
    const fixes = createFixes([
      { durationS: 400, speedMps: 2.5 },
      { durationS: 251, speedMps: 4 },
    ]);
    expect(listRoundedSplits(fixes, 1000).map(({ movingS }) => movingS)).toEqual([400, 250]);
  });

  test('the remainder follows the last whole mile', () => {
    expect(listRoundedSplits(threeKilometres, 1609.344).map(({ distanceM }) => distanceM)).toEqual([
      1609, 1391,
    ]);
  });
});
