import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { attributes } from '@health/bluetooth/gatt/uuids';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { describe, expect, test, vi } from 'vitest';
import { createTestBleRadio } from '../support/bleManager';
import { advanceTime, runUntilSettled, startSimulatedTime } from '../support/deviceTime';

const { battery, bloodPressure, currentTime, weight } = attributes;
/** Not valid UTF-8, so that decoding as text would corrupt it. */
const payload = Uint8Array.of(0x00, 0xff, 0x80);

describe.each([
  ['the simulated radio', () => simulatedRadio()],
  ['the ble-plx adapter on Android', () => createTestBleRadio('android')],
  ['the ble-plx adapter on iOS', () => createTestBleRadio('ios')],
])('%s', (_, createRadio) => {
  async function setUpRadio() {
    startSimulatedTime();
    const radio = createRadio();
    const peripheral = {
      bleId: 'cuff',
      isAwake: true,
      onWrite: vi.fn(),
      onSubscribe: vi.fn(),
      advert: () =>
        peripheral.isAwake
          ? { name: 'Cuff', services: [bloodPressure.service], manufacturerData: payload }
          : undefined,
      accept(connection) {
        peripheral.connection = connection;
        return [
          { attribute: battery, read: () => payload },
          { attribute: currentTime, write: peripheral.onWrite },
          { attribute: bloodPressure, onSubscribe: peripheral.onSubscribe },
        ];
      },
    };
    radio.add(peripheral);
    await advanceTime(0);
    const controller = new AbortController();
    const connect = (timeoutMs?) => radio.connect('cuff', { timeoutMs, signal: controller.signal });
    return { radio, peripheral, controller, connect };
  }

  async function setUpLink() {
    const setup = await setUpRadio();
    const link = await runUntilSettled(setup.connect());
    const onClose = vi.fn();
    link.onClose(onClose);
    return { ...setup, link, onClose };
  }

  test('reports an advertisement that matches the service filter', async () => {
    const { radio, peripheral } = await setUpRadio();
    const onAdvert = vi.fn();
    radio.scan([bloodPressure.service], onAdvert);
    await advanceTime(200);
    expect(onAdvert).toHaveBeenCalledWith({ bleId: 'cuff', ...peripheral.advert() });
  });

  test('omits an advertisement that does not match the service filter', async () => {
    const { radio } = await setUpRadio();
    const onAdvert = vi.fn();
    radio.scan([weight.service], onAdvert);
    await advanceTime(200);
    expect(onAdvert).not.toHaveBeenCalled();
  });

  test('a connection to a sleeping device times out', async () => {
    const { peripheral, connect } = await setUpRadio();
    peripheral.isAwake = false;
    await expect(runUntilSettled(connect(1000))).rejects.toThrow('timedOut');
  });

  test('a connection with no timeout completes when the device wakes', async () => {
    const { peripheral, connect } = await setUpRadio();
    peripheral.isAwake = false;
    setTimeout(() => (peripheral.isAwake = true), 60_000);
    expect((await runUntilSettled(connect())).has(battery)).toBe(true);
  });

  test('aborting rejects a pending connection', async () => {
    const { peripheral, controller, connect } = await setUpRadio();
    peripheral.isAwake = false;
    setTimeout(() => controller.abort(), 500);
    await expect(runUntilSettled(connect())).rejects.toThrow('cancelled');
  });

  test('reads bytes unchanged', async () => {
    const { link } = await setUpLink();
    expect(await runUntilSettled(link.read(battery))).toEqual(payload);
  });

  test('writes bytes unchanged', async () => {
    const { link, peripheral } = await setUpLink();
    await runUntilSettled(link.write(currentTime, payload));
    expect(peripheral.onWrite).toHaveBeenCalledWith(payload);
  });

  test('a write to a read-only characteristic is refused', async () => {
    const { link } = await setUpLink();
    await expect(runUntilSettled(link.write(battery, payload))).rejects.toThrow('refused');
  });

  test('a subscription is active once a later read has completed', async () => {
    const { link, peripheral } = await setUpLink();
    const onValue = vi.fn();
    link.subscribe(bloodPressure, onValue);
    await runUntilSettled(link.read(battery));
    peripheral.connection.send(bloodPressure, payload);
    await advanceTime(10);
    expect(onValue).toHaveBeenCalledExactlyOnceWith(payload);
  });

  test('a value sent just before a disconnection is delivered', async () => {
    const { link, peripheral } = await setUpLink();
    const onValue = vi.fn();
    link.subscribe(bloodPressure, onValue);
    await advanceTime(10);
    peripheral.connection.send(bloodPressure, payload);
    peripheral.connection.hangUp();
    await advanceTime(10);
    expect(onValue).toHaveBeenCalledExactlyOnceWith(payload);
  });

  test('removing a subscription leaves the link open', async () => {
    const { link, onClose } = await setUpLink();
    const unsubscribe = link.subscribe(bloodPressure, vi.fn());
    await advanceTime(10);
    unsubscribe();
    await advanceTime(10);
    expect(onClose).not.toHaveBeenCalled();
  });

  test('a subscription that lacks a bond closes the link', async () => {
    const { link, peripheral, onClose } = await setUpLink();
    peripheral.onSubscribe.mockImplementation(() => {
      throw new BluetoothError('notBonded');
    });
    link.subscribe(bloodPressure, vi.fn());
    await advanceTime(40_000);
    expect(onClose).toHaveBeenCalledExactlyOnceWith('notBonded');
  });

  test('a disconnection is reported once', async () => {
    const { link, peripheral, onClose } = await setUpLink();
    link.subscribe(bloodPressure, vi.fn());
    await advanceTime(10);
    peripheral.connection.hangUp();
    await advanceTime(10);
    expect(onClose).toHaveBeenCalledExactlyOnceWith('disconnected');
  });

  test('an operation on a closed link is rejected', async () => {
    const { link } = await setUpLink();
    await link.close();
    await expect(runUntilSettled(link.read(battery))).rejects.toThrow('disconnected');
  });
});
