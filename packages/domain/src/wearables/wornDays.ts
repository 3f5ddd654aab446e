import { groupBy } from '../lists';
import { type LocalDay, localDayOf } from '../time/localDay';
import type { Sample, Stream } from './sample';
import type { SampleChunk } from './sampleChunk';
import { concatSamples, splitIntoRuns } from './sampleRuns';

/** The streams that a day's figures come from. */
export const dayStreams: readonly Stream[] = ['steps', 'stepCounter', 'hr'];

export const touchesDay = ({ firstDay, lastDay }: SampleChunk, day: LocalDay): boolean =>
  firstDay <= day && day <= lastDay;

/** Takes sorted `samples` and returns a lookup by the local day on which each was recorded. */
export function groupByLocalDay(samples: readonly Sample[]): (day: LocalDay) => Sample[] {
  const runsByDay = groupBy(splitIntoRuns(samples), ([first]) => localDayOf(first));
  return (day) => concatSamples(runsByDay.get(day) ?? []);
}
