import { expect, test } from '../support/journey';
import { pairWatch, runWatchAction } from './steps';

const time = '2026-06-10T21:00+01:00';

test('a day of watch data fills the dashboard cards and the day chart', async ({ newPhone }) => {
  const phone = await newPhone({ time });
  await phone.startAsNewUser();
  await pairWatch(phone);
  await runWatchAction(phone, 'Wear since last night');

  await phone.openTab('Dashboard');
  await expect(phone.button(/^Steps, 8,208 steps/)).toBeVisible();
  await expect(phone.button(/^Heart rate, 72 bpm/)).toBeVisible();
  await expect(phone.button(/^Resting heart rate, 54 bpm/)).toBeVisible();
  await expect(phone.button(/^Heart rate recovery, \d\d bpm/)).toBeVisible();
  await expect(phone.button(/^Active calories, \d{3} kcal/)).toBeVisible();
  await expect(phone.button(/^Total calories, [12],\d{3} kcal/)).toBeVisible();

  await phone.tap(/^Heart rate,/);
  await phone.choose('Day');
  await expect(phone.text('From 54 bpm to 152 bpm')).toBeVisible();
});

test('a night from the watch shows the same timeline and figures on a second phone', async ({ newPhone }) => {
  const firstPhone = await newPhone({ time });
  const email = await firstPhone.startAsNewUser();
  await pairWatch(firstPhone);
  await runWatchAction(firstPhone, 'Sleep a night');
  const secondPhone = await newPhone({ time, timezoneId: 'America/Los_Angeles' });
  await secondPhone.signIn(email);

  for (const phone of [firstPhone, secondPhone]) {
    await phone.openTab('Dashboard');
    await phone.button(/^Sleep, 7 h 22 min/).click({ timeout: 60_000 });
    await expect(phone.app.getByRole('img', { name: /^Sleep timeline from 22:55 to 0?7:05/ })).toBeVisible();
    await expect(phone.button('Sleep efficiency, 90%, Good')).toBeVisible();
    await expect(phone.button('Awakenings, 1')).toBeVisible();
  }
});

test('deleting a night can be undone', async ({ newPhone }) => {
  const phone = await newPhone({ time });
  await phone.startAsNewUser();
  await pairWatch(phone);
  await runWatchAction(phone, 'Sleep a night');
  await phone.openTab('Dashboard');
  await phone.tap(/^Sleep, 7 h/);

  await phone.tap('Delete night');
  await expect(phone.button('Awakenings, 1')).toBeHidden();
  await phone.tap('Undo');
  await expect(phone.button('Awakenings, 1')).toBeVisible();
});
