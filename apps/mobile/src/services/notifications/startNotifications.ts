import type {
  Message,
  NotificationKind,
  PlannedNotification,
} from '@health/domain/notifications/notification';
import { staleSyncNotices } from '@health/domain/notifications/staleSync';
import { currentDay, type LocalDay } from '@health/domain/time/localDay';
import { action, observable } from 'mobx';
import { listPairedDevices } from '../../data/devices/deviceQueries';
import { askedPermission, mutedKinds } from '../../data/notifications/notificationValues';
import type { Reader } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';
import type { NotificationPermission, NotificationPorts, ScheduledNotification } from './ports';
import { diffSchedule, toScheduled } from './schedule';
import { startStandingJob } from './standingJob';

/** Every notification of one kind that is still wanted. Those whose time has passed are not shown. */
export type NotificationPlan = (reader: Reader, today: LocalDay) => Promise<PlannedNotification[]>;

export interface NotificationsService {
  permission: PhoneState<NotificationPermission | undefined>;
  /** Runs the plan again when a table that it read changes, at midnight, and when the app opens or leaves. */
  keepScheduled(kind: NotificationKind, plan: NotificationPlan): void;
  /** Runs every plan now, and resolves once the phone's schedule matches. */
  refresh(): Promise<void>;
  show(kind: NotificationKind, message: Message): Promise<void>;
  /** Scheduling asks by itself. This is for a notification that may first be due with the app closed. */
  askPermissionOnce(): Promise<void>;
  /** At the user's wish: asks again, or opens the phone's settings where it will no longer ask. */
  allow(): Promise<void>;
  setEnabled(kind: NotificationKind, enabled: boolean): Promise<void>;
}

/** The phone's failures are silent, because whatever a notification says is also in the app. */
const ignore = (): undefined => undefined;

export function startNotifications(context: AccountContext<NotificationPorts>): NotificationsService {
  const { store } = context;
  const { notifier, clock, inForeground, randomId } = context.ports;
  const plans = new Map<NotificationKind, NotificationPlan>([
    ['sync_stale', async (reader) => staleSyncNotices(await listPairedDevices(reader))],
  ]);
  const permission = observable.box<NotificationPermission>();
  const setPermission = action((value: NotificationPermission) => permission.set(value));
  let hasScheduledSinceLaunch = false;

  async function listPlanned(reader: Reader): Promise<ScheduledNotification[]> {
    // Not through `reader`, which would then watch every local value.
    const muted = await mutedKinds.get(store);
    const lists = [...plans]
      .filter(([kind]) => !muted.includes(kind))
      .map(async ([kind, plan]) =>
        (await plan(reader, currentDay(clock))).map((planned) => toScheduled(kind, planned, clock)),
      );
    return (await Promise.all(lists)).flat();
  }

  async function updateSchedule(planned: readonly ScheduledNotification[]): Promise<void> {
    const scheduledIds = await notifier.listScheduledIds();
    const { obsoleteIds, upcoming, missing } = diffSchedule(planned, scheduledIds, clock.now());
    await Promise.allSettled(obsoleteIds.map((id) => notifier.cancel(id)));

    setPermission(await notifier.getPermission());
    if (permission.get() !== 'granted') {
      // Not awaited: the system dialog stays open until the user answers.
      if (missing.length > 0 && inForeground.get()) askOnce().catch(ignore);
      return;
    }
    // A force stop on Android cancels the alarms but leaves them in `scheduledIds`, so each launch sets them again.
    const unscheduled = hasScheduledSinceLaunch ? missing : upcoming;
    await Promise.allSettled(unscheduled.map((notification) => notifier.schedule(notification)));
    hasScheduledSinceLaunch = true;
  }

  async function askOnce(): Promise<void> {
    if ((await notifier.getPermission()) !== 'undetermined') return;
    const askedBefore = await store.write(async (transaction) => {
      const asked = await askedPermission.get(transaction);
      if (!asked) askedPermission.set(transaction, true);
      return asked;
    });
    if (!askedBefore) await notifier.requestPermission().then(refresh);
  }

  context.onClose(() => notifier.clear().catch(ignore));
  const refresh = startStandingJob(context, async (reader) =>
    updateSchedule(await listPlanned(reader)).catch(ignore),
  );

  return {
    permission,
    refresh,
    askPermissionOnce: () => askOnce().catch(ignore),
    allow: () =>
      (permission.get() === 'denied' ? notifier.openSettings() : notifier.requestPermission()).then(
        refresh,
        ignore,
      ),
    keepScheduled(kind, plan) {
      plans.set(kind, plan);
      void refresh();
    },
    async show(kind, message) {
      if ((await mutedKinds.get(store)).includes(kind)) return;
      await notifier.show({ ...message, kind, id: randomId() }).catch(ignore);
    },
    async setEnabled(kind, enabled) {
      await store.write(async (transaction) => {
        const others = (await mutedKinds.get(transaction)).filter((muted) => muted !== kind);
        mutedKinds.set(transaction, enabled ? others : [...others, kind]);
      });
      await refresh();
    },
  };
}
