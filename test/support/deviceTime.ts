import { createManualClock } from '@health/dev/node/manualClock';
import { onTestFinished, vi } from 'vitest';

const SIMULATED_TIMEOUT_MS = 10 * 60_000;

/** Installs fake timers and returns a clock that follows them. */
export function startSimulatedTime(time = '2026-06-10T09:00:00Z', timeZone = 'Europe/London') {
  vi.useFakeTimers({
    now: new Date(time),
    toFake: ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
  });
  onTestFinished(() => void vi.useRealTimers());
  const { utcOffsetMinAt, moveTo } = createManualClock(time, timeZone);
  return {
    now: () => Date.now(),
    utcOffsetMinAt,
    setTimeZone: moveTo,
    /** These two move the clock without firing timers. */
    setTime: (next: string) => void vi.setSystemTime(next),
    skipTime: (ms: number) => void vi.setSystemTime(Date.now() + ms),
  };
}

export const advanceTime = (ms: number) => vi.advanceTimersByTimeAsync(ms);

/** Fires fake timers until `promise` settles, and returns its result. */
export async function runUntilSettled<Value>(promise: Promise<Value>) {
  const deadline = Date.now() + SIMULATED_TIMEOUT_MS;
  let settled = false;
  void Promise.allSettled([promise]).then(() => (settled = true));
  await advanceTime(0);
  while (!settled) {
    if (Date.now() > deadline)
      throw new Error(`promise did not settle within ${SIMULATED_TIMEOUT_MS} ms of simulated time`);
    await (vi.getTimerCount() > 0 ? vi.advanceTimersToNextTimerAsync() : advanceTime(100));
  }
  return promise;
}
