import { activitySessions, dayStarted } from '@health/domain/activities/activitySession';
import { currentDay } from '@health/domain/time/localDay';
import { currentMoment } from '@health/domain/time/moment';
import type { PastImport } from '@health/domain/transfer/pastImport';
import type { DisplayUnits } from '@health/domain/units/displayUnits';
import { backupLines } from '@health/files/backup/backupFormat';
import { toGpx } from '@health/files/export/gpx';
import { Refusal } from '@health/files/source/refusal';
import type { SourceFile } from '@health/files/source/sourceFile';
import { listFixes } from '../../data/activities/sessionQueries';
import { getPullFraction } from '../../data/sync/syncQueries';
import type { AccountContext } from '../account/context';
import { generateBackupPages, previewRestore, type RestorePreview } from './backups';
import { recordLines, sampleLines } from './csvExports';
import { Closing, type Jobs, type Outcome, type Pause, startJobs, type Watcher } from './jobs';
import { dropStaged, finishInterrupted, type Landed, landImport, landRestore, undoImport } from './landing';
import type { OutgoingFile, TransferPorts } from './ports';
import { type ImportPreview, type ImportRequest, previewImport } from './previewImport';

/** Only the latest preview can be confirmed, and only once. */
export interface TransferService {
  previewImport(request: ImportRequest, watcher?: Watcher): Outcome<ImportPreview>;
  confirmImport(preview: ImportPreview, watcher?: Watcher): Outcome<PastImport>;
  undoImport(importId: string, watcher?: Watcher): Outcome<void>;
  previewRestore(file: SourceFile, watcher?: Watcher): Outcome<RestorePreview>;
  confirmRestore(preview: RestorePreview, watcher?: Watcher): Outcome<Landed>;
  /** Throws away the preview, with the app's copies of its files. */
  discard(): Outcome<void>;
  exportRecords(units: DisplayUnits, watcher?: Watcher): Outcome<void>;
  exportSamples(watcher?: Watcher): Outcome<void>;
  backUp(watcher?: Watcher): Outcome<void>;
  shareRoute(sessionId: string): Promise<void>;
}

export function startTransfer(context: AccountContext<TransferPorts>): TransferService {
  const { store, ports } = context;
  const { clock, fileExchange } = ports;
  const jobs = startJobs(ports);
  let stagedId: string | undefined;

  const run: Jobs['run'] = (watcher, work) =>
    jobs.run(watcher, async (pause) => {
      await finishInterrupted(store, pause);
      return work(pause);
    });

  /** With half the history, an export would be incomplete and an import would miss duplicates. */
  async function refuseWhilePulling(): Promise<void> {
    if ((await getPullFraction(store)) !== undefined)
      throw new Refusal('Your history is still arriving on this phone. Try again once it has synced.');
  }

  async function unstage(): Promise<void> {
    stagedId = undefined;
    await dropStaged(store);
  }

  function removeCachedFiles(): void {
    fileExchange.removePickedFiles();
    fileExchange.removeSharedFiles();
  }

  const stage = <Preview extends { id: string }>(
    watcher: Watcher,
    work: (pause: Pause) => Promise<Preview>,
  ): Outcome<Preview> =>
    run(watcher, async (pause) => {
      await unstage();
      await refuseWhilePulling();
      const preview = await work(pause);
      stagedId = preview.id;
      return preview;
    });

  const confirm = <Value>(
    id: string,
    watcher: Watcher,
    work: (pause: Pause) => Promise<Value>,
  ): Outcome<Value> =>
    run(watcher, (pause) => {
      if (id !== stagedId) throw new Refusal('This preview is out of date. Choose the file again.');
      stagedId = undefined;
      return work(pause);
    });

  const share = (
    name: string,
    watcher: Watcher,
    textOf: (pause: Pause) => OutgoingFile['text'],
  ): Outcome<void> =>
    run(watcher, async (pause) => {
      await refuseWhilePulling();
      await pause('writing', 0);
      await fileExchange.share({
        name: name.replace('.', `-${currentDay(clock)}.`),
        mimeType: name.endsWith('.csv') ? 'text/csv' : 'application/octet-stream',
        text: textOf(pause),
      });
    });

  const discard = (): Outcome<void> => run({}, () => unstage().then(fileExchange.removePickedFiles));

  run({}, async () => {
    await unstage();
    removeCachedFiles();
  }).catch(ports.reportError);
  context.onClose(() => jobs.stop().then(removeCachedFiles));

  return {
    discard,
    previewImport: (request, watcher = {}) =>
      stage(watcher, (pause) => previewImport(context, request, pause)),
    confirmImport: ({ id, name, tally, recordCount }, watcher = {}) =>
      confirm(id, watcher, async (pause) => {
        const { at: importedAt, utcOffsetMin } = currentMoment(clock);
        const record = { id, name, importedAt, utcOffsetMin, entryCount: tally.added, recordCount };
        if (recordCount > 0) await landImport(store, record, pause);
        return record;
      }),
    undoImport: (importId, watcher = {}) =>
      run(watcher, async (pause) => {
        await refuseWhilePulling();
        // A preview has counted this import's records as duplicates.
        await unstage();
        await undoImport(store, importId, pause);
      }),
    previewRestore: (file, watcher = {}) => stage(watcher, (pause) => previewRestore(context, file, pause)),
    confirmRestore: ({ id }, watcher = {}) =>
      confirm(id, watcher, (pause) =>
        landRestore(store, pause).catch((error: unknown) => {
          if (error instanceof Closing) throw error;
          ports.reportError(error);
          throw new Refusal(
            'The restore stopped part-way. Check that the phone has free space, then restore again.',
          );
        }),
      ),
    exportRecords: (units, watcher = {}) =>
      share('health-records.csv', watcher, (pause) => recordLines(context, units, pause)),
    exportSamples: (watcher = {}) =>
      share('health-samples.csv', watcher, (pause) => sampleLines(store, pause)),
    backUp: (watcher = {}) =>
      share('health-backup.jsonl', watcher, (pause) =>
        backupLines(currentMoment(clock), generateBackupPages(store, pause)),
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
