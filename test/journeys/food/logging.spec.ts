import { expect, test } from '../support/journey';
import { onServer, setOffline } from '../sync/steps';
import { pairWatch, sendQuickEntry } from '../wearables/steps';
import { addQuickCalories, chooseFood, expectDayTotal, mealOf } from './steps';

const TUESDAY_MORNING = '2026-06-09T08:30:00+01:00';

test('acceptance 6: 150 g of a food with 250 kcal per 100 g adds 375 kcal to lunch and to the day', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  const email = await phone.startAsNewUser();
  await phone.openTab('Food');
  await addQuickCalories(phone, 100);
  await expectDayTotal(phone, 100);

  await setOffline(phone, true);
  await phone.page.context().setOffline(true);
  await phone.tap('Add food');
  await phone.fill({ 'Search foods': 'pumpernickel' });
  await expect(phone.button(/^Add Pumpernickel,/)).toContainText(
    /250 kcal per 100\sg.*Protein\s8.7\sg · Carbs\s48\sg · Fat\s3.1\sg/,
  );
  await phone.tap(/^Add Pumpernickel,/);
  await phone.choose('Lunch');
  await phone.fill({ Weight: 2001 });
  await phone.tap('Save');
  await expect(phone.text('Weight must be between 1 g and 2,000 g')).toBeVisible();
  await expect(phone.field('Weight')).toHaveValue('2001');
  await phone.fill({ Weight: 150 });
  await phone.tap('Save');

  await expect(mealOf(phone, 'Lunch').getByRole('button', { name: /^Pumpernickel/ })).toContainText(
    '375 kcal',
  );
  await expectDayTotal(phone, 475);

  await phone.page.context().setOffline(false);
  await setOffline(phone, false);
  const server = await onServer(email);
  await expect
    .poll(() => server.list('foodEntries'))
    .toContainEqual(expect.objectContaining({ foodId: '18044', grams: 150, kcal: 375, meal: 'lunch' }));

  await phone.openTab('Dashboard');
  await expect(phone.button(/^Calories eaten/)).toContainText('475');
  await phone.tap(/^Calories eaten/);
  await phone.choose('Day');
  await expect(phone.app.getByRole('group', { name: 'Lunch, 375 kcal' })).toBeVisible();
  await phone.tap('Food diary');
  await phone.tap(/^Pumpernickel/);
  await phone.tap('Delete entry');
  await expectDayTotal(phone, 100);
  await phone.tap('Undo');
  await expectDayTotal(phone, 475);
});

test('acceptance 9: a 300 kcal quick entry from the watch is marked "from watch"', async ({ newPhone }) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  await phone.startAsNewUser();
  await pairWatch(phone);

  await sendQuickEntry(phone, 300);

  await phone.openTab('Food');
  const entry = mealOf(phone, 'Breakfast').getByRole('button', { name: /^Quick calories/ });
  await expect(entry).toContainText('from watch');
  await expect(entry).toContainText('300 kcal');
});

test('a food is logged even if Save is pressed before its last amount has loaded', async ({ newPhone }) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  await phone.startAsNewUser();
  await phone.openTab('Food');
  await phone.tap('Add food');
  await chooseFood(phone, 'apple', 'Apple');
  await phone.fill({ 'Search foods': 'banana' });
  const buttons = [
    await phone.button(/^Add Banana, 89/).elementHandle(),
    await phone.button('Save').elementHandle(),
  ];

  // Both clicks run in one task, so no database query can resolve between them.
  await phone.page.evaluate((elements) => elements.forEach((element) => element.click()), buttons);

  await expect(mealOf(phone, 'Breakfast').getByRole('button', { name: /^Banana/ })).toBeVisible();
});

test('a food that search lacks is created, used in a recipe and found on a second phone', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  const email = await phone.startAsNewUser();
  await phone.openTab('Food');
  await addQuickCalories(phone, 100);
  await phone.tap('Add food');
  await phone.fill({ 'Search foods': 'Rugbrød' });
  await expect(phone.text('No food found')).toBeVisible();
  await phone.tap('Create this food');
  await phone.fill({ Calories: 250, Sodium: 400 });
  await phone.tap('Save');
  await phone.tap(/^Add Rugbrød/);
  await phone.fill({ Weight: 150 });
  await phone.tap('Save');
  await expect(phone.text('At least 600 mg')).toBeVisible();
  await expect(phone.text('Unknown for 1 item: Quick calories')).toBeVisible();

  await phone.tap('My foods and recipes');
  await phone.tap('New recipe');
  await phone.fill({ Name: 'Open sandwich', Servings: 2 });
  await chooseFood(phone, 'rugbr', 'Rugbrød');
  await expect(phone.field('Weight')).toHaveValue('150');
  await phone.fill({ Weight: 0 });
  await chooseFood(phone, 'buter', 'Butter, salted');
  await phone.fill({ 'How many': 2 });
  await phone.tap('Save');
  await expect(phone.field('Weight')).toHaveValue('0');
  await phone.fill({ Weight: 80 });
  await phone.tap('Save');
  await expect(phone.button(/^Open sandwich/)).toContainText('136 kcal');

  await phone.tap(/^Open sandwich/);
  await phone.fill({ Servings: 1 });
  await phone.tap('Save');
  const server = await onServer(email);
  await expect.poll(() => server.list('recipes')).toMatchObject([{ servings: 1 }]);

  const second = await newPhone({ time: TUESDAY_MORNING });
  await second.signIn(email);
  await second.openTab('Food');
  await second.tap('Add to lunch');
  await chooseFood(second, 'open', 'Open sandwich');
  await second.tap('Save');
  await expectDayTotal(second, 747);
});
