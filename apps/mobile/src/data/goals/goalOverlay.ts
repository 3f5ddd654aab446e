import { type Goal, goals, targetOn } from '@health/domain/goals/goal';
import { canHaveGoal, goalMetrics } from '@health/domain/goals/goalMetrics';
import { daysSharingTarget } from '@health/domain/goals/periods';
import { type DayValue, weightTrend } from '@health/domain/goals/weightTrend';
import type { MetricId } from '@health/domain/metrics/catalogue';
import type { ChartWindow } from '@health/domain/metrics/chartPeriod';
import { addDays, isInRange, type LocalDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../store/store';
import { getPersonOn } from './goalQueries';
import { listMeasuredDays } from './measuredDays';

/** What goals draw over a metric's chart, in its stored unit. */
export interface GoalOverlay {
  levels: { value: number; label: string }[];
  trend?: DayValue[];
}

/** A total for several days is drawn as one day's share, because the chart's bars are days. */
function levelsOf(goal: Goal, day: LocalDay): GoalOverlay['levels'] {
  const inForce = targetOn(goal, goal.state === 'active' && day < goal.startDay ? goal.startDay : day);
  const dayCount = daysSharingTarget(goal);
  return [inForce?.target ?? [], inForce?.partnerTarget ?? []]
    .flat()
    .map((target) => ({ value: target / dayCount, label: dayCount > 1 ? 'Goal, a day' : 'Goal' }));
}

export async function getGoalOverlay(
  reader: Reader,
  metric: MetricId,
  { period, grain, range }: ChartWindow,
  today: LocalDay,
): Promise<GoalOverlay> {
  const person = await getPersonOn(reader, today);
  if (!person || !canHaveGoal(metric, person)) return { levels: [] };
  const { judgedOn } = goalMetrics[metric];
  // One day of a total is charted by the hour, where a line for the whole day would flatten every bar.
  if (period === 'day' && judgedOn === 'total') return { levels: [] };

  const lastDay = range.until > today ? today : addDays(range.until, -1);
  const levels = (await reader.list(goals, Q.where('metric', metric))).flatMap((goal) =>
    levelsOf(goal, lastDay),
  );
  // Weekly and monthly means are smooth already.
  if (judgedOn !== 'trend' || grain !== 'day') return { levels };
  const trend = weightTrend(await listMeasuredDays(reader, metric, range));
  return { levels, trend: trend.filter(({ day }) => isInRange(day, range)) };
}
