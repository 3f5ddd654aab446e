import { roundTo } from '@health/domain/metrics/rounding';
import type { DisplayUnit } from '@health/domain/units/displayUnits';
import Papa from 'papaparse';
import { guardFormula } from '../source/formulaGuard';

export interface CsvColumn {
  heading: string;
  unit?: Pick<DisplayUnit, 'symbol' | 'fromStored'>;
}

export type CsvRow<Key extends string> = Partial<Record<Key, string | number>>;

export interface CsvWriter<Key extends string> {
  header: string;
  lines(rows: readonly CsvRow<Key>[]): string;
}

// Without it, Excel reads accents wrongly.
const BYTE_ORDER_MARK = '\ufeff';
const DECIMALS = 4;

const toLines = (rows: (string | number)[][]): string => (rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '');

export function csvWriter<Key extends string>(byKey: Record<Key, CsvColumn>): CsvWriter<Key> {
  const columns = Object.entries(byKey) as [Key, CsvColumn][];
  const headings = columns.map(([, { heading, unit }]) =>
    unit?.symbol ? `${heading} (${unit.symbol})` : heading,
  );
  const cellsOf = (row: CsvRow<Key>): (string | number)[] =>
    columns.map(([key, { unit }]) => {
      const value: string | number = row[key] ?? '';
      return typeof value === 'string'
        ? guardFormula(value)
        : roundTo(unit?.fromStored(value) ?? value, DECIMALS);
    });
  return { header: BYTE_ORDER_MARK + toLines([headings]), lines: (rows) => toLines(rows.map(cellsOf)) };
}
