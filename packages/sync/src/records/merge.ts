import type { Entity } from '@health/domain/entities/definition';
import type { SyncRecord } from './record';

export const sameData = (first: SyncRecord, second: SyncRecord): boolean =>
  JSON.stringify(first.data) === JSON.stringify(second.data);

/** The one merge, for phone and server. It returns `held` itself when `incoming` changes nothing. */
export function mergeRecords(
  held: SyncRecord | undefined,
  incoming: SyncRecord,
  entity: Pick<Entity, 'merge'>,
): SyncRecord {
  if (!held) return incoming;
  if (held.data === null) return held;
  if (incoming.data === null) return incoming;
  const later = incoming.stamp > held.stamp ? incoming : held;
  if (!entity.merge) return later;
  const united = { ...later, data: entity.merge(held.data, incoming.data) };
  return sameData(united, held) ? held : united;
}
