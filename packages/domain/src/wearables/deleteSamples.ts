import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { type SampleChunk, samplesIn } from './sampleChunk';
import { groupByLocalDay } from './wornDays';

/** The version to merge in to delete a chunk's share of a local day, if it has one. */
export function withDayDeleted(chunk: SampleChunk, day: LocalDay): SampleChunk | undefined {
  const samples = groupByLocalDay(samplesIn(chunk))(day);
  const [first, last] = [samples[0], samples.at(-1)];
  if (!first || !last) return undefined;
  const endOfDayAt = midnightOf(day) + DAY_MS - last.utcOffsetMin * MINUTE_MS;
  // The counter's next reading would bring all of the day's steps back.
  const endAt = chunk.stream === 'stepCounter' ? endOfDayAt : last.at + SECOND_MS;
  return { ...chunk, deleted: [{ startAt: first.at, endAt }] };
}
