import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import type { LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../store/store';

/** Oldest first. */
export const listFoodEntriesOn = (reader: Reader, days: readonly LocalDay[]): Promise<FoodEntry[]> =>
  reader.list(foodEntries, Q.where('day', Q.oneOf([...days])), Q.sortBy('loggedAt'));
