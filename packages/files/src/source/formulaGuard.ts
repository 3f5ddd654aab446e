const LIKE_FORMULA = /^'*\s*[=+\-@＝＋－＠]|^'*[\t\r]/;

/** A leading apostrophe makes a spreadsheet keep the text as text. */
export const guardFormula = (text: string): string => (LIKE_FORMULA.test(text) ? `'${text}` : text);

export const unguardFormula = (text: string): string =>
  text.startsWith("'") && LIKE_FORMULA.test(text) ? text.slice(1) : text;
