import type { MetricId } from '../metrics/catalogue';
import { dietActivityEnabled, sleepAdviceEnabled } from '../profile/eligibility';
import type { Person } from '../profile/person';

export const directions = ['atLeast', 'atMost', 'reach'] as const;

export type Direction = (typeof directions)[number];

interface GoalMetric {
  /** What a period is judged on: its days added up, their mean, or a level that also draws on earlier days. */
  judgedOn: 'total' | 'mean' | 'trend' | 'recentAverage';
  /** The usual one comes first. */
  directions: readonly [Direction, ...Direction[]];
  isFor: (person: Person) => boolean;
}

const dietOrActivity = { judgedOn: 'total', isFor: dietActivityEnabled } as const;
const movement = { ...dietOrActivity, directions: ['atLeast', 'reach'] } as const;
const sleep = { judgedOn: 'mean', directions: ['atLeast', 'reach'], isFor: sleepAdviceEnabled } as const;
// Anyone may chart these, but a goal to change one is a diet or activity goal.
const body = { ...dietOrActivity, judgedOn: 'trend' } as const;

const catalogue = {
  steps: movement,
  activeMin: movement,
  weight: { ...body, directions: ['reach', 'atMost', 'atLeast'] },
  systolic: { judgedOn: 'recentAverage', directions: ['atMost', 'reach'], isFor: () => true },
  asleepMin: sleep,
  intakeKcal: { ...dietOrActivity, directions: ['atMost', 'atLeast'] },
  sodiumMg: { ...dietOrActivity, directions: ['atMost'] },
  activeKcal: movement,
  totalKcal: movement,
  bodyFatPct: { ...body, directions: ['reach', 'atMost', 'atLeast'] },
  musclePct: { ...body, directions: ['reach', 'atLeast'] },
  restingHr: { ...dietOrActivity, judgedOn: 'mean', directions: ['reach', 'atMost'] },
  efficiencyPct: sleep,
} satisfies Partial<Record<MetricId, GoalMetric>>;

export type GoalMetricId = keyof typeof catalogue;

export const goalMetrics: Record<GoalMetricId, GoalMetric> = catalogue;

export const goalMetricIds = Object.keys(catalogue) as GoalMetricId[];

/** Also false for a metric that only a newer version of the app has goals for. */
export const canHaveGoal = (metric: MetricId, person: Person): metric is GoalMetricId =>
  metric in goalMetrics && goalMetrics[metric as GoalMetricId].isFor(person);
