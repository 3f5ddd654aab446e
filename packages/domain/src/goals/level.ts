import { mean } from '../lists';
import { daysEnding, isInRange, type LocalDay } from '../time/localDay';
import { type GoalMetricId, goalMetrics } from './goalMetrics';
import { latestTrend } from './weightTrend';

export interface Amount {
  value: number;
  /** The diastolic half of a blood pressure. */
  partnerValue?: number;
}

/** A day's figure, or the mean of its readings. */
export interface MeasuredDay extends Amount {
  day: LocalDay;
}

/** Where a metric stands once its daily swings are taken out. */
export interface Level extends Amount {
  /** The latest measured days, oldest first. */
  recent: MeasuredDay[];
}

/** Long enough for someone who measures once a week. */
export const RECENT_DAYS = 28;
const MOST_AVERAGED_DAYS = 7;

export function meanAmount(days: readonly MeasuredDay[]): Amount {
  const partners = days.flatMap(({ partnerValue }) => partnerValue ?? []);
  return {
    value: mean(days.map(({ value }) => value)),
    partnerValue: partners.length > 0 ? mean(partners) : undefined,
  };
}

export function recentDaysOn(history: readonly MeasuredDay[], last: LocalDay): MeasuredDay[] {
  const range = daysEnding(last, RECENT_DAYS);
  return history.filter(({ day }) => isInRange(day, range));
}

/** The trend, or the average of the last seven measured days. There is none after four weeks with no data. */
export function levelOn(
  metric: GoalMetricId,
  history: readonly MeasuredDay[],
  last: LocalDay,
): Level | undefined {
  const recent = recentDaysOn(history, last).slice(-MOST_AVERAGED_DAYS);
  if (recent.length === 0) return undefined;
  if (goalMetrics[metric].judgedOn !== 'trend') return { ...meanAmount(recent), recent };
  return { value: latestTrend(history.filter(({ day }) => day <= last)), recent };
}

/** Today's total is still growing, and would pull an average down each morning. */
export const wholeDaysOf = (
  metric: GoalMetricId,
  history: readonly MeasuredDay[],
  today: LocalDay,
): readonly MeasuredDay[] =>
  goalMetrics[metric].judgedOn === 'total' ? history.filter(({ day }) => day < today) : history;
