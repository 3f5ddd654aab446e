import { amountToOffer, type Helping, helpingOf } from '@health/domain/food/food';
import { foodEntries, type FoodEntry } from '@health/domain/food/foodEntry';
import { usualHelpings } from '@health/domain/food/logging';
import { type Meal, meals } from '@health/domain/food/meals';
import { groupBy } from '@health/domain/lists';
import type { Habits } from '@health/food/search/findHits';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../store/store';
import { getOwnItems } from './ownFoodQueries';

const ENTRIES_PER_MEAL = 120;

const listLatest = (
  reader: Reader,
  column: 'meal' | 'foodId',
  value: string,
  count: number,
): Promise<FoodEntry[]> =>
  reader.list(foodEntries, Q.where(column, value), Q.sortBy('loggedAt', Q.desc), Q.take(count));

export const getLastEntryOf = async (reader: Reader, foodId: string): Promise<FoodEntry | undefined> =>
  (await listLatest(reader, 'foodId', foodId, 1))[0];

/** An own food that has been corrected since is offered with its new figures. */
export async function listRecentHelpings(reader: Reader, meal: Meal): Promise<Helping[]> {
  const helpings = usualHelpings(await listLatest(reader, 'meal', meal, ENTRIES_PER_MEAL));
  const ownItems = await getOwnItems(
    reader,
    helpings.flatMap(({ foodId }) => foodId ?? []),
  );
  return helpings.map((helping) => {
    const item = ownItems.find(({ id }) => id === helping.foodId);
    return item ? helpingOf(item, amountToOffer(item, helping)) : helping;
  });
}

export async function getHabits(reader: Reader): Promise<Habits> {
  const entries = await Promise.all(meals.map((meal) => listLatest(reader, 'meal', meal, ENTRIES_PER_MEAL)));
  const ids = entries.flat().flatMap(({ foodId }) => foodId ?? []);
  return new Map([...groupBy(ids, (id) => id)].map(([id, uses]) => [id, uses.length]));
}
