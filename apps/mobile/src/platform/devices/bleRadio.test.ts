import { attributes } from '@health/bluetooth/gatt/uuids';
import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { describe, expect, test, vi } from 'vitest';
import { BleErrorCode, createBleError, createTestBleRadio } from '../../../../../test/support/bleManager';
import {
  setObservable,
  setUpDevice,
  setUpPairedDevice,
  takeMeasurement,
} from '../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled, startSimulatedTime } from '../../../../../test/support/deviceTime';

const attribute = attributes.currentTime;

/** One advertising peripheral with one characteristic, whose library object `overrides` modifies. */
async function setUpRadio(platform, { system, overrides } = {}) {
  startSimulatedTime();
  const radio = createTestBleRadio(platform, system);
  radio.add({ bleId: 'device', advert: () => ({ services: [] }), accept: () => [{ attribute, overrides }] });
  const states = [];
  radio.watchState((state) => states.push(state));
  await advanceTime(0);
  const connect = () => runUntilSettled(radio.connect('device', { signal: new AbortController().signal }));
  return { radio, manager: radio.manager, connect, getState: () => states.at(-1) };
}

describe.each(['android', 'ios'])('the device services over the adapter on %s', (platform) => {
  const options = { createRadio: () => createTestBleRadio(platform) };
  const cuffMeasurement = createPressureMeasurement({ systolic: 128, diastolic: 82 });

  test.each([
    ['andCuff', cuffMeasurement, 128],
    ['omronCuff', cuffMeasurement, 128],
    ['beurerCuff', cuffMeasurement, 128],
    ['beurerScale', createWeightMeasurement({ weight: 70, bodyFatPct: 20, slot: 1 }), 70],
  ])('pair with %s and receive its reading', async (model, measurement, expectedValue) => {
    const { phone, device } = await setUpPairedDevice(behaviours[model], options);
    await takeMeasurement(device, measurement);
    expect(await phone.listValues()).toEqual([expectedValue]);
  });

  test('pair with a thermometer whose disconnection is reported before its only packet', async () => {
    const { phone, device } = await setUpDevice(behaviours.thermometer, options);
    device.measure(createTemperatureMeasurement(37));
    await phone.pairDevice(device);
    expect(await phone.listValues()).toEqual([37]);
  });

  test.each(Object.keys(behaviours))('do not pair with %s when bonding is declined', async (model) => {
    const { phone, device } = await setUpDevice(behaviours[model], options);
    device.bondFailure = 'notBonded';
    await expect(phone.pairDevice(device)).rejects.toThrow('notBonded');
  });

  test.each(Object.keys(behaviours))('pair with %s when the user accepts after 12 seconds', async (model) => {
    const { phone, device } = await setUpDevice(behaviours[model], options);
    device.bondFailure = 'notBonded';
    setTimeout(() => (device.bondFailure = undefined), 12_000);
    await expect(phone.pairDevice(device)).resolves.toMatchObject({ state: 'paired' });
  });
});

describe('permissions', () => {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('Android API level %i requests %j', async (androidApiLevel, expectedPermissions) => {
    const request = vi.fn();
    const { radio } = await setUpRadio('android', { system: { androidApiLevel, request } });
    await radio.requestPermission();
    expect(request).toHaveBeenCalledExactlyOnceWith(expectedPermissions);
  });

  test('a refused request changes the state from "unasked" to "denied"', async () => {
    const system = { isGranted: async () => false, request: vi.fn() };
    const { radio, getState } = await setUpRadio('android', { system });
    expect(getState()).toBe('unasked');
    await radio.requestPermission();
    expect(getState()).toBe('denied');
  });

  test('a permission granted in system settings is detected on return to the app', async () => {
    const { radio, getState } = await setUpRadio('android', { system: { isGranted: async () => false } });
    setObservable(radio.system.inForeground, false);
    radio.system.isGranted = async () => true;
    setObservable(radio.system.inForeground, true);
    await advanceTime(0);
    expect(getState()).toBe('ready');
  });

  test('the iOS state Unauthorized maps to "denied"', async () => {
    const { manager, getState } = await setUpRadio('ios');
    manager.emitState('Unauthorized');
    expect(getState()).toBe('denied');
  });
});

describe('scanning', () => {
  test('disabled location services change the state to "locationOff"', async () => {
    const { radio, manager, getState } = await setUpRadio('android');
    manager.scanError = createBleError(BleErrorCode.LocationServicesDisabled);
    radio.scan([], vi.fn());
    await advanceTime(200);
    expect(getState()).toBe('locationOff');
  });

  test('a failed scan is restarted', async () => {
    const { radio, manager } = await setUpRadio('android');
    const onAdvert = vi.fn();
    manager.scanError = createBleError(BleErrorCode.ScanStartFailed);
    radio.scan([], onAdvert);
    await advanceTime(200);
    manager.scanError = undefined;
    await advanceTime(16_000);
    expect(onAdvert).toHaveBeenCalled();
  });
});

