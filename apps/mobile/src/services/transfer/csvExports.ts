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
import { dayMetrics, recordsCsv, samplesCsv } from '@health/files/export/csvColumns';
import * as csv from '@health/files/export/csvRows';
import { Q } from '@nozbe/watermelondb';
import { listSessions } from '../../data/activities/sessionQueries';
import { listReadings } from '../../data/readings/readingQueries';
import { listRollups } from '../../data/rollups/rollupQueries';
import { inRange } from '../../data/store/clauses';
import type { Reader } from '../../data/store/store';
import { listHistoryWindows, listSampledUtcDays, pagesOf } from '../../data/transfer/exportQueries';
import { listSamples } from '../../data/wearables/sampleQueries';
import type { AccountContext } from '../account/context';
import type { Pause } from './jobs';

const dated: Entity[] = [measurements, sleepNights, foodEntries, activitySessions, markers];
// Samples have a file of their own, and routes have GPX.
const elsewhere: Entity[] = [sampleChunks, activityRoutes, deletedSessions];

async function datedRows(reader: Reader, range: DayRange): Promise<csv.RecordRow[]> {
  const onDays = inRange('day', range);
  const readings = await Promise.all(readingKinds.map((kind) => listReadings(reader, kind, range)));
  const days = await Promise.all(dayMetrics.map((metric) => listRollups(reader, metric, 'day', range)));
  return csv.inTimeOrder([
    ...readings.flat().map(csv.readingRow),
    ...csv.dayRows(days.flat()),
    ...(await reader.list(measurements, Q.where('metric', 'hr'), onDays)).map(csv.figureRow),
    ...(await reader.list(sleepNights, inRange('date', range))).map(csv.sleepRow),
    ...(await reader.list(foodEntries, onDays)).map(csv.foodRow),
    ...(await listSessions(reader, range)).map(csv.sessionRow),
    ...(await reader.list(markers, onDays)).map(csv.markerRow),
  ]);
}

export async function* recordLines(
  { store: reader, derivations }: AccountContext,
  units: DisplayUnits,
  pause: Pause,
): AsyncGenerator<string> {
  const { header, lines } = recordsCsv(units);
  yield header;
  await derivations.settle();
  const windows = await listHistoryWindows(reader);
  for (const [i, range] of windows.entries()) {
    await pause('writing', i / windows.length);
    yield lines(await datedRows(reader, range));
  }
  for (const entity of entities.filter((other) => !dated.includes(other) && !elsewhere.includes(other)))
    for await (const page of pagesOf(reader, entity))
      yield lines(page.map((value) => csv.createDetailsRow(entity, value)));
}

export async function* sampleLines(reader: Reader, pause: Pause): AsyncGenerator<string> {
  const { header, lines } = samplesCsv();
  yield header;
  const days = await listSampledUtcDays(reader);
  for (const [i, day] of days.entries()) {
    await pause('writing', i / days.length);
    const span = { startAt: midnightOf(day), endAt: midnightOf(day) + DAY_MS };
    yield lines(
      csv.sampleRows(await listSamples(reader, 'steps', span), await listSamples(reader, 'hr', span)),
    );
  }
}
