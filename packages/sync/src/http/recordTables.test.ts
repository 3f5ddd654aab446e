import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { packRecords, unpackRecords } from './recordTables';

const values = fc.record(
  { note: fc.option(fc.jsonValue({ maxDepth: 1 }), { nil: undefined }), id: fc.uuid(), value: fc.nat() },
  { requiredKeys: ['id'] },
);
const records = fc
  .tuple(fc.constantFrom('first', 'second'), fc.uuid(), values, fc.boolean())
  .map(([entity, stamp, value, isDeleted]) => ({
    entity,
    id: value.id,
    stamp,
    data: isDeleted ? null : value,
  }));

test('packing and unpacking preserves the JSON text of the records, in order', () => {
  fc.assert(
    fc.property(fc.array(records), (batch) => {
      const tables = JSON.parse(JSON.stringify(packRecords(batch)));
      expect(JSON.stringify(unpackRecords(tables))).toBe(JSON.stringify(batch));
    }),
  );
});

test('consecutive records with the same fields share a table', () => {
  const batch = ['a', 'b'].map((id) => ({ entity: 'first', id, stamp: 's', data: { id, value: 1 } }));
  expect(packRecords(batch)).toHaveLength(1);
});
