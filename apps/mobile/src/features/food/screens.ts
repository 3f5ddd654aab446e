import type { ScreensFor } from '../shell/navigation';
import { FoodEntryScreen } from './entries/FoodEntryScreen';
import { FoodSearchScreen } from './entries/FoodSearchScreen';
import { QuickCaloriesScreen } from './entries/QuickCaloriesScreen';
import { OwnFoodFormScreen } from './own/OwnFoodFormScreen';
import { OwnFoodsScreen } from './own/OwnFoodsScreen';
import { RecipeFormScreen } from './own/RecipeFormScreen';
import type { FoodRoutes } from './routes';

export const foodScreens: ScreensFor<FoodRoutes> = {
  FoodSearch: { title: 'Food search', getComponent: () => FoodSearchScreen },
  FoodEntryForm: { title: 'Edit entry', getComponent: () => FoodEntryScreen },
  QuickCalories: { title: 'Quick calories', getComponent: () => QuickCaloriesScreen },
  OwnFoods: { title: 'My foods and recipes', getComponent: () => OwnFoodsScreen },
  OwnFoodForm: { title: 'My food', getComponent: () => OwnFoodFormScreen },
  RecipeForm: { title: 'My recipe', getComponent: () => RecipeFormScreen },
};
