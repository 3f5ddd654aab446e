const FORMULA_PREFIX = /^'*\s*[=+\-@＝＋－＠]|^'*[\t\r]/;

/** A leading apostrophe makes a spreadsheet keep the text as text. */
export const escapeFormula = (text: string): string => (FORMULA_PREFIX.test(text) ? `'${text}` : text);

export const unescapeFormula = (text: string): string =>
  text.startsWith("'") && FORMULA_PREFIX.test(text) ? text.slice(1) : text;
