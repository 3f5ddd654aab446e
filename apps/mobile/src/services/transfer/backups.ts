import type { Identified } from '@health/domain/entities/definition';
import { entities } from '@health/domain/entities/registry';
import { groupBy, sum } from '@health/domain/lists';
import { profiles } from '@health/domain/profile/profile';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import type { Moment } from '@health/domain/time/moment';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { readBackup, type RecordPage } from '@health/files/backup/backupFormat';
import { UserFacingError } from '@health/files/source/errors';
import { toContent, type SourceFile } from '@health/files/source/sourceFile';
import { type Author, parseStamp } from '@health/sync/records/stamp';
import type { Reader } from '../../data/store/store';
import { heldDeletes, tombstones } from '../../data/store/systemTables';
import { readPages } from '../../data/transfer/exportQueries';
import { createSortableId, stagedPages } from '../../data/transfer/tables';
import type { AccountContext } from '../account/context';
import type { YieldProgress } from './jobs';

export interface RestorePreview {
  id: string;
  created: Moment;
  /** Record counts keyed by entity name. The measurements of one reading count as one. */
  counts: Partial<Record<string, number>>;
  /** Records that this app version cannot read, and that the restore skips. */
  invalidCount: number;
}

/** Yields every entity in its stored form, so that new fields and entities need no change here. */
export async function* generateBackupPages(
  reader: Reader,
  yieldProgress: YieldProgress,
): AsyncGenerator<RecordPage> {
  const totalCount = sum(await Promise.all([tombstones, ...entities].map((table) => reader.count(table))));
  let writtenCount = 0;
  // A delete that is still in its undo window has no tombstone yet.
  for (const { entity, recordIds } of await reader.list(heldDeletes))
    yield { entity, deleted: [...recordIds] };
  for await (const page of readPages(reader, tombstones)) {
    for (const [entity, entityTombstones] of groupBy(page, (tombstone) => tombstone.entity))
      yield { entity, deleted: entityTombstones.map(({ recordId }) => recordId) };
    await yieldProgress('writing', (writtenCount += page.length) / totalCount);
  }
  // Samples come last, so that their nights and sessions are already restored when detection runs.
  for (const entity of [...entities.filter((other) => other !== sampleChunks), sampleChunks]) {
    for await (const page of readPages<Identified>(reader, entity)) {
      const records = await reader.getRecords(
        entity,
        page.map(({ id }) => id),
      );
      const byAuthor = groupBy(records, ({ stamp }): Author =>
        entity === profiles ? 'user' : parseStamp(stamp).author,
      );
      const selectByAuthor = (author: Author): Identified[] | undefined =>
        byAuthor.get(author)?.flatMap(({ data }) => data ?? []);
      yield { entity: entity.name, automatic: selectByAuthor('automatic'), edited: selectByAuthor('user') };
      await yieldProgress('writing', (writtenCount += page.length) / totalCount);
    }
  }
}

/** Validates and stages the backup `file` without modifying the account's records. */
export async function previewRestore(
  { store, ports }: AccountContext,
  file: SourceFile,
  yieldProgress: YieldProgress,
): Promise<RestorePreview> {
  let preview: RestorePreview | undefined;
  let sequenceNumber = 0;
  const readingIds = new Set<string>();
  await yieldProgress('reading', 0);
  for await (const { created, page, invalidCount, fraction } of readBackup(toContent(file))) {
    preview ??= { id: ports.randomId(), created, counts: {}, invalidCount: 0 };
    preview.invalidCount += invalidCount;
    if (!page) continue;
    const { entity, automatic, edited } = page;
    const { counts } = preview;
    const values = [...automatic, ...edited];
    if (entity === measurements.name)
      for (const { id, pairId } of values as Measurement[]) readingIds.add(pairId ?? id);
    counts[entity] = entity === measurements.name ? readingIds.size : (counts[entity] ?? 0) + values.length;
    await store.write((transaction) =>
      transaction.put(stagedPages, [{ id: createSortableId(sequenceNumber++), ...page }]),
    );
    await yieldProgress('reading', fraction);
  }
  if (!preview) throw new UserFacingError(`${file.name} holds no records.`);
  return preview;
}
