import { sum } from '../lists';
import { metrics } from '../metrics/catalogue';
import { roundTo } from '../metrics/rounding';
import { addDays, type DayRange, daysBetween, isInRange, type LocalDay } from '../time/localDay';
import { addsUp, type Aim, aimsHigher, type Goal, type Target, targetOn } from './goal';
import { goalMetrics } from './goalMetrics';
import { type Amount, type Level, levelOn, meanAmount, type MeasuredDay, wholeDaysOf } from './level';

export type Outcome = 'met' | 'missed' | 'open' | 'tooLittleData' | 'paused';

export interface PeriodResult {
  range: DayRange;
  outcome: Outcome;
  target?: Target;
  amount?: Amount | Level;
}

const LEAST_MEASURED_DAYS = 3;
const LEAST_DAYS_ON_TARGET = 2;

/** Compares the values as shown, so that the verdict never contradicts the numbers beside it. */
export function isOnTarget(aim: Aim, amount: Amount): boolean {
  const shown = (value: number): number => roundTo(value, metrics[aim.metric].decimals);
  const meets = (value?: number, target?: number): boolean =>
    value === undefined ||
    target === undefined ||
    (aimsHigher(aim) ? shown(value) >= shown(target) : shown(value) <= shown(target));
  return meets(amount.value, aim.target) && meets(amount.partnerValue, aim.partnerTarget);
}

export const hasEnoughDays = (amount: Amount | Level): boolean =>
  !('recent' in amount) || amount.recent.length >= LEAST_MEASURED_DAYS;

/** One lucky or mistyped reading can drag a level across the target, so a second day must bear it out. */
const isBorneOut = (aim: Aim, amount: Amount | Level): boolean =>
  !('recent' in amount) || amount.recent.filter((day) => isOnTarget(aim, day)).length >= LEAST_DAYS_ON_TARGET;

function amountIn(
  goal: Goal,
  range: DayRange,
  history: readonly MeasuredDay[],
  today: LocalDay,
): Amount | Level | undefined {
  const { metric, direction } = goal;
  if (direction === 'reach') return levelOn(metric, wholeDaysOf(metric, history, today), range.from);
  const days = history.filter(({ day }) => isInRange(day, range));
  const last = days.at(-1);
  if (!last) return undefined;
  if (addsUp(goal)) return { value: sum(days.map(({ value }) => value)) };
  return goalMetrics[metric].judgedOn === 'mean' ? meanAmount(days) : levelOn(metric, history, last.day);
}

/** `history` must reach back far enough before the period to give its level. */
export function judgePeriod(
  goal: Goal,
  range: DayRange,
  history: readonly MeasuredDay[],
  today: LocalDay,
): PeriodResult {
  const ended = range.until <= today;
  const target = targetOn(goal, ended ? addDays(range.until, -1) : today);
  const amount = amountIn(goal, range, history, today);
  const result = (outcome: Outcome): PeriodResult => ({ range, outcome, target, amount });
  if (!target) return result('paused');
  if (!amount || !hasEnoughDays(amount)) return result(ended ? 'tooLittleData' : 'open');

  const aim = { ...goal, ...target };
  const met = isOnTarget(aim, amount) && isBorneOut(aim, amount);
  if (ended) return result(met ? 'met' : 'missed');
  // Until its period ends, a budget can still be overspent and an average can still fall.
  const settled = goal.direction !== 'atMost' && (addsUp(goal) || daysBetween(range.from, range.until) === 1);
  return result(met && settled ? 'met' : 'open');
}
