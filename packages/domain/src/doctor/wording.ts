import type { Formats } from '../format/formats';
import type { MetricValues } from '../metrics/judge';
import { MINUTE_MS } from '../time/durations';
import { partMinutes, type PartOfDay } from './partOfDay';
import { leastForResult, type WeekProgress } from './weekProgress';

export const partLabels = { morning: 'Mornings', evening: 'Evenings' } as const;

export const counted = (count: number, noun: string, formats: Formats): string =>
  `${formats.number(count)} ${noun}${count === 1 ? '' : 's'}`;

export const describeShortfall = (progress: WeekProgress, formats: Formats): string =>
  `A result needs readings on ${leastForResult.days} days, and ${leastForResult.readings} readings after day 1. ` +
  `This week has readings on ${counted(progress.daysMeasured, 'day', formats)}, and ${counted(progress.counted, 'reading', formats)} after day 1.`;

export function describeHours(part: PartOfDay, formats: Formats): string {
  const time = (minute: number): string => formats.wallTime(minute * MINUTE_MS, 'time');
  const { from, until } = partMinutes[part];
  return part === 'morning' ? `between ${time(from)} and ${time(until)}` : `from ${time(from)} on`;
}

/** Without its unit, for where a heading gives that. */
export const pressureText = (values: MetricValues, formats: Formats): string =>
  formats.figure('systolic', values)[0]?.number ?? '';
