import { meaningsOfNumber } from '@health/domain/input/typedNumber';
import { fold } from '../vocabulary/spelling';
import { type FileUnit, POUNDS_A_STONE, unitNamed } from '../vocabulary/units';

export interface Quantity {
  /** Two where the number reads both as a decimal and as thousands, in that order. */
  meanings: number[];
  unit?: FileUnit;
}

const SIMPLE = /^\d+(?:\.(?:\d\d?|\d{4,}))?$/;
const EXPONENT = /^\d+(?:[.,]\d+)?e[+-]?\d+$/;
const STONES = /^(\d+) ?st[a-z]*[ :]*(\d+(?:[.,]\d+)?) ?(?:lbs?)?$/;
const HOURS = /^(\d+)(?::| ?h[a-z]* ?)(\d\d?)(?::(\d\d)(?:\.\d+)?| ?m[a-z]*)?$/;
const WITH_UNIT = /^([^a-z%°]*\d)\.? ?([^\d.,].*)?$/;
const MAX_LENGTH = 40;

/** Reads 81,5 and 69.4 kg and 12 st 4 lb and 7h 32min. */
export function parseQuantity(cell: string): Quantity | undefined {
  if (SIMPLE.test(cell)) return { meanings: [Number(cell)] };
  if (cell.length > MAX_LENGTH) return undefined;
  const text = fold(cell.replace('º', '°'));
  if (EXPONENT.test(text)) return { meanings: [Number(text.replace(',', '.'))] };
  const [, stones, pounds = ''] = STONES.exec(text) ?? [];
  if (stones)
    return { meanings: [Number(stones) * POUNDS_A_STONE + Number(pounds.replace(',', '.'))], unit: 'lb' };
  const [, hours, minutes, seconds = 0] = HOURS.exec(text) ?? [];
  if (hours) return { meanings: [Number(hours) * 60 + Number(minutes) + Number(seconds) / 60], unit: 'min' };

  const [, number = '', suffix] = WITH_UNIT.exec(text) ?? [];
  const meanings = meaningsOfNumber(number);
  const unit = suffix ? unitNamed(suffix) : undefined;
  return meanings.length === 0 || (suffix && !unit) ? undefined : { meanings, unit };
}
