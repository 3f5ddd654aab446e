import { JSONParser, TokenType } from '@streamparser/json';
import { FatalImportError, UserFacingError } from '../../source/errors';
import { limits } from '../../source/limits';
import { type Content, decodeText } from '../../source/sourceFile';
import type { TableHead, TablePart } from './table';

type Fields = Map<string, string>;

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Flattens one level of nesting into keys such as `value.bpm`. Ignores arrays and deeper objects. */
function flattenFields(record: object, path = '', fields: Fields = new Map()): Fields {
  for (const [key, value] of Object.entries(record) as [string, object | string | number | null][]) {
    if (value === null || typeof value !== 'object') fields.set(path + key, String(value ?? '').trim());
    else if (isObject(value) && !path) flattenFields(value, `${key}.`, fields);
  }
  return fields;
}

/** Yields each array of objects as a table, at the root or up to two levels deep. */
export async function* readJsonTables(content: Content, isList: boolean): AsyncGenerator<TablePart> {
  const parser = new JSONParser({ paths: [isList ? '$.*' : '$.*.*'], keepStack: false });
  const lists = new Map<unknown, { head?: TableHead; count: number; pendingRecords: Fields[] }>();
  let depth = 0;
  let lengthSinceRecord = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    else if ((token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) && ++depth > limits.nesting)
      throw new FatalImportError(`${content.name} is nested more than ${limits.nesting} levels deep.`);
  };
  parser.onValue = ({ value, key, stack }) => {
    lengthSinceRecord = 0;
    if (typeof key === 'number') addRecord(stack.at(-1)?.key, value);
    else if (Array.isArray(value)) for (const item of value) addRecord(key, item);
  };

  function addRecord(listName: unknown, value: unknown): void {
    if (!isObject(value)) return;
    const list = lists.get(listName) ?? { count: 0, pendingRecords: [] };
    lists.set(listName, list);
    list.pendingRecords.push(flattenFields(value));
  }

  function runParser(step: () => void): void {
    try {
      step();
    } catch (error) {
      if (error instanceof UserFacingError) throw error;
      throw new UserFacingError(
        `${content.name} is not valid JSON: it is cut short or has been edited. Export it again.`,
      );
    }
  }

  for await (const text of decodeText(content)) {
    lengthSinceRecord += text.length;
    runParser(() => parser.write(text));
    if (lengthSinceRecord > limits.recordLength)
      throw new UserFacingError(`${content.name} holds a record that is too long.`);
    for (const list of lists.values()) {
      const records = list.pendingRecords.splice(0);
      const names = new Set(list.head?.headings);
      for (const fields of records) for (const name of fields.keys()) names.add(name);
      if (names.size > limits.columns)
        throw new UserFacingError(`${content.name} has more than ${limits.columns} fields.`);
      if (list.head?.headings.length !== names.size)
        list.head = { headings: [...names].sort(), preamble: [], decimalMark: '.', json: true };
      const { headings } = list.head;
      const rows = records.map((fields) => ({
        number: ++list.count,
        cells: headings.map((name) => fields.get(name) ?? ''),
      }));
      if (rows.length > 0) yield { head: list.head, rows };
    }
  }
  if (!parser.isEnded) runParser(() => parser.end());
}
