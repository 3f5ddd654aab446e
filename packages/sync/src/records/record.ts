import type { Identified } from '@health/domain/entities/definition';
import type { Stamp } from './stamp';

/** One version of one record, as phones and the server exchange it. */
export interface SyncRecord {
  entity: string;
  id: string;
  stamp: Stamp;
  /** `null` is a tombstone, which is permanent and holds no values. */
  data: Identified | null;
}
