import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createTextFile, openTransferPhone } from '../../../../../test/support/transferPhone';
import { saveEveryEntity } from '../../../../../test/support/transferRecords';

const parseCsv = (text) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;

const findRow = (text, recordName) => parseCsv(text).find((row) => row.Record === recordName);

async function openPopulatedPhone(userText?) {
  const phone = await openTransferPhone();
  await saveEveryEntity(phone.store, userText);
  return phone;
}

async function importIntoEmptyAccount(text) {
  const phone = await openTransferPhone();
  await phone.importFile(createTextFile(text));
  return phone;
}

describe('records CSV', () => {
  test('has a row for every kind of record', async () => {
    const rows = parseCsv(await (await openPopulatedPhone()).exportCsv());
    expect([...new Set(rows.map((row) => row.Record))].sort()).toEqual([
      'Activity',
      'Blood pressure',
      'Day',
      'Device',
      'Device user',
      'Food',
      'Goal',
      'Guidance step',
      'Home week',
      'Import',
      'Marker',
      'Own food',
      'Profile',
      'Recipe',
      'Sleep',
      'Temperature',
      'Weight',
    ]);
  });

  test('gives the local time and offset where a reading was taken', async () => {
    expect(findRow(await (await openPopulatedPhone()).exportCsv(), 'Blood pressure')).toMatchObject({
      Date: '2026-03-02',
      Time: '07:16:00',
      'UTC offset': 'UTC+05:30',
    });
  });

  test('uses the user’s units and names them in the header', async () => {
    const row = findRow(await (await openPopulatedPhone()).exportCsv('imperial'), 'Weight');
    expect(row['Weight (lb)']).toBe('179.6767');
  });

  test('names the unit of a goal', async () => {
    expect(findRow(await (await openPopulatedPhone()).exportCsv(), 'Goal').Details).toMatch(
      /target: 72;.*unit: kg/,
    );
  });

  test('omits a device’s consent code', async () => {
    expect(findRow(await (await openPopulatedPhone()).exportCsv(), 'Device user').Details).not.toContain(
      '4821',
    );
  });

  test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '\t=1+1'])('escapes the formula %j', async (formula) => {
    const cells = parseCsv(await (await openPopulatedPhone(formula)).exportCsv()).flatMap(Object.values);
    expect(cells).toContain(`'${formula}`);
    expect(cells.filter((cell) => /^\s*[=+\-@]/.test(cell))).toEqual([]);
  });

  test('is not shared when cancelled', async () => {
    const phone = await openPopulatedPhone();
    await phone.transfer.exportSamples({ signal: AbortSignal.abort() });
    expect(phone.ports.sharedPaths).toEqual([]);
  });
});

describe('records CSV round trip', () => {
  test.each(['=1+1', "'=1+1", '<b>', 'a, "b";\nc', 'café 🙂', "'); drop table measurements; --"])(
    'preserves the text %j',
    async (text) => {
      const target = await importIntoEmptyAccount(await (await openPopulatedPhone(text)).exportCsv());
      const { foodEntries, markers } = await target.listAllRecords();
      const [weighIn] = await target.listReadings('weight');
      expect([weighIn.note, foodEntries[0].name, markers[0].label]).toEqual([text, text, text]);
    },
  );

  describe.each(['metric', 'imperial'])('in %s units', (units) => {
    test.each(['systolic', 'weight', 'tempC'])('preserves %s readings', async (kind) => {
      const source = await openPopulatedPhone();
      const target = await importIntoEmptyAccount(await source.exportCsv(units));
      const [{ takenAt, utcOffsetMin, flags, values }] = await source.listReadings(kind);
      const expectedValues = Object.entries(values).map(([metric, value]) => [
        metric,
        expect.closeTo(value, 3),
      ]);
      const [reading] = await target.listReadings(kind);
      expect([reading.takenAt, reading.utcOffsetMin, reading.flags]).toEqual([takenAt, utcOffsetMin, flags]);
      expect(reading.values).toEqual(Object.fromEntries(expectedValues));
    });

    test('adds nothing to the account that exported it', async () => {
      const phone = await openPopulatedPhone();
      const { stats } = await phone.previewImport(createTextFile(await phone.exportCsv(units)));
      expect(stats.counts.filter(({ added }) => added > 0)).toEqual([]);
    });
  });

  test.each([
    ['sleepNights', ['date', 'startAt', 'endAt', 'utcOffsetMin', 'asleepMin', 'inBedMin', 'awakenings']],
    ['foodEntries', ['loggedAt', 'utcOffsetMin', 'meal', 'name', 'grams', 'kcal', 'proteinG', 'sodiumMg']],
    [
      'activitySessions',
      ['kind', 'startAt', 'endAt', 'utcOffsetMin', 'durationS', 'distanceM', 'kcal', 'avgHr'],
    ],
  ])('preserves %s', async (entityName, fields) => {
    const source = await openPopulatedPhone();
    const target = await importIntoEmptyAccount(await source.exportCsv());
    const selectFields = async (phone) =>
      (await phone.listAllRecords())[entityName].map((record) => fields.map((field) => record[field]));
    expect(await selectFields(target)).toEqual(await selectFields(source));
  });
});

describe('samples CSV', () => {
  async function exportSamples(phone) {
    await phone.transfer.exportSamples();
    return phone.readSharedFile();
  }

  test('has a row for each sample', async () => {
    expect(parseCsv(await exportSamples(await openPopulatedPhone()))).toMatchObject([
      { Date: '2026-03-02', Time: '07:16:00', 'UTC offset': 'UTC+05:30', 'Heart rate (bpm)': '71' },
      { Date: '2026-03-02', Time: '07:16:00', 'UTC offset': 'UTC+05:30', Steps: '96' },
    ]);
  });

  test('survives a round trip', async () => {
    const expectedCsv = await exportSamples(await openPopulatedPhone());
    const target = await importIntoEmptyAccount(expectedCsv);
    expect(await target.store.count(sampleChunks)).toBe(2);
    expect(await exportSamples(target)).toBe(expectedCsv);
  });
});

describe('GPX', () => {
  async function exportRoute() {
    const phone = await openPopulatedPhone();
    await phone.transfer.shareRoute('run');
    return phone.readSharedFile();
  }

  test('gives each point its position and UTC time', async () => {
    expect(await exportRoute()).toContain(
      '<trkpt lat="51.510000" lon="-0.120000"><time>2026-03-02T02:56:00.000Z</time></trkpt>',
    );
  });

  test('starts a new segment after a pause', async () => {
    const segments = (await exportRoute()).split('<trkseg>').slice(1);
    expect(segments.map((segment) => segment.match(/<trkpt/g).length)).toEqual([2, 2]);
  });
});
