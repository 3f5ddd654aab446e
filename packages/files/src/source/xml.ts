import { SaxesParser } from 'saxes';
import { FatalImportError } from './errors';
import { limits } from './limits';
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
 * Calls `handlers` for `root` and its descendants, and yields after each chunk. Skips the prolog, because
 * some real DTDs are malformed. Entities declared there are never expanded.
 */
export async function* walkXml(content: Content, root: string, handlers: XmlHandlers): AsyncGenerator<void> {
  const parser = new SaxesParser();
  const state = { depth: 0, started: false, closed: false, linesBefore: 0, lengthSinceTag: 0 };
  // Real exports contain duplicate attributes and control characters. The parser recovers from both.
  parser.on('error', () => undefined);
  parser.on('opentag', ({ name, attributes }) => {
    state.lengthSinceTag = 0;
    if (++state.depth > limits.nesting)
      throw new FatalImportError(`${content.name} is nested more than ${limits.nesting} levels deep.`);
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
    state.lengthSinceTag += text.length;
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
    if (state.lengthSinceTag > limits.recordLength) break;
    yield;
  }
  if (!state.closed) throw new FatalImportError(`${content.name} is damaged or cut short. Export it again.`);
}
