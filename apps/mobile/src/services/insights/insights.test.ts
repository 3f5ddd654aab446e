import { addLinkedHistory, planted } from '@health/dev/insights/linkedHistory';
import { eligibleAdult } from '@health/dev/insights/replayedDays';
import { DAY_MS } from '@health/domain/time/durations';
import { currentDay } from '@health/domain/time/localDay';
import { momentAt } from '@health/domain/time/moment';
import { describe, expect, test } from 'vitest';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { startFood } from '../food/startFood';
import { startReadings } from '../readings/startReadings';
import { startInsights } from './startInsights';

async function openPhone(ports = testPorts()) {
  const context = await openTestContext(ports);
  const queriedTables = [];
  function listAndRecord(table, ...clauses) {
    queriedTables.push(table.name);
    return context.store.list(table, ...clauses);
  }
  const insights = startInsights({ ...context, store: { ...context.store, list: listAndRecord } });
  const readings = startReadings(context);
  startFood(context);

  async function getFinding(kind, person = eligibleAdult) {
    const findings = await insights.findingsOn(currentDay(ports.clock), person);
    return findings.find((finding) => finding.kind === kind);
  }
  return {
    context,
    queriedTables,
    getFinding,
    getAverageSystolic: async () => (await getFinding('average')).subject.mean.systolic,
    addPressure: (daysAgo, systolic) =>
      readings.add({
        values: { systolic, diastolic: 80 },
        moment: momentAt(ports.clock.now() - daysAgo * DAY_MS, ports.clock),
      }),
  };
}

describe('with stored meals and readings', () => {
  async function openPhoneWithHistory() {
    const phone = await openPhone();
    await addLinkedHistory(phone.context);
    return phone;
  }

  test('the sodium effect is estimated within 1 mmHg per gram', async () => {
    const phone = await openPhoneWithHistory();
    const { effect, habitStep } = await phone.getFinding('link');
    expect(Math.abs((1000 * effect.value) / habitStep - planted.mmHgPerGramSodium)).toBeLessThan(1);
  });

  test('the burn interval contains the true burn', async () => {
    const phone = await openPhoneWithHistory();
    const { kcalPerDay } = await phone.getFinding('burn');
    expect(kcalPerDay.low).toBeLessThan(planted.burnKcal);
    expect(kcalPerDay.high).toBeGreaterThan(planted.burnKcal);
  });

  test('a cached diet link is not returned once the user becomes ineligible', async () => {
    const phone = await openPhoneWithHistory();
    await phone.getFinding('link');
    expect(await phone.getFinding('link', { ...eligibleAdult, type1Diabetes: true })).toBeUndefined();
  });
});

describe('caching', () => {
  async function openPhoneWithPressures() {
    const phone = await openPhone();
    for (const daysAgo of [1, 2, 3]) await phone.addPressure(daysAgo, 130);
    return phone;
  }

  test('starting the service and saving readings run no insight query', async () => {
    const phone = await openPhoneWithPressures();
    await phone.context.derivations.settle();
    expect(phone.queriedTables).toEqual([]);
  });

  test('cached findings survive a restart', async () => {
    const phone = await openPhoneWithPressures();
    await phone.getAverageSystolic();
    await phone.context.close();

    const restarted = await openPhone(phone.context.ports);
    expect(await restarted.getAverageSystolic()).toBe(130);
    expect(restarted.queriedTables).toEqual([]);
  });

  test('a reading taken today does not invalidate the cache', async () => {
    const phone = await openPhoneWithPressures();
    await phone.getAverageSystolic();
    const queryCount = phone.queriedTables.length;
    expect(queryCount).toBeGreaterThan(0);

    await phone.addPressure(0, 170);
    await phone.getAverageSystolic();
    expect(phone.queriedTables).toHaveLength(queryCount);
  });

  test('a new day invalidates the cache', async () => {
    const phone = await openPhoneWithPressures();
    await phone.addPressure(0, 170);
    await phone.getAverageSystolic();

    phone.context.ports.clock.advance(DAY_MS);
    expect(await phone.getAverageSystolic()).toBe(140);
  });

  test('a reading for an earlier day invalidates the cache', async () => {
    const phone = await openPhoneWithPressures();
    await phone.getAverageSystolic();

    await phone.addPressure(4, 170);
    expect(await phone.getAverageSystolic()).toBe(140);
  });

  test('a reading saved during a computation is included in the next result', async () => {
    const phone = await openPhoneWithPressures();
    await Promise.all([phone.getAverageSystolic(), phone.addPressure(4, 170)]);
    expect(await phone.getAverageSystolic()).toBe(140);
  });
});
