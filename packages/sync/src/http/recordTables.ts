import type { Identified } from '@health/domain/entities/definition';
import type { SyncRecord } from '../records/record';

/** Consecutive records with the same entity and field names. Less text to compress than one object per record. */
export interface RecordTable {
  entity: string;
  fields: string[];
  /** The rows are tombstones, whose only field is `id`. */
  deleted: boolean;
  /** Each row is a stamp followed by the values of `fields`. */
  rows: unknown[][];
}

export function packRecords(records: readonly SyncRecord[]): RecordTable[] {
  const tables: RecordTable[] = [];
  for (const { entity, id, stamp, data } of records) {
    const values = (data ?? { id }) as Identified & Record<string, unknown>;
    const fields = Object.keys(values).filter((name) => values[name] !== undefined);
    const row: unknown[] = [stamp];
    for (const name of fields) row.push(values[name]);
    const deleted = data === null;
    const lastTable = tables.at(-1);
    const hasSameLayout =
      lastTable?.entity === entity &&
      lastTable.deleted === deleted &&
      lastTable.fields.length === fields.length &&
      lastTable.fields.every((name, index) => name === fields[index]);
    if (hasSameLayout) lastTable.rows.push(row);
    else tables.push({ entity, fields, deleted, rows: [row] });
  }
  return tables;
}

/** The inverse of `packRecords`. It does not validate ids or stamps. */
export const unpackRecords = (tables: readonly RecordTable[]): SyncRecord[] =>
  tables.flatMap(({ entity, fields, deleted, rows }) =>
    rows.map((row) => {
      const data = {} as Identified & Record<string, unknown>;
      fields.forEach((name, index) => (data[name] = row[index + 1]));
      return { entity, id: data.id, stamp: row[0] as string, data: deleted ? null : data };
    }),
  );
