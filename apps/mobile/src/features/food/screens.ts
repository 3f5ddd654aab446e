import type { ScreensFor } from '../shell/navigation';
import { FoodEntryScreen } from './entries/FoodEntryScreen';
import { FoodSearchScreen } from './entries/FoodSearchScreen';
import { QuickCaloriesScreen } from './entries/QuickCaloriesScreen';
import { OwnFoodFormScreen } from './own/OwnFoodFormScreen';
import { OwnFoodsScreen } from './own/OwnFoodsScreen';
import { RecipeFormScreen } from './own/RecipeFormScreen';
import type { FoodRoutes } from './routes';

export const foodScreens: ScreensFor<FoodRoutes> = {
  FoodSearch: { title: 'Food search', component: FoodSearchScreen },
  FoodEntryForm: { title: 'Edit entry', component: FoodEntryScreen },
  QuickCalories: { title: 'Quick calories', component: QuickCaloriesScreen },
  OwnFoods: { title: 'My foods and recipes', component: OwnFoodsScreen },
  OwnFoodForm: { title: 'My food', component: OwnFoodFormScreen },
  RecipeForm: { title: 'My recipe', component: RecipeFormScreen },
};
