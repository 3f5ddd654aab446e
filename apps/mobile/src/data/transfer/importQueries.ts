import { activitySessions } from '@health/domain/activities/activitySession';
import { markers } from '@health/domain/doctor/marker';
import type { Entity, Identified, Table } from '@health/domain/entities/definition';
import { foodEntries } from '@health/domain/food/foodEntry';
import { metricIds } from '@health/domain/metrics/catalogue';
import { rollupId } from '@health/domain/metrics/rollup';
import { dayTaken, measurements } from '@health/domain/readings/measurement';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { DAY_MS, MINUTE_MS } from '@health/domain/time/durations';
import { getWallTimeDay, type LocalDay, localDayOf } from '@health/domain/time/localDay';
import { wallTimeOf } from '@health/domain/time/moment';
import { getImportedIdRange, type PastImport, pastImports } from '@health/domain/transfer/pastImport';
import { joinSpans, type Sample, type Stream } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { type ParsedRecord, filterByKind } from '@health/files/import/parsedRecord';
import type { ExistingRecords } from '@health/files/import/plan/planRecords';
import { Q } from '@nozbe/watermelondb';
import { listFoodEntriesOn } from '../food/entryQueries';
import { listMeasurementsOn } from '../readings/readingQueries';
import { rollups } from '../rollups/rollupTable';
import { listSleepOn } from '../sleep/sleepQueries';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';

const UNDO_BATCH_SIZE = 500;

/** Newest first. */
export const listPastImports = async (reader: Reader): Promise<PastImport[]> =>
  (await reader.list(pastImports)).sort((a, b) => b.importedAt - a.importedAt);

/** Selects only the ids of `table`, because its row bodies can be large. */
export const listIds = async (reader: Reader, table: Table): Promise<string[]> =>
  (
    await reader.list(
      table,
      Q.unsafeSqlQuery(`select id, json_object('id', id) as body from "${table.name}"`),
    )
  ).map(({ id }) => id);

/** Returns the stored records that are duplicate candidates for `records`. */
export async function getExistingRecords(
  reader: Reader,
  records: readonly ParsedRecord[],
): Promise<ExistingRecords> {
  function listOnAdjacentDays<Value>(
    kinds: ParsedRecord['is'][],
    listOnDays: (days: LocalDay[]) => Promise<Value[]>,
  ): Promise<Value[]> {
    const days = new Set<number>();
    for (const item of records)
      if (kinds.includes(item.is))
        for (const shift of [-1, 0, 1]) days.add(Math.floor(wallTimeOf(item) / DAY_MS) + shift);
    return days.size > 0
      ? listOnDays([...days].map((day) => getWallTimeDay(day * DAY_MS)))
      : Promise.resolve([]);
  }

  async function listNearbySamples(
    stream: Stream,
    items: readonly { at: number; endAt?: number }[],
  ): Promise<Sample[]> {
    const spans = items.map(({ at, endAt = at }) => ({
      startAt: at - MINUTE_MS,
      endAt: Math.max(at, endAt) + MINUTE_MS,
    }));
    const samples: Sample[][] = [];
    for (const span of joinSpans(spans, DAY_MS / 2)) samples.push(await listSamples(reader, stream, span));
    return samples.flat();
  }

  return {
    measurements: await listOnAdjacentDays(['reading', 'figure'], (days) =>
      listMeasurementsOn(reader, metricIds, days),
    ),
    dayRollups: await reader.getMany(
      rollups,
      filterByKind('figure', records).map((figure) => rollupId(figure.type, 'day', localDayOf(figure))),
    ),
    nights: await listOnAdjacentDays(['sleep'], (days) => listSleepOn(reader, days)),
    food: await listOnAdjacentDays(['food'], (days) => listFoodEntriesOn(reader, days)),
    sessions: await listOnAdjacentDays(['session'], (days) =>
      reader.list(activitySessions, Q.where('day', Q.oneOf(days))),
    ),
    markers: await listOnAdjacentDays(['marker'], (days) =>
      reader.list(markers, Q.where('day', Q.oneOf(days))),
    ),
    steps: await listNearbySamples('steps', filterByKind('steps', records)),
    heartRates: await listNearbySamples('hr', filterByKind('heartRate', records)),
  };
}

/** Returns the next batch of records from `importId`, or undefined if none remain. */
export async function findImportedBatch(
  reader: Reader,
  importId: string,
): Promise<[Entity, Identified[]] | undefined> {
  const batchClauses = [inRange('id', getImportedIdRange(importId)), Q.take(UNDO_BATCH_SIZE)];
  const importedMeasurements = await reader.list(measurements, ...batchClauses);
  if (importedMeasurements.length > 0) {
    // Measurements that the user added to an imported reading are outside the id range, so match them by `pairId`.
    const readingIds = new Set(importedMeasurements.map(({ pairId }) => pairId));
    const sameDayMeasurements = await listMeasurementsOn(reader, metricIds, [
      ...new Set(importedMeasurements.map(dayTaken)),
    ]);
    const added = sameDayMeasurements.filter(
      ({ id, pairId }) => pairId && readingIds.has(pairId) && !id.startsWith(pairId),
    );
    return [measurements, [...importedMeasurements, ...added]];
  }
  for (const entity of [foodEntries, sleepNights, activitySessions, markers] as Entity[]) {
    const values = await reader.list(entity, ...batchClauses);
    if (values.length > 0) return [entity, values];
  }
  const chunks = await reader.list(sampleChunks, Q.where('sourceId', importId), Q.take(UNDO_BATCH_SIZE / 5));
  return chunks.length > 0 ? [sampleChunks, chunks] : undefined;
}
