import type { DateOrder } from '../cells/dateTimeParts';
import type { Term } from './headings';
import type { Role } from './roles';
import { splitWords } from './spelling';
import type { FileUnit } from './units';

export type ColumnOverride = Pick<Term, 'role' | 'unit'>;

/** Conventions that an app follows without stating them in its files. */
export interface Dialect {
  weightUnit?: FileUnit;
  dateOrder?: DateOrder;
  /** Role of a column named "value". */
  valueRole?: Role;
  /** Columns that the vocabulary would miss or misread, keyed by heading. */
  columns?: Record<string, ColumnOverride>;
  /** Activity names, keyed by the app's numeric codes. */
  activityCodes?: Partial<Record<string, string>>;
  /** 23:59:59 marks a date-only entry. */
  lastSecondIsNoTime?: true;
  /** Times have no offset and may be either UTC or local. */
  hasAmbiguousClock?: true;
  /** The headings match the vocabulary, but the values are not measurements of the user. */
  isIgnored?: true;
}

interface DialectRule extends Dialect {
  /** The rule applies to a table that has all of these space-separated headings. */
  headings: string;
  isJsonOnly?: true;
}

const rules: readonly DialectRule[] = [
  // openScale 2, Zepp Life and blood-pressure-monitor-fl write kilograms whatever they display.
  { headings: 'dateTime fat water muscle waist hip', weightUnit: 'kg' },
  { headings: 'fatRate bodyWaterRate', weightUnit: 'kg' },
  { headings: 'timestampUnixMs', weightUnit: 'kg' },
  // Zepp workouts.
  {
    headings: 'type startTime sportTime',
    columns: {
      type: { role: 'activity' },
      sportTime: { role: 'duration', unit: 's' },
      distance: { role: 'distance', unit: 'm' },
      calories: { role: 'burned' },
    },
    activityCodes: { 1: 'run', 6: 'walk', 8: 'run', 9: 'cycle', 10: 'cycle' },
  },
  // Samsung Health.
  { headings: 'start_time time_offset', weightUnit: 'kg', hasAmbiguousClock: true },
  // Fitbit's archive uses US units and dates for every account.
  { headings: 'logId weight date', isJsonOnly: true, weightUnit: 'lb' },
  { headings: 'logId date time', isJsonOnly: true, dateOrder: 'MDY', lastSecondIsNoTime: true },
  { headings: 'dateTime', isJsonOnly: true, dateOrder: 'MDY', hasAmbiguousClock: true },
  { headings: 'dateTime date value error', isJsonOnly: true, valueRole: 'restingHr' },
  {
    headings: 'logId activityName activeDuration',
    isJsonOnly: true,
    dateOrder: 'MDY',
    hasAmbiguousClock: true,
    columns: { activeDuration: { role: 'duration', unit: 'ms' } },
  },
  // Fitbit's skin and device temperatures, and its account profile.
  { headings: 'recorded_time temperature', isIgnored: true },
  { headings: 'timestamp temperature_celsius', isIgnored: true },
  { headings: 'member_since weight', isIgnored: true },
  // Garmin's archive of weigh-ins, and its sleep report.
  {
    headings: 'weight sourceType timestampGMT',
    isJsonOnly: true,
    weightUnit: 'g',
    columns: { timestampGMT: { role: 'date' }, muscleMass: { role: 'skeletalMuscle', unit: 'mass' } },
  },
  { headings: 'bedtime duration', columns: { duration: { role: 'asleep' } } },
  // Cronometer's exercises.
  {
    headings: 'exercise minutes',
    columns: { exercise: { role: 'activity' }, minutes: { role: 'duration' } },
  },
  // In strength logs, such as MyFitnessPal's exercise summary, the weight is the load that was lifted.
  { headings: 'reps', isIgnored: true },
  { headings: 'reps_per_set', isIgnored: true },
];

/** Drops the path before a JSON key or a Samsung heading, as in `value.bpm`. */
export const stripKeyPath = (heading: string): string => heading.replace(/^(?:[a-z]\w+\.)+(?=[a-z]\w+$)/, '');

/** Ignores case, separators, a key path and a bracketed suffix. */
const normalizeHeading = (heading: string): string =>
  splitWords(stripKeyPath(heading).replace(/\(.*/, '')).join('');

export function detectDialect(headings: readonly string[], isJson: boolean): Dialect {
  const normalizedHeadings = new Set(headings.map(normalizeHeading));
  return rules
    .filter((rule) => isJson || !rule.isJsonOnly)
    .filter((rule) =>
      rule.headings.split(' ').every((name) => normalizedHeadings.has(normalizeHeading(name))),
    )
    .reduce<Dialect>((dialect, rule) => ({ ...dialect, ...rule }), {});
}

export function findColumnOverride(dialect: Dialect, heading: string): ColumnOverride | undefined {
  if (dialect.isIgnored) return { role: 'ignored' };
  const overrides = Object.entries(dialect.columns ?? {});
  return overrides.find(([name]) => normalizeHeading(name) === normalizeHeading(heading))?.[1];
}
