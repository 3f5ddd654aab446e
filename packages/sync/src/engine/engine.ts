import { fail } from '@health/domain/result';
import { HOUR_MS, SECOND_MS } from '@health/domain/time/durations';
import { type RemoteFailure, sessionEnds } from '../remote/remoteStore';
import type { Round } from './exchange';

export const POLL_MS = 15 * SECOND_MS;
const FIRST_RETRY_MS = 2 * SECOND_MS;

/** `storage` means that the phone's own database failed, as it does on a full disk. */
export type SyncProblem = RemoteFailure['reason'] | 'storage';

export interface EngineStatus {
  syncing: boolean;
  problem?: SyncProblem;
}

export interface EngineOptions {
  round(signal: AbortSignal): Promise<Round>;
  isOnline(): boolean;
  shouldPoll(): boolean;
  /** Called when a sync starts and after each of its rounds. */
  onStatus(status: EngineStatus): void;
  reportError(error: unknown): void;
}

export interface Engine {
  /** There is something to send. It waits out any backoff. */
  nudge(): void;
  /** Forgets the backoff, though never a wait that the server asked for. */
  syncNow(): void;
  /** Gives up the request in flight, whose network has gone. */
  interrupt(): void;
  stop(): Promise<void>;
}

/** Jitter keeps phones that lost the server together from returning together. */
const backoffMs = (failures: number): number =>
  Math.min(HOUR_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2);

/** Decides when to sync. One round runs at a time. */
export function createEngine(options: EngineOptions): Engine {
  const state = { stopped: false, wanted: false, toldToWait: false, failures: 0 };
  let problem: SyncProblem | undefined;
  let running: Promise<void> | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let request = new AbortController();

  function wait(ms: number, then: () => void): void {
    if (!state.stopped) timer = setTimeout(then, ms);
  }

  function retryLater({ reason, retryAfterMs = 0 }: { reason: SyncProblem; retryAfterMs?: number }): void {
    state.stopped ||= sessionEnds.some((end) => end === reason);
    state.toldToWait = retryAfterMs > 0;
    wait(Math.max(backoffMs(++state.failures), Math.min(retryAfterMs, HOUR_MS)), () => {
      state.toldToWait = false;
      start();
    });
  }

  async function run(): Promise<void> {
    options.onStatus({ syncing: true, problem });
    for (;;) {
      state.wanted = false;
      request = new AbortController();
      const round = await options.round(request.signal).catch((error: unknown) => {
        options.reportError(error);
        return fail({ reason: 'storage' });
      });
      problem = round.ok ? undefined : round.failure.reason;
      if (!round.ok) return retryLater(round.failure);
      state.failures = 0;
      if (state.stopped || (round.value === 'done' && !state.wanted)) break;
      options.onStatus({ syncing: true });
    }
    wait(POLL_MS, () => options.shouldPoll() && start());
  }

  function start(): void {
    state.wanted = true;
    if (running || state.stopped || state.toldToWait || !options.isOnline()) return;
    clearTimeout(timer);
    running = run().then(() => {
      running = undefined;
      if (state.wanted && !problem) start();
      if (!running) options.onStatus({ syncing: false, problem });
    });
  }

  return {
    nudge: () => void (state.failures === 0 && start()),
    syncNow() {
      state.failures = 0;
      start();
    },
    interrupt: () => request.abort(),
    async stop() {
      state.stopped = true;
      clearTimeout(timer);
      request.abort();
      await running;
    },
  };
}
