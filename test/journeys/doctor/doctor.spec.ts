import { pairBenchDevice, takeMeasurement } from '../devices/steps';
import { getStat } from '../insights/steps';
import { advanceClockTo } from '../notifications/steps';
import { expect, test } from '../support/journey';
import { completeSitting, createReport, startHomeWeek, typePressure } from './steps';

const START_TIME = '2026-03-01T06:30:00Z';

test('a home week runs from its plan through to its report', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 150, Diastolic: 95, Date: '2026-02-27' });
  await startHomeWeek(phone);

  // The fewest sittings that give a result: one on day 1, then three full days.
  await completeSitting(phone, 'morning', ['160/100', '160/100']);
  for (const day of [2, 4, 7]) {
    await advanceClockTo(phone, `2026-03-0${day}T07:00:00Z`);
    await completeSitting(phone, 'morning', ['138/86', '134/84']);
    await advanceClockTo(phone, `2026-03-0${day}T19:00:00Z`);
    await completeSitting(phone, 'evening', ['130/82', '126/80']);
  }

  await expect(phone.text('132/83 mmHg')).toBeVisible();
  await expect(phone.text('From 12 readings')).toBeVisible();
  await expect(getStat(phone, 'Mornings (6), 136/85 mmHg')).toBeVisible();
  await expect(getStat(phone, 'Evenings (6), 128/81 mmHg')).toBeVisible();
  await expect(phone.text('Below 135/85')).toBeVisible();

  await phone.tap('Make a report');
  await expect(await createReport(phone)).toContainText(
    'Overall 132/83 12 readings Mornings 136/85 6 readings Evenings 128/81 6 readings',
    { useInnerText: true },
  );
});

test('a sitting times each rest and accepts readings from the cuff or by hand', async ({ newPhone }) => {
  const phone = await newPhone({ time: START_TIME });
  await phone.startAsNewUser();
  await pairBenchDevice(phone, 'Upper arm cuff');
  await phone.openTab('Dashboard');
  await phone.tap(/^Blood pressure,/);
  await startHomeWeek(phone);
  const timer = phone.app.getByRole('timer');
  const benchPanel = phone.panel('Rest timer and printer');

  await phone.tap('Take your morning readings');
  await expect(timer).toHaveText(/^4:\d\d$/);
  await expect(benchPanel).toContainText('The screen is kept on.');
  await phone.page.clock.fastForward('05:00');
  await expect(phone.text('Take the first reading')).toBeVisible();
  await takeMeasurement(phone, 'Upper arm cuff', { Systolic: 138, Diastolic: 86 });

  await expect(timer).toHaveText(/^0:\d\d$/);
  await phone.page.clock.fastForward('01:00');
  await typePressure(phone, '134/84');
  await phone.tap('Done');

  await expect(getStat(phone, /1 March, morning: 136\/85$/)).toBeVisible();
  await expect(benchPanel).toContainText('The screen may sleep. Vibrations: 2.');
});

test('a marker shows the averages before and after its day', async ({ newPhone }) => {
  const phone = await newPhone({ time: '2026-05-12T09:00:00+01:00' });
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 146, Diastolic: 92, Date: '2026-05-08' });
  await phone.addReading('Blood pressure', { Systolic: 134, Diastolic: 84, Date: '2026-05-11' });

  await phone.tap(/^Add a marker/);
  await phone.fill({ 'What changed': 'Changed dose', Date: '2026-05-10' });
  await phone.tap('Save');

  await expect(phone.button(/^Marker: Changed dose, 10 May 2026/)).toContainText(
    'Before: 146/92 mmHg (1 reading) After: 134/84 mmHg (1 reading)',
  );
});

test('a note that looks like markup or a formula is printed as text', async ({ phone }) => {
  const note = '=1+1 <b>left arm</b> & "after tea"';
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 131, Diastolic: 79, Note: note });

  await phone.tap(/^Report for your doctor/);
  await phone.app.getByRole('checkbox', { name: 'Your notes' }).click();

  await expect(await createReport(phone)).toContainText(note);
});
