import { type Helping, portionCountOf } from '@health/domain/food/food';
import { OUNCE } from '@health/domain/food/helpingInput';
import { type Meal, mealLabels, meals } from '@health/domain/food/meals';
import { type NutrientId, nutrients, type Nutrition, totalOf } from '@health/domain/food/nutrition';
import type { Formats } from '@health/domain/format/formats';
import { roundTo } from '@health/domain/metrics/rounding';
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

/** One decimal below 10, unless it is zero. A no-break space keeps `unit` on the number's line. */
function formatMass(amount: number, formats: Formats, unit = 'g'): string {
  const hasDecimal = amount < 10 && !Number.isInteger(roundTo(amount, 1));
  return `${formats.number(amount, hasDecimal ? 1 : 0)}\u00a0${unit}`;
}

export function formatAmount({ grams, portion }: Helping, formats: Formats): string | undefined {
  if (grams === undefined) return undefined;
  const mass = formatMass(grams, formats);
  if (!portion) return mass;
  const count = formats.editableNumber(portionCountOf(grams, portion));
  return portion.label === OUNCE.label ? `${count} oz, ${mass}` : `${count} × ${portion.label}, ${mass}`;
}

export const joinDetails = (...details: (string | false | undefined)[]): string =>
  details.filter(Boolean).join(' · ');

export function nutrientText(nutrition: Nutrition, id: NutrientId, formats: Formats): string {
  const amount = nutrition[id];
  return amount === undefined ? 'unknown' : formatMass(amount, formats, nutrients[id].unit);
}

export const macronutrientText = (nutrition: Nutrition, formats: Formats): string =>
  joinDetails(
    ...macronutrients.map(({ id, label }) => `${label}\u00a0${nutrientText(nutrition, id, formats)}`),
  );
