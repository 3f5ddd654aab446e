import { type MetricId, metrics, partnerOf } from '@health/domain/metrics/catalogue';
import { type ChartPeriod, type ChartWindow, chartWindowOf } from '@health/domain/metrics/chartPeriod';
import { combineSummaries, type Rollup, summaryOfValue } from '@health/domain/metrics/rollup';
import { pointOfRollup, type TimePoint } from '@health/domain/metrics/timeSeries';
import { momentTaken } from '@health/domain/readings/measurement';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { groupIntoSittings, type Sitting } from '@health/domain/readings/sitting';
import { isInRange, type LocalDay } from '@health/domain/time/localDay';
import { wallTimeOf } from '@health/domain/time/moment';
import { listReadings } from '../readings/readingQueries';
import { getFirstDay, listLatestDays, listRollups } from '../rollups/rollupQueries';
import type { Reader } from '../store/store';
import { listSamplePoints } from '../wearables/samplePoints';

export interface PeriodChoice {
  period: ChartPeriod;
  /** A day to include, by default the last with data. The period ends today if that includes it, or else on it. */
  day?: LocalDay;
}

export interface MetricPeriod extends ChartWindow {
  /** The metric's points, then its partner's where it has one. */
  series: { metric: MetricId; points: TimePoint[] }[];
  rollups: Rollup[];
  hasEarlier: boolean;
}

function pointsOfSittings(metric: MetricId, sittings: readonly Sitting[]): TimePoint[] {
  const points = sittings.flatMap((sitting) => {
    const summary = combineSummaries(
      sitting.readings.flatMap(({ values }) => values[metric] ?? []).map(summaryOfValue),
    );
    return summary ? [{ ...summary, from: wallTimeOf(momentTaken(sitting)), spanMs: 0 }] : [];
  });
  return points.sort((a, b) => a.from - b.from);
}

/** Single readings or parts of a day, where the period is short enough to show them. */
async function listFinePoints(
  reader: Reader,
  metric: MetricId,
  { period, range }: ChartWindow,
): Promise<TimePoint[]> {
  const kind = readingKindOf(metric);
  if (kind && (period === 'day' || period === 'week'))
    return pointsOfSittings(metric, groupIntoSittings(await listReadings(reader, kind, range)));
  return period === 'day' ? listSamplePoints(reader, metric, range.from) : [];
}

export async function getMetricPeriod(
  reader: Reader,
  metric: MetricId,
  choice: PeriodChoice,
  today: LocalDay,
): Promise<MetricPeriod> {
  const [first, [latest]] = await Promise.all([
    getFirstDay(reader, metric),
    listLatestDays(reader, metric, 1),
  ]);
  // After a flight west, the latest reading can be dated tomorrow.
  const lastDay = latest && latest.start > today ? latest.start : today;
  const day = choice.day ?? latest?.start ?? today;
  const current = chartWindowOf(choice.period, lastDay, first?.start);
  const window =
    choice.period === 'all' || isInRange(day, current.range) || day > lastDay
      ? current
      : chartWindowOf(choice.period, day);

  const series = await Promise.all(
    [metric, partnerOf(metric) ?? []].flat().map(async (shown) => {
      const [rollups, fine] = await Promise.all([
        listRollups(reader, shown, window.grain, window.range),
        listFinePoints(reader, shown, window),
      ]);
      return { metric: shown, rollups, points: fine.length > 0 ? fine : rollups.map(pointOfRollup) };
    }),
  );
  return {
    ...window,
    series,
    rollups: series[0]?.rollups ?? [],
    hasEarlier: first !== undefined && first.start < window.range.from,
  };
}

export const defaultPeriodOf = (metric: MetricId): ChartPeriod =>
  metrics[metric].chart === 'bars' || metric === 'tempC' ? 'week' : 'month';
