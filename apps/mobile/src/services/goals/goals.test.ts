import { goals as goalEntity } from '@health/domain/goals/goal';
import { guidanceSteps } from '@health/domain/guidance/guidanceStep';
import { chartWindowOf } from '@health/domain/metrics/chartPeriod';
import { addDays, ALL_DAYS, momentOnDay } from '@health/domain/time/localDay';
import { expect, test } from 'vitest';
import { dailySteps, openGoalPhone } from '../../../../../test/support/goalPhone';
import { getCalorieTargetOn } from '../../data/goals/calorieTarget';
import { getGoalOverlay } from '../../data/goals/goalOverlay';
import { getUsualValues } from '../../data/goals/measuredDays';
import { getProfile } from '../../data/profile/profileQueries';
import { listReadings } from '../../data/readings/readingQueries';
import { startReadings } from '../readings/startReadings';

const calorieLimit = { metric: 'intakeKcal', direction: 'atMost', period: 'daily', target: 2000 };
const reach78 = { metric: 'weight', direction: 'reach', period: 'byDate', target: 78, startValue: 80 };

const outcomes = ({ past }) => past.map(({ outcome }) => outcome).reverse();

test('a daily goal is achieved at its target, capped at 100%, and starts again the next day', async () => {
  const { goals, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(dailySteps);
  await record('steps', '2026-06-10', [6000]);
  expect((await detail(id)).status).toMatchObject({ state: 'active', fraction: 0.75, streak: 0 });
  await record('steps', '2026-06-10', [9000]);
  expect((await detail(id)).status).toMatchObject({ state: 'achieved', fraction: 1, streak: 1 });

  await waitUntil('2026-06-11T06:00Z');
  expect((await detail(id)).status).toMatchObject({ state: 'active', fraction: 0, streak: 1 });
  await waitUntil('2026-06-12T06:00Z');
  expect((await detail(id)).status).toMatchObject({ streak: 0, bestStreak: 1, metCount: 1, periodCount: 2 });
});

test('a weekly total counts from Monday, and a weekly average waits for the week to end', async () => {
  const { goals, record, detail, waitUntil } = await openGoalPhone();
  const minutes = await goals.save({ ...dailySteps, metric: 'activeMin', period: 'weekly', target: 150 });
  const sleep = await goals.save({ ...dailySteps, metric: 'asleepMin', period: 'weekly', target: 420 });
  await record('activeMin', '2026-06-07', [500, 60, 50, 40]);
  await record('asleepMin', '2026-06-08', [400, 450]);
  expect((await detail(minutes.id)).status).toMatchObject({
    state: 'achieved',
    current: { amount: { value: 150 } },
  });
  expect((await detail(sleep.id)).status).toMatchObject({
    state: 'active',
    current: { amount: { value: 425 } },
  });

  await waitUntil('2026-06-15T06:00Z');
  expect(outcomes(await detail(minutes.id))).toEqual(['met']);
  expect(outcomes(await detail(sleep.id))).toEqual(['met']);
});

test('a total by a date counts from the day it was set, and is missed once the date has passed', async () => {
  const { goals, record, detail, waitUntil } = await openGoalPhone();
  const byFriday = { ...dailySteps, period: 'byDate', dueDate: '2026-06-12' };
  const near = await goals.save({ ...byFriday, target: 15_000 });
  const far = await goals.save({ ...byFriday, target: 15_001 });
  await waitUntil('2026-08-01T06:00Z');
  await record('steps', '2026-06-09', [5000, 5000, 5000, 5000, 5000]);

  expect((await detail(near.id)).status.state).toBe('achieved');
  expect((await detail(far.id)).status.state).toBe('missed');
});

test('a budget is met only when its day ends with something logged', async () => {
  const { goals, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(calorieLimit);
  await record('intakeKcal', '2026-06-10', [1500, null, 2001]);
  expect((await detail(id)).status).toMatchObject({ state: 'active', fraction: 0.75 });

  await waitUntil('2026-06-13T06:00Z');
  expect(outcomes(await detail(id))).toEqual(['met', 'tooLittleData', 'missed']);
});

test('lowering a limit leaves yesterday as it was judged', async () => {
  const { goals, store, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(calorieLimit);
  await record('intakeKcal', '2026-06-10', [1980, 1980]);
  await waitUntil('2026-06-11T06:00Z');
  await goals.save({ ...calorieLimit, target: 1900 }, id);
  await goals.save({ ...calorieLimit, target: 1950 }, id);
  await waitUntil('2026-06-12T06:00Z');

  expect(outcomes(await detail(id))).toEqual(['met', 'missed']);
  const targets = ['2026-06-09', '2026-06-10', '2026-06-11'].map((day) => getCalorieTargetOn(store, day));
  expect((await Promise.all(targets)).map((target) => target?.kcal)).toEqual([undefined, 2000, 1950]);
});

test('changing the period keeps the earlier days in an archived copy', async () => {
  const { goals, store, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(calorieLimit);
  await record('intakeKcal', '2026-06-10', [1980]);
  await waitUntil('2026-06-11T06:00Z');
  await goals.save({ ...calorieLimit, period: 'weekly', target: 12_600 }, id);

  const copy = (await store.list(goalEntity)).find(({ state }) => state === 'archived');
  expect(outcomes(await detail(copy.id))).toEqual(['met']);
  expect(await getCalorieTargetOn(store, '2026-06-10')).toMatchObject({ kcal: 2000 });
  expect(await getCalorieTargetOn(store, '2026-06-11')).toMatchObject({ goalId: id, kcal: 1800 });
});

test('days in the archive are not judged, and every version passes the schema', async () => {
  const { goals, store, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(dailySteps);
  await waitUntil('2026-06-11T06:00Z');
  await goals.archive(id);
  await waitUntil('2026-06-13T06:00Z');
  await goals.restore(id);
  await waitUntil('2026-06-14T06:00Z');
  await record('steps', '2026-06-10', [9000, 100, 9000, 9000]);

  expect(outcomes(await detail(id))).toEqual(['met', 'paused', 'paused', 'met']);
  expect((await detail(id)).status).toMatchObject({ metCount: 2, periodCount: 2 });
  for (const entity of [goalEntity, guidanceSteps])
    for (const value of await store.list(entity))
      expect(entity.schema.isValidSync(value, { strict: true })).toBe(true);
});

test('an archived goal is not restored while a goal of the same shape is active', async () => {
  const { goals, store } = await openGoalPhone();
  const archivedGoal = await goals.save(calorieLimit);
  await goals.archive(archivedGoal.id);
  const activeGoal = await goals.save({ ...calorieLimit, target: 1800 });

  const result = await goals.restore(archivedGoal.id);

  expect(result).toEqual({ ok: false, failure: { duplicateGoalId: activeGoal.id } });
  expect(await store.get(goalEntity, archivedGoal.id)).toMatchObject({ state: 'archived' });
});

test('an archived goal is restored beside an active goal with another period', async () => {
  const { goals, store } = await openGoalPhone();
  const { id } = await goals.save(calorieLimit);
  await goals.archive(id);
  await goals.save({ ...calorieLimit, period: 'weekly', target: 12_600 });

  await goals.restore(id);

  expect(await store.get(goalEntity, id)).toMatchObject({ state: 'active' });
});

test('deleting a goal takes its steps along, and undo brings both back', async () => {
  const { goals, store, deletes, detail } = await openGoalPhone();
  const { id } = await goals.save(dailySteps);
  await goals.guidance.complete((await detail(id)).guidance.current.record);
  const undo = await goals.remove(id);
  expect(await detail(id)).toBeUndefined();
  await undo();
  expect((await detail(id)).guidance.current.record.order).toBe(2);

  await goals.remove(id);
  await deletes.commitAll();
  expect(await store.count(guidanceSteps)).toBe(0);
});

async function openScalePhone() {
  const phone = await openGoalPhone();
  const readings = startReadings(phone);
  async function weigh(first, weights) {
    for (const [i, weight] of weights.entries())
      await readings.add({ values: { weight }, moment: momentOnDay(addDays(first, i), 420, phone.clock) });
  }
  return { ...phone, readings, weigh };
}

test('the first weigh-in replaces the onboarding weight from its day on', async () => {
  const phone = await openScalePhone();
  await phone.profile.update({ weightKg: 90 });
  await phone.waitUntil('2026-06-15T12:00Z');
  await phone.weigh('2026-06-15', [85]);
  await phone.settle();

  const profile = await getProfile(phone.store);
  expect(await getUsualValues(phone.store, [], profile, '2026-06-14')).toEqual({ weight: 90 });
  expect(await getUsualValues(phone.store, [], profile, '2026-06-15')).toEqual({ weight: 85 });
});

test('one light day after fourteen steady ones neither moves the trend far nor reaches the goal', async () => {
  const { goals, weigh, detail } = await openScalePhone();
  const { id } = await goals.save(reach78);
  await weigh('2026-05-27', [...Array(14).fill(80), 78]);

  const { status } = await detail(id);
  expect(status.current.amount.value).toBeGreaterThan(79.5);
  expect(status.state).toBe('active');
  expect(status.fraction).toBeCloseTo((80 - status.current.amount.value) / 2);
});

test('a mistyped weight that drags the trend past the target does not reach the goal', async () => {
  const { goals, weigh, detail } = await openScalePhone();
  const { id } = await goals.save(reach78);
  await weigh('2026-06-07', [80, 80, 80, 50]);

  const { status } = await detail(id);
  expect(status.current.amount.value).toBeLessThan(78);
  expect(status).toMatchObject({ state: 'active', fraction: 0.99 });
});

test('a reached goal stays reached, until a weigh-in behind it turns out to be someone else’s', async () => {
  const { goals, store, readings, weigh, detail, waitUntil } = await openScalePhone();
  const { id } = await goals.save(reach78);
  await weigh('2026-06-08', [78.4, 77.9, 77.5, 79, 80]);
  await waitUntil('2026-09-01T06:00Z');
  expect((await detail(id)).status).toMatchObject({ state: 'achieved', lastAchieved: { day: '2026-06-10' } });

  await readings.remove((await listReadings(store, 'weight', ALL_DAYS))[2]);
  expect((await detail(id)).status.state).toBe('active');
});

test('a reached goal with a new target has to be reached again', async () => {
  const { goals, record, detail, waitUntil } = await openGoalPhone();
  const { id } = await goals.save(reach78);
  await record('weight', '2026-06-08', [78, 78, 78]);
  await waitUntil('2026-06-11T06:00Z');
  expect((await detail(id)).status.state).toBe('achieved');
  await goals.save({ ...reach78, target: 76 }, id);
  expect((await detail(id)).status).toMatchObject({ state: 'active', fraction: expect.closeTo(0.5) });
});

test('steady loss gives a weekly rate, a projected date, a trend and a goal line', async () => {
  const { goals, store, record, detail } = await openGoalPhone();
  const { id } = await goals.save({ ...reach78, startValue: 85 });
  const twiceAWeek = Array.from({ length: 57 }, (_, i) => (i % 7 === 0 || i % 7 === 3 ? 84 - i / 14 : null));
  await record('weight', '2026-04-15', twiceAWeek);

  const { status } = await detail(id);
  expect(status.pace.perWeek).toBeCloseTo(-0.5);
  expect(status.projectedDay).toMatch(/^2026-07-1[5-8]$/);
  const overlay = await getGoalOverlay(store, 'weight', chartWindowOf('month', '2026-06-10'), '2026-06-10');
  expect(overlay.levels).toEqual([{ value: 78, label: 'Goal' }]);
  expect(overlay.trend.at(-1).value).toBe(status.current.amount.value);
});

test('blood pressure is judged on the average of both numbers, never on one good day', async () => {
  const { goals, record, detail } = await openGoalPhone();
  const start = { startValue: 140, partnerStartValue: 90 };
  const { id } = await goals.save({
    ...reach78,
    metric: 'systolic',
    target: 130,
    partnerTarget: 80,
    ...start,
  });
  const stateWith = async (systolic, diastolic) => {
    await record('diastolic', '2026-06-07', diastolic);
    await record('systolic', '2026-06-07', systolic);
    return (await detail(id)).status.state;
  };
  expect(await stateWith([null, null, null, 118], [null, null, null, 70])).toBe('active');
  expect(await stateWith([132, 132, 132, 118], [79, 79, 79, 70])).toBe('active');
  expect(await stateWith([128, 128, 128, 128], [79, 79, 85, 85])).toBe('active');
  expect(await stateWith([133, 128, 129, 130], [79, 79, 82, 78])).toBe('achieved');
});

test.each([{ birthDate: '2010-01-01' }, { pregnant: true }, { type1Diabetes: true }])(
  'a profile changed to %o hides diet and activity goals without losing them',
  async (change) => {
    const { goals, store, profile, notifier, record, detail, scheduled } = await openGoalPhone();
    const entries = [dailySteps, calorieLimit, reach78].map((entry) => ({ ...entry, reminderMinute: 1080 }));
    const saved = await Promise.all(entries.map((entry) => goals.save(entry)));
    expect(await scheduled('goal_reminder')).not.toEqual([]);

    await profile.update(change);
    await record('steps', '2026-06-10', [9000]);
    for (const { id } of saved) expect(await detail(id)).toBeUndefined();
    expect(await getCalorieTargetOn(store, '2026-06-10')).toBeUndefined();
    expect(await getGoalOverlay(store, 'weight', chartWindowOf('month', '2026-06-10'), '2026-06-10')).toEqual(
      { levels: [] },
    );
    expect(notifier.centre).toMatchObject({ scheduled: [], shown: [] });

    await profile.update({ birthDate: '1986-01-15', pregnant: false, type1Diabetes: false });
    expect((await detail(saved[0].id)).status.state).toBe('achieved');
  },
);
