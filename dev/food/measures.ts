import type { Amount } from '@health/domain/food/food';
import { GRAMS_BOUNDS } from '@health/domain/food/foodFields';
import { roundTo } from '@health/domain/metrics/rounding';

/** It has no portion where USDA gives a plain weight, such as "3 oz". */
export type Measure = Amount;

const COUNT_AND_LABEL = /^([\d.]+) (.+)$/;
const JARGON = /\(.*|NLEA|NFS|(without|excluding) refuse|\b1 serving|yields?\b.*/gi;
const PLAIN_WEIGHT = /^(oz|ounces?|lb|g|grams?)\b/i;
// The yield of a pound of raw food, which nobody serves.
const LABORATORY_UNIT = /^(unit|recipe)\b.*yield|dry,? yield/i;

/** Reads a household measure such as ".5 cup, chopped", which weighs `grams` in all. */
export function readMeasure(text: string, grams: number): Measure | undefined {
  const [, count, words = ''] = COUNT_AND_LABEL.exec(text) ?? [];
  if (!Number(count) || LABORATORY_UNIT.test(words)) return undefined;
  if (grams < GRAMS_BOUNDS.min || grams > GRAMS_BOUNDS.max) return undefined;
  const label = words
    .replace(JARGON, '')
    .replace(/[\s=|]+/g, ' ')
    .replace(/(, ?)+/g, ', ')
    .replace(/^[, ]+|[, ]+$/g, '');
  const portion = { label, grams: roundTo(grams / Number(count), 3) };
  const usable =
    label && !PLAIN_WEIGHT.test(label) && portion.grams >= 0.1 && portion.grams <= GRAMS_BOUNDS.max;
  return { grams: roundTo(grams, 1), portion: usable ? portion : undefined };
}
