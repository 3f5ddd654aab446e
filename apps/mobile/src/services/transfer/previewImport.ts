import { groupBy, slicesOf } from '@health/domain/lists';
import { importedId, MAX_IMPORT_NAME_LENGTH } from '@health/domain/transfer/pastImport';
import { findZone } from '@health/files/import/cells/zones';
import type { Found } from '@health/files/import/found';
import { joinParts } from '@health/files/import/plan/joinParts';
import { planRecords } from '@health/files/import/plan/planRecords';
import { Tally } from '@health/files/import/plan/tally';
import { cutAtWeeks, weekOf } from '@health/files/import/plan/weeks';
import { type FoundBatch, readFiles } from '@health/files/import/readFiles';
import { type Choices, Report } from '@health/files/import/report';
import type { SourceFile } from '@health/files/source/sourceFile';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../../data/store/clauses';
import type { Store } from '../../data/store/store';
import { getHeldAround } from '../../data/transfer/importQueries';
import { orderedId, stagedFindings, stagedPages } from '../../data/transfer/tables';
import type { AccountContext } from '../account/context';
import type { Pause } from './jobs';

export interface ImportRequest extends Choices {
  files: readonly SourceFile[];
  /** An IANA name. Without one, times that name no zone are placed in the phone's. */
  homeZone?: string;
}

/** It counts the very records that are staged, so what it shows is what is stored. */
export interface ImportPreview {
  id: string;
  name: string;
  request: ImportRequest;
  report: Report;
  /** Empty while a question is open. */
  tally: Tally;
  recordCount: number;
}

interface Sorted {
  countByWeek: Map<number, number>;
  fileNames: string[];
}

const FINDINGS_IN_MEMORY = 4000;
const MOST_WEEKS_AT_ONCE = 26;
const RECORDS_A_PAGE = 1000;
// A code point takes up to two UTF-16 units, and the count of other files follows the name.
const MAX_FILE_NAME_CODE_POINTS = Math.floor(MAX_IMPORT_NAME_LENGTH / 3);

async function sortIntoWeeks(
  store: Store,
  batches: AsyncIterable<FoundBatch>,
  pause: Pause,
): Promise<Sorted> {
  const sorted: Sorted = { countByWeek: new Map(), fileNames: [] };
  let waiting: FoundBatch[] = [];
  let waitingCount = 0;
  let serial = 0;

  async function flush(): Promise<void> {
    const packs = [...groupBy(waiting, ({ fileIndex }) => fileIndex)].flatMap(([fileIndex, own]) =>
      [...groupBy(own.flatMap(({ found }) => found).flatMap(cutAtWeeks), weekOf)].map(([week, found]) => {
        sorted.countByWeek.set(week, (sorted.countByWeek.get(week) ?? 0) + found.length);
        return { id: orderedId(week, serial++), fileIndex, found };
      }),
    );
    waiting = [];
    waitingCount = 0;
    await store.write((transaction) => transaction.put(stagedFindings, packs));
  }

  for await (const batch of batches) {
    await pause('reading', batch.fraction);
    if (batch.found.length === 0) continue;
    sorted.fileNames[batch.fileIndex] = batch.file;
    waiting.push(batch);
    waitingCount += batch.found.length;
    if (waitingCount >= FINDINGS_IN_MEMORY) await flush();
  }
  await flush();
  return sorted;
}

/** Runs of weeks, oldest first, each with about as many findings as are worked on at once. */
function runsOf(countByWeek: Map<number, number>): { first: number; last: number; count: number }[] {
  const runs: ReturnType<typeof runsOf> = [];
  for (const [week, count] of [...countByWeek].sort(([a], [b]) => a - b)) {
    const run = runs.at(-1);
    if (run && run.count + count <= FINDINGS_IN_MEMORY && week - run.first < MOST_WEEKS_AT_ONCE)
      Object.assign(run, { last: week, count: run.count + count });
    else runs.push({ first: week, last: week, count });
  }
  return runs;
}

function formatImportName([firstFile, ...otherFiles]: readonly SourceFile[]): string {
  const name = [...(firstFile?.name ?? '')].slice(0, MAX_FILE_NAME_CODE_POINTS).join('');
  return otherFiles.length > 0 ? `${name} and ${otherFiles.length} more` : name;
}

/** Reads the files and stages the records that they would add. The account itself is left untouched. */
export async function previewImport(
  { store, ports }: AccountContext,
  request: ImportRequest,
  pause: Pause,
): Promise<ImportPreview> {
  const name = formatImportName(request.files);
  const preview = {
    id: ports.randomId(),
    name,
    request,
    report: new Report(),
    tally: new Tally(),
    recordCount: 0,
  };
  const { id: importId, report, tally } = preview;
  const homeZone = (request.homeZone && findZone(request.homeZone)) || ports.clock;
  const batches = readFiles(request.files, { choices: request, homeZone, now: ports.clock.now(), report });
  await pause('reading', 0);
  const { countByWeek, fileNames } = await sortIntoWeeks(store, batches, pause);
  if (report.openQuestions.length > 0) return preview;

  const serials = { record: 0, page: 0 };
  const planning = { importId, tally, nextId: () => importedId(importId, serials.record++) };
  const runs = runsOf(countByWeek);
  for (const [i, { first, last }] of runs.entries()) {
    await pause('comparing', i / runs.length);
    const weeks = inRange('id', { from: orderedId(first), until: orderedId(last + 1) });
    const packs = await store.list(stagedFindings, weeks, Q.sortBy('id'));
    const files = [...groupBy(packs, ({ fileIndex }) => fileIndex)].map(([fileIndex, own]): Found[] =>
      joinParts(
        own.flatMap(({ found }) => found),
        (reason, row) => report.skip(fileNames[fileIndex] ?? name, 'row', reason, row),
      ),
    );
    const pages = planRecords(files, await getHeldAround(store, files.flat()), planning).flatMap(
      ({ entity, values }) => {
        preview.recordCount += values.length;
        return slicesOf(values, RECORDS_A_PAGE).map((automatic) => ({
          id: orderedId(serials.page++),
          entity,
          automatic,
        }));
      },
    );
    await store.write((transaction) => {
      transaction.put(stagedPages, pages);
      transaction.drop(
        stagedFindings,
        packs.map(({ id }) => id),
      );
    });
  }
  return preview;
}
