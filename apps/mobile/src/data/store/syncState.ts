import type { Reader } from './store';
import { type SyncState, syncStates } from './systemTables';

const INITIAL: SyncState = { id: 'state', clockErrorMs: 0, received: 0, remaining: 0, caughtUpOnce: false };

export const getSyncState = async (reader: Reader): Promise<SyncState> =>
  (await reader.get(syncStates, INITIAL.id)) ?? INITIAL;

/** The server's time as well as the phone can tell, and never before the last time that the server gave. */
export const correctedTime = ({ clockErrorMs, lastContactAt = 0 }: SyncState, phoneTime: number): number =>
  Math.max(Math.round(phoneTime - clockErrorMs), lastContactAt);
