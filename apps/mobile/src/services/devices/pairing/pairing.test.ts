import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { renphoScale, vendorOnlyCuff } from '@health/dev/devices/measuring/vendorOnlyDevices';
import { describe, expect, test } from 'vitest';
import {
  setObservable,
  setUpDevice,
  setUpPairedDevice,
  takeMeasurement,
  wakeDevice,
} from '../../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled } from '../../../../../../test/support/deviceTime';

const { andCuff, andScale, beurerScale, thermometer } = behaviours;

/** Makes the first `failureCount` connection attempts fail, as Android's status 133 does. */
function failConnections(radio, failureCount) {
  const { connect } = radio;
  const attempts = { count: 0 };
  radio.connect = (...args) =>
    ++attempts.count <= failureCount ? Promise.reject(new BluetoothError('unreachable')) : connect(...args);
  return attempts;
}

describe('scanning', () => {
  test('classifies devices for the chosen type and omits other types', async () => {
    const { phone, household, device } = await setUpDevice(andScale);
    device.wake();
    household.addDevice(andCuff).wake();
    household.addPeripheral(renphoScale);
    household.addPeripheral({ bleId: 'earbuds', advert: () => ({ name: 'Earbuds', services: [] }) });

    const pairing = phone.devices.startPairing('scale');
    await advanceTime(500);
    expect(pairing.stage.nearby.map(({ name, match }) => [name, match])).toEqual([
      ['A&D UC-352BLE', 'likely'],
      ['Renpho-Scale', 'unsupported'],
      ['Earbuds', 'unknown'],
    ]);
  });

  test('starts only after Bluetooth is switched on', async () => {
    const { phone } = await setUpDevice(andCuff);
    setObservable(phone.radio.switchedOn, false);
    phone.devices.startPairing('bpUpperArm');
    await advanceTime(1000);
    expect(phone.radio.activity.scansStarted).toBe(0);

    setObservable(phone.radio.switchedOn, true);
    expect(phone.radio.activity.scansStarted).toBe(1);
  });

  test('stops when pairing is closed', async () => {
    const { phone } = await setUpDevice(andCuff);
    await phone.devices.startPairing('bpUpperArm').close();
    expect(phone.radio.activity.scanning).toBe(false);
  });
});

describe('connecting', () => {
  test.each(Object.keys(behaviours))('%s is not stored when bonding is declined', async (model) => {
    const { phone, device } = await setUpDevice(behaviours[model]);
    device.bondFailure = 'notBonded';
    await expect(phone.pairDevice(device)).rejects.toThrow('notBonded');
    expect(await phone.listDevices()).toEqual([]);
  });

  test('a stale bond has its own failure reason', async () => {
    const { phone, device } = await setUpDevice(andCuff);
    device.bondFailure = 'staleBond';
    await expect(phone.pairDevice(device)).rejects.toThrow('staleBond');
  });

  test('a cuff that advertises the standard service but lacks it is unsupported', async () => {
    const { phone, household } = await setUpDevice(andCuff);
    const cuff = household.addPeripheral({ ...vendorOnlyCuff });
    await expect(phone.pairDevice(cuff, { type: 'bpUpperArm' })).rejects.toThrow('unsupported');
  });

  test('two failed connection attempts are retried', async () => {
    const { phone, device } = await setUpDevice(andCuff);
    failConnections(phone.radio, 2);
    await expect(phone.pairDevice(device)).resolves.toMatchObject({ state: 'paired' });
  });

  test('retries end after three attempts', async () => {
    const { phone, device } = await setUpDevice(andCuff);
    const attempts = failConnections(phone.radio, Infinity);
    await expect(phone.pairDevice(device)).rejects.toThrow('unreachable');
    expect(attempts.count).toBe(3);
  });

  test('two phones derive the same device id', async () => {
    const { household, device, deviceId } = await setUpPairedDevice(andCuff);
    const secondPhone = await household.addPhone();
    expect((await secondPhone.pairDevice(device)).id).toBe(deviceId);
  });

  test('the measurement that wakes a thermometer for pairing is stored', async () => {
    const { phone, device } = await setUpDevice(thermometer);
    device.measure(createTemperatureMeasurement(37.4));
    await phone.pairDevice(device);
    expect(await phone.listValues()).toEqual([37.4]);
  });
});

