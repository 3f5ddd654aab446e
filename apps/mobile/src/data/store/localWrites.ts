import type { Identified, LocalTable } from '@health/domain/entities/definition';
import type { Batch } from './batch';
import type { Reader } from './store';

/** The new value of each id, or `null` to drop it. */
export type LocalWrites = Map<string, Identified | null>;

/** Where other values derive from the table, unchanged ones are skipped, which ends a chain of derivations. */
export async function prepareLocalWrites(
  batch: Batch,
  reader: Reader,
  table: LocalTable,
  writes: LocalWrites,
): Promise<void> {
  let changes = [...writes];
  if (table.daysOf) {
    const before = new Map(
      (await reader.getMany(table, [...writes.keys()])).map((value) => [value.id, value]),
    );
    changes = changes.filter(
      ([id, value]) => JSON.stringify(value) !== JSON.stringify(before.get(id) ?? null),
    );
    batch.markDaysOf(
      table,
      changes.flatMap(([id, value]) => [before.get(id), value]),
    );
  }
  batch.upsert(
    table,
    changes.flatMap(([, value]) => value ?? []),
  );
  batch.delete(
    table,
    changes.flatMap(([id, value]) => (value ? [] : [id])),
  );
}
