import type { Identified, Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Stamp } from '@health/sync/records/stamp';
import { ID_IS_LISTED } from './reader';
import { indexedColumnsOf } from './schema';
import type { SqlStatement } from './sql';
import { staleDay, staleDays } from './systemTables';

/** The SQL of one commit. Rows travel as one JSON argument, so a thousand cost one call to the native side. */
export class Batch {
  readonly statements: SqlStatement[] = [];
  readonly changedTables = new Set<string>();

  upsert(table: Table, values: readonly Identified[], stampOf?: (id: string) => Stamp | undefined): void {
    const indexed = indexedColumnsOf(table);
    const columns = ['body', 'stamp', ...indexed].map((column) => `"${column}"`);
    const sql = `insert into "${table.name}" (id, ${columns.join(', ')})
      select value ->> 0, ${columns.map((_, i) => `value ->> ${i + 1}`).join(', ')} from json_each(?) where true
      on conflict (id) do update set ${columns.map((column) => `${column} = excluded.${column}`).join(', ')}`;
    const rows = values.map((value) => {
      const cells = table.columnsOf?.(value);
      return [value.id, value, stampOf?.(value.id), ...indexed.map((column) => cells?.[column])];
    });
    this.add(table, sql, rows);
  }

  delete(table: Table, ids: readonly string[]): void {
    this.add(table, `delete from "${table.name}" where ${ID_IS_LISTED}`, ids);
  }

  /** WatermelonDB leaves rows with this status out of every query. */
  setHidden(table: Table, ids: readonly string[], hidden: boolean): void {
    this.add(
      table,
      `update "${table.name}" set _status = ${hidden ? `'deleted'` : 'null'} where ${ID_IS_LISTED}`,
      ids,
    );
  }

  markStale(source: Table, days: readonly LocalDay[]): void {
    this.upsert(
      staleDays,
      [...new Set(days)].map((day) => staleDay(source.name, day)),
    );
  }

  markDaysOf(source: Table, values: readonly (Identified | null | undefined)[]): void {
    this.markStale(
      source,
      values.flatMap((value) => (value && source.daysOf?.(value)) ?? []),
    );
  }

  private add(table: Table, sql: string, items: readonly unknown[]): void {
    if (items.length === 0) return;
    this.statements.push([sql, [JSON.stringify(items)]]);
    this.changedTables.add(table.name);
  }
}
