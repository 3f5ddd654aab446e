import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { answer } from '@health/dev/replay/suites/imports';
import { readAllRecords } from '@health/dev/transfer/readAllRecords';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { UserFacingError } from '../source/errors';
import { createMemoryFile } from '../source/sourceFile';

const FIXTURES = join(__dirname, '../../../../test/fixtures/imports');
const readFixture = (name) => readFileSync(join(FIXTURES, name), 'utf8');
const readContent = (name, content, answers?) =>
  readAllRecords(createMemoryFile(name, typeof content === 'string' ? strToU8(content) : content), answers);
const createZip = (files) =>
  zipSync(
    Object.fromEntries(Object.entries(files).map(([name, body]) => [name, body.trim ? strToU8(body) : body])),
  );
const listSkipped = ({ report }, extent) =>
  [...report.skipped.values()].filter((item) => item.extent === extent);

describe.each(JSON.parse(readFixture('manifest.json')))('$file', ({ file, answers, rowsSkipped }) => {
  const name = answers.originalFileName ?? file;
  const byTopic = { ...answers, height: answers.personHeightCm?.toString() };
  const text = readFixture(file).replace('\ufeff', '');

  test('gives exactly its records', async () => {
    const records = await answer({ file: join(FIXTURES, file), answers });
    const expected = JSON.parse(readFixture(file.replace(/\.\w+$/, '.expected.json')));
    expect(records).toHaveLength(expected.length);
    for (const { value, instantOnly, localTime, utcOffsetMin, endLocalTime, meal, ...details } of expected) {
      const getExpectedTime = (time) =>
        instantOnly
          ? new Date(Date.parse(`${time}Z`) - utcOffsetMin * 60_000).toISOString().slice(0, 19)
          : time;
      expect(records).toContainEqual(
        expect.objectContaining({
          ...details,
          ...(meal && { meal }),
          ...(endLocalTime && { endLocalTime: getExpectedTime(endLocalTime) }),
          value: expect.closeTo(value, 3),
          localTime: details.dateOnly ? localTime.replace('T00', 'T12') : getExpectedTime(localTime),
          utcOffsetMin: instantOnly ? 0 : (utcOffsetMin ?? 0),
        }),
      );
    }
  });

  test('reports its skipped rows', async () => {
    const result = await readContent(name, text, byTopic);
    expect(listSkipped(result, 'row').flatMap(({ rows }) => rows)).toHaveLength(rowsSkipped);
  });

  test('gives the same records with CRLF line endings and a byte-order mark', async () => {
    const expected = await readContent(name, text, byTopic);
    const { records } = await readContent(name, `\ufeff${text.replaceAll('\n', '\r\n')}`, byTopic);
    expect(records).toEqual(expected.records);
  });

  test('gives the same records inside a zip', async () => {
    const expected = await readContent(name, text, byTopic);
    const { records } = await readContent('export.zip', createZip({ [`data/${name}`]: text }), byTopic);
    expect(records).toEqual(expected.records);
  });

  test('asks each necessary question once', async () => {
    const { report } = await readContent(file, readFixture(file));
    expect(report.openQuestions).toHaveLength(Object.keys(answers).length);
  });
});

const WEIGHTS = 'Date,Weight (kg)\n2024-01-31,80\n';

describe('an archive', () => {
  const archive = createZip({
    'weight.csv': WEIGHTS,
    'aggregates_distance.csv': 'date,value\n2024-01-31,5400\n',
    'export_cda.xml': '<?xml version="1.0"?><ClinicalDocument/>',
    '__MACOSX/._weight.csv': new Uint8Array([0, 5, 255]),
    'older.zip': createZip({ 'bp.csv': 'Date,Sys,Dia\n2024-01-31,120,80' }),
  });

  test('gives the records of its tables and of a nested archive', async () => {
    const { records } = await readContent('export.zip', archive);
    expect(records.map(({ values }) => values)).toEqual([{ weight: 80 }, { systolic: 120, diastolic: 80 }]);
  });

  test('reports its unsupported files', async () => {
    const result = await readContent('export.zip', archive);
    expect(listSkipped(result, 'file').map(({ file }) => file)).toEqual([
      'aggregates_distance.csv',
      'export_cda.xml',
    ]);
  });
});

test('an Excel workbook is read with its serial dates', async () => {
  const { records } = await readContent(
    'log.xlsx',
    createZip({
      'xl/workbook.xml': '<workbook><workbookPr/></workbook>',
      'xl/sharedStrings.xml':
        '<sst><si><t>Date</t></si><si><r><t>Weight </t></r><r><t>(kg)</t></r></si></sst>',
      'xl/worksheets/sheet1.xml': `<worksheet><sheetData>
        <row><c r="A1" t="s"><v>0</v></c><c r="B1" t="inlineStr"><is><t>Time</t></is></c><c r="D1" t="s"><v>1</v></c></row>
        <row><c r="A2"><v>45322</v></c><c r="B2"><v>0.3125</v></c><c r="D2"><f>E2/2</f><v>80.099999999999994</v></c></row>
        </sheetData></worksheet>`,
    }),
  );
  expect(records).toMatchObject([{ at: Date.parse('2024-01-31T07:30Z'), values: { weight: 80.1 } }]);
});

