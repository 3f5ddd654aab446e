import { pause } from '@health/bluetooth/gatt/waiting';
import { behaviours } from '@health/dev/devices/measuring/behaviours';
import { createPressureMeasurement } from '@health/dev/devices/measuring/encodePackets';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { expect, test } from 'vitest';
import {
  setObservable,
  setUpDevice,
  setUpPairedDevice,
  takeMeasurement,
} from '../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled } from '../../../../../test/support/deviceTime';

const measurement = createPressureMeasurement({ systolic: 128, diastolic: 82 });
const stoppedState = { task: undefined, listening: false };

async function setUpBackgroundSync(options) {
  const setup = await setUpPairedDevice(behaviours.andCuff, options);
  await setup.phone.updateProfile({ backgroundSync: true });
  return { ...setup, workState: setup.phone.ports.backgroundWork.state };
}

test('switching on schedules the periodic task and starts the foreground service', async () => {
  const { workState } = await setUpBackgroundSync();
  expect({ ...workState }).toEqual({ task: expect.any(Function), listening: true });
});

test('switching off stops all background work', async () => {
  const { phone, workState } = await setUpBackgroundSync();
  await phone.updateProfile({ backgroundSync: false });
  expect({ ...workState }).toEqual(stoppedState);
});

test('signing out stops all background work', async () => {
  const { phone, workState } = await setUpBackgroundSync();
  await runUntilSettled(phone.context.close());
  expect({ ...workState }).toEqual(stoppedState);
});

test('the foreground service does not start without a paired device', async () => {
  const { phone } = await setUpDevice(behaviours.andCuff);
  await phone.updateProfile({ backgroundSync: true });
  expect(phone.ports.backgroundWork.state.listening).toBe(false);
});

test('the foreground service does not start from the background', async () => {
  const { phone } = await setUpPairedDevice(behaviours.andCuff);
  setObservable(phone.ports.inForeground, false);
  await phone.updateProfile({ backgroundSync: true });
  expect(phone.ports.backgroundWork.state.listening).toBe(false);
});

test('with the switch off, a background app does not scan', async () => {
  const { phone } = await setUpPairedDevice(behaviours.andCuff);
  setObservable(phone.ports.inForeground, false);
  expect(phone.radio.activity.scanning).toBe(false);
});

test('with the switch on, a background app uploads a new reading', async () => {
  const { phone, household, device } = await setUpBackgroundSync();
  setObservable(phone.ports.inForeground, false);
  setObservable(phone.ports.online, true);
  await takeMeasurement(device, measurement);
  expect(household.listServerReadings()).toMatchObject([{ values: { systolic: 128 } }]);
});

test('the periodic task pulls a reading that another phone uploaded', async () => {
  const { phone, household, workState } = await setUpBackgroundSync();
  setObservable(phone.ports.inForeground, false);
  setObservable(phone.ports.online, true);
  const secondPhone = await household.addPhone();
  const secondCuff = household.addDevice(behaviours.omronCuff);
  await secondPhone.pairDevice(secondCuff);
  await takeMeasurement(secondCuff, measurement);
  await secondPhone.syncWithServer();
  expect(await phone.listValues()).toEqual([]);

  await runUntilSettled(workState.task());
  expect(await phone.listValues()).toEqual([128]);
});

test('the periodic task waits for its end listeners', async () => {
  const { phone, workState } = await setUpBackgroundSync();
  let listenerFinished = false;
  phone.devices.onBackgroundSyncEnd(() => pause(1000).then(() => (listenerFinished = true)));
  await runUntilSettled(workState.task());
  expect(listenerFinished).toBe(true);
});

test('a background iOS app has a connection pending again within five seconds of a sync', async () => {
  const { phone, device } = await setUpBackgroundSync({ createRadio: () => simulatedRadio('connecting') });
  // A device that advertises with nothing new raises the reconnect delay to its maximum.
  device.inPairingMode = true;
  await advanceTime(50_000);
  device.inPairingMode = false;

  setObservable(phone.ports.inForeground, false);
  device.measure(measurement);
  await advanceTime(5000);
  expect(await phone.listValues()).toEqual([128]);
});
