import { groupBy } from '@health/domain/lists';
import { fail, type Result, succeed } from '@health/domain/result';
import { type Cell, type Cells, quoteText } from '../cells/valueReader';
import { type HeadingMatch, readHeading } from '../vocabulary/readHeading';
import { type Role, roles, acceptsUnit } from '../vocabulary/roles';
import { parseUnit } from '../vocabulary/units';
import { afterNoonWords, isBlank } from '../vocabulary/words';
import { type Column, hasHeadingWord, filterByRole } from './columns';
import type { Row } from './table';

const MAX_CACHED_HEADINGS = 1000;
// Excludes 00:30 to 03:59 written with two digits, which in an evening column is after midnight.
const TWELVE_HOUR_TIME = /^([1-9]|0[4-9]|1[01])[:.]\d\d$/;
const PRIMARY_ROLES: Role[] = ['systolic', 'pressure', 'weight', 'temperature'];
const SHARED_ROLES: Role[] = [
  'year',
  'month',
  'date',
  'start',
  'time',
  'meridiem',
  'zone',
  'source',
  'unit',
  'deleted',
];

/** Returns one group per reading in a row: several for a diary with morning and evening columns, otherwise one. */
export function groupColumnsByReading(columns: readonly Column[]): Column[][] {
  const usedColumns = columns.filter(({ role }) => role !== 'ignored');
  const roleGroups = [...groupBy(usedColumns, ({ role }) => role).values()];
  const readingCount = Math.max(1, ...PRIMARY_ROLES.map((role) => filterByRole(columns, role).length));
  return Array.from({ length: readingCount }, (_, readingIndex) =>
    roleGroups.flatMap((group) => {
      // With two time columns and four readings, each time applies to two consecutive readings.
      const position = (readingIndex * group.length) / readingCount;
      const isApplicable = Number.isInteger(position) || SHARED_ROLES.includes(group[0].role);
      return (isApplicable ? group[Math.floor(position)] : undefined) ?? [];
    }),
  );
}

/** Adds what only the heading states: 7:30 under "PM time" is 7:30 pm, and 12.10 under "st lb" is 12 st 10 lb. */
function getCellText(row: Row, column: Column): string {
  const { index, heading, role, unit } = column;
  const text = row.cells[index] ?? '';
  if (role === 'time' && TWELVE_HOUR_TIME.test(text) && hasHeadingWord(column, afterNoonWords))
    return `${text} pm`;
  if (unit === 'st' && /lb|pound/i.test(heading)) return text.replace(/^(\d+)[.,](?=\d)/, '$1 st ');
  return text;
}

/** Merges separate year, month and AM/PM cells into `cells.date` and `cells.time`. */
function mergeDateParts({ year, month, date, time, meridiem }: Cells): void {
  if (year && date) date.text = [year.text, month?.text, date.text].filter(Boolean).join(' ');
  if (time && meridiem && /\d$/.test(time.text)) time.text += ` ${meridiem.text}`;
}

export function selectCells(row: Row, columns: readonly Column[]): Cells {
  const cells: Cells = {};
  for (const column of columns) {
    const { role, unit } = column;
    const text = getCellText(row, column);
    if (role === 'note' ? !/^(-*|null)$/.test(text) : !isBlank(text)) cells[role] = { text, unit };
  }
  mergeDateParts(cells);
  if (cells.weight && cells.pounds) cells.weight.text += ` st ${cells.pounds.text}`;
  const cellWithRowUnit = cells.weight ?? cells.distance;
  if (cellWithRowUnit && cells.unit) cellWithRowUnit.unit ??= parseUnit(cells.unit.text);
  return cells;
}

const headingCache = new Map<string, HeadingMatch>();

function readHeadingCached(name: string): HeadingMatch {
  if (headingCache.size > MAX_CACHED_HEADINGS) headingCache.clear();
  const headingMatch = headingCache.get(name) ?? readHeading(name);
  headingCache.set(name, headingMatch);
  return headingMatch;
}

/** Resolves the role and unit of a cell in a file that has a metric, a value and a unit in each row. */
export function createMetricCell(
  metric: string,
  text: string,
  unitName?: string,
): Result<[Role, Cell], string> {
  const headingMatch = readHeadingCached(metric);
  const term = headingMatch.terms.find(
    ({ role, requiresAnyOf: requiresAnyOf }) => !requiresAnyOf && roles[role].units,
  );
  if (!term) return fail(`The app does not keep ${quoteText(metric)}`);
  const unit = unitName ? readHeadingCached(unitName).unit : headingMatch.unit;
  const unitless = roles[term.role].units?.[0] === 'count';
  if (unitName && !unitless && !(unit && acceptsUnit(term.role, unit)))
    return fail(`${roles[term.role].label} cannot be read in ${quoteText(unitName)}`);
  return succeed([term.role, { text, unit: unit ?? term.unit }]);
}
