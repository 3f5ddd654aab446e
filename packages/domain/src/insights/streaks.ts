import { rangesOf } from '../metrics/judge';
import type { Person } from '../profile/person';
import type { Streak, StreakMetric } from './finding';
import type { DayValue, History } from './history';
import { sampleOf } from './sample';

const SHORTEST_DAYS = 3;
const LONGEST_DAYS = 56;

/** Streaks reward what the user did, never what a cuff or scale said. */
const earnedBy: Record<StreakMetric, 'recording' | 'reachingRange'> = {
  systolic: 'recording',
  weight: 'recording',
  steps: 'reachingRange',
  asleepMin: 'reachingRange',
  intakeKcal: 'recording',
};

const levelOf = (metric: StreakMetric, person: Person): number | undefined =>
  earnedBy[metric] === 'recording'
    ? 0
    : rangesOf(metric, person)?.bands.find(({ tone }) => tone === 'normal')?.from;

function runEndingYesterday(days: readonly DayValue[], level: number): DayValue[] {
  const reached = days.filter(({ value }) => value >= level);
  return reached.filter(({ ago }, i) => ago === reached.length - i);
}

export const findStreaks = (history: History, person: Person): Streak[] =>
  (Object.keys(earnedBy) as StreakMetric[]).flatMap((metric): Streak[] => {
    const level = levelOf(metric, person);
    if (level === undefined) return [];
    const run = runEndingYesterday(history[metric], level);
    if (run.length < SHORTEST_DAYS) return [];
    const subject = sampleOf(metric, run.slice(-LONGEST_DAYS), history.diastolic);
    return [{ kind: 'streak', metric, subject, level, longer: run.length > LONGEST_DAYS }];
  });
