import { groupBy, sum } from '@health/domain/lists';
import { countSamples, type SampleChunk, sampleChunks } from '@health/domain/wearables/sampleChunk';
import { recordKey, type SyncRecord } from '@health/sync/records/record';
import { ApiError } from '../http/errors';
import { findSchemaError } from './schemaErrors';

export const MAX_MERGED_BYTES = 16_000_000;
// Chunks are run-length encoded: a few bytes can decode to 86,400 samples.
export const MAX_MERGED_SAMPLES = 2_000_000;

const getByteCount = ({ data }: SyncRecord): number => Buffer.byteLength(JSON.stringify(data));

const getSampleCount = ({ entity, data }: SyncRecord): number =>
  entity === sampleChunks.name && data && !findSchemaError(sampleChunks, data)
    ? countSamples(data as SampleChunk)
    : 0;

/** An upper bound on the input of merging `versions` in order: each merge reads the union of those so far. */
function estimateMergeInput(
  versions: readonly SyncRecord[],
  getSize: (record: SyncRecord) => number,
): number {
  let unionSize = 0;
  let inputSize = 0;
  for (const [index, version] of versions.entries()) {
    unionSize += getSize(version);
    if (index > 0) inputSize += unionSize;
  }
  return inputSize;
}

function assertAtMost(count: number, limit: number, unit: string): void {
  if (count <= limit) return;
  throw new ApiError('tooLarge', {
    message: `The write would merge ${count} ${unit}, and the limit is ${limit}`,
  });
}

export const assertMergedBytes = (byteCount: number): void =>
  assertAtMost(byteCount, MAX_MERGED_BYTES, 'bytes');

/** Throws a 413, on which the app halves its batch. A record with no other version is not merged, and costs 0. */
export function assertMergeLimits(
  records: readonly SyncRecord[],
  storedRecords: readonly SyncRecord[],
): void {
  const versionsByKey = groupBy([...storedRecords, ...records], ({ entity, id }) => recordKey(entity, id));
  const conflicts = [...versionsByKey.values()].filter((versions) => versions.length > 1);
  assertMergedBytes(sum(conflicts.map((versions) => estimateMergeInput(versions, getByteCount))));
  const sampleCount = sum(conflicts.map((versions) => estimateMergeInput(versions, getSampleCount)));
  assertAtMost(sampleCount, MAX_MERGED_SAMPLES, 'samples');
}
