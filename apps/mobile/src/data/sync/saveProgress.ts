import type { Progress } from '@health/sync/remote/remoteStore';
import type { Transaction } from '../store/store';
import { getSyncState } from '../store/syncState';
import { syncStates } from '../store/systemTables';

/** Commits the cursor together with whatever it stands for. */
export async function saveProgress(
  transaction: Transaction,
  { cursor, remaining, now }: Progress,
  { phoneTime, received }: { phoneTime: number; received: number },
): Promise<void> {
  const before = await getSyncState(transaction);
  transaction.put(syncStates, [
    {
      id: before.id,
      cursor,
      remaining,
      received: remaining === 0 ? 0 : before.received + received,
      caughtUpOnce: before.caughtUpOnce || remaining === 0,
      clockErrorMs: phoneTime - now,
      lastContactAt: now,
    },
  ]);
}
