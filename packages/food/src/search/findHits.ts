import { NICHE_RANK } from '../library/libraryFile';
import { candidatesFor } from './candidates';
import { parseQueryWords } from './queryWords';
import { scoreOf } from './score';
import { OWN_FOOD_RANK, type Shelf } from './shelf';
import { isJoiningWord, stemOf, termsIn } from './words';

/** How often each food was logged lately, by id. */
export type Habits = ReadonlyMap<string, number>;

interface Query {
  words: readonly string[];
  /** `words` first, then its variants. */
  phrasings: readonly string[][];
  foodIndexes: readonly Shelf[];
  habits: Habits;
}

interface Hit {
  foodIndex: Shelf;
  position: number;
  score: number;
  /** True for a food that is curated, the user's own or recently logged. */
  isCommon: boolean;
}

/** `literal` matches whole words and prefixes, `fuzzy` also typos, and `partial` lets one word go unmatched. */
type MatchMode = 'literal' | 'fuzzy' | 'partial';

const REPHRASED_PENALTY = 0.2;
// USDA writes brand names in upper case: "KFC", "McCHICKEN".
const BRAND_WORD = /\S*[A-Z]{2}\S*/g;

function scoreCandidates(foodIndex: Shelf, { phrasings, habits }: Query, mode: MatchMode): Hit[] {
  const hitsByPosition = new Map<number, Hit>();
  phrasings.forEach((phrasing, phrasingIndex) => {
    const words = parseQueryWords(phrasing, foodIndex, mode === 'fuzzy');
    for (const position of candidatesFor(words, foodIndex, habits, mode === 'partial')) {
      const label = foodIndex.labelAt(position);
      // Creating a food counts as its first use.
      const defaultUseCount = label.rank === OWN_FOOD_RANK ? 1 : 0;
      const useCount = habits.get(foodIndex.ids[position] ?? '') ?? defaultUseCount;
      const score = scoreOf(label, words, useCount) - (phrasingIndex > 0 ? REPHRASED_PENALTY : 0);
      if (score <= (hitsByPosition.get(position)?.score ?? -Infinity)) continue;
      const isCommon = label.names.length > 0 || useCount > 0;
      hitsByPosition.set(position, { foodIndex, position, score, isCommon });
    }
  });
  return [...hitsByPosition.values()];
}

/** Sorted by descending score. */
export const findHits = (query: Query, mode: MatchMode): Hit[] =>
  query.foodIndexes
    .flatMap((foodIndex) => scoreCandidates(foodIndex, query, mode))
    .sort((a, b) => b.score - a.score || a.position - b.position);

/** True for "turky" in "MORNINGSTAR FARMS Turk'y Burger", and false for "morningstar". */
function matchesOnlyProductName({ foodIndex, position }: Hit, words: readonly string[]): boolean {
  const { rank, description = '' } = foodIndex.labelAt(position);
  const brandTerms = (description.match(BRAND_WORD) ?? []).flatMap(termsIn);
  return rank === NICHE_RANK && !words.some((word) => brandTerms.includes(stemOf(word)));
}

/** Hits that match every word of `query`, with typo corrections if no common food matches literally. */
export function findFullMatches(query: Query): Hit[] {
  const literalHits = findHits(query, 'literal');
  if (literalHits.some((hit) => hit.isCommon)) return literalHits;

  const fuzzyHits = findHits(query, 'fuzzy');
  const corrections = fuzzyHits.filter((hit) => hit.isCommon);
  const allWordsIndexed = query.words.every(
    (word) => isJoiningWord(word) || query.foodIndexes.some(({ terms }) => terms.has(stemOf(word))),
  );
  const [bestLiteralHit, ...otherLiteralHits] = literalHits;
  // Valid words are corrected only towards a common food: "steak and chips" is not "Lamb, chop/steak".
  if (!bestLiteralHit) return allWordsIndexed ? corrections : fuzzyHits;

  // A typo can match a rare food by chance, so the best correction is listed too.
  const bestCorrection = corrections.slice(0, 1);
  return allWordsIndexed && !matchesOnlyProductName(bestLiteralHit, query.words)
    ? [bestLiteralHit, ...bestCorrection, ...otherLiteralHits]
    : [...bestCorrection, ...literalHits];
}
