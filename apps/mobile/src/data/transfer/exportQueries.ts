import type { Identified, Table } from '@health/domain/entities/definition';
import { addDays, ALL_DAYS, type DayRange, daysBetween, type LocalDay } from '@health/domain/time/localDay';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { Q } from '@nozbe/watermelondb';
import { rollups } from '../rollups/rollupTable';
import type { Reader } from '../store/store';
import { listIds } from './importQueries';

const PAGE_LENGTH = 64 * 1024;
const MAX_PAGE_VALUES = 500;
const WINDOW_DAYS = 30;

/** Every value of a table. Pages are sized by their text, since a route is a thousand times a reading. */
export async function* pagesOf<Value extends Identified>(
  reader: Reader,
  table: Table<Value>,
): AsyncGenerator<Value[]> {
  let after = '';
  let size = 16;
  for (;;) {
    const page = await reader.list(table, Q.where('id', Q.gt(after)), Q.sortBy('id'), Q.take(size));
    const last = page.at(-1);
    if (!last) return;
    yield page;
    after = last.id;
    size = Math.min(
      2 * size,
      MAX_PAGE_VALUES,
      Math.ceil((page.length * PAGE_LENGTH) / JSON.stringify(page).length),
    );
  }
}

/** Ranges that together cover all days, each with at most `WINDOW_DAYS` days of data. */
export async function listHistoryWindows(reader: Reader): Promise<DayRange[]> {
  const edge = async (order: Q.SortOrder): Promise<LocalDay | undefined> =>
    (await reader.list(rollups, Q.where('grain', 'day'), Q.sortBy('start', order), Q.take(1)))[0]?.start;
  const [first, last] = [await edge(Q.asc), await edge(Q.desc)];
  if (!first || !last) return [ALL_DAYS];
  const length = Math.floor(daysBetween(first, last) / WINDOW_DAYS);
  const cuts = Array.from({ length }, (_, i) => addDays(first, (i + 1) * WINDOW_DAYS));
  return [ALL_DAYS.from, ...cuts].map((from, i) => ({ from, until: cuts[i] ?? ALL_DAYS.until }));
}

export const hasSamples = async (reader: Reader): Promise<boolean> =>
  (await reader.list(sampleChunks, Q.take(1))).length > 0;

/** Oldest first. A chunk's id begins with its UTC day. */
export const listSampledUtcDays = async (reader: Reader): Promise<LocalDay[]> =>
  [...new Set((await listIds(reader, sampleChunks)).map((id) => id.slice(0, id.indexOf(':'))))].sort();
