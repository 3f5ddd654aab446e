import type { Shelf } from './shelf';
import { stemOf, wordsIn } from './words';

export type Synonym = [typed: string, means: string];

/** Synonyms by the stems of the one or two words typed. */
export type Thesaurus = ReadonlyMap<string, string[][]>;

const MAX_PHRASINGS = 8;
const SHORTEST_HALF = 3;

const keyOf = (words: readonly string[]): string => words.map(stemOf).join(' ');

export function thesaurusOf(synonyms: readonly Synonym[]): Thesaurus {
  const thesaurus = new Map<string, string[][]>();
  for (const [typed, means] of synonyms) {
    const key = keyOf(wordsIn(typed));
    thesaurus.set(key, [...(thesaurus.get(key) ?? []), wordsIn(means)]);
  }
  return thesaurus;
}

/** Each split of `word` into two known words. A known word is not split: "cupcake" is not a cup of cake. */
function splitCompound(word: string, isKnown: (word: string) => boolean): string[][] {
  if (isKnown(word)) return [];
  const halves: string[][] = [];
  for (let splitIndex = SHORTEST_HALF; splitIndex <= word.length - SHORTEST_HALF; splitIndex++) {
    const pair = [word.slice(0, splitIndex), word.slice(splitIndex)];
    if (pair.every(isKnown)) halves.push(pair);
  }
  return halves;
}

/** The words as typed, then with synonyms, and with a space added or removed ("icecream", "water melon"). */
export function phrasingsOf(words: string[], thesaurus: Thesaurus, shelves: readonly Shelf[]): string[][] {
  const isKnown = (word: string): boolean => shelves.some(({ terms }) => terms.has(stemOf(word)));
  // Item n holds the phrasings of the first n words.
  const upTo: string[][][] = [[[]]];
  const extend = (count: number, endings: string[][]): string[][] =>
    endings.flatMap((ending) => (upTo[count] ?? []).map((start) => [...start, ...ending]));

  words.forEach((word, i) => {
    const pair = [words[i - 1] ?? '', word];
    const forWord = [[word], ...(thesaurus.get(keyOf([word])) ?? []), ...splitCompound(word, isKnown)];
    const forPair = [
      ...(thesaurus.get(keyOf(pair)) ?? []),
      ...(isKnown(pair.join('')) ? [[pair.join('')]] : []),
    ];
    upTo.push([...extend(i, forWord), ...extend(i - 1, forPair)].slice(0, MAX_PHRASINGS));
  });
  return upTo[words.length] ?? [];
}
