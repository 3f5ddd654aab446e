import type { Formats } from '@health/domain/format/formats';
import { type MetricId, metrics } from '@health/domain/metrics/catalogue';
import type { ChartModel } from '../../ui/charts/chartModel';

interface MetricAxis extends Pick<ChartModel, 'formatY' | 'minYSpan'> {
  toY: (stored: number) => number;
}

/** A y axis in the user's units. */
export function metricAxisOf(metric: MetricId, formats: Formats): MetricAxis {
  const unit = formats.units.of(metric);
  // Sleep is charted in hours. Stones are charted in pounds, so that ticks fall on whole ones.
  const perStep = metrics[metric].quantity === 'duration' ? 60 : 1;
  const toY = (stored: number): number => unit.fromStored(stored) / perStep;
  const formatY = (y: number): string => {
    const number = (value: number): string => formats.number(value, Number.isInteger(value) ? 0 : 1);
    if (!unit.major) return number(y);
    const { size, symbol } = unit.major;
    return perStep > 1 ? `${number(y)} ${symbol}` : `${Math.floor(y / size)} ${symbol} ${number(y % size)}`;
  };
  return { toY, formatY, minYSpan: unit.decimals > 0 || perStep > 1 ? 2 : 6 };
}
