import { goals } from '@health/domain/goals/goal';
import { measurements } from '@health/domain/readings/measurement';
import { toMeasurements } from '@health/domain/readings/reading';
import { HOUR_MS } from '@health/domain/time/durations';
import { describe, expect, test } from 'vitest';
import { testPorts } from '../../../../../test/support/testPhone';
import { createTextFile, openFixture, openTransferPhone } from '../../../../../test/support/transferPhone';
import { saveEveryEntity } from '../../../../../test/support/transferRecords';
import { syncQueue } from '../../data/store/systemTables';

async function openPopulatedPhone() {
  const phone = await openTransferPhone();
  await saveEveryEntity(phone.store, '=1+1 <b> "é"\n\u2028🙂');
  return phone;
}

async function restoreIntoEmptyAccount(backup) {
  const phone = await openTransferPhone(testPorts('2026-07-01T09:00:00Z', 'Pacific/Auckland'));
  await phone.restoreBackup(createTextFile(backup));
  return phone;
}

describe('restoring into an empty account', () => {
  test('the test data covers every entity', async () => {
    const records = await (await openPopulatedPhone()).listAllRecords();
    expect(Object.keys(records).filter((entityName) => records[entityName].length === 0)).toEqual([]);
  });

  test('reproduces every record unchanged', async () => {
    const source = await openPopulatedPhone();
    const target = await restoreIntoEmptyAccount(await source.createBackup());
    expect(await target.listAllRecords()).toEqual(await source.listAllRecords());
  });

  test('queues every record for sync', async () => {
    const target = await restoreIntoEmptyAccount(await (await openPopulatedPhone()).createBackup());
    expect(await target.store.count(syncQueue)).toBe(
      Object.values(await target.listAllRecords()).flat().length,
    );
  });

  test('preserves fields written by a newer app version', async () => {
    const source = await openPopulatedPhone();
    const goal = { ...(await source.store.get(goals, 'goal')), futureField: [1, 2] };
    await source.store.write((transaction) => transaction.save(goals, [goal]));
    const target = await restoreIntoEmptyAccount(await source.createBackup());
    expect(await target.store.get(goals, 'goal')).toEqual(goal);
  });

  test('skips and counts an unreadable record instead of rejecting the backup', async () => {
    const source = await openPopulatedPhone();
    const goal = await source.store.get(goals, 'goal');
    await source.store.write((transaction) =>
      transaction.save(goals, [{ ...goal, id: 'new', metric: 'glucose' }]),
    );
    const target = await openTransferPhone();
    const preview = await target.transfer.previewRestore(createTextFile(await source.createBackup()));
    await target.transfer.confirmRestore(preview.value);
    expect(preview.value.invalidCount).toBe(1);
    expect(await target.store.list(goals)).toEqual([goal]);
  });

  test('keeps a deleted reading deleted when the device resends it', async () => {
    const source = await openPopulatedPhone();
    const [reading] = await source.listReadings('systolic');
    await source.readings.remove(reading);
    const target = await restoreIntoEmptyAccount(await source.createBackup());
    await target.store.write((transaction) => transaction.saveIfNew(measurements, reading.parts));
    expect(await target.listReadings('systolic')).toEqual([]);
  });

  test('keeps an import undoable', async () => {
    const source = await openTransferPhone();
    const { id } = await source.importFile(openFixture('imports/withings-weight-kg.csv'));
    const target = await restoreIntoEmptyAccount(await source.createBackup());
    expect(await target.listReadings('weight')).toHaveLength(6);
    await target.transfer.undoImport(id);
    expect(await target.listReadings('weight')).toEqual([]);
  });

  test('counts and restores 100 readings saved just before the backup', async () => {
    const source = await openTransferPhone();
    const records = Array.from({ length: 100 }, (_, index) =>
      toMeasurements(
        `reading-${index}`,
        { systolic: 120, diastolic: 80 },
        { takenAt: Date.UTC(2026, 0, 1) + index * HOUR_MS, utcOffsetMin: 0, source: 'manual' },
      ),
    );
    await source.store.write((transaction) => transaction.save(measurements, records.flat()));
    const target = await openTransferPhone();
    const preview = await target.transfer.previewRestore(createTextFile(await source.createBackup()));
    await target.transfer.confirmRestore(preview.value);
    expect(preview.value.counts.measurements).toBe(100);
    expect(await target.listReadings('systolic')).toHaveLength(100);
  });

  test('completes at the next start after a shutdown', async () => {
    const source = await openPopulatedPhone();
    const corePorts = testPorts();
    const target = await openTransferPhone(corePorts);
    const preview = await target.transfer.previewRestore(createTextFile(await source.createBackup()));
    let closed;
    await target.transfer.confirmRestore(preview.value, { onProgress: () => (closed ??= target.close()) });
    await closed;

    const restartedPhone = await openTransferPhone(corePorts);
    await expect
      .poll(restartedPhone.listAllRecords, { timeout: 60_000 })
      .toEqual(await source.listAllRecords());
  });
});

