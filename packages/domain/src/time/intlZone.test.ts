import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createIntlZone } from './intlZone';

test.each([
  ['Europe/Berlin', '2026-10-25T00:59:59Z', 120],
  ['Europe/Berlin', '2026-10-25T01:00:00Z', 60],
  ['America/New_York', '2026-03-08T06:59:59Z', -300],
  ['America/New_York', '2026-03-08T07:00:00Z', -240],
  ['Asia/Kathmandu', '2026-01-01T00:00:00Z', 345],
  ['Pacific/Kiritimati', '2026-12-31T10:00:00Z', 840],
  ['UTC', '2026-01-01T00:00:00Z', 0],
])('the offset of %s at %s is %i minutes', (timeZone, time, expectedOffsetMin) => {
  expect(createIntlZone(timeZone).utcOffsetMinAt(Date.parse(time))).toBe(expectedOffsetMin);
});

test('the offset gives the local time that Intl formats, in any zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const instants = fc.integer({ min: Date.UTC(1980, 0), max: Date.UTC(2040, 0) });
  fc.assert(
    fc.property(timeZones, instants, (timeZone, at) => {
      const wallTime = new Date(at + createIntlZone(timeZone).utcOffsetMinAt(at) * 60_000);
      expect(wallTime.toLocaleString('sv', { timeZone: 'UTC' })).toBe(
        new Date(at).toLocaleString('sv', { timeZone }),
      );
    }),
  );
});
