import { readAllRecords } from '@health/dev/transfer/readAllRecords';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createMemoryFile } from '../../source/sourceFile';
import { EVERYONE } from '../report';

const readCsv = (text, answers?) => readAllRecords(createMemoryFile('diary.csv', strToU8(text)), answers);

const readValues = async (text, answers?) =>
  (await readCsv(text, answers)).records.map(({ values }) => values);

const readTimes = async (text, answers?) =>
  (await readCsv(text, answers)).records.map(({ at, dateOnly }) =>
    new Date(at).toISOString().slice(0, dateOnly ? 10 : 16),
  );

const MORNING_PRESSURE = { systolic: 130, diastolic: 85 };
const EVENING_PRESSURE = { systolic: 134, diastolic: 87 };
const YEAR_FIRST_CSV = 'Date,Weight (kg)\n24/02/20,80\n24/02/21,81';
const TWO_PEOPLE_CSV = 'Date,Weight kg (Me),Weight kg (Partner)\n2024-02-20,60,85';

test.each([
  ['Date,Time,AM/PM,BP\n2024-02-20,7:30,PM,130/85', '2024-02-20T19:30'],
  ['Date,Evening time,BP\n2024-02-20,7:30,130/85', '2024-02-20T19:30'],
  ['Date,Evening time,BP\n2024-02-20,00:30,130/85', '2024-02-20T00:30'],
  [',Evening,\nDate,Time,BP\n2024-02-20,7:30,130/85', '2024-02-20T19:30'],
  ['Date,Hour,BP\n2024-02-20,19:30,130/85', '2024-02-20T19:30'],
  ['Date,BP\n20240220T193000,130/85', '2024-02-20T19:30'],
  ['Year,Month,Day,BP\n2024,2,3,130/85', '2024-02-03'],
  ['Year,Date,BP\n2024,20-Feb,130/85', '2024-02-20'],
  ['Date,Year,Month,Day,BP\n2024-02-20,2024,Feb,Tue,130/85', '2024-02-20'],
])('%j is dated %s', async (text, expectedTime) => {
  expect(await readTimes(text)).toEqual([expectedTime]);
});

test('tables side by side each use their own date', async () => {
  const text = 'Date,Sys,Dia,,Date,Sys,Dia\n2024-01-20,130,85,,2024-02-20,134,87';
  expect(await readTimes(text)).toEqual(['2024-01-20', '2024-02-20']);
});

test('the empty rows of the shorter of two side-by-side tables are not reported', async () => {
  const { report } = await readCsv(
    'Date,BP,Date,BP\n2024-01-20,130/85,2024-02-20,134/87\n2024-01-21,130/85,,',
  );
  expect(report.skipped.size).toBe(0);
});

test.each([
  'Date,Morning,Evening\n2024-02-20,130/85,134/87',
  'Date,Target,Morning,Evening,Average\n2024-02-20,120/80,130/85,134/87,132/86',
  'Date,Sys 1,Dia 1,Sys 2,Dia 2,Sys (avg),Dia (avg)\n2024-02-20,130,85,134,87,132,86',
])('%j gives only the two measured pressures', async (text) => {
  expect(await readValues(text)).toEqual([MORNING_PRESSURE, EVENING_PRESSURE]);
});

test.each([
  'Date,BP\n2024-02-20,130/85 (60)',
  'Date,BP,Pulse\n2024-02-20,130-85,60',
  'Data;Massima;Minima;Battiti\n20/02/2024;130;85;60',
  'Date,Systolic (left arm),Diastolic (left arm),Pulse\n2024-02-20,130,85,60',
])('%j gives a pressure with its pulse', async (text) => {
  expect(await readValues(text)).toEqual([{ ...MORNING_PRESSURE, pulse: 60 }]);
});

test.each([
  'Date,Sys,Dia,Pulse pressure\n2024-02-20,130,85,45',
  'Date,Sys,Dia,Heart Rate [Avg] (bpm),Steps\n2024-02-20,130,85,72,',
])('%j has no cuff pulse', async (text) => {
  expect(await readValues(text)).toEqual([MORNING_PRESSURE]);
});

