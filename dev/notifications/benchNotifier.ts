import type { NotificationTarget } from '@health/domain/notifications/notification';
import type { Clock } from '@health/domain/time/clock';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '@health/mobile/src/services/notifications/ports';
import { action, type IObservableValue, observable } from 'mobx';

/** What the phone's system holds, and so outlasts the app. */
export interface NotificationCentre {
  permission: NotificationPermission;
  /** Soonest first. */
  scheduled: ScheduledNotification[];
  shown: LocalNotification[];
  /** The target of a tap that no listener has received yet. */
  pendingTap?: NotificationTarget;
}

export interface BenchNotifier extends Notifier {
  readonly centre: NotificationCentre;
  /** How the user answers the system's question. */
  allows: IObservableValue<boolean>;
  failing: IObservableValue<boolean>;
  setPermission(permission: NotificationPermission): void;
  /** Shows those whose time has come. */
  deliverDue(): void;
  tap(id: string): void;
  /** Stores the tap for the first listener of the next launch. */
  tapWhileClosed(id: string): void;
}

const untouched: NotificationCentre = { permission: 'undetermined', scheduled: [], shown: [] };

export function benchNotifier(clock: Clock, initial = untouched): BenchNotifier {
  const centre = observable({ ...initial }, undefined, { deep: false });
  const allows = observable.box(true);
  const failing = observable.box(false);
  const listeners = new Set<(target: NotificationTarget) => void>();
  const update = action((changes: Partial<NotificationCentre>) => void Object.assign(centre, changes));
  const answer = <Value>(work: () => Value): Promise<Value> =>
    failing.get() ? Promise.reject(new Error('Notifications are failing')) : Promise.resolve(work());
  const scheduledBesides = (id: string): ScheduledNotification[] =>
    centre.scheduled.filter((other) => other.id !== id);

  function show(notifications: LocalNotification[]): void {
    if (centre.permission === 'granted') update({ shown: [...centre.shown, ...notifications] });
  }

  function recordTap(id: string): void {
    const tapped = centre.shown.find((notification) => notification.id === id);
    update({
      shown: centre.shown.filter((notification) => notification !== tapped),
      pendingTap: tapped?.opens,
    });
  }

  function dispatchPendingTap(): void {
    const target = centre.pendingTap;
    if (!target || listeners.size === 0) return;
    update({ pendingTap: undefined });
    listeners.forEach((listener) => listener(target));
  }

  return {
    centre,
    allows,
    failing,
    getPermission: () => answer(() => centre.permission),
    requestPermission: () =>
      answer(() => {
        if (centre.permission === 'undetermined') update({ permission: allows.get() ? 'granted' : 'denied' });
        return centre.permission;
      }),
    // As if the user then switched them on there.
    openSettings: () => answer(() => update({ permission: 'granted' })),
    show: (notification) => answer(() => show([notification])),
    schedule: (notification) =>
      answer(() =>
        update({
          scheduled: [...scheduledBesides(notification.id), notification].sort((a, b) => a.at - b.at),
        }),
      ),
    listScheduledIds: () => answer(() => centre.scheduled.map(({ id }) => id)),
    cancel: (id) => answer(() => update({ scheduled: scheduledBesides(id) })),
    clear: () => answer(() => update({ scheduled: [], shown: [] })),
    onTap(listener) {
      listeners.add(listener);
      dispatchPendingTap();
      return () => listeners.delete(listener);
    },
    setPermission: (permission) => update({ permission }),
    deliverDue() {
      const due = centre.scheduled.filter(({ at }) => at <= clock.now());
      if (due.length === 0) return;
      update({ scheduled: centre.scheduled.slice(due.length) });
      show(due);
    },
    tap(id) {
      recordTap(id);
      dispatchPendingTap();
    },
    tapWhileClosed: recordTap,
  };
}
