import { entitiesByName } from '@health/domain/entities/registry';
import type { LocalDay } from '@health/domain/time/localDay';
import { dayOfValue } from '@health/sync/records/record';
import { Q } from '@nozbe/watermelondb';
import { getProfile } from '../profile/profileQueries';
import type { Reader } from '../store/store';
import { getSyncState } from '../store/syncState';
import { refusals, type RefusedItem, syncQueue } from '../store/systemTables';

const MAX_LISTED_REFUSALS = 20;

/** With no condition SQLite counts pages, not rows, which matters when an import has filled the queue. */
export const countWaiting = (reader: Reader): Promise<number> =>
  reader.count(syncQueue, Q.unsafeSqlQuery(`select count(*) as count from "${syncQueue.name}"`));

export const countRefused = (reader: Reader): Promise<number> => reader.count(refusals);

export async function listRefused(reader: Reader): Promise<(RefusedItem & { day?: LocalDay })[]> {
  const items = await reader.list(refusals, Q.take(MAX_LISTED_REFUSALS));
  return Promise.all(
    items.map(async (item) => {
      const entity = entitiesByName.get(item.entity);
      const value = entity && (await reader.get(entity, item.recordId));
      return { ...item, day: value && dayOfValue(entity, value) };
    }),
  );
}

/** Gives nothing unless a pull of several pages is under way. */
export async function getPullFraction(reader: Reader): Promise<number | undefined> {
  const { received, remaining } = await getSyncState(reader);
  return received > 0 ? received / (received + remaining) : undefined;
}

/** False on a new phone until all of the account's history has arrived. */
const hasWholeHistory = async (reader: Reader): Promise<boolean> => (await getSyncState(reader)).caughtUpOnce;

export const needsOnboarding = async (reader: Reader): Promise<boolean> =>
  (await hasWholeHistory(reader)) && !(await getProfile(reader));
