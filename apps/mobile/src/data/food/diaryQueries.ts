import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { addDays, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { type CalorieTarget, getCalorieTargetOn } from '../goals/calorieTarget';
import type { Reader } from '../store/store';
import { listFoodEntriesOn } from './entryQueries';

export interface DiaryDay {
  day: LocalDay;
  entries: FoodEntry[];
  dayBefore: FoodEntry[];
  target?: CalorieTarget;
  /** After a flight west, this can be true of today. */
  hasLaterEntries: boolean;
}

export async function getDiaryDay(reader: Reader, day: LocalDay): Promise<DiaryDay> {
  const [entries, dayBefore, target, later] = await Promise.all([
    listFoodEntriesOn(reader, [day]),
    listFoodEntriesOn(reader, [addDays(day, -1)]),
    getCalorieTargetOn(reader, day),
    reader.list(foodEntries, Q.where('day', Q.gt(day)), Q.take(1)),
  ]);
  return { day, entries, dayBefore, target, hasLaterEntries: later.length > 0 };
}
