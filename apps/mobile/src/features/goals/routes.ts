import type { GoalMetricId } from '@health/domain/goals/goalMetrics';

export type GoalRoutes = {
  Goals: undefined;
  GoalDetail: { goalId: string };
  /** Edits the goal named, or else sets a new one. Saving returns to the screen that opened it. */
  GoalForm: { metric: GoalMetricId; goalId?: string };
  Guidance: { goalId: string };
};
