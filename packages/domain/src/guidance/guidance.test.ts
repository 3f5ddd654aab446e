import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { tableConverter } from '../units/converter';
import { adviceOf, guidanceOf } from './guidance';
import { guidanceSteps } from './guidanceStep';

const woman = {
  ageYears: 66,
  sex: 'female',
  heightCm: 165,
  pregnant: false,
  type1Diabetes: false,
  sleepDisorder: false,
};

const goalFor = (metric, direction, target, more) => ({
  ...{ id: 'g', metric, direction, target, period: 'daily', startDay: '2026-06-10' },
  ...more,
});
const [steps, minutes, weight, pressure, sleep, calories] = [
  goalFor('steps', 'atLeast', 6000),
  goalFor('activeMin', 'atLeast', 20),
  goalFor('weight', 'reach', 75, { startValue: 80 }),
  goalFor('systolic', 'atMost', 130),
  goalFor('asleepMin', 'atLeast', 420),
  goalFor('intakeKcal', 'atMost', 1800),
];
const usual = {
  ...{ weight: 80, steps: 4200, activeMin: 9, systolic: 141, diastolic: 88 },
  ...{ asleepMin: 380, efficiencyPct: 81, intakeKcal: 2100, totalKcal: 1600, sodiumMg: 3100 },
};

function wordsOf(goal, known = usual, person = woman, units = 'metric') {
  const facts = { goal, person, usual: known, formats: createFormats('en-GB', { units }, tableConverter) };
  return guidanceOf(goal, person, [])?.steps.map(
    (step) => `${step.title}. ${adviceOf(step, facts)} ${step.caution}`,
  );
}

test.each([steps, minutes, weight, pressure, sleep, calories])(
  'the $metric plan has six or more steps that read well with and without data',
  (goal) => {
    expect(wordsOf(goal).length).toBeGreaterThanOrEqual(6);
    expect([...wordsOf(goal), ...wordsOf(goal, { weight: 80 })].join()).not.toMatch(
      /undefined|NaN|∞| {2}| -\d/,
    );
    expect(wordsOf(goal)).not.toEqual(wordsOf(goal, { weight: 80 }));
    const { uses } = guidanceOf(goal, woman, []);
    const declared = Object.fromEntries(
      [...uses, 'weight', 'diastolic'].map((metric) => [metric, usual[metric]]),
    );
    expect(wordsOf(goal, declared)).toEqual(wordsOf(goal));
  },
);

test('advice is fitted to the user’s numbers, age and units', () => {
  expect(wordsOf(steps).join()).toMatch(
    /from 4,200 to 5,200.*1,800 steps more.*18 min.*balance.*6,000 and 8,000/,
  );
  expect(wordsOf(sleep)[1]).toContain('go to bed 40 min earlier');
  expect(wordsOf(weight, usual, woman, 'imperial')[0]).toContain('With 11.0 lb to go, allow 5 to 10 weeks');
});

test('a calorie budget under the floor is never offered', () => {
  expect(wordsOf(weight)[1]).not.toContain('1,100');
  expect(wordsOf(weight, { ...usual, totalKcal: 2000 })[1]).toContain('about 1,500 kcal');
});

test('a user within a weight limit is not advised to lose weight or eat less', () => {
  const [rateStep, intakeStep] = wordsOf(goalFor('weight', 'atMost', 68), { ...usual, weight: 52 });
  expect(rateStep).toContain('there is nothing to lose');
  expect(intakeStep).toContain('you need not eat less');
});

test('without burn data, the weight plan gives the fixed calorie range', () => {
  expect(wordsOf(weight, { weight: 80 })[1]).toContain('1,200 to 1,500 kcal a day');
});

test('a sleep target under 7 hours still plans a bedtime for 7 hours', () => {
  expect(wordsOf(goalFor('asleepMin', 'atLeast', 300))[1]).toMatch(/Count back 7\sh/);
});

test('without step data, no gap to a usual day is stated', () => {
  expect(wordsOf(steps, { weight: 80 }).join()).not.toContain('your usual day');
});

test('with type 1 diabetes, the plans that remain say nothing of diet or activity', () => {
  const person = { ...woman, type1Diabetes: true };
  const words = [steps, minutes, weight, pressure, sleep, calories].flatMap(
    (goal) => wordsOf(goal, usual, person) ?? [],
  );
  expect(words).toHaveLength(11);
  expect(words.join()).not.toMatch(/salt|diet|meal|exercise|walk|weight|alcohol/i);
});

test('no plan is given where its sources do not apply', () => {
  expect(wordsOf(sleep, usual, { ...woman, ageYears: 16 })).toBeUndefined();
  expect(wordsOf(sleep, usual, { ...woman, sleepDisorder: true })).toBeUndefined();
  expect(wordsOf(pressure, usual, { ...woman, pregnant: true })).toBeUndefined();
  expect(wordsOf({ ...weight, target: 85 })).toBeUndefined();
});

test('merging steps is commutative, associative and idempotent', () => {
  const day = fc.constantFrom(undefined, '2026-06-10', '2026-06-11');
  const step = fc.record({
    state: fc.constantFrom('pending', 'current', 'snoozed', 'done'),
    revision: fc.constantFrom(0, 2, 10),
    text: fc.constantFrom('Old words', 'New words'),
    snoozeUntil: day,
    reachedIn: day,
  });
  const { merge } = guidanceSteps;
  fc.assert(
    fc.property(step, step, step, (a, b, c) => {
      expect(merge(a, b)).toEqual(merge(b, a));
      expect(merge(merge(a, b), c)).toEqual(merge(a, merge(b, c)));
      expect(merge(a, a)).toEqual(a);
    }),
  );
});
