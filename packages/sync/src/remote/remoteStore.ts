import type { Result } from '@health/domain/result';
import type { SyncRecord } from '../records/record';
import type { Stamp } from '../records/stamp';

export const MAX_BATCH_RECORDS = 2500;

/** A phone's place in an account's changes. Only the server looks inside it. */
export type Cursor = string;

export const refusalReasons = ['invalid', 'unknownEntity', 'tooLarge'] as const;

export interface Refusal {
  /** The record's place in the batch. */
  index: number;
  reason: (typeof refusalReasons)[number];
  message: string;
}

export interface Progress {
  cursor: Cursor;
  /** At most this many records are still to be pulled. */
  remaining: number;
  /** The server's time, which corrects the phone's clock. */
  now: number;
}

export interface Push {
  records: SyncRecord[];
  cursor?: Cursor;
}

/** A record in neither list is safely stored. */
export interface PushReply extends Progress {
  refused: Refusal[];
  /** Records that were stamped in the future, each with the stamp to send it under. */
  early: { index: number; stamp: Stamp }[];
}

export interface Page extends Progress {
  records: SyncRecord[];
}

/** Why the server will hear no more from this phone until it signs in again. */
export const sessionEnds = ['signedOut', 'forbidden', 'accountErased'] as const;

export type SessionEnd = (typeof sessionEnds)[number];

export interface RemoteFailure {
  /** `historyChanged` means that the server has lost a write that the cursor has seen. */
  reason: SessionEnd | 'unreachable' | 'tooFast' | 'historyChanged' | 'tooLarge' | 'invalid';
  retryAfterMs?: number;
}

/** One account's records on the server. Either call may be repeated without harm. */
export interface RemoteStore {
  push(push: Push, signal?: AbortSignal): Promise<Result<PushReply, RemoteFailure>>;
  /** With no cursor, it starts with the profile and works back from the latest day. */
  pull(cursor: Cursor | undefined, signal?: AbortSignal): Promise<Result<Page, RemoteFailure>>;
}
