import { goals as goalEntity } from '@health/domain/goals/goal';
import { snoozedUntil } from '@health/domain/guidance/guidance';
import { guidanceSteps } from '@health/domain/guidance/guidanceStep';
import { expect, test } from 'vitest';
import { dailySteps, openGoalPhone } from '../../../../../test/support/goalPhone';

const currentOn = async (phone, id) => (await phone.detail(id)).guidance.current?.record;

async function send(from, to) {
  for (const entity of [goalEntity, guidanceSteps]) {
    const ids = (await from.store.list(entity)).map(({ id }) => id);
    // One at a time, as across the pages of a pull.
    for (const record of await from.store.getRecords(entity, ids)) {
      await to.store.write((transaction) => transaction.receive(entity, [record]));
      await to.settle();
    }
  }
}

async function twoPhones() {
  const [first, second] = [await openGoalPhone(), await openGoalPhone()];
  const { id } = await first.goals.save(dailySteps);
  await send(first, second);
  return { first, second, id };
}

test('meeting a goal moves its plan on one step for each period', async () => {
  const phone = await openGoalPhone();
  const { id } = await phone.goals.save(dailySteps);
  expect(await currentOn(phone, id)).toMatchObject({ order: 1, state: 'current' });

  for (const steps of [8000, 100, 12_000]) await phone.record('steps', '2026-06-10', [steps]);
  expect(await currentOn(phone, id)).toMatchObject({ order: 2, state: 'current' });

  await phone.waitUntil('2026-06-12T06:00Z');
  await phone.record('steps', '2026-06-11', [8000]);
  expect(await currentOn(phone, id)).toMatchObject({ order: 3 });
});

test.each(['before', 'after'])(
  'two phones advance once when the second sees the steps %s they sync',
  async (when) => {
    const { first, second, id } = await twoPhones();
    await first.record('steps', '2026-06-10', [8000]);
    if (when === 'after') await send(first, second);
    await second.record('steps', '2026-06-10', [8000]);
    await send(second, first);
    await send(first, second);

    expect([(await currentOn(first, id)).order, (await currentOn(second, id)).order]).toEqual([2, 2]);
  },
);

test('a phone that was offline cannot set a plan back', async () => {
  const { first, second, id } = await twoPhones();
  for (let i = 0; i < 3; i++) await first.goals.guidance.complete(await currentOn(first, id));
  await second.waitUntil('2026-06-11T06:00Z');
  await second.goals.guidance.complete(await currentOn(second, id));
  await second.goals.guidance.snooze(await currentOn(second, id), 7);
  await send(second, first);
  await send(first, second);

  expect([(await currentOn(first, id)).order, (await currentOn(second, id)).order]).toEqual([4, 4]);
});

test('marking a step done just after the goal completed it skips nothing', async () => {
  const phone = await openGoalPhone();
  const { id } = await phone.goals.save(dailySteps);
  const onScreen = await currentOn(phone, id);
  await phone.record('steps', '2026-06-10', [8000]);
  await phone.goals.guidance.complete(onScreen);
  expect(await currentOn(phone, id)).toMatchObject({ order: 2 });
});

test('a snooze holds back nudges until it ends, and can be cut short', async () => {
  const phone = await openGoalPhone();
  const { id } = await phone.goals.save(dailySteps);
  await phone.goals.guidance.snooze(await currentOn(phone, id), 7);
  const { current } = (await phone.detail(id)).guidance;
  expect([snoozedUntil(current, '2026-06-16'), snoozedUntil(current, '2026-06-17')]).toEqual([
    '2026-06-17',
    undefined,
  ]);
  expect(await phone.scheduled('guidance_nudge')).toEqual([
    '2026-06-17T09:00',
    '2026-06-19T09:00',
    '2026-06-23T09:00',
  ]);

  await phone.goals.guidance.reopen([current.record]);
  expect(await currentOn(phone, id)).toMatchObject({ order: 1, state: 'current' });
  expect((await phone.scheduled('guidance_nudge'))[0]).toBe('2026-06-12T09:00');
});

test('a finished plan sends no nudges, and starts again from its first step', async () => {
  const phone = await openGoalPhone();
  const { id } = await phone.goals.save(dailySteps);
  const records = (await phone.detail(id)).guidance.steps.map(({ record }) => record);
  for (const record of records) await phone.goals.guidance.complete(record);
  await phone.record('steps', '2026-06-10', [8000]);
  expect(await currentOn(phone, id)).toBeUndefined();
  expect(await phone.scheduled('guidance_nudge')).toEqual([]);

  await phone.goals.guidance.reopen(records);
  expect(await currentOn(phone, id)).toMatchObject({ order: 1 });
});
