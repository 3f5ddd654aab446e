import type { MetricId } from '../metrics/catalogue';
import { addDays, type DayRange, type LocalDay } from '../time/localDay';
import type { Marker } from './marker';
import type { Average } from './pressureAverage';

export const MARKER_REACH_DAYS = 14;

/** The charts that a change of medicine or routine could show in. */
export const markedMetrics: readonly MetricId[] = [
  'systolic',
  'pulse',
  'weight',
  'tempC',
  'restingHr',
  'asleepMin',
];

export interface MarkerEffect {
  marker: Marker;
  before?: Average;
  after?: Average;
}

/** Each side stops at the next marker, so that it describes one state of things. The day itself is "after". */
export function sidesOf(
  day: LocalDay,
  markedDays: readonly LocalDay[],
): { before: DayRange; after: DayRange } {
  const from = markedDays.reduce(
    (latest, other) => (latest < other && other < day ? other : latest),
    addDays(day, -MARKER_REACH_DAYS),
  );
  const until = markedDays.reduce(
    (earliest, other) => (day < other && other < earliest ? other : earliest),
    addDays(day, MARKER_REACH_DAYS),
  );
  return { before: { from, until: day }, after: { from: day, until } };
}
