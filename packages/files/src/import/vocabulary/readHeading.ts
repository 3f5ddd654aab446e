import { groupBy } from '@health/domain/lists';
import { stripKeyPath } from './dialects';
import { roleOfUnit, type Term, terms } from './headings';
import { type Role, takesUnit } from './roles';
import { spellingsIn, wordsOf } from './spelling';
import { type FileUnit, unitNamed } from './units';
import { derivedWords, fillerWords, pressureWords, sittingWords } from './words';

export interface HeadingMeaning {
  /** What it may mean, likeliest first. */
  terms: Term[];
  unit: FileUnit | undefined;
  /** It matched only once its brackets were dropped, so a plainer heading beats it. */
  loose: boolean;
}

export const repeatableRoles: readonly Role[] = [
  'systolic',
  'diastolic',
  'pressure',
  'pulse',
  'heartRate',
  'weight',
  'temperature',
  'time',
];

const BRACKETS = /[([][^)\]]{0,80}[)\]]/g;
const PER_MINUTE = /([([])[^()[\]]{0,20}\/ ?(?:min|мин|分)[^()[\]]{0,5}|(?:\b(?:1|count|beats))?\/min\b/i;
const APPLE_PREFIX = /^HK[A-Za-z]+TypeIdentifier/;
const MAX_HEADING_LENGTH = 120;

let termsByName: Map<string, { term: Term }[]> | undefined;

function termsNamed(words: readonly string[]): Term[] {
  termsByName ??= groupBy(
    terms.flatMap((term) => spellingsIn(term.names).map((name) => ({ term, name }))),
    ({ name }) => wordsOf(name).join(''),
  );
  return termsByName.get(words.join(''))?.map(({ term }) => term) ?? [];
}

const without = (words: readonly string[], dropped: ReadonlySet<string>): string[] =>
  words.filter((word) => !dropped.has(word));

/** The whole of a heading must match, so "Target weight" and "Visceral fat" are neither weight nor fat. */
function termsFor(words: readonly string[], unit: FileUnit | undefined): Term[] {
  const named = words.filter((word) => !unitNamed(word));
  const plain = without(named, fillerWords);
  const unitRole = unit && roleOfUnit[unit];
  // A lone C or F is likelier a column's letter than a temperature.
  if (named.length === 0) return unitRole && words.join('').length > 1 ? [{ role: unitRole, names: '' }] : [];
  const once = without(plain, sittingWords);
  const attempts = [
    termsNamed(named),
    termsNamed(plain),
    [...termsNamed(once), ...termsNamed(without(once, pressureWords))].filter(({ role }) =>
      repeatableRoles.includes(role),
    ),
  ];
  return (attempts.find((found) => found.length > 0) ?? []).filter(({ role }) => takesUnit(role, unit));
}

export function readHeading(heading: string): HeadingMeaning {
  const text = stripKeyPath(
    heading
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/[°º]\s?(?=[CF]\b)/i, ' deg')
      .normalize('NFKC'),
  )
    .replace(APPLE_PREFIX, '')
    .replace(/(?:deg|°)([CF])\b/, (_, scale: string) => ` deg${scale.toLowerCase()}`)
    .replace(PER_MINUTE, '$1 bpm');
  const words = wordsOf(text);
  const unit = words.map(unitNamed).find(Boolean);
  const exact = termsFor(words, unit);
  if (exact.length > 0 || words.some((word) => derivedWords.has(word)))
    return { terms: exact, unit, loose: false };
  return { terms: termsFor(wordsOf(text.replace(BRACKETS, ' ')), unit), unit, loose: true };
}

/** For a name that stands alone, such as a row's metric or a file's name. */
export const termNamed = (name: string): Term | undefined =>
  readHeading(name).terms.find(({ beside }) => !beside);
