import { sum } from '@health/domain/lists';
import {
  DashPathEffect,
  Group,
  Line,
  Points,
  Rect,
  RoundedRect,
  type SkFont,
  Text,
  vec,
} from '@shopify/react-native-skia';
import type { ReactNode } from 'react';
import type { ChartBounds } from 'victory-native';
import type { Theme } from '../theme';
import type { ChartModel, ChartPoint, ChartSeries } from './chartModel';

/** Skia draws in a React tree of its own, so the theme is passed in. */
export interface Plot {
  x: (value: number) => number;
  y: (value: number) => number;
  bounds: ChartBounds;
  theme: Theme;
  font: SkFont | null;
}

interface LayerProps {
  plot: Plot;
  model: ChartModel;
}

const MOST_DOTS = 62;
const LABEL_GAP = 4;
// Neighbouring markers take turns, so that their labels do not overprint.
const MARKER_ROWS = 3;

export function Bands({ plot: { y, bounds, theme }, model }: LayerProps): ReactNode {
  const edge = (value: number, open: number): number =>
    Number.isFinite(value) ? Math.min(bounds.bottom, Math.max(bounds.top, y(value))) : open;
  return model.bands?.map(({ from, until, tone }) => {
    const [top, bottom] = [edge(until, bounds.top), edge(from, bounds.bottom)];
    return (
      <Rect
        key={`${from} ${until}`}
        x={bounds.left}
        y={top}
        width={bounds.right - bounds.left}
        height={bottom - top}
        color={theme.tones[tone].fill}
        opacity={0.7}
      />
    );
  });
}

function Bars({
  plot: { x, y, bounds, theme },
  series,
  span,
}: {
  plot: Plot;
  series: ChartSeries;
  span: number;
}): ReactNode {
  const width = Math.max(1, Math.min(28, 0.68 * (x(span) - x(0))));
  const bar = (point: ChartPoint, value: number, opacity: number): ReactNode => (
    <RoundedRect
      x={x(point.x) - width / 2}
      y={y(value)}
      width={width}
      height={bounds.bottom - y(value)}
      r={Math.min(4, width / 2)}
      opacity={opacity}
      color={theme.colors[series.color]}
    />
  );
  return series.points.map((point) => (
    <Group key={point.x}>
      {point.high !== undefined && point.high > point.y && bar(point, point.high, 0.25)}
      {bar(point, point.y, 1)}
    </Group>
  ));
}

function Trace({
  plot: { x, y, theme },
  series,
  dots,
}: {
  plot: Plot;
  series: ChartSeries;
  dots: boolean;
}): ReactNode {
  const centres = series.points.map((point) => vec(x(point.x), y(point.y)));
  if (series.scatter) {
    return (
      <Points
        mode="points"
        points={centres}
        color={theme.colors[series.color]}
        style="stroke"
        strokeCap="round"
        strokeWidth={6}
        opacity={0.6}
      />
    );
  }
  const spreads = series.points.flatMap(({ x: at, low, high }) =>
    low === undefined || high === undefined || low === high ? [] : [vec(x(at), y(low)), vec(x(at), y(high))],
  );
  return (
    <Group color={theme.colors[series.color]} style="stroke" strokeCap="round" strokeJoin="round">
      {spreads.length > 0 && (
        <Points mode="lines" points={spreads} strokeWidth={dots ? 4 : 2} opacity={0.3} />
      )}
      {centres.length > 1 && <Points mode="polygon" points={centres} strokeWidth={2} />}
      {dots && centres.length > 0 && (
        <Points mode="points" points={centres} strokeWidth={centres.length > MOST_DOTS / 2 ? 4 : 7} />
      )}
    </Group>
  );
}

export function Series({ plot, model: { series, curves, barSpan } }: LayerProps): ReactNode {
  return (
    <>
      {series.map((one) =>
        barSpan ? (
          <Bars key={one.color} plot={plot} series={one} span={barSpan} />
        ) : (
          <Trace key={one.color} plot={plot} series={one} dots={one.points.length <= MOST_DOTS} />
        ),
      )}
      {curves?.map((curve) => (
        <Trace key={curve.color} plot={plot} series={curve} dots={false} />
      ))}
    </>
  );
}

export function Guides({
  plot: { x, y, bounds, theme, font },
  model: { levels = [], markers = [] },
}: LayerProps): ReactNode {
  const lineHeight = font?.getSize() ?? 0;
  const widthOf = (text: string): number => sum(font?.getGlyphWidths(font.getGlyphIDs(text)) ?? []);
  const guides = [
    ...levels.map(({ y: value, label }) => {
      const at = y(value);
      const baseline =
        at - bounds.top > lineHeight + LABEL_GAP ? at - LABEL_GAP : at + lineHeight + LABEL_GAP / 2;
      return {
        label,
        from: vec(bounds.left, at),
        to: vec(bounds.right, at),
        start: vec(bounds.left + LABEL_GAP, baseline),
      };
    }),
    ...markers.map(({ x: value, label }, i) => {
      const [at, width] = [x(value), widthOf(label) + LABEL_GAP];
      const left = at + width > bounds.right ? Math.max(bounds.left, at - width) : at + LABEL_GAP;
      const baseline = bounds.top + (1 + (i % MARKER_ROWS)) * (lineHeight + LABEL_GAP / 2);
      return { label, from: vec(at, bounds.top), to: vec(at, bounds.bottom), start: vec(left, baseline) };
    }),
  ];
  return guides.map(({ label, from, to, start }, i) => (
    <Group key={i} color={theme.colors.text}>
      <Line p1={from} p2={to} strokeWidth={1.25}>
        <DashPathEffect intervals={[5, 4]} />
      </Line>
      <Text text={label} font={font} x={start.x} y={start.y} />
    </Group>
  ));
}

export function Cursor({ plot: { x, bounds, theme }, at }: { plot: Plot; at: number }): ReactNode {
  return (
    <Line
      p1={vec(x(at), bounds.top)}
      p2={vec(x(at), bounds.bottom)}
      color={theme.colors.text}
      strokeWidth={1.5}
    />
  );
}
