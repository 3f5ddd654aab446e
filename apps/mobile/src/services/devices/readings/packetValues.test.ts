import { sendCapture } from '@health/dev/devices/bench/sendCapture';
import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { tableConverter } from '@health/domain/units/converter';
import { expect, test } from 'vitest';
import { setUpPairedDevice, takeMeasurement, wakeDevice } from '../../../../../../test/support/devicePhone';
import { runUntilSettled } from '../../../../../../test/support/deviceTime';

const { andCuff, andScale, beurerCuff, thermometer } = behaviours;

// https://github.com/oliexdev/openScale/issues/284
test('175.4 with the imperial flag is stored as 79.56 kg, which converts back to 175.4 lb', async () => {
  const { phone, device } = await setUpPairedDevice(andScale, { weightKg: 80 });
  await takeMeasurement(device, createWeightMeasurement({ weight: 175.4, inPounds: true }));
  const [weightKg] = await phone.listValues();
  expect(weightKg).toBeCloseTo(79.56, 2);
  expect(tableConverter.convert(weightKg, 'kg', 'lb')).toBeCloseTo(175.4, 6);
});

// https://github.com/derdilla/blood-pressure-monitor-fl/issues/309
test('irregular pulse and movement flags are stored with the reading', async () => {
  const { phone, device } = await setUpPairedDevice(andCuff);
  const flags = { irregularPulse: true, bodyMovement: true };
  await takeMeasurement(device, createPressureMeasurement({ systolic: 128, diastolic: 82, ...flags }));
  expect(await phone.listReadings()).toMatchObject([{ flags: ['irregularPulse', 'bodyMovement'] }]);
});

test.each([
  ['a truncated pressure', andCuff, '167d005000', { malformed: 1, failed: 0 }],
  ['an empty packet', andCuff, '', { malformed: 1, failed: 0 }],
  ['a NaN pressure', andCuff, '00ff07ff07ff07', { malformed: 0, failed: 1 }],
  ['an unsuccessful weight', andScale, '00ffff', { malformed: 0, failed: 1 }],
  ['a NaN temperature', thermometer, '00ffff7f00', { malformed: 0, failed: 1 }],
])('%s is reported and stores no reading', async (_, behaviour, hex, expectedSummary) => {
  const { phone, device } = await setUpPairedDevice(behaviour);
  sendCapture(device, [{ channel: behaviour.channels[0], hex }]);
  await wakeDevice(device);
  expect(await phone.listDevices()).toMatchObject([{ summary: expectedSummary }]);
  expect(await phone.listReadings()).toEqual([]);
});

test('a dismissed failed measurement is not reported again on resend', async () => {
  const { phone, device, deviceId } = await setUpPairedDevice(beurerCuff);
  await takeMeasurement(device, createPressureMeasurement({ systolic: NaN, diastolic: NaN }));
  await runUntilSettled(phone.devices.dismissFaults(deviceId));
  await wakeDevice(device);
  expect(await phone.listDevices()).toMatchObject([{ summary: { failed: 0 } }]);
});

test('an out-of-range temperature enters the history only after review', async () => {
  const { phone, device } = await setUpPairedDevice(thermometer);
  await takeMeasurement(device, createTemperatureMeasurement(33.5));
  const [held] = (await phone.getInbox()).readings;
  expect(held.doubts).toEqual(['range']);
  expect(await phone.listValues()).toEqual([]);

  await runUntilSettled(phone.devices.inbox.keep(held.id));
  expect(await phone.listValues()).toEqual([33.5]);
});
