import type { Bounds } from '@health/domain/metrics/catalogue';
import { roundTo } from '@health/domain/metrics/rounding';
import type { Term } from '../vocabulary/headings';
import { type Role, roles, acceptsUnit } from '../vocabulary/roles';
import { convertUnit, type FileUnit } from '../vocabulary/units';
import { parseQuantity } from './quantity';

/** A non-blank cell, with the unit from its column or row. */
export interface Cell {
  text: string;
  unit?: Term['unit'];
}

export type Cells = Partial<Record<Role, Cell>>;

/** Each method is called only for an ambiguous cell, and may add a question to the report. */
export interface Conventions {
  weightUnit(example: string): FileUnit;
  distanceUnit(example: string): FileUnit;
  decimalMark(example: string): string;
}

const MAX_QUOTED_LENGTH = 30;
// Body temperatures are below this value in Celsius and above it in Fahrenheit.
const MIN_FAHRENHEIT = 60;

export const quoteText = (text: string): string =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/** Parses the numeric cells of one row into stored units, and records each rejection in `problems`. */
export class ValueReader {
  readonly problems: string[] = [];
  private weight?: { kg: number; unit: FileUnit };

  constructor(
    readonly cells: Cells,
    private readonly conventions: Conventions,
  ) {}

  /** Treats 0 as missing if `min` is positive. Read `weight` before any body composition role. */
  read(role: Role, to: FileUnit, { min, max }: Bounds): number | undefined {
    const cell = this.cells[role];
    if (!cell) return undefined;
    const quantity = parseQuantity(
      cell.unit === 'st' ? cell.text.replace(/^(\d+)[: -]+(?=\d)/, '$1 st ') : cell.text,
    );
    if (!quantity) return this.rejectCell(role, 'is not a number');
    if (quantity.candidates[0] === 0 && min > 0) return undefined;
    const unit = quantity.unit ?? this.resolveUnit(role, cell, quantity.candidates) ?? to;
    const usesWeightUnit = !quantity.unit && cell.unit === 'mass';
    if (!usesWeightUnit && !acceptsUnit(role, unit))
      return this.rejectCell(role, 'is in the wrong kind of unit');
    if ((unit === '%') !== (to === '%') && !this.weight)
      return this.rejectCell(role, 'needs a weight beside it');

    const values = quantity.candidates
      .map((candidate) => roundTo(this.toStored(candidate, unit, to), 6))
      .filter((value) => value >= min && value <= max);
    const isThousands =
      values.length > 1 && (to === 'count' || !cell.text.includes(this.conventions.decimalMark(cell.text)));
    const value = values[isThousands ? 1 : 0];
    if (value === undefined) return this.rejectCell(role, 'is outside the possible range');
    if (role === 'weight') this.weight = { kg: value, unit };
    return value;
  }

  private resolveUnit(
    role: Role,
    { text, unit }: Cell,
    [value = 0]: readonly number[],
  ): FileUnit | undefined {
    if (unit === 'mass') {
      const headingUnit = this.cells.weight?.unit === 'mass' ? undefined : this.cells.weight?.unit;
      const weightUnit = this.weight?.unit ?? headingUnit ?? this.conventions.weightUnit(text);
      return weightUnit === 'st' ? 'lb' : weightUnit;
    }
    if (unit) return unit;
    if (role === 'weight') return this.conventions.weightUnit(text);
    if (role === 'distance') return this.conventions.distanceUnit(text);
    return role === 'temperature' && value >= MIN_FAHRENHEIT ? 'degF' : undefined;
  }

  private toStored(value: number, from: FileUnit, to: FileUnit): number {
    const weightKg = this.weight?.kg ?? NaN;
    if (from !== '%')
      return to === '%' ? (100 * convertUnit(value, from, 'kg')) / weightKg : convertUnit(value, from, to);
    // Apple Health and spreadsheets write 31.2% as 0.312.
    const percent = value < 1 ? 100 * value : value;
    return to === '%' ? percent : (percent * weightKg) / 100;
  }

  private rejectCell(role: Role, problem: string): undefined {
    this.problems.push(`${roles[role].label} ${quoteText(this.cells[role]?.text ?? '')} ${problem}`);
    return undefined;
  }
}
