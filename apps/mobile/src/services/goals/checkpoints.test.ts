import { goals as goalEntity } from '@health/domain/goals/goal';
import { addDays } from '@health/domain/time/localDay';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dailySteps, openGoalPhone } from '../../../../../test/support/goalPhone';
import { getStatus } from '../../data/goals/goalQueries';

test('a ten-year streak is read from a few weeks of days, and an old correction still breaks it', async () => {
  const { goals, store, clock, record, detail } = await openGoalPhone();
  const goal = await goals.save(dailySteps);
  const today = addDays('2026-06-10', 3649);
  clock.set(`${today}T12:00Z`);
  await record('steps', '2026-06-10', Array(3650).fill(9000));
  const edited = await goals.save({ ...dailySteps, target: 8500 }, goal.id);

  let rowCount = 0;
  const list = (...query) => store.list(...query).then((rows) => ((rowCount += rows.length), rows));
  expect(await getStatus({ ...store, list }, edited, today)).toMatchObject({ streak: 3650 });
  expect(rowCount).toBeLessThan(100);

  await record('steps', addDays(today, -1000), [10]);
  expect((await detail(goal.id)).status).toMatchObject({ streak: 1000, bestStreak: 2649 });
}, 30_000);

const shapes = [
  { metric: 'steps', direction: 'atLeast', period: 'daily' },
  { metric: 'weight', direction: 'atMost', period: 'weekly' },
  { metric: 'weight', direction: 'reach', period: 'byDate', startValue: 90 },
];
const figure = fc.integer({ min: 76, max: 80 });
const event = fc.record({
  waitDays: fc.nat(25),
  backDays: fc.nat(40),
  values: fc.array(fc.option(figure), { minLength: 5, maxLength: 20 }),
  action: fc.oneof(fc.constantFrom('none', 'archive', 'restore'), figure),
});

test('a checkpoint never changes the answer, whatever is recorded, edited or archived', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom(...shapes),
    fc.array(event, { minLength: 6 }),
    async (shape, events) => {
      const { goals, store, record, settle, waitUntil } = await openGoalPhone();
      const { id } = await goals.save({ ...shape, target: 78 });
      let today = '2026-06-10';
      for (const { waitDays, backDays, values, action } of events) {
        today = addDays(today, waitDays);
        await waitUntil(`${today}T12:00Z`);
        await record(shape.metric, addDays(today, -backDays), values);
        await (typeof action === 'number'
          ? goals.save({ ...shape, target: action }, id)
          : goals[action]?.(id));
        await settle();
        const goal = await store.get(goalEntity, id);
        const withoutCheckpoint = { ...store, get: async () => undefined };
        expect(await getStatus(store, goal, today)).toEqual(await getStatus(withoutCheckpoint, goal, today));
      }
    },
  );
  await fc.assert(property, { numRuns: 8 });
}, 30_000);
