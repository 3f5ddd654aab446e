import { behaviours } from '@health/dev/devices/measuring/behaviours';
import { expect, test } from 'vitest';
import { setObservable, setUpPairedDevice, wakeDevice } from '../../../../../test/support/devicePhone';
import { runUntilSettled } from '../../../../../test/support/deviceTime';

/** Two offline phones that have paired one cuff. Only `connectedPhone` has Bluetooth on. */
async function setUpTwoPhones() {
  const { phone: editingPhone, household, ...setup } = await setUpPairedDevice(behaviours.andCuff);
  setObservable(editingPhone.radio.switchedOn, false);
  const connectedPhone = await household.addPhone();
  await connectedPhone.pairDevice(setup.device);

  async function syncPhones() {
    for (const phone of [editingPhone, connectedPhone, editingPhone]) await phone.syncWithServer();
  }
  await syncPhones();
  setup.clock.setTime('2026-06-11T09:00:00Z');
  return { ...setup, editingPhone, connectedPhone, syncPhones };
}

test('a rename survives a later device sync on a phone that has not pulled it', async () => {
  const { editingPhone, connectedPhone, device, deviceId, syncPhones } = await setUpTwoPhones();
  await runUntilSettled(editingPhone.devices.rename(deviceId, 'Kitchen cuff'));
  await wakeDevice(device);
  await syncPhones();
  for (const phone of [editingPhone, connectedPhone])
    expect(await phone.listDevices()).toMatchObject([{ device: { name: 'Kitchen cuff' } }]);
});

test('a forgotten device stays forgotten after a later device sync on a phone that has not pulled', async () => {
  const { editingPhone, connectedPhone, device, deviceId, syncPhones } = await setUpTwoPhones();
  await runUntilSettled(editingPhone.devices.forget(deviceId));
  await wakeDevice(device);
  await syncPhones();
  for (const phone of [editingPhone, connectedPhone]) expect(await phone.listDevices()).toEqual([]);
});

test('the time of a device sync reaches the other phone', async () => {
  const { editingPhone, device, syncPhones } = await setUpTwoPhones();
  await wakeDevice(device);
  await syncPhones();
  const [{ device: record }] = await editingPhone.listDevices();
  expect(new Date(record.lastSyncAt).toISOString()).toMatch(/^2026-06-11T09:00/);
});
