import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ChartWindow } from '@health/domain/metrics/chartPeriod';
import type { LocalDay } from '@health/domain/time/localDay';
import type { Reader } from '../store/store';

/** What goals draw over a metric's chart, in its stored unit. */
export interface GoalOverlay {
  levels: { value: number; label: string }[];
  trend?: { day: LocalDay; value: number }[];
}

export const getGoalOverlay = (
  _reader: Reader,
  _metric: MetricId,
  _window: ChartWindow,
  _today: LocalDay,
): Promise<GoalOverlay> => Promise.resolve({ levels: [] });
