import type { FileUnit } from './units';

interface RoleSpec {
  label: string;
  /** The accepted units. Defined only for numeric roles. */
  units?: readonly FileUnit[];
}

const pressure = ['mmHg', 'kPa'] as const;
const bodyPart = ['%', 'kg', 'lb', 'st'] as const;
const duration = ['min', 'h', 's', 'ms'] as const;
const energy = ['kcal', 'kJ'] as const;
const nutrient = ['g', 'mg'] as const;

const specs = {
  ignored: { label: 'Leave out' },
  date: { label: 'Date' },
  time: { label: 'Time' },
  systolic: { label: 'Systolic', units: pressure },
  diastolic: { label: 'Diastolic', units: pressure },
  pressure: { label: 'Blood pressure (120/80)', units: pressure },
  pulse: { label: 'Pulse', units: ['bpm'] },
  weight: { label: 'Weight', units: ['kg', 'lb', 'st', 'g'] },
  pounds: { label: 'Pounds after the stones', units: ['lb'] },
  fat: { label: 'Body fat', units: bodyPart },
  muscle: { label: 'Muscle', units: bodyPart },
  skeletalMuscle: { label: 'Skeletal muscle', units: bodyPart },
  totalMuscle: { label: 'Total muscle', units: bodyPart },
  water: { label: 'Body water', units: bodyPart },
  bone: { label: 'Bone', units: ['kg', 'lb', 'st', '%'] },
  temperature: { label: 'Temperature', units: ['degC', 'degF'] },
  note: { label: 'Note' },
  heartRate: { label: 'Heart rate', units: ['bpm'] },
  restingHr: { label: 'Resting heart rate', units: ['bpm'] },
  hrRecovery: { label: 'Heart rate recovery', units: ['bpm'] },
  steps: { label: 'Steps', units: ['count'] },
  asleep: { label: 'Time asleep', units: duration },
  inBed: { label: 'Time in bed', units: duration },
  lightSleep: { label: 'Light sleep', units: duration },
  deepSleep: { label: 'Deep sleep', units: duration },
  remSleep: { label: 'REM sleep', units: duration },
  awakenings: { label: 'Awakenings', units: ['count'] },
  food: { label: 'Food' },
  meal: { label: 'Meal' },
  grams: { label: 'Amount eaten', units: ['g'] },
  eaten: { label: 'Calories eaten', units: energy },
  proteinG: { label: 'Protein', units: nutrient },
  carbsG: { label: 'Carbohydrate', units: nutrient },
  fatG: { label: 'Fat in food', units: nutrient },
  saturatedFatG: { label: 'Saturated fat', units: nutrient },
  fibreG: { label: 'Fibre', units: nutrient },
  sugarG: { label: 'Sugar', units: nutrient },
  sodiumMg: { label: 'Sodium', units: nutrient },
  potassiumMg: { label: 'Potassium', units: nutrient },
  activity: { label: 'Activity' },
  duration: { label: 'Duration of the activity', units: duration },
  distance: { label: 'Distance', units: ['m', 'km', 'mi'] },
  burned: { label: 'Calories burned in the activity', units: energy },
  avgHr: { label: 'Average heart rate', units: ['bpm'] },
  marker: { label: 'Marker' },
  flags: { label: 'Cuff flags' },
  irregularPulse: { label: 'Irregular pulse' },
  bodyMovement: { label: 'Movement' },
  cuffLoose: { label: 'Cuff fit' },
  improperPosition: { label: 'Cuff position' },
  year: { label: 'Year' },
  month: { label: 'Month' },
  meridiem: { label: 'AM or PM' },
  start: { label: 'Start' },
  end: { label: 'End' },
  zone: { label: 'Time zone' },
  person: { label: 'Person' },
  height: { label: 'Height, to tell people apart' },
  source: { label: 'Device or app' },
  deleted: { label: 'Deleted in that app' },
  metric: { label: 'Kind of measurement' },
  value: { label: 'Value' },
  unit: { label: 'Unit' },
} satisfies Record<string, RoleSpec>;

/** The kind of data in a column. */
export type Role = keyof typeof specs;

export const roles: Record<Role, RoleSpec> = specs;

export const sleepStageRoles = ['lightSleep', 'deepSleep', 'remSleep'] as const;

export const acceptsUnit = (role: Role, unit: FileUnit | undefined): boolean =>
  unit === undefined || (roles[role].units?.includes(unit) ?? true);
