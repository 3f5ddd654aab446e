import { UserFacingError } from '../../source/errors';
import { limits } from '../../source/limits';
import type { Content } from '../../source/sourceFile';
import { type Attributes, walkXml } from '../../source/xml';
import { splitTables } from './splitTables';
import type { Row, TablePart } from './table';

// The parts of an Excel workbook (ECMA-376), which is a zip of XML files.
const WORKBOOK = 'xl/workbook.xml';
const SHARED_STRINGS = 'xl/sharedStrings.xml';
const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;

const DAYS_FROM_1900_TO_1904_EPOCH = 1462;

export const isWorkbook = (members: readonly Content[]): boolean =>
  members.some(({ name }) => name === WORKBOOK);

/** Yields the text and attributes of each `element`, excluding formulas and phonetic runs. */
async function* streamElementTexts(
  part: Content,
  root: string,
  element: string,
): AsyncGenerator<[string, Attributes][]> {
  const completedElements: [string, Attributes][] = [];
  const path: string[] = [];
  let current: [string, Attributes] = ['', {}];
  const xmlWalker = walkXml(part, root, {
    open(name, attributes) {
      path.push(name);
      if (name === element) current = ['', attributes];
    },
    text(text) {
      if ((path.at(-1) === 't' || path.at(-1) === 'v') && path.at(-2) !== 'rPh') current[0] += text;
    },
    close: () => void (path.pop() === element && completedElements.push(current)),
  });
  while (!(await xmlWalker.next()).done) yield completedElements.splice(0);
}

async function readElementTexts(
  part: Content | undefined,
  root: string,
  element: string,
): Promise<[string, Attributes][]> {
  if (part && part.size > limits.innerArchiveBytes)
    throw new UserFacingError('The workbook holds too much text.');
  const batches = [];
  if (part) for await (const batch of streamElementTexts(part, root, element)) batches.push(batch);
  return batches.flat();
}

async function* readSheetRows(sheet: Content, strings: readonly string[]): AsyncGenerator<Row[]> {
  const rows: Row[] = [];
  for await (const cells of streamElementTexts(sheet, 'worksheet', 'c')) {
    for (const [text, { r: address = '', t: type = 'n' }] of cells) {
      const [, letters = '', digits] = /^([A-Z]{1,3})(\d+)$/.exec(address) ?? [];
      if (!text || !digits) continue;
      const column = [...letters].reduce((total, letter) => total * 26 + parseInt(letter, 36) - 9, 0);
      let row = rows.at(-1);
      if (row?.number !== Number(digits)) rows.push((row = { number: Number(digits), cells: [] }));
      while (row.cells.length < column - 1) row.cells.push('');
      const cellText = type === 'n' ? String(Number(text)) : text;
      row.cells.push((type === 's' ? (strings[Number(text)] ?? '') : cellText).trim());
    }
    // The last row may continue in the next chunk.
    yield rows.splice(0, rows.length - 1);
  }
  yield rows;
}

/** Returns each sheet with its table parser. Dates remain Excel serial numbers. */
export async function openSheets(
  file: string,
  members: readonly Content[],
): Promise<{ sheet: Content; parseTables: (sheet: Content) => AsyncIterable<TablePart> }[]> {
  const part = (path: string): Content | undefined => members.find(({ name }) => name === path);
  const [settings] = await readElementTexts(part(WORKBOOK), 'workbook', 'workbookPr');
  const uses1904Dates = ['1', 'true'].includes(settings?.[1].date1904 ?? '');
  const cellFormat = { decimalMark: '.', serialDayOffset: uses1904Dates ? DAYS_FROM_1900_TO_1904_EPOCH : 0 };
  const strings = (await readElementTexts(part(SHARED_STRINGS), 'sst', 'si')).map(([text]) => text);
  const sheets = members.filter(({ name }) => SHEET.test(name));
  return sheets.map((sheet, i) => ({
    sheet: { ...sheet, name: sheets.length > 1 ? `${file}, sheet ${i + 1}` : file },
    parseTables: (content) => splitTables(content.name, readSheetRows(content, strings), cellFormat),
  }));
}
