import { parseQuantity } from '../cells/quantity';
import { looksLikeDate, parseWrittenTime } from '../cells/writtenTime';
import type { ColumnOverride } from '../vocabulary/dialects';
import { roleOfUnit, type Term } from '../vocabulary/headings';
import { readHeading, repeatableRoles } from '../vocabulary/readHeading';
import { type Role, roles, sleepStageRoles, takesUnit } from '../vocabulary/roles';
import { wordsOf } from '../vocabulary/spelling';
import { type FileUnit, POUNDS_A_STONE, unitNamed } from '../vocabulary/units';
import { averageWords, birthDateWords, derivedWords, isBlank, sittingWords } from '../vocabulary/words';
import type { TablePart } from './table';

export interface Column {
  index: number;
  heading: string;
  headingWords: string[];
  role: Role;
  unit: Term['unit'];
  /** Its first cells that are not blank. */
  examples: string[];
  /** Among columns with one role, the lowest is read. */
  rank: number;
}

const SAMPLE_ROWS = 200;
const LOOSE_RANK = 10;
const UNNAMED_RANK = 20;
const MIN_BODY_WATER_PCT = 20;

const mostly = (examples: readonly string[], test: (cell: string) => boolean): boolean =>
  examples.filter(test).length > examples.length / 2;

/** Cells that state their own unit, such as "7h 30min", are excluded. Returns 0 if no cell remains. */
function getMaxUnitlessValue(columns: readonly Column[]): number {
  const quantities = columns.flatMap(({ examples }) => examples.flatMap((cell) => parseQuantity(cell) ?? []));
  return Math.max(0, ...quantities.filter(({ unit }) => !unit).map(({ meanings }) => meanings[0] ?? 0));
}

export const withRole = (columns: readonly Column[], ...wanted: Role[]): Column[] =>
  columns.filter(({ role }) => wanted.includes(role));

const containsDates = ({ examples }: Column): boolean => examples.some((cell) => parseWrittenTime(cell)?.day);

export const hasHeadingWord = ({ headingWords }: Column, words: ReadonlySet<string>): boolean =>
  headingWords.some((word) => words.has(word));

/** Returns the bracketed text that the vocabulary does not know, such as "Anna" in "Weight (Anna)". */
function getPersonLabel(column: Column): string | undefined {
  if (!readHeading(column.heading).loose || hasHeadingWord(column, averageWords)) return undefined;
  const labels = column.heading.match(/\([^)]+\)/g)?.map((text) => text.slice(1, -1));
  return labels?.find((label) => !unitNamed(label));
}

function byHeadings({ head, rows }: TablePart): Column[] {
  const meanings = head.headings.map(readHeading);
  return meanings.map(({ terms, unit, loose }, index) => {
    const isNear = (role: Role): boolean =>
      meanings.some(
        (other, i) =>
          i !== index &&
          // Two vague headings, such as "Name" and "Type", must not vouch for each other.
          other.terms.some(
            (term) => term.role === role && !(term.beside && (role === 'food' || role === 'meal')),
          ),
      );
    const term = terms.find(({ beside }) => beside?.some(isNear) ?? true);
    const role = term?.role ?? 'ignored';
    const stated = unit ?? term?.unit;
    const unitRank = stated ? (roles[role].units?.indexOf(stated === 'mass' ? 'kg' : stated) ?? 0) : 0.5;
    return {
      index,
      heading: head.headings[index] ?? '',
      headingWords: wordsOf(head.headings[index] ?? ''),
      role,
      unit: stated,
      examples: rows
        .slice(0, SAMPLE_ROWS)
        .map(({ cells }) => cells[index] ?? '')
        .filter((cell) => !isBlank(cell)),
      rank: (loose ? LOOSE_RANK : 0) + unitRank,
    };
  });
}

/** Cells override headings: "Día" holds dates, "Day" may hold weekdays and "Data" may hold JSON. */
function recogniseDateColumn(columns: readonly Column[]): void {
  for (const column of withRole(columns, 'diastolic'))
    if (mostly(column.examples, looksLikeDate)) column.role = 'date';

  if (!withRole(columns, 'date', 'start', 'time').some(containsDates)) {
    const dateColumn = withRole(columns, 'ignored').find(
      (column) => column.examples.slice(0, 20).some(looksLikeDate) && !hasHeadingWord(column, birthDateWords),
    );
    if (!dateColumn) return;
    dateColumn.role = 'date';
  }
  for (const column of withRole(columns, 'date')) {
    if (containsDates(column)) continue;
    column.role = mostly(column.examples, (cell) => /^\d\d?:\d\d/.test(cell)) ? 'time' : 'ignored';
  }
}

