import { createRequire } from 'node:module';
import { addSampleFood } from '@health/dev/sample/sampleFood';
import { helpingOf, resize } from '@health/domain/food/food';
import { foodEntries, momentEaten } from '@health/domain/food/foodEntry';
import { addDays, ALL_DAYS, currentDay, daysEnding, daysIn } from '@health/domain/time/localDay';
import { expect, test } from 'vitest';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { getDiaryDay } from '../../data/food/diaryQueries';
import { listRecentHelpings } from '../../data/food/habitQueries';
import { getFoodSearch } from '../../data/food/libraryQueries';
import { listOwnItems } from '../../data/food/ownFoodQueries';
import { listRollups } from '../../data/rollups/rollupQueries';
import { startFood } from './startFood';

const [MONDAY, TUESDAY] = ['2026-06-08', '2026-06-09'];
const breakfast = { day: TUESDAY, meal: 'breakfast' };
const slice = { label: 'slice', grams: 30 };
const loaf = { name: 'Seed loaf', grams: 100, kcal: 250, sodiumMg: 400, portions: [slice] };

async function openPhone(ports = testPorts('2026-06-09T08:30:00+01:00')) {
  const context = await openTestContext(ports);
  const { store, derivations } = context;
  return {
    ...context,
    food: startFood(context),
    find: async (query) => (await getFoodSearch(store))(query, 1).items[0],
    entriesOn: async (day) => (await getDiaryDay(store, day)).entries,
    totals: async (metric = 'intakeKcal') => {
      await derivations.settle();
      const days = await listRollups(store, metric, 'day', ALL_DAYS);
      return Object.fromEntries(days.map(({ start, sum }) => [start, sum]));
    },
  };
}

// It comes first because the library stays loaded once another test has searched.
test('the library is not read until search opens', async () => {
  const isLoaded = () =>
    Object.keys(createRequire(import.meta.url).cache).some((file) => file.endsWith('library.generated.json'));
  const { food, store, entriesOn, find } = await openPhone();
  await food.log([{ foodId: '09040', name: 'Banana', grams: 100, kcal: 89 }], breakfast);
  await Promise.all([entriesOn(TUESDAY), listRecentHelpings(store, 'breakfast')]);
  expect(isLoaded()).toBe(false);
  await find('banana');
  expect(isLoaded()).toBe(true);
});

test('Monday’s dinner, typed on Tuesday, counts for Monday at 19:00', async () => {
  const { food, entriesOn, totals } = await openPhone();
  await food.log([{ kcal: 600 }], { day: MONDAY, meal: 'dinner' });
  expect(await entriesOn(MONDAY)).toMatchObject([{ loggedAt: Date.parse('2026-06-08T19:00+01:00') }]);
  expect(await totals()).toEqual({ [MONDAY]: 600 });
});

test.each([
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
])('in %s, every hour and meal is logged on the local day', async (zone, offset) => {
  const { food, ports, totals } = await openPhone(testPorts(undefined, zone));
  for (const time of ['00:00:00', '00:01:00', '12:01:00', '23:59:59.999']) {
    ports.clock.set(`${TUESDAY}T${time}${offset}`);
    for (const meal of ['breakfast', 'lunch', 'dinner', 'snack'])
      await food.log([{ kcal: 1 }, { kcal: 1 }], { day: currentDay(ports.clock), meal });
  }
  expect(await totals()).toEqual({ [TUESDAY]: 32 });
});

test('a meal keeps its day after a flight west, and the diary can still reach it', async () => {
  const { food, ports, store, entriesOn } = await openPhone(
    testPorts('2026-06-09T08:00+14:00', 'Pacific/Kiritimati'),
  );
  await food.log([{ kcal: 300 }], breakfast);
  ports.clock.moveTo('Pacific/Pago_Pago');
  expect(await getDiaryDay(store, currentDay(ports.clock))).toMatchObject({
    day: MONDAY,
    entries: [],
    hasLaterEntries: true,
  });
  expect(await entriesOn(TUESDAY)).toHaveLength(1);
});

test('changing a copied breakfast leaves yesterday’s as it was', async () => {
  const { food, find, entriesOn, totals } = await openPhone();
  await food.saveOwnFood(loaf);
  await food.log([await food.offer(await find('seed loaf')), { kcal: 40 }], { ...breakfast, day: MONDAY });
  const yesterday = await entriesOn(MONDAY);
  await food.copy(yesterday, TUESDAY);
  const [copy] = await entriesOn(TUESDAY);
  await food.edit(copy, {
    helping: resize(copy, { grams: 60, portion: slice }),
    meal: copy.meal,
    moment: momentEaten(copy),
  });

  expect(await entriesOn(TUESDAY)).toMatchObject([
    { kcal: 150, sodiumMg: 240, meal: 'breakfast' },
    { kcal: 40 },
  ]);
  expect(await entriesOn(MONDAY)).toEqual(yesterday);
  expect(await totals()).toEqual({ [MONDAY]: 115, [TUESDAY]: 190 });
  expect(await totals('sodiumMg')).toEqual({ [MONDAY]: 120, [TUESDAY]: 240 });
});

