import { describe, expect, test } from 'vitest';
import { computeSleepRegularity } from './regularity';
import { scoreSleep } from './scoreSleep';
import { sleepOfDay } from './sleepOfDay';
import { figuresOf } from './timeline';

const DATE = '2026-06-10';

const repeatValue = <Value>(value: Value, count: number): Value[] => new Array(count).fill(value);

function createRecord(startTime: string, asleepMin: number, extraFields = {}) {
  const startAt = Date.parse(`${startTime}Z`);
  const endAt = startAt + asleepMin * 60_000;
  return {
    id: startTime,
    date: DATE,
    startAt,
    endAt,
    utcOffsetMin: 0,
    asleepMin,
    inBedMin: asleepMin,
    awakenings: 0,
    ...extraFields,
  };
}

describe('sleepOfDay', () => {
  const records = [
    createRecord('2026-06-09T23:00', 180),
    createRecord('2026-06-10T02:30', 270),
    createRecord('2026-06-10T14:00', 40),
  ];

  test('joins 23:00-02:00 and 02:30-07:00 into one night of 450 minutes', () => {
    expect(sleepOfDay(DATE, records).night).toMatchObject({ asleepMin: 450, awakenings: 1 });
  });

  test('keeps an afternoon nap separate', () => {
    expect(sleepOfDay(DATE, records).naps).toMatchObject([{ asleepMin: 40 }]);
  });

  test('does not depend on record order', () => {
    expect(sleepOfDay(DATE, [...records].reverse())).toEqual(sleepOfDay(DATE, records));
  });

  test('treats a long daytime sleep as the night', () => {
    expect(sleepOfDay(DATE, [createRecord('2026-06-10T08:00', 420)]).night.asleepMin).toBe(420);
  });

  test('prefers the watch record to an overlapping import', () => {
    const imported = createRecord('2026-06-09T22:30', 500, { importId: 'import' });
    expect(sleepOfDay(DATE, [imported, createRecord('2026-06-09T23:00', 430)]).night.asleepMin).toBe(430);
  });
});

describe('figuresOf', () => {
  test.each([
    [5, 0],
    [6, 1],
  ])('%i minutes awake between sleep periods count as %i awakenings', (awakeMin, expectedCount) => {
    const isAsleep = [true, ...repeatValue(false, awakeMin), true];
    expect(figuresOf(isAsleep, 60).awakenings).toBe(expectedCount);
  });

  test('time awake before and after sleep is not an awakening', () => {
    expect(figuresOf([...repeatValue(false, 20), true, ...repeatValue(false, 20)], 60).awakenings).toBe(0);
  });

  test('efficiency is time asleep as a percentage of time in bed', () => {
    expect(figuresOf([...repeatValue(false, 48), ...repeatValue(true, 432)], 60).efficiencyPct).toBe(90);
  });
});

describe('scoreSleep', () => {
  const movement = [
    ...repeatValue(0, 200),
    ...repeatValue(30, 40),
    ...repeatValue(0, 200),
    5,
    ...repeatValue(0, 200),
  ];

  test('scores sustained movement as wake', () => {
    expect(scoreSleep(movement, 30)[220]).toBe(false);
  });

  test('scores an isolated movement as sleep', () => {
    expect(scoreSleep(movement, 30)[440]).toBe(true);
  });

  test('does not depend on the movement unit', () => {
    const scaledMovement = movement.map((value) => value * 1000);
    expect(scoreSleep(scaledMovement, 30)).toEqual(scoreSleep(movement, 30));
  });

  test('scores a gap as wake', () => {
    expect(scoreSleep([...repeatValue(0, 100), null, 0], 30).slice(-2)).toEqual([false, true]);
  });
});

describe('computeSleepRegularity', () => {
  const createNight = (date: string, bedtime: string) => ({
    date,
    bedtime: { at: Date.parse(`${bedtime}+01:00`), utcOffsetMin: 60 },
    waking: { at: Date.parse(`${date}T07:00+01:00`), utcOffsetMin: 60 },
  });
  const nights = [
    createNight('2026-06-08', '2026-06-07T23:30'),
    createNight('2026-06-09', '2026-06-09T00:30'),
    createNight('2026-06-10', '2026-06-10T00:00'),
  ];

  test('averages bedtimes on both sides of midnight', () => {
    expect(computeSleepRegularity(nights).bedtime).toEqual({ meanMin: 0, deviationMin: 20 });
  });

  test('is undefined for two nights', () => {
    expect(computeSleepRegularity(nights.slice(1))).toBeUndefined();
  });
});
