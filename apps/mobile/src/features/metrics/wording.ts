import type { Formats } from '@health/domain/format/formats';
import type { ChartWindow } from '@health/domain/metrics/chartPeriod';
import { dayTaken, momentTaken } from '@health/domain/readings/measurement';
import type { Sitting } from '@health/domain/readings/sitting';
import { addDays, isInRange, type LocalDay } from '@health/domain/time/localDay';

export function describeSitting(sitting: Sitting, formats: Formats, today: LocalDay): string {
  const when = sitting.dateOnly
    ? formats.relativeDay(dayTaken(sitting), today)
    : formats.relativeMoment(momentTaken(sitting), today);
  return sitting.readings.length > 1 ? `${when} · average of ${sitting.readings.length}` : when;
}

export function describeWindow(
  { period, grain, range }: ChartWindow,
  formats: Formats,
  today: LocalDay,
): string {
  if (period === 'day') return formats.relativeDay(range.from, today);
  // The last week or month of a long period has not ended yet.
  return formats.dayRange(
    grain !== 'day' && isInRange(today, range) ? { ...range, until: addDays(today, 1) } : range,
  );
}

/** Joins what a screen reader should say, leaving out what is absent. */
export const spoken = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(', ');
