import { readFileSync } from 'node:fs';
import { helpingOf } from '@health/domain/food/food';
import { foodEntries } from '@health/domain/food/foodEntry';
import { findLibraryItem, openLibrary } from '@health/food/library/openLibrary';
import { expect, test } from 'vitest';
import { buildLibrary } from './buildLibrary';
import { readMeasure } from './measures';

const library = openLibrary();
const items = library.ids.map((_, position) => library.itemAt(position));

test('the bundled file is what the script generates', () => {
  const bundled = readFileSync('packages/food/src/library/library.generated.json', 'utf8');
  expect(bundled.replaceAll('\n', '') === JSON.stringify(buildLibrary()), 'Run npm run generate:food').toBe(
    true,
  );
});

test('it holds each of the 8,789 USDA foods once, and marks the rest as estimates', () => {
  expect(new Set(library.ids).size).toBe(items.length);
  expect(items.filter(({ id, estimate }) => /^\d{5}$/.test(id) && !estimate)).toHaveLength(8789);
  expect(items.filter(({ estimate }) => estimate)).toHaveLength(items.length - 8789);
});

test('each nutrient comes from its own column', () => {
  expect(findLibraryItem('09040').per100g).toEqual({
    kcal: 89,
    proteinG: 1.09,
    carbsG: 22.84,
    fatG: 0.33,
    fibreG: 2.6,
    sugarG: 12.23,
    saturatedFatG: 0.112,
    sodiumMg: 1,
    potassiumMg: 358,
  });
});

test('a figure that USDA lacks is unknown, and a zero stays zero', () => {
  expect(findLibraryItem('36601').per100g).not.toHaveProperty('sugarG');
  expect(findLibraryItem('04053').per100g.sugarG).toBe(0);
});

test('a dish is the sum of its ingredients', () => {
  const latte = findLibraryItem('dish.latte');
  const kcalIn = (id, grams) => helpingOf(findLibraryItem(id), { grams }).kcal;
  expect(helpingOf(latte, latte.usualAmount).kcal).toBeCloseTo(kcalIn('14210', 60) + kcalIn('01079', 290), 1);
});

test('every food makes a valid entry in its usual amount, and in the most of any portion', () => {
  const when = { id: 'entry', meal: 'lunch', source: 'app', loggedAt: 0, utcOffsetMin: 0 };
  const refused = items.filter((item) =>
    [item.usualAmount, ...item.portions.slice(1).map((portion) => ({ grams: 2000, portion }))].some(
      (amount) => !foodEntries.schema.isValidSync({ ...helpingOf(item, amount), ...when }, { strict: true }),
    ),
  );
  expect(refused).toEqual([]);
});

test.each([
  ['.5 cup, chopped', 78, { grams: 78, portion: { label: 'cup, chopped', grams: 156 } }],
  ['1 fruit, without refuse', 55, { grams: 55, portion: { label: 'fruit', grams: 55 } }],
  ['1 NLEA serving', 148, { grams: 148, portion: { label: 'serving', grams: 148 } }],
  ['3 oz', 85, { grams: 85 }],
  ['1 unit,  (yield from 1 lb ready-to-cook chicken)', 52, undefined],
  ['1 bird', 3812, undefined],
  ['', 0, undefined],
])('the measure "%s" is put in everyday words or left out', (text, grams, measure) => {
  expect(readMeasure(text, grams)).toEqual(measure);
});
