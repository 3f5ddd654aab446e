import { pairBenchDevice } from '../devices/steps';
import { setGoal } from '../goals/steps';
import { expect, test } from '../support/journey';
import { pairWatch, walkSteps } from '../wearables/steps';
import { advanceClockTo, getScheduledNotifications, getShownNotifications } from './steps';

const stepGoalWithReminder = { Target: 8000, 'Reminder time': '18:30' };

async function startUserOnWednesdayAfternoon(newPhone) {
  const phone = await newPhone({ time: '2026-06-10T15:00:00+01:00' });
  await phone.startAsNewUser();
  return phone;
}

test('a goal reminder comes at its local time, and a tap that launches the app opens the goal', async ({
  newPhone,
}) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  await setGoal(phone, 'Steps', stepGoalWithReminder);
  await expect(getScheduledNotifications(phone).first()).toContainText('10 Jun, 18:30 Your steps goal');

  await advanceClockTo(phone, '2026-06-10T18:31:00+01:00');
  await phone.panel('Notifications').getByLabel('A tap launches the app from closed').check();
  await getShownNotifications(phone, 'Your steps goal').click();
  await expect(phone.button('Reminder, 18:30')).toBeVisible();
});

test('meeting a goal replaces that day’s reminder with goal_achieved, which opens the goal', async ({
  newPhone,
}) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  await setGoal(phone, 'Steps', stepGoalWithReminder);
  await pairWatch(phone);
  await walkSteps(phone, 8000);

  await getShownNotifications(phone, 'Goal achieved').click();
  await expect(phone.button('Edit goal')).toBeVisible();
  await expect(phone.text(/^Achieved$/)).toBeVisible();
  await expect(getScheduledNotifications(phone).first()).toContainText('11 Jun, 18:30 Your steps goal');
});

test('sync_stale is scheduled 48 hours ahead, comes once and opens Devices', async ({ newPhone }) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  await pairBenchDevice(phone, 'Upper arm cuff');
  await phone.panel('Upper arm cuff').getByLabel('In range').uncheck();
  await expect(getScheduledNotifications(phone)).toHaveText([/^12 Jun, 15:0\d Device not synced/]);

  await phone.openSettings();
  await advanceClockTo(phone, '2026-06-12T15:30:00+01:00');
  await getShownNotifications(phone, 'Device not synced').click();
  await expect(phone.button('Add device')).toBeVisible();
  await expect(getScheduledNotifications(phone)).toHaveCount(0);
});

test('a blood pressure week reminder opens the week', async ({ newPhone }) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  await phone.openSettings();
  await phone.tap(/^Home blood pressure week/);
  await phone.tap('Plan a week');
  await phone.tap('Start the week');
  await expect(getScheduledNotifications(phone).first()).toContainText('11 Jun, 07:00');

  await phone.openTab('Food');
  await advanceClockTo(phone, '2026-06-11T07:01:00+01:00');
  await getShownNotifications(phone, 'Time for your morning readings').click();
  await expect(phone.button('Take your morning readings')).toBeVisible();
});

test('a switch in Settings cancels only its own kind', async ({ newPhone }) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  const reminders = getScheduledNotifications(phone).filter({ hasText: /Your steps goal:/ });
  const nudges = getScheduledNotifications(phone).filter({ hasText: 'Your next step is waiting' });
  await setGoal(phone, 'Steps', stepGoalWithReminder);
  await expect(reminders).toHaveCount(14);

  await phone.openSettings();
  await phone.tap(/^Notifications/);
  await phone.app.getByRole('switch', { name: 'Goal reminders' }).click();
  await expect(reminders).toHaveCount(0);
  await expect(nudges).toHaveCount(4);
});

test('permission is first requested on saving a goal, and a refusal can be reversed', async ({
  newPhone,
}) => {
  const phone = await startUserOnWednesdayAfternoon(newPhone);
  const panel = phone.panel('Notifications');
  await panel.getByLabel('Allow notifications when asked').uncheck();
  await expect(panel).toContainText('Permission: not asked yet');

  await setGoal(phone, 'Steps', stepGoalWithReminder);
  await expect(panel).toContainText('Permission: refused. 0 scheduled');

  await phone.tap(/^Steps goal/);
  await expect(phone.text('Notifications are off on this phone')).toBeVisible();
  await phone.tap('Open phone settings');
  await expect(getScheduledNotifications(phone).first()).toContainText('10 Jun, 18:30 Your steps goal');
});
