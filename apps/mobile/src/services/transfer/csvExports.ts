import { activitySessions } from '@health/domain/activities/activitySession';
import { deletedSessions } from '@health/domain/activities/deletedSession';
import { activityRoutes } from '@health/domain/activities/route/activityRoute';
import { markers } from '@health/domain/doctor/marker';
import type { Entity } from '@health/domain/entities/definition';
import { entities } from '@health/domain/entities/registry';
import { foodEntries } from '@health/domain/food/foodEntry';
import { measurements } from '@health/domain/readings/measurement';
import { readingKinds } from '@health/domain/readings/readingKind';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { DAY_MS } from '@health/domain/time/durations';
import { type DayRange, midnightOf } from '@health/domain/time/localDay';
import type { DisplayUnits } from '@health/domain/units/displayUnits';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { dayMetrics, createRecordsCsvWriter, createSamplesCsvWriter } from '@health/files/export/csvColumns';
import * as csv from '@health/files/export/csvRows';
import { Q } from '@nozbe/watermelondb';
import { listSessions } from '../../data/activities/sessionQueries';
import { listReadings } from '../../data/readings/readingQueries';
import { listRollups } from '../../data/rollups/rollupQueries';
import { inRange } from '../../data/store/clauses';
import type { Reader } from '../../data/store/store';
import { listHistoryWindows, listSampledUtcDays, readPages } from '../../data/transfer/exportQueries';
import { listSamples } from '../../data/wearables/sampleQueries';
import type { AccountContext } from '../account/context';
import type { YieldProgress } from './jobs';

const datedEntities: Entity[] = [measurements, sleepNights, foodEntries, activitySessions, markers];
// Samples are exported in a separate CSV file, and routes as GPX.
const excludedEntities: Entity[] = [sampleChunks, activityRoutes, deletedSessions];

async function listDatedRows(reader: Reader, range: DayRange): Promise<csv.RecordRow[]> {
  const dayClause = inRange('day', range);
  const readings = await Promise.all(readingKinds.map((kind) => listReadings(reader, kind, range)));
  const days = await Promise.all(dayMetrics.map((metric) => listRollups(reader, metric, 'day', range)));
  return csv.sortRowsByTime([
    ...readings.flat().map(csv.createReadingRow),
    ...csv.createDayRows(days.flat()),
    ...(await reader.list(measurements, Q.where('metric', 'hr'), dayClause)).map(csv.createMeasurementRow),
    ...(await reader.list(sleepNights, inRange('date', range))).map(csv.createSleepRow),
    ...(await reader.list(foodEntries, dayClause)).map(csv.createFoodRow),
    ...(await listSessions(reader, range)).map(csv.createSessionRow),
    ...(await reader.list(markers, dayClause)).map(csv.createMarkerRow),
  ]);
}

export async function* generateRecordLines(
  { store: reader, derivations }: AccountContext,
  units: DisplayUnits,
  yieldProgress: YieldProgress,
): AsyncGenerator<string> {
  const { header, formatLines } = createRecordsCsvWriter(units);
  yield header;
  await derivations.settle();
  const windows = await listHistoryWindows(reader);
  for (const [i, range] of windows.entries()) {
    await yieldProgress('writing', i / windows.length);
    yield formatLines(await listDatedRows(reader, range));
  }
  for (const entity of entities.filter(
    (other) => !datedEntities.includes(other) && !excludedEntities.includes(other),
  ))
    for await (const page of readPages(reader, entity))
      yield formatLines(page.map((value) => csv.createDetailsRow(entity, value)));
}

export async function* generateSampleLines(
  reader: Reader,
  yieldProgress: YieldProgress,
): AsyncGenerator<string> {
  const { header, formatLines } = createSamplesCsvWriter();
  yield header;
  const days = await listSampledUtcDays(reader);
  for (const [i, day] of days.entries()) {
    await yieldProgress('writing', i / days.length);
    const span = { startAt: midnightOf(day), endAt: midnightOf(day) + DAY_MS };
    yield formatLines(
      csv.createSampleRows(await listSamples(reader, 'steps', span), await listSamples(reader, 'hr', span)),
    );
  }
}
