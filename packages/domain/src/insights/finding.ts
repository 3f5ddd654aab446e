import type { MetricValues } from '../metrics/judge';
import type { DayValue } from './history';
import type { InsightMetric } from './insightInputs';
import type { LinkPair } from './linkPairs';

/** Some days of a metric, with their average as it is shown. Blood pressure has both halves in `mean`. */
export interface Sample {
  days: DayValue[];
  mean: MetricValues;
}

/** A best guess and its 95% interval. */
export interface Estimate {
  value: number;
  low: number;
  high: number;
}

export interface Average {
  kind: 'average';
  metric: InsightMetric;
  subject: Sample;
}

/** The last week against the four before it, weekends against weekdays, or mornings against evenings. */
export interface Comparison {
  kind: 'change' | 'weekend' | 'timeOfDay';
  metric: InsightMetric;
  subject: Sample;
  reference: Sample;
  /** The subject's average less the reference's. */
  difference: number;
  /** The difference is too small to matter. */
  alike: boolean;
}

export type StreakMetric = 'systolic' | 'weight' | 'steps' | 'asleepMin' | 'intakeKcal';

export interface Streak {
  kind: 'streak';
  metric: StreakMetric;
  /** The run, which ends yesterday. */
  subject: Sample;
  /** What each day had to reach. At zero, it only had to be recorded. */
  level: number;
  /** The run began before the days that were looked at. */
  longer: boolean;
}

export interface Link extends LinkPair {
  kind: 'link';
  /** A round amount, close to the gap between the habit's higher and lower halves. */
  habitStep: number;
  /** What that much more of the habit goes with. */
  effect: Estimate;
  /** One for each day or week, with drift and weekday taken out. */
  points: { habit: number; outcome: number }[];
  dayCount: number;
  pairsTried: number;
}

export interface Burn {
  kind: 'burn';
  metric: 'totalKcal';
  kcalPerDay: Estimate;
  intake: Sample;
  weighIns: DayValue[];
  /** The ends of the straight line through the weigh-ins. */
  trend: DayValue[];
  kgPerWeek: number;
}

/** Something true of the user's recent days, with its evidence. */
export type Finding = Average | Comparison | Streak | Link | Burn;
