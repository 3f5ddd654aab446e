import { groupBy } from '../lists';
import type { Bounds } from '../metrics/catalogue';
import { getWallTimeDay, localDayOf, midnightOf } from '../time/localDay';
import {
  type Sample,
  type SampleOrigin,
  type SamplesByStream,
  type Stream,
  streamBounds,
  streams,
} from './sample';
import { type SampleChunk, uniteSamples } from './sampleChunk';
import { encodeSamples, SAMPLE_CODEC_VERSION } from './sampleCodec';
import { concatSamples, splitIntoRuns } from './sampleRuns';

const LATEST_AT = Date.UTC(2199, 0, 1);
const RESOLUTION_MS = 1000;

const roundSample = ({ at, utcOffsetMin, value }: Sample): Sample => ({
  at: Math.floor(at / RESOLUTION_MS) * RESOLUTION_MS,
  utcOffsetMin,
  value: Math.round(value),
});

const isInBounds = ({ at, value }: Sample, { min, max }: Bounds): boolean =>
  value >= min && value <= max && at >= 0 && at < LATEST_AT;

const isRounded = ({ at, value }: Sample): boolean =>
  Number.isInteger(at / RESOLUTION_MS) && Number.isInteger(value);

function isNormalized(samples: readonly Sample[], bounds: Bounds): boolean {
  let previousAt = -Infinity;
  for (const sample of samples) {
    if (sample.at <= previousAt || !isRounded(sample) || !isInBounds(sample, bounds)) return false;
    previousAt = sample.at;
  }
  return true;
}

/** Drops out-of-bounds samples, rounds values and timestamps, sorts, and removes duplicates. */
function normalizeSamples(stream: Stream, samples: readonly Sample[]): readonly Sample[] {
  const bounds = streamBounds[stream];
  if (isNormalized(samples, bounds)) return samples;
  return uniteSamples(samples.map(roundSample).filter((sample) => isInBounds(sample, bounds)));
}

function packStream(
  { source, sourceId }: SampleOrigin,
  stream: Stream,
  samples: readonly Sample[],
): SampleChunk[] {
  const runsByUtcDay = groupBy(splitIntoRuns(normalizeSamples(stream, samples)), ([{ at }]) =>
    getWallTimeDay(at),
  );
  return [...runsByUtcDay].map(([utcDay, runs]) => {
    const localDays = runs.map(([first]) => localDayOf(first)).sort();
    return {
      id: `${utcDay}:${stream}:${sourceId}`,
      version: SAMPLE_CODEC_VERSION,
      source,
      sourceId,
      stream,
      utcDay,
      firstDay: localDays[0] ?? utcDay,
      lastDay: localDays.at(-1) ?? utcDay,
      samples: encodeSamples(concatSamples(runs), midnightOf(utcDay)),
      deleted: [],
    };
  });
}

/** Takes samples in any order. Saving the chunks unites them with those already stored. */
export const packSamples = (origin: SampleOrigin, samples: SamplesByStream): SampleChunk[] =>
  streams.flatMap((stream) => packStream(origin, stream, samples[stream] ?? []));
