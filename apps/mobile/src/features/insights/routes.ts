import type { Finding } from '@health/domain/insights/finding';

export type InsightRoutes = {
  Insights: undefined;
  Insight: { finding: Finding };
};
