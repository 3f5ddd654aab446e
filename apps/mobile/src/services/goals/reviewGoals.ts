import { createAchievedMessage, nudgesFor, remindersFor } from '@health/domain/notifications/goalMessages';
import { addDays, currentDay } from '@health/domain/time/localDay';
import { Q } from '@nozbe/watermelondb';
import { getPersonOn, getStatus, listGoals } from '../../data/goals/goalQueries';
import { updateCheckpoint } from '../../data/goals/tallies';
import { listOpenPlans } from '../../data/guidance/guidanceQueries';
import { lastAnnounced } from '../../data/notifications/notificationValues';
import type { Reader } from '../../data/store/store';
import { staleDays } from '../../data/store/systemTables';
import { getPullFraction } from '../../data/sync/syncQueries';
import type { AccountContext } from '../account/context';
import { advanceGuidance } from '../guidance/startGuidance';
import type { NotificationPlan, NotificationsService } from '../notifications/startNotifications';

/** Half a day's meals could make a budget look met. The end of the wait starts another review. */
async function isDataArriving(watching: Reader, store: Reader): Promise<boolean> {
  if ((await watching.list(staleDays, Q.take(1))).length > 0) return true;
  // The sync state changes at every poll, so it is watched only during a long pull.
  return (await getPullFraction(store)) !== undefined && (await getPullFraction(watching)) !== undefined;
}

/** Acts on each goal that has been met since the last review. */
export async function reviewGoals(
  reader: Reader,
  { store, ports }: AccountContext,
  notifications: NotificationsService,
): Promise<void> {
  const today = currentDay(ports.clock);
  const person = await getPersonOn(reader, today);
  const active = person ? await listGoals(reader, person) : [];
  if (!person || active.length === 0 || (await isDataArriving(reader, store))) return;

  for (const goal of active) {
    await updateCheckpoint(store, goal, today);
    const status = await getStatus(reader, goal, today);
    const { since, day } = status.lastAchieved ?? {};
    if (!since || !day) continue;
    const isNews = await store.write(async (transaction) => {
      await advanceGuidance(transaction, person, status);
      const announced = lastAnnounced(goal.id);
      if (day < addDays(today, -1) || since <= (await announced.get(transaction))) return false;
      announced.set(transaction, since);
      return true;
    });
    if (isNews) await notifications.show('goal_achieved', createAchievedMessage(goal, day, today));
  }
}

export const planReminders: NotificationPlan = async (reader, today) => {
  const person = await getPersonOn(reader, today);
  const reminders = (person ? await listGoals(reader, person) : [])
    .filter(({ reminderMinute }) => reminderMinute !== undefined)
    .map(async (goal) => remindersFor(await getStatus(reader, goal, today), today));
  return (await Promise.all(reminders)).flat();
};

export const planNudges: NotificationPlan = async (reader, today) => {
  const person = await getPersonOn(reader, today);
  return person ? nudgesFor(await listOpenPlans(reader, person, today), today) : [];
};
