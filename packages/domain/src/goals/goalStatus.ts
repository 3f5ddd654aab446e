import type { LocalDay } from '../time/localDay';
import { addsUp, aimsHigher, type Goal } from './goal';
import { goalMetrics } from './goalMetrics';
import { judgePeriod, type PeriodResult } from './judgePeriod';
import type { Amount, MeasuredDay } from './level';
import { type Pace, paceOn, projectedDay } from './pace';
import { periodOf, recurs } from './periods';
import { addToTally, type Tally } from './tally';

export interface GoalStatus extends Omit<Tally, 'until'> {
  goal: Goal;
  state: 'active' | 'achieved' | 'missed';
  current: PeriodResult;
  /** From 0 to 1: progress, or the share of a budget that is spent. A ceiling on a level has neither. */
  fraction?: number;
  measuredToday: boolean;
  pace?: Pace;
  projectedDay?: LocalDay;
}

/** A full bar would say that the goal is reached. */
const NEARLY = 0.99;

function shareOfTheWay(goal: Goal, start?: number, value?: number, target?: number): number {
  if (start === undefined || value === undefined || target === undefined) return 1;
  const sign = aimsHigher(goal) ? 1 : -1;
  if (sign * (value - target) >= 0) return 1;
  return sign * (target - start) > 0 ? (value - start) / (target - start) : 0;
}

function fractionOf(goal: Goal, amount: Amount | undefined): number | undefined {
  if (goal.direction === 'atMost' && !addsUp(goal)) return undefined;
  if (!amount) return 0;
  if (goal.direction !== 'reach') return Math.min(1, amount.value / goal.target);
  const own = shareOfTheWay(goal, goal.startValue ?? 0, amount.value, goal.target);
  const partner = shareOfTheWay(goal, goal.partnerStartValue, amount.partnerValue, goal.partnerTarget);
  return Math.max(0, Math.min(own, partner, NEARLY));
}

function stateOf(goal: Goal, tally: Tally, current: PeriodResult, today: LocalDay): GoalStatus['state'] {
  if (recurs(goal) ? current.outcome === 'met' : tally.lastAchieved) return 'achieved';
  return (goal.dueDate ?? today) < today ? 'missed' : 'active';
}

/** `ended` tallies every period that is over; `history` covers the current one and the days behind its level. */
export function goalStatusOf(
  goal: Goal,
  ended: Tally,
  history: readonly MeasuredDay[],
  today: LocalDay,
): GoalStatus {
  const current = judgePeriod(goal, periodOf(goal, today), history, today);
  const { until, ...tally } = current.range.until > today ? addToTally(goal, ended, current, today) : ended;
  const state = stateOf(goal, { until, ...tally }, current, today);
  const pace = goalMetrics[goal.metric].judgedOn === 'trend' ? paceOn(history, today) : undefined;
  const underWay = goal.direction === 'reach' && state === 'active';
  return {
    ...tally,
    goal,
    state,
    current,
    pace,
    fraction: goal.direction === 'reach' && state === 'achieved' ? 1 : fractionOf(goal, current.amount),
    measuredToday: history.some(({ day }) => day === today),
    projectedDay:
      underWay && pace && current.amount
        ? projectedDay(pace, goal.target - current.amount.value, today)
        : undefined,
  };
}

/** Whether there is still something to work towards, today or in a later period. */
export const isOngoing = ({ goal, state }: GoalStatus): boolean => recurs(goal) || state === 'active';