describe('restoring into the original account', () => {
  test('keeps an edit made after the backup', async () => {
    const phone = await openPopulatedPhone();
    const backup = await phone.createBackup();
    const editedGoal = { ...(await phone.store.get(goals, 'goal')), target: 75 };
    await phone.store.write((transaction) => transaction.save(goals, [editedGoal]));
    await phone.restoreBackup(createTextFile(backup));
    expect(await phone.store.get(goals, 'goal')).toEqual(editedGoal);
  });

  test('reports a record deleted after the backup', async () => {
    const phone = await openPopulatedPhone();
    const backup = await phone.createBackup();
    await phone.store.write((transaction) => transaction.remove(goals, ['goal']));
    expect(await phone.restoreBackup(createTextFile(backup))).toMatchObject({ deleted: 1 });
  });
});

test.each([
  ['a truncated backup', (text) => text.slice(0, text.length / 2), 'incomplete'],
  ['a backup without its last line', (text) => text.replace(/.*\n$/, ''), 'incomplete'],
  ['an edited backup', (text) => text.replace('"value":137', '"value":127'), 'has been changed'],
  ['a backup in a newer format', (text) => text.replace('"version":1', '"version":2'), 'newer version'],
  ['a CSV file', () => 'Date,kg\n2024-01-31,80', 'not a backup'],
  ['an empty file', () => '', 'not a backup'],
])('%s is rejected and changes nothing', async (_, transform, expectedMessage) => {
  const backup = await (await openPopulatedPhone()).createBackup();
  const target = await openTransferPhone();
  const expectedRecords = await target.listAllRecords();
  await expect(target.restoreBackup(createTextFile(transform(backup)))).rejects.toThrow(expectedMessage);
  expect(await target.listAllRecords()).toEqual(expectedRecords);
});

test('a backup with CRLF line endings and a byte-order mark is restored', async () => {
  const source = await openPopulatedPhone();
  const target = await restoreIntoEmptyAccount(
    `\ufeff${(await source.createBackup()).replaceAll('\n', '\r\n')}`,
  );
  expect(await target.listAllRecords()).toEqual(await source.listAllRecords());
});

test('the importer redirects a backup to the restore screen', async () => {
  const phone = await openTransferPhone();
  await expect(phone.previewImport(createTextFile(await phone.createBackup()))).rejects.toThrow(
    'Restore a backup',
  );
});

// Users keep their backups for years. If this fails, make the reader accept the fixture; do not edit the fixture.
describe('the stored version 1 backup', () => {
  async function restoreFixture() {
    const phone = await openTransferPhone(testPorts('2027-01-01T09:00:00Z', 'Pacific/Auckland'));
    return { phone, counts: await phone.restoreBackup(openFixture('backup/version-1.jsonl')) };
  }

  test('restores every record', async () => {
    const { counts } = await restoreFixture();
    expect(counts.added).toBe(26);
  });

  test('restores the stored values', async () => {
    const { phone } = await restoreFixture();
    expect(await phone.listAllRecords()).toMatchObject({
      profiles: [{ birthDate: '1980-01-01' }],
      goals: [{ metric: 'weight', target: 72 }],
    });
  });
});