/** Year and month columns apply only to a date column of days, such as "20" or "20 Feb". */
function ignoreUnneededDateParts(columns: readonly Column[]): void {
  const hasPartialDates = withRole(columns, 'date').every(({ examples }) =>
    mostly(examples, (cell) => /^\D*\d\d?\D*$/.test(cell)),
  );
  if (!hasPartialDates) for (const column of withRole(columns, 'year', 'month')) column.role = 'ignored';
}

/** A diary's bedtime is not the time of the readings in its row. */
function ignoreBedtimeBesideReadings(columns: readonly Column[]): void {
  if (withRole(columns, 'systolic', 'pressure', 'weight').length === 0) return;
  for (const column of withRole(columns, 'start'))
    if (/bed|sleep/i.test(column.heading) && !containsDates(column)) column.role = 'ignored';
}

/** A diary's "Water (oz)", or "Water" with values such as 8, is the amount drunk and not body water. */
function ignoreDrinkingWater(columns: readonly Column[]): void {
  for (const column of withRole(columns, 'water').filter(({ unit }) => !unit)) {
    const maxValue = getMaxUnitlessValue([column]);
    const hasUnknownUnit = readHeading(column.heading).loose;
    // A value under 1 is a percentage written as a fraction.
    if (hasUnknownUnit || (maxValue >= 1 && maxValue < MIN_BODY_WATER_PCT)) column.role = 'ignored';
  }
}

/** The "heart rate" of a cuff or a scale is that reading's pulse. In a daily summary, it is the day's average. */
function recognisePulse(columns: readonly Column[]): void {
  const hasRole = (...candidates: Role[]): boolean => withRole(columns, ...candidates).length > 0;
  if (hasRole('pulse') || !hasRole('systolic', 'pressure', 'weight')) return;
  for (const column of withRole(columns, 'heartRate')) {
    const isDailyAverage = hasRole('restingHr', 'steps') && /\b(avg|average|mean)\b/i.test(column.heading);
    column.role = isDailyAverage ? 'ignored' : 'pulse';
  }
}

/** Assigns roles to unrecognised columns from their cells. Only 120/80 and AM/PM override an unknown heading. */
function recogniseByCells(columns: readonly Column[]): void {
  const lacksRole = (...candidates: Role[]): boolean => withRole(columns, ...candidates).length === 0;
  const lacksPressureHeading = lacksRole('systolic', 'pressure');
  for (const column of withRole(columns, 'ignored')) {
    const examples = column.examples.slice(0, 20);
    const matchesPattern = (pattern: RegExp): boolean => mostly(examples, (cell) => pattern.test(cell));
    const hasUnit = (unit: FileUnit): boolean =>
      mostly(examples, (cell) => parseQuantity(cell)?.unit === unit);
    column.rank = UNNAMED_RANK;
    if (hasHeadingWord(column, derivedWords)) continue;
    // After the first column of pressures, "Evening" is another reading, but "Average" is not.
    const isFurtherReading =
      lacksPressureHeading && column.headingWords.every((word) => sittingWords.has(word));
    if ((lacksRole('systolic', 'pressure') || isFurtherReading) && matchesPattern(/^\d{2,3} ?\/ ?\d{2,3}$/))
      column.role = 'pressure';
    else if (!lacksRole('time') && matchesPattern(/^[ap]\.? ?m\.?$/i)) column.role = 'meridiem';
    // The vocabulary reads "Hour" as a unit, so the cells decide whether it is a time of day.
    else if (column.heading && column.heading.toLowerCase() !== 'hour') continue;
    else if (matchesPattern(/^\d\d?:\d\d/)) column.role = 'time';
    else if (hasUnit('mmHg') && lacksRole('diastolic'))
      column.role = lacksRole('systolic') ? 'systolic' : 'diastolic';
    else
      column.role = Object.entries(roleOfUnit).find(([unit]) => hasUnit(unit as FileUnit))?.[1] ?? 'ignored';
  }
}

/** In a table of activities whose dates include the time of day, "Time" is the duration. */
function recogniseActivityDuration(columns: readonly Column[]): void {
  const datesIncludeTime = withRole(columns, 'date').some(({ examples }) =>
    mostly(examples, (cell) => Boolean(parseWrittenTime(cell)?.clockMs)),
  );
  if (!datesIncludeTime || withRole(columns, 'activity').length === 0) return;
  for (const column of withRole(columns, 'time'))
    if (mostly(column.examples, (cell) => /^\d+:\d\d:\d\d/.test(cell))) column.role = 'duration';
}

function joinStonesAndPounds(columns: readonly Column[]): void {
  const weights = withRole(columns, 'weight');
  const pounds = weights.find(({ unit }) => unit === 'lb');
  const isUnderOneStone = (cell: string): boolean => (parseQuantity(cell)?.meanings[0] ?? 0) < POUNDS_A_STONE;
  if (weights.some(({ unit }) => unit === 'st') && pounds?.examples.every(isUnderOneStone))
    pounds.role = 'pounds';
}

