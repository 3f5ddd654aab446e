import { array, type InferType, object } from 'yup';
import type { Entity } from '../entities/definition';
import { boundedField, idField } from '../entities/fields';
import type { Bounds } from '../metrics/catalogue';
import { foodNameField, nutritionFields, portionField, weightField } from './foodFields';

export const MAX_PORTIONS = 10;
export const MAX_INGREDIENTS = 40;
export const SERVINGS_BOUNDS: Bounds = { min: 1, max: 100 };
export const COOKED_GRAMS_BOUNDS: Bounds = { min: 1, max: 100_000 };

/** A weight of something, and what that weight holds. */
const weighedFields = { name: foodNameField.required(), grams: weightField.required(), ...nutritionFields };

const foodSchema = object({
  id: idField.required(),
  ...weighedFields,
  portions: array(portionField.required()).max(MAX_PORTIONS).required(),
});

const ingredientField = object({
  ...weighedFields,
  foodId: idField,
  portion: portionField.optional().default(undefined),
});

const recipeSchema = object({
  id: idField.required(),
  name: foodNameField.required(),
  ingredients: array(ingredientField.required()).min(1).max(MAX_INGREDIENTS).required(),
  servings: boundedField(SERVINGS_BOUNDS.min, SERVINGS_BOUNDS.max).required(),
  /** The finished dish, where cooking changed its weight. */
  cookedGrams: boundedField(COOKED_GRAMS_BOUNDS.min, COOKED_GRAMS_BOUNDS.max),
});

export type OwnFood = InferType<typeof foodSchema>;
export type Recipe = InferType<typeof recipeSchema>;

export const ownFoods: Entity<OwnFood> = { name: 'ownFoods', schema: foodSchema };
export const recipes: Entity<Recipe> = { name: 'recipes', schema: recipeSchema };
