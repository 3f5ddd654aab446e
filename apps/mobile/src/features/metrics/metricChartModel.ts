import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { rangesOf } from '@health/domain/metrics/judge';
import { pressureChartRanges, type Ranges } from '@health/domain/metrics/ranges';
import { meanOf } from '@health/domain/metrics/rollup';
import type { Person } from '@health/domain/profile/person';
import { DAY_MS } from '@health/domain/time/durations';
import { type LocalDay, midnightOf } from '@health/domain/time/localDay';
import type { MetricPeriod } from '../../data/metrics/metricPeriod';
import type { ChartModel } from '../../ui/charts/chartModel';
import type { OnboardedUser } from '../shell/contexts';
import { appearanceOf } from './appearance';
import { metricAxisOf } from './metricAxisOf';
import { timeAxisOf } from './timeAxisOf';

/** What other features draw over a metric's chart, in its stored unit. */
export interface ChartOverlays {
  levels?: readonly { value: number; label: string }[];
  trend?: readonly { day: LocalDay; value: number }[];
  markers?: readonly { day: LocalDay; label: string }[];
}

export const chartRangesOf = (metric: MetricId, person: Person): Ranges | undefined =>
  metric === 'systolic' ? pressureChartRanges : rangesOf(metric, person);

export function metricChartModel(
  metric: MetricId,
  { series, range }: MetricPeriod,
  overlays: ChartOverlays,
  { formats, person }: OnboardedUser,
): ChartModel {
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
    bands: chartRangesOf(metric, person)
      ?.bands.filter(({ tone }) => tone !== 'neutral')
      .map((band) => ({ ...band, from: toY(band.from), until: toY(band.until) })),
    levels: overlays.levels?.map(({ value, label }) => ({ y: toY(value), label })),
    curves: overlays.trend && [
      {
        color: 'text',
        points: overlays.trend.map(({ day, value }) => ({ x: midnightOf(day) + DAY_MS / 2, y: toY(value) })),
      },
    ],
    markers: overlays.markers?.map(({ day, label }) => ({ x: midnightOf(day), label })),
  };
}
