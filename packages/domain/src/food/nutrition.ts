import { sum } from '../lists';
import { roundTo } from '../metrics/rounding';

export const nutrients = {
  proteinG: { label: 'Protein', unit: 'g' },
  carbsG: { label: 'Carbohydrate', unit: 'g' },
  fatG: { label: 'Fat', unit: 'g' },
  fibreG: { label: 'Fibre', unit: 'g' },
  sugarG: { label: 'Sugar', unit: 'g' },
  saturatedFatG: { label: 'Saturated fat', unit: 'g' },
  sodiumMg: { label: 'Sodium', unit: 'mg' },
  potassiumMg: { label: 'Potassium', unit: 'mg' },
} as const;

export type NutrientId = keyof typeof nutrients;

export const nutrientIds = Object.keys(nutrients) as NutrientId[];

/** A nutrient that is absent is unknown, which is not the same as zero. */
export type Nutrition = { kcal: number } & Partial<Record<NutrientId, number>>;

export const byNutrient = <Value>(valueOf: (id: NutrientId) => Value): Record<NutrientId, Value> =>
  Object.fromEntries(nutrientIds.map((id) => [id, valueOf(id)])) as Record<NutrientId, Value>;

// Enough that changing an amount back and forth never shifts a figure that is shown.
const STORED_DECIMALS = 6;

export function scaleNutrition(nutrition: Nutrition, factor: number): Nutrition {
  const scaled: Nutrition = { kcal: roundTo(nutrition.kcal * factor, STORED_DECIMALS) };
  for (const id of nutrientIds) {
    const amount = nutrition[id];
    if (amount !== undefined) scaled[id] = roundTo(amount * factor, STORED_DECIMALS);
  }
  return scaled;
}

export interface NutrientTotal {
  /** Only a lower bound while `unknownCount` is above zero. */
  amount: number;
  unknownCount: number;
}

export function totalOf(items: readonly Nutrition[], id: keyof Nutrition): NutrientTotal {
  const known = items.flatMap((item) => item[id] ?? []);
  return { amount: roundTo(sum(known), STORED_DECIMALS), unknownCount: items.length - known.length };
}
