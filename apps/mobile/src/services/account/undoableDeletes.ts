import type { Entity } from '@health/domain/entities/definition';
import { entitiesByName } from '@health/domain/entities/registry';
import type { Store } from '../../data/store/store';
import { heldDeletes } from '../../data/store/systemTables';
import type { CorePorts } from './corePorts';

export const UNDO_WINDOW_MS = 8000;
// The offer leaves the screen first, so a last-moment tap is never too late.
const GRACE_MS = 1000;

export type Undo = () => Promise<void>;

/** A tombstone is permanent, so undo works by hiding the records and delaying their delete. */
export interface UndoableDeletes {
  remove(entity: Entity, recordIds: readonly string[]): Promise<Undo>;
  commitAll(): Promise<void>;
}

export function startUndoableDeletes(store: Store, { randomId, reportError }: CorePorts): UndoableDeletes {
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  const release = (outcome: 'delete' | 'restore', onlyId?: string): Promise<void> =>
    store.write(async (transaction) => {
      for (const { id, entity: name, recordIds } of await transaction.list(heldDeletes)) {
        const entity = entitiesByName.get(name);
        if (!entity || id !== (onlyId ?? id)) continue;
        clearTimeout(timers.get(id));
        timers.delete(id);
        transaction.drop(heldDeletes, [id]);
        if (outcome === 'delete') transaction.remove(entity, recordIds);
        else transaction.setHidden(entity, recordIds, false);
      }
    });

  // Deletes that were still held when the app was killed.
  release('delete').catch(reportError);

  return {
    async remove(entity, recordIds) {
      const id = randomId();
      await store.write((transaction) => {
        transaction.setHidden(entity, recordIds, true);
        transaction.put(heldDeletes, [{ id, entity: entity.name, recordIds }]);
      });
      timers.set(
        id,
        setTimeout(() => void release('delete', id).catch(reportError), UNDO_WINDOW_MS + GRACE_MS),
      );
      return () => release('restore', id);
    },
    commitAll: () => release('delete'),
  };
}
