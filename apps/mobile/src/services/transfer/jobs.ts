import { fail, type Result, succeed } from '@health/domain/result';
import { Refusal } from '@health/files/source/refusal';
import type { TransferPorts } from './ports';

export type Stage = 'reading' | 'comparing' | 'importing' | 'undoing' | 'restoring' | 'writing';

export interface Progress {
  stage: Stage;
  fraction: number;
}

/** How a screen follows and cancels long work. */
export interface Watcher {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export type Stop = { cause: 'cancelled' } | { cause: 'refused'; message: string };

export type Outcome<Value> = Promise<Result<Value, Stop>>;

/** Reports progress and lets the screen draw. Throws if the work must stop. */
export type Pause = (stage: Stage, fraction: number) => Promise<void>;

/** Taking back half a restore would leave tombstones that block the next attempt. */
export const canCancel = (stage: Stage): boolean => stage !== 'undoing' && stage !== 'restoring';

class Cancelled extends Error {}

/** The account is closing. What is left of the work is picked up when it next opens. */
export class Closing extends Cancelled {}

const WORK_BETWEEN_FRAMES_MS = 50;

export interface Jobs {
  run<Value>(watcher: Watcher, work: (pause: Pause) => Promise<Value>): Outcome<Value>;
  stop(): Promise<void>;
}

/** Runs jobs one at a time, so that a backup never contains a partial import. */
export function startJobs(ports: TransferPorts): Jobs {
  let previous: Promise<unknown> = Promise.resolve();
  let closing = false;
  let releaseWakeLock: (() => void) | undefined;

  function finishJob(): void {
    releaseWakeLock?.();
    releaseWakeLock = undefined;
  }

  function createPause({ signal, onProgress }: Watcher): Pause {
    let last: { stage?: Stage; at: number } = { at: 0 };
    return async (stage, fraction) => {
      // A job that no screen observes may be running in the background, where the lock is unavailable.
      if (onProgress) releaseWakeLock ??= ports.acquireWakeLock();
      if (stage !== last.stage || performance.now() - last.at > WORK_BETWEEN_FRAMES_MS) {
        onProgress?.({ stage, fraction });
        await new Promise((resolve) => setTimeout(resolve, 0));
        last = { stage, at: performance.now() };
      }
      if (closing) throw new Closing();
      if (signal?.aborted && canCancel(stage)) throw new Cancelled();
    };
  }

  function toStop(error: unknown): Result<never, Stop> {
    if (error instanceof Cancelled) return fail({ cause: 'cancelled' });
    if (error instanceof Refusal) return fail({ cause: 'refused', message: error.message });
    throw error;
  }

  return {
    run(watcher, work) {
      const outcome = previous
        .then(() => work(createPause(watcher)))
        .finally(finishJob)
        .then(succeed, toStop);
      previous = Promise.allSettled([outcome]);
      return outcome;
    },
    async stop() {
      closing = true;
      await previous;
    },
  };
}
