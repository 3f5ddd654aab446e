import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { tableConverter } from '../units/converter';
import { dayFormSchema } from './entryForms';
import { resize } from './food';
import { readHelping, toTypedHelping, withCount, withPortion, withWeight } from './helpingInput';
import { ownFoodFormSchema, recipeFormSchema, toTypedOwnFood } from './ownFoodForms';

const formats = createFormats('en-GB', { units: 'metric' }, tableConverter);
const [slice, loaf] = [
  { label: 'slice', grams: 30 },
  { label: 'loaf', grams: 400 },
];
const bread = { name: 'Bread', grams: 30, portion: slice, kcal: 75, sodiumMg: 120 };
const typed = toTypedHelping(bread, [slice, loaf], formats);

const problemsIn = (schema, values) =>
  schema.validate(values, { abortEarly: false }).then(
    () => ({}),
    ({ inner }) => Object.fromEntries(inner.map(({ path, message }) => [path, message])),
  );

test.each(['1.5', '1,5'])('%s slices weigh 45 g', (text) => {
  expect(readHelping(withCount(typed, text, formats), formats).value).toEqual({
    ...bread,
    grams: 45,
    kcal: 112.5,
    sodiumMg: 180,
  });
});

test('a typed weight replaces the portion, and the count follows it', () => {
  const weighed = withWeight(typed, '150', formats);
  expect(weighed.countText).toBe('5');
  expect(readHelping(weighed, formats).value).toEqual({
    name: 'Bread',
    grams: 150,
    kcal: 375,
    sodiumMg: 600,
  });
});

test('another portion keeps a typed count, and otherwise starts at one', () => {
  expect(withPortion(withCount(typed, '2', formats), loaf, formats).weight.text).toBe('800');
  expect(withPortion(withWeight(typed, '150', formats), loaf, formats).weight.text).toBe('400');
});

test('an amount must weigh from 1 to 2,000 g, however it was given', () => {
  const outOfRange = 'Weight must be between 1 g and 2,000 g';
  const failureOf = (amount) => readHelping(amount, formats).failure;
  expect(
    ['0.9', '1', '2000', '2001', '-5', 'abc', ''].map((text) => failureOf(withWeight(typed, text, formats))),
  ).toEqual([
    outOfRange,
    undefined,
    undefined,
    outOfRange,
    outOfRange,
    'Weight must be a number',
    'Weight is needed',
  ]);
  expect(['0', '67', '1/0'].map((text) => failureOf(withCount(typed, text, formats)))).toEqual([
    outOfRange,
    outOfRange,
    'Enter how many as a number',
  ]);
});

test('changing an amount again and again does not shift its figures', () => {
  fc.assert(
    fc.property(fc.array(fc.double({ min: 1, max: 2000, noNaN: true })), (weights) => {
      const back = [...weights, 30].reduce((helping, grams) => resize(helping, { grams }), bread);
      expect(back.kcal).toBeCloseTo(75, 3);
    }),
  );
});

test('an own food keeps an empty nutrient unknown and a zero as zero', async () => {
  const form = {
    ...toTypedOwnFood({ name: ' Broth ' }, formats),
    kcal: { text: '12,5' },
    fatG: { text: '0' },
  };
  expect(await ownFoodFormSchema(formats).validate(form)).toEqual({
    name: 'Broth',
    grams: 100,
    kcal: 12.5,
    fatG: 0,
    portions: [],
  });
});

test('an own food is refused figures that its weight cannot hold, and portions that cannot be told apart', async () => {
  const problems = (food) =>
    problemsIn(
      ownFoodFormSchema(formats),
      toTypedOwnFood({ name: 'Bar', grams: 30, kcal: 120, ...food }, formats),
    );
  const tooMuch = 'That is more than 30 g of food can hold. Check it and the weight';
  expect(await problems({ kcal: 500 })).toEqual({ kcal: tooMuch });
  expect(await problems({ fatG: 31 })).toEqual({ fatG: tooMuch });
  expect(await problems({ name: ' ', kcal: undefined })).toEqual({
    name: 'Name is needed',
    kcal: 'Calorie count is needed',
  });
  expect(await problems({ portions: [slice, slice] })).toEqual({
    'portions[1].label': 'Another portion has this name',
  });
});

test('a recipe needs ingredients, and a serving that could be logged', async () => {
  const recipe = {
    name: 'Pudding',
    ingredients: [typed],
    servings: { text: '1' },
    cookedGrams: { text: '' },
  };
  const problems = (changes) => problemsIn(recipeFormSchema(formats), { ...recipe, ...changes });
  expect(await problems({})).toEqual({});
  expect(await problems({ ingredients: [] })).toEqual({ ingredients: 'Search for a food and choose it' });
  expect(await problems({ ingredients: Array(41).fill(typed) })).toEqual({
    ingredients: 'A recipe can have up to 40 ingredients',
  });
  expect(await problems({ servings: { text: '50' } })).toEqual({
    servings: 'A serving must weigh between 1 g and 2,000 g',
  });
  expect(await problems({ cookedGrams: { text: '2' } })).toEqual({
    cookedGrams: 'These ingredients cannot cook down to so little',
  });
});

test('the diary opens on any real day up to today', async () => {
  const problems = await Promise.all(
    ['2026-06-10', '2026-06-11', '', '0026-06-10'].map((day) =>
      problemsIn(dayFormSchema('2026-06-10'), { day }),
    ),
  );
  expect(problems.map(({ day }) => day)).toEqual([
    undefined,
    'The day cannot be in the future',
    'Enter a full date',
    'The diary starts in 1971',
  ]);
});
