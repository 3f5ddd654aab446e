import { readAllRecords } from '@health/dev/transfer/readAllRecords';
import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createMemoryFile } from '../../source/sourceFile';
import { parseDateTime } from '../cells/dateTimeParts';
import { terms } from '../vocabulary/headings';
import { readHeading } from '../vocabulary/readHeading';
import { splitSpellings } from '../vocabulary/spelling';

const readTable = (text, answers?, name = 'table.csv') =>
  readAllRecords(createMemoryFile(name, strToU8(text)), answers);

/** Formats each record as its local time followed by its values. */
async function summarizeRecords(text, answers?, name?) {
  const { records } = await readTable(text, answers, name);
  return records.map((item) => {
    const time = new Date(item.at + item.utcOffsetMin * 60_000)
      .toISOString()
      .slice(0, item.dateOnly ? 10 : 16);
    const values = item.values ?? {
      [item.type ?? item.is]: item.value ?? item.asleepMin ?? item.durationS ?? item.kcal,
    };
    const valueTexts = Object.entries(values).map(([type, value]) => `${type} ${+value.toFixed(1)}`);
    return [time, ...valueTexts, ...(item.flags ?? [])].join(' ');
  });
}

const CUFF = 'systolic 138 diastolic 82 pulse 61';

test.each([
  [
    'Date;Time;Sys;Dia;Pul;kg\n20.02.2024;14:20;138;82;61;81,5',
    `2024-02-20T14:20 ${CUFF}`,
    '2024-02-20T14:20 weight 81.5',
  ],
  ['"03.02.2021 - 07:15";"138 mmHg";"82 mmHg";"61 bpm";"0";"2";"  ', `2021-02-03T07:15 ${CUFF}`],
  ['Day,Date,Time,BP,HR\nTue,20th Feb 2024,7.05,138/82,61', `2024-02-20T07:05 ${CUFF}`],
  ['Día,Sistólica,Diastólica,Pulsaciones\n20/02/2024,138,82,61', `2024-02-20 ${CUFF}`],
  [
    'DATUM,SYSTOLE,DIASTOLE,PULS,Beschreibung,Tags,Gewicht\n2024-02-20 07:05:00,138,82,61,,,0.0',
    `2024-02-20T07:05 ${CUFF}`,
  ],
  [
    'Datum,Tid,Systoliskt (mmHg),Diastoliskt (mmHg),Puls (slag/min)\n3 okt. 2024,07:05,138,82,61',
    `2024-10-03T07:05 ${CUFF}`,
  ],
  [
    'Date,Heure,Systolique (mmHg),Diastolique (mmHg),Pouls (bpm)\n3 févr. 2024,7h05,138,82,61',
    `2024-02-03T07:05 ${CUFF}`,
  ],
  [
    'Datum,Tijd,Systolisch (mmHg),Diastolisch (mmHg),Hartslag (spm),Onregelmatige hartslag gedetecteerd\n3 mrt. 2024,07:05,138,82,61,Ja',
    `2024-03-03T07:05 ${CUFF} irregularPulse`,
  ],
  [
    'Measurement Date,Timezone,SYS(mmHg),DIA(mmHg),Pulse(bpm),Irregular heartbeat detected,Body Movement,room temperature(°C)\n2023/07/10 06:32,Asia/Kolkata,138,82,61,Not detected,Detected,35',
    `2023-07-10T06:32 ${CUFF} bodyMovement`,
  ],
  [
    'Date,Morning,,,Evening,,\n,Time,Sys,Dia,Time,Sys,Dia\n2024-02-20,7:00,138,82,9:30 pm,130,80',
    '2024-02-20T07:00 systolic 138 diastolic 82',
    '2024-02-20T21:30 systolic 130 diastolic 80',
  ],
  [
    'Date,AM BP,PM BP\n2024-02-20,138/82,130/80',
    '2024-02-20 systolic 138 diastolic 82',
    '2024-02-20 systolic 130 diastolic 80',
  ],
  [
    'Date,"Weight (lb)","Fat mass (lb)","Bone mass (lb)"\n"2024-02-20 07:05:10",200,50,7',
    '2024-02-20T07:05 weight 90.7 bodyFatPct 25 boneKg 3.2',
  ],
  [
    'Date,"Poids (kg)","Masse grasse (kg)","Masse hydrique (kg)"\n2024-02-20,80,20,44',
    '2024-02-20 weight 80 bodyFatPct 25 waterPct 55',
  ],
  [
    'Time of Measurement,Weight(lb),Fat-free Body Weight(lb),Visceral Fat,Fat Mass(lb),Body Fat(%),Optimal weight(lb)\n"04/20/2019, 9:15:48 PM",200,166,6,1,17,180',
    '2019-04-20T21:15 weight 90.7 bodyFatPct 17',
  ],
  [
    'Zeit,Gewicht,Veränderung,Körperfett,Skelettmuskelmasse,\n" 21 Mär 2023",\n17:08,80.0 kg,0.9 kg,21.5 %,32.0 kg,',
    '2023-03-21T17:08 weight 80 bodyFatPct 21.5 musclePct 40',
  ],
  [
    'Measurement Date,Weight(kg),Skeletal Muscle（ARMS）(%),Skeletal Muscle(%),Body Fat(kg)\n2023/02/01 06:20,80,38,32,20',
    '2023-02-01T06:20 weight 80 bodyFatPct 25 musclePct 32',
  ],
  [
    '#Version:5\n#Units:lbs\n\n#date;weight;weight trend\n2019-06-11 09:49:00;200;201',
    '2019-06-11T09:49 weight 90.7',
  ],
  ['Date,Weight\n2024-02-20,13 st 9.8 lb', '2024-02-20 weight 87'],
  ['Date,Stones,Pounds\n2024-02-20,13,9.8', '2024-02-20 weight 87'],
  ['Date,Weight,Fat\n,kg,%\n2024-02-20,81.500,25', '2024-02-20 weight 81.5 bodyFatPct 25'],
  [
    'timestamp,weight,height,fatRate,bodyWaterRate\n1550000000,80,181,25,50',
    '2019-02-12T19:33 weight 80 bodyFatPct 25 waterPct 50',
  ],
  [
    'Gewicht\nDatum;Uhrzeit;kg;Knochen\n01.02.2025;07:05;80,5;3,4\n\nBlutzucker\nDatum;Uhrzeit;mg/dl\n01.02.2025;07:06;95\n\nBlutdruck\nDatum;Uhrzeit;Sys;Dia;Puls\n01.02.2025;07:10;138;82;61',
    '2025-02-01T07:05 weight 80.5 boneKg 3.4',
    `2025-02-01T07:10 ${CUFF}`,
  ],
  ['date,"value (°F)"\n"2024-01-19 08:10:44",98.6', '2024-01-19T08:10 tempC 37'],
  ['日付,体温(℃)\n2024年1月19日 午後8:10,36.5', '2024-01-19T20:10 tempC 36.5'],
  ['date,steps,distance,calories\n2023-01-04,5351,4160,202', '2023-01-04 steps 5351'],
  ['date,time,heartRate\n2023-01-04,07:05,64', '2023-01-04T07:05 heartRate 64'],
  [
    'date,deepSleepTime,shallowSleepTime,wakeTime,start,stop,REMTime\n2023-02-18,76,206,0,2023-02-17 23:13:00+0000,2023-02-18 05:02:00+0000,67',
    '2023-02-17T23:13 sleep 349',
  ],
  [
    'Sleep\nStart Time,End Time,Minutes Asleep,Time in Bed\n"2018-03-01 11:12PM","2018-03-02 6:40AM","412","448"',
    '2018-03-01T23:12 sleep 412',
  ],
  [
    'Date,Name,Type,Quantity,Units,Calories,Fat (g),Carbohydrates (g)\n01/19/2024,Pizza,Dinner,1,Each,"1,050",40,120',
    '2024-01-19 food 1050',
  ],
  [
    'from,to,Activity type\n2024-01-08T18:00:00+01:00,2024-01-08T18:30:00+01:00,Running',
    '2024-01-08T18:00 session 1800',
  ],
])('%j is parsed without questions', async (text, ...expected) => {
  expect(await summarizeRecords(text)).toEqual(expected);
});