describe('a consent scale', () => {
  const joinAsUser = (slot, code) => (stage) => {
    if (stage.name === 'choosing') stage.choices[1].choose();
    if (stage.name === 'typing') stage.answer(stage.field.label === 'Code' ? code : slot);
  };

  test('receives the birth date, sex and height, and an incremented change counter', async () => {
    const { device } = await setUpPairedDevice(beurerScale);
    expect(device.scale.users).toMatchObject([
      { birthDate: [0xc2, 0x07, 1, 15], sex: [0], height: [175, 0], changeCounter: [1, 0, 0, 0] },
    ]);
  });

  test('does not register a second user when it is paired again', async () => {
    const { phone, device, deviceId } = await setUpPairedDevice(beurerScale);
    await runUntilSettled(phone.devices.forget(deviceId));
    await phone.pairDevice(device);
    expect(device.scale.users).toHaveLength(1);
  });

  test('does not register a second user when the registration response was lost', async () => {
    const { phone, device } = await setUpDevice(beurerScale);
    const { users } = device.scale;
    users.push = (user) => {
      phone.radio.dropLinks();
      return Array.prototype.push.call(users, user);
    };
    await expect(phone.pairDevice(device)).rejects.toThrow('disconnected');

    await phone.pairDevice(device);
    expect(users).toHaveLength(1);
  });

  test('accepts the slot and code of an existing user', async () => {
    const { phone, device } = await setUpDevice(beurerScale);
    device.scale.users.push({ code: 1111 }, { code: 2222 });
    await phone.pairDevice(device, { answer: joinAsUser(2, 2222) });
    await takeMeasurement(device, createWeightMeasurement({ weight: 71, slot: 2 }));
    expect(await phone.listValues()).toEqual([71]);
  });

  test('can be switched to another user', async () => {
    const { phone, device, deviceId } = await setUpPairedDevice(beurerScale);
    device.scale.users.push({ code: 2222 });
    await runUntilSettled(phone.devices.forgetSlot(deviceId));
    await phone.pairDevice(device, { answer: joinAsUser(2, 2222) });
    expect(await phone.listDevices()).toMatchObject([{ user: { mySlot: 2, consentCode: 2222 } }]);
  });

  test('is asked to display the code of the chosen slot', async () => {
    const { phone, device } = await setUpDevice(beurerScale);
    device.scale.users.push({ code: 1111 }, { code: 2222 });
    await phone.pairDevice(device, { answer: joinAsUser(2, 2222) });
    expect(device.scale.displayedCode).toBe(2222);
  });

  test('rejects a wrong code', async () => {
    const { phone, device } = await setUpDevice(beurerScale);
    device.scale.users.push({ code: 1111 });
    await expect(phone.pairDevice(device, { answer: joinAsUser(1, 9) })).rejects.toThrow('consentRefused');
  });

  test('reports that every slot is taken', async () => {
    const { phone, device } = await setUpDevice(beurerScale);
    device.scale.users.push(...Array.from({ length: 8 }, () => ({ code: 1111 })));
    await expect(phone.pairDevice(device)).rejects.toThrow('slotsFull');
  });

  test('reports refused consent after a battery change erases its users', async () => {
    const { phone, device, deviceId } = await setUpPairedDevice(beurerScale);
    device.removeBatteries();
    await wakeDevice(device);
    expect(phone.devices.statusOf(deviceId).failure.reason).toBe('consentRefused');
  });

  test('delivers again after a battery change and a new pairing', async () => {
    const { phone, device } = await setUpPairedDevice(beurerScale);
    device.removeBatteries();
    await wakeDevice(device);
    await phone.pairDevice(device);
    await takeMeasurement(device, createWeightMeasurement({ weight: 71, slot: 1 }));
    expect(await phone.listValues()).toEqual([71]);
  });
});
