import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ReactNode } from 'react';

export function CardGoal(_props: { metric: MetricId }): ReactNode {
  return null;
}