test('a workbook whose elements have a namespace prefix is read', async () => {
  const { records } = await readContent(
    'log.xlsx',
    createZip({
      'xl/workbook.xml': '<x:workbook/>',
      'xl/worksheets/sheet1.xml': `<x:worksheet>
        <x:c r="A1" t="str"><x:v>Date</x:v></x:c><x:c r="B1" t="str"><x:v>kg</x:v></x:c>
        <x:c r="A2"><x:v>45322</x:v></x:c><x:c r="B2"><x:v>80</x:v></x:c></x:worksheet>`,
    }),
  );
  expect(records).toMatchObject([{ values: { weight: 80 } }]);
});

test('a workbook in the 1904 date system has its dates rebased', async () => {
  const { records } = await readContent(
    'log.xlsx',
    createZip({
      'xl/workbook.xml': '<workbook><workbookPr date1904="1"/></workbook>',
      'xl/worksheets/sheet1.xml': `<worksheet>
        <c r="A1" t="str"><v>Date</v></c><c r="B1" t="str"><v>Steps</v></c>
        <c r="A2"><v>43860</v></c><c r="B2"><v>43860</v></c></worksheet>`,
    }),
  );
  expect(records).toMatchObject([{ at: Date.parse('2024-01-31T12:00Z'), value: 43860 }]);
});

test('quoted multi-byte text is preserved across chunk boundaries', async () => {
  const note = 'é, "naïve"\n🙂';
  const rows = Array.from(
    { length: 9000 },
    (_, i) => `${1_600_000_000 + i * 3600},80,"é, ""naïve""\r\n🙂"\r\n`,
  );
  const { records } = await readContent('long.csv', `Timestamp,kg,Note\r\n${rows.join('')}`);
  expect(records).toHaveLength(9000);
  expect(new Set(records.map((reading) => reading.note))).toEqual(new Set([note]));
});

test('the last row of a long file determines its date order', async () => {
  const { records } = await readContent(
    'long.csv',
    `Date,kg,Note\n${`01/02/2024,80,${'x'.repeat(900)}\n`.repeat(400)}01/13/2024,80,`,
  );
  expect(records[0].at).toBe(Date.parse('2024-01-02T12:00Z'));
});

describe('an Apple Health export', () => {
  const formatDates = (start, end = start) =>
    `startDate="2024-06-${start}:00 +0200" endDate="2024-06-${end}:00 +0200"`;
  const createSleepRecord = (source, stage, times) =>
    `<Record type="HKCategoryTypeIdentifierSleepAnalysis" sourceName="${source}" value="HKCategoryValueSleepAnalysis${stage}" ${times}/>`;
  const createPressureRecord = (type, value) =>
    `<Record type="HKQuantityTypeIdentifierBloodPressure${type}" sourceName="Cuff" unit="mmHg" value="${value}" ${formatDates('04 08:00')}/>`;
  const createCorrelation = (systolic, diastolic) =>
    `<Correlation type="HKCorrelationTypeIdentifierBloodPressure" sourceName="Cuff" ${formatDates('04 08:00')}>${createPressureRecord('Systolic', systolic)}${createPressureRecord('Diastolic', diastolic)}</Correlation>`;
  const xml = `<!DOCTYPE HealthData [<!ATTLIST broken "]><HealthData>
    ${createPressureRecord('Systolic', 137)}${createPressureRecord('Systolic', 141)}${createPressureRecord('Diastolic', 89)}${createPressureRecord('Diastolic', 87)}
    <Record type="HKQuantityTypeIdentifierLeanBodyMass" unit="kg" value="60" ${formatDates('04 08:00')}/>
    <Record type="HKQuantityTypeIdentifierBodyMassIndex" unit="count" value="24" ${formatDates('04 08:00')}/>
    <Record type="HKQuantityTypeIdentifierBodyTemperature" unit="degF" value="98.6" ${formatDates('04 09:00')}/>
    <Record type="HKQuantityTypeIdentifierRestingHeartRate" unit="count/min" value="55" ${formatDates('04 00:02', '04 23:00')}/>
    ${createSleepRecord('Phone', 'InBed', formatDates('03 22:30', '04 06:30'))}${createSleepRecord('Phone', 'Asleep', formatDates('03 23:00', '04 03:00'))}
    ${createSleepRecord('Watch', 'AsleepCore', formatDates('03 23:00', '04 02:00'))}${createSleepRecord('Watch', 'AsleepREM', formatDates('04 02:20', '04 06:20'))}
    ${createCorrelation(137, 87)}${createCorrelation(141, 89)}
    <Workout workoutActivityType="HKWorkoutActivityTypeRunning" duration="30" durationUnit="min" ${formatDates('04 18:00', '04 18:32')}>
    <WorkoutStatistics type="HKQuantityTypeIdentifierDistanceWalkingRunning" sum="5.2" unit="km" startDate="" startDate=""/>
    <WorkoutStatistics type="HKQuantityTypeIdentifierActiveEnergyBurned" sum="300" unit="Cal"/>
    <WorkoutStatistics type="HKQuantityTypeIdentifierBasalEnergyBurned" sum="40" unit="Cal"/>
    </Workout></HealthData>`;

  async function readRecords(predicate) {
    return (await readContent('export.xml', xml)).records.filter(predicate);
  }

  test('gives one record for each reading, daily value, workout and night', async () => {
    const { records } = await readContent('export.xml', xml);
    expect(records.map(({ is }) => is)).toEqual([
      'figure',
      'session',
      'reading',
      'reading',
      'reading',
      'sleep',
    ]);
  });

  test('gives the resting heart rate', async () => {
    expect(await readRecords(({ is }) => is === 'figure')).toMatchObject([{ type: 'restingHr', value: 55 }]);
  });

  test('takes the distance and calories of a workout from its statistics', async () => {
    expect(await readRecords(({ is }) => is === 'session')).toMatchObject([
      { kind: 'run', durationS: 1800, distanceM: 5200, kcal: 340 },
    ]);
  });

  test('pairs simultaneous pressures by their correlations', async () => {
    expect(await readRecords(({ values }) => values?.systolic)).toMatchObject([
      { values: { systolic: 137, diastolic: 87 } },
      { values: { systolic: 141, diastolic: 89 } },
    ]);
  });

  test('converts Fahrenheit to Celsius', async () => {
    expect(await readRecords(({ values }) => values?.tempC)).toMatchObject([{ values: { tempC: 37 } }]);
  });

  test('merges the sleep stages of a watch and a phone into one night', async () => {
    expect(await readRecords(({ is }) => is === 'sleep')).toMatchObject([
      { asleepMin: 420, inBedMin: 480, awakenings: 1 },
    ]);
  });

  test('reports the line of each unsupported record', async () => {
    const result = await readContent('export.xml', xml);
    expect(listSkipped(result, 'row').map(({ rows }) => rows)).toEqual([[3], [4]]);
  });
});

