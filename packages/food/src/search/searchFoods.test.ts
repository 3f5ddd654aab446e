import { itemOfOwnFood } from '@health/domain/food/ownFoodItems';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openLibrary } from '../library/openLibrary';
import { createFoodSearch } from './searchFoods';
import { stemOf } from './words';

const search = createFoodSearch();
const first = (query, using = search) => using(query, 1).items[0]?.name;
const own = (name) => itemOfOwnFood({ id: name, name, grams: 100, kcal: 200, portions: [] });

test.each([
  ['the plain food before its products', 'apple', 'Apple'],
  ['the form that people eat', 'rice', 'White rice, cooked'],
  ['another form on request', 'uncooked rice', 'White rice, dry'],
  ['an unfinished word', 'strawb', 'Strawberries'],
  ['two unfinished words', 'chick br', 'Chicken breast, roasted, no skin'],
  ['a plural', 'peaches', 'Peach'],
  ['a singular', 'cherry', 'Cherries'],
  ['a missing accent', 'jalapeno', 'Jalapeño'],
  ['an added accent and capitals', 'CAFFÈ LATTE', 'Latte'],
  ['a dropped letter', 'brocoli', 'Broccoli, cooked'],
  ['swapped letters', 'slamon', 'Salmon, cooked'],
  ['a typo that is another word', 'chicken beast', 'Chicken breast, roasted, no skin'],
  ['a missing space', 'peanutbutter', 'Peanut butter, smooth'],
  ['a compound word before its parts', 'cupcakes', 'Cupcake, chocolate'],
  ['an extra space', 'water melon', 'Watermelon'],
  ['British words', 'tinned sardines', 'Sardines, canned in oil'],
  ['an abbreviation', 'oj', 'Orange juice'],
  ['a brand word', 'nutella', 'Chocolate hazelnut spread'],
  ['an amount among the words', '2 slices of rye bread', 'Rye bread'],
  ['a drink by its word order', 'chocolate milk', 'Chocolate milk'],
  ['a sweet by its word order', 'milk chocolate', 'Milk chocolate'],
  ['a rare food that is one letter from a common one', 'pike', 'Fish, pike, walleye, raw'],
  ['the correction of a typo that is a word in a product name', 'turky', 'Turkey breast, roasted'],
  ['the correction of a typo that is the prefix of a rare word', 'fluor', 'Plain flour (all-purpose)'],
  ['a brand that is one letter from a common food', 'rolo', 'Candies, ROLO Caramels in Milk Chocolate'],
  ['a typo before a plural ending', 'egss', 'Egg, boiled'],
  ['a typo before a final y', 'celey', 'Celery'],
  ['a second word that is a prefix of the first', 'olive o', 'Olive oil'],
])('finds %s first', (_kind, query, name) => {
  expect(first(query)).toBe(name);
});

test('lists the likely correction second when a rare food matches exactly', () => {
  const names = search('mungo', 2).items.map(({ name }) => name);
  expect(names).toEqual(['Mungo beans, mature seeds, raw', 'Mango']);
});

test('does not correct valid words into a rare food', () => {
  // "squash" is two edits from the "SPLASH" in "V8 SPLASH Juice Drinks, Berry Blend".
  expect(search('berry squash', 1).matchedAll).toBe(false);
});

test('every curated food is among the first three for its own name', () => {
  const { ids, labelAt } = openLibrary();
  const lost = ids.filter((id, position) => {
    const [name] = labelAt(position).names;
    return name && !search(name, 3).items.some((item) => item.id === id);
  });
  expect(lost).toEqual([]);
});

test('any food can be reached by its full name', () => {
  const { ids, itemAt } = openLibrary();
  fc.assert(
    fc.property(fc.nat(ids.length - 1), (position) => {
      const { id, name } = itemAt(position);
      expect(search(name, 12).items.map((item) => item.id)).toContain(id);
    }),
    { numRuns: 500 },
  );
});

test('what the user logs comes first, but only among foods that fit', () => {
  const withHabits = createFoodSearch(
    [],
    new Map([
      ['01085', 1],
      ['18301', 1],
    ]),
  );
  expect(first('milk')).toBe('Whole milk');
  expect(first('milk', withHabits)).toBe('Skimmed milk');
  expect(first('whole milk', withHabits)).toBe('Whole milk');
  expect(first('apple', withHabits)).toBe('Apple');
});

test('a habit is found by one letter, however rare the food', () => {
  const names = createFoodSearch([], new Map([['09422', 10]]))('d', 3).items.map(({ name }) => name);
  expect(names).toContain('Durian, raw or frozen');
});

test('own foods come first, forgive typos and may be in any script', () => {
  const withOwn = createFoodSearch([own('Granola'), own('Nan’s bobotie'), own('Борщ'), own('麻婆豆腐')]);
  expect(withOwn('granola', 1).items[0].own).toBe(true);
  expect(first("nan's bobotee", withOwn)).toBe('Nan’s bobotie');
  expect(first('бор', withOwn)).toBe('Борщ');
  expect(first('麻婆', withOwn)).toBe('麻婆豆腐');
});

test('an own food that was never logged comes first for the last word of its name', () => {
  expect(first('chili', createFoodSearch([own('Turkey chili')]))).toBe('Turkey chili');
});

test('says when no food has all the words', () => {
  expect(search('quinoa xqzzy', 1)).toMatchObject({ matchedAll: false, items: [{ name: 'Quinoa, cooked' }] });
  for (const query of ['xqzzy', '', ' ?! ', 'constructor __proto__'])
    expect(search(query, 3).items).toEqual([]);
});

test('any text, however long, gives distinct results within the limit', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'binary' }), fc.string(), fc.lorem({ maxCount: 300 })),
      (query) => {
        const ids = search(query, 5).items.map(({ id }) => id);
        expect(ids).toEqual([...new Set(ids)].slice(0, 5));
      },
    ),
  );
});

test.each([
  'berry berries',
  'cookie cookies',
  'tomato tomatoes',
  'quiche quiches',
  'pie pies',
  'glass glasses',
])('%s share a stem', (pair) => {
  const [one, many] = pair.split(' ');
  expect(stemOf(many)).toBe(stemOf(one));
});