describe.each([
  ['weightUnit', 'Date,Weight\n2024-02-20,148.6', 'lb', '2024-02-20 weight 67.4'],
  ['dateOrder', 'Date,kg\n03/04/2024,80', 'MDY', '2024-03-04 weight 80'],
  [
    'person',
    'Time,Family Members,WEIGHT (kg)\n2024-02-20,A,80\n2024-02-20,B,60',
    'B',
    '2024-02-20 weight 60',
  ],
  ['decimalMark', 'Date;Meal;Calories\n2024-02-20;Lunch;1.050', ',', '2024-02-20 food 1050'],
  ['meaning', 'date,value\n2024-02-20,61', 'restingHr', '2024-02-20 restingHr 61'],
  [
    'clock',
    'com.samsung.health.weight,7006003,12\nstart_time,weight,time_offset\n2018-11-29 22:54:00.000,90.0,UTC+0200,',
    'utc',
    '2018-11-30T00:54 weight 90',
  ],
])('an ambiguous %s', (topic, text, answer, expected) => {
  test('raises a question', async () => {
    expect((await readTable(text)).report.openQuestions).toMatchObject([{ topic }]);
  });

  test('is resolved by the answer', async () => {
    expect(await summarizeRecords(text, { [topic]: answer })).toEqual([expected]);
  });
});

