import { groupBy } from '../lists';
import { isMetricAdvisable } from '../metrics/judge';
import { meanOf } from '../metrics/rollup';
import { dietActivityEnabled, sleepAdviceEnabled } from '../profile/eligibility';
import type { Person } from '../profile/person';
import { daysBetween, isInRange, type LocalDay } from '../time/localDay';
import { fullyLoggedDays } from './fullyLoggedDays';
import { type InsightInputs, type InsightMetric, insightMetrics, insightRangeOf } from './insightInputs';

export interface DayValue {
  day: LocalDay;
  /** Yesterday is 1. */
  ago: number;
  value: number;
}

/** The days that insights may use, oldest first. A metric that is not for this person has none. */
export type History = Record<InsightMetric, DayValue[]>;

function isOpenTo(metric: InsightMetric, person: Person): boolean {
  // Remarks on weight read as diet advice.
  if (metric === 'weight') return dietActivityEnabled(person);
  if (metric === 'asleepMin' || metric === 'efficiencyPct') return sleepAdviceEnabled(person);
  return isMetricAdvisable(metric, person);
}

export function historyOf({ today, person, rollups }: InsightInputs): History {
  const byMetric = groupBy(rollups, ({ metric }) => metric);
  const daysOf = (metric: InsightMetric): DayValue[] => {
    const range = insightRangeOf(metric, today);
    return (byMetric.get(metric) ?? [])
      .filter(({ start }) => isInRange(start, range))
      .map((rollup) => ({ day: rollup.start, ago: daysBetween(rollup.start, today), value: meanOf(rollup) }))
      .sort((a, b) => b.ago - a.ago);
  };
  const all = Object.fromEntries(
    insightMetrics.map((metric) => [metric, isOpenTo(metric, person) ? daysOf(metric) : []]),
  ) as History;

  const unworn = new Set(all.steps.filter(({ value }) => value === 0).map(({ ago }) => ago));
  const wasWorn = ({ ago }: DayValue): boolean => !unworn.has(ago);
  const intakeKcal = fullyLoggedDays(all.intakeKcal);
  return {
    ...all,
    steps: all.steps.filter(wasWorn),
    activeMin: all.activeMin.filter(wasWorn),
    intakeKcal,
    sodiumMg: onSameDays(all.sodiumMg, intakeKcal),
  };
}

export function onSameDays(days: readonly DayValue[], others: readonly DayValue[]): DayValue[] {
  const wanted = new Set(others.map(({ ago }) => ago));
  return days.filter(({ ago }) => wanted.has(ago));
}

export const lastDays = (days: readonly DayValue[], count: number): DayValue[] =>
  days.filter(({ ago }) => ago <= count);

export const valuesOf = (days: readonly DayValue[]): number[] => days.map(({ value }) => value);
