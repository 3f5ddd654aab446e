import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { entities } from '@health/domain/entities/registry';
import { dayTaken, measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { addDays, ALL_DAYS } from '@health/domain/time/localDay';
import { pastImports } from '@health/domain/transfer/pastImport';
import { NO_CHOICES } from '@health/files/import/report';
import { createMemoryFile } from '@health/files/source/sourceFile';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { testPorts } from '../../../../../test/support/testPhone';
import { createTextFile, openFixture, openTransferPhone } from '../../../../../test/support/transferPhone';
import { listRollups } from '../../data/rollups/rollupQueries';
import { syncQueue } from '../../data/store/systemTables';
import { stagedFindings, stagedPages } from '../../data/transfer/tables';

const manifest = JSON.parse(
  readFileSync(join(__dirname, '../../../../../test/fixtures/imports/manifest.json'), 'utf8'),
);

const withingsWeights = openFixture('imports/withings-weight-kg.csv');

// Two years of rows are committed in several transactions.
const LONG_FILE_ROW_COUNT = 730;
const longFileRows = Array.from({ length: LONG_FILE_ROW_COUNT }, (_, i) => `${addDays('2020-01-01', i)},80`);
const longFile = createTextFile(['Date,Weight (kg)', ...longFileRows].join('\n'));

/** Runs `callback` once, after the first transaction that stores measurements. */
function onFirstCommit(store, callback) {
  const unsubscribe = store.subscribe((changedTables) => {
    if (!changedTables.has(measurements.name)) return;
    unsubscribe();
    callback();
  });
}

const saveCuffReading = (store, time, values) =>
  store.write((transaction) =>
    transaction.saveIfNew(
      measurements,
      toMeasurements(`cuff-${Date.parse(time)}`, values, {
        takenAt: Date.parse(time),
        utcOffsetMin: 0,
        source: 'device',
      }),
    ),
  );

describe.each(manifest)('$file', ({ file, answers }) => {
  const source = openFixture(`imports/${file}`, answers.originalFileName);
  const answersByTopic = { ...answers, height: answers.personHeightCm?.toString() };

  async function importWithAnswers(phone) {
    const { report } = await phone.previewImport(source);
    const answerEntries = report.openQuestions.map(({ id, topic }) => [id, answersByTopic[topic]]);
    return phone.importFile(source, { answers: Object.fromEntries(answerEntries) });
  }

  test('stores records that pass the schemas the server enforces', async () => {
    const phone = await openTransferPhone();
    const { recordCount } = await importWithAnswers(phone);
    const records = await phone.listAllRecords();
    expect(recordCount).toBeGreaterThan(0);
    for (const { name, schema } of entities)
      expect(records[name].filter((record) => !schema.isValidSync(record, { strict: true }))).toEqual([]);
  });

  test('adds nothing when imported twice', async () => {
    const phone = await openTransferPhone();
    await importWithAnswers(phone);
    const expectedRecords = await phone.listAllRecords();
    await importWithAnswers(phone);
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });
});

describe('preview', () => {
  test('stores no record', async () => {
    const phone = await openTransferPhone();
    const expectedRecords = await phone.listAllRecords();
    await phone.previewImport(withingsWeights);
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });

  test('gives the date range', async () => {
    const phone = await openTransferPhone();
    const { stats } = await phone.previewImport(longFile);
    expect(stats.range).toEqual({ from: '2020-01-01', until: '2021-12-31' });
  });

  test('gives the newest reading of each kind', async () => {
    const phone = await openTransferPhone();
    const { stats } = await phone.previewImport(withingsWeights);
    expect(stats.newestReadings.get('weight').values.weight).toBe(84.3);
  });

  test('counts exactly the pressures and weights that are then stored', async () => {
    const phone = await openTransferPhone();
    const preview = await phone.previewImport(openFixture('imports/bpmonitor-fl-v1-8.csv'));
    await phone.transfer.confirmImport(preview);
    expect(preview.stats.counts).toMatchObject([
      { category: 'systolic', added: 3 },
      { category: 'weight', added: 1 },
    ]);
    expect(await phone.listReadings('systolic')).toHaveLength(3);
    expect(await phone.listReadings('weight')).toMatchObject([{ values: { weight: 88.4 } }]);
  });

  test('reports a row with no values', async () => {
    const phone = await openTransferPhone();
    const { report } = await phone.previewImport(openFixture('imports/bpmonitor-fl-v1-8.csv'));
    expect([...report.skipped.values()]).toMatchObject([{ reason: 'No values', rows: [2] }]);
  });

  test('stages nothing while a question is unanswered', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(createTextFile('Date,Weight\n2024-02-20,148.6'));
    expect(await phone.listReadings('weight')).toEqual([]);
  });

  test('cannot be confirmed after a newer preview', async () => {
    const phone = await openTransferPhone();
    const stalePreview = await phone.previewImport(withingsWeights);
    await phone.previewImport(longFile);
    expect((await phone.transfer.confirmImport(stalePreview)).failure.message).toMatch('out of date');
  });

  test('leaves no staged rows after it is discarded', async () => {
    const phone = await openTransferPhone();
    await phone.previewImport(longFile);
    await phone.transfer.discard();
    expect([await phone.store.count(stagedPages), await phone.store.count(stagedFindings)]).toEqual([0, 0]);
  });
});

