import { expect, test } from '../support/journey';

test('acceptance 1: a new account’s dashboard says "Pair a device to start" and has no cards', async ({
  phone,
}) => {
  await phone.startAsNewUser();
  await phone.openTab('Dashboard');
  await expect(phone.text('Pair a device to start')).toBeVisible();
  await expect(
    phone.button(
      /^(Weight|Blood pressure|Steps|Sleep|Temperature|Body fat|\w+ calories|Calories eaten|Heart rate),/,
    ),
  ).toHaveCount(0);
});

test('acceptance 3: 70 kg at 175 cm shows a BMI of 22.9, judged normal', async ({ phone }) => {
  await phone.startAsNewUser({ heightCm: 175, weightKg: 90 });
  await phone.addReading('Weight', { Weight: 70 });
  await expect(phone.app.getByRole('group', { name: 'BMI, 22.9, Normal' })).toBeVisible();
});

test('acceptance 4: a typed 135/85 is listed as high and updates the dashboard', async ({ phone }) => {
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 135, Diastolic: 85 });
  await expect(phone.button(/^135\/85 mmHg, High/)).toBeVisible();
  await phone.back();
  await expect(phone.button(/^Blood pressure, 135\/85 mmHg, High/)).toBeVisible();

  await phone.page.reload();
  await expect(phone.button(/^Blood pressure, 135\/85 mmHg, High/)).toBeVisible();
});

test('acceptance 5: 80/90 is blocked with "Systolic must exceed diastolic", and nothing typed is lost', async ({
  phone,
}) => {
  await phone.startAsNewUser();
  await phone.openTab('Dashboard');
  await phone.tap('Add a reading');
  await phone.tap('Blood pressure');
  await phone.fill({ Systolic: 80, Diastolic: 90, Note: 'left arm' });
  await phone.tap('Save');
  await expect(phone.text('Systolic must exceed diastolic')).toBeVisible();

  await phone.fill({ Systolic: 300, Date: '2199-01-01' });
  await phone.tap('Save');
  await expect(phone.text('Systolic must be between 60 mmHg and 260 mmHg')).toBeVisible();
  await expect(phone.text('The date and time cannot be in the future')).toBeVisible();

  await phone.back();
  await phone.tap('Keep editing');
  await expect(phone.field('Note')).toHaveValue('left arm');
  await phone.back();
  await phone.tap('Discard');
  await expect(phone.text('Pair a device to start')).toBeVisible();
});

test('a weight typed with a comma is edited, noted, deleted, brought back and shown in stones', async ({
  phone,
}) => {
  await phone.startAsNewUser();
  await phone.addReading('Weight', { Weight: '82,4' });
  await phone.tap(/^82\.4 kg/);
  await phone.fill({ Weight: 87, Note: '<b>after lunch</b>' });
  await phone.tap('Save');
  await expect(phone.text('<b>after lunch</b>')).toBeVisible();

  await phone.tap(/^87\.0 kg/);
  await phone.tap('Delete reading');
  await expect(phone.button(/^87\.0 kg/)).toHaveCount(0);
  await phone.tap('Undo');
  await expect(phone.button(/^87\.0 kg/)).toBeVisible();

  await phone.openSettings();
  await phone.tap(/^Units/);
  await phone.choose('Stones');
  await phone.openTab('Dashboard');
  await expect(phone.button(/^Weight, 13 st 9\.8 lb/)).toBeVisible();
});

test('a peak shows in every period that holds it, under the finger too, with cited advice', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: '2026-06-10T12:00:00+01:00' });
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 118, Diastolic: 72, Date: '2019-03-01' });
  await phone.addReading('Blood pressure', { Systolic: 110, Diastolic: 70, Time: '07:00' });
  await phone.addReading('Blood pressure', { Systolic: 190, Diastolic: 115 });
  await expect(phone.text('This reading is very high')).toBeVisible();

  const chart = phone.app.getByRole('img', { name: 'Blood pressure chart' });
  for (const [period, from] of [
    ['All', '1 Mar 2019'],
    ['Year', '16 Jun 2025'],
    ['Month', '12 May'],
    ['Week', '4 Jun'],
    ['Day', '10 Jun'],
  ]) {
    await phone.choose(period);
    await expect(chart).toHaveAccessibleName(new RegExp(`chart, ${from}.* to 190/115 mmHg$`));
  }

  await expect(async () => {
    await phone.page.mouse.up();
    await chart.hover({ position: { x: 80, y: 100 } });
    await phone.page.mouse.down();
    await expect(phone.text(/^Wed,? 10 Jun, 0?7:00$/)).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 30_000 });
  await phone.page.mouse.up();

  await phone.tap('Earlier');
  await expect(phone.text('Nothing was recorded in this period.')).toBeVisible();
});

test('onboarding names what is missing, converts typed values and needs the disclaimer accepted', async ({
  phone,
}) => {
  await phone.signUp();
  await phone.tap('Continue');
  await expect(phone.text('Enter the day, month and year you were born')).toBeVisible();
  await expect(phone.text('Height is needed')).toBeVisible();

  await phone.fill({
    'Day of birth': 7,
    'Month of birth': 3,
    'Year of birth': 1954,
    Height: 175,
    Weight: 70,
  });
  await phone.choose('Female');
  await phone.choose('Imperial');
  await expect(phone.field('Height, ft')).toHaveValue('5');
  await expect(phone.field('Weight')).toHaveValue('154.3');
  await phone.tap('Continue');

  await expect(phone.text('Sleep features are not for people with a sleep disorder.')).toBeVisible();
  await phone.tap('Finish');
  await expect(phone.text('Tick the box to continue')).toBeVisible();
  await phone.app.getByRole('checkbox', { name: 'I understand and accept' }).click();
  await phone.tap('Finish');
  await phone.openSettings();
  await phone.tap(/^Weight and BMI, 154\.3 lb/);
  await expect(phone.app.getByRole('group', { name: 'BMI, 22.9, Normal' })).toBeVisible();
});
