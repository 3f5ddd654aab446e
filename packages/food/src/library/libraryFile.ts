import type { FoodItem } from '@health/domain/food/food';
import { nutrientIds, type Nutrition } from '@health/domain/food/nutrition';
import type { Synonym } from '../search/phrasings';
import type { Label, Postings } from '../search/shelf';

/** The rank of uncurated brands, baby food and industrial ingredients. */
export const NICHE_RANK = 6;

export type FoodRow = [
  id: string,
  rank: number,
  /** Joined by "|", the one that is shown first. Empty for a food that is not curated. */
  names: string,
  /** USDA's own words. Empty for a dish worked out from a recipe. */
  description: string,
  /** As "label=grams", joined by "|". */
  portions: string,
  /** Counted in the first portion, if there is one. */
  usualGrams: number,
  kcalPer100g: number,
  /** Per 100 g, in the order of `nutrientIds`; null is unknown. */
  ...nutrients: (number | null)[],
];

/** Flat rows and a ready-made index, so that opening the library builds few objects and reads no names. */
export interface LibraryFile {
  credit: string;
  foods: FoodRow[];
  postings: Postings;
  synonyms: Synonym[];
}

const listIn = (text: string): string[] => (text ? text.split('|') : []);

export const labelOfRow = (row: FoodRow): Label => ({
  rank: row[1],
  names: listIn(row[2]),
  description: row[3],
});

function originOf(names: string, description: string): string {
  if (!description) return 'Estimate from a typical recipe';
  return names ? `USDA: ${description}` : 'USDA';
}

export function itemOfRow(row: FoodRow): FoodItem {
  const [id, , names, description, portionList, usualGrams, kcal, ...amounts] = row;
  const per100g: Nutrition = { kcal };
  nutrientIds.forEach((nutrient, i) => {
    const amount = amounts[i];
    if (typeof amount === 'number') per100g[nutrient] = amount;
  });
  const portions = listIn(portionList).map((portion) => {
    const [label = '', grams] = portion.split('=');
    return { label, grams: Number(grams) };
  });
  return {
    id,
    name: listIn(names)[0] ?? description,
    origin: originOf(names, description),
    estimate: description ? undefined : true,
    per100g,
    portions,
    usualAmount: { grams: usualGrams, portion: portions[0] },
  };
}