describe('stored values', () => {
  test('an unedited Withings export gives six weights with fat as a percentage', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(withingsWeights);
    const weights = await phone.listReadings('weight');
    expect(weights).toHaveLength(6);
    expect(weights.at(-1).values).toMatchObject({ weight: 84.3, bodyFatPct: expect.closeTo(25.0, 1) });
  });

  test('Fitbit pounds are converted to kilograms', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(openFixture('imports/fitbit-weight.json'));
    const [oldest] = await phone.listReadings('weight');
    expect([dayTaken(oldest), oldest.values.weight]).toEqual(['2016-03-04', expect.closeTo(80.01, 2)]);
  });

  test.each(['America/New_York', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
    'a date with no time keeps its day in %s',
    async (timeZone) => {
      const phone = await openTransferPhone(testPorts('2026-09-01T09:00:00Z', timeZone));
      await phone.importFile(createTextFile('Date,Weight (kg)\n2026-08-26,80'));
      expect((await phone.listReadings('weight')).map(dayTaken)).toEqual(['2026-08-26']);
    },
  );

  test('a time with no offset uses the chosen home zone', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(createTextFile('Date,kg\n2024-02-20 07:00,80'), { homeZone: 'Asia/Tokyo' });
    expect(await phone.listReadings('weight')).toMatchObject([
      { takenAt: Date.parse('2024-02-20T07:00+09:00'), utcOffsetMin: 540 },
    ]);
  });

  test('a row with no date is reported and the other nine are stored', async () => {
    const phone = await openTransferPhone();
    const rows = longFileRows.slice(0, 10).with(3, ',80');
    const preview = await phone.previewImport(createTextFile(['Date,kg', ...rows].join('\n')));
    await phone.transfer.confirmImport(preview);
    // Row numbers match a spreadsheet's, where the header is row 1.
    expect([...preview.report.skipped.values()]).toMatchObject([{ reason: 'No date', rows: [5] }]);
    expect(await phone.listReadings('weight')).toHaveLength(9);
  });

  test('steps that a phone and a watch both counted are not summed', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(openFixture('imports/apple-health-export.xml'));
    await phone.derivations.settle();
    expect(await listRollups(phone.store, 'steps', 'day', ALL_DAYS)).toMatchObject([{ last: 1064 }]);
  });

  test('every imported record is queued for sync', async () => {
    const phone = await openTransferPhone();
    const initialQueueLength = await phone.store.count(syncQueue);
    await phone.importFile(withingsWeights);
    const storedCount = (await phone.store.count(measurements)) + (await phone.store.count(pastImports));
    expect(await phone.store.count(syncQueue)).toBe(initialQueueLength + storedCount);
  });
});

describe('a home-made spreadsheet', () => {
  const spreadsheet = createTextFile('Date;Time;Sys;Dia;Pul;kg\n20.02.2024;14:20;138;82;61;81,5');

  test('is imported with the proposed columns', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(spreadsheet);
    expect((await phone.listReadings('systolic'))[0].values).toEqual({
      systolic: 138,
      diastolic: 82,
      pulse: 61,
    });
    expect((await phone.listReadings('weight'))[0].values).toEqual({ weight: 81.5 });
  });

  test('is imported with a reassigned column', async () => {
    const phone = await openTransferPhone();
    const [table] = (await phone.previewImport(spreadsheet)).report.tables.values();
    const pulseColumn = table.columns.find(({ heading }) => heading === 'Pul');
    await phone.importFile(spreadsheet, { roles: { [pulseColumn.id]: 'ignored' } });
    expect((await phone.listReadings('systolic'))[0].values).toEqual({ systolic: 138, diastolic: 82 });
  });
});

describe('duplicates', () => {
  const omronReport = createTextFile('Date,Time,Systolic,Diastolic\nFeb 11 2024,07:16,137,87');

  test('a cuff that resends an imported reading does not double it', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(omronReport);
    await saveCuffReading(phone.store, '2024-02-11T07:16:42Z', { systolic: 137, diastolic: 87 });
    await saveCuffReading(phone.store, '2024-02-11T07:16:05Z', { systolic: 141, diastolic: 89 });
    expect((await phone.listReadings('systolic')).map(({ values }) => values.systolic)).toEqual([141, 137]);
  });

  test('a reading that the cuff already sent is counted as a duplicate', async () => {
    const phone = await openTransferPhone();
    await saveCuffReading(phone.store, '2024-02-11T07:16:42Z', { systolic: 137, diastolic: 87 });
    expect((await phone.previewImport(omronReport)).stats.counts).toMatchObject([
      { added: 0, duplicates: 1 },
    ]);
  });

  test('overlapping files in one import store each reading once', async () => {
    const phone = await openTransferPhone();
    const fullReport = openFixture('imports/omron-bp-en-report.csv');
    await phone.importFile(omronReport, { files: [omronReport, fullReport] });
    expect(await phone.listReadings('systolic')).toHaveLength(6);
  });

  test('a file imported again in another home zone adds nothing', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(withingsWeights);
    expect((await phone.importFile(withingsWeights, { homeZone: 'Asia/Tokyo' })).recordCount).toBe(0);
  });
});

