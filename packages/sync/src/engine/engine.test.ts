import { fail, succeed } from '@health/domain/result';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { sessionEnds } from '../remote/remoteStore';
import { createEngine, POLL_MS } from './engine';

beforeEach(() => {
  vi.useFakeTimers({ now: 0 });
  return () => vi.useRealTimers();
});

/** Starts an engine whose rounds all return `result`, and records when each round ran. */
async function startEngine(result, overrides = {}) {
  const roundTimes = [];
  const engine = createEngine({
    async round() {
      roundTimes.push(Date.now());
      return result;
    },
    isOnline: () => true,
    shouldPoll: () => true,
    onStatus: vi.fn(),
    reportError: vi.fn(),
    ...overrides,
  });
  onTestFinished(() => engine.stop());
  engine.syncNow();
  await vi.advanceTimersByTimeAsync(0);
  return { engine, roundTimes };
}

const UNREACHABLE = fail({ reason: 'unreachable' });

test('polls every POLL_MS in the foreground', async () => {
  const { roundTimes } = await startEngine(succeed('done'));
  await vi.advanceTimersByTimeAsync(2 * POLL_MS);
  expect(roundTimes).toEqual([0, POLL_MS, 2 * POLL_MS]);
});

test('does not poll in the background', async () => {
  const { roundTimes } = await startEngine(succeed('done'), { shouldPoll: () => false });
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(roundTimes).toEqual([0]);
});

test('sends nothing while offline', async () => {
  const { roundTimes } = await startEngine(succeed('done'), { isOnline: () => false });
  await vi.advanceTimersByTimeAsync(HOUR_MS);
  expect(roundTimes).toEqual([]);
});

test('backoff doubles from two seconds to one hour, less up to half for jitter', async () => {
  const { roundTimes } = await startEngine(UNREACHABLE);
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(roundTimes.length).toBeGreaterThan(24);
  roundTimes.slice(1).forEach((time, index) => {
    const maxDelayMs = Math.min(HOUR_MS, 2000 * 2 ** index);
    expect(time - roundTimes[index]).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(time - roundTimes[index]).toBeLessThanOrEqual(maxDelayMs);
  });
});

test('syncNow skips the backoff', async () => {
  const { engine, roundTimes } = await startEngine(UNREACHABLE);
  engine.syncNow();
  expect(roundTimes).toEqual([0, 0]);
});

test('a new write does not skip the backoff', async () => {
  const { engine, roundTimes } = await startEngine(UNREACHABLE);
  engine.nudge();
  expect(roundTimes).toEqual([0]);
});

test('syncNow does not skip Retry-After', async () => {
  const { engine, roundTimes } = await startEngine(fail({ reason: 'tooFast', retryAfterMs: MINUTE_MS }));
  engine.syncNow();
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  expect(roundTimes).toEqual([0, MINUTE_MS]);
});

test('a write during a round causes one more round', async () => {
  const { engine, roundTimes } = await startEngine(succeed('done'));
  for (let i = 0; i < 5; i++) engine.nudge();
  await vi.advanceTimersByTimeAsync(0);
  expect(roundTimes).toEqual([0, 0, 0]);
});

test.each(sessionEnds)('stops after %s', async (reason) => {
  const { roundTimes } = await startEngine(fail({ reason }));
  await vi.advanceTimersByTimeAsync(DAY_MS);
  expect(roundTimes).toEqual([0]);
});
