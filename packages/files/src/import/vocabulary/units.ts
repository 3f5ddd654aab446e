import { tableConverter } from '@health/domain/units/converter';
import { createLookup } from './spelling';

export const POUNDS_PER_STONE = 14;

const POUND_KG = tableConverter.convert(1, 'lb', 'kg');

/** The factor from each unit to the base unit of its quantity. */
const conversionFactors = {
  kg: 1,
  g: 1e-3,
  mg: 1e-6,
  lb: POUND_KG,
  st: POUNDS_PER_STONE * POUND_KG,
  '%': 1,
  mmHg: 1,
  kPa: 760 / 101.325,
  bpm: 1,
  count: 1,
  degC: 1,
  degF: 1,
  kcal: 1,
  kJ: 1 / 4.184,
  ms: 1e-3,
  s: 1,
  min: 60,
  h: 3600,
  cm: 0.01,
  m: 1,
  km: 1000,
  mi: tableConverter.convert(1, 'mi', 'm'),
};

export type FileUnit = keyof typeof conversionFactors;

export const parseUnit = createLookup<FileUnit>({
  kg: 'kg|kgs|kilo|kilos|kilogram|kilograms|kilogramm|кг|公斤|千克',
  g: 'g|gr|gram|grams|gramm|grammes',
  mg: 'mg',
  lb: 'lb|lbs|pound|pounds|libras|livres',
  st: 'st|stone|stones',
  '%': '%|pct|percent|percentage|prozent|pourcentage|porcentaje|percentuale|procent',
  mmHg: 'mmHg|мм рт ст',
  kPa: 'kPa',
  bpm: 'bpm|ppm|spm|lpm|count/min|1/min|beats/min|уд/мин',
  count: 'count',
  degC: 'C|degC|celsius',
  degF: 'F|degF|fahrenheit',
  kcal: 'kcal|cal|ккал',
  kJ: 'kJ',
  ms: 'ms|milliseconds',
  s: 's|sec|secs|seconds',
  min: 'min|mins|minutes|minuten|minutos',
  h: 'h|hrs|hour|hours|std|stunden|heures|horas',
  cm: 'cm',
  m: 'm|meters|metres',
  km: 'km|kilometer|kilometers|kilometre|kilometres',
  mi: 'mi|mile|miles',
});

export function convertUnit(value: number, from: FileUnit, to: FileUnit): number {
  if (from === to) return value;
  return from === 'degF'
    ? tableConverter.convert(value, from, 'degC')
    : (value * conversionFactors[from]) / conversionFactors[to];
}
