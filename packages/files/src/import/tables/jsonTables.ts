import { JSONParser, TokenType } from '@streamparser/json';
import { limits } from '../../source/limits';
import { FinalRefusal, Refusal } from '../../source/refusal';
import { type Content, decodeText } from '../../source/sourceFile';
import type { TableHead, TablePart } from './table';

type Fields = Map<string, string>;

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** One level of nesting becomes columns such as `value.bpm`. Lists and deeper objects are detail that is not kept. */
function fieldsOf(record: object, path = '', fields: Fields = new Map()): Fields {
  for (const [key, value] of Object.entries(record) as [string, object | string | number | null][]) {
    if (value === null || typeof value !== 'object') fields.set(path + key, String(value ?? '').trim());
    else if (isObject(value) && !path) fieldsOf(value, `${key}.`, fields);
  }
  return fields;
}

/** A list of objects is a table, whether it is the whole file or a field up to two levels deep. */
export async function* jsonTables(content: Content, isList: boolean): AsyncGenerator<TablePart> {
  const parser = new JSONParser({ paths: [isList ? '$.*' : '$.*.*'], keepStack: false });
  const lists = new Map<unknown, { head?: TableHead; count: number; waiting: Fields[] }>();
  let depth = 0;
  let sinceRecord = 0;

  parser.onToken = ({ token }) => {
    if (token === TokenType.RIGHT_BRACE || token === TokenType.RIGHT_BRACKET) depth -= 1;
    else if ((token === TokenType.LEFT_BRACE || token === TokenType.LEFT_BRACKET) && ++depth > limits.nesting)
      throw new FinalRefusal(`${content.name} is nested more than ${limits.nesting} levels deep.`);
  };
  parser.onValue = ({ value, key, stack }) => {
    sinceRecord = 0;
    if (typeof key === 'number') addRecord(stack.at(-1)?.key, value);
    else if (Array.isArray(value)) for (const item of value) addRecord(key, item);
  };

  function addRecord(listName: unknown, value: unknown): void {
    if (!isObject(value)) return;
    const list = lists.get(listName) ?? { count: 0, waiting: [] };
    lists.set(listName, list);
    list.waiting.push(fieldsOf(value));
  }

  function parse(step: () => void): void {
    try {
      step();
    } catch (error) {
      if (error instanceof Refusal) throw error;
      throw new Refusal(
        `${content.name} is not valid JSON: it is cut short or has been edited. Export it again.`,
      );
    }
  }

  for await (const text of decodeText(content)) {
    sinceRecord += text.length;
    parse(() => parser.write(text));
    if (sinceRecord > limits.recordLength)
      throw new Refusal(`${content.name} holds a record that is too long.`);
    for (const list of lists.values()) {
      const records = list.waiting.splice(0);
      const names = new Set(list.head?.headings);
      for (const fields of records) for (const name of fields.keys()) names.add(name);
      if (names.size > limits.columns)
        throw new Refusal(`${content.name} has more than ${limits.columns} fields.`);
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
  if (!parser.isEnded) parse(() => parser.end());
}
