import type { Span } from '@health/domain/activities/span';
import { DAY_MS } from '@health/domain/time/durations';
import { getWallTimeDay } from '@health/domain/time/localDay';
import { type MotionEpoch, motionStreams, unpackEpochs } from '@health/domain/wearables/motionEpoch';
import { type Sample, type Stream, within } from '@health/domain/wearables/sample';
import { type SampleChunk, sampleChunks } from '@health/domain/wearables/sampleChunk';
import { unpackSamples } from '@health/domain/wearables/unpackSamples';
import { Q } from '@nozbe/watermelondb';
import { inRange } from '../store/clauses';
import type { Reader } from '../store/store';

export const listChunks = (
  reader: Reader,
  streams: readonly Stream[],
  { startAt, endAt }: Span,
): Promise<SampleChunk[]> =>
  reader.list(
    sampleChunks,
    Q.where('stream', Q.oneOf([...streams])),
    inRange('utcDay', { from: getWallTimeDay(startAt), until: getWallTimeDay(endAt - 1 + DAY_MS) }),
  );

/** Oldest first, each minute from the one source that wins it. */
export async function listSamples(reader: Reader, stream: Stream, span: Span): Promise<Sample[]> {
  // A counter's steps in the span follow from its readings before and after it.
  const around = { startAt: span.startAt - DAY_MS, endAt: span.endAt + DAY_MS };
  const counters = stream === 'steps' ? await listChunks(reader, ['stepCounter'], around) : [];
  return within(unpackSamples([...(await listChunks(reader, [stream], span)), ...counters], stream), span);
}

export const listMotionEpochs = async (reader: Reader, span: Span): Promise<MotionEpoch[]> =>
  within(unpackEpochs(await listChunks(reader, motionStreams, span)), span);
