import type { Band } from '@health/domain/metrics/ranges';
import type { ColorName } from '../theme';

/** One value, or the mean of several with their lowest and highest. */
export interface ChartPoint {
  x: number;
  y: number;
  low?: number;
  high?: number;
}

export interface ChartSeries {
  color: ColorName;
  /** Sorted by `x`. */
  points: readonly ChartPoint[];
  /** Dots with no line between them. */
  scatter?: true;
}

export interface ChartModel {
  /** The first series is the one that scrubbing follows. */
  series: readonly ChartSeries[];
  /** Set to draw bars that are each this wide on the x axis. */
  barSpan?: number;
  xRange: [number, number];
  xTicks: number[];
  formatX: (x: number) => string;
  formatY: (y: number) => string;
  /** The least height of the y axis, so that a tiny wobble does not look like a cliff. */
  minYSpan?: number;
  bands?: readonly Band[];
  /** Lines with no dots, such as a smoothed trend. */
  curves?: readonly ChartSeries[];
  /** Dashed horizontal lines, such as a goal. */
  levels?: readonly { y: number; label: string }[];
  /** Dashed vertical lines. */
  markers?: readonly { x: number; label: string }[];
}
