import type { Entity } from '@health/domain/entities/definition';
import type { SyncRecord } from './record';

export const sameData = (first: SyncRecord, second: SyncRecord): boolean =>
  first.data === second.data || JSON.stringify(first.data) === JSON.stringify(second.data);

/** Equal stamps are settled by the values, so that the order of arrival never decides. */
const isLater = (first: SyncRecord, second: SyncRecord): boolean =>
  first.stamp === second.stamp
    ? JSON.stringify(first.data) > JSON.stringify(second.data)
    : first.stamp > second.stamp;

/** The merge function of both phone and server. Returns `stored` itself when `incoming` changes nothing. */
export function mergeRecords(
  stored: SyncRecord | undefined,
  incoming: SyncRecord,
  { merge, schema }: Partial<Pick<Entity, 'merge' | 'schema'>>,
): SyncRecord {
  if (!stored) return incoming;
  if (stored.data === null) return stored;
  if (incoming.data === null) return incoming;
  const [earlier, later] = isLater(incoming, stored) ? [stored, incoming] : [incoming, stored];
  if (!merge) return later;

  // `merge` decides the fields in `schema`, including their absence. Fields from a newer app version are preserved.
  const unknownFields = Object.entries({ ...earlier.data, ...later.data }).filter(
    ([name]) => !schema?.fields[name],
  );
  const merged = {
    ...later,
    data: { ...merge(stored.data, incoming.data), ...Object.fromEntries(unknownFields) },
  };
  return sameData(merged, stored) ? stored : merged;
}
