import type { Behaviour } from '@health/dev/devices/measuring/behaviours';
import type { SimulatedMeasurement } from '@health/dev/devices/measuring/encodePackets';
import { type MeasuringDevice, createMeasuringDevice } from '@health/dev/devices/measuring/measuringDevice';
import { pairSimulated } from '@health/dev/devices/pairSimulated';
import type { SimulatedPeripheral } from '@health/dev/devices/radio/peripheral';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { simulatedBackgroundWork } from '@health/dev/devices/simulatedBackgroundWork';
import { nodePorts } from '@health/dev/node/nodePorts';
import { emptyTree, memoryRemoteStore, memoryRules } from '@health/dev/sync/memoryAccount';
import { measurements } from '@health/domain/readings/measurement';
import { groupIntoReadings } from '@health/domain/readings/reading';
import { listDeviceEntries } from '@health/mobile/src/data/devices/deviceQueries';
import { getInbox } from '@health/mobile/src/data/devices/inboxQueries';
import { openAccountContext } from '@health/mobile/src/services/account/context';
import { startDevices } from '@health/mobile/src/services/devices/startDevices';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { startReadings } from '@health/mobile/src/services/readings/startReadings';
import { startSync } from '@health/mobile/src/services/sync/startSync';
import { runInAction } from 'mobx';
import { expect, onTestFinished } from 'vitest';
import { createPhoneStorage } from './deviceStorage';
import { advanceTime, runUntilSettled, startSimulatedTime } from './deviceTime';
import { adultAnswers } from './testPhone';

/** Covers a simulated device's advertisement, transfer and disconnection. */
export const SYNC_DURATION_MS = 5000;

const typeByChannel = { bloodPressure: 'bpUpperArm', weight: 'scale', temperature: 'earThermometer' };

export const setObservable = (box, value) => runInAction(() => box.set(value));

/** The app's device, reading and sync services over real SQLite and a simulated radio. It starts offline. */
async function openPhone(household, { weightKg = 70, createRadio = () => simulatedRadio() } = {}) {
  const { clock, peripherals, remoteStore, randomId, reportedErrors } = household;
  const storage = createPhoneStorage();

  async function startProcess() {
    const ports = {
      ...nodePorts('', clock),
      randomId,
      databases: storage.databases,
      reportError: (error) => reportedErrors.push(error),
      remoteStoreOf: () => remoteStore,
      radio: createRadio(),
      backgroundWork: simulatedBackgroundWork(),
    };
    setObservable(ports.online, false);
    peripherals.forEach(ports.radio.add);
    const context = (await runUntilSettled(openAccountContext('user-1', ports))).value;
    const sync = startSync(context);
    const devices = startDevices(context, sync);
    Object.assign(phone, { context, ports, sync, devices, store: context.store, radio: ports.radio });
  }

  const phone = {
    storage,
    startProcess,

    /** Ends the process with no clean-up: links drop and uncommitted writes are lost. */
    killProcess() {
      storage.abandonConnections();
      setObservable(phone.radio.switchedOn, false);
    },

    /** Pairs `peripheral` and completes its first sync. Rejects with the failure reason as the message. */
    async pairDevice(peripheral, { type = typeByChannel[peripheral.behaviour.channels[0]], answer } = {}) {
      peripheral.inPairingMode = true;
      try {
        return await runUntilSettled(pairSimulated(phone.devices, type, peripheral.bleId, answer));
      } finally {
        peripheral.inPairingMode = false;
      }
    },

    async syncWithServer() {
      setObservable(phone.ports.online, true);
      await runUntilSettled(phone.sync.syncNow());
      setObservable(phone.ports.online, false);
    },

    async deleteReading(reading) {
      await runUntilSettled(startReadings(phone.context).remove(reading));
      await runUntilSettled(phone.context.deletes.commitAll());
    },

    updateProfile: (changes) => runUntilSettled(startProfile(phone.context).update(changes)),
    listReadings: async () => groupIntoReadings(await phone.store.list(measurements)),
    /** The leading value of each reading, oldest first. */
    listValues: async () => (await phone.listReadings()).map(({ kind, values }) => values[kind]),
    listDevices: () => listDeviceEntries(phone.store),
    getInbox: () => getInbox(phone.store),
  };

  await startProcess();
  await runUntilSettled(startProfile(phone.context).create({ ...adultAnswers, weightKg }));
  return phone;
}

/** Simulated devices and the phones of one account, which share a clock and an in-memory server. */
export function createHousehold(clock) {
  let idCount = 0;
  const randomId = () => (++idCount).toString(16).padStart(20, '0');
  const serverTree = emptyTree();
  const phones = [];

  const household = {
    clock,
    randomId,
    peripherals: [] as SimulatedPeripheral[],
    reportedErrors: [] as unknown[],
    remoteStore: memoryRemoteStore(serverTree, memoryRules(clock.now, randomId)),

    addPeripheral<Peripheral extends SimulatedPeripheral>(peripheral: Peripheral) {
      household.peripherals.push(peripheral);
      phones.forEach(({ radio }) => radio.add(peripheral));
      return peripheral;
    },
    addDevice: (behaviour: Behaviour) => household.addPeripheral(createMeasuringDevice(behaviour, clock)),
    async addPhone(options?: Parameters<typeof openPhone>[1]) {
      const phone = await openPhone(household, options);
      phones.push(phone);
      return phone;
    },
    listServerReadings: () =>
      groupIntoReadings(
        Object.values(serverTree.records)
          .filter(({ entity, data }) => entity === measurements.name && data)
          .map(({ data }) => data),
      ),
    close: () => phones.forEach(({ storage }) => storage.close()),
  };
  return household;
}

/** One phone and one unpaired device in simulated time. An error reported by the app fails the test. */
export async function setUpDevice(behaviour: Behaviour, { time, timeZone, ...phoneOptions } = {}) {
  const clock = startSimulatedTime(time, timeZone);
  const household = createHousehold(clock);
  onTestFinished(() => {
    household.close();
    expect(household.reportedErrors).toEqual([]);
  });
  const device = household.addDevice(behaviour);
  return { clock, household, device, phone: await household.addPhone(phoneOptions) };
}

export async function setUpPairedDevice(behaviour: Behaviour, options = {}) {
  const setup = await setUpDevice(behaviour, options);
  return { ...setup, deviceId: (await setup.phone.pairDevice(setup.device)).id };
}

/** Takes a measurement and lets any listening phone sync it. */
export async function takeMeasurement(device: MeasuringDevice, measurement: SimulatedMeasurement) {
  device.measure(measurement);
  await advanceTime(SYNC_DURATION_MS);
}

/** Takes a measurement that no phone receives, so that it stays in the device's memory. */
export function storeMeasurement(device: MeasuringDevice, measurement: SimulatedMeasurement) {
  device.measure(measurement);
  device.sleep();
}

/** Wakes the device without measuring and lets any listening phone sync it. */
export async function wakeDevice(device: MeasuringDevice) {
  device.wake();
  await advanceTime(SYNC_DURATION_MS);
}