test('a copy is the user’s own entry, not the watch’s or an import’s, and can be undone', async () => {
  const { food, entriesOn, totals } = await openPhone();
  const undo = await food.copy(
    [
      { kcal: 1, meal: 'lunch', source: 'watch' },
      { kcal: 2, meal: 'dinner', source: 'import', importId: 'file' },
    ],
    MONDAY,
  );
  const copies = await entriesOn(MONDAY);
  expect(copies.map(({ meal, source, importId }) => [meal, source, importId])).toEqual([
    ['lunch', 'app', undefined],
    ['dinner', 'app', undefined],
  ]);
  await undo();
  expect(await totals()).toEqual({});
});

test('a food is offered in the amount from last time, and rises in search', async () => {
  const { food, find } = await openPhone();
  const skimmed = await find('skimmed milk');
  expect(await food.offer(skimmed)).toMatchObject({ grams: 245, portion: { label: 'glass' } });
  await food.log([helpingOf(skimmed, { grams: 120 })], breakfast);
  await food.log([helpingOf(skimmed, { grams: 500 })], { ...breakfast, day: MONDAY });
  expect(await food.offer(await find('milk'))).toMatchObject({ name: 'Skimmed milk', grams: 120 });
});

test('recent foods belong to their meal, with the habitual ones first', async () => {
  const { food, store } = await openPhone();
  const log = (daysAgo, meal, name) =>
    food.log([{ name, kcal: 100 + daysAgo }], { day: addDays(TUESDAY, -daysAgo), meal });
  for (const daysAgo of [60, 61, 62, 63]) await log(daysAgo, 'breakfast', 'Old habit');
  for (const daysAgo of [2, 3]) await log(daysAgo, 'breakfast', 'Habit');
  await log(1, 'breakfast', 'Once');
  await log(1, 'breakfast', undefined);
  await log(1, 'lunch', 'Soup');
  expect(await listRecentHelpings(store, 'breakfast')).toMatchObject([
    { name: 'Habit', kcal: 102 },
    { name: 'Once' },
    { name: 'Old habit' },
  ]);
});

test('an entry keeps its nutrients when its food is corrected or deleted', async () => {
  const { food, store, find, entriesOn } = await openPhone();
  await food.saveOwnFood(loaf);
  await food.log([helpingOf(await find('seed loaf'), { grams: 60, portion: slice })], breakfast);
  const logged = await entriesOn(TUESDAY);

  const [{ food: stored }] = await listOwnItems(store);
  await food.saveOwnFood(
    { name: 'Seed loaf', grams: 100, kcal: 300, portions: [{ ...slice, grams: 40 }] },
    stored,
  );
  const [again] = await listRecentHelpings(store, 'breakfast');
  expect([again.grams, again.kcal, again.sodiumMg]).toEqual([80, 240, undefined]);

  await food.removeOwnFood(stored);
  expect(await listOwnItems(store)).toEqual([]);
  expect(await entriesOn(TUESDAY)).toEqual(logged);
});

test('a recipe is shared among its servings, and its cooked weight only concentrates it', async () => {
  const { food, store, find } = await openPhone();
  const ingredients = [
    { name: 'Lentils', grams: 200, kcal: 700, fibreG: 20, sodiumMg: 12 },
    { name: 'Stock', grams: 800, kcal: 100, fibreG: 0 },
  ];
  await food.saveRecipe({ name: 'House dal', ingredients, servings: 4, cookedGrams: 800 });
  const cooked = await food.offer(await find('house dal'));
  expect([cooked.grams, cooked.kcal, cooked.fibreG, cooked.sodiumMg]).toEqual([200, 200, 5, undefined]);

  await food.saveRecipe(
    { name: 'House dal', ingredients, servings: 4 },
    (await listOwnItems(store))[0].recipe,
  );
  expect(await food.offer(await find('house dal'))).toMatchObject({ grams: 250, kcal: 200 });
});

test('a heavy sample day has eleven valid entries, and none is in the future', async () => {
  const { store, ports, entriesOn } = await openPhone();
  await store.write((transaction) =>
    addSampleFood(transaction, daysIn(daysEnding(TUESDAY, 20)), { seed: 1, clock: ports.clock, heavy: true }),
  );
  expect(await entriesOn(MONDAY)).toHaveLength(11);
  expect(await entriesOn(TUESDAY)).toHaveLength(3);
  for (const entry of await store.list(foodEntries))
    expect(foodEntries.schema.isValidSync(entry, { strict: true })).toBe(true);
});
