import { lengthMs, overlapMs, type Span } from '@health/domain/activities/span';
import { detectSleep, possibleIdsOf, sleepContextOf, sleepIdAt } from '@health/domain/sleep/detectSleep';
import { EPOCH_MS } from '@health/domain/sleep/findRest';
import { type SleepNight, sleepNights } from '@health/domain/sleep/sleepNight';
import { isTimed } from '@health/domain/sleep/sleepOfDay';
import type { Sample, SamplesByStream, Stream } from '@health/domain/wearables/sample';
import { uniteSamples } from '@health/domain/wearables/sampleChunk';
import type { Transaction } from '../store/store';
import { listSamples } from '../wearables/sampleQueries';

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
  const { sleeps, unworn } = detectSleep(movement, await withStored('steps'), changed);

  const earlier = await transaction.getRecords(sleepNights, [...sleeps, ...unworn].flatMap(possibleIdsOf));
  const stored = earlier.flatMap(({ data }) => (data as SleepNight | null) ?? []).filter(isTimed);
  const seenUntil = (movement.at(-1) ?? last).at + EPOCH_MS;
  for (const sleep of sleeps) {
    const ids = possibleIdsOf(sleep);
    const [previous] = stored
      .filter((night) => overlapMs(night, sleep) > 0)
      .sort((a, b) => a.startAt - b.startAt);
    const deleted = earlier.some(({ id, data }) => data === null && ids.includes(id));
    // Another phone may have seen more of it than this one has so far.
    if (deleted || (previous && previous.endAt > seenUntil)) continue;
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
