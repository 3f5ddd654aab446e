import { expect, test } from '../support/journey';
import { addQuickCalories, chooseFood, expectDayTotal, mealOf } from './steps';

const TUESDAY_MORNING = '2026-06-09T08:30:00+01:00';

test('meals are logged on an earlier day, copied, changed and held against the goal', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  await phone.startAsNewUser();
  await phone.openTab('Food');
  await phone.tap('My foods and recipes');
  await phone.tap('New food');
  await phone.tap('Add a portion');
  await phone.fill({ Name: 'Seed loaf', Calories: 250, 'Portion 1': 'slice', 'Weight of portion 1': 30 });
  await phone.tap('Save');
  await expect(phone.button(/^Seed loaf/)).toContainText('75 kcal');
  await phone.back();

  await phone.tap('Earlier');
  await addQuickCalories(phone, 600, 'Dinner');
  await expect(mealOf(phone, 'Dinner')).toContainText('19:00');
  await phone.tap('Add to breakfast');
  await chooseFood(phone, 'seed loaf', 'Seed loaf');
  await chooseFood(phone, 'banana', 'Banana');
  await phone.tap('Save');
  await expectDayTotal(phone, 780);
  await phone.tap('Later');
  await expectDayTotal(phone, 0);

  await phone.tap(/^Add Same as yesterday/);
  await phone.tap(/^Seed loaf/);
  await phone.fill({ 'How many': 2 });
  await phone.tap('Save');
  await expect(phone.button(/^Seed loaf, 2 × slice/)).toContainText('150 kcal');

  await phone.tap('Choose a day');
  await phone.fill({ Day: '2026-06-08' });
  await phone.tap('Show this day');
  await expectDayTotal(phone, 780);
  await phone.tap('Copy dinner');
  await phone.choose('Lunch');
  await phone.tap('Copy');
  await expect(mealOf(phone, 'Lunch')).toContainText('600 kcal');
  await phone.tap('Earlier');
  await expectDayTotal(phone, 780);
  await phone.tap('Copy this day');
  await phone.tap('Copy');
  await expectDayTotal(phone, '1,635');

  await phone.tap('Set a goal');
  await phone.fill({ Target: 2000 });
  await phone.tap('Save');
  await expect(phone.text('365 kcal left of 2,000 kcal')).toBeVisible();
  await addQuickCalories(phone, 5001);
  await expect(phone.text('Calorie count must be between 1 kcal and 5,000 kcal')).toBeVisible();
  await phone.fill({ Calories: 345 });
  await phone.tap('Save');
  await expectDayTotal(phone, '1,980');

  await phone.page.clock.fastForward('24:00:00');
  await expectDayTotal(phone, 0);
  await phone.tap('Edit goal');
  await phone.fill({ Target: 1950 });
  await phone.tap('Save');
  await expect(phone.text('1,950 kcal left of 1,950 kcal')).toBeVisible();
  await phone.tap('Earlier');
  await expect(phone.text('20 kcal left of 2,000 kcal')).toBeVisible();
});

test('a meal is not copied onto itself', async ({ newPhone }) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  await phone.startAsNewUser();
  await phone.openTab('Food');
  await addQuickCalories(phone, 100);

  await phone.tap('Copy breakfast');
  await phone.tap('Copy');

  await expect(phone.text('Choose another day or meal')).toBeVisible();
});

for (const [timezoneId, offset] of [
  ['Pacific/Kiritimati', '+14:00'],
  ['Pacific/Pago_Pago', '-11:00'],
]) {
  test(`at UTC${offset} the diary shows the local date all day, and moves on at midnight`, async ({
    newPhone,
  }) => {
    const phone = await newPhone({ timezoneId, time: `2026-06-09T00:01:00${offset}` });
    await phone.startAsNewUser();
    for (const [i, time] of ['00:01', '12:01', '23:59'].entries()) {
      await phone.page.clock.setFixedTime(`2026-06-09T${time}:00${offset}`);
      await phone.openTab('Food');
      await addQuickCalories(phone, 100);
      await expectDayTotal(phone, 100 * (i + 1));
      await expect(phone.text(/^Tuesday,? 9 June$/)).toBeVisible();
    }

    await phone.page.clock.setSystemTime(`2026-06-09T23:59:50${offset}`);
    await phone.page.clock.fastForward('00:20');
    await expect(phone.text(/^Wednesday,? 10 June$/)).toBeVisible();
    await expectDayTotal(phone, 0);
    await phone.tap('Earlier');
    await expectDayTotal(phone, 300);
  });
}

test('with diet advice off, logging works and goals, ranges and graphs give way to the reason', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: TUESDAY_MORNING });
  await phone.startAsNewUser({ type1Diabetes: true });
  await phone.openTab('Food');
  await phone.tap('Add food');
  await chooseFood(phone, 'latte', 'Latte');
  await phone.tap('Save');

  await expect(phone.button(/^Latte/)).toContainText('estimate');
  await expectDayTotal(phone, 150);
  await expect(phone.text('not suitable for people with type 1 diabetes')).toBeVisible();
  await expect(phone.button(/goal/)).toHaveCount(0);
  await expect(phone.text(/range/i)).toHaveCount(0);

  await phone.openTab('Dashboard');
  await phone.tap(/^Calories eaten/);
  await expect(phone.button('Food diary')).toBeVisible();
  await expect(phone.text('not suitable for people with type 1 diabetes')).toBeVisible();
  await expect(phone.button('Sodium over time')).toHaveCount(0);
});
