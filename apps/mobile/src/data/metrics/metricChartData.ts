import type { MetricId } from '@health/domain/metrics/catalogue';
import type { LocalDay } from '@health/domain/time/localDay';
import { listChartMarkers } from '../doctor/markerQueries';
import { getGoalOverlay, type GoalOverlay } from '../goals/goalOverlay';
import type { Reader } from '../store/store';
import { getMetricPeriod, type MetricPeriod, type PeriodChoice } from './metricPeriod';

export interface MetricChartData extends MetricPeriod, GoalOverlay {
  markers: { day: LocalDay; label: string }[];
}

/** Loads the series and their overlays in one query, so that a change of period draws the chart once. */
export async function getMetricChartData(
  reader: Reader,
  metric: MetricId,
  choice: PeriodChoice,
  today: LocalDay,
): Promise<MetricChartData> {
  const period = await getMetricPeriod(reader, metric, choice, today);
  const [goalOverlay, markers] = await Promise.all([
    getGoalOverlay(reader, metric, period, today),
    listChartMarkers(reader, metric, period.range),
  ]);
  return { ...period, ...goalOverlay, markers };
}
