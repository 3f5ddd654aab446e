import type { Moment } from '../time/moment';
import type { Sample, SamplesByStream, Stream } from './sample';
import type { SampleChunk } from './sampleChunk';
import { unpackSamples } from './unpackSamples';

export const MOTION_EPOCH_S = 10;

/** Stored as whole steps, whole mg and tenths of a degree. A still or unworn minute has no epochs. */
export interface MotionEpoch extends Moment {
  steps: number;
  /** Mean amplitude deviation of the acceleration. */
  intensityMg: number;
  /** Mean angle between gravity and its mean direction in the epoch. */
  tiltDeg: number;
}

export const motionStreams = ['epochSteps', 'intensityMg', 'tiltDecideg'] as const satisfies Stream[];

export function samplesOfEpochs(epochs: readonly MotionEpoch[]): SamplesByStream {
  const signal = (valueOf: (epoch: MotionEpoch) => number): Sample[] =>
    epochs.map((epoch) => ({ at: epoch.at, utcOffsetMin: epoch.utcOffsetMin, value: valueOf(epoch) }));
  return {
    epochSteps: signal(({ steps }) => steps),
    intensityMg: signal(({ intensityMg }) => intensityMg),
    tiltDecideg: signal(({ tiltDeg }) => Math.round(tiltDeg * 10)),
  };
}

export function unpackEpochs(chunks: readonly SampleChunk[]): MotionEpoch[] {
  const byTime = (stream: Stream): Map<number, number> =>
    new Map(unpackSamples(chunks, stream).map(({ at, value }) => [at, value]));
  const intensities = byTime('intensityMg');
  const tilts = byTime('tiltDecideg');
  return unpackSamples(chunks, 'epochSteps').map(({ at, utcOffsetMin, value }) => ({
    at,
    utcOffsetMin,
    steps: value,
    intensityMg: intensities.get(at) ?? 0,
    tiltDeg: (tilts.get(at) ?? 0) / 10,
  }));
}
