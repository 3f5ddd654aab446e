import { fail, type Result, succeed } from '../result';
import type { Moment } from '../time/moment';
import type { FoodEntry } from './foodEntry';
import { QUICK_KCAL_BOUNDS } from './foodFields';
import { type Meal, mealAt } from './meals';

interface QuickCalories extends Pick<FoodEntry, 'id' | 'kcal' | 'source' | 'name' | 'importId'> {
  moment: Moment;
  /** Follows the local time when left out. */
  meal?: Meal;
}

/** Calories with no food behind them, so every other nutrient is unknown. */
export function quickEntry({
  moment,
  meal = mealAt(moment),
  ...details
}: QuickCalories): Result<FoodEntry, 'kcalOutOfRange'> {
  return QUICK_KCAL_BOUNDS.min <= details.kcal && details.kcal <= QUICK_KCAL_BOUNDS.max
    ? succeed({ ...details, meal, loggedAt: moment.at, utcOffsetMin: moment.utcOffsetMin })
    : fail('kcalOutOfRange');
}