/** Hours, minutes and seconds of a night's sleep are too far apart to be confused. */
function inferSleepUnits(columns: readonly Column[]): void {
  const unitlessColumns = withRole(columns, 'asleep', 'inBed', ...sleepStageRoles).filter(
    ({ unit }) => !unit,
  );
  const maxValue = getMaxUnitlessValue(unitlessColumns);
  for (const column of unitlessColumns) {
    if (maxValue <= 24) column.unit = 'h';
    else column.unit = maxValue <= 24 * 60 ? 'min' : 's';
  }
}

/** True for a diary such as "AM systolic, PM systolic" or "Morning weight, Evening weight". */
function hasSeveralReadingsPerRow(columns: readonly Column[]): boolean {
  const labelledColumns = columns.filter(
    (column) => hasHeadingWord(column, sittingWords) || getPersonLabel(column),
  );
  return [
    withRole(columns, 'systolic'),
    withRole(columns, 'pressure'),
    withRole(labelledColumns, 'weight'),
    withRole(labelledColumns, 'temperature'),
  ].some((group) => group.length > 1);
}

/** Keeps the best-ranked column of each role. A diary also keeps its repeated columns in the same unit. */
function ignoreRedundantColumns(columns: readonly Column[]): void {
  const isDiary = hasSeveralReadingsPerRow(columns);
  const bestByRole = new Map<Role, Column>();
  const getRank = ({ rank, examples }: Column): number => rank + (examples.length > 0 ? 0 : LOOSE_RANK / 2);
  for (const column of [...columns].sort((a, b) => getRank(a) - getRank(b) || a.index - b.index)) {
    const best = bestByRole.get(column.role);
    const isRepeatable =
      isDiary && repeatableRoles.includes(column.role) && !hasHeadingWord(column, averageWords);
    if (!best) bestByRole.set(column.role, column);
    else if (!isRepeatable || (column.unit ?? best.unit) !== best.unit) column.role = 'ignored';
  }
}

/** Splits tables laid side by side, such as one per month, at each repeat of the date heading. */
export function splitIntoBlocks(columns: readonly Column[]): Column[][] {
  const [firstDate, ...laterDates] = withRole(columns, 'date');
  const repeatedDates = laterDates.filter(({ heading }) => heading === firstDate?.heading);
  const startIndexes = [0, ...repeatedDates.map(({ index }) => index)];
  return startIndexes.map((startIndex, blockIndex) =>
    columns.slice(startIndex, startIndexes[blockIndex + 1]),
  );
}

/** Returns the user's name among `names`, or undefined if all the columns are theirs. */
type PersonSelector = (names: string[]) => string | undefined;

/** Applies to a table with a column for each person, such as "BP (Anna)" and "BP (Tom)". */
function ignoreOtherPeople(columns: readonly Column[], selectPerson: PersonSelector): void {
  const names = (['systolic', 'pressure', 'weight'] as const)
    .map((role) => [...new Set(withRole(columns, role).flatMap((column) => getPersonLabel(column) ?? []))])
    .find((labels) => labels.length > 1);
  const selectedName = names && selectPerson(names);
  if (!names || !selectedName) return;
  for (const column of columns) {
    const name = getPersonLabel(column);
    if (name && name !== selectedName && names.includes(name)) column.role = 'ignored';
  }
}

function applyOverride(column: Column, { role, unit }: ColumnOverride): void {
  if (role !== column.role) {
    const headingUnit = readHeading(column.heading).unit;
    const defaultUnit = role === 'bone' ? 'mass' : undefined;
    column.unit = headingUnit && takesUnit(role, headingUnit) ? headingUnit : defaultUnit;
  }
  Object.assign(column, { role, unit: column.unit ?? unit, rank: -LOOSE_RANK });
}

/** Assigns each column a role from its heading, cells and neighbours. `getOverride` takes precedence. */
export function recogniseColumns(
  part: TablePart,
  getOverride: (column: Column) => ColumnOverride | undefined,
  selectPerson: PersonSelector,
): Column[] {
  const columns = byHeadings(part);
  recogniseDateColumn(columns);
  recogniseByCells(columns);
  ignoreUnneededDateParts(columns);
  ignoreDrinkingWater(columns);
  ignoreBedtimeBesideReadings(columns);
  recogniseActivityDuration(columns);
  joinStonesAndPounds(columns);
  recognisePulse(columns);
  ignoreOtherPeople(columns, selectPerson);
  for (const column of columns) {
    const override = getOverride(column);
    if (override) applyOverride(column, override);
  }
  inferSleepUnits(columns);
  splitIntoBlocks(columns).forEach(ignoreRedundantColumns);
  return columns;
}
