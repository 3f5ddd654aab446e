import { groupBy } from '../lists';
import type { Measurement } from '../readings/measurement';
import { type Sample, sampleSources, startOfMinute, type Stream } from './sample';
import { type SampleChunk, samplesIn, uniteSamples } from './sampleChunk';
import { concatSamples } from './sampleRuns';
import { convertCounterToSteps } from './stepMinutes';

const rankOf = ({ source }: SampleChunk): number => sampleSources.indexOf(source);

/** The stored streams that `unpackSamples` draws on. */
export const streamsBehind = (stream: Stream): Stream[] =>
  stream === 'steps' ? ['steps', 'stepCounter'] : [stream];

function fillGaps(winners: Sample[], others: Sample[]): Sample[] {
  if (winners.length === 0) return others;
  if (others.length === 0) return winners;
  const taken = new Set(winners.map(({ at }) => startOfMinute(at)));
  return winners.concat(others.filter(({ at }) => !taken.has(startOfMinute(at)))).sort((a, b) => a.at - b.at);
}

/** One stream across all sources, oldest first. Sources are never summed: each minute comes from one of them. */
export function unpackSamples(chunks: readonly SampleChunk[], stream: Stream): Sample[] {
  const stored = streamsBehind(stream);
  const ranked = chunks
    .filter((chunk) => stored.includes(chunk.stream))
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.sourceId + a.utcDay < b.sourceId + b.utcDay ? -1 : 1));
  let merged: Sample[] = [];
  for (const sourceChunks of groupBy(ranked, (chunk) => chunk.sourceId + chunk.stream).values()) {
    const samples = concatSamples(sourceChunks.map(samplesIn));
    const isCounter = sourceChunks[0].stream === 'stepCounter';
    merged = fillGaps(merged, isCounter ? convertCounterToSteps(samples, merged) : samples);
  }
  return merged;
}

/** Single imported rates count in the minutes that no chunk covers. */
export function unpackHeartRate(
  chunks: readonly SampleChunk[],
  measurements: readonly Measurement[],
): Sample[] {
  const singles = measurements.flatMap(({ type, takenAt, utcOffsetMin, value }) =>
    type === 'hr' ? { at: takenAt, utcOffsetMin, value } : [],
  );
  return fillGaps(unpackSamples(chunks, 'hr'), uniteSamples(singles));
}
