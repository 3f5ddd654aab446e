import type { Entity } from '@health/domain/entities/definition';
import type { SyncRecord } from './record';

export const sameData = (first: SyncRecord, second: SyncRecord): boolean =>
  first.data === second.data || JSON.stringify(first.data) === JSON.stringify(second.data);

/** Equal stamps are settled by the values, so that the order of arrival never decides. */
const isLater = (first: SyncRecord, second: SyncRecord): boolean =>
  first.stamp === second.stamp
    ? JSON.stringify(first.data) > JSON.stringify(second.data)
    : first.stamp > second.stamp;

/** The one merge, for phone and server. It returns `held` itself when `incoming` changes nothing. */
export function mergeRecords(
  held: SyncRecord | undefined,
  incoming: SyncRecord,
  entity: Pick<Entity, 'merge'>,
): SyncRecord {
  if (!held) return incoming;
  if (held.data === null) return held;
  if (incoming.data === null) return incoming;
  const later = isLater(incoming, held) ? incoming : held;
  if (!entity.merge) return later;
  const earlier = later === held ? incoming : held;
  // Spreading both keeps the fields of a newer app, which this app's merge does not know.
  const united = {
    ...later,
    data: { ...earlier.data, ...later.data, ...entity.merge(held.data, incoming.data) },
  };
  return sameData(united, held) ? held : united;
}
