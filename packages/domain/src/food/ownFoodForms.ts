import { array, object, type ObjectSchema, string } from 'yup';
import type { QuantityFormats } from '../format/quantityFormats';
import {
  optionalQuantityInput,
  quantityInput,
  type QuantityRule,
  toTypedQuantity,
  type TypedQuantity,
} from '../input/quantityInput';
import { plainUnit } from '../units/displayUnits';
import { foodNameInput } from './entryForms';
import { type Portion, withDistinctLabels } from './food';
import { GRAMS_BOUNDS, MAX_PORTION_LABEL_LENGTH } from './foodFields';
import { helpingsInput, weightRule } from './helpingInput';
import { byNutrient, nutrientIds, nutrients, type Nutrition } from './nutrition';
import { COOKED_GRAMS_BOUNDS, MAX_INGREDIENTS, type OwnFood, type Recipe, SERVINGS_BOUNDS } from './ownFood';
import { itemOfRecipe } from './ownFoodItems';

export type OwnFoodValues = Omit<OwnFood, 'id'>;
export type RecipeValues = Omit<Recipe, 'id'>;

export type TypedOwnFood = Record<keyof Nutrition | 'grams', TypedQuantity> & {
  name: string;
  portions: { label: string; grams: TypedQuantity }[];
};

// Pure fat has 9 kcal a gram, and labels round up.
const MOST_PER_GRAM = { kcal: 10, g: 1, mg: 1000 };

/** The first figure that is more than this weight of any food could hold. */
const impossibleFigureIn = (nutrition: Nutrition, grams: number): keyof Nutrition | undefined =>
  nutrition.kcal > grams * MOST_PER_GRAM.kcal
    ? 'kcal'
    : nutrientIds.find((id) => (nutrition[id] ?? 0) > grams * MOST_PER_GRAM[nutrients[id].unit]);

const figureRule = ({ label, unit }: { label: string; unit: keyof typeof MOST_PER_GRAM }): QuantityRule => ({
  label,
  unit: plainUnit(unit),
  bounds: { min: 0, max: GRAMS_BOUNDS.max * MOST_PER_GRAM[unit] },
});

export const toTypedFigure = (value: number | undefined, formats: QuantityFormats): TypedQuantity =>
  toTypedQuantity(value, plainUnit('', 2), formats);

export const toTypedOwnFood = (food: Partial<OwnFood>, formats: QuantityFormats): TypedOwnFood => ({
  name: food.name ?? '',
  grams: toTypedFigure(food.grams ?? 100, formats),
  kcal: toTypedFigure(food.kcal, formats),
  ...byNutrient((id) => toTypedFigure(food[id], formats)),
  portions: (food.portions ?? []).map(({ label, grams }) => ({
    label,
    grams: toTypedFigure(grams, formats),
  })),
});

export function ownFoodFormSchema(formats: QuantityFormats): ObjectSchema<OwnFoodValues> {
  const portion = object({
    label: string()
      .trim()
      .required('Name this portion, or remove it')
      .max(MAX_PORTION_LABEL_LENGTH, `A name can be up to ${MAX_PORTION_LABEL_LENGTH} characters long`),
    grams: quantityInput(weightRule, formats),
  });
  return object({
    name: foodNameInput.required('Name is needed'),
    grams: quantityInput(weightRule, formats),
    kcal: quantityInput(figureRule({ label: 'Calorie count', unit: 'kcal' }), formats),
    ...byNutrient((id) => optionalQuantityInput(figureRule(nutrients[id]), formats)),
    portions: array(portion)
      .required()
      .test((portions: Portion[], context) => {
        const distinct = withDistinctLabels(portions);
        const repeat = portions.findIndex((one) => !distinct.includes(one));
        const message = 'Another portion has this name';
        return repeat < 0 || context.createError({ path: `portions[${repeat}].label`, message });
      }),
  }).test((food, context) => {
    const path = impossibleFigureIn(food, food.grams);
    const message = `That is more than ${formats.editableNumber(food.grams)} g of food can hold. Check it and the weight`;
    return !path || context.createError({ path, message });
  });
}

function problemWith(
  recipe: RecipeValues,
  formats: QuantityFormats,
): { path: keyof RecipeValues; message: string } | undefined {
  if (recipe.ingredients.length > MAX_INGREDIENTS)
    return { path: 'ingredients', message: `A recipe can have up to ${MAX_INGREDIENTS} ingredients` };
  const { per100g, usualAmount } = itemOfRecipe({ ...recipe, id: '' });
  if (recipe.cookedGrams && impossibleFigureIn(per100g, 100))
    return { path: 'cookedGrams', message: 'These ingredients cannot cook down to so little' };
  if (GRAMS_BOUNDS.min <= usualAmount.grams && usualAmount.grams <= GRAMS_BOUNDS.max) return undefined;
  return {
    path: 'servings',
    message: `A serving must weigh between ${GRAMS_BOUNDS.min} g and ${formats.number(GRAMS_BOUNDS.max)} g`,
  };
}

export const recipeFormSchema = (formats: QuantityFormats): ObjectSchema<RecipeValues> =>
  object({
    name: foodNameInput.required('Name is needed'),
    ingredients: helpingsInput(formats),
    servings: quantityInput(
      { label: 'Number of servings', unit: plainUnit(''), bounds: SERVINGS_BOUNDS, whole: true },
      formats,
    ),
    cookedGrams: optionalQuantityInput({ ...weightRule, bounds: COOKED_GRAMS_BOUNDS, whole: true }, formats),
  }).test((recipe, context) => {
    // A field that could not be read is undefined here, and has its own message.
    const problem = recipe.ingredients && recipe.servings ? problemWith(recipe, formats) : undefined;
    return !problem || context.createError(problem);
  });
