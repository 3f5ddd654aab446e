import type { Identified, Table } from '@health/domain/entities/definition';
import { addDays, ALL_DAYS, type DayRange, daysBetween, type LocalDay } from '@health/domain/time/localDay';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { Q } from '@nozbe/watermelondb';
import { rollups } from '../rollups/rollupTable';
import type { Reader } from '../store/store';
import { listIds } from './importQueries';

const PAGE_JSON_LENGTH = 64 * 1024;
const MAX_PAGE_VALUES = 500;
const WINDOW_DAYS = 30;

/** Yields every row of `table`. The page size follows the JSON length, since a route is 1,000 times a reading. */
export async function* readPages<Value extends Identified>(
  reader: Reader,
  table: Table<Value>,
): AsyncGenerator<Value[]> {
  let lastId = '';
  let pageSize = 16;
  for (;;) {
    const page = await reader.list(table, Q.where('id', Q.gt(lastId)), Q.sortBy('id'), Q.take(pageSize));
    const last = page.at(-1);
    if (!last) return;
    yield page;
    lastId = last.id;
    pageSize = Math.min(
      2 * pageSize,
      MAX_PAGE_VALUES,
      Math.ceil((page.length * PAGE_JSON_LENGTH) / JSON.stringify(page).length),
    );
  }
}

/** Ranges that together cover all days, each with at most `WINDOW_DAYS` days of data. */
export async function listHistoryWindows(reader: Reader): Promise<DayRange[]> {
  const getBoundaryDay = async (order: Q.SortOrder): Promise<LocalDay | undefined> =>
    (await reader.list(rollups, Q.where('grain', 'day'), Q.sortBy('start', order), Q.take(1)))[0]?.start;
  const [first, last] = [await getBoundaryDay(Q.asc), await getBoundaryDay(Q.desc)];
  if (!first || !last) return [ALL_DAYS];
  const length = Math.floor(daysBetween(first, last) / WINDOW_DAYS);
  const boundaries = Array.from({ length }, (_, i) => addDays(first, (i + 1) * WINDOW_DAYS));
  return [ALL_DAYS.from, ...boundaries].map((from, i) => ({ from, until: boundaries[i] ?? ALL_DAYS.until }));
}

export const hasSamples = async (reader: Reader): Promise<boolean> =>
  (await reader.list(sampleChunks, Q.take(1))).length > 0;

/** Oldest first. A chunk's id begins with its UTC day. */
export const listSampledUtcDays = async (reader: Reader): Promise<LocalDay[]> =>
  [...new Set((await listIds(reader, sampleChunks)).map((id) => id.slice(0, id.indexOf(':'))))].sort();
