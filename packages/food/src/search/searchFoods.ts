import type { FoodItem } from '@health/domain/food/food';
import { openLibrary } from '../library/openLibrary';
import { candidatesFor } from './candidates';
import { phrasingsOf } from './phrasings';
import { queryWordsOf } from './queryWords';
import { scoreOf } from './score';
import { type Shelf, shelfOfOwnFoods } from './shelf';
import { wordsIn } from './words';

export interface SearchResults {
  items: FoodItem[];
  hasMore: boolean;
  /** False where no food has every word, so that any items are only near it. */
  matchedAll: boolean;
}

export type FoodSearch = (query: string, limit: number) => SearchResults;

/** How often each food was logged lately, by id. */
export type Habits = ReadonlyMap<string, number>;

const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 24;
const MAX_WORD_LENGTH = 30;
const REPHRASED_PENALTY = 0.2;

// Each is tried only where those before it found nothing.
const attempts = [
  { forgiveTypos: false, oneMayMiss: false },
  { forgiveTypos: true, oneMayMiss: false },
  { forgiveTypos: false, oneMayMiss: true },
] as const;

interface Hit {
  shelf: Shelf;
  position: number;
  score: number;
}

function hitsOn(
  shelf: Shelf,
  phrasings: string[][],
  habits: Habits,
  attempt: (typeof attempts)[number],
): Hit[] {
  const hits = new Map<number, Hit>();
  phrasings.forEach((phrasing, i) => {
    const words = queryWordsOf(phrasing, shelf, attempt.forgiveTypos);
    for (const position of candidatesFor(words, shelf, habits, attempt.oneMayMiss)) {
      const uses = habits.get(shelf.ids[position] ?? '') ?? 0;
      const score = scoreOf(shelf.labelAt(position), words, uses) - (i > 0 ? REPHRASED_PENALTY : 0);
      if (score > (hits.get(position)?.score ?? -Infinity)) hits.set(position, { shelf, position, score });
    }
  });
  return [...hits.values()];
}

/** Searches the library together with one user's own foods. This is what loads the library. */
export function createFoodSearch(ownItems: readonly FoodItem[] = [], habits: Habits = new Map()): FoodSearch {
  const library = openLibrary();
  const shelves = [shelfOfOwnFoods(ownItems), library];

  return (query, limit) => {
    const words = wordsIn(query.slice(0, MAX_QUERY_LENGTH))
      .slice(0, MAX_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    const phrasings = phrasingsOf(words, library.thesaurus, shelves);
    for (const attempt of attempts) {
      const hits = shelves.flatMap((shelf) => hitsOn(shelf, phrasings, habits, attempt));
      if (hits.length === 0) continue;
      hits.sort((a, b) => b.score - a.score || a.position - b.position);
      return {
        items: hits.slice(0, limit).map(({ shelf, position }) => shelf.itemAt(position)),
        hasMore: hits.length > limit,
        matchedAll: !attempt.oneMayMiss,
      };
    }
    return { items: [], hasMore: false, matchedAll: false };
  };
}
