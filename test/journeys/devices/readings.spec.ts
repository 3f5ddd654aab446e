import { expect, test } from '../support/journey';
import { onServer } from '../sync/steps';
import { pairBenchDevice, pressBenchButton, sendRawPacket, takeMeasurement } from './steps';

/** 125/80, pulse 64, from an A&D UA-651BLE: HEADS-project/ThingML-BLE, Documentation/AND_Medical_UA651BLE.md. */
const CAPTURED_PACKET = '167d0050006600e10701100c273640000000';

test('readings from a cuff, a scale and a thermometer reach the dashboard and a second phone', async ({
  phone,
  newPhone,
}) => {
  const email = await phone.startAsNewUser();
  for (const device of ['Upper arm cuff', 'Scale', 'Thermometer'] as const)
    await pairBenchDevice(phone, device);
  await phone.openTab('Dashboard');
  await takeMeasurement(phone, 'Upper arm cuff', { Systolic: 135, Diastolic: 85 });
  await takeMeasurement(phone, 'Scale', { Weight: 71.5, 'Body fat': 21.5 });
  await takeMeasurement(phone, 'Thermometer', { Temperature: 36.8 });

  const expectedCards = [
    /^Blood pressure, 135\/85 mmHg, High/,
    /^Weight, 71\.5 kg/,
    /^Body fat, 21\.5/,
    /^Temperature, 36\.8 °C/,
  ];
  for (const card of expectedCards) await expect(phone.button(card)).toBeVisible();

  const secondPhone = await newPhone();
  await secondPhone.signIn(email);
  for (const card of expectedCards) await expect(secondPhone.button(card)).toBeVisible();
});

test('a wrist cuff reading is listed with its irregular pulse and movement flags', async ({ phone }) => {
  await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Wrist cuff');
  await phone.openTab('Dashboard');
  await takeMeasurement(phone, 'Wrist cuff', {
    Systolic: 128,
    Diastolic: 82,
    'Irregular pulse': true,
    Movement: true,
  });
  await phone.tap('This is me');
  await phone.tap(/^Blood pressure, 128\/82 mmHg/);
  await expect(phone.button(/^128\/82 mmHg.*Irregular pulse, Movement/)).toBeVisible();
});

test('two equal readings from a thermometer with no clock are listed at their arrival times', async ({
  newPhone,
}) => {
  const phone = await newPhone({ time: '2026-06-10T07:00:00+01:00' });
  await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Thermometer');
  await phone.openTab('Dashboard');
  await phone.tap(/^Temperature/);
  for (const hour of ['10', '11']) {
    await phone.page.clock.setSystemTime(`2026-06-10T${hour}:30:00+01:00`);
    await takeMeasurement(phone, 'Thermometer', { Temperature: 37.9 });
    await expect(phone.button(new RegExp(`^37\\.9 °C.*${hour}:3\\d`))).toBeVisible();
  }
  await expect(phone.button(/^37\.9 °C/)).toHaveCount(2);
});

test('a real capture pasted into the bench reaches the dashboard and PostgreSQL', async ({ phone }) => {
  const server = await onServer(await phone.startAsNewUser());
  await pairBenchDevice(phone, 'Upper arm cuff');
  await phone.openTab('Dashboard');
  await sendRawPacket(phone, 'bloodPressure', CAPTURED_PACKET);

  await expect(phone.button(/^Blood pressure, 125\/80 mmHg/)).toBeVisible();
  await expect
    .poll(async () => (await server.list('measurements')).map(({ type, value }) => `${type} ${value}`).sort())
    .toEqual(['diastolic 80', 'pulse 64', 'systolic 125']);
});

test('truncated and NaN packets are explained and store no reading', async ({ phone }) => {
  await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Upper arm cuff');
  await phone.openTab('Dashboard');

  await sendRawPacket(phone, 'bloodPressure', CAPTURED_PACKET.slice(0, 12));
  await expect(phone.text('A reading could not be read')).toBeVisible();
  await phone.tap('Dismiss');
  await takeMeasurement(phone, 'Upper arm cuff', { 'Measurement fails': true });
  await expect(phone.text('A measurement failed')).toBeVisible();
  await expect(phone.button(/^Blood pressure, Nothing recorded yet/)).toBeVisible();
});

test('a stored reading from a reset clock waits until the user gives it a time', async ({ newPhone }) => {
  const phone = await newPhone({ time: '2026-06-10T07:00:00+01:00' });
  await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Basic scale');
  await expect(phone.text(/^Last sync/)).toBeVisible();
  await phone.openTab('Dashboard');
  await pressBenchButton(phone, 'Basic scale', 'Remove batteries');
  await takeMeasurement(phone, 'Basic scale', { 'In range': false, Weight: 70.4 });
  await phone.page.clock.setSystemTime('2026-06-12T09:00:00+01:00');
  await takeMeasurement(phone, 'Basic scale', { Weight: 70.9 });
  await phone.panel('Basic scale').getByLabel('In range').check();

  await phone.tap('Set the time');
  await phone.fill({ Date: '2026-06-11', Time: '08:15' });
  await phone.tap('Save');
  await phone.tap(/^Weight, 70\.9 kg/);
  await expect(phone.button(/^70\.4 kg.*8:15/)).toBeVisible();
});
