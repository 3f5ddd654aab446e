import { readAllRecords } from '@health/dev/transfer/readAllRecords';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createMemoryFile } from '../../source/sourceFile';

const readLines = (lines, { name = 'table.csv', ...answers } = {}) =>
  readAllRecords(createMemoryFile(name, strToU8(lines.join('\n'))), answers);

const readRecords = async (lines, options?) => (await readLines(lines, options)).records;

const readJsonRecord = (record, options?) => readRecords([JSON.stringify([record])], options);

describe('Withings', () => {
  test('a row of heart rates is expanded to one sample per value', async () => {
    const lines = ['start,duration,value', '2022-01-06T13:28:49+01:00,"[60,30]","[70,72]"'];
    expect(await readRecords(lines, { name: 'raw_hr_hr.csv' })).toMatchObject([
      { is: 'heartRate', at: Date.parse('2022-01-06T13:28:49+01:00'), utcOffsetMin: 60, value: 70 },
      { is: 'heartRate', at: Date.parse('2022-01-06T13:29:49+01:00'), utcOffsetMin: 60, value: 72 },
    ]);
  });

  test('a series whose lists differ in length is reported', async () => {
    const lines = ['start,duration,value', '2022-01-06T13:28:00+01:00,[60],"[70,72]"'];
    const { report } = await readLines(lines, { name: 'raw_tracker_steps.csv' });
    expect([...report.skipped.values()]).toMatchObject([{ extent: 'row', rows: [2] }]);
  });

  test('the "Data" column of an activity is not its date', async () => {
    const lines = [
      'from,to,Timezone,"Activity type",Data',
      '2024-01-08T18:00:00+01:00,2024-01-08T18:30:00+01:00,Europe/Paris,Walking,"{""steps"":3000}"',
    ];
    expect(await readRecords(lines)).toMatchObject([{ kind: 'walk', durationS: 1800 }]);
  });
});

describe('Garmin', () => {
  const activityLines = ['Activity Type,Date,Distance,Time', 'Running,2024-10-13 07:01:00,6.20,01:05:30'];

  test('"Time" is the duration of an activity', async () => {
    expect(await readRecords(activityLines, { distanceUnit: 'km' })).toMatchObject([
      { at: Date.parse('2024-10-13T07:01Z'), durationS: 3930, distanceM: 6200 },
    ]);
  });

  test('a distance with no unit raises a question', async () => {
    expect((await readLines(activityLines)).report.openQuestions).toMatchObject([{ topic: 'distanceUnit' }]);
  });

  test('"Duration" is the time asleep in a sleep report', async () => {
    const lines = [
      'Sleep Score 7 Days,Score,Duration,Bedtime,Wake Time',
      '2024-11-05,82,7h 32min,10:41 PM,6:13 AM',
    ];
    expect(await readRecords(lines)).toMatchObject([{ is: 'sleep', asleepMin: 452 }]);
  });

  test('archived weigh-ins are in grams', async () => {
    const weight = { weight: 80000, boneMass: 3400, muscleMass: 32000 };
    const record = {
      weight: { ...weight, sourceType: 'INDEX_SCALE', timestampGMT: '2020-01-05T06:41:10.0' },
    };
    expect(await readJsonRecord(record)).toMatchObject([
      { values: { weight: 80, boneKg: 3.4, musclePct: 40 } },
    ]);
  });
});

describe('Fitbit', () => {
  test('an exercise has a duration in milliseconds and its own distance unit', async () => {
    const record = {
      logId: 1,
      activityName: 'Walk',
      startTime: '04/08/19 07:00:05',
      activeDuration: 1536000,
      distance: 1,
      distanceUnit: 'Mile',
    };
    expect(await readJsonRecord(record, { clock: 'utc' })).toMatchObject([
      { durationS: 1536, distanceM: 1609.344 },
    ]);
  });

  test('the deep sleep in a sleep score is not a night', async () => {
    const lines = ['timestamp,deep_sleep_in_minutes,resting_heart_rate', '2024-01-11T08:03:30Z,89,58'];
    expect(await readRecords(lines)).toMatchObject([{ type: 'restingHr', value: 58 }]);
  });

  test('the file name identifies a resting heart rate', async () => {
    const lines = ['timestamp,beats per minute,data source', '2024-07-01T00:00:00Z,58,Fitbit App'];
    expect(await readRecords(lines, { name: 'daily_resting_heart_rate.csv' })).toMatchObject([
      { type: 'restingHr', value: 58, dateOnly: true },
    ]);
  });
});

