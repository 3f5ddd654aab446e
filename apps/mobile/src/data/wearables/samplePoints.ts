import { bucketHeartRate } from '@health/domain/heart/bucketHeartRate';
import { computeMinuteRates } from '@health/domain/heart/minuteRates';
import { listRecoveries } from '@health/domain/heart/recovery';
import { sum } from '@health/domain/lists';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { summaryOfValue } from '@health/domain/metrics/rollup';
import type { TimePoint } from '@health/domain/metrics/timeSeries';
import { HOUR_MS } from '@health/domain/time/durations';
import { daysEnding, type LocalDay, midnightOf } from '@health/domain/time/localDay';
import { wallTimeOf } from '@health/domain/time/moment';
import { bodyOn, wholeDayRestingKcal } from '@health/domain/wearables/dayEnergy';
import {
  computeHourlyActivity,
  computeHourlyRestingKcal,
  groupByHour,
} from '@health/domain/wearables/hourlyTotals';
import { HR_PART_MS } from '@health/domain/wearables/rollUpWearables';
import { unpackHeartRate, unpackSamples } from '@health/domain/wearables/unpackSamples';
import { groupByLocalDay } from '@health/domain/wearables/wornDays';
import { listSteppedMinutes } from '@health/domain/wearables/wornMinutes';
import type { Reader } from '../store/store';
import { getMetricMeans } from './metricMeans';
import { getWearableRecords } from './wearableRecords';

const sampledMetrics: readonly MetricId[] = [
  'hr',
  'hrRecovery',
  'steps',
  'activeMin',
  'activeKcal',
  'totalKcal',
];

const toHourlyPoints = (day: LocalDay, values: readonly number[]): TimePoint[] =>
  values
    .map((value, hour) => ({
      ...summaryOfValue(value),
      from: midnightOf(day) + hour * HOUR_MS,
      spanMs: HOUR_MS,
    }))
    .filter((point) => point.sum > 0);

/** Intraday points of `metric`. Empty when the day has only a daily value. */
export async function listSamplePoints(
  reader: Reader,
  metric: MetricId,
  day: LocalDay,
): Promise<TimePoint[]> {
  if (!sampledMetrics.includes(metric)) return [];
  const range = daysEnding(day, 1);
  const { chunks, measurements, sessions, profile } = await getWearableRecords(reader, range);
  const heartRate = groupByLocalDay(unpackHeartRate(chunks, measurements))(day);
  if (metric === 'hr') return bucketHeartRate(heartRate, HR_PART_MS);
  if (metric === 'hrRecovery')
    return listRecoveries(heartRate, sessions).map((recovery) => ({
      ...summaryOfValue(recovery.value),
      from: wallTimeOf(recovery),
      spanMs: 0,
    }));

  const steps = groupByLocalDay(unpackSamples(chunks, 'steps'))(day);
  const totals = await getMetricMeans(reader, ['steps', 'activeKcal', 'totalKcal'], { grain: 'day', range });
  if (metric === 'steps') {
    const hourlySteps = groupByHour(steps).map((samples) => sum(samples.map(({ value }) => value)));
    // The totals differ when an imported daily total supersedes the samples.
    return sum(hourlySteps) === totals.steps ? toHourlyPoints(day, hourlySteps) : [];
  }

  if (!profile || totals.totalKcal === undefined) return [];
  const inputs = {
    minutes: listSteppedMinutes(steps, computeMinuteRates(heartRate)),
    sessions,
    body: bodyOn(day, profile, measurements),
  };
  if (metric === 'activeMin' || metric === 'activeKcal')
    return toHourlyPoints(day, computeHourlyActivity(metric, day, inputs));

  const restingKcal = totals.totalKcal - (totals.activeKcal ?? 0);
  const hourlyRestingKcal = computeHourlyRestingKcal(restingKcal, wholeDayRestingKcal(inputs.body));
  const hourlyActiveKcal = computeHourlyActivity('activeKcal', day, inputs);
  return toHourlyPoints(
    day,
    hourlyActiveKcal.map((kcal, hour) => kcal + (hourlyRestingKcal[hour] ?? 0)),
  );
}
