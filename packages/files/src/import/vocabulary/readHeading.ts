import { groupBy } from '@health/domain/lists';
import { stripKeyPath } from './dialects';
import { roleByUnit, type Term, terms } from './headings';
import { type Role, acceptsUnit } from './roles';
import { splitSpellings, splitWords } from './spelling';
import { type FileUnit, parseUnit } from './units';
import { derivedWords, fillerWords, pressureWords, readingLabelWords } from './words';

export interface HeadingMatch {
  /** The matching terms, in priority order. */
  terms: Term[];
  unit: FileUnit | undefined;
  /** True if bracketed text was removed before matching. An exact match takes precedence. */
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

function lookUpTerms(words: readonly string[]): Term[] {
  termsByName ??= groupBy(
    terms.flatMap((term) => splitSpellings(term.names).map((name) => ({ term, name }))),
    ({ name }) => splitWords(name).join(''),
  );
  return termsByName.get(words.join(''))?.map(({ term }) => term) ?? [];
}

const removeWords = (words: readonly string[], excludedWords: ReadonlySet<string>): string[] =>
  words.filter((word) => !excludedWords.has(word));

/** Requires a full match, so "Target weight" and "Visceral fat" match neither `weight` nor `fat`. */
function matchTerms(words: readonly string[], unit: FileUnit | undefined): Term[] {
  const nameWords = words.filter((word) => !parseUnit(word));
  const significantWords = removeWords(nameWords, fillerWords);
  const unitRole = unit && roleByUnit[unit];
  // A single C or F is more likely a column letter than a temperature unit.
  if (nameWords.length === 0)
    return unitRole && words.join('').length > 1 ? [{ role: unitRole, names: '' }] : [];
  const baseWords = removeWords(significantWords, readingLabelWords);
  const attempts = [
    lookUpTerms(nameWords),
    lookUpTerms(significantWords),
    [...lookUpTerms(baseWords), ...lookUpTerms(removeWords(baseWords, pressureWords))].filter(({ role }) =>
      repeatableRoles.includes(role),
    ),
  ];
  return (attempts.find((matches) => matches.length > 0) ?? []).filter(({ role }) => acceptsUnit(role, unit));
}

export function readHeading(heading: string): HeadingMatch {
  const text = stripKeyPath(
    heading
      .slice(0, MAX_HEADING_LENGTH)
      .replace(/[°º]\s?(?=[CF]\b)/i, ' deg')
      .normalize('NFKC'),
  )
    .replace(APPLE_PREFIX, '')
    .replace(/(?:deg|°)([CF])\b/, (_, scale: string) => ` deg${scale.toLowerCase()}`)
    .replace(PER_MINUTE, '$1 bpm');
  const words = splitWords(text);
  const unit = words.map(parseUnit).find(Boolean);
  const exact = matchTerms(words, unit);
  if (exact.length > 0 || words.some((word) => derivedWords.has(word)))
    return { terms: exact, unit, loose: false };
  return { terms: matchTerms(splitWords(text.replace(BRACKETS, ' ')), unit), unit, loose: true };
}

/** Matches a name without table context, such as a row's metric or a file name. */
export const findTerm = (name: string): Term | undefined =>
  readHeading(name).terms.find(({ requiresAnyOf }) => !requiresAnyOf);
