import { UserFacingError } from '../../source/errors';
import { limits } from '../../source/limits';
import { isDateText } from '../cells/dateTimeParts';
import { parseQuantity } from '../cells/quantity';
import { readHeading, findTerm } from '../vocabulary/readHeading';
import { foldText } from '../vocabulary/spelling';
import { parseUnit } from '../vocabulary/units';
import { afterNoonWords, isBlank } from '../vocabulary/words';
import type { Row, TableHead, TablePart } from './table';

const isData = (cell: string): boolean =>
  /\d/.test(cell) && (parseQuantity(cell) !== undefined || isDateText(cell));

const removeBlankCells = (cells: readonly string[]): string[] => cells.filter((cell) => !isBlank(cell));

export const countHeadings = (cells: readonly string[]): number =>
  cells.some(isData) ? 0 : cells.filter((cell) => readHeading(cell).terms.length > 0).length;

const isDateHeading = (cell: string): boolean =>
  ['date', 'time', 'start'].includes(findTerm(cell)?.role ?? '');

function isHeader({ cells }: Row): boolean {
  const headingCount = countHeadings(cells);
  return (
    headingCount >= 2 ||
    (headingCount === 1 && removeBlankCells(cells).length >= 2 && cells.some(isDateHeading))
  );
}

/** Starts the table at the first row with two numeric cells, and takes headings from the last text row above. */
function inferTableHead(rows: readonly Row[]): { headings: string[]; firstRow: number } | undefined {
  const start = rows.findIndex(({ cells }) => cells.filter((cell) => /\d/.test(cell)).length >= 2);
  const first = rows[start];
  if (!first) return undefined;
  const above = rows.slice(0, start).filter(({ cells }) => cells.length > 1 && !cells.some(isData));
  const headings = above.filter(({ cells }) => cells.some(Boolean)).at(-1)?.cells ?? [];
  const length = Math.max(first.cells.length, headings.length);
  return { headings: Array.from({ length }, (_, i) => headings[i] ?? ''), firstRow: first.number };
}

/** Merges two header rows. `lower` contains either units or the subheadings of the groups in `upper`. */
function joinHeadings(upper: readonly string[], lower: readonly string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, i) => {
    const [above = '', below = ''] = [upper[i], lower[i]];
    if (isBlank(below)) return above;
    return above && (parseUnit(below) || readHeading(below).terms.length === 0)
      ? `${above} (${below})`
      : below;
  });
}

/** "Time" under "Evening" becomes "Evening Time", since the group heading decides the half of the day. */
const qualifyTimeHeadings = (headings: readonly string[], cellsAbove: readonly string[]): string[] =>
  headings.map((heading, index) => {
    const groupHeading = cellsAbove[index] ?? '';
    const isAfterNoon = afterNoonWords.has(foldText(groupHeading)) && findTerm(heading)?.role === 'time';
    return isAfterNoon ? `${groupHeading} ${heading}` : heading;
  });

/** Splits `batches` into tables at each header row. Rows before the first header become the preamble. */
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
      throw new UserFacingError(`${file} has more than ${limits.columns} columns.`);
    if (!head && batch.length > 0 && !batch.some(isHeader)) {
      const inferredHead = inferTableHead(batch);
      if (!inferredHead) throw new UserFacingError(`${file} holds no table of dates and values.`);
      head = { headings: inferredHead.headings, preamble, ...cellFormat };
      firstRow = inferredHead.firstRow;
    }
    let rows: Row[] = [];
    for (const [rowIndex, row] of batch.entries()) {
      const { cells, number } = row;
      if (!cells.some(Boolean) && !(head && cells.length > 1)) continue;
      const continuesHead =
        number === firstRow &&
        !cells.some(isData) &&
        !cells.some(isDateHeading) &&
        (cells.some(parseUnit) || isHeader(row));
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
