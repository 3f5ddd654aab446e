import { SECOND_MS } from '@health/domain/time/durations';
import type { Row, TableHead, TablePart } from './table';

const SERIES_HEADINGS = 'start,duration,value';
const EXPANDED_HEAD: TableHead = { headings: ['start', 'end', 'value'], preamble: [], decimalMark: '.' };
const ISO_TIME = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(.*)$/;
const DURATION_LIST = /^\[\d{1,5}(?:, ?\d{1,5})*\]$/;

const parseList = (cell: string): string[] => cell.slice(1, -1).split(/, ?/);

/** A malformed row is returned unchanged, so that the row reader reports it. */
function expandRow(row: Row): Row[] {
  const [start = '', durationList = '', valueList = ''] = row.cells;
  const [, wallTimeText, offset = ''] = ISO_TIME.exec(start) ?? [];
  let wallTime = Date.parse(`${wallTimeText ?? ''}Z`);
  const durationsS = parseList(durationList);
  const values = parseList(valueList);
  if (Number.isNaN(wallTime) || !DURATION_LIST.test(durationList) || durationsS.length !== values.length)
    return [row];

  const formatTime = (time: number): string => new Date(time).toISOString().slice(0, 19) + offset;
  return values.map((value, index) => {
    const startText = formatTime(wallTime);
    wallTime += Number(durationsS[index]) * SECOND_MS;
    return { number: row.number, cells: [startText, formatTime(wallTime), value] };
  });
}

/**
 * Withings packs consecutive samples into one row, as lists of durations and values.
 * Such a table is expanded to one row per sample. Any other table is returned unchanged.
 */
export const expandSeries = (part: TablePart): TablePart =>
  part.head.headings.join() === SERIES_HEADINGS && part.rows[0]?.cells[1]?.startsWith('[')
    ? { head: EXPANDED_HEAD, rows: part.rows.flatMap(expandRow) }
    : part;
