import type { SyncRecord } from '../records/record';
import type { Cursor, Page, PushReply, Refusal } from '../remote/remoteStore';

/** Records on their way to the server. They stay queued until one of its methods says otherwise. */
export interface Outgoing {
  records: SyncRecord[];
  acknowledge(reply: PushReply): Promise<void>;
  /** Counts a failed attempt, which halves the next batch. */
  postpone(): Promise<void>;
  setAside(refusal: Refusal): Promise<void>;
}

/** The phone's copy of an account, as the engine sees it. Each call commits whole or not at all. */
export interface Replica {
  getCursor(): Promise<Cursor | undefined>;
  hasWaiting(): Promise<boolean>;
  nextOutgoing(): Promise<Outgoing | undefined>;
  receive(page: Page): Promise<void>;
  /** Forgets the cursor and queues every record and tombstone. */
  startOver(): Promise<void>;
}
