import { isDateText, parseDateTime } from '../cells/dateTimeParts';
import { parseQuantity } from '../cells/quantity';
import type { ColumnOverride } from '../vocabulary/dialects';
import { roleByUnit, type Term } from '../vocabulary/headings';
import { readHeading, repeatableRoles } from '../vocabulary/readHeading';
import { type Role, roles, sleepStageRoles, acceptsUnit } from '../vocabulary/roles';
import { splitWords } from '../vocabulary/spelling';
import { type FileUnit, POUNDS_PER_STONE, parseUnit } from '../vocabulary/units';
import { averageWords, birthDateWords, derivedWords, isBlank, readingLabelWords } from '../vocabulary/words';
import type { TablePart } from './table';

export interface Column {
  index: number;
  heading: string;
  headingWords: string[];
  role: Role;
  unit: Term['unit'];
  /** The non-blank cells among the first `SAMPLE_ROWS` rows. */
  examples: string[];
  /** Among columns with the same role, the lowest rank is used. */
  rank: number;
}

const SAMPLE_ROWS = 200;
const LOOSE_RANK = 10;
const UNNAMED_RANK = 20;
const MIN_BODY_WATER_PCT = 20;

const matchesMajority = (examples: readonly string[], predicate: (cell: string) => boolean): boolean =>
  examples.filter(predicate).length > examples.length / 2;

/** Cells that state their own unit, such as "7h 30min", are excluded. Returns 0 if no cell remains. */
function getMaxUnitlessValue(columns: readonly Column[]): number {
  const quantities = columns.flatMap(({ examples }) => examples.flatMap((cell) => parseQuantity(cell) ?? []));
  return Math.max(
    0,
    ...quantities.filter(({ unit }) => !unit).map(({ candidates: headingMatches }) => headingMatches[0] ?? 0),
  );
}

export const filterByRole = (columns: readonly Column[], ...expectedRoles: Role[]): Column[] =>
  columns.filter(({ role }) => expectedRoles.includes(role));

const containsDates = ({ examples }: Column): boolean => examples.some((cell) => parseDateTime(cell)?.day);

export const hasHeadingWord = ({ headingWords }: Column, words: ReadonlySet<string>): boolean =>
  headingWords.some((word) => words.has(word));

/** Returns the bracketed text that the vocabulary does not know, such as "Anna" in "Weight (Anna)". */
function getPersonLabel(column: Column): string | undefined {
  if (!readHeading(column.heading).loose || hasHeadingWord(column, averageWords)) return undefined;
  const labels = column.heading.match(/\([^)]+\)/g)?.map((text) => text.slice(1, -1));
  return labels?.find((label) => !parseUnit(label));
}

