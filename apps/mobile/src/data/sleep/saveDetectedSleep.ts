import { lengthMs, overlapMs, overlaps, type Span } from '@health/domain/activities/span';
import { detectSleep, possibleIdsOf, sleepContextOf, sleepIdAt } from '@health/domain/sleep/detectSleep';
import { EPOCH_MS } from '@health/domain/sleep/findRest';
import { type SleepNight, sleepNights } from '@health/domain/sleep/sleepNight';
import { isTimed } from '@health/domain/sleep/sleepOfDay';
import type { Sample, SamplesByStream, Stream } from '@health/domain/wearables/sample';
import { uniteSamples } from '@health/domain/wearables/sampleChunk';
import type { SyncRecord } from '@health/sync/records/record';
import { parseStamp } from '@health/sync/records/stamp';
import type { Transaction } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';

/** The time of the latest tombstone in `records` under an id that `sleep` may have had. */
function findDeletedAt(sleep: Span, records: readonly SyncRecord[]): number | undefined {
  const ids = possibleIdsOf(sleep);
  const deletionTimes = records
    .filter(({ id, data }) => data === null && ids.includes(id))
    .map(({ stamp }) => parseStamp(stamp).at);
  return deletionTimes.length > 0 ? Math.max(...deletionTimes) : undefined;
}

/**
 * Runs only on the phone that the samples reach first. One that is pulling them from the server
 * gets them in any order, and would record half nights.
 */
export async function saveDetectedSleep(
  transaction: Transaction,
  deviceId: string,
  arriving: SamplesByStream,
): Promise<void> {
  const fresh = uniteSamples(arriving.movement ?? []);
  const [first, last] = [fresh[0], fresh.at(-1)];
  if (!first || !last) return;
  const changed = { startAt: first.at, endAt: last.at + EPOCH_MS };
  const withStored = async (stream: Stream): Promise<readonly Sample[]> =>
    uniteSamples(
      (await listSamples(transaction, stream, sleepContextOf(changed))).concat(arriving[stream] ?? []),
    );
  const movement = await withStored('movement');
  const steps = await withStored('steps');
  const { sleeps, unworn } = detectSleep(movement, steps, changed);

  const earlier = await transaction.getRecords(sleepNights, [...sleeps, ...unworn].flatMap(possibleIdsOf));
  const stored = earlier.flatMap(({ data }) => (data as SleepNight | null) ?? []).filter(isTimed);
  const seenUntil = (movement.at(-1) ?? last).at + EPOCH_MS;

  // A deleted evening nap can merge with the night that follows, so a delete covers only the samples before it.
  const undeletedSleeps = sleeps.flatMap((sleep) => {
    const deletedAt = findDeletedAt(sleep, earlier);
    if (deletedAt === undefined) return [sleep];
    const laterMovement = movement.filter(({ at }) => at >= deletedAt);
    return detectSleep(laterMovement, steps, sleep).sleeps.filter((remainder) => overlaps(remainder, sleep));
  });
  for (const sleep of undeletedSleeps) {
    const [previous] = stored
      .filter((night) => overlapMs(night, sleep) > 0)
      .sort((a, b) => a.startAt - b.startAt);
    // Another phone may have seen more of it than this one has so far.
    if (previous && previous.endAt > seenUntil) continue;
    transaction.save(
      sleepNights,
      [{ id: previous?.id ?? sleepIdAt(sleep.startAt), deviceId, ...sleep }],
      'automatic',
    );
  }

  const mostlyUnworn = (night: Span): boolean =>
    unworn.some((span) => overlapMs(night, span) > lengthMs(night) / 2);
  const mistaken = stored.filter(
    (night) => mostlyUnworn(night) && sleeps.every((sleep) => overlapMs(night, sleep) === 0),
  );
  transaction.remove(
    sleepNights,
    mistaken.map(({ id }) => id),
  );
}
