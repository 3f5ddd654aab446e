import { roundTo } from '@health/domain/metrics/rounding';
import type { DisplayUnit } from '@health/domain/units/displayUnits';
import Papa from 'papaparse';
import { escapeFormula } from '../source/formulaEscaping';

export interface CsvColumn {
  heading: string;
  unit?: Pick<DisplayUnit, 'symbol' | 'fromStored'>;
}

export type CsvRow<Key extends string> = Partial<Record<Key, string | number>>;

export interface CsvWriter<Key extends string> {
  header: string;
  formatLines(rows: readonly CsvRow<Key>[]): string;
}

// Excel needs the byte-order mark to decode the file as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';
const DECIMALS = 4;

const serializeRows = (rows: (string | number)[][]): string =>
  rows.length > 0 ? `${Papa.unparse(rows)}\r\n` : '';

export function createCsvWriter<Key extends string>(byKey: Record<Key, CsvColumn>): CsvWriter<Key> {
  const columns = Object.entries(byKey) as [Key, CsvColumn][];
  const headings = columns.map(([, { heading, unit }]) =>
    unit?.symbol ? `${heading} (${unit.symbol})` : heading,
  );
  const formatCells = (row: CsvRow<Key>): (string | number)[] =>
    columns.map(([key, { unit }]) => {
      const value: string | number = row[key] ?? '';
      return typeof value === 'string'
        ? escapeFormula(value)
        : roundTo(unit?.fromStored(value) ?? value, DECIMALS);
    });
  return {
    header: BYTE_ORDER_MARK + serializeRows([headings]),
    formatLines: (rows) => serializeRows(rows.map(formatCells)),
  };
}
