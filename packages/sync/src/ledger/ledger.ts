import type { Entity, Identified } from '@health/domain/entities/definition';
import { profiles } from '@health/domain/profile/profile';
import { DAY_MS } from '@health/domain/time/durations';
import { type LocalDay, midnightOf } from '@health/domain/time/localDay';
import { dayOfValue, type SyncRecord } from '../records/record';

/** The counter after a write, with a random mark that a restored server cannot make again. */
export interface Head {
  seq: number;
  mark: string;
}

export const EMPTY_HEAD: Head = { seq: 0, mark: '0' };

export interface Place {
  seq: number;
  /** A new phone gets the highest first. */
  recency: number;
}

export interface Entry extends SyncRecord, Place {}

/** One account's records as the server holds them, seen from inside one transaction. Lists may stop short. */
export interface Ledger {
  head: Head;
  hasWrite(head: Head): Promise<boolean>;
  count(): Promise<number>;
  find(records: readonly Pick<SyncRecord, 'entity' | 'id'>[]): Promise<Entry[]>;
  listAfter(seq: number, limit: number): Promise<Entry[]>;
  listHistoryBefore(place: Place, limit: number): Promise<Entry[]>;
  /** `replacedEntries` are the stored versions of those `entries` that already exist. */
  append(entries: readonly Entry[], head: Head, replacedEntries: readonly Entry[]): Promise<void>;
}

const UNDATED = 1_000_000;
const PROFILE = UNDATED + 1;
// An undone import can leave many thousands of tombstones, and they show nothing.
const DELETED = -UNDATED;

export const HISTORY_START: Place = { recency: PROFILE + 1, seq: 0 };

export const recencyOfDay = (day: LocalDay): number => midnightOf(day) / DAY_MS;

export function recencyOf(entity: Entity, value: Identified | null): number {
  if (!value) return DELETED;
  if (entity === profiles) return PROFILE;
  const recency = recencyOfDay(dayOfValue(entity, value) ?? '');
  return Number.isInteger(recency) ? recency : UNDATED;
}
