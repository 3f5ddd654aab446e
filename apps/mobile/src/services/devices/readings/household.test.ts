import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { measurements } from '@health/domain/readings/measurement';
import { HOUR_MS } from '@health/domain/time/durations';
import { describe, expect, test } from 'vitest';
import {
  setUpDevice,
  setUpPairedDevice,
  storeMeasurement,
  takeMeasurement,
  wakeDevice,
} from '../../../../../../test/support/devicePhone';
import { advanceTime, runUntilSettled } from '../../../../../../test/support/deviceTime';
import { heldReadings, rawPackets } from '../../../data/devices/tables';
import { getStatus } from '../../../data/goals/goalQueries';

/** Reports composition but no user slot, and resends its memory. */
const slotlessScale = {
  ...behaviours.beurerScale,
  name: 'Generic scale',
  gate: undefined,
  memory: 'resends',
};

// https://github.com/oliexdev/openScale/issues/1003
describe('25 kg arrives for a user who weighs 80 kg', () => {
  async function receiveChildWeight() {
    const setup = await setUpPairedDevice(slotlessScale, { weightKg: 80 });
    await takeMeasurement(setup.device, createWeightMeasurement({ weight: 25 }));
    return { ...setup, held: (await setup.phone.getInbox()).readings[0] };
  }

  test('it is held for review', async () => {
    const { held } = await receiveChildWeight();
    expect(held).toMatchObject({ values: { weight: 25 }, doubts: ['weight'] });
  });

  test('a following 80.2 kg is the only weight in the history', async () => {
    const { phone, device } = await receiveChildWeight();
    await takeMeasurement(device, createWeightMeasurement({ weight: 80.2 }));
    expect(await phone.listValues()).toEqual([80.2]);
  });

  test('it is not uploaded', async () => {
    const { phone, household } = await receiveChildWeight();
    await phone.syncWithServer();
    expect(household.listServerReadings()).toEqual([]);
  });

  test('once discarded, it does not return on resend', async () => {
    const { phone, device, held } = await receiveChildWeight();
    await runUntilSettled(phone.devices.inbox.discard([held.id]));
    await wakeDevice(device);
    expect((await phone.getInbox()).readings).toEqual([]);
  });

  test('undoing the discard returns it to the inbox', async () => {
    const { phone, held } = await receiveChildWeight();
    const undo = await runUntilSettled(phone.devices.inbox.discard([held.id]));
    await runUntilSettled(undo());
    expect((await phone.getInbox()).readings).toEqual([held]);
  });
});

// https://github.com/oliexdev/openScale/issues/999
describe('70.3 kg arrives from a shared scale for a user who weighs 70 kg', () => {
  async function receiveSimilarWeight() {
    const { phone, device, deviceId, clock } = await setUpPairedDevice(slotlessScale);
    await takeMeasurement(device, createWeightMeasurement({ weight: 70 }));
    await runUntilSettled(phone.devices.setShared(deviceId, true));
    clock.setTime('2026-06-11T09:00:00Z');
    await takeMeasurement(device, createWeightMeasurement({ weight: 70.3, bodyFatPct: 28 }));
    return { phone, held: (await phone.getInbox()).readings[0] };
  }

  test('the user is asked whose it is', async () => {
    const { held } = await receiveSimilarWeight();
    expect(held).toMatchObject({ values: { weight: 70.3 }, doubts: ['owner'] });
  });

  test('keeping it stores its composition too', async () => {
    const { phone, held } = await receiveSimilarWeight();
    await runUntilSettled(phone.devices.inbox.keep(held.id));
    expect((await phone.listReadings()).at(-1).values).toMatchObject({ bodyFatPct: 28, waterPct: 50.4 });
  });

  test('deleting it later deletes its composition too', async () => {
    const { phone, held } = await receiveSimilarWeight();
    await runUntilSettled(phone.devices.inbox.keep(held.id));
    await phone.deleteReading((await phone.listReadings()).at(-1));
    expect(await phone.store.list(measurements)).toMatchObject([{ type: 'weight', value: 70 }]);
  });

  test('deleting it later restores the status of a weight goal', async () => {
    const { phone, held } = await receiveSimilarWeight();
    const goal = {
      id: 'goal',
      metric: 'weight',
      direction: 'reach',
      period: 'byDate',
      target: 72,
      state: 'active',
      startDay: '2026-06-10',
      dueDate: '2026-12-01',
    };
    async function getGoalStatus() {
      await runUntilSettled(phone.context.derivations.settle());
      return getStatus(phone.store, goal, '2026-06-11');
    }
    const expectedStatus = await getGoalStatus();

    await runUntilSettled(phone.devices.inbox.keep(held.id));
    expect(await getGoalStatus()).not.toEqual(expectedStatus);
    await phone.deleteReading((await phone.listReadings()).at(-1));
    expect(await getGoalStatus()).toEqual(expectedStatus);
  });
});

