import { ALL_DAYS } from '@health/domain/time/localDay';
import { describe, expect, test } from 'vitest';
import { openDoctorPhone } from '../../../../../test/support/doctorPhone';
import { getCurrentWeek } from '../../data/doctor/homeWeekQueries';
import { listReadings } from '../../data/readings/readingQueries';

describe('a week with a 07:00 reminder, at 06:50 in London', () => {
  const TODAY_REMINDER_UTC = '2026-06-10T06:00';

  async function startWeek() {
    const phone = await openDoctorPhone({ time: '2026-06-10T05:50:00Z' });
    const weekId = await phone.doctor.saveWeek({ startDay: '2026-06-10', morningMinute: 7 * 60 });
    await phone.addPressure('2026-06-10T06:48', 130, 80);
    return { phone, weekId };
  }

  test('one reading leaves the reminder scheduled', async () => {
    const { phone } = await startWeek();
    expect(await phone.listReminderTimes()).toContain(TODAY_REMINDER_UTC);
  });

  test('a second reading cancels only that morning’s reminder', async () => {
    const { phone } = await startWeek();
    await phone.addPressure('2026-06-10T06:49', 128, 80);
    const expectedTimes = [11, 12, 13, 14, 15, 16].map((day) => `2026-06-${day}T06:00`);
    expect(await phone.listReminderTimes()).toEqual(expectedTimes);
  });

  test('reminders move to 07:00 local time after a time zone change', async () => {
    const { phone } = await startWeek();
    await phone.addPressure('2026-06-10T06:49', 128, 80);
    phone.ports.clock.moveTo('America/Los_Angeles');
    const [nextTime] = await phone.listReminderTimes();
    expect(nextTime).toBe('2026-06-11T14:00');
  });

  test('removing the week cancels its reminders', async () => {
    const { phone, weekId } = await startWeek();
    await phone.doctor.removeWeek(weekId);
    expect(await phone.listReminderTimes()).toEqual([]);
  });

  test('removing the week keeps its readings', async () => {
    const { phone, weekId } = await startWeek();
    await phone.doctor.removeWeek(weekId);
    expect(await listReadings(phone.store, 'systolic', ALL_DAYS)).toHaveLength(1);
  });

  test('undoing the removal restores the reminders', async () => {
    const { phone, weekId } = await startWeek();
    const undo = await phone.doctor.removeWeek(weekId);
    await undo();
    expect(await phone.listReminderTimes()).toHaveLength(7);
  });
});

test('the last evening of a week includes a reading after midnight', async () => {
  const phone = await openDoctorPhone();
  await phone.doctor.saveWeek({ startDay: '2026-06-01' });
  await phone.addPressure('2026-06-08T00:20', 130, 80);
  expect(await getCurrentWeek(phone.store, '2026-06-08')).toMatchObject({ counted: 1 });
});

test('a week stays current for three days after its last day', async () => {
  const phone = await openDoctorPhone();
  await phone.doctor.saveWeek({ startDay: '2026-06-01' });
  expect(await getCurrentWeek(phone.store, '2026-06-10')).toBeDefined();
  expect(await getCurrentWeek(phone.store, '2026-06-11')).toBeUndefined();
});
