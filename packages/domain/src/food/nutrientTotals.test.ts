import { expect, test } from 'vitest';
import { dailyNutrients } from './nutrientTotals';
import { quickEntry } from './quickEntry';
import { rollUpFood } from './rollUpFood';

const adult = { ageYears: 40, sex: 'female', pregnant: false, type1Diabetes: false };
const eaten = (nutrition, day = '2026-06-10') => ({
  kcal: 400,
  loggedAt: Date.parse(day),
  utcOffsetMin: 0,
  ...nutrition,
});
const totalOf = (id, entries, person = adult) =>
  dailyNutrients(entries, person).find((total) => total.id === id);

test('a food with no sodium figure makes the total a lower bound, with no verdict', () => {
  expect(totalOf('sodiumMg', [eaten({ sodiumMg: 600 }), eaten({})])).toMatchObject({
    amount: 600,
    unknownCount: 1,
    verdict: undefined,
  });
  expect(totalOf('sodiumMg', [eaten({ sodiumMg: 600 }), eaten({ sodiumMg: 0 })]).verdict.label).toBe(
    'In range',
  );
});

test('a lower bound that already passes the limit is judged', () => {
  expect(totalOf('sodiumMg', [eaten({ sodiumMg: 2299.6 }), eaten({})]).verdict.label).toBe('Above range');
  expect(totalOf('fibreG', [eaten({ fibreG: 25 }), eaten({})]).verdict.label).toBe('In range');
});

test.each([
  ['female', 50, 25],
  ['female', 51, 21],
  ['male', 50, 38],
  ['male', 51, 30],
])('fibre for a %s of %i is %i g', (sex, ageYears, amount) => {
  expect(totalOf('fibreG', [], { ...adult, sex, ageYears }).guideline.amount).toBe(amount);
});

test('macronutrients are judged by their share of energy', () => {
  const day = [eaten({ proteinG: 35, carbsG: 20, fatG: 20 })];
  expect(['proteinG', 'carbsG', 'fatG'].map((id) => totalOf(id, day))).toMatchObject([
    { energyPct: 35, verdict: { label: 'In range' } },
    { energyPct: 20, verdict: { label: 'Below range' } },
    { energyPct: 45, verdict: { label: 'Above range' } },
  ]);
  expect(totalOf('fatG', [...day, eaten({})])).toMatchObject({ energyPct: 45, verdict: undefined });
});

test('an average leaves out days with nothing logged', () => {
  expect(totalOf('fibreG', [eaten({ fibreG: 10 }, '2026-06-01'), eaten({ fibreG: 30 })]).amount).toBe(20);
});

test.each([{ ageYears: 16 }, { pregnant: true }, { type1Diabetes: true }])(
  'totals come without ranges for %o',
  (reason) => {
    expect(totalOf('sodiumMg', [eaten({ sodiumMg: 3000 })], { ...adult, ...reason })).toMatchObject({
      amount: 3000,
      guideline: undefined,
      verdict: undefined,
    });
  },
);

test('a day of quick calories has energy, and no sodium of zero', () => {
  expect(rollUpFood([eaten({}), eaten({})])).toMatchObject([{ metric: 'intakeKcal', sum: 800, count: 1 }]);
});

test('quick calories run from 1 to 5,000 and take their meal from the local time', () => {
  const at = (time, kcal = 300) =>
    quickEntry({
      id: 'q',
      kcal,
      source: 'watch',
      moment: { at: Date.parse(`2026-06-10T${time}+14:00`), utcOffsetMin: 840 },
    });
  expect([0, 1, 5000, 5001, NaN].map((kcal) => at('12:00', kcal).ok)).toEqual([
    false,
    true,
    true,
    false,
    false,
  ]);
  expect(['03:59', '04:00', '11:00', '15:00', '17:00', '22:00'].map((time) => at(time).value.meal)).toEqual([
    'snack',
    'breakfast',
    'lunch',
    'snack',
    'dinner',
    'snack',
  ]);
});
