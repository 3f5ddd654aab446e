import { activitySessions } from '@health/domain/activities/activitySession';
import { activityRoutes } from '@health/domain/activities/route/activityRoute';
import { runInAction } from 'mobx';
import { beforeEach, describe, expect, test } from 'vitest';
import { createRecording } from '../../../../../test/support/activityFixtures';
import { type ActivityPhone, openActivityPhone } from '../../../../../test/support/activityPhone';
import { getRouteProgress, getWorkout, listWorkoutFixes } from '../../data/activities/runningWorkout';

// The simulated GPS moves at 10 km/h on average, and varies by under 50 m.
const closeToKilometres = (distanceKm: number) => expect.closeTo(distanceKm * 1000, -2.1);

let phone: ActivityPhone;

beforeEach(async () => {
  phone = await openActivityPhone();
});

async function stopWorkout() {
  await phone.workout.stop();
  return phone.getOnlySession();
}

async function restartApp(downtimeMin = 0) {
  await phone.close();
  await phone.advanceMinutes(downtimeMin);
  phone = await openActivityPhone(phone.ports);
}

describe('18 minutes into a GPS run', () => {
  beforeEach(async () => {
    await phone.workout.start('run', true);
    for (let minute = 0; minute < 18; minute++) await phone.advanceMinutes(1);
  });

  test('the live distance covers every stored fix', async () => {
    expect((await getRouteProgress(phone.store)).totals?.distanceM).toEqual(closeToKilometres(3));
  });

  test('stopping saves a manual session', async () => {
    expect(await stopWorkout()).toMatchObject({
      kind: 'run',
      detectedBy: 'manual',
      durationS: 18 * 60,
      distanceM: closeToKilometres(3),
    });
  });

  test.each([activitySessions, activityRoutes])('the record in $name matches its schema', async (entity) => {
    const { id } = await stopWorkout();
    const [record] = await phone.store.getRecords(entity, [id]);
    expect(entity.schema.validateSync(record?.data, { strict: true })).toMatchObject({ id });
  });

  test('a pause adds neither time nor distance', async () => {
    await phone.workout.pause();
    await phone.advanceMinutes(10);
    await phone.workout.resume();
    await phone.advanceMinutes(6);
    expect(await stopWorkout()).toMatchObject({ durationS: 24 * 60, distanceM: closeToKilometres(4) });
  });

  test('starting again keeps the running workout', async () => {
    await phone.workout.start('walk', false);
    expect(await stopWorkout()).toMatchObject({ kind: 'run', durationS: 18 * 60 });
  });

  test('discarding saves no session', async () => {
    await phone.workout.discard();
    expect(await phone.listSessions()).toEqual([]);
  });

  test('discarding deletes the fixes', async () => {
    await phone.workout.discard();
    expect(await listWorkoutFixes(phone.store)).toEqual([]);
  });

  test.each(['pause', 'stop', 'discard'] as const)('%s switches GPS off', async (method) => {
    await phone.workout[method]();
    expect(phone.gps.tracking.get()).toBe(false);
  });

  test('the Settings switch stops GPS during the run', async () => {
    await phone.profile.update({ backgroundGps: false });
    await expect.poll(() => phone.gps.tracking.get(), { timeout: 20_000 }).toBe(false);
  });

  test('setting the clock back loses no recorded time', async () => {
    await phone.advanceMinutes(-60);
    expect((await stopWorkout()).durationS).toBe(18 * 60);
  });

  test('heart rate from a later watch sync is added to the session', async () => {
    await phone.workout.stop();
    await phone.saveRecording(createRecording([['run', 18]]));
    expect((await phone.getOnlySession()).avgHr).toBe(152);
  });

  test('the same session continues after a restart', async () => {
    await restartApp();
    await expect.poll(() => phone.gps.tracking.get(), { timeout: 20_000 }).toBe(true);
    await phone.advanceMinutes(12);
    expect(await stopWorkout()).toMatchObject({ durationS: 30 * 60, distanceM: closeToKilometres(5) });
  });

  test('over 3 hours of downtime are not counted', async () => {
    await restartApp(200);
    expect((await stopWorkout()).durationS).toBe(18 * 60);
  });

  test('the user can choose to count the downtime', async () => {
    await restartApp(200);
    await phone.workout.cancelPause();
    expect((await stopWorkout()).durationS).toBe(218 * 60);
  });

  test('fixes alone end a forgotten workout after 24 hours', async () => {
    for (let hour = 0; hour < 24; hour += 3) await phone.advanceMinutes(180);
    expect((await phone.getOnlySession()).durationS).toBe(24 * 3600);
  });
});

describe('without GPS', () => {
  test('GPS stays off if the user did not select it', async () => {
    await phone.workout.start('run', false);
    expect(phone.gps.tracking.get()).toBe(false);
  });

  test('GPS stays off if the Settings switch is off', async () => {
    await phone.profile.update({ backgroundGps: false });
    await phone.workout.start('run', true);
    expect(phone.gps.tracking.get()).toBe(false);
  });

  test('denied location omits only the distance', async () => {
    runInAction(() => phone.gps.allowed.set(false));
    await phone.workout.start('run', true);
    await phone.advanceMinutes(60);
    const { durationS, kcal, distanceM } = await stopWorkout();
    expect({ durationS, kcal, distanceM }).toEqual({ durationS: 3600, kcal: 525, distanceM: undefined });
  });

  test('approximate location is reported', async () => {
    runInAction(() => phone.gps.precise.set(false));
    await phone.workout.start('run', true);
    expect(phone.workout.gps.get()).toBe('approximate');
  });

  test('a paused workout is still paused after a restart', async () => {
    await phone.workout.start('run', false);
    await phone.workout.pause();
    await restartApp(5);
    expect((await getWorkout(phone.store))?.paused).toBeDefined();
  });
});

describe('the heart rate sensor after a workout', () => {
  beforeEach(async () => {
    await phone.workout.start('run', false);
    await phone.advanceMinutes(20);
    await phone.workout.stop();
  });

  test('stays on for the recovery minute', () => {
    expect(phone.heartRate.isMeasuring()).toBe(true);
  });

  test('is stopped by the first sample after the recovery minute, without a timer', async () => {
    await phone.advanceMinutes(2);
    phone.heartRate.setBpm(95);
    await expect.poll(phone.heartRate.isMeasuring, { timeout: 20_000 }).toBe(false);
  });
});
