import type { Schema } from 'yup';
import type { Formats } from '../format/formats';
import type { QuantityFormats } from '../format/quantityFormats';
import { type Bounds, type MetricId, metrics } from '../metrics/catalogue';
import { roundTo } from '../metrics/rounding';
import { fail, type Result, succeed } from '../result';
import { type DisplayUnit, splitForDisplay } from '../units/displayUnits';
import { fieldInput } from './fieldInput';
import { meaningsOfNumber } from './typedNumber';

/** The contents of a number field. */
export interface TypedQuantity {
  text: string;
  /** The stones, feet or hours, where the unit has them. */
  majorText?: string;
  /** The exact value behind text that the user has not touched, so that saving again never shifts it. */
  untouched?: number;
}

export interface QuantityRule {
  label: string;
  unit: DisplayUnit;
  /** In the stored unit. */
  bounds: Bounds;
  /** Refuses fractions, which also settles that `8,000` is eight thousand. */
  whole?: boolean;
}

export function toTypedQuantity(
  stored: number | undefined,
  unit: DisplayUnit,
  formats: QuantityFormats,
): TypedQuantity {
  if (stored === undefined) return { text: '', majorText: '' };
  const { major, minor } = splitForDisplay(stored, unit);
  return {
    text: formats.editableNumber(minor),
    majorText: unit.major ? String(major) : '',
    untouched: stored,
  };
}

function meaningsInShownUnit(
  { text, majorText = '' }: TypedQuantity,
  { unit, whole }: QuantityRule,
): number[] {
  const minors = text.trim() === '' ? [0] : meaningsOfNumber(text).slice(whole ? -1 : 0);
  const majors = majorText.trim() === '' ? [0] : meaningsOfNumber(majorText);
  return majors.flatMap((major) => minors.map((minor) => major * (unit.major?.size ?? 0) + minor));
}

/** The value to store, `undefined` for an empty field, or a message for the user. */
export function readQuantity(
  typed: TypedQuantity,
  rule: QuantityRule,
  formats: QuantityFormats,
): Result<number | undefined, string> {
  const { label, unit, bounds, whole } = rule;
  if (typed.untouched !== undefined) return succeed(typed.untouched);
  if (`${typed.majorText ?? ''}${typed.text}`.trim() === '') return succeed(undefined);

  const meanings = meaningsInShownUnit(typed, rule);
  if (meanings.length === 0) return fail(`${label} must be a number`);
  // The bounds apply as the message shows them: 661.4 lb is allowed although it is 300.006 kg.
  const asShown = (stored: number): number => roundTo(unit.fromStored(stored), unit.decimals);
  const [value, other] = meanings.filter(
    (meaning) => asShown(bounds.min) <= meaning && meaning <= asShown(bounds.max),
  );
  if (value === undefined) {
    return fail(
      `${label} must be between ${formats.quantity(bounds.min, unit)} and ${formats.quantity(bounds.max, unit)}`,
    );
  }
  if (other !== undefined) {
    return fail(
      `Do you mean ${formats.editableNumber(value)} or ${formats.editableNumber(other)}? Type it that way`,
    );
  }
  if (whole && !Number.isInteger(value)) return fail(`${label} must be a whole number`);
  return succeed(Math.min(bounds.max, Math.max(bounds.min, unit.toStored(value))));
}

/** A form field that turns a `TypedQuantity` into the number to store, or `undefined` when left empty. */
export const optionalQuantityInput = (
  rule: QuantityRule,
  formats: QuantityFormats,
): Schema<number | undefined> => fieldInput((typed: TypedQuantity) => readQuantity(typed, rule, formats));

export const quantityInput = (rule: QuantityRule, formats: QuantityFormats): Schema<number> =>
  fieldInput((typed: TypedQuantity): Result<number, string> => {
    const result = readQuantity(typed, rule, formats);
    if (!result.ok) return result;
    return result.value === undefined ? fail(`${rule.label} is needed`) : succeed(result.value);
  });

export const metricRule = (metric: MetricId, formats: Formats): QuantityRule => ({
  label: metrics[metric].label,
  unit: formats.units.of(metric),
  bounds: metrics[metric].bounds,
  whole: metrics[metric].decimals === 0,
});
