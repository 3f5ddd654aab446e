import { expect, test } from 'vitest';
import { openTestContext, testPorts } from '../../../../../test/support/testPhone';
import { startReadings } from '../../services/readings/startReadings';
import { listDashboardCards } from './dashboardCards';

const TODAY = '2026-06-10';

async function listCardsAfterSaving(valuesByTime: Record<string, object>) {
  const context = await openTestContext(testPorts());
  for (const [time, values] of Object.entries(valuesByTime))
    await startReadings(context).add({ values, moment: { at: Date.parse(time), utcOffsetMin: 0 } });
  await context.derivations.settle();
  return listDashboardCards(context.store, TODAY);
}

test('each card shows its own latest reading, however old it is', async () => {
  const cards = await listCardsAfterSaving({
    '2020-03-01T07:00Z': { weight: 80, bodyFatPct: 25 },
    '2026-06-01T07:00Z': { weight: 76 },
    '2026-06-09T07:00Z': { tempC: 36.8 },
  });
  expect(cards.map(({ metric, day, values }) => [metric, day, values[metric]])).toEqual([
    ['weight', '2026-06-01', 76],
    ['bodyFatPct', '2020-03-01', 25],
    ['tempC', '2026-06-09', 36.8],
  ]);
});

test('the blood pressure card shows the average of the last sitting', async () => {
  const [card] = await listCardsAfterSaving({
    '2026-06-09T07:00Z': { systolic: 150, diastolic: 95 },
    '2026-06-09T20:00Z': { systolic: 130, diastolic: 84 },
    '2026-06-09T20:02Z': { systolic: 126, diastolic: 80 },
  });
  expect(card.values).toMatchObject({ systolic: 128, diastolic: 82 });
});

test('a trend holds the last 14 days with data, oldest first', async () => {
  const dayNumbers = Array.from({ length: 20 }, (_, index) => 10 + index);
  const [card] = await listCardsAfterSaving(
    Object.fromEntries(dayNumbers.map((day) => [`2026-05-${day}T07:00Z`, { weight: 60 + day }])),
  );
  expect(card.trend).toEqual(dayNumbers.slice(-14).map((day) => 60 + day));
});
