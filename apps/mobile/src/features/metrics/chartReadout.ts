import type { Formats } from '@health/domain/format/formats';
import { type FigurePart, figureText } from '@health/domain/format/quantityFormats';
import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { combineSummaries, meanOf, type Rollup, type Summary } from '@health/domain/metrics/rollup';
import type { TimePoint } from '@health/domain/metrics/timeSeries';
import { readingKindOf } from '@health/domain/readings/readingKind';
import { DAY_MS } from '@health/domain/time/durations';
import { getWallTimeDay, type LocalDay } from '@health/domain/time/localDay';
import type { MetricPeriod } from '../../data/metrics/metricPeriod';

/** A chart, or the point under the finger, in words. */
export interface Readout {
  caption: string;
  parts: FigurePart[];
  spread?: string;
}

function describe(
  metric: MetricId,
  summaries: [MetricId, Summary | undefined][],
  formats: Formats,
): Omit<Readout, 'caption'> {
  const figure = (pick: (summary: Summary) => number): FigurePart[] =>
    formats.figure(
      metric,
      Object.fromEntries(summaries.map(([id, summary]) => [id, summary && pick(summary)])),
    );
  const [lowest, highest] = [figure(({ min }) => min), figure(({ max }) => max)].map(figureText);
  return { parts: figure(meanOf), spread: lowest === highest ? undefined : `From ${lowest} to ${highest}` };
}

function whenOf({ from, spanMs }: TimePoint, formats: Formats): string {
  const day = getWallTimeDay(from);
  return spanMs < DAY_MS
    ? `${formats.day(day, 'weekdayDayMonth')}, ${formats.wallTime(from, 'time')}`
    : formats.dayRange({ from: day, until: getWallTimeDay(from + spanMs) });
}

export function readoutAt(
  x: number | undefined,
  metric: MetricId,
  { series }: MetricPeriod,
  formats: Formats,
): Readout | undefined {
  const found = series.map(({ metric: id, points }): [MetricId, TimePoint | undefined] => [
    id,
    points.find(({ from, spanMs }) => from + spanMs / 2 === x),
  ]);
  const point = found[0]?.[1];
  return point && { caption: whenOf(point, formats), ...describe(metric, found, formats) };
}

/** Today's steps and calories are still accumulating, so they would lower the average of a longer period. */
function listCompleteRollups(metric: MetricId, { rollups, grain }: MetricPeriod, today: LocalDay): Rollup[] {
  if (!metrics[metric].dietActivity || grain !== 'day' || rollups.length < 2) return rollups;
  return rollups.filter(({ start }) => start !== today);
}

export function getPeriodReadout(
  metric: MetricId,
  period: MetricPeriod,
  formats: Formats,
  today: LocalDay,
): Readout | undefined {
  const daily = metrics[metric].aggregation === 'daily';
  const rollups = listCompleteRollups(metric, period, today);
  // The points of a daily metric can be hourly, so its average comes from the rollups.
  const summaries = period.series.map(({ metric: id, points }): [MetricId, Summary | undefined] => [
    id,
    combineSummaries(daily ? rollups : points),
  ]);
  const count = summaries[0]?.[1]?.count;
  if (!count) return undefined;
  const values = describe(metric, summaries, formats);
  if (period.period === 'day' && metrics[metric].dietActivity) return { caption: 'Total', ...values };
  const dayNoun = rollups.length < period.rollups.length ? 'full day' : 'day';
  const noun = daily ? dayNoun : 'reading';
  const counted = count === 1 ? `One ${noun}` : `Average of ${formats.number(count)} ${noun}s`;
  return {
    caption: daily || readingKindOf(metric) ? counted : 'Average',
    ...values,
  };
}
