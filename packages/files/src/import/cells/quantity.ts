import { meaningsOfNumber } from '@health/domain/input/typedNumber';
import { foldText } from '../vocabulary/spelling';
import { type FileUnit, POUNDS_PER_STONE, parseUnit } from '../vocabulary/units';

export interface Quantity {
  /** The possible values. An ambiguous separator gives two: decimal mark first, then thousands separator. */
  candidates: number[];
  unit?: FileUnit;
}

const SIMPLE = /^\d+(?:\.(?:\d\d?|\d{4,}))?$/;
const EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?\d+$/;
const STONES = /^(\d+) ?st[a-z]*[ :]*(\d+(?:[.,]\d+)?) ?(?:lbs?)?$/;
const HOURS = /^(\d+)(?::| ?h[a-z]* ?)(\d\d?)(?::(\d\d)(?:\.\d+)?| ?m[a-z]*)?$/;
const WITH_UNIT = /^([^a-z%°]*\d)\.? ?([^\d.,].*)?$/;
const MAX_LENGTH = 40;

/** Parses formats such as "81,5", "69.4 kg", "12 st 4 lb" and "7h 32min". */
export function parseQuantity(cell: string): Quantity | undefined {
  if (SIMPLE.test(cell)) return { candidates: [Number(cell)] };
  if (cell.length > MAX_LENGTH) return undefined;
  const text = foldText(cell.replace('º', '°'));
  if (EXPONENT.test(text)) return { candidates: [Number(text.replace(',', '.'))] };
  const [, stones, pounds = ''] = STONES.exec(text) ?? [];
  if (stones)
    return { candidates: [Number(stones) * POUNDS_PER_STONE + Number(pounds.replace(',', '.'))], unit: 'lb' };
  const [, hours, minutes, seconds = 0] = HOURS.exec(text) ?? [];
  if (hours)
    return { candidates: [Number(hours) * 60 + Number(minutes) + Number(seconds) / 60], unit: 'min' };

  const [, number = '', suffix] = WITH_UNIT.exec(text) ?? [];
  const candidates = meaningsOfNumber(number);
  const unit = suffix ? parseUnit(suffix) : undefined;
  return candidates.length === 0 || (suffix && !unit) ? undefined : { candidates, unit };
}
