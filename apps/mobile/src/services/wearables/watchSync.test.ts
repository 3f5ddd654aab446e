import { checksumOf } from '@health/bluetooth/wearables/bangle/logLines';
import { walkSteps } from '@health/dev/wearables/routines';
import { foodEntries } from '@health/domain/food/foodEntry';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@health/domain/time/durations';
import { autorun } from 'mobx';
import { expect, onTestFinished, test } from 'vitest';
import { createActs } from '../../../../../test/support/wearables/createActs';
import { createPhoneWithWatch } from '../../../../../test/support/wearables/wearablePhone';
import { logCursorOf } from '../../data/wearables/saveBatch';

const FIRST_PAGE = 'htracker.log0\x01';

/** Passes each log line that the watch sends, with its 1-based number, through `transformLine`. */
function interceptLogLines({ hardware }, transformLine: (line: string, lineNumber: number) => string) {
  const { print } = hardware;
  let lineCount = 0;
  hardware.print = (text) => print(text.includes('*') ? transformLine(text, ++lineCount) : text);
}

function rewriteLog({ hardware: { flash } }, transformLines: (lines: string[]) => string[]) {
  flash[FIRST_PAGE] = `${transformLines(flash[FIRST_PAGE].trim().split('\n')).join('\n')}\n`;
}

function encodeLogLine(entry: object) {
  const json = JSON.stringify(entry);
  return `${json}*${checksumOf(json)}`;
}

/** Fills two log pages: 6480 steps on 9 June and 1080 on 10 June. */
const recordBacklog = (watch, clock) =>
  watch.wear(createActs(['walk', 60], ['sit', 1130], ['walk', 10]), clock.now() - DAY_MS);

const resetCursor = ({ store, device }) =>
  store.write((transaction) => logCursorOf(device.id).set(transaction, undefined));

test('an interrupted sync resumes after the last stored page', async () => {
  const { watch, clock, syncDevices, getDayValue } = await createPhoneWithWatch();
  recordBacklog(watch, clock);
  const failingLineNumber = 1100;
  const sentLines = [];
  interceptLogLines(watch, (line, lineNumber) => {
    sentLines.push(line);
    if (lineNumber === failingLineNumber) watch.dropLink();
    return line;
  });

  expect(await syncDevices()).toEqual(['failed']);
  await syncDevices();
  expect(await getDayValue('steps', '2026-06-09')).toBe(6480);
  expect(await getDayValue('steps', '2026-06-10')).toBe(1080);
  expect(sentLines.filter((line) => line === sentLines[0])).toHaveLength(1);
});

test('a sync of several pages reports progress', async () => {
  const { watch, clock, syncDevices, devices, device } = await createPhoneWithWatch();
  recordBacklog(watch, clock);
  const fractions = [];
  onTestFinished(autorun(() => fractions.push(devices.statusOf(device.id).progress)));
  await syncDevices();
  expect(fractions.filter((fraction) => fraction > 0 && fraction < 1)).not.toEqual([]);
});

test('a retransmitted log duplicates neither steps nor calorie entries', async () => {
  const phone = await createPhoneWithWatch();
  walkSteps(phone.watch, 3000);
  phone.watch.enterCalories(300);
  await phone.syncDevices();

  await resetCursor(phone);
  await phone.syncDevices();
  expect(await phone.getDayValue('steps')).toBe(3000);
  expect(await phone.store.count(foodEntries)).toBe(1);
});

test('a retransmitted log does not restore a deleted day', async () => {
  const phone = await createPhoneWithWatch();
  walkSteps(phone.watch, 3000);
  await phone.syncDevices();
  await phone.wearables.removeDay('steps', '2026-06-10');

  await resetCursor(phone);
  await phone.syncDevices();
  expect(await phone.getDayValue('steps')).toBeUndefined();
});

test('a calorie entry triggers a sync', async () => {
  const { watch, store } = await createPhoneWithWatch();
  watch.enterCalories(300);
  await expect
    .poll(() => store.list(foodEntries), { timeout: 30_000 })
    .toMatchObject([{ kcal: 300, source: 'watch' }]);
});

