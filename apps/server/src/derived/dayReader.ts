import type { Entity, Identified } from '@health/domain/entities/definition';
import type { DayRange, LocalDay } from '@health/domain/time/localDay';
import { recencyOfDay } from '@health/sync/ledger/ledger';
import type { Query } from '../db/database';
import { ApiError } from '../http/errors';

const MAX_RESULT_BYTES = 16_000_000;

/** Reads one user's values by local day. A filter has one field, and a value must match one of the filters. */
export interface DayReader {
  list<Value extends Identified>(
    entity: Entity<Value>,
    range: DayRange,
    filters?: Partial<Value>[],
  ): Promise<Value[]>;
  /** The matching values of the latest day before `day` that has any. */
  listLastDayBefore<Value extends Identified>(
    entity: Entity<Value>,
    day: LocalDay,
    filter: Partial<Value>,
  ): Promise<Value[]>;
}

// Filters match the JSON text, because PostgreSQL's JSON operators fail on a document that contains \u0000.
const FILTER_CONDITION = 'user_id = $1 and entity = $2 and data::text like any($3)';

const toLikePattern = (filter: object): string => `%${JSON.stringify(filter).slice(1, -1)}%`;

export function createDayReader(query: Query, uid: string): DayReader {
  async function selectValues<Value extends Identified>(
    entity: Entity<Value>,
    filters: Partial<Value>[],
    dayCondition: string,
    days: LocalDay[],
  ): Promise<Value[]> {
    const rows = await query<{ data: Value; bytes: number }>(
      `select data, bytes from (
          select data, size, sum(size) over (rows unbounded preceding) as bytes
          from records where ${FILTER_CONDITION} and ${dayCondition}
        ) as matches where bytes - size <= ${MAX_RESULT_BYTES}`,
      [uid, entity.name, filters.map(toLikePattern), ...days.map(recencyOfDay)],
    );
    if (rows.some(({ bytes }) => bytes > MAX_RESULT_BYTES)) {
      const message = `The ${entity.name} in the date range exceed ${MAX_RESULT_BYTES} bytes`;
      throw new ApiError('tooLarge', { message });
    }
    return rows.map(({ data }) => data);
  }

  return {
    list: (entity, { from, until }, filters = [{}]) =>
      selectValues(entity, filters, 'recency >= $4 and recency < $5', [from, until]),
    listLastDayBefore: (entity, day, filter) =>
      selectValues(
        entity,
        [filter],
        `recency = (select max(recency) from records where ${FILTER_CONDITION} and recency < $4)`,
        [day],
      ),
  };
}