test('steps by the minute are intervals, not daily totals', async () => {
  const minutes = ['00', '01'].map((minute) => ({ dateTime: `02/03/19 00:${minute}:00`, value: '20' }));
  const { records } = await readTable(JSON.stringify(minutes), { clock: 'utc' }, 'steps-2019-02-03.json');
  expect(records).toMatchObject([{ is: 'steps', at: Date.parse('2019-02-03'), value: 20 }, { is: 'steps' }]);
});

describe('a table with invalid rows', () => {
  const text = [
    'Date,Sys,Dia,Pulse',
    '2024-02-30,120,80,60',
    '2024-02-01,80,120,60',
    '2024-02-02,1200,80,60',
    '2024-02-03,120,,60',
    '2024-02-04,120,80,#REF!',
    '1970-01-01,120,80,60',
    '2024-02-05,120,5,80,60',
    '2024-02-06',
  ].join('\n');

  test('gives only its valid values', async () => {
    const { records } = await readTable(text);
    expect(records).toMatchObject([{ values: { systolic: 120, diastolic: 80 } }]);
  });

  test('reports each skipped row or value with its reason', async () => {
    const { report } = await readTable(text);
    expect(
      [...report.skipped.values()].map(({ extent, rows, reason }) => `${extent} ${rows}: ${reason}`),
    ).toEqual([
      'row 2: “2024-02-30” is not a date',
      'row 3: Systolic must exceed diastolic',
      'row 4: Systolic “1200” is outside the possible range',
      'row 5: One of the two pressures is missing',
      'value 6: Pulse “#REF!” is not a number',
      'row 7: The date is in the future or before 1971',
      'row 8: More cells than there are headings',
      'row 9: No values',
    ]);
  });
});

test('every name in the vocabulary matches its term', () => {
  const unreachableNames = terms.flatMap((term) =>
    splitSpellings(term.names).filter((name) => !readHeading(name).terms.includes(term)),
  );
  expect(unreachableNames).toEqual([]);
});

test('a date and time formatted in any supported locale is parsed', () => {
  const locales = 'en-US en-GB de fr es it pt nl sv nb da fi pl tr ru ja zh ko'.split(' ');
  const formats = locales.flatMap((locale) =>
    ['medium', 'long', 'full'].map(
      (dateStyle) => new Intl.DateTimeFormat(locale, { dateStyle, timeStyle: 'short', timeZone: 'UTC' }),
    ),
  );
  fc.assert(
    fc.property(fc.constantFrom(...formats), fc.integer({ min: 16e6, max: 30e6 }), (format, minutes) => {
      const text = format.format(minutes * 60_000);
      const parts = parseDateTime(text);
      expect(parts?.day?.DMY + parts?.clockMs, text).toBe(minutes * 60_000);
    }),
    { numRuns: 3000 },
  );
});
