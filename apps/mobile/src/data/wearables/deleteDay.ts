import { measurements } from '@health/domain/readings/measurement';
import { daysEnding, type LocalDay } from '@health/domain/time/localDay';
import { withDayDeleted } from '@health/domain/wearables/deleteSamples';
import { sampleChunks } from '@health/domain/wearables/sampleChunk';
import { streamsBehind } from '@health/domain/wearables/unpackSamples';
import { listMeasurementsOn } from '../readings/readingQueries';
import type { Transaction } from '../store/store';
import { listChunksAround } from './wearableRecords';

export type DeletableMetric = 'steps' | 'hr';

export async function deleteDay(
  transaction: Transaction,
  metric: DeletableMetric,
  day: LocalDay,
): Promise<void> {
  const chunks = await listChunksAround(transaction, streamsBehind(metric), daysEnding(day, 1));
  transaction.save(
    sampleChunks,
    chunks.flatMap((chunk) => withDayDeleted(chunk, day) ?? []),
  );
  const imported = await listMeasurementsOn(
    transaction,
    metric === 'hr' ? ['hr', 'restingHr', 'hrRecovery'] : [metric],
    [day],
  );
  transaction.remove(
    measurements,
    imported.map(({ id }) => id),
  );
}
