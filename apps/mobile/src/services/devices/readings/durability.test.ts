import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { expect, test } from 'vitest';
import {
  setObservable,
  setUpPairedDevice,
  storeMeasurement,
  SYNC_DURATION_MS,
  takeMeasurement,
  wakeDevice,
} from '../../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled } from '../../../../../../test/support/deviceTime';
import { rawPackets } from '../../../data/devices/tables';

const resendingCuff = { ...behaviours.beurerCuff, name: 'SBM69' };
const systolicValues = [121, 122, 123, 124, 125];

function storeFiveReadings({ device, clock }) {
  for (const systolic of systolicValues) {
    storeMeasurement(device, createPressureMeasurement({ systolic, diastolic: 80 }));
    clock.skipTime(600_000);
  }
}

/** Calls `listener` once, as soon as a raw packet has been committed. */
function onFirstPacketStored(phone, listener) {
  const unsubscribe = phone.store.subscribe((changedTables) => {
    if (!changedTables.has(rawPackets.name)) return;
    unsubscribe();
    listener();
  });
}

test('a packet stored just before a kill is decoded at the next start', async () => {
  const { phone, device } = await setUpPairedDevice(behaviours.thermometer);
  onFirstPacketStored(phone, phone.killProcess);
  await takeMeasurement(device, createTemperatureMeasurement(37.2));
  expect(device.memory.size).toBe(0);

  await phone.startProcess();
  await advanceTime(100);
  expect(await phone.listValues()).toEqual([37.2]);
});

test('a transfer interrupted by a disconnection resumes without duplicates', async () => {
  const setup = await setUpPairedDevice(behaviours.omronCuff);
  storeFiveReadings(setup);
  onFirstPacketStored(setup.phone, setup.phone.radio.dropLinks);
  await wakeDevice(setup.device);
  expect(await setup.phone.listValues()).toEqual(systolicValues);
});

test('a weight separated from its composition by a disconnection is completed on resend', async () => {
  const { phone, device } = await setUpPairedDevice(behaviours.beurerScale);
  onFirstPacketStored(phone, phone.radio.dropLinks);
  await takeMeasurement(device, createWeightMeasurement({ weight: 70, bodyFatPct: 20, slot: 1 }));
  expect(await phone.listReadings()).toMatchObject([{ values: { weight: 70, bodyFatPct: 20 } }]);
});

test('deleting a weight also deletes a composition that only another phone received', async () => {
  const { phone, household, device } = await setUpPairedDevice(behaviours.beurerScale);
  await phone.syncWithServer();
  onFirstPacketStored(phone, () => setObservable(phone.radio.switchedOn, false));
  await takeMeasurement(device, createWeightMeasurement({ weight: 70, bodyFatPct: 20, slot: 1 }));
  await phone.deleteReading((await phone.listReadings())[0]);

  const secondPhone = await household.addPhone();
  await secondPhone.syncWithServer();
  await secondPhone.pairDevice(device);
  await secondPhone.syncWithServer();
  expect(household.listServerReadings()).toMatchObject([{ values: { bodyFatPct: 20 } }]);

  await phone.syncWithServer();
  expect(household.listServerReadings()).toEqual([]);
});

test('a full disk leaves readings on the device until they can be stored', async () => {
  const setup = await setUpPairedDevice(behaviours.omronCuff);
  const { phone, household, device, deviceId } = setup;
  storeFiveReadings(setup);
  phone.storage.isDiskFull = true;
  await wakeDevice(device);
  expect(phone.devices.statusOf(deviceId).failure.reason).toBe('notSaved');
  expect(String(household.reportedErrors.splice(0))).toContain('disk is full');

  phone.storage.isDiskFull = false;
  await advanceTime(2 * SYNC_DURATION_MS);
  expect(await phone.listValues()).toEqual(systolicValues);
});

test('a packet that a full disk rejected is stored later although the device has erased it', async () => {
  const { phone, household, device } = await setUpPairedDevice(behaviours.thermometer);
  phone.storage.isDiskFull = true;
  device.measure(createTemperatureMeasurement(37.2));
  await advanceTime(90_000);
  expect(String(household.reportedErrors.splice(0))).toContain('disk is full');

  phone.storage.isDiskFull = false;
  await advanceTime(30_000);
  expect(await phone.listValues()).toEqual([37.2]);
});

test('raw packets are deleted once they are decoded', async () => {
  const { phone, device } = await setUpPairedDevice(behaviours.beurerScale);
  await takeMeasurement(device, createWeightMeasurement({ weight: 70, bodyFatPct: 20, slot: 1 }));
  expect(await phone.store.count(rawPackets)).toBe(0);
});

// https://github.com/oliexdev/openScale/issues/1174
test('a deleted reading stays deleted after a resend and after pairing again', async () => {
  const setup = await setUpPairedDevice(resendingCuff);
  const { phone, device, deviceId } = setup;
  storeFiveReadings(setup);
  await wakeDevice(device);
  await phone.deleteReading((await phone.listReadings())[2]);

  await wakeDevice(device);
  expect(await phone.listValues()).toEqual([121, 122, 124, 125]);
  await runUntilSettled(phone.devices.forget(deviceId));
  await phone.pairDevice(device);
  await wakeDevice(device);
  expect(await phone.listValues()).toEqual([121, 122, 124, 125]);
});

test('different values with the same timestamp are two readings', async () => {
  const { phone, device } = await setUpPairedDevice(resendingCuff);
  storeMeasurement(device, createPressureMeasurement({ systolic: 121, diastolic: 80 }));
  await takeMeasurement(device, createPressureMeasurement({ systolic: 122, diastolic: 80 }));
  expect(await phone.listReadings()).toHaveLength(2);
});

test('equal values from a device with no clock are two readings', async () => {
  const { phone, device } = await setUpPairedDevice(behaviours.thermometer);
  await takeMeasurement(device, createTemperatureMeasurement(37.2));
  await takeMeasurement(device, createTemperatureMeasurement(37.2));
  expect(await phone.listValues()).toEqual([37.2, 37.2]);
});

test('a resending device with no clock does not duplicate its memory', async () => {
  const { phone, device } = await setUpPairedDevice({ ...resendingCuff, clock: 'none' });
  await takeMeasurement(device, createPressureMeasurement({ systolic: 121, diastolic: 80 }));
  await takeMeasurement(device, createPressureMeasurement({ systolic: 121, diastolic: 80 }));
  await wakeDevice(device);
  expect(await phone.listValues()).toEqual([121, 121]);
});
