import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { answer } from '@health/dev/replay/suites/imports';
import { readWhole } from '@health/dev/transfer/readWhole';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { Refusal } from '../source/refusal';
import { fileOfBytes } from '../source/sourceFile';

const FIXTURES = join(__dirname, '../../../../test/fixtures/imports');
const fixture = (name) => readFileSync(join(FIXTURES, name), 'utf8');
const read = (name, content, answers?) =>
  readWhole(fileOfBytes(name, typeof content === 'string' ? strToU8(content) : content), answers);
const zipOf = (files) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, body]) => [name, body.trim ? strToU8(body) : body])),
  );
const skipped = ({ report }, extent) => [...report.skipped.values()].filter((item) => item.extent === extent);

describe.each(JSON.parse(fixture('manifest.json')))('$file', ({ file, answers, rowsSkipped }) => {
  const name = answers.originalFileName ?? file;
  const byTopic = { ...answers, height: answers.personHeightCm?.toString() };

  test('gives exactly its records', async () => {
    const records = await answer({ file: join(FIXTURES, file), answers });
    const expected = JSON.parse(fixture(file.replace(/\.\w+$/, '.expected.json')));
    expect(records).toHaveLength(expected.length);
    for (const { value, instantOnly, localTime, utcOffsetMin, endLocalTime, meal, ...details } of expected) {
      const shown = (time) =>
        instantOnly
          ? new Date(Date.parse(`${time}Z`) - utcOffsetMin * 60_000).toISOString().slice(0, 19)
          : time;
      expect(records).toContainEqual(
        expect.objectContaining({
          ...details,
          ...(meal && { meal }),
          ...(endLocalTime && { endLocalTime: shown(endLocalTime) }),
          value: expect.closeTo(value, 3),
          localTime: details.dateOnly ? localTime.replace('T00', 'T12') : shown(localTime),
          utcOffsetMin: instantOnly ? 0 : (utcOffsetMin ?? 0),
        }),
      );
    }
  });

  test('reads the same with Windows line ends, a byte-order mark or inside a zip, and names what it skips', async () => {
    const text = fixture(file).replace('\ufeff', '');
    const plain = await read(name, text, byTopic);
    expect(skipped(plain, 'row').flatMap(({ rows }) => rows)).toHaveLength(rowsSkipped);
    expect((await read(name, `\ufeff${text.replaceAll('\n', '\r\n')}`, byTopic)).found).toEqual(plain.found);
    expect((await read('export.zip', zipOf({ [`data/${name}`]: text }), byTopic)).found).toEqual(plain.found);
  });

  test('asks each necessary question once', async () => {
    const { report } = await read(file, fixture(file));
    expect(report.openQuestions).toHaveLength(Object.keys(answers).length);
  });
});

const WEIGHTS = 'Date,Weight (kg)\n2024-01-31,80\n';

test('an archive gives its tables, also from an archive inside it, and lists what it passes over', async () => {
  const result = await read(
    'export.zip',
    zipOf({
      'weight.csv': WEIGHTS,
      'aggregates_distance.csv': 'date,value\n2024-01-31,5400\n',
      'export_cda.xml': '<?xml version="1.0"?><ClinicalDocument/>',
      '__MACOSX/._weight.csv': new Uint8Array([0, 5, 255]),
      'older.zip': zipOf({ 'bp.csv': 'Date,Sys,Dia\n2024-01-31,120,80' }),
    }),
  );
  expect(result.found.map(({ values }) => values)).toEqual([
    { weight: 80 },
    { systolic: 120, diastolic: 80 },
  ]);
  expect(skipped(result, 'file').map(({ file }) => file)).toEqual([
    'aggregates_distance.csv',
    'export_cda.xml',
  ]);
});

test('an Excel workbook is read with its serial dates', async () => {
  const { found } = await read(
    'log.xlsx',
    zipOf({
      'xl/workbook.xml': '<workbook><workbookPr/></workbook>',
      'xl/sharedStrings.xml':
        '<sst><si><t>Date</t></si><si><r><t>Weight </t></r><r><t>(kg)</t></r></si></sst>',
      'xl/worksheets/sheet1.xml': `<worksheet><sheetData>
        <row><c r="A1" t="s"><v>0</v></c><c r="B1" t="inlineStr"><is><t>Time</t></is></c><c r="D1" t="s"><v>1</v></c></row>
        <row><c r="A2"><v>45322</v></c><c r="B2"><v>0.3125</v></c><c r="D2"><f>E2/2</f><v>80.099999999999994</v></c></row>
        </sheetData></worksheet>`,
    }),
  );
  expect(found).toMatchObject([{ at: Date.parse('2024-01-31T07:30Z'), values: { weight: 80.1 } }]);
});

