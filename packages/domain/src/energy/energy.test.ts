import { describe, expect, test } from 'vitest';
import {
  createMinutes,
  createSession,
  createSpan,
  TEST_DAY,
  testBody,
} from '../../../../test/support/activityFixtures';
import { rateAtHeartRate } from './burnRates';
import { dayActivity } from './dayActivity';
import { restingKcalPerDay } from './restingBurn';
import { estimateSessionKcal } from './sessionKcal';

const RESTING_KCAL_PER_HOUR = 1598.75 / 24;

describe('published formulas at 70 kg, 175 cm and 40 years', () => {
  test.each([
    ['male', 1598.75],
    ['female', 1432.75],
  ] as const)('Mifflin-St Jeor, %s: %d kcal a day', (sex, expectedKcal) => {
    expect(restingKcalPerDay({ ...testBody.person, sex }, 70)).toBe(expectedKcal);
  });

  test.each([
    ['male', 13.2],
    ['female', 8.68],
  ] as const)('Keytel at 140 bpm, %s: %d kcal a minute', (sex, expectedKcal) => {
    expect(rateAtHeartRate(140, { ...testBody, person: { ...testBody.person, sex } })).toBeCloseTo(
      expectedKcal,
    );
  });
});

describe('calories of a one-hour session', () => {
  const run = createSession(0, 60);
  // 10.8 km/h, which is 10.5 METs.
  const halfHourRoute = { distanceM: 5400, movingS: 1800 };
  const halfHourRunKcal = (10.5 * 70 + RESTING_KCAL_PER_HOUR) / 2;

  test('a route uses the MET value of its speed', () => {
    expect(estimateSessionKcal({ ...run, distanceM: 10_800, movingS: 3600 }, [], testBody)).toBeCloseTo(
      10.5 * 70,
    );
  });

  test('a stop on the route counts as rest', () => {
    expect(estimateSessionKcal({ ...run, ...halfHourRoute }, [], testBody)).toBeCloseTo(halfHourRunKcal);
  });

  test('untracked time counts at the speed of the route', () => {
    expect(estimateSessionKcal({ ...run, ...halfHourRoute, untrackedS: 1800 }, [], testBody)).toBeCloseTo(
      10.5 * 70,
    );
  });

  test('untracked time counts as rest if the watch measured no exercise in it', () => {
    const minutes = createMinutes(30, { steps: 160, bpm: 150 });
    expect(
      estimateSessionKcal({ ...run, ...halfHourRoute, untrackedS: 1800 }, minutes, testBody),
    ).toBeCloseTo(halfHourRunKcal);
  });

  test('GPS drift on a treadmill is ignored', () => {
    expect(estimateSessionKcal({ ...run, distanceM: 60, movingS: 90 }, [], testBody)).toBeCloseTo(7.5 * 70);
  });

  test('without a route, a run uses heart rate', () => {
    expect(estimateSessionKcal(run, createMinutes(60, { steps: 160, bpm: 140 }), testBody)).toBeCloseTo(
      60 * 13.2,
      0,
    );
  });

  test('without a route, a walk uses cadence', () => {
    const minutes = createMinutes(60, { steps: 100, bpm: 120 });
    expect(estimateSessionKcal({ ...run, kind: 'walk' }, minutes, testBody)).toBeCloseTo(3 * 70);
  });

  test.each([
    ['walk', 3.5],
    ['run', 7.5],
    ['cycle', 7],
  ] as const)('without sensors, a %s is %d METs', (kind, met) => {
    expect(estimateSessionKcal({ ...run, kind }, [], testBody)).toBeCloseTo(met * 70);
  });

  test('a pause adds nothing', () => {
    expect(estimateSessionKcal({ ...run, pauses: [createSpan(10, 40)] }, [], testBody)).toBeCloseTo(
      (7.5 * 70) / 2,
    );
  });
});

describe('active calories of a day', () => {
  const run = createSession(0, 60, { kcal: 600 + RESTING_KCAL_PER_HOUR });

  test('steps outside a session count above the resting burn', () => {
    const { activeKcal } = dayActivity(TEST_DAY, createMinutes(60, { steps: 100, bpm: 90 }), [], testBody);
    expect(activeKcal).toBeCloseTo(3 * 70 - RESTING_KCAL_PER_HOUR);
  });

  test('steps inside a session are not counted again', () => {
    expect(
      dayActivity(TEST_DAY, createMinutes(60, { steps: 160, bpm: 150 }), [run], testBody).activeKcal,
    ).toBeCloseTo(600);
  });

  test('a manual session takes precedence over a detected and an imported one', () => {
    const duplicates = [
      createSession(0, 60, { detectedBy: 'auto', kcal: 900 }),
      createSession(0, 60, { importId: 'import-1', kcal: 800 }),
    ];
    expect(dayActivity(TEST_DAY, [], [...duplicates, run], testBody).activeKcal).toBeCloseTo(600);
  });

  test('a session across midnight is divided between the days', () => {
    // 23:40 to 00:40.
    const lateRun = { ...run, ...createSpan(880, 940) };
    const kcalByDay = [TEST_DAY, '2026-06-11'].map((day) =>
      Math.round(dayActivity(day, [], [lateRun], testBody).activeKcal),
    );
    expect(kcalByDay).toEqual([200, 400]);
  });

  test('a high heart rate without steps adds nothing', () => {
    expect(dayActivity(TEST_DAY, createMinutes(60, { steps: 0, bpm: 140 }), [], testBody).activeKcal).toBe(0);
  });
});
