import type {
  Message,
  NotificationKind,
  PlannedNotification,
} from '@health/domain/notifications/notification';
import { currentDay, type LocalDay } from '@health/domain/time/localDay';
import { action, observable, reaction } from 'mobx';
import { mutedKinds } from '../../data/notifications/mutedKinds';
import { observe } from '../../data/store/observe';
import type { Reader } from '../../data/store/store';
import type { AccountContext } from '../account/context';
import type { PhoneState } from '../account/corePorts';
import type { NotificationPermission, NotificationPorts, ScheduledNotification } from './ports';
import { pruneSchedule, toScheduled } from './schedule';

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
  askPermission(): Promise<void>;
  setEnabled(kind: NotificationKind, enabled: boolean): Promise<void>;
}

/** The phone's failures are silent, because whatever a notification says is also in the app. */
const ignore = (): void => undefined;

export function startNotifications(context: AccountContext<NotificationPorts>): NotificationsService {
  const { store, today } = context;
  const { notifier, clock, inForeground, randomId, reportError } = context.ports;
  const plans = new Map<NotificationKind, NotificationPlan>();
  const permission = observable.box<NotificationPermission>();
  const setPermission = action((value: NotificationPermission) => permission.set(value));
  const state = { closed: false, asked: false, generation: 0 };
  let stopWatching = ignore;
  let queue = Promise.resolve();

  const inTurn = (work: () => Promise<void>): Promise<void> => (queue = queue.then(work).catch(ignore));

  async function listWanted(reader: Reader): Promise<ScheduledNotification[]> {
    const muted = await mutedKinds.get(store);
    const lists = [...plans]
      .filter(([kind]) => !muted.includes(kind))
      .map(async ([kind, plan]) =>
        (await plan(reader, currentDay(clock))).map((planned) => toScheduled(kind, planned, clock)),
      );
    return (await Promise.all(lists)).flat();
  }

  async function reconcile(reader: Reader, generation: number): Promise<void> {
    if (state.closed || generation !== state.generation) return;
    const wanted = await listWanted(reader).catch(reportError);
    if (!wanted) return;
    const missing = await pruneSchedule(notifier, wanted, clock.now());
    setPermission(await notifier.getPermission());
    if (permission.get() === 'granted')
      await Promise.allSettled(missing.map((due) => notifier.schedule(due)));
    // Not awaited: the question can stay on screen for as long as the user likes.
    else if (missing.length > 0 && !state.asked && inForeground.get()) void askPermission();
  }

  function refresh(): Promise<void> {
    if (state.closed) return queue;
    const generation = ++state.generation;
    stopWatching();
    stopWatching = observe(store, (reader) => inTurn(() => reconcile(reader, generation)), {
      next: ignore,
      error: reportError,
    });
    return queue;
  }

  async function askPermission(): Promise<void> {
    state.asked = true;
    if ((await notifier.getPermission().catch(ignore)) !== 'undetermined') return;
    await notifier.requestPermission().catch(ignore);
    await refresh();
  }

  context.onClose(() => {
    state.closed = true;
    stopWatching();
    return inTurn(() => notifier.clear());
  });
  context.onClose(
    reaction(
      () => [today.get(), inForeground.get()],
      () => void refresh(),
    ),
  );

  return {
    permission,
    refresh,
    askPermission,
    keepScheduled(kind, plan) {
      plans.set(kind, plan);
      void refresh();
    },
    show: (kind, message) =>
      inTurn(async () => {
        if (state.closed || (await mutedKinds.get(store)).includes(kind)) return;
        await notifier.show({ ...message, kind, id: randomId() });
      }),
    async setEnabled(kind, enabled) {
      await store.write(async (transaction) => {
        const others = (await mutedKinds.get(transaction)).filter((muted) => muted !== kind);
        mutedKinds.set(transaction, enabled ? others : [...others, kind]);
      });
      await refresh();
    },
  };
}