// https://github.com/oliexdev/openScale/issues/43
describe('a first sync brings 30 readings from each of slots 1 and 2', () => {
  const ownMeasurement = createPressureMeasurement({ systolic: 112, diastolic: 70, slot: 2 });
  const otherMeasurement = createPressureMeasurement({ systolic: 150, diastolic: 95, slot: 1 });

  async function receiveBothSlots() {
    const setup = await setUpDevice(behaviours.beurerCuff);
    for (let index = 0; index < 30; index++) {
      storeMeasurement(setup.device, otherMeasurement);
      storeMeasurement(setup.device, ownMeasurement);
      setup.clock.skipTime(12 * HOUR_MS);
    }
    return { ...setup, deviceId: (await setup.phone.pairDevice(setup.device)).id };
  }

  async function claimSlotTwo() {
    const setup = await receiveBothSlots();
    await runUntilSettled(setup.phone.devices.inbox.claimSlot(setup.deviceId, 2));
    return setup;
  }

  const listQuestions = async (phone) =>
    (await phone.getInbox()).slotQuestions.map(({ slot, readings }) => ({ slot, count: readings.length }));

  test('there is one question for each slot', async () => {
    const { phone } = await receiveBothSlots();
    expect(await listQuestions(phone)).toEqual([
      { slot: 1, count: 30 },
      { slot: 2, count: 30 },
    ]);
  });

  test('the account receives only the claimed slot', async () => {
    const { phone, household } = await claimSlotTwo();
    await phone.syncWithServer();
    expect(household.listServerReadings().map(({ values }) => values.systolic)).toEqual(Array(30).fill(112));
  });

  test('no reading of the other slot remains on the phone, even after a new one', async () => {
    const { phone, device } = await claimSlotTwo();
    await takeMeasurement(device, otherMeasurement);
    expect(await phone.listValues()).not.toContain(150);
    expect(await phone.store.count(heldReadings)).toBe(0);
    expect(await phone.store.count(rawPackets)).toBe(0);
  });

  test('a later reading of the claimed slot needs no question', async () => {
    const { phone, device } = await claimSlotTwo();
    await takeMeasurement(device, ownMeasurement);
    expect(await phone.listReadings()).toHaveLength(31);
  });

  test('a later guest reading with no slot is held for review', async () => {
    const { phone, device } = await claimSlotTwo();
    await takeMeasurement(device, createPressureMeasurement({ systolic: 130, diastolic: 80, slot: 0xff }));
    expect((await phone.getInbox()).readings).toMatchObject([{ doubts: ['owner'] }]);
  });

  test('rejecting one slot does not claim the other', async () => {
    const { phone, deviceId } = await receiveBothSlots();
    await runUntilSettled(phone.devices.inbox.disownSlot(deviceId, 1));
    expect(await listQuestions(phone)).toEqual([{ slot: 2, count: 30 }]);
  });

  test('undoing a rejection restores its question', async () => {
    const { phone, deviceId } = await receiveBothSlots();
    const undo = await runUntilSettled(phone.devices.inbox.disownSlot(deviceId, 1));
    await runUntilSettled(undo());
    expect(await listQuestions(phone)).toContainEqual({ slot: 1, count: 30 });
  });

  test('an answer on one phone resolves the questions on another', async () => {
    const { phone, household, device } = await claimSlotTwo();
    await phone.syncWithServer();
    phone.killProcess();
    const secondPhone = await household.addPhone();
    await secondPhone.pairDevice(device);
    expect(await listQuestions(secondPhone)).toHaveLength(2);

    await secondPhone.syncWithServer();
    await advanceTime(100);
    expect(await listQuestions(secondPhone)).toEqual([]);
  });
});
