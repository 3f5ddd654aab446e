import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { correctedStamp, formatStamp, parseStamp, stampAfter } from './stamp';

const NOW = Date.UTC(2026, 5, 10);
const timestamps = fc.integer({ min: 0, max: Date.UTC(2200, 0, 1) });
const createParts = (at: number, author = 'user') => ({ author, at, node: 'a' });
const createStamp = (at: number, author?: string) => formatStamp(createParts(at, author));

test('parseStamp inverts formatStamp', () => {
  fc.assert(
    fc.property(timestamps, (at) => void expect(parseStamp(createStamp(at))).toEqual(createParts(at))),
  );
});

test('stamps of one author sort as text in time order', () => {
  fc.assert(fc.property(timestamps, timestamps, (a, b) => createStamp(a) < createStamp(b) === a < b));
});

test("a user's stamp sorts after every automatic stamp", () => {
  fc.assert(fc.property(timestamps, timestamps, (a, b) => createStamp(a) > createStamp(b, 'automatic')));
});

test('stampAfter exceeds the previous stamp for any clock value', () => {
  fc.assert(
    fc.property(
      timestamps,
      timestamps,
      (a, b) => stampAfter(createStamp(a), createParts(b)) > createStamp(a),
    ),
  );
});

test('a stamp within the clock tolerance is not corrected', () => {
  expect(correctedStamp(createStamp(NOW + 5000), undefined, NOW)).toBeUndefined();
});

test('a stamp beyond the clock tolerance is corrected to the server time', () => {
  expect(correctedStamp(createStamp(NOW + 5001), undefined, NOW)).toBe(createStamp(NOW));
});
