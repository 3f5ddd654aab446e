import type { Formats } from '@health/domain/format/formats';
import type { FigurePart } from '@health/domain/format/quantityFormats';
import type { DayValue } from '@health/domain/insights/history';
import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import { DAY_MS } from '@health/domain/time/durations';
import { addDays, midnightOf } from '@health/domain/time/localDay';
import type { ChartModel, ChartSeries } from '../../ui/charts/chartModel';
import { metricAxisOf } from '../metrics/metricAxisOf';
import { timeAxisOf } from '../metrics/timeAxisOf';

type DaySeries = Omit<ChartSeries, 'points'> & { days: readonly DayValue[] };

export function dayChart(
  metric: MetricId,
  series: DaySeries[],
  curves: DaySeries[],
  formats: Formats,
): ChartModel {
  const { toY, ...yAxis } = metricAxisOf(metric, formats);
  const shownDays = series.flatMap(({ days }) => days.map(({ day }) => day)).sort();
  const [from = '', last = from] = [shownDays[0], shownDays.at(-1)];
  const toSeries = ({ days, ...look }: DaySeries): ChartSeries => ({
    ...look,
    points: days.map(({ day, value }) => ({ x: midnightOf(day) + DAY_MS / 2, y: toY(value) })),
  });
  return {
    ...timeAxisOf({ from, until: addDays(last, 1) }, formats),
    ...yAxis,
    barSpan: metrics[metric].chart === 'bars' ? DAY_MS : undefined,
    series: series.map(toSeries),
    curves: curves.map(toSeries),
  };
}

export function axisLabelOf(metric: MetricId, formats: Formats): string {
  const { symbol, major } = formats.units.of(metric);
  const label = metric === 'systolic' ? 'Top number' : metrics[metric].label;
  // Ticks in hours or stones carry their own unit.
  return major || label.toLowerCase().includes(symbol) ? label : `${label}, ${symbol}`;
}

export function signedParts(metric: MetricId, change: number, formats: Formats): FigurePart[] {
  const size = formats.parts(Math.abs(change), formats.units.of(metric));
  const isZero = formats.difference(metric, change) === formats.difference(metric, 0);
  const sign = change < 0 ? '−' : '+';
  return size.map((part, i) => (i === 0 && !isZero ? { ...part, number: sign + part.number } : part));
}

export const dayCountParts = (count: number, formats: Formats): FigurePart[] => [
  { number: formats.number(count), unit: 'days' },
];