describe('Zepp', () => {
  test('a numeric sport code gives the activity', async () => {
    const lines = [
      'type,startTime,sportTime(s),distance(m),calories(kcal)',
      '9,2023-02-18 10:00:00+0000,1800,9000,250',
    ];
    expect(await readRecords(lines)).toMatchObject([
      { kind: 'cycle', durationS: 1800, distanceM: 9000, kcal: 250 },
    ]);
  });

  test('steps between two times of day are an interval, not a daily total', async () => {
    expect(await readRecords(['date,start,stop,steps', '2023-02-18,10:00,10:20,2000'])).toMatchObject([
      { is: 'steps', endAt: Date.parse('2023-02-18T10:20Z') },
    ]);
  });
});

test.each([
  [
    'the load in a MyFitnessPal exercise',
    'Date,Exercise,Sets,Reps Per Set,Pounds',
    '2024-10-11,Bench Press,3,10,135',
  ],
  ['the load in a strength log', 'Date,Weight (kg),Reps', '2024-10-11,60,10'],
  ['the weight in a Fitbit profile', 'full_name,member_since,height,weight', 'A,2015-03-02,180,80'],
  ['a weight beside a date of birth', 'Name,Date of birth,Weight (kg)', 'A,1980-01-25,80'],
  ['an entry marked as deleted', 'Date,Weight (kg),Deleted', '2024-01-20,80,true'],
  ['an activity with no start time', 'Day,Time,Exercise,Minutes', '2024-10-11,,Walking,30'],
])('%s is not imported', async (_, header, row) => {
  expect(await readRecords([header, row], { weightUnit: 'kg' })).toEqual([]);
});

describe('home-made spreadsheets', () => {
  const diaryLines = [
    'Date,Time,BP',
    '2024-02-20,7:00,138/82',
    ',19:00,130/80',
    ',21:00,131/79',
    ',Average,133/80',
  ];

  test('many blank dates raise a question', async () => {
    expect((await readLines(diaryLines)).report.openQuestions).toMatchObject([{ topic: 'blankDate' }]);
  });

  test('only rows with a time inherit the previous date', async () => {
    const records = await readRecords(diaryLines, { blankDate: 'inherit' });
    expect(records.map(({ at }) => at)).toEqual(
      ['07:00', '19:00', '21:00'].map((time) => Date.parse(`2024-02-20T${time}Z`)),
    );
  });

  test('morning and evening weights are two readings', async () => {
    const records = await readRecords(['Date,AM weight (kg),PM weight (kg)', '2024-02-20,80,81']);
    expect(records.map(({ values }) => values.weight)).toEqual([80, 81]);
  });

  test('one weight in two units is one reading', async () => {
    const records = await readRecords(['Date,AM weight (kg),AM weight (lb)', '2024-02-20,80,176.4']);
    expect(records.map(({ values }) => values.weight)).toEqual([80]);
  });

  test('an offset in the heading applies to its times', async () => {
    expect(await readRecords(['Date,Time (UTC+2),kg', '2024-02-20,07:00,80'])).toMatchObject([
      { at: Date.parse('2024-02-20T07:00+02:00'), utcOffsetMin: 120 },
    ]);
  });

  test('the German preposition "am" is not a meridiem', async () => {
    expect(await readRecords(['Datum,kg', 'am 20.02.2024 um 12:30,80'])).toMatchObject([
      { at: Date.parse('2024-02-20T12:30Z') },
    ]);
  });

  test('a row with an unreadable end time is reported', async () => {
    const { report } = await readLines(['Start,End,Steps', '2024-02-20 07:00,later,96']);
    expect([...report.skipped.values()]).toMatchObject([
      { extent: 'row', reason: '“later” is not an end time' },
    ]);
  });

  test('a header with no rows is rejected with its cause', async () => {
    await expect(readLines(['Date,Weight (kg)'])).rejects.toThrow('no rows of data');
  });
});
