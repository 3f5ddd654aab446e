import { type Helping, portionCountOf } from '@health/domain/food/food';
import { type Meal, mealLabels, meals } from '@health/domain/food/meals';
import { type NutrientId, nutrients, type Nutrition, totalOf } from '@health/domain/food/nutrition';
import type { Formats } from '@health/domain/format/formats';
import type { Choice } from '../../ui/Segmented';

export const mealChoices: Choice<Meal>[] = meals.map((value) => ({ value, label: mealLabels[value] }));

export const macronutrients = [
  { id: 'proteinG', label: 'Protein' },
  { id: 'carbsG', label: 'Carbs' },
  { id: 'fatG', label: 'Fat' },
] as const;

export const mealInSentence = (meal: Meal): string => mealLabels[meal].toLowerCase();

export const itemCountText = (count: number): string => (count === 1 ? '1 item' : `${count} items`);

export const energyText = (items: readonly Nutrition[], formats: Formats): string =>
  formats.metric('intakeKcal', totalOf(items, 'kcal').amount);

/** With a space that does not break, so that the unit never wraps away from its number. */
const massText = (amount: number, formats: Formats, unit = 'g'): string =>
  `${formats.number(amount, amount < 10 && !Number.isInteger(amount) ? 1 : 0)}\u00a0${unit}`;

export function amountText({ grams, portion }: Helping, formats: Formats): string | undefined {
  if (grams === undefined) return undefined;
  if (!portion) return massText(grams, formats);
  return `${formats.editableNumber(portionCountOf(grams, portion))} × ${portion.label}, ${massText(grams, formats)}`;
}

export const joinDetails = (...details: (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export function nutrientText(nutrition: Nutrition, id: NutrientId, formats: Formats): string {
  const amount = nutrition[id];
  return amount === undefined ? 'unknown' : massText(amount, formats, nutrients[id].unit);
}

export const macronutrientText = (nutrition: Nutrition, formats: Formats): string =>
  joinDetails(
    ...macronutrients.map(({ id, label }) => `${label}\u00a0${nutrientText(nutrition, id, formats)}`),
  );
