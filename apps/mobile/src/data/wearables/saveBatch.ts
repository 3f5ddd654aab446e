import type { LogCursor, WearableBatch } from '@health/bluetooth/wearables/wearableSource';
import { stableId } from '@health/domain/entities/stableId';
import { foodEntries } from '@health/domain/food/foodEntry';
import { quickEntry } from '@health/domain/food/quickEntry';
import { packSamples } from '@health/domain/wearables/packSamples';
import type { SampleOrigin } from '@health/domain/wearables/sample';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { saveDetectedSleep } from '../sleep/saveDetectedSleep';
import { type LocalValue, localValue } from '../store/localValue';
import type { Transaction } from '../store/store';

export const logCursorOf = (deviceId: string): LocalValue<LogCursor | undefined> =>
  localValue<LogCursor | undefined>(`logCursor:${deviceId}`, undefined);

/** Saving the same batch again, here or on another phone, changes nothing. */
export async function saveBatch(
  transaction: Transaction,
  origin: SampleOrigin,
  { samples, quickCalories = [], cursor }: WearableBatch,
): Promise<void> {
  transaction.save(sampleChunks, packSamples(origin, samples), 'automatic');
  await saveDetectedSleep(transaction, origin.sourceId, samples);
  const entries = quickCalories.map(({ key, kcal, moment }) =>
    quickEntry({ id: stableId(origin.sourceId, key), kcal, moment, source: 'watch' }),
  );
  transaction.saveIfNew(
    foodEntries,
    entries.flatMap((entry) => (entry.ok ? entry.value : [])),
  );
  if (cursor) logCursorOf(origin.sourceId).set(transaction, cursor);
}
