import type { Progress, Track } from './track';

// A shorter remainder has no meaningful pace.
const SHORTEST_SPLIT_M = 50;

/** Each whole `splitM` of the track, then what is left, with the moving time that it took. */
export function splitsOf(track: Track, splitM: number): Progress[] {
  const splits: Progress[] = [];
  let last: Progress = { distanceM: 0, movingS: 0 };
  let splitStartS = 0;
  for (const point of track.stretches.flat()) {
    for (let markM = (splits.length + 1) * splitM; markM <= point.distanceM; markM += splitM) {
      const share = (markM - last.distanceM) / (point.distanceM - last.distanceM);
      const markS = last.movingS + share * (point.movingS - last.movingS);
      splits.push({ distanceM: splitM, movingS: markS - splitStartS });
      splitStartS = markS;
    }
    last = point;
  }
  const rest = { distanceM: track.distanceM - splits.length * splitM, movingS: track.movingS - splitStartS };
  return rest.distanceM < SHORTEST_SPLIT_M ? splits : [...splits, rest];
}
