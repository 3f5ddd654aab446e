import { array, type InferType, object } from 'yup';
import type { Span } from '../activities/span';
import type { Entity } from '../entities/definition';
import { boundedField, choiceField, dayField, idField, instantField, textField } from '../entities/fields';
import { addDays, midnightOf } from '../time/localDay';
import { joinSpans, type Sample, sampleSources, streams } from './sample';
import { countEncodedSamples, decodeSamples, encodeSamples, SAMPLE_CODEC_VERSION } from './sampleCodec';

// Room for a changing sample at every second of the day.
const MAX_ENCODED_LENGTH = 400_000;

const schema = object({
  id: idField.required(),
  version: boundedField(1, 1000).integer().required(),
  source: choiceField(sampleSources).required(),
  sourceId: idField.required(),
  stream: choiceField(streams).required(),
  utcDay: dayField.required(),
  /** The local days that its samples fall on, so that they are known without decoding it. */
  firstDay: dayField.required(),
  lastDay: dayField.required(),
  samples: textField(MAX_ENCODED_LENGTH)
    .matches(/^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/)
    .defined(),
  /** Samples in these spans stay deleted when a device or another phone sends them again. */
  deleted: array(object({ startAt: instantField.required(), endAt: instantField.required() }))
    .max(1000)
    .required(),
});

/** One stream of one device or import on one UTC day. */
export type SampleChunk = InferType<typeof schema>;

/** A chunk from a newer app is kept and synced, but reads as empty. */
export const samplesIn = ({ version, samples, utcDay }: SampleChunk): Sample[] =>
  version === SAMPLE_CODEC_VERSION ? decodeSamples(samples, midnightOf(utcDay)) : [];

/** Equals `samplesIn(chunk).length`, in time proportional to the encoded length. */
export const countSamples = ({ version, samples }: SampleChunk): number =>
  version === SAMPLE_CODEC_VERSION ? countEncodedSamples(samples) : 0;

/** In order, one a second. The greater value wins a second, whichever came first. */
export function uniteSamples(samples: readonly Sample[]): Sample[] {
  if (samples.every(({ at }, i) => i === 0 || at > (samples[i - 1]?.at ?? 0))) return samples.slice();
  return [...samples]
    .sort((a, b) => a.at - b.at || b.value - a.value || b.utcOffsetMin - a.utcOffsetMin)
    .filter(({ at }, i, sorted) => i === 0 || at !== sorted[i - 1]?.at);
}

/** `samples` and `spans` must be sorted, and `spans` disjoint. */
function excludeSpans(samples: readonly Sample[], spans: readonly Span[]): Sample[] {
  let spanIndex = 0;
  return samples.filter(({ at }) => {
    let span = spans[spanIndex];
    while (span && span.endAt <= at) span = spans[++spanIndex];
    return !span || at < span.startAt;
  });
}

function mergeChunks(first: SampleChunk, second: SampleChunk): SampleChunk {
  if (first.version !== second.version) return first.version > second.version ? first : second;
  if (first.version !== SAMPLE_CODEC_VERSION) return first.samples >= second.samples ? first : second;
  const deleted = joinSpans([...first.deleted, ...second.deleted]);
  const kept = excludeSpans(uniteSamples(samplesIn(first).concat(samplesIn(second))), deleted);
  return {
    ...first,
    ...second,
    firstDay: first.firstDay < second.firstDay ? first.firstDay : second.firstDay,
    lastDay: first.lastDay > second.lastDay ? first.lastDay : second.lastDay,
    samples: encodeSamples(kept, midnightOf(second.utcDay)),
    deleted,
  };
}

export const sampleChunks: Entity<SampleChunk> = {
  name: 'sampleChunks',
  schema,
  merge: mergeChunks,
  columnsOf: ({ stream, utcDay, sourceId }) => ({ stream, utcDay, sourceId }),
  indexes: [['stream', 'utcDay'], ['sourceId']],
  daysOf: ({ utcDay, firstDay, lastDay }) => [
    ...(firstDay < utcDay ? [addDays(utcDay, -1)] : []),
    ...(firstDay <= utcDay && utcDay <= lastDay ? [utcDay] : []),
    ...(lastDay > utcDay ? [addDays(utcDay, 1)] : []),
  ],
};
