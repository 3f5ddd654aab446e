import Papa from 'papaparse';
import { UserFacingError } from '../../source/errors';
import { limits } from '../../source/limits';
import { type Content, readFirstItem, decodeText } from '../../source/sourceFile';
import { isDateText } from '../cells/dateTimeParts';
import { expandSeries } from './expandSeries';
import { countHeadings, splitTables } from './splitTables';
import type { Row, TablePart } from './table';

// In tie-break order. The comma is last because it is also a decimal mark.
const SEPARATORS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 60;
const SAMPLE_LENGTH = 32_000;

const normalizeLineEndings = (text: string): string => text.replace(/\r\n?/g, '\n');

/** Returns the separator that yields the most known headings, then the most rows with dates. */
function detectSeparator(leadingText: string): string {
  const text = normalizeLineEndings(leadingText.slice(0, SAMPLE_LENGTH));
  const candidates = SEPARATORS.filter((separator) => text.includes(separator));
  if (candidates.length < 2) return candidates[0] ?? ',';
  const scores = candidates.map((delimiter) => {
    const rows = Papa.parse<string[]>(text, { delimiter, newline: '\n', preview: SAMPLE_ROWS }).data.filter(
      (cells) => cells.length > 1,
    );
    const datedRows = rows.filter((cells) => cells.some((cell) => isDateText(cell.trim())));
    return Math.max(0, ...rows.map(countHeadings)) * SAMPLE_ROWS + datedRows.length;
  });
  return candidates[scores.indexOf(Math.max(...scores))] ?? ',';
}

async function* readCsvRows(content: Content, delimiter: string): AsyncGenerator<Row[]> {
  const parser = new Papa.Parser({ delimiter, newline: '\n' });
  // Papa Parse treats a quote that follows a space as literal text.
  const quotedCell = new RegExp(`(^|[\\n${delimiter}]) *("[^"]*(?:""[^"]*)*(?:"|$))`, 'g');
  let remainder = '';
  let rowCount = 0;

  function takeRows(hasMoreInput: boolean): Row[] {
    // A trailing CR may be the first character of a CRLF that spans two chunks.
    const trailingCr = hasMoreInput && remainder.endsWith('\r') ? '\r' : '';
    let text = normalizeLineEndings(trailingCr ? remainder.slice(0, -1) : remainder);
    if (text.includes(' "')) text = text.replace(quotedCell, '$1$2');
    const { data, errors, meta } = parser.parse(text, 0, hasMoreInput) as Papa.ParseResult<string[]>;
    remainder = text.slice(meta.cursor) + trailingCr;
    const unclosedQuoteError = errors.find(({ row = 0 }) =>
      data[row]?.some((cell) => cell.trim().includes('\n')),
    );
    if (unclosedQuoteError || remainder.length > limits.recordLength) {
      const row = rowCount + (unclosedQuoteError?.row ?? data.length) + 1;
      throw new UserFacingError(
        `Row ${row} of ${content.name} never ends. Look for a quotation mark that is not closed.`,
      );
    }
    return data.map((cells) => ({ number: ++rowCount, cells: cells.map((cell) => cell.trim()) }));
  }

  // Reads one chunk ahead, so that a small file is yielded as one batch that includes its last row.
  for await (const text of decodeText(content)) {
    if (remainder) yield takeRows(true);
    remainder += text;
  }
  yield takeRows(false);
}

export async function* readCsvTables(content: Content): AsyncGenerator<TablePart> {
  const separator = detectSeparator((await readFirstItem(decodeText(content))) ?? '');
  const decimalMark = separator === ',' ? '.' : undefined;
  for await (const part of splitTables(content.name, readCsvRows(content, separator), { decimalMark }))
    yield expandSeries(part);
}
