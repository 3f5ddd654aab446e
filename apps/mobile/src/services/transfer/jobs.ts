import { fail, type Result, succeed } from '@health/domain/result';
import { UserFacingError } from '@health/files/source/errors';
import type { TransferPorts } from './ports';

export type Stage = 'reading' | 'comparing' | 'importing' | 'undoing' | 'restoring' | 'writing';

export interface Progress {
  stage: Stage;
  fraction: number;
}

/** The cancellation signal and progress callback of a job. */
export interface JobOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export type JobFailure = { cause: 'cancelled' } | { cause: 'refused'; message: string };

export type JobResult<Value> = Promise<Result<Value, JobFailure>>;

/** Reports progress and yields to the event loop. Throws `CancelledError` if the job must stop. */
export type YieldProgress = (stage: Stage, fraction: number) => Promise<void>;

/** Rolling back a partial restore would leave tombstones that block the next attempt. */
export const canCancel = (stage: Stage): boolean => stage !== 'undoing' && stage !== 'restoring';

class CancelledError extends Error {}

/** Thrown when the account closes during a job. An interrupted commit resumes when it next opens. */
export class AccountClosingError extends CancelledError {}

const YIELD_INTERVAL_MS = 50;

export interface Jobs {
  run<Value>(jobOptions: JobOptions, job: (yieldProgress: YieldProgress) => Promise<Value>): JobResult<Value>;
  stop(): Promise<void>;
}

/** Runs jobs one at a time, so that a backup never contains a partial import. */
export function startJobs(ports: TransferPorts): Jobs {
  let previousJob: Promise<unknown> = Promise.resolve();
  let isClosing = false;
  let releaseWakeLock: (() => void) | undefined;

  function finishJob(): void {
    releaseWakeLock?.();
    releaseWakeLock = undefined;
  }

  function createYieldProgress({ signal, onProgress }: JobOptions): YieldProgress {
    let lastYield: { stage?: Stage; at: number } = { at: 0 };
    return async (stage, fraction) => {
      // A job that no screen observes may be running in the background, where the lock is unavailable.
      if (onProgress) releaseWakeLock ??= ports.acquireWakeLock();
      if (stage !== lastYield.stage || performance.now() - lastYield.at > YIELD_INTERVAL_MS) {
        onProgress?.({ stage, fraction });
        await new Promise((resolve) => setTimeout(resolve, 0));
        lastYield = { stage, at: performance.now() };
      }
      if (isClosing) throw new AccountClosingError();
      if (signal?.aborted && canCancel(stage)) throw new CancelledError();
    };
  }

  function toJobFailure(error: unknown): Result<never, JobFailure> {
    if (error instanceof CancelledError) return fail({ cause: 'cancelled' });
    if (error instanceof UserFacingError) return fail({ cause: 'refused', message: error.message });
    throw error;
  }

  return {
    run(jobOptions, job) {
      const result = previousJob
        .then(() => job(createYieldProgress(jobOptions)))
        .finally(finishJob)
        .then(succeed, toJobFailure);
      previousJob = Promise.allSettled([result]);
      return result;
    },
    async stop() {
      isClosing = true;
      await previousJob;
    },
  };
}
