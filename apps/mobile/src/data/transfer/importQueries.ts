import { activitySessions } from '@health/domain/activities/activitySession';
import { markers } from '@health/domain/doctor/marker';
import type { Entity, Identified, Table } from '@health/domain/entities/definition';
import { foodEntries } from '@health/domain/food/foodEntry';
import { metricIds } from '@health/domain/metrics/catalogue';
import { rollupId } from '@health/domain/metrics/rollup';
import { dayTaken, measurements } from '@health/domain/readings/measurement';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { DAY_MS, MINUTE_MS } from '@health/domain/time/durations';
import { dayOfWallTime, type LocalDay, localDayOf } from '@health/domain/time/localDay';
import { wallTimeOf } from '@health/domain/time/moment';
import { importedIdRange, type PastImport, pastImports } from '@health/domain/transfer/pastImport';
import { joinSpans, type Sample, type Stream } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { type Found, only } from '@health/files/import/found';
import type { Held } from '@health/files/import/plan/planRecords';
import { Q } from '@nozbe/watermelondb';
import { listFoodEntriesOn } from '../food/entryQueries';
import { listMeasurementsOn } from '../readings/readingQueries';
import { rollups } from '../rollups/rollupTable';
import { listSleepOn } from '../sleep/sleepQueries';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';

const RECORDS_A_TURN = 500;

/** Newest first. */
export const listPastImports = async (reader: Reader): Promise<PastImport[]> =>
  (await reader.list(pastImports)).sort((a, b) => b.importedAt - a.importedAt);

/** Leaves the values on disk, where they can be large. */
export const listIds = async (reader: Reader, table: Table): Promise<string[]> =>
  (
    await reader.list(
      table,
      Q.unsafeSqlQuery(`select id, json_object('id', id) as body from "${table.name}"`),
    )
  ).map(({ id }) => id);

/** The live records that any of these findings could be a duplicate of. */
export async function getHeldAround(reader: Reader, found: readonly Found[]): Promise<Held> {
  function around<Value>(
    kinds: Found['is'][],
    list: (days: LocalDay[]) => Promise<Value[]>,
  ): Promise<Value[]> {
    const days = new Set<number>();
    for (const item of found)
      if (kinds.includes(item.is))
        for (const shift of [-1, 0, 1]) days.add(Math.floor(wallTimeOf(item) / DAY_MS) + shift);
    return days.size > 0 ? list([...days].map((day) => dayOfWallTime(day * DAY_MS))) : Promise.resolve([]);
  }

  async function samplesAround(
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
    measurements: await around(['reading', 'figure'], (days) => listMeasurementsOn(reader, metricIds, days)),
    dayFigures: await reader.getMany(
      rollups,
      only('figure', found).map((figure) => rollupId(figure.type, 'day', localDayOf(figure))),
    ),
    nights: await around(['sleep'], (days) => listSleepOn(reader, days)),
    food: await around(['food'], (days) => listFoodEntriesOn(reader, days)),
    sessions: await around(['session'], (days) =>
      reader.list(activitySessions, Q.where('day', Q.oneOf(days))),
    ),
    markers: await around(['marker'], (days) => reader.list(markers, Q.where('day', Q.oneOf(days)))),
    steps: await samplesAround('steps', only('steps', found)),
    heartRates: await samplesAround('hr', only('heartRate', found)),
  };
}

/** Some of what is left of an import, or nothing once all of it is gone. */
export async function findImported(
  reader: Reader,
  importId: string,
): Promise<[Entity, Identified[]] | undefined> {
  const own = [inRange('id', importedIdRange(importId)), Q.take(RECORDS_A_TURN)];
  const measured = await reader.list(measurements, ...own);
  if (measured.length > 0) {
    // A value that the user added to an imported reading has an id of its own, and goes with its reading.
    const readings = new Set(measured.map(({ pairId }) => pairId));
    const onThoseDays = await listMeasurementsOn(reader, metricIds, [...new Set(measured.map(dayTaken))]);
    const added = onThoseDays.filter(
      ({ id, pairId }) => pairId && readings.has(pairId) && !id.startsWith(pairId),
    );
    return [measurements, [...measured, ...added]];
  }
  for (const entity of [foodEntries, sleepNights, activitySessions, markers] as Entity[]) {
    const values = await reader.list(entity, ...own);
    if (values.length > 0) return [entity, values];
  }
  const chunks = await reader.list(sampleChunks, Q.where('sourceId', importId), Q.take(RECORDS_A_TURN / 5));
  return chunks.length > 0 ? [sampleChunks, chunks] : undefined;
}