test.each(['Date,Weight (kg),Water (oz)\n2024-02-20,80,64', 'Date,Weight (kg),Water\n2024-02-20,80,8'])(
  '%j has no body water',
  async (text) => {
    expect(await readValues(text)).toEqual([{ weight: 80 }]);
  },
);

test.each([
  ['Weight (st lb)', 80.74],
  ['Weight (st)', 76.84],
])('12.10 under %j is %d kg', async (heading, expectedKg) => {
  const [{ weight }] = await readValues(`Date,${heading}\n2024-02-20,12.10`);
  expect(weight).toBeCloseTo(expectedKg, 2);
});

test('a sleep column can mix clock durations and decimal hours', async () => {
  const { records } = await readCsv('Date,Sleep\n2024-02-20,7:30\n2024-02-21,7.5');
  expect(records.map(({ asleepMin }) => asleepMin)).toEqual([450, 450]);
});

test('an exercise row in a food diary is not a food entry', async () => {
  const { records } = await readCsv(
    'Date,Name,Type,Calories,Carbs (g)\n2024-02-20,Apple,Lunch,95,25\n2024-02-20,Walking,Exercise,120,',
  );
  expect(records.map(({ name }) => name)).toEqual(['Apple']);
});

test('a column for each person raises the person question', async () => {
  const { report } = await readCsv(TWO_PEOPLE_CSV);
  expect(report.openQuestions).toMatchObject([{ topic: 'person', options: [EVERYONE, 'Me', 'Partner'] }]);
});

test.each([
  ['Partner', [{ weight: 85 }]],
  [EVERYONE, [{ weight: 60 }, { weight: 85 }]],
])('the person answer %j selects its columns', async (person, expectedValues) => {
  expect(await readValues(TWO_PEOPLE_CSV, { person })).toEqual(expectedValues);
});

test('a diary row that names an activity keeps its readings', async () => {
  const text = 'Date,Weight (kg),Activity,Duration (min)\n2024-02-20,80,Walk,30';
  expect(await readValues(text)).toEqual([{ weight: 80 }]);
});

test('a bedtime is not used as the time of a weigh-in', async () => {
  expect(await readTimes('Date,Bedtime,Weight (kg)\n2024-02-20,23:00,80')).toEqual(['2024-02-20']);
});

test('two-digit dates whose last field varies most raise the date order question', async () => {
  const { report } = await readCsv(YEAR_FIRST_CSV);
  expect(report.openQuestions).toMatchObject([{ topic: 'dateOrder', options: ['YMD', 'DMY', 'MDY'] }]);
});

test.each([
  ['YMD', ['2024-02-20', '2024-02-21']],
  ['DMY', ['2020-02-24', '2021-02-24']],
])('the date order answer %s is applied to two-digit years', async (dateOrder, expectedDays) => {
  expect(await readTimes(YEAR_FIRST_CSV, { dateOrder })).toEqual(expectedDays);
});

test('a list two levels deep in a JSON file is read', async () => {
  const json = JSON.stringify({ data: { readings: [{ date: '2024-02-20', ...MORNING_PRESSURE }] } });
  const { records } = await readAllRecords(createMemoryFile('diary.json', strToU8(json)));
  expect(records).toMatchObject([{ values: MORNING_PRESSURE }]);
});

describe('a Windows-1252 file', () => {
  const file = createMemoryFile(
    'diary.csv',
    Buffer.from('Date,Temp (°F),Note\n2024-02-20,98.6,café\n', 'latin1'),
  );

  test('gives its readings', async () => {
    expect((await readAllRecords(file)).records).toMatchObject([{ values: { tempC: 37 } }]);
  });

  test('reports each row that lost an accented letter', async () => {
    const { report } = await readAllRecords(file);
    expect([...report.skipped.values()]).toMatchObject([
      { reason: expect.stringContaining('CSV UTF-8'), rows: [2] },
    ]);
  });
});
