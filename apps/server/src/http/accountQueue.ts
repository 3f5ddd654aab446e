import { SECOND_MS } from '@health/domain/time/durations';
import { takeTurns } from '@health/sync/takeTurns';
import { ApiError } from './errors';

/** Runs each account's expensive tasks one at a time, so that one account cannot exhaust the connection pool. */
export interface AccountQueue {
  /** Rejects with a 429 if the account's queue is full. */
  runTask<Value>(uid: string, task: () => Promise<Value>): Promise<Value>;
}

export function createAccountQueue(maxTaskCount: number): AccountQueue {
  const queuesByUid = new Map<string, { taskCount: number; enqueue: ReturnType<typeof takeTurns> }>();
  return {
    async runTask(uid, task) {
      const queue = queuesByUid.get(uid) ?? { taskCount: 0, enqueue: takeTurns() };
      if (queue.taskCount >= maxTaskCount) throw new ApiError('tooFast', { retryAfterMs: SECOND_MS });
      queuesByUid.set(uid, queue);
      queue.taskCount += 1;
      try {
        return await queue.enqueue(task);
      } finally {
        queue.taskCount -= 1;
        if (queue.taskCount === 0) queuesByUid.delete(uid);
      }
    },
  };
}
