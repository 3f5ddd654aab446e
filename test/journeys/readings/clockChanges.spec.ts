import { addQuickCalories } from '../food/steps';
import { expect, test } from '../support/journey';

const BEFORE_MIDNIGHT = '2026-06-10T23:40:00+01:00';

test('an open dashboard starts a new day at midnight', async ({ newPhone }) => {
  const phone = await newPhone({ time: BEFORE_MIDNIGHT });
  await phone.startAsNewUser();
  await phone.addReading('Weight', { Weight: 71 });
  await phone.openTab('Food');
  await addQuickCalories(phone, 450);
  await phone.openTab('Dashboard');
  await expect(phone.button(/^Calories eaten, 450/)).toBeVisible();

  await phone.page.clock.fastForward('30:00');

  await expect(phone.text('Thursday 11 June')).toBeVisible();
  await expect(phone.button(/^Weight, .*Yesterday/)).toBeVisible();
  await expect(phone.button('Calories eaten, Nothing yet today')).toBeVisible();
});

test('a reading keeps its local time when the time zone changes with the app open', async ({ newPhone }) => {
  // Chromium allows one time zone override at a time, so this test sets both itself.
  const phone = await newPhone({ time: '2026-01-12T07:00:00Z', timezoneId: undefined });
  const devTools = await phone.page.context().newCDPSession(phone.page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 118, Diastolic: 76 });
  await phone.openTab('Dashboard');
  await expect(phone.text('Monday 12 January')).toBeVisible();

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });

  await expect(phone.text('Sunday 11 January')).toBeVisible();
  await expect(phone.button(/^Blood pressure, 118\/76.*12 Jan.* 0?7:0\d$/)).toBeVisible();
});
