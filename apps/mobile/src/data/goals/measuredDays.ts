import { type GoalMetricId, goalMetrics } from '@health/domain/goals/goalMetrics';
import { levelOn, type MeasuredDay, RECENT_DAYS, wholeDaysOf } from '@health/domain/goals/level';
import { type Pace, paceOn } from '@health/domain/goals/pace';
import type { Baseline } from '@health/domain/goals/suggestion';
import { TREND_MEMORY_DAYS } from '@health/domain/goals/weightTrend';
import { partnerOf } from '@health/domain/metrics/catalogue';
import type { MetricValues } from '@health/domain/metrics/judge';
import { meanOf } from '@health/domain/metrics/rollup';
import type { UserProfile } from '@health/domain/profile/profile';
import { addDays, type DayRange, daysEnding, type LocalDay } from '@health/domain/time/localDay';
import { getWeightKgOn } from '../profile/profileQueries';
import { listRollups } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';

/** The days in the range, after as many earlier ones as a level on its first day can draw on. */
export async function listMeasuredDays(
  reader: Reader,
  metric: GoalMetricId,
  range: DayRange,
): Promise<MeasuredDay[]> {
  const leadInDays = RECENT_DAYS + (goalMetrics[metric].judgedOn === 'trend' ? TREND_MEMORY_DAYS : 0);
  const wanted = { ...range, from: addDays(range.from, -leadInDays) };
  const partner = partnerOf(metric);
  const [own, partners] = await Promise.all([
    listRollups(reader, metric, 'day', wanted),
    partner ? listRollups(reader, partner, 'day', wanted) : [],
  ]);
  const partnerByDay = new Map(partners.map((rollup) => [rollup.start, meanOf(rollup)]));
  return own.map((rollup) => ({
    day: rollup.start,
    value: meanOf(rollup),
    partnerValue: partnerByDay.get(rollup.start),
  }));
}

/** The recent levels of these metrics, and of weight. */
export async function getUsualValues(
  reader: Reader,
  metrics: readonly GoalMetricId[],
  profile: UserProfile,
  today: LocalDay,
): Promise<Baseline['usual']> {
  const usual: MetricValues = {};
  for (const metric of new Set(['weight', ...metrics] as const)) {
    const history = await listMeasuredDays(reader, metric, daysEnding(today, 1));
    const level = levelOn(metric, wholeDaysOf(metric, history, today), today);
    const partner = partnerOf(metric);
    usual[metric] = level?.value;
    if (partner) usual[partner] = level?.partnerValue;
  }
  return { ...usual, weight: usual.weight ?? (await getWeightKgOn(reader, profile, today)) };
}

export async function getWeightTrend(
  reader: Reader,
  today: LocalDay,
): Promise<{ trendKg?: number; pace?: Pace }> {
  const history = await listMeasuredDays(reader, 'weight', daysEnding(today, 1));
  return { trendKg: levelOn('weight', history, today)?.value, pace: paceOn(history, today) };
}
