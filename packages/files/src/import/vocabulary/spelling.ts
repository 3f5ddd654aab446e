const ACCENTS = /[\u0300-\u036f]/g;
const PLAIN = /^[ -~]*$/;
const BETWEEN_WORDS = /[^a-z0-9%\u00c0-\u1fff\u3040-\ud7ff]+/;

/** Lower case, with no accents and no full-width forms. */
export const fold = (text: string): string =>
  (PLAIN.test(text) ? text : text.normalize('NFKD').replace(ACCENTS, '').normalize('NFC')).toLowerCase();

/** `bodyFat(%)`, `BODY_FAT %` and `Body fat [%]` give the same words. */
export const wordsOf = (text: string): string[] =>
  fold(
    text
      .replace(/mm ?hg|kpa|kcal|kj\b/gi, (unit) => ` ${unit.replace(' ', '').toLowerCase()} `)
      .replace(/[º˚]/g, ' ')
      .replace(/([a-z])(?=[A-Z\d])/g, '$1 '),
  )
    .replaceAll('%', ' % ')
    .split(BETWEEN_WORDS)
    .filter(Boolean);

export const spellingsIn = (list: string): string[] => list.split(/\s*[|\n]\s*/).filter(Boolean);

/** Finds a whole text among spellings, never a part of it: 未検出 (not detected) contains 検出 (detected). */
export function dictionaryOf<Meaning extends string>(
  spellings: Record<Meaning, string>,
): (text: string) => Meaning | undefined {
  let meanings: Map<string, Meaning> | undefined;
  return (text) => {
    meanings ??= new Map(
      (Object.entries(spellings) as [Meaning, string][]).flatMap(([meaning, list]) =>
        spellingsIn(list).map((spelling) => [wordsOf(spelling).join(''), meaning] as const),
      ),
    );
    return meanings.get(wordsOf(text).join(''));
  };
}
