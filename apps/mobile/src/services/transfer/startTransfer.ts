import { activitySessions, dayStarted } from '@health/domain/activities/activitySession';
import { currentDay } from '@health/domain/time/localDay';
import { currentMoment } from '@health/domain/time/moment';
import type { PastImport } from '@health/domain/transfer/pastImport';
import type { DisplayUnits } from '@health/domain/units/displayUnits';
import { generateBackupLines } from '@health/files/backup/backupFormat';
import { toGpx } from '@health/files/export/gpx';
import { UserFacingError } from '@health/files/source/errors';
import type { SourceFile } from '@health/files/source/sourceFile';
import { listFixes } from '../../data/activities/sessionQueries';
import { getPullFraction } from '../../data/sync/syncQueries';
import type { AccountContext } from '../account/context';
import { generateBackupPages, previewRestore, type RestorePreview } from './backups';
import {
  clearStagingTables,
  resumeInterruptedJob,
  type CommitCounts,
  commitImport,
  commitRestore,
  undoImport,
} from './commitStaged';
import { generateRecordLines, generateSampleLines } from './csvExports';
import {
  AccountClosingError,
  type Jobs,
  type JobResult,
  type YieldProgress,
  startJobs,
  type JobOptions,
} from './jobs';
import type { OutgoingFile, TransferPorts } from './ports';
import { type ImportPreview, type ImportRequest, previewImport } from './previewImport';

/** Only the latest preview can be confirmed, and only once. */
export interface TransferService {
  previewImport(request: ImportRequest, jobOptions?: JobOptions): JobResult<ImportPreview>;
  confirmImport(preview: ImportPreview, jobOptions?: JobOptions): JobResult<PastImport>;
  undoImport(importId: string, jobOptions?: JobOptions): JobResult<void>;
  previewRestore(file: SourceFile, jobOptions?: JobOptions): JobResult<RestorePreview>;
  confirmRestore(preview: RestorePreview, jobOptions?: JobOptions): JobResult<CommitCounts>;
  /** Deletes the staged preview and the cached copies of its files. */
  discard(): JobResult<void>;
  exportRecords(units: DisplayUnits, jobOptions?: JobOptions): JobResult<void>;
  exportSamples(jobOptions?: JobOptions): JobResult<void>;
  backUp(jobOptions?: JobOptions): JobResult<void>;
  shareRoute(sessionId: string): Promise<void>;
}

export function startTransfer(context: AccountContext<TransferPorts>): TransferService {
  const { store, ports } = context;
  const { clock, fileExchange } = ports;
  const jobs = startJobs(ports);
  let stagedId: string | undefined;

  const runJob: Jobs['run'] = (jobOptions, job) =>
    jobs.run(jobOptions, async (yieldProgress) => {
      await resumeInterruptedJob(store, yieldProgress);
      return job(yieldProgress);
    });

  /** During the initial pull, an export would be incomplete and an import would miss duplicates. */
  async function requireCompleteHistory(): Promise<void> {
    if ((await getPullFraction(store)) !== undefined)
      throw new UserFacingError(
        'Your history is still arriving on this phone. Try again once it has synced.',
      );
  }

  async function clearPreview(): Promise<void> {
    stagedId = undefined;
    await clearStagingTables(store);
  }

  function removeCachedFiles(): void {
    fileExchange.removePickedFiles();
    fileExchange.removeSharedFiles();
  }

  const stagePreview = <Preview extends { id: string }>(
    jobOptions: JobOptions,
    job: (yieldProgress: YieldProgress) => Promise<Preview>,
  ): JobResult<Preview> =>
    runJob(jobOptions, async (yieldProgress) => {
      await clearPreview();
      await requireCompleteHistory();
      const preview = await job(yieldProgress);
      stagedId = preview.id;
      return preview;
    });

  const confirmPreview = <Value>(
    id: string,
    jobOptions: JobOptions,
    job: (yieldProgress: YieldProgress) => Promise<Value>,
  ): JobResult<Value> =>
    runJob(jobOptions, (yieldProgress) => {
      if (id !== stagedId) throw new UserFacingError('This preview is out of date. Choose the file again.');
      stagedId = undefined;
      return job(yieldProgress);
    });

  const shareExport = (
    name: string,
    jobOptions: JobOptions,
    generateText: (yieldProgress: YieldProgress) => OutgoingFile['text'],
  ): JobResult<void> =>
    runJob(jobOptions, async (yieldProgress) => {
      await requireCompleteHistory();
      await yieldProgress('writing', 0);
      await fileExchange.share({
        name: name.replace('.', `-${currentDay(clock)}.`),
        mimeType: name.endsWith('.csv') ? 'text/csv' : 'application/octet-stream',
        text: generateText(yieldProgress),
      });
    });

  const discard = (): JobResult<void> =>
    runJob({}, () => clearPreview().then(fileExchange.removePickedFiles));

  runJob({}, async () => {
    await clearPreview();
    removeCachedFiles();
  }).catch(ports.reportError);
  context.onClose(() => jobs.stop().then(removeCachedFiles));

  return {
    discard,
    previewImport: (request, jobOptions = {}) =>
      stagePreview(jobOptions, (yieldProgress) => previewImport(context, request, yieldProgress)),
    confirmImport: ({ id, name, stats, recordCount }, jobOptions = {}) =>
      confirmPreview(id, jobOptions, async (yieldProgress) => {
        const { at: importedAt, utcOffsetMin } = currentMoment(clock);
        const record = { id, name, importedAt, utcOffsetMin, entryCount: stats.added, recordCount };
        if (recordCount > 0) await commitImport(store, record, yieldProgress);
        return record;
      }),
    undoImport: (importId, jobOptions = {}) =>
      runJob(jobOptions, async (yieldProgress) => {
        await requireCompleteHistory();
        // A preview has counted this import's records as duplicates.
        await clearPreview();
        await undoImport(store, importId, yieldProgress);
      }),
    previewRestore: (file, jobOptions = {}) =>
      stagePreview(jobOptions, (yieldProgress) => previewRestore(context, file, yieldProgress)),
    confirmRestore: ({ id }, jobOptions = {}) =>
      confirmPreview(id, jobOptions, (yieldProgress) =>
        commitRestore(store, yieldProgress).catch((error: unknown) => {
          if (error instanceof AccountClosingError) throw error;
          ports.reportError(error);
          throw new UserFacingError(
            'The restore stopped part-way. Check that the phone has free space, then restore again.',
          );
        }),
      ),
    exportRecords: (units, jobOptions = {}) =>
      shareExport('health-records.csv', jobOptions, (yieldProgress) =>
        generateRecordLines(context, units, yieldProgress),
      ),
    exportSamples: (jobOptions = {}) =>
      shareExport('health-samples.csv', jobOptions, (yieldProgress) =>
        generateSampleLines(store, yieldProgress),
      ),
    backUp: (jobOptions = {}) =>
      shareExport('health-backup.jsonl', jobOptions, (yieldProgress) =>
        generateBackupLines(currentMoment(clock), generateBackupPages(store, yieldProgress)),
      ),
    async shareRoute(sessionId) {
      const session = await store.get(activitySessions, sessionId);
      if (!session) return;
      await fileExchange.share({
        name: `${session.kind}-${dayStarted(session)}.gpx`,
        mimeType: 'application/gpx+xml',
        text: [toGpx(session, await listFixes(store, sessionId))],
      });
    },
  };
}
