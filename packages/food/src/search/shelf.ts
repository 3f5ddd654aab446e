import type { FoodItem } from '@health/domain/food/food';
import SearchableMap from 'minisearch/SearchableMap';
import { termsIn } from './words';

export const OWN_FOOD_RANK = 0;

/** The words by which a food is found. */
export interface Label {
  /** 1 for what is logged most. The user's own foods have `OWN_FOOD_RANK`. */
  rank: number;
  /** Everyday names. What follows a comma or bracket only qualifies the food. */
  names: readonly string[];
  description?: string;
}

/** Each term, with the rising positions of the foods that have it. */
export type Postings = [term: string, positions: number[]][];

/** A set of foods to search, commonest first. */
export interface Shelf {
  ids: readonly string[];
  terms: SearchableMap<number[]>;
  labelAt(position: number): Label;
  itemAt(position: number): FoodItem;
}

export function postingsOf(labels: readonly Label[]): Postings {
  const byTerm = new Map<string, number[]>();
  labels.forEach(({ names, description = '' }, position) => {
    for (const term of new Set(termsIn([...names, description].join(' ')))) {
      const positions = byTerm.get(term) ?? [];
      positions.push(position);
      byTerm.set(term, positions);
    }
  });
  return [...byTerm];
}

export const termTreeOf = (postings: Postings): SearchableMap<number[]> =>
  SearchableMap.from(postings) as SearchableMap<number[]>;

export function indexOwnFoods(items: readonly FoodItem[]): Shelf {
  const labels = items.map(({ name }) => ({ rank: OWN_FOOD_RANK, names: [name] }));
  return {
    ids: items.map(({ id }) => id),
    terms: termTreeOf(postingsOf(labels)),
    labelAt: (position) => labels[position] as Label,
    itemAt: (position) => items[position] as FoodItem,
  };
}
