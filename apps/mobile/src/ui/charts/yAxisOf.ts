import { scaleLinear } from 'd3-scale';
import type { ChartModel } from './chartModel';

const TICK_COUNT = 4;
const HEADROOM = 0.06;

/** An axis on round numbers that holds every peak, dip and level. */
export function yAxisOf({ series, curves = [], levels = [], barSpan, minYSpan = 1 }: ChartModel): {
  range: [number, number];
  ticks: number[];
} {
  const values = [...series, ...curves]
    .flatMap(({ points }) => points.flatMap(({ y, low = y, high = y }) => [low, high]))
    .concat(levels.map(({ y }) => y));
  const [least, most] = [Math.min(...values), Math.max(...values)];
  const margin = Math.max((minYSpan - (most - least)) / 2, (most - least) * HEADROOM);
  const scale = scaleLinear()
    .domain([barSpan ? 0 : least - margin, most + margin])
    .nice(2 * TICK_COUNT);
  return { range: scale.domain() as [number, number], ticks: scale.ticks(TICK_COUNT) };
}
