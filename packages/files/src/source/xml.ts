import { SaxesParser } from 'saxes';
import { limits } from './limits';
import { FinalRefusal } from './refusal';
import { type Content, decodeText } from './sourceFile';

export type Attributes = Partial<Record<string, string>>;

interface XmlHandlers {
  open(name: string, attributes: Attributes, line: number): void;
  close(name: string): void;
  text?: (text: string) => void;
}

/** Some workbook writers put a namespace prefix on every element, as in `x:worksheet`. */
const stripPrefix = (name: string): string => name.slice(name.indexOf(':') + 1);

/**
 * Calls the handlers for `root` and everything in it, and pauses after each piece of the file.
 * What comes before `root` is passed over: some real DTDs are malformed, and no entity is ever expanded.
 */
export async function* walkXml(content: Content, root: string, handlers: XmlHandlers): AsyncGenerator<void> {
  const parser = new SaxesParser();
  const state = { depth: 0, started: false, closed: false, linesBefore: 0, sinceTag: 0 };
  // Real exports repeat attributes and hold control characters. The parser carries on past both.
  parser.on('error', () => undefined);
  parser.on('opentag', ({ name, attributes }) => {
    state.sinceTag = 0;
    if (++state.depth > limits.nesting)
      throw new FinalRefusal(`${content.name} is nested more than ${limits.nesting} levels deep.`);
    state.closed = false;
    handlers.open(stripPrefix(name), attributes, state.linesBefore + parser.line);
  });
  parser.on('closetag', ({ name }) => {
    state.depth -= 1;
    state.closed = stripPrefix(name) === root;
    handlers.close(stripPrefix(name));
  });
  if (handlers.text) parser.on('text', handlers.text);

  let prolog = '';
  for await (const text of decodeText(content)) {
    state.sinceTag += text.length;
    if (state.started) parser.write(text);
    else {
      prolog += text;
      const start = prolog.search(new RegExp(`<(\\w+:)?${root}`));
      state.started = start >= 0;
      if (state.started) {
        state.linesBefore = prolog.slice(0, start).split('\n').length - 1;
        parser.write(prolog.slice(start));
      }
    }
    if (state.sinceTag > limits.recordLength) break;
    yield;
  }
  if (!state.closed) throw new FinalRefusal(`${content.name} is damaged or cut short. Export it again.`);
}
