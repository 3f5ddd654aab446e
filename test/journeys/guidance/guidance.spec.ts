import { setGoal } from '../goals/steps';
import { advanceClockTo, getScheduledNotifications, getShownNotifications } from '../notifications/steps';
import { expect, test } from '../support/journey';

const STEP_COUNT = 7;

test('a whole plan is completed, with a snooze that ends in a nudge', async ({ newPhone }) => {
  const phone = await newPhone({ time: '2026-06-10T09:00:00+01:00' });
  await phone.startAsNewUser({ weightKg: 90 });
  await setGoal(phone, 'Weight', { Target: 85 });
  await phone.openTab('Dashboard');
  await expect(phone.text('With 5.0 kg to go, allow 5 to 10 weeks')).toBeVisible();
  await phone.tap(/Weight goal, step 1 of 7$/);
  await expect(phone.text('Source: NICE')).toBeVisible();
  await phone.tap('Mark done');
  await expect(phone.text('Do not go under 1,500 kcal a day')).toBeVisible();

  await phone.tap('Snooze');
  await phone.tap('For three days');
  await expect(phone.text(/Snoozed until Sat,? 13 Jun/)).toBeVisible();
  await phone.openTab('Dashboard');
  await expect(phone.text('Your next step')).toHaveCount(0);
  await expect(getScheduledNotifications(phone).first()).toContainText(
    '13 Jun, 10:00 Your snoozed step is back',
  );

  await advanceClockTo(phone, '2026-06-13T10:01:00+01:00');
  await expect(phone.button(/step 2 of 7$/)).toBeVisible();
  await getShownNotifications(phone, 'Your snoozed step is back').click();
  for (let stepNumber = 2; stepNumber <= STEP_COUNT; stepNumber++) {
    await expect(phone.text(`Step ${stepNumber} of ${STEP_COUNT}`)).toBeVisible();
    await expect(phone.text(/^Source: \w/)).toBeVisible();
    await expect(phone.text('Bear in mind')).toBeVisible();
    await phone.tap('Mark done');
  }
  await expect(phone.text('You have finished this plan')).toBeVisible();
  await expect(getScheduledNotifications(phone)).toHaveCount(0);
});
