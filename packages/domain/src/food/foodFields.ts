import { object } from 'yup';
import { boundedField, textField } from '../entities/fields';
import type { Bounds } from '../metrics/catalogue';

export const GRAMS_BOUNDS: Bounds = { min: 1, max: 2000 };
export const QUICK_KCAL_BOUNDS: Bounds = { min: 1, max: 5000 };
/** Instants count from 1970, and this day is clear of that in every zone. */
export const FIRST_DIARY_DAY = '1971-01-01';
export const MAX_FOOD_NAME_LENGTH = 200;
export const MAX_PORTION_LABEL_LENGTH = 100;

const gramsField = boundedField(0, GRAMS_BOUNDS.max);
const milligramsField = boundedField(0, GRAMS_BOUNDS.max * 1000);

export const weightField = boundedField(GRAMS_BOUNDS.min, GRAMS_BOUNDS.max);

export const foodNameField = textField(MAX_FOOD_NAME_LENGTH);

export const nutritionFields = {
  kcal: boundedField(0, 20_000).required(),
  proteinG: gramsField,
  carbsG: gramsField,
  fatG: gramsField,
  fibreG: gramsField,
  sugarG: gramsField,
  saturatedFatG: gramsField,
  sodiumMg: milligramsField,
  potassiumMg: milligramsField,
};

export const portionField = object({
  label: textField(MAX_PORTION_LABEL_LENGTH).required(),
  grams: boundedField(0.1, GRAMS_BOUNDS.max).required(),
});
