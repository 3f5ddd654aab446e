import { expect, test } from '../support/journey';
import { getChartCanvas, getStat, loadLinkedHistory } from './steps';

// The daily rotation and the sample history both depend on the date.
const START_TIME = '2026-06-10T09:00:00+01:00';

test('three days of readings give a descriptive insight with its evidence', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 130, Diastolic: 80, Date: '2026-06-07' });
  await phone.addReading('Blood pressure', { Systolic: 134, Diastolic: 84, Date: '2026-06-08' });
  await phone.addReading('Blood pressure', { Systolic: 132, Diastolic: 82, Date: '2026-06-09' });

  await phone.openTab('Dashboard');
  await phone.tap('See all');
  await phone.tap(/^Insight: Your blood pressure this past week/);

  await expect(getStat(phone, 'Average, 132/82 mmHg')).toBeVisible();
  await expect(getStat(phone, 'Based on, 3 days')).toBeVisible();
  await expect(getChartCanvas(phone)).toBeVisible();
});

test('a link between sodium and blood pressure opens its evidence', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await loadLinkedHistory(phone);

  await phone.tap('See all');
  await phone.tap(/^Insight: More sodium goes with higher blood pressure/);

  await expect(getStat(phone, /^With \+1,[1-4]00 mg, \+[5-8] mmHg$/)).toBeVisible();
  await expect(getStat(phone, 'Based on, 83 days')).toBeVisible();
  await expect(getChartCanvas(phone)).toBeVisible();
  await expect(phone.text(/\bcaus/i)).toHaveCount(0);
});

test('a full diary and regular weigh-ins give the daily burn with its likely range', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await loadLinkedHistory(phone);

  await phone.tap('See all');
  await phone.tap(/^Insight: You burn about 2,(350|400|450) kcal a day/);

  await expect(getStat(phone, 'Food fully logged, 28 days')).toBeVisible();
  await expect(phone.text(/likely between 2,[0-3][05]0 and 2,[4-7][05]0 kcal/)).toBeVisible();
  await expect(getChartCanvas(phone)).toBeVisible();
});

test('the dashboard replaces its insights at midnight', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await loadLinkedHistory(phone);
  const insightRows = phone.button(/^Insight: /);
  const firstDayTexts = await insightRows.allTextContents();
  expect(firstDayTexts).not.toEqual([]);

  await phone.page.clock.fastForward('15:30:00');

  for (const text of firstDayTexts) await expect(insightRows.filter({ hasText: text })).toHaveCount(0);
  await expect(insightRows.first()).toBeVisible();
});
