import Papa from 'papaparse';
import { limits } from '../../source/limits';
import { Refusal } from '../../source/refusal';
import { type Content, firstOf, decodeText } from '../../source/sourceFile';
import { looksLikeDate } from '../cells/writtenTime';
import { expandSeries } from './expandSeries';
import { countHeadings, splitTables } from './splitTables';
import type { Row, TablePart } from './table';

// On a tie the comma comes last, because it is also a decimal mark.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 60;
const SAMPLE_LENGTH = 32_000;

const withPlainLineEnds = (text: string): string => text.replace(/\r\n?/g, '\n');

/** The one that brings out the most known headings or, failing that, the most dates. */
function separatorOf(opening: string): string {
  const text = withPlainLineEnds(opening.slice(0, SAMPLE_LENGTH));
  const present = SEPARATORS.filter((separator) => text.includes(separator));
  if (present.length < 2) return present[0] ?? ',';
  const scores = present.map((delimiter) => {
    const rows = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: SAMPLE_ROWS }).data.filter(
      (cells) => cells.length > 1,
    );
    const dated = rows.filter((cells) => cells.some((cell) => looksLikeDate(cell.trim())));
    return Math.max(0, ...rows.map(countHeadings)) * SAMPLE_ROWS + dated.length;
  });
  return present[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function* csvRows(content: Content, delimiter: string): AsyncGenerator<Row[]> {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  // Papa takes a quote for text when a space comes before it.
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*(?:"|$))`, 'g');
  let rest = '';
  let rowCount = 0;

  function takeRows(more: boolean): Row[] {
    // A CR at the end may be half of a line end.
    const held = more && rest.endsWith('\r') ? '\r' : '';
    let text = withPlainLineEnds(held ? rest.slice(0, -1) : rest);
    if (text.includes(' "')) text = text.replace(quotedCell, '$1$2');
    const { data, errors, meta } = parser.parse(text, 0, more) as Papa.ParseResult<string[]>;
    rest = text.slice(meta.cursor) + held;
    const swallowing = errors.find(({ row = 0 }) => data[row]?.some((cell) => cell.trim().includes('\n')));
    if (swallowing || rest.length > limits.recordLength) {
      const row = rowCount + (swallowing?.row ?? data.length) + 1;
      throw new Refusal(
        `Row ${row} of ${content.name} never ends. Look for a quotation mark that is not closed.`,
      );
    }
    return data.map((cells) => ({ number: ++rowCount, cells: cells.map((cell) => cell.trim()) }));
  }

  // Reading one piece ahead lets a small file arrive as one batch, with its last row.
  for await (const text of decodeText(content)) {
    if (rest) yield takeRows(true);
    rest += text;
  }
  yield takeRows(false);
}

export async function* readCsvTables(content: Content): AsyncGenerator<TablePart> {
  const separator = separatorOf((await firstOf(decodeText(content))) ?? '');
  const decimalMark = separator === ',' ? '.' : undefined;
  for await (const part of splitTables(content.name, csvRows(content, separator), { decimalMark }))
    yield expandSeries(part);
}
