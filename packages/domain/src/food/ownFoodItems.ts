import { sum } from '../lists';
import { roundTo } from '../metrics/rounding';
import type { FoodItem } from './food';
import { nutrientIds, type Nutrition, scaleNutrition, totalOf } from './nutrition';
import type { OwnFood, Recipe } from './ownFood';

export function itemOfOwnFood(own: OwnFood): FoodItem {
  const [portion] = own.portions;
  return {
    id: own.id,
    name: own.name,
    origin: 'Your own food',
    own: true,
    per100g: scaleNutrition(own, 100 / own.grams),
    portions: own.portions,
    usualAmount: { grams: portion?.grams ?? own.grams, portion },
  };
}

/** A nutrient that any ingredient lacks is unknown for the whole dish. */
export function itemOfRecipe({ id, name, ingredients, servings, cookedGrams }: Recipe): FoodItem {
  const whole: Nutrition = { kcal: totalOf(ingredients, 'kcal').amount };
  for (const nutrient of nutrientIds) {
    const { amount, unknownCount } = totalOf(ingredients, nutrient);
    if (unknownCount === 0) whole[nutrient] = amount;
  }
  const grams = cookedGrams ?? sum(ingredients.map((ingredient) => ingredient.grams));
  const portion = { label: 'serving', grams: roundTo(grams / servings, 1) };
  return {
    id,
    name,
    origin: 'Your own recipe',
    own: true,
    per100g: scaleNutrition(whole, 100 / grams),
    portions: [portion],
    usualAmount: { grams: portion.grams, portion },
  };
}
