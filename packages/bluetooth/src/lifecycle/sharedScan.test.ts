import { MINUTE_MS } from '@health/domain/time/durations';
import { expect, onTestFinished, test, vi } from 'vitest';
import { sharedScan } from './sharedScan';

function setUpScan() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const radioScans = [];
  const scan = sharedScan({
    scan(services, onAdvert) {
      const radioScan = { services, onAdvert, isActive: true };
      radioScans.push(radioScan);
      return () => (radioScan.isActive = false);
    },
  });
  const listActiveFilters = () =>
    radioScans.filter(({ isActive }) => isActive).map(({ services }) => services);
  return { scan, radioScans, listActiveFilters };
}

test('listeners share one scan for the union of their services', () => {
  const { scan, listActiveFilters } = setUpScan();
  scan(['cuff'], vi.fn());
  scan(['scale'], vi.fn());
  expect(listActiveFilters()).toEqual([['cuff', 'scale']]);
});

test('the scan stops with its last listener', () => {
  const { scan, listActiveFilters } = setUpScan();
  scan(['cuff'], vi.fn())();
  expect(listActiveFilters()).toEqual([]);
});

test('a sixth start within 30 seconds is deferred', () => {
  const { scan, listActiveFilters } = setUpScan();
  for (let index = 0; index < 5; index++) scan(['cuff'], vi.fn())();
  scan(['cuff'], vi.fn());
  vi.advanceTimersByTime(30_000);
  expect(listActiveFilters()).toEqual([]);
  vi.advanceTimersByTime(1000);
  expect(listActiveFilters()).toEqual([['cuff']]);
});

test('the service filter is restored after an unfiltered listener stops', () => {
  const { scan, listActiveFilters } = setUpScan();
  scan(['cuff'], vi.fn());
  scan([], vi.fn())();
  vi.advanceTimersByTime(MINUTE_MS);
  expect(listActiveFilters()).toEqual([['cuff']]);
});

test('a scan is restarted before Android demotes it at 30 minutes', () => {
  const { scan, radioScans } = setUpScan();
  scan(['cuff'], vi.fn());
  vi.advanceTimersByTime(29 * MINUTE_MS);
  expect(radioScans.map(({ isActive }) => isActive)).toEqual([false, true]);
});
