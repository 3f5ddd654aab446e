import { idField } from '@health/domain/entities/fields';
import { type RecordTable, unpackRecords } from '@health/sync/http/recordTables';
import { CURSOR_PATTERN } from '@health/sync/ledger/cursor';
import type { SyncRecord } from '@health/sync/records/record';
import { STAMP_PATTERN } from '@health/sync/records/stamp';
import { MAX_BATCH_RECORDS, type Push } from '@health/sync/remote/remoteStore';
import { array, boolean, type InferType, object, string } from 'yup';
import { ApiError } from '../http/errors';
import { toJsonSchema } from '../http/jsonSchema';
import { compileCheck } from '../http/validation';

const MAX_FIELD_COUNT = 64;
// The leading letter excludes __proto__.
const FIELD_NAME_PATTERN = /^[A-Za-z]\w{0,47}$/;

export const cursorField = string().matches(CURSOR_PATTERN);
export const stampField = string().matches(STAMP_PATTERN).required();
export const recordsField = array(
  object({
    entity: idField.required(),
    id: idField.required(),
    stamp: stampField,
    data: object().nullable().defined(),
  }),
).max(MAX_BATCH_RECORDS);

const tableSchema = object({
  entity: idField.required(),
  fields: array(string().matches(FIELD_NAME_PATTERN).required()).max(MAX_FIELD_COUNT).required(),
  deleted: boolean().required(),
  rows: array(array().required())
    .required()
    .meta({ description: 'Each row is a stamp followed by the values of `fields`' }),
});

export const pushBody = object({
  cursor: cursorField,
  records: recordsField,
  tables: array(tableSchema)
    .max(MAX_BATCH_RECORDS)
    .meta({ description: 'Further records, in a compact form' }),
});

const findRecordsError = compileCheck(toJsonSchema(object({ records: recordsField })));

/** Unpacks `tables` and appends their rows to `records`. Throws a 400 or 413 if the result is not a valid batch. */
export function parsePush(body: InferType<typeof pushBody>): Push {
  const plainRecords = (body.records ?? []) as SyncRecord[];
  const tables: RecordTable[] = body.tables ?? [];
  const recordCount = tables.reduce((count, { rows }) => count + rows.length, plainRecords.length);
  if (recordCount > MAX_BATCH_RECORDS) {
    throw new ApiError('tooLarge', {
      message: `The push has ${recordCount} records, and the limit is ${MAX_BATCH_RECORDS}`,
    });
  }
  const records = [...plainRecords, ...unpackRecords(tables)];
  const message = findRecordsError({ records });
  if (message) throw new ApiError('invalid', { message });
  return { records, cursor: body.cursor };
}
