import type { FoodItem } from '@health/domain/food/food';
import { openLibrary } from '../library/openLibrary';
import { findFullMatches, findHits, type Habits } from './findHits';
import { phrasingsOf } from './phrasings';
import { indexOwnFoods } from './shelf';
import { wordsIn } from './words';

export interface SearchResults {
  items: FoodItem[];
  hasMore: boolean;
  /** False where no food has every word, so that any items are only near it. */
  matchedAll: boolean;
}

export type FoodSearch = (query: string, limit: number) => SearchResults;

const MAX_QUERY_LENGTH = 200;
const MAX_WORDS = 24;
const MAX_WORD_LENGTH = 30;
// Every phrasing has many partial matches, and scoring them all takes several frames.
const MAX_PARTIAL_PHRASINGS = 2;

/** Searches the library together with one user's own foods. This is what loads the library. */
export function createFoodSearch(ownItems: readonly FoodItem[] = [], habits: Habits = new Map()): FoodSearch {
  const library = openLibrary();
  const foodIndexes = [indexOwnFoods(ownItems), library];

  return (text, limit) => {
    const words = wordsIn(text.slice(0, MAX_QUERY_LENGTH))
      .slice(0, MAX_WORDS)
      .map((word) => word.slice(0, MAX_WORD_LENGTH));
    const phrasings = phrasingsOf(words, library.thesaurus, foodIndexes);
    const query = { words, phrasings, foodIndexes, habits };
    const fullMatches = findFullMatches(query);
    const matchedAll = fullMatches.length > 0;
    const hits = matchedAll
      ? fullMatches
      : findHits({ ...query, phrasings: phrasings.slice(0, MAX_PARTIAL_PHRASINGS) }, 'partial');
    return {
      items: hits.slice(0, limit).map(({ foodIndex, position }) => foodIndex.itemAt(position)),
      hasMore: hits.length > limit,
      matchedAll,
    };
  };
}
