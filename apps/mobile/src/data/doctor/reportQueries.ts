import { devices } from '@health/domain/devices/device';
import { HOME_WEEK_DAYS } from '@health/domain/doctor/homeWeek';
import { hasBothPressures } from '@health/domain/doctor/pressureAverage';
import { rangeOfReport, type ReportChoices } from '@health/domain/doctor/reportForm';
import { measurements } from '@health/domain/readings/measurement';
import type { Reading } from '@health/domain/readings/reading';
import type { ReadingKind } from '@health/domain/readings/readingKind';
import { addDays, type DayRange, daysBetween, type LocalDay } from '@health/domain/time/localDay';
import type { ProgressCallback, ReportRecords } from '@health/files/report/report';
import { Q } from '@nozbe/watermelondb';
import { listReadings } from '../readings/readingQueries';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';
import { getProgressOf, listHomeWeeks } from './homeWeekQueries';
import { listMarkerEffects } from './markerQueries';

const DAYS_PER_QUERY = 60;
const MOST_HOME_WEEKS = 100;

const kindsIn = ({ weight, temperature }: ReportChoices): ReadingKind[] => [
  'systolic',
  ...(weight ? (['weight'] as const) : []),
  ...(temperature ? (['tempC'] as const) : []),
];

export const countReadings = (reader: Reader, kinds: ReadingKind[], range: DayRange): Promise<number> =>
  reader.count(measurements, Q.where('metric', Q.oneOf(kinds)), inRange('day', range));

export const countReportReadings = (reader: Reader, choices: ReportChoices): Promise<number> =>
  countReadings(reader, kindsIn(choices), rangeOfReport(choices));

/** Reads `DAYS_PER_QUERY` days per query, so that no single query blocks rendering. */
async function listReportReadings(
  reader: Reader,
  choices: ReportChoices,
  onProgress: ProgressCallback,
): Promise<Reading[]> {
  const range = rangeOfReport(choices);
  const dayCount = daysBetween(range.from, range.until);
  const slices: Reading[][] = [];
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += DAYS_PER_QUERY) {
    await onProgress(dayOffset / dayCount);
    const until = addDays(range.from, Math.min(dayCount, dayOffset + DAYS_PER_QUERY));
    for (const kind of kindsIn(choices))
      slices.push(await listReadings(reader, kind, { from: addDays(range.from, dayOffset), until }));
  }
  return slices.flat();
}

export async function getReportRecords(
  reader: Reader,
  choices: ReportChoices,
  today: LocalDay,
  onProgress: ProgressCallback,
): Promise<ReportRecords> {
  const range = rangeOfReport(choices);
  const readings = await listReportReadings(reader, choices, onProgress);
  // A week is reported only where the period holds all of it that has happened.
  const weekStarts =
    range.until > today ? range : { ...range, until: addDays(range.until, 1 - HOME_WEEK_DAYS) };
  const weeks = (await listHomeWeeks(reader, MOST_HOME_WEEKS, weekStarts)).filter(
    ({ startDay }) => startDay <= today,
  );
  return {
    pressures: readings.filter(hasBothPressures),
    weights: readings.filter(({ values }) => values.weight !== undefined),
    temperatures: readings.filter(({ kind }) => kind === 'tempC'),
    homeWeeks: await Promise.all(weeks.map((week) => getProgressOf(reader, week))),
    markers: choices.markers ? await listMarkerEffects(reader, 'systolic', range, Infinity) : [],
    deviceTypes: new Map((await reader.list(devices)).map(({ id, type }) => [id, type])),
  };
}
