import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ChartWindow } from '@health/domain/metrics/chartPeriod';

/** For what another feature adds under a metric's chart. It shows nothing for a metric that is not its concern. */
export interface MetricSectionProps {
  metric: MetricId;
  window: ChartWindow;
}
