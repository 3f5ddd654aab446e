import { groupBy } from '../lists';
import { metrics, partnerOf } from '../metrics/catalogue';
import { minuteOfDay } from '../time/moment';
import { dayTaken, type Measurement, momentTaken } from './measurement';
import { groupIntoReadings, type Reading } from './reading';

type Comparable = Pick<Reading, 'kind' | 'values' | 'takenAt' | 'utcOffsetMin' | 'dateOnly'>;

/** Exports round values, and drop seconds, zones and sometimes the time, so only what survives is compared. */
export function areTwins(first: Comparable, second: Comparable): boolean {
  const sameValues = [first.kind, partnerOf(first.kind) ?? first.kind].every(
    (metric) =>
      Math.abs((first.values[metric] ?? NaN) - (second.values[metric] ?? NaN)) <=
      0.501 / 10 ** metrics[metric].decimals,
  );
  if (!sameValues || dayTaken(first) !== dayTaken(second)) return false;
  return (
    Boolean(first.dateOnly) ||
    Boolean(second.dateOnly) ||
    minuteOfDay(momentTaken(first)) === minuteOfDay(momentTaken(second))
  );
}

/** The readings that count, oldest first: each device reading hides one imported copy of itself. */
export function visibleReadings(measurements: readonly Measurement[]): Reading[] {
  const readings = groupIntoReadings(measurements);
  const importedByDay = groupBy(
    readings.filter(({ source }) => source === 'import'),
    dayTaken,
  );
  if (importedByDay.size === 0) return readings;
  const hidden = new Set<Reading>();
  return readings
    .map((reading) => {
      if (reading.source !== 'device') return reading;
      const twin = importedByDay
        .get(dayTaken(reading))
        ?.find((other) => !hidden.has(other) && areTwins(reading, other));
      if (!twin) return reading;
      hidden.add(twin);
      return { ...reading, note: reading.note ?? twin.note, twins: [twin] };
    })
    .filter((reading) => !hidden.has(reading));
}
