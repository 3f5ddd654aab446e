import fc from 'fast-check';
import { expect, test } from 'vitest';
import { localDayOf } from '../time/localDay';
import { packSamples } from './packSamples';
import { sampleChunks, samplesIn } from './sampleChunk';
import { countEncodedSamples, decodeSamples } from './sampleCodec';
import { unpackSamples } from './unpackSamples';
import { groupByLocalDay } from './wornDays';

const MIDNIGHT_AT = Date.parse('2026-06-10T00:00Z');
const DAY_S = 86_400;
const origin = { source: 'watch', sourceId: 'watch' } as const;

const createSamplesArbitrary = (durationS: number) =>
  fc.uniqueArray(
    fc.record(
      {
        at: fc.integer({ min: 0, max: durationS - 1 }).map((second) => MIDNIGHT_AT + second * 1000),
        utcOffsetMin: fc.constantFrom(-660, 0, 60, 345, 840),
        value: fc.integer({ min: 25, max: 250 }),
      },
      { noNullPrototype: true },
    ),
    { selector: ({ at }) => at, minLength: 1, maxLength: 60 },
  );

const sortByTime = (samples) => [...samples].sort((a, b) => a.at - b.at);

// One minute, so that timestamps collide between chunks.
const chunkArbitrary = createSamplesArbitrary(60).map((hr) => packSamples(origin, { hr })[0]);

test('unpacking returns the packed samples in time order', () => {
  fc.assert(
    fc.property(createSamplesArbitrary(3 * DAY_S), (hr) => {
      expect(unpackSamples(packSamples(origin, { hr }), 'hr')).toEqual(sortByTime(hr));
    }),
  );
});

test('countEncodedSamples equals the number of decoded samples for any bytes', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 40 }), (bytes) => {
      const text = Buffer.from(bytes).toString('base64');
      expect(countEncodedSamples(text)).toBe(decodeSamples(text, MIDNIGHT_AT).length);
    }),
  );
});

test('a chunk lists the local day of each of its samples', () => {
  fc.assert(
    fc.property(createSamplesArbitrary(DAY_S), (hr) => {
      const [chunk] = packSamples(origin, { hr });
      expect(sampleChunks.daysOf(chunk)).toEqual(expect.arrayContaining(hr.map(localDayOf)));
    }),
  );
});

test('groupByLocalDay groups each sample by its own UTC offset', () => {
  fc.assert(
    fc.property(createSamplesArbitrary(3 * DAY_S).map(sortByTime), (samples) => {
      const expectedSamples = samples.filter((sample) => localDayOf(sample) === '2026-06-11');
      expect(groupByLocalDay(samples)('2026-06-11')).toEqual(expectedSamples);
    }),
  );
});

test('merging chunks does not depend on their order', () => {
  const { merge } = sampleChunks;
  fc.assert(
    fc.property(chunkArbitrary, chunkArbitrary, chunkArbitrary, (first, second, third) => {
      expect(merge(merge(first, second), third)).toEqual(merge(merge(third, second), first));
    }),
  );
});

test('merging a chunk with itself changes nothing', () => {
  fc.assert(
    fc.property(chunkArbitrary, (chunk) => {
      expect(sampleChunks.merge(chunk, chunk)).toEqual(chunk);
    }),
  );
});

test('arbitrary bytes decode to sorted samples within the day', () => {
  fc.assert(
    fc.property(fc.base64String({ maxLength: 200 }), (text) => {
      const samples = decodeSamples(text, MIDNIGHT_AT);
      const isValid = ({ at }, index) =>
        at > (samples[index - 1]?.at ?? MIDNIGHT_AT - 1) && at < MIDNIGHT_AT + DAY_S * 1000;
      expect(samples.every(isValid)).toBe(true);
    }),
  );
});

test('a chunk with a newer codec version reads as empty', () => {
  const [chunk] = packSamples(origin, { hr: [{ at: MIDNIGHT_AT, utcOffsetMin: 0, value: 60 }] });
  expect(samplesIn({ ...chunk, version: chunk.version + 1 })).toEqual([]);
});
