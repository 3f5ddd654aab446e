const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED = /^([+-]?[1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:([.,])(\d*))?$/;
const ARABIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;

/**
 * Every number that typed text can mean, whatever the keypad: `82,4` and `82.4` give one,
 * `1,200` gives two (1.2 and 1200), and anything else none.
 */
export function meaningsOfNumber(typed: string): number[] {
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace('\u066b', '.');
  const meanings = PLAIN.test(text) ? [Number(text.replace(',', '.'))] : [];
  const [, whole, groupMark, decimalMark, fraction = ''] = GROUPED.exec(text) ?? [];
  if (whole && groupMark && groupMark !== decimalMark) {
    meanings.push(Number(`${whole.split(groupMark).join('')}.${fraction}`));
  }
  return meanings;
}