test('a workbook whose elements have a namespace prefix is read', async () => {
  const { found } = await read(
    'log.xlsx',
    zipOf({
      'xl/workbook.xml': '<x:workbook/>',
      'xl/worksheets/sheet1.xml': `<x:worksheet>
        <x:c r="A1" t="str"><x:v>Date</x:v></x:c><x:c r="B1" t="str"><x:v>kg</x:v></x:c>
        <x:c r="A2"><x:v>45322</x:v></x:c><x:c r="B2"><x:v>80</x:v></x:c></x:worksheet>`,
    }),
  );
  expect(found).toMatchObject([{ values: { weight: 80 } }]);
});

test('a workbook in the 1904 date system has its dates rebased', async () => {
  const { found } = await read(
    'log.xlsx',
    zipOf({
      'xl/workbook.xml': '<workbook><workbookPr date1904="1"/></workbook>',
      'xl/worksheets/sheet1.xml': `<worksheet>
        <c r="A1" t="str"><v>Date</v></c><c r="B1" t="str"><v>Steps</v></c>
        <c r="A2"><v>43860</v></c><c r="B2"><v>43860</v></c></worksheet>`,
    }),
  );
  expect(found).toMatchObject([{ at: Date.parse('2024-01-31T12:00Z'), value: 43860 }]);
});

test('rows, quoted line breaks and characters survive the edges of the pieces of a long file', async () => {
  const note = 'é, "naïve"\n🙂';
  const rows = Array.from(
    { length: 9000 },
    (_, i) => `${1_600_000_000 + i * 3600},80,"é, ""naïve""\r\n🙂"\r\n`,
  );
  const { found } = await read('long.csv', `Timestamp,kg,Note\r\n${rows.join('')}`);
  expect(found).toHaveLength(9000);
  expect(new Set(found.map((reading) => reading.note))).toEqual(new Set([note]));
});

test('the last row of a long file settles the order of its dates', async () => {
  const { found } = await read(
    'long.csv',
    `Date,kg,Note\n${`01/02/2024,80,${'x'.repeat(900)}\n`.repeat(400)}01/13/2024,80,`,
  );
  expect(found[0].at).toBe(Date.parse('2024-01-02T12:00Z'));
});

test('Apple Health gives one night from a watch and a phone, workouts, and pressures paired as correlated', async () => {
  const at = (start, end = start) =>
    `startDate="2024-06-${start}:00 +0200" endDate="2024-06-${end}:00 +0200"`;
  const sleep = (source, stage, times) =>
    `<Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="${source}" value="HKCategoryValueSleepAnalysis${stage}" ${times}/>`;
  const pressure = (half, value) =>
    `<Record type="HKQuantityTypeIdentifierBloodPressure${half}" sourceName="Cuff" unit="mmHg" value="${value}" ${at('04 08:00')}/>`;
  const pair = (systolic, diastolic) =>
    `<Correlation type="HKCorrelationTypeIdentifierBloodPressure" sourceName="Cuff" ${at('04 08:00')}>${pressure('Systolic', systolic)}${pressure('Diastolic', diastolic)}</Correlation>`;
  const result = await read(
    'export.xml',
    `<!DOCTYPE HealthData [<!ATTLIST broken "]><HealthData>
    ${pressure('Systolic', 137)}${pressure('Systolic', 141)}${pressure('Diastolic', 89)}${pressure('Diastolic', 87)}
    <Record type="HKQuantityTypeIdentifierLeanBodyMass" unit="kg" value="60" ${at('04 08:00')}/>
    <Record type="HKQuantityTypeIdentifierBodyMassIndex" unit="count" value="24" ${at('04 08:00')}/>
    <Record type="HKQuantityTypeIdentifierBodyTemperature" unit="degF" value="98.6" ${at('04 09:00')}/>
    <Record type="HKQuantityTypeIdentifierRestingHeartRate" unit="count/min" value="55" ${at('04 00:02', '04 23:00')}/>
    ${sleep('Phone', 'InBed', at('03 22:30', '04 06:30'))}${sleep('Phone', 'Asleep', at('03 23:00', '04 03:00'))}
    ${sleep('Watch', 'AsleepCore', at('03 23:00', '04 02:00'))}${sleep('Watch', 'AsleepREM', at('04 02:20', '04 06:20'))}
    ${pair(137, 87)}${pair(141, 89)}
    <Workout workoutActivityType="HKWorkoutActivityTypeRunning" duration="30" durationUnit="min" ${at('04 18:00', '04 18:32')}>
    <WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="5.2" unit="km" startDate="" startDate=""/>
    <WorkoutStatistics type="HKQuantityTypeIdentifierActiveEnergyBurned" sum="300" unit="Cal"/>
    <WorkoutStatistics type="HKQuantityTypeIdentifierBasalEnergyBurned" sum="40" unit="Cal"/>
    </Workout></HealthData>`,
  );
  expect(result.found).toMatchObject([
    { type: 'restingHr', value: 55 },
    { kind: 'run', durationS: 1800, distanceM: 5200, kcal: 340 },
    { values: { systolic: 137, diastolic: 87 } },
    { values: { systolic: 141, diastolic: 89 } },
    { values: { tempC: 37 } },
    { asleepMin: 420, inBedMin: 480, awakenings: 1 },
  ]);
  expect(skipped(result, 'row').map(({ rows }) => rows)).toEqual([[3], [4]]);
});

