import type { Entity, Identified } from '@health/domain/entities/definition';
import { type Measurement, measurements } from '@health/domain/readings/measurement';
import { packSamples } from '@health/domain/wearables/packSamples';
import type { SampleChunk } from '@health/domain/wearables/sampleChunk';
import type { SyncRecord } from '@health/sync/records/record';
import { formatStamp, type StampParts } from '@health/sync/records/stamp';

export const SAMPLE_AT = Date.UTC(2026, 5, 10, 7);

export const createWeight = (id: string, overrides: Partial<Measurement> = {}): Measurement => ({
  id,
  type: 'weight',
  value: 70,
  unit: 'kg',
  takenAt: SAMPLE_AT,
  utcOffsetMin: 60,
  source: 'manual',
  ...overrides,
});

/** 50 steps from one watch at each timestamp. */
export const createStepChunks = (timestamps: readonly number[]): SampleChunk[] =>
  packSamples(
    { source: 'watch', sourceId: 'watch' },
    { steps: timestamps.map((at) => ({ at, utcOffsetMin: 0, value: 50 })) },
  );

export const createRecord = (
  entity: Pick<Entity, 'name'>,
  data: Identified,
  stampParts: Partial<StampParts> = {},
): SyncRecord => ({
  entity: entity.name,
  id: data.id,
  stamp: formatStamp({ author: 'user', at: SAMPLE_AT, node: 'phone', ...stampParts }),
  data,
});

export const createWeightRecord = (
  id: string,
  overrides?: Partial<Measurement>,
  stampParts?: Partial<StampParts>,
): SyncRecord => createRecord(measurements, createWeight(id, overrides), stampParts);
