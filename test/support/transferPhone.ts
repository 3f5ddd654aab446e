import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createNodeTransferPorts, openSourceFile } from '@health/dev/transfer/nodeFiles';
import { unwrapResult } from '@health/dev/transfer/unwrapResult';
import { entities } from '@health/domain/entities/registry';
import type { ReadingKind } from '@health/domain/readings/readingKind';
import { ALL_DAYS } from '@health/domain/time/localDay';
import { displayUnitsFor } from '@health/domain/units/displayUnits';
import { NO_CHOICES } from '@health/files/import/report';
import { createMemoryFile, type SourceFile } from '@health/files/source/sourceFile';
import { listReadings } from '@health/mobile/src/data/readings/readingQueries';
import type { CorePorts } from '@health/mobile/src/services/account/corePorts';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { startReadings } from '@health/mobile/src/services/readings/startReadings';
import type { ImportRequest } from '@health/mobile/src/services/transfer/previewImport';
import { startTransfer } from '@health/mobile/src/services/transfer/startTransfer';
import { keepRollupsCurrent } from '@health/mobile/src/services/wearables/keepRollupsCurrent';
import { Q } from '@nozbe/watermelondb';
import { onTestFinished } from 'vitest';
import { adultAnswers, openTestContext, testPorts } from './testPhone';

export const createTextFile = (text: string, name = 'table.csv') =>
  createMemoryFile(name, new TextEncoder().encode(text));

export const openFixture = (path: string, name?: string) =>
  openSourceFile(join(__dirname, '../fixtures', path), name);

/** An onboarded account with the transfer service. Passing the same `corePorts` again restarts the app. */
export async function openTransferPhone(corePorts: CorePorts = testPorts()) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'health-exports-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  const context = await openTestContext({ ...corePorts, ...createNodeTransferPorts(outputDirectory) });
  const { store, ports } = context;
  keepRollupsCurrent(context);
  await startProfile(context).create(adultAnswers);
  const transfer = startTransfer(context);

  const readSharedFile = () => readFileSync(ports.sharedPaths.at(-1) ?? '', 'utf8');

  const previewImport = async (file: SourceFile, overrides?: Partial<ImportRequest>) =>
    unwrapResult(await transfer.previewImport({ files: [file], ...NO_CHOICES, ...overrides }));

  return {
    ...context,
    transfer,
    readings: startReadings(context),
    readSharedFile,
    previewImport,
    listReadings: (kind: ReadingKind) => listReadings(store, kind, ALL_DAYS),
    async importFile(file: SourceFile, overrides?: Partial<ImportRequest>) {
      return unwrapResult(await transfer.confirmImport(await previewImport(file, overrides)));
    },
    async exportCsv(units: 'metric' | 'imperial' = 'metric') {
      unwrapResult(await transfer.exportRecords(displayUnitsFor({ units }, ports.unitConverter)));
      return readSharedFile();
    },
    async createBackup() {
      unwrapResult(await transfer.backUp());
      return readSharedFile();
    },
    async restoreBackup(file: SourceFile) {
      return unwrapResult(await transfer.confirmRestore(unwrapResult(await transfer.previewRestore(file))));
    },
    /** Every live record, keyed by entity name and sorted by id. */
    async listAllRecords() {
      const entries = entities.map(
        async (entity) => [entity.name, await store.list(entity, Q.sortBy('id'))] as const,
      );
      return Object.fromEntries(await Promise.all(entries));
    },
  };
}
