import type { UnitConverter } from '../units/converter';
import { type DisplayUnits, displayUnitsFor } from '../units/displayUnits';
import type { UnitPreferences } from '../units/preferences';
import { createDateFormats, type DateFormats } from './dateFormats';
import { createQuantityFormats, type QuantityFormats } from './quantityFormats';

/** Numbers and dates in the phone's locale and the user's units. */
export interface Formats extends QuantityFormats, DateFormats {
  units: DisplayUnits;
}

export function createFormats(
  locale: string,
  preferences: UnitPreferences,
  converter: UnitConverter,
): Formats {
  const units = displayUnitsFor(preferences, converter);
  return { units, ...createQuantityFormats(locale, units), ...createDateFormats(locale) };
}
