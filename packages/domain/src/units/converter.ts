/** Spelled as HealthKit spells them, so that its converter needs no mapping. */
export type Unit = 'kg' | 'lb' | 'cm' | 'in' | 'm' | 'km' | 'mi' | 'degC' | 'degF';

export interface UnitConverter {
  convert(value: number, from: Unit, to: Unit): number;
}

/** Exact by definition: base = (value - zero) × size, in kilograms, metres or degrees Celsius. */
const table: Record<Unit, { size: number; zero: number }> = {
  kg: { size: 1, zero: 0 },
  lb: { size: 0.45359237, zero: 0 },
  cm: { size: 0.01, zero: 0 },
  in: { size: 0.0254, zero: 0 },
  m: { size: 1, zero: 0 },
  km: { size: 1000, zero: 0 },
  mi: { size: 1609.344, zero: 0 },
  degC: { size: 1, zero: 0 },
  degF: { size: 5 / 9, zero: 32 },
};

export const tableConverter: UnitConverter = {
  convert: (value, from, to) =>
    from === to ? value : ((value - table[from].zero) * table[from].size) / table[to].size + table[to].zero,
};
