import { roundTo } from '../metrics/rounding';
import type { FoodEntry } from './foodEntry';
import { GRAMS_BOUNDS } from './foodFields';
import { type Nutrition, scaleNutrition } from './nutrition';

/** A household measure, and the weight of one. */
export interface Portion {
  label: string;
  grams: number;
}

export interface Amount {
  grams: number;
  /** Set where the amount was counted in portions instead of weighed. */
  portion?: Portion;
}

export interface FoodItem {
  id: string;
  name: string;
  /** Where its figures come from, in words for the user. */
  origin: string;
  estimate?: boolean;
  own?: boolean;
  per100g: Nutrition;
  portions: Portion[];
  usualAmount: Amount;
}

/** What was eaten, without when. */
export type Helping = Nutrition & Pick<FoodEntry, 'foodId' | 'name' | 'grams' | 'portion' | 'estimate'>;

export type WeighedHelping = Helping & Amount & { name: string };

export const portionCountOf = (grams: number, portion: Portion): number => roundTo(grams / portion.grams, 2);

export const helpingOf = (food: FoodItem, { grams, portion }: Amount): WeighedHelping => ({
  foodId: food.id,
  name: food.name,
  estimate: food.estimate,
  grams,
  portion,
  ...scaleNutrition(food.per100g, grams / 100),
});

export function helpingIn(entry: FoodEntry): Helping {
  const { foodId, name, estimate, grams, portion } = entry;
  return { foodId, name, estimate, grams, portion, ...scaleNutrition(entry, 1) };
}

/** Scales the figures that it already has, so a later change to the food never reaches it. */
export const resize = (helping: WeighedHelping, { grams, portion }: Amount): WeighedHelping => ({
  ...helping,
  grams,
  portion,
  ...scaleNutrition(helping, grams / helping.grams),
});

/** The amount from last time, following any change to the weight of its portion. */
export function amountToOffer(food: FoodItem, last: Partial<Amount> = {}): Amount {
  if (last.grams === undefined) return food.usualAmount;
  const portion = food.portions.find(({ label }) => label === last.portion?.label);
  if (!portion || !last.portion) return { grams: last.grams, portion: last.portion };
  const grams = roundTo((last.grams / last.portion.grams) * portion.grams, 1);
  return GRAMS_BOUNDS.min <= grams && grams <= GRAMS_BOUNDS.max ? { grams, portion } : food.usualAmount;
}

export const isWeighed = (helping: Helping): helping is WeighedHelping =>
  helping.grams !== undefined && helping.name !== undefined;

export const withDistinctLabels = (portions: readonly Portion[]): Portion[] =>
  portions.filter((portion, i) => portions.findIndex(({ label }) => label === portion.label) === i);
