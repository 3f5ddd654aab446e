import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { describe, expect, test } from 'vitest';
import {
  setObservable,
  setUpPairedDevice,
  SYNC_DURATION_MS,
  takeMeasurement,
  wakeDevice,
} from '../../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled } from '../../../../../../test/support/deviceTime';

const measurement = createPressureMeasurement({ systolic: 128, diastolic: 82 });

describe.each(['scanning', 'connecting'])('a radio that waits by %s', (waitsBy) => {
  const setUpCuff = () =>
    setUpPairedDevice(behaviours.andCuff, { createRadio: () => simulatedRadio(waitsBy) });

  test('syncs three devices that wake together', async () => {
    const { phone, household, device: cuff } = await setUpCuff();
    const scale = household.addDevice(behaviours.andScale);
    const thermometer = household.addDevice(behaviours.thermometer);
    await phone.pairDevice(scale);
    await phone.pairDevice(thermometer);

    scale.measure(createWeightMeasurement({ weight: 70 }));
    thermometer.measure(createTemperatureMeasurement(37));
    await takeMeasurement(cuff, measurement);
    expect(new Set(await phone.listValues())).toEqual(new Set([128, 70, 37]));
  });

  test('reports no failure for a device that stays silent', async () => {
    const { phone, deviceId } = await setUpCuff();
    await advanceTime(120_000);
    expect(phone.devices.statusOf(deviceId)).toEqual({ phase: 'waiting', failure: undefined });
  });

  test('reports no failure for a device that wakes with nothing to send', async () => {
    const { phone, device, deviceId } = await setUpCuff();
    await wakeDevice(device);
    expect(phone.devices.statusOf(deviceId)).toEqual({ phase: 'waiting', failure: undefined });
  });

  test('syncNow resolves with "asleep" for a sleeping device', async () => {
    const { phone, deviceId } = await setUpCuff();
    expect(await runUntilSettled(phone.devices.syncNow(deviceId))).toBe('asleep');
  });

  test('syncNow resolves with "synced" for an advertising device', async () => {
    const { phone, device, deviceId } = await setUpCuff();
    device.wake();
    expect(await runUntilSettled(phone.devices.syncNow(deviceId))).toBe('synced');
  });

  test('resumes after Bluetooth is switched off and on', async () => {
    const { phone, device } = await setUpCuff();
    setObservable(phone.radio.switchedOn, false);
    await takeMeasurement(device, measurement);
    setObservable(phone.radio.switchedOn, true);
    await advanceTime(SYNC_DURATION_MS);
    expect(await phone.listValues()).toEqual([128]);
  });

  test('does not connect to a forgotten device', async () => {
    const { phone, device, deviceId } = await setUpCuff();
    await runUntilSettled(phone.devices.forget(deviceId));
    await takeMeasurement(device, measurement);
    expect(device.memory.size).toBe(1);
  });
});

test('a sync records the battery level and its own time', async () => {
  const { phone, device, clock } = await setUpPairedDevice(behaviours.andCuff);
  clock.setTime('2026-06-11T09:00:00Z');
  await wakeDevice(device);
  const [{ device: record }] = await phone.listDevices();
  expect(record.batteryPct).toBe(82);
  expect(new Date(record.lastSyncAt).toISOString()).toMatch(/^2026-06-11T09:00/);
});

test('the 0% battery level of a working Omron cuff is treated as unknown', async () => {
  const { phone } = await setUpPairedDevice(behaviours.omronCuff);
  const [{ device: record }] = await phone.listDevices();
  expect(record.batteryPct).toBeUndefined();
});
