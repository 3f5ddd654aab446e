import { getISODay } from 'date-fns/getISODay';
import type { Goal } from '../goals/goal';
import { type GoalStatus, isOngoing } from '../goals/goalStatus';
import { type Guidance, snoozedUntil } from '../guidance/guidance';
import { titleOf } from '../metrics/catalogue';
import { readingKindOf } from '../readings/readingKind';
import { toCalendarDate } from '../time/calendar';
import { addDays, daysIn, type LocalDay } from '../time/localDay';
import type { Message, PlannedNotification } from './notification';

/** Each is scheduled singly, so that one day's can be dropped. They stop this long after the app last ran. */
const DAYS_AHEAD = 14;
const NUDGE_MINUTE = 10 * 60;
const TUESDAY_AND_FRIDAY = [2, 5];

const comingDays = (today: LocalDay): LocalDay[] =>
  daysIn({ from: today, until: addDays(today, DAYS_AHEAD) });

const nameOf = ({ metric }: Goal): string => `${titleOf(metric).toLowerCase()} goal`;

export function remindersFor(status: GoalStatus, today: LocalDay): PlannedNotification[] {
  const { goal, state, current, measuredToday } = status;
  const minute = goal.reminderMinute;
  if (minute === undefined || !isOngoing(status)) return [];
  const byHand = readingKindOf(goal.metric) !== undefined;
  const isDone = (day: LocalDay): boolean =>
    (state === 'achieved' && day < current.range.until) || (byHand && measuredToday && day === today);
  return comingDays(today)
    .filter((day) => !isDone(day) && day <= (goal.dueDate ?? day))
    .map((day) => ({
      title: `Your ${nameOf(goal)}`,
      body: byHand ? 'It is time for today’s reading.' : 'See how you are getting on.',
      opens: { screen: 'GoalDetail', goalId: goal.id },
      when: { day, minute },
    }));
}

/** At most one a day, however many plans are under way. */
export function nudgesFor(plans: readonly Guidance[], today: LocalDay): PlannedNotification[] {
  return comingDays(today).flatMap((day): PlannedNotification[] => {
    const waiting = plans.filter(({ current }) => current && !snoozedUntil(current, day));
    const woken = waiting.find(({ current }) => current?.record.snoozeUntil === day);
    const routine = waiting.find(
      ({ goal }) => goal.startDay < day && TUESDAY_AND_FRIDAY.includes(getISODay(toCalendarDate(day))),
    );
    const goal = (woken ?? routine)?.goal;
    if (!goal) return [];
    return [
      {
        title: woken ? 'Your snoozed step is back' : 'Your next step is waiting',
        body: `Open the plan for your ${nameOf(goal)}.`,
        opens: { screen: 'Guidance', goalId: goal.id },
        when: { day, minute: NUDGE_MINUTE },
      },
    ];
  });
}

/** `achievedDay` is today or yesterday: a limit is met only once its period has ended. */
export const createAchievedMessage = (goal: Goal, achievedDay: LocalDay, today: LocalDay): Message => ({
  title: 'Goal achieved',
  body: `You met your ${nameOf(goal)}${achievedDay < today ? ' yesterday' : ''}.`,
  opens: { screen: 'GoalDetail', goalId: goal.id },
});
