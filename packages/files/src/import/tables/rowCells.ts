import { groupBy } from '@health/domain/lists';
import { fail, type Result, succeed } from '@health/domain/result';
import { type Cell, type Cells, quoted } from '../cells/figureReader';
import { type HeadingMeaning, readHeading } from '../vocabulary/readHeading';
import { type Role, roles, takesUnit } from '../vocabulary/roles';
import { unitNamed } from '../vocabulary/units';
import { isBlank } from '../vocabulary/words';
import { type Column, withRole } from './columns';
import type { Row } from './table';

const MAX_REMEMBERED_NAMES = 1000;
const SHARED_BY_SITTINGS: Role[] = ['date', 'start', 'time', 'zone', 'source'];

/** A diary with morning and evening columns has several readings to a row. Any other table has one. */
export function sittingsOf(columns: readonly Column[]): Column[][] {
  const used = columns.filter(({ role }) => role !== 'ignored');
  const byRole = [...groupBy(used, ({ role }) => role).values()];
  const count = Math.max(1, withRole(used, 'systolic').length, withRole(used, 'pressure').length);
  return Array.from({ length: count }, (_, i) =>
    byRole.flatMap((same) => {
      // Two times for four readings: each time serves the two readings that follow it.
      const share = (i * same.length) / count;
      const serves = Number.isInteger(share) || SHARED_BY_SITTINGS.includes(same[0].role);
      return (serves ? same[Math.floor(share)] : undefined) ?? [];
    }),
  );
}

export function cellsOf(row: Row, columns: readonly Column[]): Cells {
  const cells: Cells = {};
  for (const { index, role, unit } of columns) {
    const text = row.cells[index] ?? '';
    if (role === 'note' ? !/^(-*|null)$/.test(text) : !isBlank(text)) cells[role] = { text, unit };
  }
  if (cells.weight && cells.pounds) cells.weight.text += ` st ${cells.pounds.text}`;
  if (cells.weight && cells.unit) cells.weight.unit ??= unitNamed(cells.unit.text);
  return cells;
}

const meanings = new Map<string, HeadingMeaning>();

function meaningOf(name: string): HeadingMeaning {
  if (meanings.size > MAX_REMEMBERED_NAMES) meanings.clear();
  const meaning = meanings.get(name) ?? readHeading(name);
  meanings.set(name, meaning);
  return meaning;
}

/** For files with one value to a row, which name its metric and unit beside it. */
export function namedCell(metric: string, text: string, unitName?: string): Result<[Role, Cell], string> {
  const meaning = meaningOf(metric);
  const term = meaning.terms.find(({ role, beside }) => !beside && roles[role].units);
  if (!term) return fail(`The app does not keep ${quoted(metric)}`);
  const unit = unitName ? meaningOf(unitName).unit : meaning.unit;
  const unitless = roles[term.role].units?.[0] === 'count';
  if (unitName && !unitless && !(unit && takesUnit(term.role, unit)))
    return fail(`${roles[term.role].label} cannot be read in ${quoted(unitName)}`);
  return succeed([term.role, { text, unit: unit ?? term.unit }]);
}
