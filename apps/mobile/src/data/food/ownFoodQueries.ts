import type { FoodItem } from '@health/domain/food/food';
import { type OwnFood, ownFoods, type Recipe, recipes } from '@health/domain/food/ownFood';
import { itemOfOwnFood, itemOfRecipe } from '@health/domain/food/ownFoodItems';
import type { Reader } from '../store/store';

export type OwnItem = FoodItem & ({ food: OwnFood } | { recipe: Recipe });

const itemsOf = (foods: readonly OwnFood[], dishes: readonly Recipe[]): OwnItem[] => [
  ...foods.map((food) => ({ ...itemOfOwnFood(food), food })),
  ...dishes.map((recipe) => ({ ...itemOfRecipe(recipe), recipe })),
];

export const listOwnItems = async (reader: Reader): Promise<OwnItem[]> =>
  itemsOf(await reader.list(ownFoods), await reader.list(recipes));

export const listOwnItemsByName = async (reader: Reader): Promise<OwnItem[]> =>
  (await listOwnItems(reader)).sort((a, b) => a.name.localeCompare(b.name));

export const getOwnItems = async (reader: Reader, ids: readonly string[]): Promise<OwnItem[]> =>
  itemsOf(await reader.getMany(ownFoods, ids), await reader.getMany(recipes, ids));