describe('atomicity', () => {
  test('cancelling a preview returns a cancelled result', async () => {
    const phone = await openTransferPhone();
    const request = { files: [longFile], ...NO_CHOICES };
    const result = await phone.transfer.previewImport(request, { signal: AbortSignal.abort() });
    expect(result.failure).toEqual({ cause: 'cancelled' });
  });

  test('cancelling after the first commit rolls the import back', async () => {
    const phone = await openTransferPhone();
    const expectedRecords = await phone.listAllRecords();
    const controller = new AbortController();
    onFirstCommit(phone.store, () => controller.abort());
    await phone.transfer.confirmImport(await phone.previewImport(longFile), { signal: controller.signal });
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });

  test('a failed write rolls the import back', async () => {
    const phone = await openTransferPhone();
    const expectedRecords = await phone.listAllRecords();
    const connection = await phone.ports.databases.open(`account-${phone.uid}.db`);
    await connection.exec(`create trigger disk_full before insert on measurements when new.day = '2021-06-01'
      begin select raise(abort, 'database or disk is full'); end`);
    await connection.close();
    await expect(phone.importFile(longFile)).rejects.toThrow('disk is full');
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });

  test('an import interrupted by a shutdown completes at the next start', async () => {
    const corePorts = testPorts();
    const phone = await openTransferPhone(corePorts);
    const closed = new Promise((resolve) => onFirstCommit(phone.store, () => resolve(phone.close())));
    const result = await phone.transfer.confirmImport(await phone.previewImport(longFile));
    await closed;
    expect(result.ok).toBe(false);

    const restartedPhone = await openTransferPhone(corePorts);
    await expect
      .poll(() => restartedPhone.store.count(measurements), { timeout: 60_000 })
      .toBe(LONG_FILE_ROW_COUNT);
  });

  test('a corrupt file in an archive rejects the whole archive', async () => {
    const phone = await openTransferPhone();
    const archive = zipSync({
      'a.csv': strToU8('Date,kg\n2024-01-31,80'),
      'export.xml': strToU8('<HealthData>'),
    });
    await expect(phone.importFile(createMemoryFile('export.zip', archive))).rejects.toThrow('cut short');
    expect(await phone.store.count(measurements)).toBe(0);
  });

  test('a file over the size limit is rejected without being read', async () => {
    const phone = await openTransferPhone();
    const oversizedFile = { name: 'export.xml', size: 2 ** 35, read: () => expect.unreachable() };
    await expect(phone.previewImport(oversizedFile)).rejects.toThrow('larger than 16 GB');
  });
});

describe('undo', () => {
  test.each([
    'withings-weight-kg.csv',
    'withings-sleep.csv',
    'cronometer-servings.csv',
    'apple-health-export.xml',
  ])('removes every record of %s', async (file) => {
    const phone = await openTransferPhone();
    const expectedRecords = await phone.listAllRecords();
    await phone.transfer.undoImport((await phone.importFile(openFixture(`imports/${file}`))).id);
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });

  test('keeps the records of other imports and of devices', async () => {
    const phone = await openTransferPhone();
    await phone.importFile(withingsWeights);
    await saveCuffReading(phone.store, '2024-02-11T07:16:42Z', { systolic: 137, diastolic: 87 });
    const expectedRecords = await phone.listAllRecords();
    await phone.transfer.undoImport(
      (await phone.importFile(openFixture('imports/omron-bp-en-report.csv'))).id,
    );
    expect(await phone.listAllRecords()).toEqual(expectedRecords);
  });

  test('allows the same file to be imported again', async () => {
    const phone = await openTransferPhone();
    await phone.transfer.undoImport((await phone.importFile(withingsWeights)).id);
    await phone.importFile(withingsWeights);
    expect(await phone.listReadings('weight')).toHaveLength(6);
  });
});

describe('a running job', () => {
  test('reports each stage in order', async () => {
    const phone = await openTransferPhone();
    const stages = new Set();
    const jobOptions = { onProgress: ({ stage }) => stages.add(stage) };
    const preview = await phone.transfer.previewImport({ files: [longFile], ...NO_CHOICES }, jobOptions);
    await phone.transfer.confirmImport(preview.value, jobOptions);
    expect([...stages]).toEqual(['reading', 'comparing', 'importing']);
  });

  test('holds a wake lock until it ends', async () => {
    const { transfer, ports } = await openTransferPhone();
    const lockCounts = new Set();
    const onProgress = () => lockCounts.add(ports.wakeLocks.size);
    await transfer.previewImport({ files: [longFile], ...NO_CHOICES }, { onProgress });
    expect([...lockCounts, ports.wakeLocks.size]).toEqual([1, 0]);
  });
});
