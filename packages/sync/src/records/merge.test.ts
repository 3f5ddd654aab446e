import { createRecord, createStepChunks, createWeight, SAMPLE_AT } from '@health/dev/sync/sampleRecords';
import { guidanceSteps } from '@health/domain/guidance/guidanceStep';
import { measurements } from '@health/domain/readings/measurement';
import { MINUTE_MS } from '@health/domain/time/durations';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeRecords } from './merge';
import { formatStamp } from './stamp';

// Small domains make equal stamps and equal values likely.
const stamps = fc
  .record({ author: fc.constantFrom('user', 'automatic'), at: fc.nat(2), node: fc.constantFrom('a', 'b') })
  .map(formatStamp);
const weights = fc.integer({ min: 70, max: 73 }).map((value) => createWeight('a', { value }));
const chunks = fc
  .array(fc.nat(5), { minLength: 1 })
  .map((minutes) => createStepChunks(minutes.map((minute) => SAMPLE_AT + minute * MINUTE_MS))[0]);

describe.each([
  { entity: measurements, values: weights },
  { entity: sampleChunks, values: chunks },
])('merging $entity.name', ({ entity, values }) => {
  const records = fc.record({ stamp: stamps, data: fc.option(values) });
  const merge = (stored, incoming) => mergeRecords(stored, incoming, entity);

  test('is commutative', () => {
    fc.assert(
      fc.property(records, records, (a, b) => void expect(merge(a, b).data).toEqual(merge(b, a).data)),
    );
  });

  test('is associative', () => {
    fc.assert(
      fc.property(records, records, records, (a, b, c) => {
        expect(merge(merge(a, b), c).data).toEqual(merge(a, merge(b, c)).data);
      }),
    );
  });

  test('returns the stored record itself for a repeated version', () => {
    fc.assert(
      fc.property(records, records, (a, b) => {
        const stored = merge(a, b);
        expect(merge(stored, b)).toBe(stored);
      }),
    );
  });

  test('keeps a tombstone whatever the stamps', () => {
    fc.assert(
      fc.property(records, stamps, (record, stamp) => merge({ stamp, data: null }, record).data === null),
    );
  });
});

const snoozedStep = { id: 'a', text: 'Walk', revision: 0, state: 'snoozed', snoozeUntil: '2026-06-12' };
const doneStep = { id: 'a', text: 'Walk', revision: 0, state: 'done' };
const mergeSteps = (stored, incoming) =>
  mergeRecords(createRecord(guidanceSteps, stored), createRecord(guidanceSteps, incoming), guidanceSteps)
    .data;

test("a field that the entity's merge removes stays removed", () => {
  expect(mergeSteps(snoozedStep, doneStep)).toEqual(doneStep);
});

test("a field from a newer app survives the entity's merge", () => {
  expect(mergeSteps({ ...snoozedStep, futureField: 1 }, doneStep)).toEqual({ ...doneStep, futureField: 1 });
});
