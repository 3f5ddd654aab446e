import { benchNotifier } from '@health/dev/notifications/benchNotifier';
import type { GoalEntry } from '@health/domain/goals/revisions';
import type { MetricId } from '@health/domain/metrics/catalogue';
import { dayRollup } from '@health/domain/metrics/rollup';
import { addDays, currentDay } from '@health/domain/time/localDay';
import { getGoalDetail } from '@health/mobile/src/data/goals/goalDetail';
import { getPersonOn } from '@health/mobile/src/data/goals/goalQueries';
import { replaceDayRollups } from '@health/mobile/src/data/rollups/rollupTable';
import { startGoals } from '@health/mobile/src/services/goals/startGoals';
import { startNotifications } from '@health/mobile/src/services/notifications/startNotifications';
import { startProfile } from '@health/mobile/src/services/profile/startProfile';
import { adultAnswers, openTestContext, testPorts } from './testPhone';

export const dailySteps: GoalEntry = { metric: 'steps', direction: 'atLeast', period: 'daily', target: 8000 };

/** An onboarded phone at 10:00 on Wednesday 10 June 2026, in London. */
export async function openGoalPhone() {
  const core = testPorts();
  const { clock } = core;
  const notifier = benchNotifier(clock);
  const context = await openTestContext({ ...core, notifier });
  const { store, derivations } = context;
  const profile = startProfile(context);
  await profile.create(adultAnswers);
  const notifications = startNotifications(context);
  const goals = startGoals(context, notifications);

  async function settle() {
    await derivations.settle();
    await goals.review();
    await notifications.refresh();
  }

  return {
    ...context,
    clock,
    notifier,
    profile,
    notifications,
    goals,
    settle,
    /** One figure a day from `first` on; `null` is a day with no data. */
    async record(metric: MetricId, first: string, values: readonly (number | null)[]) {
      const days = values.map((_, i) => addDays(first, i));
      const rollups = values.flatMap((value, i) =>
        value === null ? [] : dayRollup(metric, addDays(first, i), [value]),
      );
      await store.write((transaction) => replaceDayRollups(transaction, [metric], days, rollups));
      await settle();
    },
    async waitUntil(time: string) {
      clock.set(time);
      notifier.deliverDue();
      await settle();
    },
    async detail(goalId: string) {
      await settle();
      const today = currentDay(clock);
      const person = await getPersonOn(store, today);
      return person && getGoalDetail(store, person, goalId, today, 14);
    },
    async scheduled(kind: string) {
      await settle();
      return notifier.centre.scheduled
        .filter((notification) => notification.kind === kind)
        .map(({ at }) => new Date(at).toISOString().slice(0, 16));
    },
    shown: (kind: string) => notifier.centre.shown.filter((notification) => notification.kind === kind),
  };
}