describe('connecting', () => {
  const status133Error = createBleError(BleErrorCode.DeviceDisconnected, { androidErrorCode: 133 });

  test.each([
    ['android', 'unreachable', status133Error],
    ['android', 'unreachable', createBleError(BleErrorCode.DeviceAlreadyConnected)],
    ['ios', 'staleBond', createBleError(200, { iosErrorCode: 14 })],
  ])('on %s, a connection error maps to "%s"', async (platform, expectedReason, error) => {
    const { manager, connect } = await setUpRadio(platform);
    manager.connectErrors.push(error);
    await expect(connect()).rejects.toThrow(expectedReason);
  });

  test('a failed connection is cancelled, so that Android releases it', async () => {
    const { manager, connect } = await setUpRadio('android');
    manager.connectErrors.push(status133Error);
    await Promise.allSettled([connect()]);
    expect(manager.cancelCount).toBe(1);
  });

  test('a connection that iOS restored is reused', async () => {
    const { manager, connect } = await setUpRadio('ios');
    await manager.connectToDevice('device', {});
    expect((await connect()).has(attribute)).toBe(true);
  });

  test('switching Bluetooth off closes the link', async () => {
    const { manager, connect } = await setUpRadio('android');
    const onClose = vi.fn();
    (await connect()).onClose(onClose);
    manager.emitState('PoweredOff');
    expect(onClose).toHaveBeenCalledExactlyOnceWith('radioOff');
  });

  test('closing the link disconnects the device', async () => {
    const { manager, connect } = await setUpRadio('android');
    await (await connect()).close();
    expect(manager.connections.size).toBe(0);
  });
});

test('on iOS, pairing a device again survives a switch to another app', async () => {
  const createRadio = () => createTestBleRadio('ios');
  const { phone, device, deviceId } = await setUpPairedDevice(behaviours.beurerScale, { createRadio });
  await phone.updateProfile({ backgroundSync: true });
  await runUntilSettled(phone.devices.forgetSlot(deviceId));
  device.inPairingMode = true;
  const pairing = phone.devices.startPairing('scale');
  await advanceTime(1000);
  void pairing.pair(pairing.stage.nearby[0]);
  await advanceTime(1000);

  setObservable(phone.ports.inForeground, false);
  await advanceTime(5000);
  setObservable(phone.ports.inForeground, true);

  expect(pairing.stage.name).toBe('choosing');
});

describe('an iOS read that fails before the disconnection event', () => {
  const createReadError = (iosErrorCode) =>
    createBleError(BleErrorCode.CharacteristicReadFailed, { iosErrorCode });

  test.each([
    ['CharacteristicNotFound', createBleError(BleErrorCode.CharacteristicNotFound)],
    ['CBError.notConnected', createReadError(3)],
    ['CBError.connectionTimeout', createReadError(6)],
    ['CBError.peripheralDisconnected', createReadError(7)],
  ])('%s maps to "disconnected"', async (_, error) => {
    const { connect } = await setUpRadio('ios', { overrides: { read: () => Promise.reject(error) } });
    await expect((await connect()).read(attribute)).rejects.toThrow('disconnected');
  });
});

describe('characteristic properties', () => {
  test('a subscription requests indications', async () => {
    const overrides = { monitor: vi.fn() };
    const { connect } = await setUpRadio('android', { overrides });
    (await connect()).subscribe(attribute, vi.fn());
    expect(overrides.monitor).toHaveBeenCalledWith(expect.any(Function), undefined, 'indication');
  });

  test('a characteristic that neither notifies nor indicates is not monitored', async () => {
    const overrides = { isIndicatable: false, monitor: vi.fn() };
    const { connect } = await setUpRadio('android', { overrides });
    (await connect()).subscribe(attribute, vi.fn());
    expect(overrides.monitor).not.toHaveBeenCalled();
  });

  test('a write needs no response where the characteristic offers none', async () => {
    const writeWithoutResponse = vi.fn(async () => undefined);
    const overrides = {
      isWritableWithResponse: false,
      isWritableWithoutResponse: true,
      writeWithoutResponse,
    };
    const { connect } = await setUpRadio('android', { overrides });
    await (await connect()).write(attribute, Uint8Array.of(1));
    expect(writeWithoutResponse).toHaveBeenCalledWith('AQ==');
  });
});
