import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { dietActivityEnabled } from '../profile/eligibility';
import { personOn } from '../profile/person';
import { periodAround } from '../time/calendar';
import { addDays, isInRange } from '../time/localDay';
import { getAdvice } from './advice';
import { chartWindowOf } from './chartPeriod';
import { judge, judgeValue } from './judge';

const adult = {
  ageYears: 40,
  sex: 'female',
  heightCm: 175,
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
};

test.each([
  [119, 79, 'Normal'],
  [120, 79, 'Elevated'],
  [129, 79, 'Elevated'],
  [129.5, 79, 'High'],
  [130, 70, 'High'],
  [110, 80, 'High'],
])('%d/%d is %s', (systolic, diastolic, label) => {
  expect(judge('systolic', { systolic, diastolic }, adult).label).toBe(label);
});

test.each([
  ['bmi', 18.44, 'Underweight'],
  ['bmi', 18.45, 'Normal'],
  ['bmi', 24.94, 'Normal'],
  ['bmi', 24.95, 'Overweight'],
  ['weight', 70, 'Normal'],
  ['tempC', 36.1, 'Normal'],
  ['tempC', 37.24, 'Normal'],
  ['tempC', 37.3, 'Raised'],
  ['tempC', 38, 'Fever range'],
  ['bodyFatPct', 33.9, 'Healthy'],
  ['bodyFatPct', 34, 'High'],
])('%s of %d is judged as shown: %s', (metric, value, label) => {
  expect(judgeValue(metric, value, adult).label).toBe(label);
});

test.each([{ ageYears: 16 }, { pregnant: true }])(
  'there is no BMI or body fat badge for %j',
  (circumstance) => {
    expect(
      ['weight', 'bmi', 'bodyFatPct'].map((metric) => judgeValue(metric, 30, { ...adult, ...circumstance })),
    ).toEqual([undefined, undefined, undefined]);
  },
);

test('a sleep disorder switches sleep badges off', () => {
  expect(judgeValue('asleepMin', 300, adult)).toBeDefined();
  expect(judgeValue('asleepMin', 300, { ...adult, sleepDisorder: true })).toBeUndefined();
});

test.each([
  [179, 119, false, undefined],
  [180, 90, false, 'This reading is very high'],
  [150, 120, false, 'This reading is very high'],
  [89, 62, false, 'This reading is under 90/60'],
  [140, 70, true, 'Call your midwife or doctor now'],
  [130, 110, true, 'Get medical attention immediately'],
])('%d/%d (pregnant: %s) gets the advice: %s', (systolic, diastolic, pregnant, title) => {
  expect(getAdvice([{ systolic, diastolic }], { ...adult, pregnant })?.title).toBe(title);
});

test('diet and activity advice comes on with the 18th birthday', () => {
  const enabledOn = (day) => dietActivityEnabled(personOn({ ...adult, birthDate: '2008-06-10' }, day));
  expect(['2026-06-09', '2026-06-10'].map(enabledOn)).toEqual([false, true]);
});

test('a chart period holds its last day, is made of whole rollups, and all time holds the first day', () => {
  assert(
    property(
      constantFrom('day', 'week', 'month', 'year', 'all'),
      integer({ min: 0, max: 5000 }),
      (period, age) => {
        const [first, last] = ['2013-02-27', addDays('2013-02-27', age)];
        const { range, grain } = chartWindowOf(period, last, first);
        expect(isInRange(last, range)).toBe(true);
        expect([periodAround(range.from, grain).from, periodAround(range.until, grain).from]).toEqual([
          range.from,
          range.until,
        ]);
        if (period === 'all') expect(isInRange(first, range)).toBe(true);
      },
    ),
  );
});

test('a second very high reading in a sitting advises a call, not another measurement', () => {
  const sittingValues = [
    { systolic: 184, diastolic: 84 },
    { systolic: 180, diastolic: 84 },
  ];
  expect(getAdvice(sittingValues, adult)?.text).toMatch(/^Call a health professional at once/);
});

test('a lower second reading ends the advice for a very high one', () => {
  const sittingValues = [
    { systolic: 184, diastolic: 84 },
    { systolic: 150, diastolic: 84 },
  ];
  expect(getAdvice(sittingValues, adult)).toBeUndefined();
});
