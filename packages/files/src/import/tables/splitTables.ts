import { limits } from '../../source/limits';
import { Refusal } from '../../source/refusal';
import { parseQuantity } from '../cells/quantity';
import { looksLikeDate } from '../cells/writtenTime';
import { readHeading, termNamed } from '../vocabulary/readHeading';
import { fold } from '../vocabulary/spelling';
import { unitNamed } from '../vocabulary/units';
import { afterNoonWords, isBlank } from '../vocabulary/words';
import type { Row, TableHead, TablePart } from './table';

const isData = (cell: string): boolean =>
  /\d/.test(cell) && (parseQuantity(cell) !== undefined || looksLikeDate(cell));

const filled = (cells: readonly string[]): string[] => cells.filter((cell) => !isBlank(cell));

export const countHeadings = (cells: readonly string[]): number =>
  cells.some(isData) ? 0 : cells.filter((cell) => readHeading(cell).terms.length > 0).length;

const namesDate = (cell: string): boolean => ['date', 'time', 'start'].includes(termNamed(cell)?.role ?? '');

function isHeader({ cells }: Row): boolean {
  const known = countHeadings(cells);
  return known >= 2 || (known === 1 && filled(cells).length >= 2 && cells.some(namesDate));
}

/** With no known heading, the table starts at the first row with two figures, under the row above it if that is text. */
function unknownHead(rows: readonly Row[]): { headings: string[]; firstRow: number } | undefined {
  const start = rows.findIndex(({ cells }) => cells.filter((cell) => /\d/.test(cell)).length >= 2);
  const first = rows[start];
  if (!first) return undefined;
  const above = rows.slice(0, start).filter(({ cells }) => cells.length > 1 && !cells.some(isData));
  const headings = above.filter(({ cells }) => cells.some(Boolean)).at(-1)?.cells ?? [];
  const length = Math.max(first.cells.length, headings.length);
  return { headings: Array.from({ length }, (_, i) => headings[i] ?? ''), firstRow: first.number };
}

/** A second row of headings holds units, or names the parts of the groups in the first. */
function joinHeadings(upper: readonly string[], lower: readonly string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, i) => {
    const [above = '', below = ''] = [upper[i], lower[i]];
    if (isBlank(below)) return above;
    return above && (unitNamed(below) || readHeading(below).terms.length === 0)
      ? `${above} (${below})`
      : below;
  });
}

/** "Time" under "Evening" becomes "Evening Time", since the group heading decides the half of the day. */
const qualifyTimeHeadings = (headings: readonly string[], cellsAbove: readonly string[]): string[] =>
  headings.map((heading, index) => {
    const groupHeading = cellsAbove[index] ?? '';
    const isAfterNoon = afterNoonWords.has(fold(groupHeading)) && termNamed(heading)?.role === 'time';
    return isAfterNoon ? `${groupHeading} ${heading}` : heading;
  });

/** Finds the tables among titles, personal details and other sections. */
export async function* splitTables(
  file: string,
  batches: AsyncIterable<Row[]>,
  cellFormat: Pick<TableHead, 'decimalMark' | 'serialDayOffset'>,
): AsyncGenerator<TablePart> {
  const preamble: string[] = [];
  let head: TableHead | undefined;
  let firstRow = 0;

  for await (const batch of batches) {
    if (batch.some(({ cells }) => cells.length > limits.columns))
      throw new Refusal(`${file} has more than ${limits.columns} columns.`);
    if (!head && batch.length > 0 && !batch.some(isHeader)) {
      const unknown = unknownHead(batch);
      if (!unknown) throw new Refusal(`${file} holds no table of dates and values.`);
      head = { headings: unknown.headings, preamble, ...cellFormat };
      firstRow = unknown.firstRow;
    }
    let rows: Row[] = [];
    for (const [rowIndex, row] of batch.entries()) {
      const { cells, number } = row;
      if (!cells.some(Boolean) && !(head && cells.length > 1)) continue;
      const continuesHead =
        number === firstRow &&
        !cells.some(isData) &&
        !cells.some(namesDate) &&
        (cells.some(unitNamed) || isHeader(row));
      if (continuesHead || isHeader(row)) {
        if (head && rows.length > 0) yield { head, rows };
        const headings = head && continuesHead ? joinHeadings(head.headings, cells) : cells;
        if (head && number === firstRow) preamble.push(head.headings.join(' '));
        const cellsAbove = batch[rowIndex - 1]?.cells ?? [];
        head = { headings: qualifyTimeHeadings(headings, cellsAbove), preamble, ...cellFormat };
        firstRow = number + 1;
        rows = [];
      } else if (head && number >= firstRow) rows.push(row);
      else preamble.push(cells.join(' '));
    }
    if (head && rows.length > 0) yield { head, rows };
  }
}
