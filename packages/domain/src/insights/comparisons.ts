import { isWeekend } from 'date-fns/isWeekend';
import { sampleVariance } from 'simple-statistics';
import { type PartOfDay, slotOf } from '../doctor/partOfDay';
import { groupBy, mean } from '../lists';
import { dayTaken } from '../readings/measurement';
import { groupIntoSittings } from '../readings/sitting';
import { toCalendarDate } from '../time/calendar';
import { daysBetween, isInRange } from '../time/localDay';
import type { Average, Comparison, Sample } from './finding';
import { type DayValue, type History, lastDays, onSameDays, valuesOf } from './history';
import { type InsightInputs, type InsightMetric, pressureRangeOf } from './insightInputs';
import { sampleOf, smallestDifference } from './sample';
import { marginOf } from './statistics/criticalT';

const RECENT_DAYS = 7;
const BASELINE_DAYS = 28;
const WEEKEND_WINDOW_DAYS = 56;
const least = { recentDays: 3, baselineDays: 7, weekendDays: 4, weekdays: 8, daysWithBothParts: 3 };

const weeklyMetrics = [
  'systolic',
  'weight',
  'steps',
  'asleepMin',
  'restingHr',
  'intakeKcal',
  'activeMin',
] as const;
const weekendMetrics = ['systolic', 'steps', 'asleepMin', 'intakeKcal', 'sodiumMg'] as const;

/** Returns undefined when the difference is neither negligible nor statistically significant. */
function compareSamples(
  kind: Comparison['kind'],
  metric: InsightMetric,
  subject: Sample,
  reference: Sample,
): Comparison | undefined {
  const getDifference = (id: InsightMetric): number => (subject.mean[id] ?? 0) - (reference.mean[id] ?? 0);
  const isNegligible = (id: InsightMetric): boolean => Math.abs(getDifference(id)) < smallestDifference[id];
  const comparison = { kind, metric, subject, reference, difference: getDifference(metric) };
  // Blood pressure is steady only if diastolic is too. Other metrics have no diastolic mean.
  if (isNegligible(metric)) return isNegligible('diastolic') ? { ...comparison, alike: true } : undefined;

  const getVarianceOfMean = ({ days }: Sample): number => sampleVariance(valuesOf(days)) / days.length;
  const margin = marginOf(
    Math.sqrt(getVarianceOfMean(subject) + getVarianceOfMean(reference)),
    Math.min(subject.days.length, reference.days.length) - 1,
  );
  return Math.abs(comparison.difference) > margin ? { ...comparison, alike: false } : undefined;
}

/** The last week against the user's own baseline, or just its average until there is one. */
export const findWeeklyChanges = (history: History): (Comparison | Average)[] =>
  weeklyMetrics.flatMap((metric): (Comparison | Average)[] => {
    const recent = lastDays(history[metric], RECENT_DAYS);
    if (recent.length < least.recentDays) return [];
    const subject = sampleOf(metric, recent, history.diastolic);
    const baseline = lastDays(history[metric], RECENT_DAYS + BASELINE_DAYS).slice(0, -recent.length);
    const change =
      baseline.length >= least.baselineDays &&
      compareSamples('change', metric, subject, sampleOf(metric, baseline, history.diastolic));
    return [change || { kind: 'average', metric, subject }];
  });

export const findWeekendHabits = (history: History): Comparison[] =>
  weekendMetrics.flatMap((metric) => {
    const groups = groupBy(lastDays(history[metric], WEEKEND_WINDOW_DAYS), ({ day }) =>
      isWeekend(toCalendarDate(day)),
    );
    const [weekends, weekdays] = [groups.get(true) ?? [], groups.get(false) ?? []];
    if (weekends.length < least.weekendDays || weekdays.length < least.weekdays) return [];
    const comparison = compareSamples(
      'weekend',
      metric,
      sampleOf(metric, weekends, history.diastolic),
      sampleOf(metric, weekdays, history.diastolic),
    );
    return comparison && !comparison.alike ? [comparison] : [];
  });

/** Only days with both count, so that a drift cannot pass for a difference. */
export function findMorningsAgainstEvenings({ pressures, today }: InsightInputs): Comparison[] {
  const range = pressureRangeOf(today);
  const sittings = groupIntoSittings(pressures.filter((reading) => isInRange(dayTaken(reading), range)));
  const slotted = sittings.flatMap((sitting) => {
    const slot = slotOf(sitting);
    return slot ? [{ ...slot, values: sitting.values }] : [];
  });
  const byPart = groupBy(slotted, ({ part }) => part);
  const daysOf = (part: PartOfDay, metric: 'systolic' | 'diastolic'): DayValue[] =>
    [...groupBy(byPart.get(part) ?? [], ({ day }) => day)].flatMap(([day, ofDay]) => {
      const values = ofDay.flatMap((sitting) => sitting.values[metric] ?? []);
      return values.length > 0 ? [{ day, ago: daysBetween(day, today), value: mean(values) }] : [];
    });

  const allEvenings = daysOf('evening', 'systolic');
  const mornings = onSameDays(daysOf('morning', 'systolic'), allEvenings);
  if (mornings.length < least.daysWithBothParts) return [];
  const comparison = compareSamples(
    'timeOfDay',
    'systolic',
    sampleOf('systolic', mornings, daysOf('morning', 'diastolic')),
    sampleOf('systolic', onSameDays(allEvenings, mornings), daysOf('evening', 'diastolic')),
  );
  return comparison ? [comparison] : [];
}
