import { unguardFormula } from '../../source/formulaGuard';
import type { FigureReader } from '../cells/figureReader';
import { type Role, roles } from '../vocabulary/roles';

/** A cell of the user's own words, cut to what its record can hold. */
export function textIn({ cells, problems }: FigureReader, role: Role, maxLength: number): string | undefined {
  const cell = cells[role];
  if (!cell) return undefined;
  const text = unguardFormula(cell.text).replaceAll('\0', '');
  if (text.length <= maxLength) return text;
  problems.push(`${roles[role].label} was cut to ${maxLength} characters`);
  return text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');
}
