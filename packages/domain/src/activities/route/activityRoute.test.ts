import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFixes, START_AT } from '../../../../../test/support/activityFixtures';
import { activityRoutes, fixesOf, packRoute } from './activityRoute';

test('packing preserves coordinates to a millionth of a degree', () => {
  const createDegrees = (max: number) =>
    fc.integer({ min: -max * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
  fc.assert(
    fc.property(fc.array(fc.record({ lat: createDegrees(90), lon: createDegrees(180) })), (positions) => {
      const fixes = positions.map(({ lat, lon }, i) => ({ lat, lon, t: START_AT + i * 1000 }));
      expect(fixesOf(packRoute('route', fixes))).toEqual(fixes);
    }),
  );
});

const dayOfFixes = createFixes([{ durationS: 86_400, speedMps: 1 }]);

test('a 24-hour route is downsampled to fit the schema', () => {
  expect(activityRoutes.schema.isValidSync(packRoute('route', dayOfFixes), { strict: true })).toBe(true);
});

test('downsampling keeps the last fix', () => {
  const fixes = dayOfFixes.slice(0, 30_002);
  expect(fixesOf(packRoute('route', fixes)).at(-1)?.t).toBe(fixes.at(-1)?.t);
});
