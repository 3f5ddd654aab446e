const ACCENTS = /[\u0300-\u036f]/g;
const PRINTABLE_ASCII = /^[ -~]*$/;
const WORD_SEPARATOR = /[^a-z0-9%\u00c0-\u1fff\u3040-\ud7ff]+/;

/** Converts `text` to lower case and removes accents and full-width forms. */
export const foldText = (text: string): string =>
  (PRINTABLE_ASCII.test(text)
    ? text
    : text.normalize('NFKD').replace(ACCENTS, '').normalize('NFC')
  ).toLowerCase();

/** `bodyFat(%)`, `BODY_FAT %` and `Body fat [%]` give the same words. */
export const splitWords = (text: string): string[] =>
  foldText(
    text
      .replace(/mm ?hg|kpa|kcal|kj\b/gi, (unit) => ` ${unit.replace(' ', '').toLowerCase()} `)
      .replace(/[º˚]/g, ' ')
      .replace(/([a-z])(?=[A-Z\d])/g, '$1 '),
  )
    .replaceAll('%', ' % ')
    .split(WORD_SEPARATOR)
    .filter(Boolean);

export const splitSpellings = (list: string): string[] => list.split(/\s*[|\n]\s*/).filter(Boolean);

/** Creates an exact-match lookup. Substrings must not match: 未検出 (not detected) contains 検出 (detected). */
export function createLookup<Key extends string>(
  spellings: Record<Key, string>,
): (text: string) => Key | undefined {
  let keyBySpelling: Map<string, Key> | undefined;
  return (text) => {
    keyBySpelling ??= new Map(
      (Object.entries(spellings) as [Key, string][]).flatMap(([key, list]) =>
        splitSpellings(list).map((spelling) => [splitWords(spelling).join(''), key] as const),
      ),
    );
    return keyBySpelling.get(splitWords(text).join(''));
  };
}
