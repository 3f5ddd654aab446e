import { unescapeFormula } from '../../source/formulaEscaping';
import type { ValueReader } from '../cells/valueReader';
import { type Role, roles } from '../vocabulary/roles';

/** Returns the free text of the `role` cell, truncated to `maxLength`. */
export function readTextCell(
  { cells, problems }: ValueReader,
  role: Role,
  maxLength: number,
): string | undefined {
  const cell = cells[role];
  if (!cell) return undefined;
  const text = unescapeFormula(cell.text).replaceAll('\0', '');
  if (text.length <= maxLength) return text;
  problems.push(`${roles[role].label} was cut to ${maxLength} characters`);
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
