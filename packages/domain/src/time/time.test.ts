import { createManualClock } from '@health/dev/node/manualClock';
import { assert, constantFrom, integer, property } from 'fast-check';
import { expect, test } from 'vitest';
import { createDateFormats } from '../format/dateFormats';
import { readPastMoment, toTypedMoment } from '../input/momentInput';
import { momentOfWallTime, momentsShowing, wallTimeOf } from './moment';

const berlin = createManualClock('2026-11-01T12:00Z', 'Europe/Berlin');

test('the hour that repeats has two moments and the skipped hour has none', () => {
  expect(
    momentsShowing(Date.parse('2026-10-25T02:30Z'), berlin).map(({ utcOffsetMin }) => utcOffsetMin),
  ).toEqual([120, 60]);
  expect(momentsShowing(Date.parse('2026-03-29T02:30Z'), berlin)).toEqual([]);
});

test('every wall time reads the same after being placed in a zone', () => {
  const zones = constantFrom(
    'Europe/Berlin',
    'America/Los_Angeles',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
  );
  assert(
    property(integer({ min: 0, max: 17_520 }), zones, (halfHours, zone) => {
      const wallTime = Date.UTC(2026, 0, 1) + halfHours * 1_800_000;
      expect(wallTimeOf(momentOfWallTime(wallTime, createManualClock(0, zone)))).toBe(wallTime);
    }),
  );
});

test('a reading taken in London keeps its time and zone when edited in Los Angeles', () => {
  const taken = { at: Date.parse('2026-01-12T07:00:42Z'), utcOffsetMin: 0 };
  const losAngeles = createManualClock('2026-01-20T00:00Z', 'America/Los_Angeles');
  expect(createDateFormats('en-GB').relativeMoment(taken, '2026-01-19')).toMatch(/^Mon,? 12 Jan, 0?7:00$/);
  expect(readPastMoment(toTypedMoment(taken), losAngeles).value).toEqual(taken);
  expect(readPastMoment({ ...toTypedMoment(taken), time: '07:30' }, losAngeles).value).toEqual({
    at: Date.parse('2026-01-12T07:30Z'),
    utcOffsetMin: 0,
  });
});

test.each([
  [{ time: '13:01' }, 'cannot be in the future'],
  [{ day: '' }, 'Enter a full date and time'],
  [{ day: '0026-11-01' }, '1970 or later'],
])('the moment %j is refused', (change, message) => {
  const now = toTypedMoment({ at: berlin.now(), utcOffsetMin: 60 });
  expect(readPastMoment({ ...now, ...change }, berlin).failure).toMatch(message);
});
