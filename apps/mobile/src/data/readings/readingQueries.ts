import type { MetricId } from '@health/domain/metrics/catalogue';
import { dayTaken, type Measurement, measurements } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import { type ReadingKind, readingKindOf, readingMetrics } from '@health/domain/readings/readingKind';
import { visibleReadings } from '@health/domain/readings/twins';
import { ALL_DAYS, type DayRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Clause } from '@nozbe/watermelondb/QueryDescription';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

const ofMetrics = (metrics: readonly MetricId[]): Clause => Q.where('metric', Q.oneOf([...metrics]));

export const listMeasurementsOn = (
  reader: Reader,
  metrics: readonly MetricId[],
  days: readonly LocalDay[],
): Promise<Measurement[]> =>
  reader.list(measurements, ofMetrics(metrics), Q.where('day', Q.oneOf([...days])));

/** Oldest first. */
export const listReadings = async (reader: Reader, kind: ReadingKind, range: DayRange): Promise<Reading[]> =>
  visibleReadings(await reader.list(measurements, ofMetrics(readingMetrics[kind]), inRange('day', range)));

/** The newest readings that have this metric, newest first: about `count`, as days are never cut in two. */
export async function listLatestReadings(
  reader: Reader,
  metric: MetricId,
  count: number,
  range = ALL_DAYS,
): Promise<Reading[]> {
  const kind = readingKindOf(metric);
  const newest = await reader.list(
    measurements,
    ofMetrics([metric]),
    inRange('day', range),
    Q.sortBy('day', Q.desc),
    Q.take(count),
  );
  const oldest = newest.at(-1);
  if (!kind || !oldest) return [];
  const readings = await listReadings(reader, kind, { from: dayTaken(oldest), until: range.until });
  return readings.filter(({ values }) => values[metric] !== undefined).reverse();
}
