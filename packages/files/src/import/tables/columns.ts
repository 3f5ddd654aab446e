import { parseQuantity } from '../cells/quantity';
import { looksLikeDate } from '../cells/writtenTime';
import { roleOfUnit, type Term } from '../vocabulary/headings';
import { readHeading, repeatableRoles } from '../vocabulary/readHeading';
import { type Role, roles, sleepStageRoles, takesUnit } from '../vocabulary/roles';
import { type FileUnit, POUNDS_A_STONE } from '../vocabulary/units';
import { isBlank } from '../vocabulary/words';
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

/** Dates, times and 120/80 speak for themselves. A unit in the cells does so only where there is no heading. */
function recogniseByCells(columns: Column[]): void {
  const lacks = (...wanted: Role[]): boolean => withRole(columns, ...wanted).length === 0;
  for (const column of columns) {
    const examples = column.examples.slice(0, 20);
    const allIn = (unit: FileUnit): boolean => mostly(examples, (cell) => parseQuantity(cell)?.unit === unit);
    // "Día" is Spanish for the day.
    if (column.role === 'diastolic' && mostly(examples, looksLikeDate)) column.role = 'date';
    // "Day" may hold weekdays, or count the days of a diary.
    if (column.role === 'date' && !examples.some(looksLikeDate)) column.rank += 1;
    if (column.role !== 'ignored') continue;
    column.rank = UNNAMED_RANK;
    const dated = withRole(columns, 'date', 'start', 'time').some((when) =>
      when.examples.some(looksLikeDate),
    );
    if (!dated && lacks('date', 'start') && examples.some(looksLikeDate)) column.role = 'date';
    else if (lacks('systolic', 'pressure') && mostly(examples, (cell) => /^\d{2,3} ?\/ ?\d{2,3}$/.test(cell)))
      column.role = 'pressure';
    else if (column.heading) continue;
    else if (mostly(examples, (cell) => /^\d\d?:\d\d/.test(cell))) column.role = 'time';
    else if (allIn('mmHg') && lacks('diastolic')) column.role = lacks('systolic') ? 'systolic' : 'diastolic';
    else column.role = Object.entries(roleOfUnit).find(([unit]) => allIn(unit as FileUnit))?.[1] ?? 'ignored';
  }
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

/** Only a blood-pressure diary repeats columns on purpose. Elsewhere a second column restates the first. */
function dropRestatements(columns: readonly Column[]): void {
  const isDiary = withRole(columns, 'systolic').length > 1 || withRole(columns, 'pressure').length > 1;
  const taken = new Set<Role>();
  const rankOf = ({ rank, examples }: Column): number => rank + (examples.length > 0 ? 0 : LOOSE_RANK / 2);
  for (const column of [...columns].sort((a, b) => rankOf(a) - rankOf(b) || a.index - b.index)) {
    if (taken.has(column.role) && !(isDiary && repeatableRoles.includes(column.role)))
      column.role = 'ignored';
    taken.add(column.role);
  }
}

/** What each column means, going by its heading, its cells and its neighbours. The user's choice comes first. */
export function recogniseColumns(part: TablePart, chosenRole: (index: number) => Role | undefined): Column[] {
  const columns = byHeadings(part);
  recogniseByCells(columns);
  joinStonesAndPounds(columns);
  // What a cuff or a scale calls the heart rate is the pulse of that reading.
  if (
    withRole(columns, 'pulse').length === 0 &&
    withRole(columns, 'systolic', 'pressure', 'weight').length > 0
  )
    for (const column of withRole(columns, 'heartRate')) column.role = 'pulse';
  for (const column of columns) {
    const role = chosenRole(column.index);
    if (!role) continue;
    const { unit } = readHeading(column.heading);
    const usual = role === 'bone' ? 'mass' : undefined;
    if (role !== column.role) column.unit = (takesUnit(role, unit) ? unit : undefined) ?? usual;
    Object.assign(column, { role, rank: -LOOSE_RANK });
  }
  settleSleepUnits(columns);
  dropRestatements(columns);
  return columns;
}