function createColumnsFromHeadings({ head, rows }: TablePart): Column[] {
  const headingMatches = head.headings.map(readHeading);
  return headingMatches.map(({ terms, unit, loose }, index) => {
    const hasOtherColumn = (role: Role): boolean =>
      headingMatches.some(
        (other, i) =>
          i !== index &&
          // Two ambiguous headings, such as "Name" and "Type", must not satisfy each other's `requiresAnyOf`.
          other.terms.some(
            (term) => term.role === role && !(term.requiresAnyOf && (role === 'food' || role === 'meal')),
          ),
      );
    const term = terms.find(({ requiresAnyOf }) => requiresAnyOf?.some(hasOtherColumn) ?? true);
    const role = term?.role ?? 'ignored';
    const statedUnit = unit ?? term?.unit;
    const unitRank = statedUnit
      ? (roles[role].units?.indexOf(statedUnit === 'mass' ? 'kg' : statedUnit) ?? 0)
      : 0.5;
    return {
      index,
      heading: head.headings[index] ?? '',
      headingWords: splitWords(head.headings[index] ?? ''),
      role,
      unit: statedUnit,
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
  for (const column of filterByRole(columns, 'diastolic'))
    if (matchesMajority(column.examples, isDateText)) column.role = 'date';

  if (!filterByRole(columns, 'date', 'start', 'time').some(containsDates)) {
    const dateColumn = filterByRole(columns, 'ignored').find(
      (column) => column.examples.slice(0, 20).some(isDateText) && !hasHeadingWord(column, birthDateWords),
    );
    if (!dateColumn) return;
    dateColumn.role = 'date';
  }
  for (const column of filterByRole(columns, 'date')) {
    if (containsDates(column)) continue;
    column.role = matchesMajority(column.examples, (cell) => /^\d\d?:\d\d/.test(cell)) ? 'time' : 'ignored';
  }
}

/** Year and month columns apply only to a date column of days, such as "20" or "20 Feb". */
function ignoreUnneededDateParts(columns: readonly Column[]): void {
  const hasPartialDates = filterByRole(columns, 'date').every(({ examples }) =>
    matchesMajority(examples, (cell) => /^\D*\d\d?\D*$/.test(cell)),
  );
  if (!hasPartialDates) for (const column of filterByRole(columns, 'year', 'month')) column.role = 'ignored';
}

/** A diary's bedtime is not the time of the readings in its row. */
function ignoreBedtimeBesideReadings(columns: readonly Column[]): void {
  if (filterByRole(columns, 'systolic', 'pressure', 'weight').length === 0) return;
  for (const column of filterByRole(columns, 'start'))
    if (/bed|sleep/i.test(column.heading) && !containsDates(column)) column.role = 'ignored';
}

/** A diary's "Water (oz)", or "Water" with values such as 8, is the amount drunk and not body water. */
function ignoreDrinkingWater(columns: readonly Column[]): void {
  for (const column of filterByRole(columns, 'water').filter(({ unit }) => !unit)) {
    const maxValue = getMaxUnitlessValue([column]);
    const hasUnknownUnit = readHeading(column.heading).loose;
    // A value under 1 is a percentage written as a fraction.
    if (hasUnknownUnit || (maxValue >= 1 && maxValue < MIN_BODY_WATER_PCT)) column.role = 'ignored';
  }
}

/** The "heart rate" of a cuff or a scale is that reading's pulse. In a daily summary, it is the day's average. */
function recognisePulse(columns: readonly Column[]): void {
  const hasRole = (...candidates: Role[]): boolean => filterByRole(columns, ...candidates).length > 0;
  if (hasRole('pulse') || !hasRole('systolic', 'pressure', 'weight')) return;
  for (const column of filterByRole(columns, 'heartRate')) {
    const isDailyAverage = hasRole('restingHr', 'steps') && /\b(avg|average|mean)\b/i.test(column.heading);
    column.role = isDailyAverage ? 'ignored' : 'pulse';
  }
}

/** Assigns roles to unrecognised columns from their cells. Only 120/80 and AM/PM override an unknown heading. */
function recogniseByCells(columns: readonly Column[]): void {
  const lacksRole = (...candidates: Role[]): boolean => filterByRole(columns, ...candidates).length === 0;
  const lacksPressureHeading = lacksRole('systolic', 'pressure');
  for (const column of filterByRole(columns, 'ignored')) {
    const examples = column.examples.slice(0, 20);
    const matchesPattern = (pattern: RegExp): boolean =>
      matchesMajority(examples, (cell) => pattern.test(cell));
    const hasUnit = (unit: FileUnit): boolean =>
      matchesMajority(examples, (cell) => parseQuantity(cell)?.unit === unit);
    column.rank = UNNAMED_RANK;
    if (hasHeadingWord(column, derivedWords)) continue;
    // After the first column of pressures, "Evening" is another reading, but "Average" is not.
    const isFurtherReading =
      lacksPressureHeading && column.headingWords.every((word) => readingLabelWords.has(word));
    if ((lacksRole('systolic', 'pressure') || isFurtherReading) && matchesPattern(/^\d{2,3} ?\/ ?\d{2,3}$/))
      column.role = 'pressure';
    else if (!lacksRole('time') && matchesPattern(/^[ap]\.? ?m\.?$/i)) column.role = 'meridiem';
    // The vocabulary reads "Hour" as a unit, so the cells decide whether it is a time of day.
    else if (column.heading && column.heading.toLowerCase() !== 'hour') continue;
    else if (matchesPattern(/^\d\d?:\d\d/)) column.role = 'time';
    else if (hasUnit('mmHg') && lacksRole('diastolic'))
      column.role = lacksRole('systolic') ? 'systolic' : 'diastolic';
    else
      column.role = Object.entries(roleByUnit).find(([unit]) => hasUnit(unit as FileUnit))?.[1] ?? 'ignored';
  }
}

/** In a table of activities whose dates include the time of day, "Time" is the duration. */
function recogniseActivityDuration(columns: readonly Column[]): void {
  const datesIncludeTime = filterByRole(columns, 'date').some(({ examples }) =>
    matchesMajority(examples, (cell) => Boolean(parseDateTime(cell)?.clockMs)),
  );
  if (!datesIncludeTime || filterByRole(columns, 'activity').length === 0) return;
  for (const column of filterByRole(columns, 'time'))
    if (matchesMajority(column.examples, (cell) => /^\d+:\d\d:\d\d/.test(cell))) column.role = 'duration';
}

function joinStonesAndPounds(columns: readonly Column[]): void {
  const weights = filterByRole(columns, 'weight');
  const pounds = weights.find(({ unit }) => unit === 'lb');
  const isUnderOneStone = (cell: string): boolean =>
    (parseQuantity(cell)?.candidates[0] ?? 0) < POUNDS_PER_STONE;
  if (weights.some(({ unit }) => unit === 'st') && pounds?.examples.every(isUnderOneStone))
    pounds.role = 'pounds';
}

/** Infers hours, minutes or seconds from the largest value, since their ranges for a night do not overlap. */
function inferSleepUnits(columns: readonly Column[]): void {
  const unitlessColumns = filterByRole(columns, 'asleep', 'inBed', ...sleepStageRoles).filter(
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
    (column) => hasHeadingWord(column, readingLabelWords) || getPersonLabel(column),
  );
  return [
    filterByRole(columns, 'systolic'),
    filterByRole(columns, 'pressure'),
    filterByRole(labelledColumns, 'weight'),
    filterByRole(labelledColumns, 'temperature'),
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
  const [firstDate, ...laterDates] = filterByRole(columns, 'date');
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
    .map((role) => [
      ...new Set(filterByRole(columns, role).flatMap((column) => getPersonLabel(column) ?? [])),
    ])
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
    column.unit = headingUnit && acceptsUnit(role, headingUnit) ? headingUnit : defaultUnit;
  }
  Object.assign(column, { role, unit: column.unit ?? unit, rank: -LOOSE_RANK });
}

/** Assigns each column a role from its heading, cells and neighbours. `getOverride` takes precedence. */
export function recogniseColumns(
  part: TablePart,
  getOverride: (column: Column) => ColumnOverride | undefined,
  selectPerson: PersonSelector,
): Column[] {
  const columns = createColumnsFromHeadings(part);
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
