import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/localDay';
import { paceOn, projectedDay } from './pace';
import { TREND_MEMORY_DAYS, weightTrend } from './weightTrend';

const daysOf = (values) =>
  values.flatMap((value, i) => (value === null ? [] : { day: addDays('2026-01-01', i), value }));

const histories = fc
  .array(fc.option(fc.double({ min: 40, max: 200, noNaN: true }), { freq: 2 }), {
    minLength: 80,
    maxLength: 150,
  })
  .map(daysOf);

test('the trend stays within the weigh-ins, and does not depend on how much older history is given', () => {
  fc.assert(
    fc.property(histories, (days) => {
      const last = weightTrend(days).at(-1);
      const remembered = days.filter(({ day }) => day > addDays(last.day, -TREND_MEMORY_DAYS));
      const values = remembered.map(({ value }) => value);
      expect(weightTrend(remembered).at(-1)).toEqual(last);
      expect(last.value).toBeGreaterThan(Math.min(...values) - 1e-9);
      expect(last.value).toBeLessThan(Math.max(...values) + 1e-9);
    }),
    { numRuns: 30 },
  );
});

test('the longer a gap, the more the next weigh-in counts', () => {
  const after = (gapDays) =>
    weightTrend(daysOf([...Array(30).fill(90), ...Array(gapDays).fill(null), 80])).at(-1).value;
  expect([0, 7, 21, 90].map(after).map(Math.round)).toEqual([89, 88, 85, 80]);
});

test('daily swings give no clear rate and no date', () => {
  const pace = paceOn(
    daysOf([80, 81, 79.4, 80.6, 79.5, 80.9, 79.6, 80.2, 80.8, 79.3, 80.4, 79.5]),
    '2026-01-12',
  );
  expect(pace.clear).toBe(false);
  expect(projectedDay(pace, -2, '2026-01-12')).toBeUndefined();
});

test('a few days give no rate, and a weight heading the other way gives no date', () => {
  expect(paceOn(daysOf([82, 81, 80]), '2026-01-03')).toBeUndefined();
  expect(projectedDay({ perWeek: 0.5, clear: true }, -2, '2026-01-01')).toBeUndefined();
  expect(projectedDay({ perWeek: 0.5, clear: true }, 2, '2026-01-01')).toBe('2026-01-29');
});
