import { expect, test } from '../support/journey';
import { finishPairing, pairBenchDevice, setRadioSwitch, startPairing, takeMeasurement } from './steps';

const UPPER_ARM_CUFF = 'Upper arm blood pressure monitor';

test.beforeEach(({ phone }) => phone.startAsNewUser());

test('acceptance 7: with Bluetooth off, Add device shows a banner and no scan starts', async ({ phone }) => {
  await setRadioSwitch(phone, 'Bluetooth on', false);
  await phone.tap('Add device');
  await expect(phone.text('Bluetooth is off')).toBeVisible();

  await phone.tap(/^Body analysis scale/);
  await expect(phone.text(/^Step on the scale/)).toBeVisible();
  await phone.tap('Open settings');
  await expect(phone.panel('Bluetooth')).toContainText('Opened the phone’s bluetooth settings');
  await expect(phone.panel('Bluetooth')).toContainText('Scans started: 0');
});

test('a denied Bluetooth permission is explained and disables pairing', async ({ phone }) => {
  await setRadioSwitch(phone, 'Permission granted', false);
  await expect(phone.text('Bluetooth permission is denied')).toBeVisible();
  await expect(phone.button('Add device')).toBeDisabled();
});

test('a declined pairing request is explained, and a retry succeeds', async ({ phone }) => {
  await setRadioSwitch(phone, 'Accept pairing requests', false);
  await startPairing(phone, UPPER_ARM_CUFF, /^A&D UA-651BLE/);
  await expect(phone.text('Pairing was not accepted')).toBeVisible();

  await setRadioSwitch(phone, 'Accept pairing requests', true);
  await phone.tap('Try again');
  await phone.tap(/^A&D UA-651BLE/);
  await finishPairing(phone);
});

test('a vendor-only cuff is reported as not supported', async ({ phone }) => {
  await startPairing(phone, UPPER_ARM_CUFF, /^HEM-7361T/);
  await expect(phone.text('This device is not supported')).toBeVisible();
});

test('"Sync now" on a sleeping cuff explains how to wake it', async ({ phone }) => {
  await pairBenchDevice(phone, 'Upper arm cuff');
  await expect(phone.text('Battery 82%')).toBeVisible();
  await phone.tap('Sync now');
  await expect(phone.text(/^Take a measurement, or press its Bluetooth/)).toBeVisible();
});

test('forgetting a device keeps its readings', async ({ phone }) => {
  await pairBenchDevice(phone, 'Upper arm cuff');
  await takeMeasurement(phone, 'Upper arm cuff', { Systolic: 118, Diastolic: 76 });
  await expect(phone.text('Last received: 1 reading')).toBeVisible();

  await phone.tap('Forget');
  await phone.tap('Forget device');
  await expect(phone.text('No devices yet')).toBeVisible();
  await phone.openTab('Dashboard');
  await expect(phone.button(/^Blood pressure, 118\/76 mmHg/)).toBeVisible();
});

test('the Background sync switch starts and stops background work', async ({ phone }) => {
  await pairBenchDevice(phone, 'Upper arm cuff');
  await phone.openSettings();
  const backgroundSwitch = phone.app.getByRole('switch', { name: 'Background sync' });

  await backgroundSwitch.click();
  await expect(phone.panel('Bluetooth')).toContainText('Background listening: on');
  await backgroundSwitch.click();
  await expect(phone.panel('Bluetooth')).toContainText('Background listening: off');
});
