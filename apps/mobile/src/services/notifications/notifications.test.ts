import { devices } from '@health/domain/devices/device';
import { runInAction } from 'mobx';
import { expect, test } from 'vitest';
import { dailySteps, openGoalPhone } from '../../../../../test/support/goalPhone';
import { startNotifications } from './startNotifications';

const remindedSteps = { ...dailySteps, reminderMinute: 18 * 60 };

const syncWatch = ({ store, clock }, state = 'paired') =>
  store.write((transaction) =>
    transaction.save(devices, [
      { id: 'w', type: 'watch', name: 'Watch', firmware: '', pairedAt: 0, lastSyncAt: clock.now(), state },
    ]),
  );

test('permission is asked when first needed, in the foreground, and only once', async () => {
  const phone = await openGoalPhone();
  const { notifier, ports, settle } = phone;
  runInAction(() => ports.inForeground.set(false));
  await syncWatch(phone);
  await settle();
  expect(notifier.centre.permission).toBe('undetermined');

  runInAction(() => ports.inForeground.set(true));
  await expect.poll(() => notifier.centre.scheduled).toHaveLength(1);

  notifier.setPermission('undetermined');
  await phone.goals.save(remindedSteps);
  await settle();
  expect(notifier.centre.permission).toBe('undetermined');
  await phone.notifications.allow();
  expect(await phone.scheduled('goal_reminder')).toHaveLength(14);
});

test('a reminder is dropped for the rest of a period once its goal is met', async () => {
  const { goals, record, scheduled } = await openGoalPhone();
  const { id } = await goals.save(remindedSteps);
  expect((await scheduled('goal_reminder'))[0]).toBe('2026-06-10T17:00');
  await record('steps', '2026-06-10', [8000]);
  expect((await scheduled('goal_reminder'))[0]).toBe('2026-06-11T17:00');
  await goals.save({ ...remindedSteps, period: 'weekly' }, id);
  expect((await scheduled('goal_reminder'))[0]).toBe('2026-06-15T17:00');
  await goals.archive(id);
  expect(await scheduled('goal_reminder')).toEqual([]);
});

test('a reminder to weigh is dropped once the day has a reading', async () => {
  const { goals, record, scheduled } = await openGoalPhone();
  await goals.save({ ...remindedSteps, metric: 'weight', direction: 'atMost', target: 70 });
  await record('weight', '2026-06-10', [75]);
  expect((await scheduled('goal_reminder'))[0]).toBe('2026-06-11T17:00');
});

test('a reminder keeps its local time through a clock change and a flight', async () => {
  const { goals, clock, scheduled, waitUntil } = await openGoalPhone();
  await goals.save(remindedSteps);
  await waitUntil('2026-10-24T12:00Z');
  expect((await scheduled('goal_reminder')).slice(0, 2)).toEqual(['2026-10-24T17:00', '2026-10-25T18:00']);
  clock.moveTo('America/New_York');
  expect((await scheduled('goal_reminder')).slice(0, 2)).toEqual(['2026-10-24T22:00', '2026-10-25T22:00']);
});

test('an achievement is announced once, and an old one not at all', async () => {
  const { goals, record, shown, waitUntil } = await openGoalPhone();
  await goals.save(dailySteps);
  for (const steps of [8000, 100, 9000]) await record('steps', '2026-06-10', [steps]);
  expect(shown('goal_achieved')).toHaveLength(1);

  await waitUntil('2026-06-20T12:00Z');
  await record('steps', '2026-06-15', [9000]);
  expect(shown('goal_achieved')).toHaveLength(1);
  await record('steps', '2026-06-20', [9000]);
  expect(shown('goal_achieved')).toHaveLength(2);
});

test('a daily limit is announced the next day as met yesterday', async () => {
  const { goals, record, shown, waitUntil } = await openGoalPhone();
  await goals.save({ metric: 'intakeKcal', direction: 'atMost', period: 'daily', target: 2000 });
  await record('intakeKcal', '2026-06-10', [1900]);

  await waitUntil('2026-06-11T06:00Z');

  expect(shown('goal_achieved')).toMatchObject([{ body: 'You met your calories eaten goal yesterday.' }]);
});

