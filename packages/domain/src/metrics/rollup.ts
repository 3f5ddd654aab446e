import { sum } from '../lists';
import type { LocalDay } from '../time/localDay';
import type { MetricId } from './catalogue';

export type Grain = 'day' | 'week' | 'month';

export interface Summary {
  /** Readings, or days with data for a metric that has one figure a day. */
  count: number;
  sum: number;
  min: number;
  max: number;
  last: number;
}

/** One metric over one day, week or month. Screens read these, so their cost does not grow with history. */
export interface Rollup extends Summary {
  id: string;
  metric: MetricId;
  grain: Grain;
  start: LocalDay;
}

/** Ids sort by time within a metric and grain, so ranges are read straight from the primary key. */
export const rollupId = (metric: MetricId, grain: Grain, start: LocalDay): string =>
  `${metric}:${grain}:${start}`;

export const meanOf = (summary: Summary): number => summary.sum / summary.count;

export const summaryOfValue = (value: number): Summary => ({
  count: 1,
  sum: value,
  min: value,
  max: value,
  last: value,
});

/** Joins summaries given oldest first. */
export function combineSummaries(parts: readonly Summary[]): Summary | undefined {
  const last = parts.at(-1)?.last;
  if (last === undefined) return undefined;
  return {
    count: sum(parts.map((part) => part.count)),
    sum: sum(parts.map((part) => part.sum)),
    min: parts.reduce((least, part) => Math.min(least, part.min), Infinity),
    max: parts.reduce((most, part) => Math.max(most, part.max), -Infinity),
    last,
  };
}

/** A list of one rollup, or an empty list where there are no parts. */
export function rollupOf(
  metric: MetricId,
  grain: Grain,
  start: LocalDay,
  parts: readonly Summary[],
): Rollup[] {
  const summary = combineSummaries(parts);
  return summary ? [{ id: rollupId(metric, grain, start), metric, grain, start, ...summary }] : [];
}

/** A day's readings, oldest first, or its one daily figure. */
export const dayRollup = (metric: MetricId, day: LocalDay, values: readonly number[]): Rollup[] =>
  rollupOf(metric, 'day', day, values.map(summaryOfValue));
