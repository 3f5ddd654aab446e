import { exchange } from '@health/sync/engine/exchange';
import type { Replica } from '@health/sync/engine/replica';
import type { SyncRecord } from '@health/sync/records/record';
import type { Cursor, RemoteStore } from '@health/sync/remote/remoteStore';

const MAX_ROUNDS = 5000;

/** Runs sync rounds, without timers, until there is nothing to push or pull. Throws at the first failure. */
export async function syncUntilIdle(replica: Replica, remote: RemoteStore): Promise<void> {
  for (let roundCount = 0; roundCount < MAX_ROUNDS; roundCount++) {
    const round = await exchange(replica, remote);
    if (!round.ok) throw new Error(`Sync round failed: ${round.failure.reason}`);
    if (round.value === 'done') return;
  }
  throw new Error(`Sync did not finish within ${MAX_ROUNDS} rounds`);
}

export async function pullAllRecords(remote: RemoteStore, startCursor?: Cursor): Promise<SyncRecord[]> {
  const page = await remote.pull(startCursor);
  if (!page.ok) throw new Error(`Pull failed: ${page.failure.reason}`);
  const { records, remaining, cursor } = page.value;
  return remaining === 0 ? records : records.concat(await pullAllRecords(remote, cursor));
}
