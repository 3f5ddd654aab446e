import type { Identified, Table } from '@health/domain/entities/definition';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Stamp } from '@health/sync/records/stamp';
import { ID_IS_LISTED } from './reader';
import { indexedColumnsOf } from './schema';
import type { SqlStatement } from './sql';
import {
  staleDay,
  staleDays,
  syncQueue,
  type SyncQueueItem,
  tombstones,
  unreadRecords,
} from './systemTables';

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

  /** Done inside SQLite, because ten years of records would not fit in a phone's memory. */
  queueAll(entities: readonly Table[], queuedAt: number): void {
    const sources = [
      ...entities.map(({ name }) => `select '${name}', id, 'upsert' from "${name}"`),
      `select body ->> 'entity', body ->> 'recordId', 'delete' from "${tombstones.name}"`,
      `select entity, body ->> '$.record.id', iif(body ->> '$.record.data' is null, 'delete', 'upsert')
        from "${unreadRecords.name}"`,
    ];
    const sql = `with held (entity, recordId, op) as (${sources.join(' union all ')}),
        item as (select *, entity || '/' || recordId as id, cast(? as integer) as queuedAt from held)
      replace into "${syncQueue.name}" (id, queuedAt, body)
      select id, queuedAt,
        json_object('id', id, 'entity', entity, 'recordId', recordId, 'op', op, 'attempts', 0, 'queuedAt', queuedAt)
      from item`;
    this.statements.push([sql, [queuedAt]]);
    this.changedTables.add(syncQueue.name);
  }

  dequeue(items: readonly SyncQueueItem[]): void {
    const sql = `delete from "${syncQueue.name}" where rowid in (
      select queued.rowid from json_each(?) as sent cross join "${syncQueue.name}" as queued
      where queued.id = sent.value ->> 0 and queued.queuedAt = sent.value ->> 1)`;
    this.add(
      syncQueue,
      sql,
      items.map(({ id, queuedAt }) => [id, queuedAt]),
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
