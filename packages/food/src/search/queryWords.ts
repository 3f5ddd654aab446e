import type { Shelf } from './shelf';
import { isJoiningWord, stemOf, termsIn } from './words';

/** One typed word, with each term that it may stand for and how well, from 0 to 1. */
export interface QueryWord {
  required: boolean;
  matches: Map<string, number>;
}

type TypoMatch = [term: string, quality: number];

export const EXACT = 1;
const PREFIX = 0.7;
const JUST_COOKED = 0.75;
const BY_EDIT_COUNT = [EXACT, 0.7, 0.55];
const FIRST_LETTER_TYPO_FACTOR = 0.8;
const MAX_CACHED_WORDS = 200;

// "2 slices of fresh bread" is bread, but "peanut butter cup" should still find the cup.
const AMOUNT = /^\d+(g|ml|oz|x)?$/;
const OPTIONAL_TERMS = new Set(
  termsIn(
    'cup glass bowl mug slice piece serving portion handful bottle can pint scoop tbsp tsp tablespoon teaspoon ' +
      'gram g ml oz one two three half small medium large fresh organic homemade regular plain ripe chopped sliced',
  ),
);
// Cooking without fat changes little, so the library often has one cooked form for all of these.
const COOKED_WITHOUT_FAT = new Set(termsIn('baked boiled broiled grilled poached roast roasted steamed'));

/** Terms within a typo of `word`. A transposition counts as one edit, although its Levenshtein distance is 2. */
function findTypoMatches(word: string, { terms }: Shelf): TypoMatch[] {
  const maxEditCount = word.length > 5 ? 2 : 1;
  // The index holds stems, and a typo can hide a suffix from the stemmer ("egss", "celey").
  const forms = new Set([word, stemOf(word), word.replace(/s$/, '').replace(/y$/, 'i')]);
  const edited = [...forms].flatMap((form) => [...terms.fuzzyGet(form, maxEditCount)]);
  const transposed = Array.from({ length: word.length - 1 }, (_, i) =>
    stemOf(word.slice(0, i) + word.charAt(i + 1) + word.charAt(i) + word.slice(i + 2)),
  ).filter((term) => terms.has(term));
  return [
    ...edited.map(([term, [, editCount]]) => ({ term, editCount })),
    ...transposed.map((term) => ({ term, editCount: 1 })),
  ].map(({ term, editCount }) => [
    term,
    (BY_EDIT_COUNT[editCount] ?? 0) * (term[0] === word[0] ? 1 : FIRST_LETTER_TYPO_FACTOR),
  ]);
}

const typoMatchCaches = new WeakMap<Shelf, Map<string, TypoMatch[]>>();

/** A keystroke changes only the last word, so the fuzzy lookups for the other words are reused. */
function getCachedTypoMatches(word: string, foodIndex: Shelf): TypoMatch[] {
  const cache = typoMatchCaches.get(foodIndex) ?? new Map<string, TypoMatch[]>();
  typoMatchCaches.set(foodIndex, cache);
  if (cache.size >= MAX_CACHED_WORDS) cache.clear();
  const matches = cache.get(word) ?? findTypoMatches(word, foodIndex);
  cache.set(word, matches);
  return matches;
}

function findMatches(word: string, foodIndex: Shelf, allowTypos: boolean): Map<string, number> {
  const matches = new Map<string, number>();
  const addMatch = (term: string, quality: number): unknown =>
    matches.set(term, Math.max(quality, matches.get(term) ?? 0));
  const stem = stemOf(word);
  addMatch(stem, EXACT);
  if (AMOUNT.test(word)) return matches;
  for (const term of foodIndex.terms.atPrefix(word).keys()) addMatch(term, PREFIX);
  if (COOKED_WITHOUT_FAT.has(stem)) addMatch('cooked', JUST_COOKED);
  if (allowTypos && word.length > 2)
    for (const [term, quality] of getCachedTypoMatches(word, foodIndex)) addMatch(term, quality);
  return matches;
}

export function parseQueryWords(
  phrasing: readonly string[],
  foodIndex: Shelf,
  allowTypos: boolean,
): QueryWord[] {
  // The last word may be a prefix: "or" can become "orange".
  const words = phrasing.filter((word, i) => !isJoiningWord(word) || i === phrasing.length - 1);
  const isOptional = (word: string): boolean =>
    isJoiningWord(word) || AMOUNT.test(word) || OPTIONAL_TERMS.has(stemOf(word));
  const allOptional = words.every(isOptional);
  const stems = words.map(stemOf);
  return words.map((word, wordIndex) => {
    const required = allOptional || !isOptional(word);
    const matches = findMatches(word, foodIndex, allowTypos && required);
    // One term cannot match two words: the "o" of "olive o" is not a prefix of "olive".
    for (const stem of stems) if (stem !== stems[wordIndex]) matches.delete(stem);
    return { required, matches };
  });
}
