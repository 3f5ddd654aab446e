import { parseQuantity } from '../cells/quantity';
import { looksLikeDate, parseWrittenTime } from '../cells/writtenTime';
import type { ColumnOverride } from '../vocabulary/dialects';
import { roleOfUnit, type Term } from '../vocabulary/headings';
import { readHeading, repeatableRoles } from '../vocabulary/readHeading';
import { type Role, roles, sleepStageRoles, takesUnit } from '../vocabulary/roles';
import { wordsOf } from '../vocabulary/spelling';
import { type FileUnit, POUNDS_A_STONE } from '../vocabulary/units';
import { birthDateWords, isBlank, sittingWords } from '../vocabulary/words';
import type { TablePart } from './table';

export interface Column {
  index: number;
  heading: string;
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

const mostly = (examples: readonly string[], test: (cell: string) => boolean): boolean =>
  examples.filter(test).length > examples.length / 2;

const largestIn = (columns: readonly Column[]): number =>
  Math.max(
    0,
    ...columns.flatMap(({ examples }) => examples.map((cell) => parseQuantity(cell)?.meanings[0] ?? 0)),
  );

export const withRole = (columns: readonly Column[], ...wanted: Role[]): Column[] =>
  columns.filter(({ role }) => wanted.includes(role));

const containsDates = ({ examples }: Column): boolean => examples.some((cell) => parseWrittenTime(cell)?.day);

const hasHeadingWord = ({ heading }: Column, words: ReadonlySet<string>): boolean =>
  wordsOf(heading).some((word) => words.has(word));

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

/** Assigns roles to unrecognised columns from their cells. Only 120/80 overrides an unknown heading. */
function recogniseByCells(columns: readonly Column[]): void {
  const lacksRole = (...candidates: Role[]): boolean => withRole(columns, ...candidates).length === 0;
  for (const column of withRole(columns, 'ignored')) {
    const examples = column.examples.slice(0, 20);
    const matchesPattern = (pattern: RegExp): boolean => mostly(examples, (cell) => pattern.test(cell));
    const hasUnit = (unit: FileUnit): boolean =>
      mostly(examples, (cell) => parseQuantity(cell)?.unit === unit);
    column.rank = UNNAMED_RANK;
    if (lacksRole('systolic', 'pressure') && matchesPattern(/^\d{2,3} ?\/ ?\d{2,3}$/))
      column.role = 'pressure';
    else if (column.heading) continue;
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
  if (pounds && weights.some(({ unit }) => unit === 'st') && largestIn([pounds]) < POUNDS_A_STONE)
    pounds.role = 'pounds';
}

/** Hours, minutes and seconds of a night's sleep are too far apart to be confused. */
function settleSleepUnits(columns: readonly Column[]): void {
  const bare = withRole(columns, 'asleep', 'inBed', ...sleepStageRoles).filter(({ unit }) => !unit);
  const largest = largestIn(bare);
  for (const column of bare) {
    if (largest <= 24) column.unit = 'h';
    else column.unit = largest <= 24 * 60 ? 'min' : 's';
  }
}

/** True for a diary such as "AM systolic, PM systolic" or "Morning weight, Evening weight". */
function hasSeveralReadingsPerRow(columns: readonly Column[]): boolean {
  const labelledColumns = columns.filter((column) => hasHeadingWord(column, sittingWords));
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
    if (!best) bestByRole.set(column.role, column);
    else if (!isDiary || !repeatableRoles.includes(column.role) || (column.unit ?? best.unit) !== best.unit)
      column.role = 'ignored';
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
): Column[] {
  const columns = byHeadings(part);
  recogniseDateColumn(columns);
  recogniseByCells(columns);
  recogniseActivityDuration(columns);
  joinStonesAndPounds(columns);
  // The "heart rate" of a cuff or a scale is the pulse of that reading.
  if (
    withRole(columns, 'pulse').length === 0 &&
    withRole(columns, 'systolic', 'pressure', 'weight').length > 0
  )
    for (const column of withRole(columns, 'heartRate')) column.role = 'pulse';
  for (const column of columns) {
    const override = getOverride(column);
    if (override) applyOverride(column, override);
  }
  settleSleepUnits(columns);
  ignoreRedundantColumns(columns);
  return columns;
}
