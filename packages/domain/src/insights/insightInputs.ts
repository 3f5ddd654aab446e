import type { MetricId } from '../metrics/catalogue';
import type { Rollup } from '../metrics/rollup';
import type { Person } from '../profile/person';
import type { Reading } from '../readings/reading';
import { addDays, type DayRange, type LocalDay } from '../time/localDay';

/** Weight moves slowly, so it takes a year to see what goes with it. */
const windowDays = {
  systolic: 52 * 7,
  weight: 52 * 7,
  steps: 20 * 7,
  asleepMin: 20 * 7,
  restingHr: 20 * 7,
  intakeKcal: 20 * 7,
  activeMin: 20 * 7,
  efficiencyPct: 20 * 7,
  sodiumMg: 20 * 7,
  diastolic: 8 * 7,
} satisfies Partial<Record<MetricId, number>>;

export type InsightMetric = keyof typeof windowDays;

export const insightMetrics = Object.keys(windowDays) as InsightMetric[];

const PRESSURE_DAYS = 14;

/** Today is left out: its totals are still growing, and a new reading should not reshuffle the day's insights. */
const daysBefore = (today: LocalDay, count: number): DayRange => ({
  from: addDays(today, -count),
  until: today,
});

export const insightRangeOf = (metric: InsightMetric, today: LocalDay): DayRange =>
  daysBefore(today, windowDays[metric]);

export const pressureRangeOf = (today: LocalDay): DayRange => daysBefore(today, PRESSURE_DAYS);

/** A change on any other day cannot change today's insights. */
export const widestInsightRange = (today: LocalDay): DayRange =>
  daysBefore(today, Math.max(...Object.values(windowDays)));

/** Anything outside the ranges above is ignored, so every phone and the server agree. */
export interface InsightInputs {
  today: LocalDay;
  person: Person;
  /** Day rollups, in any order. */
  rollups: readonly Rollup[];
  pressures: readonly Reading[];
}
