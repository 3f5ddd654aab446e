import type { Bounds } from '@health/domain/metrics/catalogue';
import { roundTo } from '@health/domain/metrics/rounding';
import type { Term } from '../vocabulary/headings';
import { type Role, roles, takesUnit } from '../vocabulary/roles';
import { convert, type FileUnit } from '../vocabulary/units';
import { parseQuantity } from './quantity';

/** A cell that is not blank, with the unit that its column or row gives it. */
export interface Cell {
  text: string;
  unit?: Term['unit'];
}

export type Cells = Partial<Record<Role, Cell>>;

/** Each is called only when a cell leaves it open, and may put a question to the user. */
export interface Conventions {
  weightUnit(example: string): FileUnit;
  distanceUnit(example: string): FileUnit;
  decimalMark(example: string): string;
}

const MAX_QUOTED_LENGTH = 30;
// No body is this warm in Celsius, nor this cold in Fahrenheit.
const FAHRENHEIT_FROM = 60;

export const quoted = (text: string): string =>
  `“${text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text}”`;

/** Reads the figures of one row in stored units, and keeps the reason for each that it cannot use. */
export class FigureReader {
  readonly problems: string[] = [];
  private weight?: { kg: number; unit: FileUnit };

  constructor(
    readonly cells: Cells,
    private readonly conventions: Conventions,
  ) {}

  /** Zero means "not measured" unless the bounds allow it. Read the weight before the parts of it. */
  read(role: Role, to: FileUnit, { min, max }: Bounds): number | undefined {
    const cell = this.cells[role];
    if (!cell) return undefined;
    const quantity = parseQuantity(
      cell.unit === 'st' ? cell.text.replace(/^(\d+)[: -]+(?=\d)/, '$1 st ') : cell.text,
    );
    if (!quantity) return this.reject(role, 'is not a number');
    if (quantity.meanings[0] === 0 && min > 0) return undefined;
    const unit = quantity.unit ?? this.resolveUnit(role, cell, quantity.meanings) ?? to;
    const usesWeightUnit = !quantity.unit && cell.unit === 'mass';
    if (!usesWeightUnit && !takesUnit(role, unit)) return this.reject(role, 'is in the wrong kind of unit');
    if ((unit === '%') !== (to === '%') && !this.weight) return this.reject(role, 'needs a weight beside it');

    const values = quantity.meanings
      .map((meaning) => roundTo(this.toStored(meaning, unit, to), 6))
      .filter((value) => value >= min && value <= max);
    const isThousands =
      values.length > 1 && (to === 'count' || !cell.text.includes(this.conventions.decimalMark(cell.text)));
    const value = values[isThousands ? 1 : 0];
    if (value === undefined) return this.reject(role, 'is outside the possible range');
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
    return role === 'temperature' && value >= FAHRENHEIT_FROM ? 'degF' : undefined;
  }

  private toStored(value: number, from: FileUnit, to: FileUnit): number {
    const weightKg = this.weight?.kg ?? NaN;
    if (from !== '%')
      return to === '%' ? (100 * convert(value, from, 'kg')) / weightKg : convert(value, from, to);
    // Apple Health and spreadsheets write 31.2% as 0.312.
    const percent = value < 1 ? 100 * value : value;
    return to === '%' ? percent : (percent * weightKg) / 100;
  }

  private reject(role: Role, fault: string): undefined {
    this.problems.push(`${roles[role].label} ${quoted(this.cells[role]?.text ?? '')} ${fault}`);
    return undefined;
  }
}
