import { behaviours } from '@health/dev/devices/measuring/behaviours';
import {
  createPressureMeasurement,
  createTemperatureMeasurement,
  createWeightMeasurement,
} from '@health/dev/devices/measuring/encodePackets';
import { slotAt } from '@health/domain/doctor/partOfDay';
import { momentTaken } from '@health/domain/readings/measurement';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { describe, expect, test } from 'vitest';
import {
  setUpDevice,
  setUpPairedDevice,
  storeMeasurement,
  takeMeasurement,
  wakeDevice,
} from '../../../../../../test/support/devicePhone';
import { runUntilSettled } from '../../../../../../test/support/deviceTime';

const { andCuff, andScale, beurerCuff, omronCuff, thermometer } = behaviours;
const measurement = createPressureMeasurement({ systolic: 128, diastolic: 82 });

/** Rounds, because a device clock is set in whole seconds and so runs up to a second behind. */
const formatMinute = (ms) => new Date(Math.round(ms / MINUTE_MS) * MINUTE_MS).toISOString().slice(0, 16);
const shiftClock = ({ deviceClock }, ms) => deviceClock.setTime(deviceClock.getTime() + ms);

/** The local time and UTC offset of each reading, oldest first. */
const listTimes = async (phone) =>
  (await phone.listReadings()).map(({ takenAt, utcOffsetMin }) => [
    formatMinute(takenAt + utcOffsetMin * MINUTE_MS),
    utcOffsetMin,
  ]);

test.each(['andCuff', 'omronCuff', 'beurerCuff', 'beurerScale'])(
  'the clock of %s is set to local time on every connection',
  async (model) => {
    const { device, clock } = await setUpPairedDevice(behaviours[model]);
    clock.setTime('2026-06-11T08:00:00+01:00');
    device.deviceClock.setTime(0);
    await wakeDevice(device);
    expect(formatMinute(device.deviceClock.getTime())).toBe('2026-06-11T08:00');
  },
);

test('a reading from a device with no clock takes its arrival time', async () => {
  const { phone, device, clock } = await setUpPairedDevice(thermometer);
  clock.setTime('2026-06-11T08:00:00+01:00');
  await takeMeasurement(device, createTemperatureMeasurement(37));
  expect(await listTimes(phone)).toEqual([['2026-06-11T08:00', 60]]);
});

// https://github.com/CodeWithCJ/SparkyFitness/issues/2033
describe('after a flight from London to Los Angeles', () => {
  const options = { time: '2026-01-11T09:00:00Z' };

  test.each([
    ['synced', takeMeasurement],
    ['left on the cuff', storeMeasurement],
  ])('a 07:00 reading that was %s before the flight still reads 07:00', async (_, measure) => {
    const { phone, device, clock } = await setUpPairedDevice(beurerCuff, options);
    clock.setTime('2026-01-12T07:00:00Z');
    await measure(device, measurement);
    clock.skipTime(15 * HOUR_MS);
    clock.setTimeZone('America/Los_Angeles');
    await wakeDevice(device);
    await wakeDevice(device);
    expect(await listTimes(phone)).toEqual([['2026-01-12T07:00', 0]]);
  });

  test('a 07:00 reading first synced after the flight counts as that day’s morning', async () => {
    const { phone, device, clock } = await setUpPairedDevice(beurerCuff, options);
    clock.setTime('2026-01-12T07:00:00Z');
    storeMeasurement(device, measurement);
    clock.skipTime(15 * HOUR_MS);
    clock.setTimeZone('America/Los_Angeles');
    await wakeDevice(device);
    const [reading] = await phone.listReadings();
    expect(slotAt(momentTaken(reading))).toEqual({ day: '2026-01-12', part: 'morning' });
  });

  test('a live reading stamped in London time takes the local time', async () => {
    const { phone, device, clock } = await setUpPairedDevice(andCuff, options);
    clock.setTime('2026-01-13T07:00:00-08:00');
    clock.setTimeZone('America/Los_Angeles');
    await takeMeasurement(device, measurement);
    expect(await listTimes(phone)).toEqual([['2026-01-13T07:00', -480]]);
  });
});

// https://github.com/Freeyourgadget/Gadgetbridge/issues/1451
describe('after summer time ends in Berlin', () => {
  async function syncAcrossClockChange() {
    const setup = await setUpPairedDevice(andCuff, { time: '2026-10-23T09:00Z', timeZone: 'Europe/Berlin' });
    for (const time of ['2026-10-24T08:00+02:00', '2026-10-25T02:30+02:00', '2026-10-25T02:30+01:00']) {
      setup.clock.setTime(time);
      storeMeasurement(setup.device, measurement);
    }
    setup.clock.setTime('2026-10-26T12:00+01:00');
    await wakeDevice(setup.device);
    return setup;
  }

  test('stored timestamps are interpreted with the old offset', async () => {
    const { phone } = await syncAcrossClockChange();
    expect(await listTimes(phone)).toEqual([
      ['2026-10-24T08:00', 120],
      ['2026-10-25T02:30', 120],
      ['2026-10-25T02:30', 60],
    ]);
  });

  test('the device clock is set to winter time', async () => {
    const { device } = await syncAcrossClockChange();
    expect(formatMinute(device.deviceClock.getTime())).toBe('2026-10-26T12:00');
  });
});

