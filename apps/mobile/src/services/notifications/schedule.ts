import { stableId } from '@health/domain/entities/stableId';
import type { NotificationKind, PlannedNotification } from '@health/domain/notifications/notification';
import type { Zone } from '@health/domain/time/clock';
import { momentOnDay } from '@health/domain/time/localDay';
import type { ScheduledNotification } from './ports';

/** The iOS limit on pending notifications per app. */
const MAX_SCHEDULED_COUNT = 64;

/** The id covers the words and the instant, so that a change to either replaces the notification. */
export function toScheduled(
  kind: NotificationKind,
  { when, ...message }: PlannedNotification,
  zone: Zone,
): ScheduledNotification {
  const time = 'at' in when ? when : { at: momentOnDay(when.day, when.minute, zone).at, localTime: when };
  return { ...message, ...time, kind, id: stableId(kind, time.at, JSON.stringify(message)) };
}

interface ScheduleChanges {
  obsoleteIds: string[];
  /** Every future notification that belongs in the schedule, soonest first. */
  upcoming: ScheduledNotification[];
  /** The subset of `upcoming` that is not in `scheduledIds`. */
  missing: ScheduledNotification[];
}

export function diffSchedule(
  planned: readonly ScheduledNotification[],
  scheduledIds: readonly string[],
  now: number,
): ScheduleChanges {
  // Android's inexact alarms can fire late, so an overdue notification is neither cancelled nor rescheduled.
  const retained = planned
    .filter(({ id, at }) => at > now || scheduledIds.includes(id))
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_SCHEDULED_COUNT);
  const retainedIds = new Set(retained.map(({ id }) => id));
  return {
    obsoleteIds: scheduledIds.filter((id) => !retainedIds.has(id)),
    upcoming: retained.filter(({ at }) => at > now),
    missing: retained.filter(({ id }) => !scheduledIds.includes(id)),
  };
}
