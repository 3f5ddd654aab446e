import type { DateStyle } from '@health/domain/format/dateFormats';
import type { Formats } from '@health/domain/format/formats';
import { roundTo } from '@health/domain/metrics/rounding';
import { DAY_MS } from '@health/domain/time/durations';
import { type DayRange, daysBetween, type LocalDay, midnightOf } from '@health/domain/time/localDay';
import type { WallTime } from '@health/domain/time/moment';
import { scaleLinear, scaleUtc } from 'd3-scale';
import { markup, type Markup } from './markup';

export interface PlotPoint {
  at: WallTime;
  mean: number;
  min: number;
  max: number;
  hollow?: boolean;
}

export interface Plot {
  summary: string;
  range: DayRange;
  height: number;
  /** Needs at least one point. */
  series: readonly (readonly PlotPoint[])[];
  levels: readonly number[];
  /** Oldest first. Drawn as numbered lines. */
  markedDays: readonly LocalDay[];
}

type Scale = (value: number) => number;

const WIDTH = 520;
const edge = { left: 26, right: WIDTH - 20, top: 14, below: 14 };
const MOST_LARGE_DOTS = 70;
const MARKER_LABEL_WIDTH = 30;
const LONGEST_DAY_LABELLED = 200;
const LONGEST_MONTH_LABELLED = 1200;

function timeAxis({ range, height }: Plot, x: Scale, formats: Formats): Markup[] {
  const dayCount = daysBetween(range.from, range.until);
  const longStyle: DateStyle = dayCount <= LONGEST_MONTH_LABELLED ? 'date' : 'year';
  const style = dayCount <= LONGEST_DAY_LABELLED ? 'dayMonth' : longStyle;
  const ticks = scaleUtc([midnightOf(range.from), midnightOf(range.until) - 1], [0, 1])
    .ticks(Math.min(dayCount, 7))
    .map(Number);
  return ticks
    .filter((_, i) => i % Math.ceil(ticks.length / 8) === 0)
    .map(
      (tick) => markup`<path class="grid" d="M${x(tick)} ${edge.top}V${height - edge.below}"/>
<text x="${x(tick + DAY_MS / 2)}" y="${height - 3}" text-anchor="middle">${formats.wallTime(tick, style)}</text>`,
    );
}

function trace(points: readonly PlotPoint[], x: Scale, y: Scale): Markup {
  const radius = points.length <= MOST_LARGE_DOTS ? 2.3 : 1.2;
  return markup`<path class="spread" d="${points.map(({ at, min, max }) => `M${x(at)} ${y(min)}V${y(max)}`)}"/>
<polyline class="trace" points="${points.map(({ at, mean }) => `${x(at)},${y(mean)} `)}"/>
${points.map(
  ({ at, mean, hollow }) =>
    markup`<circle class="dot ${hollow && 'hollow'}" cx="${x(at)}" cy="${y(mean)}" r="${radius}"/>`,
)}`;
}

/** Markers too close together for a label each share one label, such as "[2–4]". */
function renderMarkers({ markedDays, height }: Plot, x: Scale): Markup {
  const positions = markedDays.map((day) => x(midnightOf(day)));
  const labels: { position: number; firstNumber: number; lastNumber?: number }[] = [];
  for (const [index, position] of positions.entries()) {
    const previous = labels.at(-1);
    if (previous && position - previous.position < MARKER_LABEL_WIDTH) previous.lastNumber = index + 1;
    else labels.push({ position, firstNumber: index + 1 });
  }
  const lines = positions.map(
    (position) => markup`<path class="marker" d="M${position} ${edge.top - 3}V${height - edge.below}"/>`,
  );
  const texts = labels.map(
    ({ position, firstNumber, lastNumber }) =>
      markup`<text x="${position}" y="${edge.top - 6}" text-anchor="middle" font-weight="bold">[${firstNumber}${lastNumber && `–${lastNumber}`}]</text>`,
  );
  return markup`${lines}${texts}`;
}

/** A chart that needs no colour: series differ by place and fill, and guides by their dashes. */
export function renderChart(plot: Plot, formats: Formats): Markup {
  const { summary, range, height, series, levels } = plot;
  const values = [...series.flat().flatMap(({ min, max }) => [min, max]), ...levels];
  const bottom = height - edge.below;
  const across = scaleLinear([midnightOf(range.from), midnightOf(range.until)], [edge.left, edge.right]);
  const up = scaleLinear([Math.min(...values) - 0.5, Math.max(...values) + 0.5], [bottom, edge.top]).nice();
  const x: Scale = (at) => roundTo(across(at), 1);
  const y: Scale = (value) => roundTo(up(value), 1);
  const ticks = up.ticks(height / 24);
  const decimals = ticks.every(Number.isInteger) ? 0 : 1;

  return markup`<svg viewBox="0 0 ${WIDTH} ${height}" role="img" aria-label="${summary}">
${ticks.map(
  (tick) => markup`<path class="grid" d="M${edge.left} ${y(tick)}H${edge.right}"/>
<text x="${edge.left - 4}" y="${y(tick) + 3}" text-anchor="end">${formats.number(tick, decimals)}</text>`,
)}
${timeAxis(plot, x, formats)}
${levels.map(
  (level) => markup`<path class="guide" d="M${edge.left} ${y(level)}H${edge.right}"/>
<text x="${edge.right + 3}" y="${y(level) + 3}" font-weight="bold">${formats.number(level)}</text>`,
)}
${renderMarkers(plot, x)}
${series.map((points) => trace(points, x, y))}
</svg>`;
}
