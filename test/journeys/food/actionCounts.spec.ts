import { expect, test as base } from '../support/journey';
import type { Phone } from '../support/phone';
import { addQuickCalories, chooseFood, countActions, expectDayTotal } from './steps';

/** `phone` starts on the Food tab at breakfast time. */
const test = base.extend({
  phone: async ({ newPhone }, provide) => {
    const phone = await newPhone({ time: '2026-06-09T08:30:00+01:00' });
    await phone.startAsNewUser();
    await phone.openTab('Food');
    await provide(phone);
  },
});

async function logBreakfastFromSearch(phone: Phone) {
  await phone.tap('Add food');
  await chooseFood(phone, 'banana', 'Banana');
  await phone.choose('large');
  await chooseFood(phone, 'oats', 'Oats, dry');
  await phone.fill({ Weight: 50 });
  await phone.tap('Save');
  await expectDayTotal(phone, 311);
}

async function logBreakfastFromRecentFoods(phone: Phone) {
  await phone.tap(/^Add Banana, 1 × large/);
  await expectDayTotal(phone, 121);
  await phone.tap(/^Add Oats, dry, 50\sg/);
  await expectDayTotal(phone, 311);
}

test('two searched foods, with a changed portion and a typed weight, take 8 actions', async ({ phone }) => {
  expect(await countActions(phone, () => logBreakfastFromSearch(phone))).toBe(8);
});

test('two recent foods take 2 actions during their meal', async ({ phone }) => {
  await logBreakfastFromSearch(phone);
  await phone.page.clock.fastForward('16:00:00');
  await expectDayTotal(phone, 0);
  // Breakfast begins while the tab stays open and no record changes.
  await phone.page.clock.fastForward('08:00:00');

  expect(await countActions(phone, () => logBreakfastFromRecentFoods(phone))).toBe(2);
});

test('two recent foods take 3 actions after their meal', async ({ phone }) => {
  await logBreakfastFromSearch(phone);
  await phone.page.clock.fastForward('30:00:00');
  await expectDayTotal(phone, 0);

  const actionCount = await countActions(phone, async () => {
    await phone.tap('Recent foods for breakfast');
    await logBreakfastFromRecentFoods(phone);
  });

  expect(actionCount).toBe(3);
});

test('quick calories take 3 actions', async ({ phone }) => {
  const actionCount = await countActions(phone, async () => {
    await addQuickCalories(phone, 450);
    await expectDayTotal(phone, 450);
  });

  expect(actionCount).toBe(3);
});
