import { mean } from '../lists';
import { MINUTE_MS } from '../time/durations';
import { type LocalDay, midnightOf } from '../time/localDay';
import { type Moment, wallTimeOf } from '../time/moment';
import type { Sleep } from './sleepOfDay';

/** Local times are minutes after the midnight that begins `date`, so a bedtime before midnight is negative. */
export interface NightSchedule {
  date: LocalDay;
  bedtimeMin: number;
  wakeTimeMin: number;
}

export interface TimeDistribution {
  meanMin: number;
  /** Mean absolute deviation from `meanMin`. */
  deviationMin: number;
}

export interface SleepRegularity {
  schedules: NightSchedule[];
  bedtime: TimeDistribution;
  wakeTime: TimeDistribution;
}

const MIN_NIGHT_COUNT = 3;

function computeDistribution(timesMin: readonly number[]): TimeDistribution {
  const meanMin = mean(timesMin);
  return {
    meanMin: Math.round(meanMin),
    deviationMin: Math.round(mean(timesMin.map((timeMin) => Math.abs(timeMin - meanMin)))),
  };
}

/** Returns undefined when fewer than MIN_NIGHT_COUNT of `nights` have a bedtime and a wake time. */
export function computeSleepRegularity(
  nights: readonly Pick<Sleep, 'date' | 'bedtime' | 'waking'>[],
): SleepRegularity | undefined {
  const schedules = nights.flatMap(({ date, bedtime, waking }) => {
    const toMinutes = (moment: Moment): number => (wallTimeOf(moment) - midnightOf(date)) / MINUTE_MS;
    return bedtime && waking ? { date, bedtimeMin: toMinutes(bedtime), wakeTimeMin: toMinutes(waking) } : [];
  });
  if (schedules.length < MIN_NIGHT_COUNT) return undefined;
  return {
    schedules,
    bedtime: computeDistribution(schedules.map(({ bedtimeMin }) => bedtimeMin)),
    wakeTime: computeDistribution(schedules.map(({ wakeTimeMin }) => wakeTimeMin)),
  };
}
