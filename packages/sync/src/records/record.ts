import type { Entity, Identified } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Stamp } from './stamp';

/** One version of one record, as phones and the server exchange it. */
export interface SyncRecord {
  entity: string;
  id: string;
  stamp: Stamp;
  /** `null` is a tombstone, which is permanent and holds no values. */
  data: Identified | null;
}

export const recordKey = (entity: string, recordId: string): string => `${entity}/${recordId}`;

/** The day that a value is about. A profile or a device has none. */
export function dayOfValue(entity: Entity, value: Identified): LocalDay | undefined {
  const day = entity.columnsOf?.(value).day;
  return typeof day === 'string' ? day : entity.daysOf?.(value)[0];
}

/** A schema cannot see inside packed data, so this runs everything that storing the value would run. */
export function isReadable(entity: Entity, value: Identified): boolean {
  try {
    entity.merge?.(value, value);
    entity.columnsOf?.(value);
    entity.daysOf?.(value);
    return true;
  } catch {
    return false;
  }
}
