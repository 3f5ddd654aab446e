import { groupBy } from '../lists';
import { DAY_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { wallTimeOf } from '../time/moment';
import type { Sample, Stream } from './sample';
import type { SampleChunk } from './sampleChunk';

/** The streams that a day's figures come from. */
export const dayStreams: readonly Stream[] = ['steps', 'stepCounter', 'hr'];

export const touchesDay = ({ firstDay, lastDay }: SampleChunk, day: LocalDay): boolean =>
  firstDay <= day && day <= lastDay;

/** Looks samples up by the day that the clock showed where each was taken. */
export function byLocalDay(samples: readonly Sample[]): (day: LocalDay) => Sample[] {
  const groups = groupBy(samples, (sample) => Math.floor(wallTimeOf(sample) / DAY_MS));
  return (day) => groups.get(midnightOf(day) / DAY_MS) ?? [];
}
