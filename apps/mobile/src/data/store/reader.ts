import type { Identified, Table } from '@health/domain/entities/definition';
import { recordKey, type SyncRecord } from '@health/sync/records/record';
import { type Database, Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import type { Reader } from './store';
import { tombstones } from './systemTables';

interface Row {
  id: string;
  body: string;
  stamp: string;
}

export const ID_IS_LISTED = 'id in (select value from json_each(?))';

const withIds = (table: Table, ids: readonly string[], condition = 'true'): Clause =>
  Q.unsafeSqlQuery(`select id, body, stamp from "${table.name}" where ${ID_IS_LISTED} and ${condition}`, [
    JSON.stringify(ids),
  ]);

/** Reads raw rows: WatermelonDB keeps every model it builds, so the heap would grow with history. */
export function createReader(database: Database): Reader {
  const rows = (table: Table, ...clauses: Clause[]): Promise<Row[]> =>
    database.get(table.name).query(clauses).unsafeFetchRaw() as Promise<Row[]>;

  const list = async <Value extends Identified>(
    table: Table<Value>,
    ...clauses: Clause[]
  ): Promise<Value[]> => (await rows(table, ...clauses)).map(({ body }) => JSON.parse(body) as Value);

  const getMany = async <Value extends Identified>(
    table: Table<Value>,
    ids: readonly string[],
  ): Promise<Value[]> =>
    ids.length === 0 ? [] : list(table, withIds(table, ids, `_status is not 'deleted'`));

  return {
    list,
    getMany,
    get: async (table, id) => (await getMany(table, [id]))[0],
    count: (table, ...clauses) => database.get(table.name).query(clauses).fetchCount(),
    async getRecords(entity, ids) {
      const [stored, deleted] = await Promise.all([
        rows(entity, withIds(entity, ids)),
        getMany(
          tombstones,
          ids.map((id) => recordKey(entity.name, id)),
        ),
      ]);
      return [
        ...stored.map(({ id, stamp, body }): SyncRecord => ({
          entity: entity.name,
          id,
          stamp,
          data: JSON.parse(body) as Identified,
        })),
        ...deleted.map(({ recordId, stamp }): SyncRecord => ({
          entity: entity.name,
          id: recordId,
          stamp,
          data: null,
        })),
      ];
    },
  };
}
