import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { FileChooser } from '@playwright/test';
import { expect } from '../support/journey';
import type { Phone } from '../support/phone';

type PickedFiles = Parameters<FileChooser['setFiles']>[0];

export const getFixturePath = (path: string) => join(__dirname, '../../fixtures', path);

export const createTextFile = (name: string, text: string) => ({
  name,
  mimeType: 'text/plain',
  buffer: Buffer.from(text),
});

async function pickFiles(phone: Phone, buttonName: string, files: PickedFiles) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(buttonName);
  await (await chooser).setFiles(files);
}

export async function openImportScreen(phone: Phone) {
  await phone.openSettings();
  await phone.tap(/^Import from another app/);
}

/** Starts on the Import screen. */
export const previewImport = (phone: Phone, files: PickedFiles) => pickFiles(phone, 'Choose files', files);

export async function previewRestore(phone: Phone, file: PickedFiles) {
  await phone.openSettings();
  await phone.tap(/^Restore a backup/);
  await pickFiles(phone, 'Choose backup', file);
}

/** Starts on the restore preview and ends on the Dashboard. */
export async function confirmRestore(phone: Phone) {
  await phone.tap('Restore');
  await expect(phone.text('Backup restored')).toBeVisible();
  await phone.tap('Go to dashboard');
}

/** Taps a button that opens the share sheet, and returns the shared file. */
export async function shareFile(phone: Phone, buttonName: string | RegExp) {
  const downloadEvent = phone.page.waitForEvent('download');
  await phone.tap(buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), 'utf8') };
}
