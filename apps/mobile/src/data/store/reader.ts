import type { Identified, Table } from '@health/domain/entities/definition';
import { recordKey, type SyncRecord } from '@health/sync/records/record';
import type { Stamp } from '@health/sync/records/stamp';
import type { Database } from '@nozbe/watermelondb';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { SerialSql } from './serialSql';
import type { SqlStatement } from './sql';
import type { Reader } from './store';
import { tombstones } from './systemTables';

export const ID_IS_LISTED = 'id in (select value from json_each(?))';

const selectByIds = (table: Table, ids: readonly string[], condition = 'true'): SqlStatement => [
  `select * from "${table.name}" where ${ID_IS_LISTED} and ${condition}`,
  [JSON.stringify(ids)],
];

/** Reads raw rows: WatermelonDB caches every model that it builds, so the heap would grow with history. */
export function createReader(database: Database, connection: SerialSql): Reader {
  /** Returns `jsonExpression` of each row. One JSON array crosses the native boundary faster than many rows. */
  async function fetchJson<Item>(jsonExpression: string, [sql, args]: SqlStatement): Promise<Item[]> {
    const [row] = await connection.all([
      `select group_concat(${jsonExpression}) as items from (${sql})`,
      args,
    ]);
    return JSON.parse(`[${row?.items ?? ''}]`) as Item[];
  }

  const getMany: Reader['getMany'] = async (table, ids) =>
    ids.length === 0 ? [] : fetchJson('body', selectByIds(table, ids, `_status is not 'deleted'`));

  return {
    // SQLite feeds group_concat in the order of a sorted subquery.
    list: (table, ...clauses) =>
      fetchJson('body', encodeQuery(database.get(table.name).query(clauses).serialize())),
    getMany,
    get: async (table, id) => (await getMany(table, [id]))[0],
    count: (table, ...clauses) => database.get(table.name).query(clauses).fetchCount(),
    async getRecords(entity, ids) {
      const stampAndBody = `'[' || json_quote(stamp) || ',' || body || ']'`;
      const versions = await fetchJson<[Stamp, Identified]>(stampAndBody, selectByIds(entity, ids));
      const foundIds = new Set(versions.map(([, { id }]) => id));
      const missingKeys = ids.filter((id) => !foundIds.has(id)).map((id) => recordKey(entity.name, id));
      const deletions = await getMany(tombstones, missingKeys);
      return [
        ...versions.map(([stamp, data]): SyncRecord => ({ entity: entity.name, id: data.id, stamp, data })),
        ...deletions.map(({ recordId, stamp }): SyncRecord => ({
          entity: entity.name,
          id: recordId,
          stamp,
          data: null,
        })),
      ];
    },
  };
}
