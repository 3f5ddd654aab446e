import { stableId } from '@health/domain/entities/stableId';
import type { NotificationKind, PlannedNotification } from '@health/domain/notifications/notification';
import type { Zone } from '@health/domain/time/clock';
import { momentOnDay } from '@health/domain/time/localDay';
import type { Notifier, ScheduledNotification } from './ports';

/** iOS keeps no more than this for one app. */
const MOST_SCHEDULED = 64;

/** The id covers the words and the instant, so that a change to either replaces the notification. */
export function toScheduled(
  kind: NotificationKind,
  { when, ...message }: PlannedNotification,
  zone: Zone,
): ScheduledNotification {
  const time = 'at' in when ? when : { at: momentOnDay(when.day, when.minute, zone).at, localTime: when };
  return { ...message, ...time, kind, id: stableId(kind, time.at, JSON.stringify(message)) };
}

/** Cancels what is no longer wanted, and returns what the phone has yet to be given, soonest first. */
export async function pruneSchedule(
  notifier: Notifier,
  wanted: readonly ScheduledNotification[],
  now: number,
): Promise<ScheduledNotification[]> {
  const held = new Set(await notifier.listScheduledIds());
  // Android may deliver late, so one that is overdue stays. It is never scheduled again.
  const kept = wanted
    .filter(({ id, at }) => at > now || held.has(id))
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_SCHEDULED);
  const keptIds = new Set(kept.map(({ id }) => id));
  await Promise.allSettled([...held].filter((id) => !keptIds.has(id)).map((id) => notifier.cancel(id)));
  return kept.filter(({ id }) => !held.has(id));
}
