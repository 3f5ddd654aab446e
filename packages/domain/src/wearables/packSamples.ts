import { DAY_MS, SECOND_MS } from '../time/durations';
import { dayOfWallTime } from '../time/localDay';
import { wallTimeOf } from '../time/moment';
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

const LATEST_AT = Date.UTC(2199, 0, 1);

/** Possible values only, as whole numbers at whole seconds, in order. */
function tidy(stream: Stream, samples: readonly Sample[]): readonly Sample[] {
  const { min, max } = streamBounds[stream];
  const kept: Sample[] = [];
  let lastAt = -Infinity;
  let ordered = true;
  for (const sample of samples) {
    const at = Math.floor(sample.at / SECOND_MS) * SECOND_MS;
    const value = Math.round(sample.value);
    if (!(value >= min && value <= max && at >= 0 && at < LATEST_AT)) continue;
    kept.push(at === sample.at && value === sample.value ? sample : { ...sample, at, value });
    ordered &&= at > lastAt;
    lastAt = at;
  }
  return ordered ? kept : uniteSamples(kept);
}

function packStream(
  { source, sourceId }: SampleOrigin,
  stream: Stream,
  samples: readonly Sample[],
): SampleChunk[] {
  const days: { midnightAt: number; samples: Sample[]; earliest: number; latest: number }[] = [];
  let day = days[0];
  for (const sample of tidy(stream, samples)) {
    const wallTime = wallTimeOf(sample);
    if (!day || sample.at >= day.midnightAt + DAY_MS) {
      day = {
        midnightAt: sample.at - (sample.at % DAY_MS),
        samples: [],
        earliest: wallTime,
        latest: wallTime,
      };
      days.push(day);
    }
    day.samples.push(sample);
    if (wallTime < day.earliest) day.earliest = wallTime;
    if (wallTime > day.latest) day.latest = wallTime;
  }
  return days.map(({ midnightAt, samples: own, earliest, latest }) => {
    const utcDay = dayOfWallTime(midnightAt);
    return {
      id: `${utcDay}:${stream}:${sourceId}`,
      version: SAMPLE_CODEC_VERSION,
      source,
      sourceId,
      stream,
      utcDay,
      firstDay: dayOfWallTime(earliest),
      lastDay: dayOfWallTime(latest),
      samples: encodeSamples(own, midnightAt),
      deleted: [],
    };
  });
}

/** Takes samples in any order. Saving the chunks unites them with those already stored. */
export const packSamples = (origin: SampleOrigin, samples: SamplesByStream): SampleChunk[] =>
  streams.flatMap((stream) => packStream(origin, stream, samples[stream] ?? []));
