import type { Goal } from '../goals/goal';
import type { GoalMetricId } from '../goals/goalMetrics';
import type { Baseline } from '../goals/suggestion';

/** What a step's advice is fitted to. */
export interface Facts extends Baseline {
  goal: Goal;
}

export interface PlanStep {
  title: string;
  advice: string | ((facts: Facts) => string);
  caution: string;
  source: string;
  /** In a plan that is otherwise for everyone. */
  dietActivity?: true;
}

/** Records refer to a step by its plan's name and its place, so add new steps at the end. */
export interface Plan {
  name: string;
  /** The metrics whose recent levels the advice quotes. */
  uses: readonly GoalMetricId[];
  steps: readonly PlanStep[];
}