test('a silent device is reported after 48 hours, once for each silence', async () => {
  const phone = await openGoalPhone();
  const { scheduled, shown, waitUntil } = phone;
  await syncWatch(phone);
  await waitUntil('2026-06-11T12:00Z');
  await syncWatch(phone);
  expect(await scheduled('sync_stale')).toEqual(['2026-06-13T12:00']);

  await waitUntil('2026-06-13T12:00Z');
  await waitUntil('2026-06-30T12:00Z');
  expect(shown('sync_stale')).toMatchObject([{ opens: { screen: 'Devices' } }]);
  expect(await scheduled('sync_stale')).toEqual([]);

  await syncWatch(phone);
  expect(await scheduled('sync_stale')).toEqual(['2026-07-02T12:00']);
  await syncWatch(phone, 'removed');
  expect(await scheduled('sync_stale')).toEqual([]);
});

test('one that the phone is late in showing is not cancelled', async () => {
  const phone = await openGoalPhone();
  phone.notifier.setPermission('granted');
  await syncWatch(phone);
  await phone.settle();
  phone.clock.set('2026-06-12T09:05Z');
  expect(await phone.scheduled('sync_stale')).toEqual(['2026-06-12T09:00']);
});

test('a launch schedules again what the notifier already lists, because a force stop drops alarms', async () => {
  const phone = await openGoalPhone();
  phone.notifier.setPermission('granted');
  await syncWatch(phone);
  await phone.settle();

  const rescheduled = [];
  const notifier = {
    ...phone.notifier,
    schedule: async (notification) => void rescheduled.push(notification),
  };
  await startNotifications({ ...phone, ports: { ...phone.ports, notifier } }).refresh();

  expect(rescheduled).toMatchObject([{ kind: 'sync_stale' }]);
});

test('each switch silences only its own kind', async () => {
  const { goals, notifications, record, scheduled, shown } = await openGoalPhone();
  await goals.save(remindedSteps);
  await notifications.setEnabled('goal_reminder', false);
  await notifications.setEnabled('goal_achieved', false);
  await record('steps', '2026-06-10', [8000]);
  expect([await scheduled('goal_reminder'), shown('goal_achieved')]).toEqual([[], []]);
  expect(await scheduled('guidance_nudge')).toHaveLength(4);

  await notifications.setEnabled('goal_reminder', true);
  expect(await scheduled('goal_reminder')).toHaveLength(13);
});

test('a failing notifier disturbs nothing, and the schedule recovers with it', async () => {
  const { goals, notifier, record, detail, scheduled } = await openGoalPhone();
  notifier.setPermission('granted');
  runInAction(() => notifier.failing.set(true));
  const { id } = await goals.save(remindedSteps);
  await record('steps', '2026-06-10', [8000]);
  expect(await detail(id)).toMatchObject({
    status: { state: 'achieved' },
    guidance: { current: { record: { order: 2 } } },
  });

  runInAction(() => notifier.failing.set(false));
  expect(await scheduled('goal_reminder')).toHaveLength(13);
});

test('the soonest 64 are scheduled, none holds a number, and closing the account clears them all', async () => {
  const { goals, notifier, record, close } = await openGoalPhone();
  for (const metric of ['steps', 'activeMin', 'activeKcal', 'asleepMin', 'weight', 'intakeKcal'])
    await goals.save({ ...remindedSteps, metric });
  await record('steps', '2026-06-10', [8000]);
  const { scheduled, shown } = notifier.centre;
  expect([scheduled.length, shown.length]).toEqual([64, 1]);
  expect(scheduled[0].at).toBe(Date.parse('2026-06-10T17:00Z'));
  expect([...scheduled, ...shown].map(({ title, body }) => title + body).join()).not.toMatch(/\d/);

  await close();
  expect(notifier.centre).toMatchObject({ scheduled: [], shown: [] });
});
