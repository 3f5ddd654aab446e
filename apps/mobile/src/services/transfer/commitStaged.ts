import type { Identified } from '@health/domain/entities/definition';
import { entitiesByName } from '@health/domain/entities/registry';
import { profiles } from '@health/domain/profile/profile';
import { type PastImport, pastImports } from '@health/domain/transfer/pastImport';
import type { RecordPage } from '@health/files/backup/backupFormat';
import { parseStamp } from '@health/sync/records/stamp';
import { Q } from '@nozbe/watermelondb';
import { localValue } from '../../data/store/localValue';
import type { Store, Transaction } from '../../data/store/store';
import { findImportedBatch, listIds } from '../../data/transfer/importQueries';
import { stagedPages, transferTables } from '../../data/transfer/tables';
import { AccountClosingError, type YieldProgress } from './jobs';

type Intent = { stage: 'importing' | 'undoing'; importId: string } | { stage: 'restoring' };

/**
 * Write-ahead record of the current operation. A large import spans many transactions, so
 * `resumeInterruptedJob` reads this to complete it after the process is killed.
 */
const intent = localValue<Intent | null>('transfer.intent', null);

export interface CommitCounts {
  added: number;
  /** Records whose id already exists in the account. Ids with a tombstone are counted in `deleted`. */
  present: number;
  deleted: number;
}

async function commitPage(
  transaction: Transaction,
  page: RecordPage,
  commitCounts: CommitCounts,
): Promise<void> {
  const entity = entitiesByName.get(page.entity);
  if (!entity) throw new Error(`Staged page has unknown entity "${page.entity}"`);
  const { automatic = [], edited = [], deleted = [] } = page;
  const ids = [...automatic, ...edited].map(({ id }) => id);
  // Onboarding has always created a newer profile, which the backup's profile must overwrite.
  const records = entity === profiles ? [] : await transaction.getRecords(entity, [...ids, ...deleted]);
  const existing = new Map(records.map((record) => [record.id, record]));
  const overridesExisting = ({ id }: Identified): boolean => {
    const record = existing.get(id);
    return !record || entity.merge !== undefined || parseStamp(record.stamp).author === 'automatic';
  };

  transaction.save(
    entity,
    entity.merge ? automatic : automatic.filter(({ id }) => !existing.has(id)),
    'automatic',
  );
  transaction.save(entity, edited.filter(overridesExisting));
  transaction.remove(
    entity,
    deleted.filter((id) => !existing.has(id)),
  );
  for (const id of ids) {
    const record = existing.get(id);
    if (record) commitCounts[record.data ? 'present' : 'deleted'] += 1;
    else commitCounts.added += 1;
  }
}

async function commitStagedPages(
  store: Store,
  stage: Intent['stage'],
  yieldProgress: YieldProgress,
): Promise<CommitCounts> {
  const commitCounts = { added: 0, present: 0, deleted: 0 };
  const totalCount = await store.count(stagedPages);
  for (let processedCount = 0; processedCount < totalCount; processedCount++) {
    await yieldProgress(stage, processedCount / totalCount);
    await store.write(async (transaction) => {
      for (const page of await transaction.list(stagedPages, Q.sortBy('id'), Q.take(1))) {
        await commitPage(transaction, page, commitCounts);
        transaction.drop(stagedPages, [page.id]);
      }
    });
  }
  await store.write((transaction) => intent.set(transaction, null));
  return commitCounts;
}

export const clearStagingTables = (store: Store): Promise<void> =>
  store.write(async (transaction) => {
    for (const table of transferTables) transaction.drop(table, await listIds(transaction, table));
  });

export async function undoImport(
  store: Store,
  importId: string,
  yieldProgress: YieldProgress,
): Promise<void> {
  await store.write((transaction) => intent.set(transaction, { stage: 'undoing', importId }));
  const totalCount = (await store.get(pastImports, importId))?.recordCount ?? 1;
  for (let processedCount = 0, removedCount = 1; removedCount > 0; processedCount += removedCount) {
    await yieldProgress('undoing', processedCount / totalCount);
    removedCount = await store.write(async (transaction) => {
      const pending = await findImportedBatch(transaction, importId);
      const [entity, values] = pending ?? [pastImports, [{ id: importId }]];
      transaction.remove(
        entity,
        values.map(({ id }) => id),
      );
      if (!pending) intent.set(transaction, null);
      return pending ? values.length : 0;
    });
  }
}

/** Commits the staged pages. On cancellation or failure, rolls back the pages already committed. */
export async function commitImport(
  store: Store,
  record: PastImport,
  yieldProgress: YieldProgress,
): Promise<void> {
  await store.write((transaction) => {
    intent.set(transaction, { stage: 'importing', importId: record.id });
    transaction.save(pastImports, [record]);
  });
  try {
    await commitStagedPages(store, 'importing', yieldProgress);
  } catch (error) {
    if (error instanceof AccountClosingError) throw error;
    await store.write(async (transaction) => {
      intent.set(transaction, { stage: 'undoing', importId: record.id });
      // On a full disk, this frees the space that the rollback needs.
      transaction.drop(stagedPages, await listIds(transaction, stagedPages));
    });
    await undoImport(store, record.id, yieldProgress);
    throw error;
  }
}

export async function commitRestore(store: Store, yieldProgress: YieldProgress): Promise<CommitCounts> {
  await store.write((transaction) => intent.set(transaction, { stage: 'restoring' }));
  return commitStagedPages(store, 'restoring', yieldProgress);
}

export async function resumeInterruptedJob(store: Store, yieldProgress: YieldProgress): Promise<void> {
  const pending = await intent.get(store);
  if (pending?.stage === 'undoing') await undoImport(store, pending.importId, yieldProgress);
  else if (pending) await commitStagedPages(store, pending.stage, yieldProgress);
}