// https://github.com/oliexdev/openScale/issues/627
describe('a live weight and two stored weights are dated 1970', () => {
  async function syncAfterClockReset() {
    const { phone, device, clock } = await setUpPairedDevice(andScale, { weightKg: 74 });
    clock.setTime('2026-06-11T07:00:00+01:00');
    device.removeBatteries();
    for (const weight of [74.6, 74.4]) {
      storeMeasurement(device, createWeightMeasurement({ weight }));
      clock.skipTime(DAY_MS);
    }
    await takeMeasurement(device, createWeightMeasurement({ weight: 74.2 }));
    return { phone, held: (await phone.getInbox()).readings };
  }

  test('the live weight takes the phone’s time', async () => {
    const { phone } = await syncAfterClockReset();
    expect(await phone.listValues()).toEqual([74.2]);
    expect(await listTimes(phone)).toEqual([['2026-06-13T07:00', 60]]);
  });

  test('the stored weights are held for a date', async () => {
    const { held } = await syncAfterClockReset();
    expect(held).toMatchObject([
      { values: { weight: 74.4 }, doubts: ['time'] },
      { values: { weight: 74.6 }, doubts: ['time'] },
    ]);
  });

  test('the suggested times count back from the device clock', async () => {
    const { phone, held } = await syncAfterClockReset();
    await runUntilSettled(phone.devices.inbox.acceptSuggestedTimes(held.map(({ id }) => id)));
    expect((await listTimes(phone)).slice(0, 2)).toEqual([
      ['2026-06-11T07:00', 60],
      ['2026-06-12T07:00', 60],
    ]);
  });

  test('a time entered by the user is stored', async () => {
    const { phone, held } = await syncAfterClockReset();
    const moment = { at: Date.parse('2026-06-01T18:30+01:00'), utcOffsetMin: 60 };
    await runUntilSettled(phone.devices.inbox.setTime(held[0].id, moment));
    expect((await listTimes(phone))[0]).toEqual(['2026-06-01T18:30', 60]);
  });
});

test('a reading stored before a battery change keeps its timestamp', async () => {
  const { phone, device, clock } = await setUpPairedDevice(andCuff);
  clock.setTime('2026-06-11T08:00:00+01:00');
  storeMeasurement(device, measurement);
  clock.skipTime(DAY_MS);
  device.removeBatteries();
  await wakeDevice(device);
  expect(await listTimes(phone)).toEqual([['2026-06-11T08:00', 60]]);
});

test('drift is corrected in proportion to the elapsed time', async () => {
  const { phone, device, clock } = await setUpPairedDevice(andCuff);
  clock.setTime('2026-07-20T10:00:00+01:00');
  shiftClock(device, 4 * MINUTE_MS);
  storeMeasurement(device, measurement);
  clock.skipTime(40 * DAY_MS);
  shiftClock(device, 4 * MINUTE_MS);
  await wakeDevice(device);
  expect(await listTimes(phone)).toEqual([['2026-07-20T10:00', 60]]);
});

test.each(['announced', 'readOnly'])(
  'history from a wrong-zone %s clock is corrected at pairing',
  async (clockKind) => {
    const { phone, device, clock } = await setUpDevice({ ...omronCuff, clock: clockKind });
    shiftClock(device, 8 * HOUR_MS);
    clock.setTime('2026-06-11T08:00:00+01:00');
    storeMeasurement(device, measurement);
    clock.skipTime(DAY_MS);
    await phone.pairDevice(device);
    expect(await listTimes(phone)).toEqual([['2026-06-11T08:00', 60]]);
  },
);

test('a reading that fits both sides of a manual clock change is held', async () => {
  const { phone, device, clock } = await setUpPairedDevice(andCuff);
  clock.skipTime(DAY_MS);
  storeMeasurement(device, measurement);
  shiftClock(device, 3 * HOUR_MS);
  clock.skipTime(DAY_MS);
  await wakeDevice(device);
  expect((await phone.getInbox()).readings).toMatchObject([{ doubts: ['time'] }]);
});

test('a stored reading dated in the future by an unreadable clock is held', async () => {
  const { phone, device, clock } = await setUpDevice({ ...beurerCuff, clock: 'hidden' });
  shiftClock(device, 30 * DAY_MS);
  storeMeasurement(device, measurement);
  clock.skipTime(DAY_MS);
  await phone.pairDevice(device);
  expect((await phone.getInbox()).readings).toMatchObject([{ doubts: ['time'] }]);
});

test('the clock offset survives a kill between setting the clock and the transfer', async () => {
  const { phone, device, clock } = await setUpPairedDevice(andCuff, { time: '2026-01-11T09:00:00Z' });
  clock.setTime('2026-01-12T07:00:00Z');
  storeMeasurement(device, measurement);
  clock.skipTime(DAY_MS);
  clock.setTimeZone('America/Los_Angeles');
  const setDeviceClock = device.deviceClock.set;
  device.deviceClock.set = (wallTime) => {
    device.deviceClock.set = setDeviceClock;
    setDeviceClock(wallTime);
    phone.killProcess();
  };
  await wakeDevice(device);

  await phone.startProcess();
  await wakeDevice(device);
  expect(await listTimes(phone)).toEqual([['2026-01-12T07:00', 0]]);
});
