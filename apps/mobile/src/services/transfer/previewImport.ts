import { groupBy, slicesOf } from '@health/domain/lists';
import { createImportedId, MAX_IMPORT_NAME_LENGTH } from '@health/domain/transfer/pastImport';
import { findZone } from '@health/files/import/cells/zones';
import type { ParsedRecord } from '@health/files/import/parsedRecord';
import { ImportStats } from '@health/files/import/plan/importStats';
import { mergePartialRecords } from '@health/files/import/plan/mergePartialRecords';
import { planRecords } from '@health/files/import/plan/planRecords';
import { splitAtWeekBoundary, getWeekIndex } from '@health/files/import/plan/weeks';
import { type ParsedBatch, readFiles } from '@health/files/import/readFiles';
import { type Choices, Report } from '@health/files/import/report';
import type { SourceFile } from '@health/files/source/sourceFile';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../../data/store/clauses';
import type { Store } from '../../data/store/store';
import { getExistingRecords } from '../../data/transfer/importQueries';
import { createSortableId, stagedFindings, stagedPages } from '../../data/transfer/tables';
import type { AccountContext } from '../account/context';
import type { YieldProgress } from './jobs';

export interface ImportRequest extends Choices {
  files: readonly SourceFile[];
  /** The IANA zone for times that have none. Defaults to the phone's zone. */
  homeZone?: string;
}

/** The counts are computed from the staged records, so they equal what a commit stores. */
export interface ImportPreview {
  id: string;
  name: string;
  request: ImportRequest;
  report: Report;
  /** Empty while a question is open. */
  stats: ImportStats;
  recordCount: number;
}

interface WeekPartitions {
  countByWeek: Map<number, number>;
  fileNames: string[];
}

const MAX_BUFFERED_RECORDS = 4000;
const MAX_WEEKS_PER_BATCH = 26;
const RECORDS_PER_PAGE = 1000;
// A code point takes up to two UTF-16 units, and the count of other files follows the name.
const MAX_FILE_NAME_CODE_POINTS = Math.floor(MAX_IMPORT_NAME_LENGTH / 3);

async function partitionByWeek(
  store: Store,
  batches: AsyncIterable<ParsedBatch>,
  yieldProgress: YieldProgress,
): Promise<WeekPartitions> {
  const partitions: WeekPartitions = { countByWeek: new Map(), fileNames: [] };
  let bufferedBatches: ParsedBatch[] = [];
  let bufferedCount = 0;
  let sequenceNumber = 0;

  async function flushBuffer(): Promise<void> {
    const stagedRows = [...groupBy(bufferedBatches, ({ fileIndex }) => fileIndex)].flatMap(
      ([fileIndex, fileBatches]) =>
        [
          ...groupBy(
            fileBatches.flatMap(({ records }) => records).flatMap(splitAtWeekBoundary),
            getWeekIndex,
          ),
        ].map(([week, records]) => {
          partitions.countByWeek.set(week, (partitions.countByWeek.get(week) ?? 0) + records.length);
          return { id: createSortableId(week, sequenceNumber++), fileIndex, found: records };
        }),
    );
    bufferedBatches = [];
    bufferedCount = 0;
    await store.write((transaction) => transaction.put(stagedFindings, stagedRows));
  }

  for await (const batch of batches) {
    await yieldProgress('reading', batch.fraction);
    if (batch.records.length === 0) continue;
    partitions.fileNames[batch.fileIndex] = batch.file;
    bufferedBatches.push(batch);
    bufferedCount += batch.records.length;
    if (bufferedCount >= MAX_BUFFERED_RECORDS) await flushBuffer();
  }
  await flushBuffer();
  return partitions;
}

/** Groups weeks into ascending ranges of about `MAX_BUFFERED_RECORDS` records each. */
function groupWeekRanges(countByWeek: Map<number, number>): { first: number; last: number; count: number }[] {
  const weekRanges: ReturnType<typeof groupWeekRanges> = [];
  for (const [week, count] of [...countByWeek].sort(([a], [b]) => a - b)) {
    const weekRange = weekRanges.at(-1);
    if (
      weekRange &&
      weekRange.count + count <= MAX_BUFFERED_RECORDS &&
      week - weekRange.first < MAX_WEEKS_PER_BATCH
    )
      Object.assign(weekRange, { last: week, count: weekRange.count + count });
    else weekRanges.push({ first: week, last: week, count });
  }
  return weekRanges;
}

function formatImportName([firstFile, ...otherFiles]: readonly SourceFile[]): string {
  const name = [...(firstFile?.name ?? '')].slice(0, MAX_FILE_NAME_CODE_POINTS).join('');
  return otherFiles.length > 0 ? `${name} and ${otherFiles.length} more` : name;
}

/** Parses `request.files` and stages the new records without modifying the account's records. */
export async function previewImport(
  { store, ports }: AccountContext,
  request: ImportRequest,
  yieldProgress: YieldProgress,
): Promise<ImportPreview> {
  const name = formatImportName(request.files);
  const preview = {
    id: ports.randomId(),
    name,
    request,
    report: new Report(),
    stats: new ImportStats(),
    recordCount: 0,
  };
  const { id: importId, report, stats } = preview;
  const homeZone = (request.homeZone && findZone(request.homeZone)) || ports.clock;
  const batches = readFiles(request.files, { choices: request, homeZone, now: ports.clock.now(), report });
  await yieldProgress('reading', 0);
  const { countByWeek, fileNames } = await partitionByWeek(store, batches, yieldProgress);
  if (report.openQuestions.length > 0) return preview;

  const sequenceNumbers = { record: 0, page: 0 };
  const planContext = {
    importId,
    stats,
    createId: () => createImportedId(importId, sequenceNumbers.record++),
  };
  const weekRanges = groupWeekRanges(countByWeek);
  for (const [i, { first, last }] of weekRanges.entries()) {
    await yieldProgress('comparing', i / weekRanges.length);
    const weekClause = inRange('id', { from: createSortableId(first), until: createSortableId(last + 1) });
    const stagedRows = await store.list(stagedFindings, weekClause, Q.sortBy('id'));
    const files = [...groupBy(stagedRows, ({ fileIndex }) => fileIndex)].map(
      ([fileIndex, fileBatches]): ParsedRecord[] =>
        mergePartialRecords(
          fileBatches.flatMap(({ found: records }) => records),
          (reason, row) => report.skip(fileNames[fileIndex] ?? name, 'row', reason, row),
        ),
    );
    const pages = planRecords(files, await getExistingRecords(store, files.flat()), planContext).flatMap(
      ({ entity, values }) => {
        preview.recordCount += values.length;
        return slicesOf(values, RECORDS_PER_PAGE).map((automatic) => ({
          id: createSortableId(sequenceNumbers.page++),
          entity,
          automatic,
        }));
      },
    );
    await store.write((transaction) => {
      transaction.put(stagedPages, pages);
      transaction.drop(
        stagedFindings,
        stagedRows.map(({ id }) => id),
      );
    });
  }
  return preview;
}
