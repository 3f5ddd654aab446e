import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { simulatedRadio } from '@health/dev/devices/radio/simulatedRadio';
import { HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { rawPackets } from '@health/mobile/src/data/devices/tables';
import { vi } from 'vitest';
import { createHousehold, setObservable, storeMeasurement } from './devicePhone';
import { advanceTime, runUntilSettled } from './deviceTime';

const OWN_SLOT = 1;
const OTHER_SLOT = 2;
/** A reading with no timestamp takes its arrival time, which is up to a minute after the measurement. */
const TIME_RESOLUTION_MS = 2 * MINUTE_MS;

/** `index` makes the leading value of each measurement unique within a schedule. */
const createPressureCase = (layout?: 'beurerBm85') => (index, slot) => {
  const values = { systolic: 110 + index, diastolic: 70, pulse: 60 };
  return { values, measurement: createPressureMeasurement({ ...values, slot }, layout) };
};

export const scheduleModels = {
  andCuff: { hasSlots: false, createCase: createPressureCase() },
  omronCuff: { hasSlots: true, createCase: createPressureCase() },
  beurerCuff: { hasSlots: true, createCase: createPressureCase('beurerBm85') },
  beurerScale: {
    hasSlots: true,
    createCase(index, slot) {
      const values = { weight: 70 + index, bodyFatPct: 20 };
      return { values, measurement: createWeightMeasurement({ ...values, slot }) };
    },
  },
  thermometer: {
    hasSlots: false,
    // Identical packets, because only the arrival distinguishes two readings with no timestamp.
    createCase: () => ({ values: { tempC: 37 }, measurement: createTemperatureMeasurement(37) }),
  },
};

/** Omits the derived composition values, and rounds `takenAt`. */
function summariseReading({ values: { musclePct, waterPct, boneKg, ...values }, takenAt }) {
  return { values, takenAt: Math.round(takenAt / TIME_RESOLUTION_MS) * TIME_RESOLUTION_MS };
}

/** Runs `steps` on one device, an Android phone and an iPhone, and then lets everything sync. */
export async function runSchedule(clock, modelName, steps) {
  const { hasSlots, createCase } = scheduleModels[modelName];
  const household = createHousehold(clock);
  const device = household.addDevice({ ...behaviours[modelName], idleTimeoutMs: 40 });
  const hasMemory = device.behaviour.memory !== 'none';
  const phones = [];
  let expectedReadings = [];
  let measurementCount = 0;
  let deviceId;

  async function withPhoneInRange(phone, action) {
    setObservable(phone.radio.switchedOn, true);
    await action();
    setObservable(phone.radio.switchedOn, false);
  }

  async function restartPhone(phone) {
    phone.killProcess();
    await phone.startProcess();
    await phone.context.derivations.stop();
    setObservable(phone.radio.switchedOn, false);
  }

  /** Resolves with whether the phone committed a packet after the device had emptied its memory. */
  async function syncDevice(phone, { disconnectAfterMs, killAfterSqlCalls } = {}) {
    let packetStored = false;
    const unsubscribe = phone.store.subscribe((changedTables) => {
      packetStored ||= device.memory.size === 0 && changedTables.has(rawPackets.name);
    });
    const killed = new Promise<void>((resolve) => {
      phone.storage.scheduleKill(killAfterSqlCalls ?? Infinity, () => resolve(phone.killProcess()));
    });
    device.wake();
    await withPhoneInRange(phone, async () => {
      const timer = disconnectAfterMs && setTimeout(phone.radio.dropLinks, disconnectAfterMs);
      // Android's limit on scan starts can delay the connection beyond one syncNow call.
      let outcome;
      do outcome = await runUntilSettled(Promise.race([phone.devices.syncNow(deviceId), killed]));
      while (outcome === 'asleep' && device.advert());
      clearTimeout(timer);
    });
    device.sleep();
    unsubscribe();
    if (killAfterSqlCalls !== undefined) await restartPhone(phone);
    return packetStored;
  }

  function createNextCase(isOwn) {
    clock.skipTime(HOUR_MS - (clock.now() % HOUR_MS));
    const slot = isOwn ? OWN_SLOT : OTHER_SLOT;
    const { values, measurement } = createCase(measurementCount++, hasSlots ? slot : undefined);
    return { measurement, expected: isOwn || !hasSlots ? [{ values, takenAt: clock.now() }] : [] };
  }

  const actions = {
    async measure(phone, { isOwn, fault }) {
      const { measurement, expected } = createNextCase(isOwn);
      device.measure(measurement);
      const packetStored = await syncDevice(phone, fault);
      // A device with no memory cannot resend a packet that a fault kept from reaching the database.
      if (hasMemory || !fault || packetStored) expectedReadings.push(...expected);
    },
    async measureOutOfRange(_, { isOwn }) {
      const { measurement, expected } = createNextCase(isOwn);
      storeMeasurement(device, measurement);
      if (hasMemory) expectedReadings.push(...expected);
    },
    resend: (phone, { fault }) => syncDevice(phone, fault),
    restart: restartPhone,
    syncWithServer: (phone) => phone.syncWithServer(),
    async deleteNewest(phone) {
      const reading = (await phone.listReadings()).at(-1);
      if (!reading) return;
      await phone.deleteReading(reading);
      expectedReadings = expectedReadings.filter(
        ({ takenAt }) => takenAt !== summariseReading(reading).takenAt,
      );
    },
    async pairAgain(phone) {
      await runUntilSettled(phone.devices.forget(deviceId));
      await withPhoneInRange(phone, () => phone.pairDevice(device));
    },
    async claimSlot(phone) {
      if ((await phone.getInbox()).slotQuestions.length > 0)
        await runUntilSettled(phone.devices.inbox.claimSlot(deviceId, OWN_SLOT));
    },
  };

  try {
    for (const waitsBy of ['scanning', 'connecting']) {
      const phone = await household.addPhone({ createRadio: () => simulatedRadio(waitsBy) });
      await phone.context.derivations.stop();
      // The second phone needs the first one's consent code.
      if (phones[0]) await phones[0].syncWithServer();
      if (phones[0]) await phone.syncWithServer();
      await withPhoneInRange(phone, async () => (deviceId = (await phone.pairDevice(device)).id));
      phones.push(phone);
    }
    for (const step of steps) await actions[step.action](phones[step.phoneIndex], step);

    await syncDevice(phones[0]);
    for (const phone of phones) await actions.claimSlot(phone);
    for (const phone of [...phones, phones[0]]) await phone.syncWithServer();
    await advanceTime(10);

    const describePhone = async (phone) => ({
      readings: (await phone.listReadings()).map(summariseReading),
      inbox: await phone.getInbox(),
      rawPacketCount: await phone.store.count(rawPackets),
    });
    return {
      expectedReadings,
      phones: await Promise.all(phones.map(describePhone)),
      serverReadings: household.listServerReadings().map(summariseReading),
      reportedErrors: household.reportedErrors,
    };
  } finally {
    vi.clearAllTimers();
    household.close();
  }
}
