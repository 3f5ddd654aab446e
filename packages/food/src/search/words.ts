const NOT_ASCII = /[^ -~]/;
const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;
// Anything from U+00C0 up is a letter, except for general punctuation.
const WORD = /[a-z0-9%\u00c0-\u1fff\u2070-\uffff]+/g;

const JOINING_WORDS = new Set('a an and in n of on or the w with'.split(' '));

/** Lower case, without accents, apostrophes or punctuation. */
export function wordsIn(text: string): string[] {
  const decomposed = NOT_ASCII.test(text) ? text.normalize('NFKD') : text;
  return decomposed.toLowerCase().replace(ACCENTS_AND_APOSTROPHES, '').match(WORD) ?? [];
}

export const isJoiningWord = (word: string): boolean => JOINING_WORDS.has(word);

/** The same for a word and its plural: "berry" and "berries" give "berri". */
export function stemOf(word: string): string {
  if (!/[esy]$/.test(word)) return word;
  return word
    .replace(/(.[^aeiou])(y|ies?)$/, '$1i')
    .replace(/(..o|ch|sh|x|ss)es?$/, '$1')
    .replace(/(..[^su])s$/, '$1');
}

const stems = new Map<string, string>();

/** What the index holds for a name. Names share few words, so each is stemmed once. */
export const termsIn = (name: string): string[] =>
  wordsIn(name)
    .filter((word) => !isJoiningWord(word))
    .map((word) => {
      const stem = stems.get(word) ?? stemOf(word);
      stems.set(word, stem);
      return stem;
    });
