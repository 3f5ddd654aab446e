import { type MetricId, metrics } from '../metrics/catalogue';
import { roundTo } from '../metrics/rounding';
import type { Unit, UnitConverter } from './converter';
import { type UnitPreferences, weightUnitOf } from './preferences';

/** The unit that a stored value is shown and typed in. */
export interface DisplayUnit {
  symbol: string;
  decimals: number;
  fromStored(value: number): number;
  toStored(value: number): number;
  /** A larger unit that comes first, as stones do before pounds. */
  major?: { symbol: string; size: number };
}

export interface DisplayUnits {
  of(metric: MetricId): DisplayUnit;
  /** Stored in centimetres. */
  height: DisplayUnit;
  /** Stored in metres. */
  distance: DisplayUnit;
}

export const plainUnit = (symbol: string, decimals = 0): DisplayUnit => ({
  symbol,
  decimals,
  fromStored: (value) => value,
  toStored: (value) => value,
});

/** Stored in minutes. */
export const hoursAndMinutes: DisplayUnit = { ...plainUnit('min'), major: { symbol: 'h', size: 60 } };

export function displayUnitsFor(preferences: UnitPreferences, converter: UnitConverter): DisplayUnits {
  const converted = (stored: Unit, shown: Unit, symbol: string, decimals: number): DisplayUnit => ({
    symbol,
    decimals,
    fromStored: (value) => converter.convert(value, stored, shown),
    toStored: (value) => converter.convert(value, shown, stored),
  });
  const imperial = preferences.units === 'imperial';
  const weightUnit = weightUnitOf(preferences);
  const mass = weightUnit === 'kg' ? plainUnit('kg', 1) : converted('kg', 'lb', 'lb', 1);
  const byQuantity = {
    mass,
    bodyWeight: weightUnit === 'st' ? { ...mass, major: { symbol: 'st', size: 14 } } : mass,
    temperature: imperial ? converted('degC', 'degF', '°F', 1) : plainUnit('°C', 1),
    duration: hoursAndMinutes,
  };
  return {
    of(metric) {
      const { quantity, unit, decimals } = metrics[metric];
      return quantity ? byQuantity[quantity] : plainUnit(unit, decimals);
    },
    height: imperial
      ? { ...converted('cm', 'in', 'in', 0), major: { symbol: 'ft', size: 12 } }
      : plainUnit('cm'),
    distance: imperial ? converted('m', 'mi', 'mi', 2) : converted('m', 'km', 'km', 2),
  };
}

/** Rounds before it splits, so that 13 st 14.0 lb cannot appear. */
export function splitForDisplay(stored: number, unit: DisplayUnit): { major: number; minor: number } {
  const total = roundTo(unit.fromStored(stored), unit.decimals);
  if (!unit.major) return { major: 0, minor: total };
  const major = Math.trunc(total / unit.major.size);
  return { major, minor: roundTo(total - major * unit.major.size, unit.decimals) };
}
