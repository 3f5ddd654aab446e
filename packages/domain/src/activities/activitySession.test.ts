import { expect, test } from 'vitest';
import { createSession, createSpan } from '../../../../test/support/activityFixtures';
import { activeSpansOf, withoutImportedTwins } from './activitySession';

const recorded = createSession(0, 30);

test('an imported session that mostly overlaps a recorded one is hidden', () => {
  expect(withoutImportedTwins([recorded, createSession(2, 33, { importId: 'import-1' })])).toEqual([
    recorded,
  ]);
});

test('an imported session that barely overlaps a recorded one is kept', () => {
  expect(withoutImportedTwins([recorded, createSession(28, 60, { importId: 'import-1' })])).toHaveLength(2);
});

test('overlapping pauses are subtracted once', () => {
  const pauses = [createSpan(10, 20), createSpan(5, 15)];
  expect(activeSpansOf({ ...recorded, pauses })).toEqual([createSpan(0, 5), createSpan(20, 30)]);
});
