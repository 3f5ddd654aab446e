import { groupBy, mean } from '../lists';
import type { MetricValues } from '../metrics/judge';
import { MINUTE_MS } from '../time/durations';
import { dayTaken, metricOf } from './measurement';
import type { Reading } from './reading';

/** Guidelines leave one or two minutes between readings, and five before a recheck. */
const LONGEST_GAP_MS = 10 * MINUTE_MS;

/** Blood pressures taken minutes apart, as one average. Any other reading is a sitting of its own. */
export interface Sitting extends Pick<Reading, 'id' | 'takenAt' | 'utcOffsetMin' | 'dateOnly'> {
  values: MetricValues;
  /** Oldest first. */
  readings: [Reading, ...Reading[]];
}

const continues = (previous: Reading, next: Reading): boolean =>
  [previous, next].every(({ values, dateOnly }) => values.systolic !== undefined && !dateOnly) &&
  next.takenAt - previous.takenAt <= LONGEST_GAP_MS &&
  dayTaken(previous) === dayTaken(next);

export function toSitting(readings: Sitting['readings']): Sitting {
  const [{ id, takenAt, utcOffsetMin, dateOnly }] = readings;
  const byMetric = groupBy(
    readings.flatMap(({ parts }) => parts),
    metricOf,
  );
  const values = Object.fromEntries(
    [...byMetric].map(([metric, parts]) => [metric, mean(parts.map(({ value }) => value))]),
  );
  return { id, takenAt, utcOffsetMin, dateOnly, values, readings };
}

/** Oldest first, whatever the order given. */
export function groupIntoSittings(readings: readonly Reading[]): Sitting[] {
  const groups: Sitting['readings'][] = [];
  for (const reading of [...readings].sort((a, b) => a.takenAt - b.takenAt)) {
    const group = groups.at(-1);
    const previous = group?.at(-1);
    if (group && previous && continues(previous, reading)) group.push(reading);
    else groups.push([reading]);
  }
  return groups.map(toSitting);
}
