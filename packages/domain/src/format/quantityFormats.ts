import { type MetricId, partnerOf } from '../metrics/catalogue';
import type { MetricValues } from '../metrics/judge';
import { roundTo } from '../metrics/rounding';
import { type DisplayUnit, type DisplayUnits, splitForDisplay } from '../units/displayUnits';

/** A number with its unit, kept apart so that a screen can set the number larger. */
export interface FigurePart {
  number: string;
  unit: string;
}

export interface QuantityFormats {
  number(value: number, decimals?: number): string;
  /** As it would be typed: no grouping and no padding zeros. */
  editableNumber(value: number): string;
  parts(stored: number, unit: DisplayUnit): FigurePart[];
  /** A metric's value, joined with its partner where it has one: 120/80 mmHg. */
  figure(metric: MetricId, values: MetricValues): FigurePart[];
  quantity(stored: number, unit: DisplayUnit): string;
  metric(metric: MetricId, stored: number): string;
  /** The size of a change, without its sign. */
  difference(metric: MetricId, storedChange: number): string;
}

export const figureText = (parts: readonly FigurePart[]): string =>
  parts
    .map(({ number, unit }) => (unit === '%' || unit === '' ? number + unit : `${number} ${unit}`))
    .join(' ');

export function createQuantityFormats(locale: string, units: DisplayUnits): QuantityFormats {
  const byDecimals: Intl.NumberFormat[] = [];
  const number = (value: number, decimals = 0): string => {
    byDecimals[decimals] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
    return byDecimals[decimals].format(roundTo(value, decimals));
  };
  const parts = (stored: number, unit: DisplayUnit): FigurePart[] => {
    const { major, minor } = splitForDisplay(stored, unit);
    const minorPart = { number: number(minor, unit.decimals), unit: unit.symbol };
    if (!unit.major || major === 0) return [minorPart];
    const majorPart = { number: number(major), unit: unit.major.symbol };
    // "7 h" omits its zero minutes; "14 st 0.0 lb" keeps its precision.
    return minor === 0 && unit.decimals === 0 ? [majorPart] : [majorPart, minorPart];
  };
  const quantity = (stored: number, unit: DisplayUnit): string => figureText(parts(stored, unit));
  return {
    number,
    editableNumber: (value) => String(value).replace('.', number(0.5, 1).includes(',') ? ',' : '.'),
    parts,
    quantity,
    metric: (metric, stored) => quantity(stored, units.of(metric)),
    figure(metric, values) {
      const [value, partnerValue] = [metric, partnerOf(metric)].map((id) => id && values[id]);
      if (value === undefined) return [];
      if (partnerValue === undefined) return parts(value, units.of(metric));
      return [{ number: `${number(value)}/${number(partnerValue)}`, unit: units.of(metric).symbol }];
    },
    difference(metric, storedChange) {
      const unit = units.of(metric);
      // Degrees Fahrenheit do not start at zero Celsius.
      return quantity(Math.abs(storedChange), {
        ...unit,
        fromStored: (value) => unit.fromStored(value) - unit.fromStored(0),
      });
    },
  };
}
