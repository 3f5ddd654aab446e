import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { pairWatch, recordExercise } from '../wearables/steps';
import { getStat, recordGpsRun, startRun, stopAndSave } from './steps';

let phone: Phone;

test.beforeEach(async ({ newPhone }) => {
  phone = await newPhone({ time: '2026-06-10T15:00:00+01:00' });
  await phone.startAsNewUser();
});

test('a GPS run is saved with its route and splits', async () => {
  await recordGpsRun(phone);

  await expect(phone.app.getByRole('img', { name: /^Your route of 3\.\d\d km/ })).toBeVisible();
  await expect(getStat(phone, /^Kilometre \d, [56]:\d\d \/km/)).toHaveCount(3);
  await expect(phone.panel('GPS')).toContainText('GPS is off');
  await phone.back();
  await expect(phone.button(/^Run, 2\d min, .* 3\.\d\d km, \d+ kcal/)).toBeVisible();
});

test('a run continues after the app is killed', async () => {
  await startRun(phone);
  await phone.page.clock.fastForward('20:00');
  await expect(getStat(phone, /^Distance\W+3\.\d\d km/)).toBeVisible();

  await phone.page.reload();
  await phone.openTab('Activities');
  await phone.tap('Return to your run');
  await expect(phone.app.getByRole('timer')).toHaveText(/^2\d:\d\d$/);
  await phone.page.clock.fastForward('12:00');
  await expect(getStat(phone, /^Distance\W+5\.\d\d km/)).toBeVisible();
  await stopAndSave(phone);

  await phone.back();
  await expect(phone.button(/^Run, /)).toHaveCount(1);
});

test('a pause is left out of the duration', async () => {
  await startRun(phone);
  await phone.page.clock.fastForward('10:00');
  await phone.tap('Pause');
  await expect(phone.text('Paused')).toBeVisible();
  await phone.page.clock.fastForward('30:00');
  await phone.tap('Resume');
  await expect(phone.text('In progress')).toBeVisible();

  await expect(phone.app.getByRole('timer')).toHaveText(/^1\d:\d\d$/);
});

test('with location denied, a run is saved without a route', async () => {
  await phone.panel('GPS').getByLabel('Location allowed').uncheck();
  await startRun(phone);
  await expect(phone.text('Location is not allowed')).toBeVisible();
  await phone.page.clock.fastForward('20:00');
  await stopAndSave(phone);

  await expect(getStat(phone, /^Calories\W+1[789]\d kcal/)).toBeVisible();
  await expect(phone.app.getByRole('img', { name: /^Your route/ })).toHaveCount(0);
});

test('a run recorded by the watch is detected, with heart rate zones and recovery', async () => {
  await pairWatch(phone);
  await recordExercise(phone, 'Run', 30);

  await phone.openTab('Activities');
  await phone.tap(/^Run, 30 min/);
  await expect(phone.text('Found by your watch')).toBeVisible();
  await expect(getStat(phone, /^Zone 4, .*2\d:\d\d$/)).toBeVisible();
  await expect(phone.text('The fall in the minute after you stopped')).toBeVisible();
});

test('a changed type is shown in the list', async () => {
  await recordGpsRun(phone);

  await phone.choose('Cycle', 'Type');
  await expect(getStat(phone, /^Speed\W+[\d.]+ km\/h/)).toBeVisible();
  await phone.back();

  await expect(phone.button(/^Cycle, 2\d min/)).toBeVisible();
});

test('a deleted activity leaves the list', async () => {
  await recordGpsRun(phone);

  await phone.tap('Delete activity');

  await expect(phone.text('No activities yet')).toBeVisible();
});
