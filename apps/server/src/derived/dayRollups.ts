import { activitySessions } from '@health/domain/activities/activitySession';
import { foodEntries } from '@health/domain/food/foodEntry';
import { rollUpFood } from '@health/domain/food/rollUpFood';
import { sum } from '@health/domain/lists';
import type { Rollup } from '@health/domain/metrics/rollup';
import type { UserProfile } from '@health/domain/profile/profile';
import { measurements } from '@health/domain/readings/measurement';
import { rollUpReadings } from '@health/domain/readings/rollUpReadings';
import { rollUpSleep } from '@health/domain/sleep/rollUpSleep';
import { sleepNights } from '@health/domain/sleep/sleepNight';
import { addDays, type DayRange, daysIn } from '@health/domain/time/localDay';
import { rollUpWearables } from '@health/domain/wearables/rollUpWearables';
import { countSamples, type SampleChunk, sampleChunks } from '@health/domain/wearables/sampleChunk';
import { dayStreams } from '@health/domain/wearables/wornDays';
import { ApiError } from '../http/errors';
import type { DayReader } from './dayReader';

// Bounds both the memory of a request and how long it blocks the event loop.
const DAYS_PER_BATCH = 14;
// A chunk or session is indexed by its first local day, and can reach into the days that follow.
const MARGIN_DAYS = 2;
const MAX_SAMPLES_PER_BATCH = 1_000_000;
// Each source is merged into the samples of those before it, and a counter chunk expands to 1,440 minutes.
const MAX_SOURCES_PER_BATCH = 32;
const MAX_CHUNKS_PER_BATCH = 500;

interface RollupContext {
  reader: DayReader;
  profile: UserProfile | undefined;
  now: number;
}

function assertBatchLimit(count: number, limit: number, unit: string): void {
  if (count <= limit) return;
  const message = `${DAYS_PER_BATCH} days in the date range hold more than ${limit} ${unit}`;
  throw new ApiError('tooLarge', { message });
}

/** Chunks are run-length encoded, so their size in bytes does not bound the cost of decoding them. */
function assertChunkLimits(chunks: readonly SampleChunk[]): void {
  assertBatchLimit(chunks.length, MAX_CHUNKS_PER_BATCH, 'sample chunks');
  assertBatchLimit(
    new Set(chunks.map(({ sourceId }) => sourceId)).size,
    MAX_SOURCES_PER_BATCH,
    'sample sources',
  );
  assertBatchLimit(sum(chunks.map(countSamples)), MAX_SAMPLES_PER_BATCH, 'samples');
}

async function computeBatch({ reader, profile, now }: RollupContext, range: DayRange): Promise<Rollup[]> {
  const paddedRange = { from: addDays(range.from, -MARGIN_DAYS), until: addDays(range.until, MARGIN_DAYS) };
  const rangeMeasurements = await reader.list(measurements, range);
  const earlierWeights = await reader.listLastDayBefore(measurements, range.from, { type: 'weight' });
  const wearableRecords = {
    profile,
    chunks: await reader.list(
      sampleChunks,
      paddedRange,
      dayStreams.map((stream) => ({ stream })),
    ),
    sessions: await reader.list(activitySessions, paddedRange),
    measurements: [...earlierWeights, ...rangeMeasurements],
  };
  assertChunkLimits(wearableRecords.chunks);
  return [
    ...rollUpReadings(rangeMeasurements),
    ...rollUpWearables(daysIn(range), wearableRecords, now).flatMap(({ rollups }) => rollups),
    ...rollUpFood(await reader.list(foodEntries, range)),
    ...rollUpSleep(await reader.list(sleepNights, range)),
  ];
}

/** Computes day rollups with the same domain functions as the phone. */
export async function computeDayRollups(context: RollupContext, range: DayRange): Promise<Rollup[]> {
  const rollups: Rollup[] = [];
  for (let { from } = range; from < range.until; from = addDays(from, DAYS_PER_BATCH)) {
    const batchEnd = addDays(from, DAYS_PER_BATCH);
    const until = batchEnd < range.until ? batchEnd : range.until;
    rollups.push(...(await computeBatch(context, { from, until })));
  }
  return rollups;
}
