import type { WeighedHelping } from '@health/domain/food/food';
import type { FoodEntry } from '@health/domain/food/foodEntry';
import type { MealOnDay } from '@health/domain/food/meals';
import type { OwnFood, Recipe } from '@health/domain/food/ownFood';

export type FoodRoutes = {
  FoodSearch: MealOnDay;
  FoodEntryForm: { entry: FoodEntry & WeighedHelping };
  QuickCalories: MealOnDay & { entry?: FoodEntry };
  OwnFoods: undefined;
  /** `name` starts a new food off with what was searched for. */
  OwnFoodForm: { food?: OwnFood; name?: string };
  RecipeForm: { recipe?: Recipe };
};
