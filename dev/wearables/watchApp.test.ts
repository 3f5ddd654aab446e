import { entryIn } from '@health/bluetooth/wearables/bangle/logLines';
import { sum } from '@health/domain/lists';
import { keys } from '@health/watch/keypad';
import { watchApp } from '@health/watch/watchApp.generated';
import { expect, test } from 'vitest';
import { createActs } from '../../test/support/wearables/createActs';
import { compileWatchApp } from './compileWatchApp';
import { startFirmware } from './watch/firmware';
import { actOut } from './watch/wearer';

const STEPS_PER_MIN = 108;

function createInstalledWatch(extraFiles = {}) {
  const flash = { ...watchApp.files, ...extraFiles };
  const nowAt = Date.parse('2026-06-10T09:00Z');
  const hardware = {
    serial: '1',
    flash,
    nowAt,
    stepCount: 0,
    charging: false,
    acceptsPairing: true,
    print: () => undefined,
  };
  const firmware = startFirmware(hardware);
  const listPages = () => Object.keys(flash).filter((name) => name.startsWith('htracker.log'));
  const listEntries = () =>
    listPages().flatMap((name) => flash[name].split('\n').flatMap((line) => entryIn(line) ?? []));
  return {
    hardware,
    firmware,
    listPages,
    listEntries,
    recordActs: (...entries) => actOut(createActs(...entries), firmware, hardware),
    countSteps: () => sum(listEntries().flatMap(({ e = [] }) => e.map(([steps]) => steps))),
  };
}

test('the committed build matches its source (run `npm run generate:watch` after a change)', () => {
  expect(watchApp).toEqual(compileWatchApp());
});

test.each([
  ['walk', 18, 220, 1.2],
  ['run', 27, 620, 5],
  ['cycle', 0, 18, 0.6],
])(
  'a %s epoch is logged with its steps, intensity and tilt',
  (activity, expectedSteps, expectedMg, expectedTiltDeg) => {
    const watch = createInstalledWatch();
    watch.recordActs([activity, 2]);
    const [steps, intensityMg, tiltDecideg] = watch.listEntries()[1].e[0];
    expect(steps).toBe(expectedSteps);
    expect(intensityMg / expectedMg).toBeCloseTo(1, 1);
    expect(Math.abs(tiltDecideg / 10 - expectedTiltDeg)).toBeLessThan(0.1 + expectedTiltDeg / 10);
  },
);

test('heart rate is sampled every second minute at rest', () => {
  const watch = createInstalledWatch();
  watch.recordActs(['sit', 4]);
  expect(watch.listEntries().map(({ h = [] }) => h.length)).toEqual([1, 0, 1, 0]);
});

test('heart rate is sampled every five seconds during exercise and for two minutes after it', () => {
  const watch = createInstalledWatch();
  watch.recordActs(['run', 4], ['sit', 6]);
  expect(watch.listEntries().map(({ h = [] }) => h.length)).toEqual([1, 10, 12, 12, 12, 12, 2, 0, 1, 0]);
});

test('opening another app in the middle of a minute loses no steps', () => {
  const watch = createInstalledWatch();
  watch.recordActs(['walk', 1.5]);
  watch.firmware.load();
  watch.recordActs(['walk', 0.5]);
  expect(watch.countSteps()).toBe(2 * STEPS_PER_MIN);
});

test('a step counter reset loses no steps', () => {
  const watch = createInstalledWatch();
  watch.recordActs(['walk', 2]);
  watch.hardware.stepCount = 0;
  watch.recordActs(['walk', 1]);
  expect(watch.countSteps()).toBe(3 * STEPS_PER_MIN);
});

test('a full log evicts its oldest page', () => {
  const fullPages = Array.from({ length: 64 }, (_, page) => [
    `htracker.log${page}\x01`,
    `${'-'.repeat(38_999)}\n`,
  ]);
  const watch = createInstalledWatch(Object.fromEntries(fullPages));
  watch.recordActs(['walk', 1]);
  expect(watch.listPages()).toHaveLength(64);
  expect(watch.listPages()).not.toContain('htracker.log0\x01');
});

test.each([
  ['1', [1]],
  ['5000', [5000]],
  ['307<0', [300]],
  ['0', []],
  ['5001', []],
])('typing %s on the calorie keypad logs %j', (input, expectedKcal) => {
  const { firmware, listEntries } = createInstalledWatch();
  firmware.load('htracker.app.js');
  for (const label of [...input, 'OK']) {
    const key = keys.find((candidate) => candidate.label === label);
    firmware.emit('touch', 1, key);
  }
  expect(listEntries().map(({ kcal }) => kcal)).toEqual(expectedKcal);
});