function createPatchedZip(patch) {
  const bytes = createZip({ 'weight.csv': WEIGHTS.repeat(50) });
  patch(new DataView(bytes.buffer), Buffer.from(bytes).indexOf('PK\x01\x02'));
  return bytes;
}

test.each([
  ['an empty file', '', /is empty/],
  ['a heading in Windows-1252', Buffer.from('Datum;Körperfett\n20.02.2024;20', 'latin1'), /not UTF-8/],
  ['UTF-16 text', Buffer.from(`\uFEFF${WEIGHTS}`, 'utf16le'), /not UTF-8/],
  ['a PDF', '%PDF-1.7', /not a CSV/],
  ['an unclosed quotation mark', `${WEIGHTS}2024-02-01,"80\n2024-02-02,81\n`, /Row 3 .* never ends/],
  ['half a JSON file', readFixture('fitbit-weight.json').slice(0, 400), /cut short/],
  ['half an Apple Health file', readFixture('apple-health-export.xml').slice(0, 2500), /cut short/],
  ['deeply nested JSON', '['.repeat(100), /nested more than 32/],
  ['deeply nested XML', `<HealthData>${'<a>'.repeat(100)}`, /nested more than 32/],
  ['half a zip', createZip({ 'weight.csv': WEIGHTS }).slice(0, 70), /damaged/],
  ['a zip with a wrong checksum', createPatchedZip((view, at) => view.setUint32(at + 16, 1)), /damaged/],
  [
    'a zip that understates its size',
    createPatchedZip((view, at) => view.setUint32(at + 24, 9, true)),
    /damaged/,
  ],
  [
    'a zip that unpacks too far',
    createPatchedZip((view, at) => view.setUint32(at + 24, 4e9, true)),
    /250 times/,
  ],
  ['a zip with a password', createPatchedZip((view, at) => view.setUint8(at + 8, 1)), /password/],
  [
    'zips four deep',
    [1, 2, 3].reduce((inner) => createZip({ 'a.zip': inner }), createZip({ 'a.csv': WEIGHTS })),
    /3 deep/,
  ],
])('%s is refused with its cause', async (_, content, message) => {
  await expect(readContent('file', content)).rejects.toThrow(message);
});

test('reading stops early while a question is unanswered', async () => {
  const file = createMemoryFile('long.csv', strToU8(`Date,Weight\n${'2024-01-31,80\n'.repeat(100_000)}`));
  let maxOffset = 0;
  await readAllRecords({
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
    readAllRecords({ name: 'huge.xml', size: 2 ** 35, read: () => expect.unreachable() }),
  ).rejects.toThrow('16 GB');
});

test('a damaged file is read or refused, and never crashes the reader', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(
        ...['withings-sleep.csv', 'omron-bp-ja.csv', 'fitbit-weight.json', 'apple-health-export.xml'].map(
          (name) => strToU8(readFixture(name)),
        ),
        createZip({ 'weight.csv': WEIGHTS }),
      ),
      fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1, maxLength: 8 }),
      async (original, changes) => {
        const bytes = original.slice();
        for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
        await readContent('file', bytes).catch((error) => expect(error).toBeInstanceOf(UserFacingError));
      },
    ),
    { numRuns: 300 },
  ));
