import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { rangesOf } from '@health/domain/metrics/judge';
import { getPressureChartRanges } from '@health/domain/metrics/pressureChartRanges';
import type { Ranges } from '@health/domain/metrics/ranges';
import { combineSummaries, meanOf } from '@health/domain/metrics/rollup';
import type { Person } from '@health/domain/profile/person';
import { DAY_MS } from '@health/domain/time/durations';
import { midnightOf } from '@health/domain/time/localDay';
import type { MetricChartData } from '../../data/metrics/metricChartData';
import type { ChartModel } from '../../ui/charts/chartModel';
import type { OnboardedUser } from '../shell/contexts';
import { appearanceOf } from './appearance';
import { metricAxisOf } from './metricAxisOf';
import { timeAxisOf } from './timeAxisOf';

export function getChartRanges(
  metric: MetricId,
  { period, series }: MetricChartData,
  person: Person,
): Ranges | undefined {
  // The ranges of a daily total do not apply to its hourly bars.
  if (period === 'day' && metrics[metric].aggregation === 'daily') return undefined;
  if (metric !== 'systolic') return rangesOf(metric, person);
  const [systolic, diastolic] = series.map(({ points }) => combineSummaries(points));
  return systolic && diastolic && getPressureChartRanges(systolic.min, diastolic.max);
}

export function buildMetricChartModel(
  metric: MetricId,
  data: MetricChartData,
  { formats, person }: OnboardedUser,
): ChartModel {
  const { series, range, levels, trend, markers } = data;
  const { toY, ...yAxis } = metricAxisOf(metric, formats);
  return {
    ...timeAxisOf(range, formats),
    ...yAxis,
    barSpan: metrics[metric].chart === 'bars' ? series[0]?.points[0]?.spanMs : undefined,
    series: series.map(({ metric: shown, points }) => ({
      color: appearanceOf[shown].color,
      points: points.map((point) => ({
        x: point.from + point.spanMs / 2,
        y: toY(meanOf(point)),
        low: toY(point.min),
        high: toY(point.max),
      })),
    })),
    bands: getChartRanges(metric, data, person)
      ?.bands.filter(({ tone }) => tone !== 'neutral')
      .map((band) => ({ ...band, from: toY(band.from), until: toY(band.until) })),
    levels: levels.map(({ value, label }) => ({ y: toY(value), label })),
    curves: trend && [
      {
        color: 'text',
        points: trend.map(({ day, value }) => ({ x: midnightOf(day) + DAY_MS / 2, y: toY(value) })),
      },
    ],
    markers: markers.map(({ day, label }) => ({ x: midnightOf(day), label })),
  };
}
