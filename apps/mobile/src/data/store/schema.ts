import type { Table } from '@health/domain/entities/definition';
import { type AppSchema, appSchema, tableSchema, type TableSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/** A change to a released table or index needs a higher version and a migration to it. */
export const SCHEMA_VERSION = 1;

export const migrations = schemaMigrations({ migrations: [] });

export const indexedColumnsOf = (table: Table): string[] => [...new Set(table.indexes?.flat())];

function toTableSchema(table: Table): TableSchema {
  const { name, indexes = [] } = table;
  const createIndexes = indexes.map(
    (columns) => `create index "${name}_${columns.join('_')}" on "${name}" ("${columns.join('", "')}");`,
  );
  return tableSchema({
    name,
    // WatermelonDB makes its SQLite columns without types, so numbers stay numbers.
    columns: ['body', 'stamp', ...indexedColumnsOf(table)].map((column) => ({
      name: column,
      type: 'string',
      isOptional: true,
    })),
    // Only synchronize() reads by status, and the index would slow every write.
    unsafeSql: (sql) => `${sql}drop index "${name}__status";${createIndexes.join('')}`,
  });
}

export const toAppSchema = (tables: readonly Table[]): AppSchema =>
  appSchema({ version: SCHEMA_VERSION, tables: tables.map(toTableSchema) });
