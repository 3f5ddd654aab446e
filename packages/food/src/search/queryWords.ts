import type { Shelf } from './shelf';
import { isJoiningWord, stemOf, termsIn } from './words';

/** One typed word, with each term that it may stand for and how well, from 0 to 1. */
export interface QueryWord {
  required: boolean;
  matches: Map<string, number>;
}

export const EXACT = 1;
const PREFIX = 0.7;
const JUST_COOKED = 0.75;
const BY_EDIT_COUNT = [EXACT, 0.7, 0.55];

// "2 slices of fresh bread" is bread, but "peanut butter cup" should still find the cup.
const AMOUNT = /^\d+(g|ml|oz|x)?$/;
const ASIDES = new Set(
  termsIn(
    'cup glass bowl mug slice piece serving portion handful bottle can pint scoop tbsp tsp tablespoon teaspoon ' +
      'gram g ml oz one two three half small medium large fresh organic homemade regular plain ripe chopped sliced',
  ),
);
// Cooking without fat changes little, so the library often has one cooked form for all of these.
const COOKED_WITHOUT_FAT = new Set(termsIn('baked boiled broiled grilled poached roast roasted steamed'));

/** Two letters that swapped places count as one slip, although they are two edits. */
function slipsFrom(word: string, { terms }: Shelf): [term: string, quality: number][] {
  const stem = stemOf(word);
  const edited = [...new Set([word, stem])].flatMap((form) => [
    ...terms.fuzzyGet(form, word.length > 5 ? 2 : 1),
  ]);
  const swapped = Array.from({ length: word.length - 1 }, (_, i) =>
    stemOf(word.slice(0, i) + word.charAt(i + 1) + word.charAt(i) + word.slice(i + 2)),
  ).filter((term) => terms.has(term));
  return [
    ...edited.map(([term, [, edits]]) => ({ term, edits })),
    ...swapped.map((term) => ({ term, edits: 1 })),
    // People seldom get the first letter wrong.
  ].map(({ term, edits }) => [term, (BY_EDIT_COUNT[edits] ?? 0) * (term[0] === word[0] ? 1 : 0.8)]);
}

function matchesOf(word: string, shelf: Shelf, forgiveTypos: boolean): Map<string, number> {
  const matches = new Map<string, number>();
  const add = (term: string, quality: number): unknown =>
    matches.set(term, Math.max(quality, matches.get(term) ?? 0));
  const stem = stemOf(word);
  add(stem, EXACT);
  if (AMOUNT.test(word)) return matches;
  for (const term of shelf.terms.atPrefix(word).keys()) add(term, PREFIX);
  if (COOKED_WITHOUT_FAT.has(stem)) add('cooked', JUST_COOKED);
  if (forgiveTypos && word.length > 2)
    for (const [term, quality] of slipsFrom(word, shelf)) add(term, quality);
  return matches;
}

export function queryWordsOf(phrasing: readonly string[], shelf: Shelf, forgiveTypos: boolean): QueryWord[] {
  // The last word may be unfinished: "or" is on its way to "orange".
  const words = phrasing.filter((word, i) => !isJoiningWord(word) || i === phrasing.length - 1);
  const isAside = (word: string): boolean =>
    isJoiningWord(word) || AMOUNT.test(word) || ASIDES.has(stemOf(word));
  const onlyAsides = words.every(isAside);
  return words.map((word) => {
    const required = onlyAsides || !isAside(word);
    return { required, matches: matchesOf(word, shelf, forgiveTypos && required) };
  });
}
