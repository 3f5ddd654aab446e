import { groupBy } from '../lists';
import { dayRollup, type Rollup } from '../metrics/rollup';
import { dayTaken, type Measurement, metricOf } from './measurement';
import { visibleReadings } from './twins';

/** Day rollups of every cuff, scale and thermometer metric. Each day must be given whole. */
export function rollUpReadings(measurements: readonly Measurement[]): Rollup[] {
  return [...groupBy(visibleReadings(measurements), dayTaken)].flatMap(([day, readings]) =>
    [
      ...groupBy(
        readings.flatMap(({ parts }) => parts),
        metricOf,
      ),
    ].flatMap(([metric, parts]) =>
      dayRollup(
        metric,
        day,
        parts.map(({ value }) => value),
      ),
    ),
  );
}
