import { addLinkedHistory, planted } from '@health/dev/insights/linkedHistory';
import { eligibleAdult } from '@health/dev/insights/replayedDays';
import { currentDay } from '@health/domain/time/localDay';
import { momentAt } from '@health/domain/time/moment';
import { expect, test } from 'vitest';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { startFood } from '../food/startFood';
import { startReadings } from '../readings/startReadings';
import { startInsights } from './startInsights';

async function openPhone(ports = testPorts()) {
  const context = await openTestContext(ports);
  const queries = [];
  const list = (table, ...clauses) => (queries.push(table.name), context.store.list(table, ...clauses));
  const insights = startInsights({ ...context, store: { ...context.store, list } });
  startFood(context);
  return {
    context,
    /** The queries that insights made since this was last called. */
    takeQueries: () => queries.splice(0),
    findings: (person = eligibleAdult) => insights.findingsOn(currentDay(ports.clock), person),
    measure: (daysAgo, systolic) =>
      startReadings(context).add({
        values: { systolic, diastolic: 80 },
        moment: momentAt(ports.clock.now() - daysAgo * 86_400_000, ports.clock),
      }),
  };
}

const averageIn = (findings) => findings.find(({ kind }) => kind === 'average').subject.mean.systolic;

test('the link and the burn that are planted in meals and readings come out of the store', async () => {
  const { context, findings } = await openPhone();
  await addLinkedHistory(context);
  const [link, burn] = await findings();

  expect(link).toMatchObject({ kind: 'link', habit: 'sodiumMg', metric: 'systolic', dayCount: 83 });
  expect(Math.abs((1000 * link.effect.value) / link.habitStep - planted.mmHgPerGramSodium)).toBeLessThan(1);
  expect(burn.kcalPerDay.low).toBeLessThan(planted.burnKcal);
  expect(burn.kcalPerDay.high).toBeGreaterThan(planted.burnKcal);
  expect((await findings({ ...eligibleAdult, type1Diabetes: true })).map(({ kind }) => kind)).not.toContain(
    'link',
  );
});

test('findings are worked out once a day: not on opening, after a restart, or for a reading taken today', async () => {
  const ports = testPorts();
  const first = await openPhone(ports);
  for (const daysAgo of [1, 2, 3]) await first.measure(daysAgo, 130);
  await first.context.derivations.settle();
  expect(first.takeQueries()).toEqual([]);
  expect(averageIn(await first.findings())).toBe(130);
  expect(first.takeQueries()).not.toEqual([]);
  await first.context.close();

  const restarted = await openPhone(ports);
  await restarted.measure(0, 170);
  expect(averageIn(await restarted.findings())).toBe(130);
  expect(restarted.takeQueries()).toEqual([]);

  ports.clock.advance(86_400_000);
  expect(averageIn(await restarted.findings())).toBe(140);
});

test('a reading for an earlier day corrects the findings, even if it lands while they are being worked out', async () => {
  const { measure, findings } = await openPhone();
  for (const daysAgo of [1, 2, 3]) await measure(daysAgo, 130);
  await findings();
  await measure(4, 170);
  await Promise.all([findings(), measure(5, 190)]);
  expect(averageIn(await findings())).toBe(150);
});
