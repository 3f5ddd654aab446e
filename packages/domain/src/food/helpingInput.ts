import type { Schema } from 'yup';
import type { QuantityFormats } from '../format/quantityFormats';
import { fieldInput } from '../input/fieldInput';
import { type QuantityRule, readQuantity, type TypedQuantity } from '../input/quantityInput';
import { meaningsOfNumber } from '../input/typedNumber';
import { roundTo } from '../metrics/rounding';
import { fail, type Result, succeed } from '../result';
import { plainUnit } from '../units/displayUnits';
import { type Portion, portionCountOf, resize, type WeighedHelping, withDistinctLabels } from './food';
import { GRAMS_BOUNDS } from './foodFields';

/** The contents of an amount's fields. The count and the weight follow each other. */
export interface TypedHelping {
  /** The helping that the fields started from. */
  original: WeighedHelping;
  portions: Portion[];
  portion?: Portion;
  countText: string;
  weight: TypedQuantity;
  /** Which of the two the user set. */
  leading?: 'count' | 'weight';
}

export const OUNCE: Portion = { label: 'oz', grams: 28.35 };

export const weightRule: QuantityRule = { label: 'Weight', unit: plainUnit('g'), bounds: GRAMS_BOUNDS };

function weightText(grams: number, formats: QuantityFormats): TypedQuantity {
  return { text: formats.editableNumber(roundTo(grams, 2)) };
}

const countText = (
  grams: number | undefined,
  portion: Portion | undefined,
  formats: QuantityFormats,
): string => (grams && portion ? formats.editableNumber(portionCountOf(grams, portion)) : '');

export function toTypedHelping(
  original: WeighedHelping,
  offered: readonly Portion[],
  formats: QuantityFormats,
): TypedHelping {
  const portions = withDistinctLabels([...offered, ...(original.portion ? [original.portion] : [])]);
  const portion = original.portion ?? portions[0];
  return {
    original,
    portions,
    portion,
    countText: countText(original.grams, portion, formats),
    weight: { ...weightText(original.grams, formats), untouched: original.grams },
    leading: original.portion ? undefined : 'weight',
  };
}

export function withCount(typed: TypedHelping, text: string, formats: QuantityFormats): TypedHelping {
  const [count] = meaningsOfNumber(text);
  const weight =
    count === undefined || !typed.portion ? { text: '' } : weightText(count * typed.portion.grams, formats);
  return { ...typed, countText: text, weight, leading: 'count' };
}

/** A count that the user typed carries over; any other starts again at one. */
export function withPortion(typed: TypedHelping, portion: Portion, formats: QuantityFormats): TypedHelping {
  return typed.leading === 'count'
    ? withCount({ ...typed, portion }, typed.countText, formats)
    : { ...withCount({ ...typed, portion }, '1', formats), leading: undefined };
}

export function withWeight(typed: TypedHelping, text: string, formats: QuantityFormats): TypedHelping {
  const grams = readQuantity({ text }, weightRule, formats);
  const count = countText(grams.ok ? grams.value : undefined, typed.portion, formats);
  return { ...typed, countText: count, weight: { text }, leading: 'weight' };
}

export function readHelping(typed: TypedHelping, formats: QuantityFormats): Result<WeighedHelping, string> {
  const grams = readQuantity(typed.weight, weightRule, formats);
  if (!grams.ok) return grams;
  const weighed = typed.leading === 'weight';
  if (grams.value === undefined) return fail(weighed ? 'Weight is needed' : 'Enter how many as a number');
  return succeed(
    resize(typed.original, { grams: grams.value, portion: weighed ? undefined : typed.portion }),
  );
}

export const helpingsInput = (formats: QuantityFormats): Schema<WeighedHelping[]> =>
  fieldInput((typed: TypedHelping[]): Result<WeighedHelping[], string> => {
    const results = typed.map((one) => readHelping(one, formats));
    const failed = results.find((result) => !result.ok);
    if (failed) return failed;
    const helpings = results.flatMap((result) => (result.ok ? result.value : []));
    return helpings.length > 0 ? succeed(helpings) : fail('Search for a food and choose it');
  });
