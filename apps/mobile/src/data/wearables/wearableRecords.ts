import { dayTaken, type Measurement, measurements } from '@health/domain/readings/measurement';
import { addDays, type DayRange, daysIn, type LocalDay, midnightOf } from '@health/domain/time/localDay';
import { wearableMeasurementTypes, type WearableRecords } from '@health/domain/wearables/rollUpWearables';
import type { Stream } from '@health/domain/wearables/sample';
import type { SampleChunk } from '@health/domain/wearables/sampleChunk';
import { dayStreams } from '@health/domain/wearables/wornDays';
import { Q } from '@nozbe/watermelondb';
import { listSessions } from '../activities/sessionQueries';
import { getProfile } from '../profile/profileQueries';
import { listMeasurementsOn } from '../readings/readingQueries';
import type { Reader } from '../store/store';
import { listChunks } from './sampleQueries';

/** Those of the last day with a weigh-in. From records, because weight rollups may be catching up in the same turn. */
export async function listWeightsBefore(reader: Reader, day: LocalDay): Promise<Measurement[]> {
  const [latest] = await reader.list(
    measurements,
    Q.where('metric', 'weight'),
    Q.where('day', Q.lt(day)),
    Q.sortBy('day', Q.desc),
    Q.take(1),
  );
  return latest ? listMeasurementsOn(reader, ['weight'], [dayTaken(latest)]) : [];
}

/** A local day reaches into the UTC days on either side. */
export const listChunksAround = (
  reader: Reader,
  streams: readonly Stream[],
  { from, until }: DayRange,
): Promise<SampleChunk[]> =>
  listChunks(reader, streams, {
    startAt: midnightOf(addDays(from, -1)),
    endAt: midnightOf(addDays(until, 1)),
  });

export async function getWearableRecords(reader: Reader, range: DayRange): Promise<WearableRecords> {
  const [profile, chunks, sessions, measured, earlierWeights] = await Promise.all([
    getProfile(reader),
    listChunksAround(reader, dayStreams, range),
    listSessions(reader, { ...range, from: addDays(range.from, -1) }),
    listMeasurementsOn(reader, wearableMeasurementTypes, daysIn(range)),
    listWeightsBefore(reader, range.from),
  ]);
  return { profile, chunks, sessions, measurements: [...earlierWeights, ...measured] };
}