function patched(patch) {
  const bytes = zipOf({ 'weight.csv': WEIGHTS.repeat(50) });
  patch(new DataView(bytes.buffer), Buffer.from(bytes).indexOf('PK\x01\x02'));
  return bytes;
}

test.each([
  ['an empty file', '', /is empty/],
  ['a heading in Windows-1252', Buffer.from('Datum;Körperfett\n20.02.2024;20', 'latin1'), /not UTF-8/],
  ['UTF-16 text', Buffer.from(`\uFEFF${WEIGHTS}`, 'utf16le'), /not UTF-8/],
  ['a PDF', '%PDF-1.7', /not a CSV/],
  ['an unclosed quotation mark', `${WEIGHTS}2024-02-01,"80\n2024-02-02,81\n`, /Row 3 .* never ends/],
  ['half a JSON file', fixture('fitbit-weight.json').slice(0, 400), /cut short/],
  ['half an Apple Health file', fixture('apple-health-export.xml').slice(0, 2500), /cut short/],
  ['deeply nested JSON', '['.repeat(100), /nested more than 32/],
  ['deeply nested XML', `<HealthData>${'<a>'.repeat(100)}`, /nested more than 32/],
  ['half a zip', zipOf({ 'weight.csv': WEIGHTS }).slice(0, 70), /damaged/],
  ['a zip with a wrong checksum', patched((view, at) => view.setUint32(at + 16, 1)), /damaged/],
  ['a zip that understates its size', patched((view, at) => view.setUint32(at + 24, 9, true)), /damaged/],
  ['a zip that unpacks too far', patched((view, at) => view.setUint32(at + 24, 4e9, true)), /250 times/],
  ['a zip with a password', patched((view, at) => view.setUint8(at + 8, 1)), /password/],
  [
    'zips four deep',
    [1, 2, 3].reduce((inner) => zipOf({ 'a.zip': inner }), zipOf({ 'a.csv': WEIGHTS })),
    /3 deep/,
  ],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(read('file', content)).rejects.toThrow(message);
});

test('reading stops early while a question is unanswered', async () => {
  const file = fileOfBytes('long.csv', strToU8(`Date,Weight\n${'2024-01-31,80\n'.repeat(100_000)}`));
  let maxOffset = 0;
  await readWhole({
    ...file,
    read(offset, length) {
      maxOffset = Math.max(maxOffset, offset);
      return file.read(offset, length);
    },
  });
  expect(maxOffset).toBeLessThan(file.size / 2);
});

test('a file past the size limit is refused unread', async () => {
  await expect(
    readWhole({ name: 'huge.xml', size: 2 ** 35, read: () => expect.unreachable() }),
  ).rejects.toThrow('16 GB');
});

test('a damaged file is read or refused, and never crashes the reader', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        ...['withings-sleep.csv', 'omron-bp-ja.csv', 'fitbit-weight.json', 'apple-health-export.xml'].map(
          (name) => strToU8(fixture(name)),
        ),
        zipOf({ 'weight.csv': WEIGHTS }),
      ),
      fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1, maxLength: 8 }),
      async (original, changes) => {
        const bytes = original.slice();
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        await read('file', bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
      },
    ),
    { numRuns: 300 },
  ));
