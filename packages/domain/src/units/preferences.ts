export const unitSystems = ['metric', 'imperial'] as const;
export const weightUnits = ['kg', 'lb', 'st'] as const;

export type UnitSystem = (typeof unitSystems)[number];
export type WeightUnit = (typeof weightUnits)[number];

export interface UnitPreferences {
  units: UnitSystem;
  /** Overrides the preset for body weight alone. */
  weightUnit?: WeightUnit;
}

export const weightUnitOf = ({ units, weightUnit }: UnitPreferences): WeightUnit =>
  weightUnit ?? (units === 'metric' ? 'kg' : 'lb');
