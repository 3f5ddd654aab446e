import type { Identified } from '@health/domain/entities/definition';
import { entitiesByName } from '@health/domain/entities/registry';
import { profiles } from '@health/domain/profile/profile';
import { type PastImport, pastImports } from '@health/domain/transfer/pastImport';
import type { RecordPage } from '@health/files/backup/backupFormat';
import { parseStamp } from '@health/sync/records/stamp';
import { Q } from '@nozbe/watermelondb';
import { localValue } from '../../data/store/localValue';
import type { Store, Transaction } from '../../data/store/store';
import { findImported, listIds } from '../../data/transfer/importQueries';
import { stagedPages, transferTables } from '../../data/transfer/tables';
import { Closing, type Pause } from './jobs';

type Intent = { stage: 'importing' | 'undoing'; importId: string } | { stage: 'restoring' };

/**
 * Ten years do not fit in one transaction. So one small write records what is to happen,
 * and the work is carried to its end in turns, after a kill if need be.
 */
const intent = localValue<Intent | null>('transfer.intent', null);

export interface Landed {
  added: number;
  /** The account has its own version of these, or has deleted them. */
  present: number;
  deleted: number;
}

async function landPage(transaction: Transaction, page: RecordPage, landed: Landed): Promise<void> {
  const entity = entitiesByName.get(page.entity);
  if (!entity) throw new Error('A staged page names no entity');
  const { automatic = [], edited = [], deleted = [] } = page;
  const ids = [...automatic, ...edited].map(({ id }) => id);
  // Restoring comes after onboarding, so there is always a newer profile for the backup's to replace.
  const records = entity === profiles ? [] : await transaction.getRecords(entity, [...ids, ...deleted]);
  const held = new Map(records.map((record) => [record.id, record]));
  const outranksHeld = ({ id }: Identified): boolean => {
    const record = held.get(id);
    return !record || entity.merge !== undefined || parseStamp(record.stamp).author === 'automatic';
  };

  transaction.save(
    entity,
    entity.merge ? automatic : automatic.filter(({ id }) => !held.has(id)),
    'automatic',
  );
  transaction.save(entity, edited.filter(outranksHeld));
  transaction.remove(
    entity,
    deleted.filter((id) => !held.has(id)),
  );
  for (const id of ids) {
    const record = held.get(id);
    if (record) landed[record.data ? 'present' : 'deleted'] += 1;
    else landed.added += 1;
  }
}

async function landStaged(store: Store, stage: Intent['stage'], pause: Pause): Promise<Landed> {
  const landed = { added: 0, present: 0, deleted: 0 };
  const total = await store.count(stagedPages);
  for (let done = 0; done < total; done++) {
    await pause(stage, done / total);
    await store.write(async (transaction) => {
      for (const page of await transaction.list(stagedPages, Q.sortBy('id'), Q.take(1))) {
        await landPage(transaction, page, landed);
        transaction.drop(stagedPages, [page.id]);
      }
    });
  }
  await store.write((transaction) => intent.set(transaction, null));
  return landed;
}

export const dropStaged = (store: Store): Promise<void> =>
  store.write(async (transaction) => {
    for (const table of transferTables) transaction.drop(table, await listIds(transaction, table));
  });

export async function undoImport(store: Store, importId: string, pause: Pause): Promise<void> {
  await store.write((transaction) => intent.set(transaction, { stage: 'undoing', importId }));
  const total = (await store.get(pastImports, importId))?.recordCount ?? 1;
  for (let done = 0, removed = 1; removed > 0; done += removed) {
    await pause('undoing', done / total);
    removed = await store.write(async (transaction) => {
      const left = await findImported(transaction, importId);
      const [entity, values] = left ?? [pastImports, [{ id: importId }]];
      transaction.remove(
        entity,
        values.map(({ id }) => id),
      );
      if (!left) intent.set(transaction, null);
      return left ? values.length : 0;
    });
  }
}

/** If it is cancelled or fails part-way, what has landed is taken back. */
export async function landImport(store: Store, record: PastImport, pause: Pause): Promise<void> {
  await store.write((transaction) => {
    intent.set(transaction, { stage: 'importing', importId: record.id });
    transaction.save(pastImports, [record]);
  });
  try {
    await landStaged(store, 'importing', pause);
  } catch (error) {
    if (error instanceof Closing) throw error;
    await store.write(async (transaction) => {
      intent.set(transaction, { stage: 'undoing', importId: record.id });
      // On a full disk, this makes the room that undoing needs.
      transaction.drop(stagedPages, await listIds(transaction, stagedPages));
    });
    await undoImport(store, record.id, pause);
    throw error;
  }
}

export async function landRestore(store: Store, pause: Pause): Promise<Landed> {
  await store.write((transaction) => intent.set(transaction, { stage: 'restoring' }));
  return landStaged(store, 'restoring', pause);
}

export async function finishInterrupted(store: Store, pause: Pause): Promise<void> {
  const left = await intent.get(store);
  if (left?.stage === 'undoing') await undoImport(store, left.importId, pause);
  else if (left) await landStaged(store, left.stage, pause);
}