test('two equal calorie entries are stored as two', async () => {
  const { watch, clock, store, syncDevices } = await createPhoneWithWatch();
  watch.enterCalories(300);
  clock.advance(5000);
  watch.enterCalories(300);
  await syncDevices();
  expect(await store.count(foodEntries)).toBe(2);
});

test('a line corrupted in transit is fetched again', async () => {
  const { watch, syncDevices, getDayValue } = await createPhoneWithWatch();
  walkSteps(watch, 1080);
  interceptLogLines(watch, (line, lineNumber) => (lineNumber === 4 ? line.replace('[18,', '[58,') : line));
  await syncDevices();
  expect(await getDayValue('steps')).toBe(1080);
});

test.each([
  ['reversed lines', (lines) => lines.reverse(), 1080],
  ['duplicate lines', (lines) => [...lines, ...lines], 1080],
  ['malformed lines', (lines) => ['{"t":', '###', ...lines], 1080],
  ['a truncated line', ([first, second, ...rest]) => [first.slice(0, 30) + second, ...rest], 972],
])('a log with %s gives the steps of its valid lines', async (_name, transformLines, expectedSteps) => {
  const { watch, syncDevices, getDayValue } = await createPhoneWithWatch();
  walkSteps(watch, 1080);
  rewriteLog(watch, transformLines);
  expect(await syncDevices()).toEqual(['synced']);
  expect(await getDayValue('steps')).toBe(expectedSteps);
});

test('out-of-range step counts and heart rates are dropped from a valid line', async () => {
  const { watch, clock, syncDevices, getDayValue, getDayRollup } = await createPhoneWithWatch();
  const t = clock.now() / MINUTE_MS - 100;
  const entry = {
    t,
    z: 60,
    m: [0, 0],
    e: [
      [65_000, 10, 10],
      [18, 200, 10],
    ],
    h: [
      [0, 0],
      [5, 255],
      [10, 80],
    ],
  };
  walkSteps(watch, 108);
  rewriteLog(watch, () => [encodeLogLine(entry)]);
  await syncDevices();
  expect(await getDayValue('steps')).toBe(18);
  expect(await getDayRollup('hr')).toMatchObject({ min: 80, max: 80 });
});

test('steps in both occurrences of the repeated hour are kept, and later steps still arrive', async () => {
  const { watch, clock, syncDevices, getDayValue } = await createPhoneWithWatch({
    time: '2026-10-24T20:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  clock.set('2026-10-26T09:00+01:00');
  watch.wear([{ doing: 'walk', minutes: 1, steps: 100 }], Date.parse('2026-10-25T02:30+02:00'));
  watch.wear([{ doing: 'walk', minutes: 1, steps: 50 }], Date.parse('2026-10-25T02:30+01:00'));
  walkSteps(watch, 20);
  await syncDevices();
  expect(await getDayValue('steps', '2026-10-25')).toBe(150);
  expect(await getDayValue('steps', '2026-10-26')).toBe(20);
});

test('steps logged with a stale daylight-saving offset keep their true local day', async () => {
  const { watch, clock, syncDevices, getDayValue } = await createPhoneWithWatch({
    time: '2026-10-24T20:00+02:00',
    timeZone: 'Europe/Berlin',
  });
  clock.set('2026-10-26T09:00+01:00');
  watch.wear([{ doing: 'walk', minutes: 1, steps: 70 }], Date.parse('2026-10-25T23:30+01:00'));
  await syncDevices();
  expect(await getDayValue('steps', '2026-10-25')).toBe(70);
});

test('a sync sets the time zone of the watch', async () => {
  const { watch, clock, syncDevices } = await createPhoneWithWatch();
  clock.moveTo('Asia/Kolkata');
  await syncDevices();
  expect(JSON.parse(watch.hardware.flash['setting.json']).timezone).toBe(5.5);
});

test('steps logged after the watch clock reset to 1970 are dated by the phone clock', async () => {
  const { watch, clock, syncDevices, getDayValue } = await createPhoneWithWatch();
  watch.setClock(0);
  clock.advance(2 * HOUR_MS);
  walkSteps(watch, 2000);
  await syncDevices();
  expect(await getDayValue('steps')).toBe(2000);
});
