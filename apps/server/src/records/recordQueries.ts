import type { Entity, Identified } from '@health/domain/entities/definition';
import type { DayRange } from '@health/domain/time/localDay';
import { type Entry, recencyOfDay } from '@health/sync/ledger/ledger';
import type { Query } from '../db/database';
import { pageOf } from './postgresLedger';

export async function getValue<Value extends Identified>(
  query: Query,
  uid: string,
  entity: Entity<Value>,
  id: string,
): Promise<Value | undefined> {
  const [row] = await query<{ data: Value | null }>(
    'select data from records where user_id = $1 and entity = $2 and id = $3',
    [uid, entity.name, id],
  );
  return row?.data ?? undefined;
}

export async function listPage(
  query: Query,
  uid: string,
  entity: Entity,
  { range, after, limit }: { range?: DayRange; after: string; limit: number },
): Promise<{ items: unknown[]; next?: string }> {
  const days = range ? [recencyOfDay(range.from), recencyOfDay(range.until)] : [];
  const sql = pageOf(
    `entity = $3 and id > $4 and data is not null ${range ? 'and recency >= $5 and recency < $6' : ''}`,
    'id',
  );
  const read = (afterId: string, most: number): Promise<Entry[]> =>
    query(sql, [uid, most, entity.name, afterId, ...days]);
  const entries = await read(after, limit);
  const last = entries.at(-1)?.id;
  return {
    items: entries.map(({ data }) => data),
    next: last && (await read(last, 1)).length > 0 ? last : undefined,
  };
}
