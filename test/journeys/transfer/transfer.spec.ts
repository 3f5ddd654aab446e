import { expect, test } from '../support/journey';
import { onServer } from '../sync/steps';
import {
  confirmRestore,
  createTextFile,
  getFixturePath,
  openImportScreen,
  previewImport,
  previewRestore,
  shareFile,
} from './steps';

test('an import is undone and then imported again', async ({ phone }) => {
  const withingsExport = getFixturePath('imports/withings-weight-kg.csv');
  const server = await onServer(await phone.startAsNewUser());
  const countServerWeights = async () =>
    (await server.list('measurements')).filter(({ type }) => type === 'weight').length;

  await openImportScreen(phone);
  await previewImport(phone, withingsExport);
  await phone.tap('Import 6 entries');
  await expect(phone.text('6 entries imported')).toBeVisible();
  await expect.poll(countServerWeights).toBe(6);

  await phone.tap('Undo');
  await phone.tap('Undo import');
  await expect(phone.text('Import undone')).toBeVisible();
  await expect.poll(countServerWeights).toBe(0);

  await previewImport(phone, withingsExport);
  await phone.tap('Import 6 entries');
  await phone.tap('Go to dashboard');
  await expect(phone.button(/^Weight, 84\.3 kg/)).toBeVisible();
  await expect.poll(countServerWeights).toBe(6);
});

test('an unknown column is assigned and its unit is asked for before importing', async ({ phone }) => {
  await phone.startAsNewUser();
  await openImportScreen(phone);
  await previewImport(phone, createTextFile('diary.csv', 'Date,Bathroom\n2024-02-20,148.6'));
  await expect(phone.text('Nothing found yet')).toBeVisible();

  await phone.tap(/^diary\.csv/);
  await phone.tap(/^Bathroom/);
  await phone.choose('Weight');
  await phone.tap('Done');
  await expect(phone.button('Answer to continue')).toBeDisabled();

  await phone.choose('Pounds');
  await phone.tap('Import 1 entry');
  await phone.tap('Go to dashboard');
  await expect(phone.button(/^Weight, 67\.4 kg/)).toBeVisible();
});

test('a backup restores into a new account on another phone', async ({ phone, newPhone }) => {
  await phone.startAsNewUser();
  await phone.addReading('Blood pressure', { Systolic: 135, Diastolic: 85, Note: '=1+1 <b>' });
  await phone.openSettings();
  const backup = await shareFile(phone, /^Make a backup/);

  const secondPhone = await newPhone();
  await secondPhone.startAsNewUser();
  await previewRestore(secondPhone, createTextFile(backup.name, backup.text));
  await confirmRestore(secondPhone);
  await secondPhone.tap(/^Blood pressure, 135\/85 mmHg/);
  await expect(secondPhone.text('=1+1 <b>')).toBeVisible();
});

test('the CSV export from Settings contains a typed reading', async ({ phone }) => {
  await phone.startAsNewUser();
  await phone.addReading('Weight', { Weight: 82.4 });
  await phone.openSettings();
  const { name, text } = await shareFile(phone, /^Export as CSV/);
  expect(name).toMatch(/^health-records-[\d-]+\.csv$/);
  expect(text).toMatch(/^Weight,[\d-]+,[\d:]+,UTC\+0[01]:00,+82\.4,/m);
});

test('a route is exported as GPX from Activity Detail', async ({ phone }) => {
  await phone.startAsNewUser();
  await previewRestore(phone, getFixturePath('backup/version-1.jsonl'));
  await confirmRestore(phone);
  await phone.openTab('Activities');
  await phone.tap(/^Run\b/);
  const { name, text } = await shareFile(phone, 'Export route as GPX');
  expect(name).toBe('run-2026-03-02.gpx');
  expect(text.match(/<trkpt /g)).toHaveLength(4);
});
