import { pairDevice } from '../devices/steps';
import { expect, test } from '../support/journey';
import type { Phone } from '../support/phone';
import { pairWatch, setLiveRate } from './steps';

async function openLiveHeartRate(phone: Phone) {
  await phone.openTab('Activities');
  await phone.tap('Live heart rate');
}

const getCurrentZone = (phone: Phone) => phone.app.getByRole('status').filter({ hasText: /zone/i });

test('acceptance 10: a live rate of 126 bpm at age 40 is zone 3', async ({ phone }) => {
  await phone.startAsNewUser({ age: 40 });
  await pairWatch(phone);
  await setLiveRate(phone, 126);
  await openLiveHeartRate(phone);

  await expect(phone.text(/^126 bpm$/)).toBeVisible();
  await expect(getCurrentZone(phone)).toHaveText('Zone 3');
  await expect(phone.text('70% of your maximum of 180 bpm')).toBeVisible();
});

test('a band out of range shows "Device not connected" until it reconnects', async ({ phone }) => {
  await phone.startAsNewUser();
  await pairDevice(phone, 'Health band', /InfiniTime/);
  await openLiveHeartRate(phone);
  await expect(phone.text(/^72 bpm$/)).toBeVisible();

  const inRangeToggle = phone.panel('Band and strap').getByLabel('Band in range');
  await inRangeToggle.uncheck();
  await expect(phone.text('Device not connected')).toBeVisible();
  await inRangeToggle.check();
  await expect(phone.text(/^72 bpm$/)).toBeVisible();
});

test('a custom maximum of 195 moves 150 bpm from zone 4 to zone 3 until it is cleared', async ({ phone }) => {
  await phone.startAsNewUser({ age: 40 });
  await pairDevice(phone, 'Heart.rate strap', /Polar/);
  await setLiveRate(phone, 150);
  await openLiveHeartRate(phone);
  await expect(getCurrentZone(phone)).toHaveText('Zone 4');

  for (const [input, expectedZone] of [
    ['195', 'Zone 3'],
    ['', 'Zone 4'],
  ]) {
    await phone.tap(/^Maximum heart rate/);
    await phone.fill({ 'Your maximum': input });
    await phone.tap('Save');
    await expect(getCurrentZone(phone)).toHaveText(expectedZone);
  }
});
