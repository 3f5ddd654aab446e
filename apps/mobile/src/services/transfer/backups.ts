import type { Identified } from '@health/domain/entities/definition';
import { entities } from '@health/domain/entities/registry';
import { groupBy, sum } from '@health/domain/lists';
import { profiles } from '@health/domain/profile/profile';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import type { Moment } from '@health/domain/time/moment';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { readBackup, type RecordPage } from '@health/files/backup/backupFormat';
import { Refusal } from '@health/files/source/refusal';
import { contentOf, type SourceFile } from '@health/files/source/sourceFile';
import { type Author, parseStamp } from '@health/sync/records/stamp';
import type { Reader } from '../../data/store/store';
import { heldDeletes, tombstones } from '../../data/store/systemTables';
import { pagesOf } from '../../data/transfer/exportQueries';
import { orderedId, stagedPages } from '../../data/transfer/tables';
import type { AccountContext } from '../account/context';
import type { Pause } from './jobs';

export interface RestorePreview {
  id: string;
  created: Moment;
  /** Records by the name of their entity, except that the values of one reading count once. */
  counts: Partial<Record<string, number>>;
  /** Records that this app version cannot read, and that the restore skips. */
  invalidCount: number;
}

/** Every entity as it is stored, so that fields and entities added later need no change here. */
export async function* generateBackupPages(reader: Reader, pause: Pause): AsyncGenerator<RecordPage> {
  const total = sum(await Promise.all([tombstones, ...entities].map((table) => reader.count(table))));
  let done = 0;
  // A delete that is still in its undo window has no tombstone yet.
  for (const { entity, recordIds } of await reader.list(heldDeletes))
    yield { entity, deleted: [...recordIds] };
  for await (const page of pagesOf(reader, tombstones)) {
    for (const [entity, own] of groupBy(page, (tombstone) => tombstone.entity))
      yield { entity, deleted: own.map(({ recordId }) => recordId) };
    await pause('writing', (done += page.length) / total);
  }
  // Samples come last, so that on restoring, detection finds the nights and sessions that came from them in place.
  for (const entity of [...entities.filter((other) => other !== sampleChunks), sampleChunks]) {
    for await (const page of pagesOf<Identified>(reader, entity)) {
      const records = await reader.getRecords(
        entity,
        page.map(({ id }) => id),
      );
      const byAuthor = groupBy(records, ({ stamp }): Author =>
        entity === profiles ? 'user' : parseStamp(stamp).author,
      );
      const writtenBy = (author: Author): Identified[] | undefined =>
        byAuthor.get(author)?.flatMap(({ data }) => data ?? []);
      yield { entity: entity.name, automatic: writtenBy('automatic'), edited: writtenBy('user') };
      await pause('writing', (done += page.length) / total);
    }
  }
}

/** Checks and stages a whole backup. The account itself is left untouched. */
export async function previewRestore(
  { store, ports }: AccountContext,
  file: SourceFile,
  pause: Pause,
): Promise<RestorePreview> {
  let preview: RestorePreview | undefined;
  let serial = 0;
  const readings = new Set<string>();
  await pause('reading', 0);
  for await (const { created, page, invalidCount, fraction } of readBackup(contentOf(file))) {
    preview ??= { id: ports.randomId(), created, counts: {}, invalidCount: 0 };
    preview.invalidCount += invalidCount;
    if (!page) continue;
    const { entity, automatic, edited } = page;
    const { counts } = preview;
    const values = [...automatic, ...edited];
    if (entity === measurements.name)
      for (const { id, pairId } of values as Measurement[]) readings.add(pairId ?? id);
    counts[entity] = entity === measurements.name ? readings.size : (counts[entity] ?? 0) + values.length;
    await store.write((transaction) => transaction.put(stagedPages, [{ id: orderedId(serial++), ...page }]));
    await pause('reading', fraction);
  }
  if (!preview) throw new Refusal(`${file.name} holds no records.`);
  return preview;
}
