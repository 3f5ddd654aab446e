import { isWeighed, type Portion, type WeighedHelping } from '@health/domain/food/food';
import type { Meal } from '@health/domain/food/meals';
import { findLibraryItem } from '@health/food/library/openLibrary';
import { createFoodSearch, type FoodSearch } from '@health/food/search/searchFoods';
import type { Reader } from '../store/store';
import { getHabits, listRecentHelpings } from './habitQueries';
import { getOwnItems, listOwnItems } from './ownFoodQueries';

export const getFoodSearch = async (reader: Reader): Promise<FoodSearch> =>
  createFoodSearch(...(await Promise.all([listOwnItems(reader), getHabits(reader)])));

/** One list for each id, and an empty one for a food that no longer exists. */
export async function listPortionsOf(
  reader: Reader,
  foodIds: readonly (string | undefined)[],
): Promise<Portion[][]> {
  const ownItems = await getOwnItems(
    reader,
    foodIds.flatMap((id) => id ?? []),
  );
  return foodIds.map(
    (foodId = '') => (ownItems.find(({ id }) => id === foodId) ?? findLibraryItem(foodId))?.portions ?? [],
  );
}

/** Excludes quick calorie entries, which have no amount to edit. */
export async function listRecentFoodsWithPortions(
  reader: Reader,
  meal: Meal,
): Promise<{ recentFood: WeighedHelping; portions: Portion[] }[]> {
  const recentFoods = (await listRecentHelpings(reader, meal)).filter(isWeighed);
  const portionLists = await listPortionsOf(
    reader,
    recentFoods.map(({ foodId }) => foodId),
  );
  return recentFoods.map((recentFood, index) => ({ recentFood, portions: portionLists[index] ?? [] }));
}
