import { notificationKinds, type NotificationTarget } from '@health/domain/notifications/notification';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import type {
  LocalNotification,
  NotificationPermission,
  Notifier,
  ScheduledNotification,
} from '../../services/notifications/ports';

const { CALENDAR, DATE } = Notifications.SchedulableTriggerInputTypes;

/**
 * From Android 13, `status` is "denied" before the first request, and `granted` reflects only the runtime
 * permission: it can be true while `status` reports that notifications are disabled.
 */
function toPermission({
  status,
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** On iOS a calendar trigger with no zone follows the phone's. Android only has instants. */
function triggerOf({ kind, at, localTime }: ScheduledNotification): Notifications.NotificationTriggerInput {
  if (Platform.OS !== 'ios' || !localTime) return { type: DATE, date: at, channelId: kind };
  const date = new Date(at);
  return {
    type: CALENDAR,
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
    hour: date.getHours(),
    minute: date.getMinutes(),
  };
}

/** Android shows nothing, not even its permission question, until a channel exists. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Promise.allSettled(
    Object.entries(notificationKinds).map(([kind, { label, description, sound }]) =>
      Notifications.setNotificationChannelAsync(kind, {
        name: label,
        description,
        importance: sound ? Notifications.AndroidImportance.DEFAULT : Notifications.AndroidImportance.LOW,
      }),
    ),
  );
}

export function expoNotifier(): Notifier {
  let channels: Promise<void> | undefined;

  async function post(
    { id, kind, title, body, opens }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
  ): Promise<void> {
    await (channels ??= createChannels());
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: notificationKinds[kind].sound, data: { opens } },
      trigger,
    });
  }

  // Without a handler, one that falls due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
    async requestPermission() {
      await (channels ??= createChannels());
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),
    show: (notification) => post(notification, { channelId: notification.kind }),
    schedule: (notification) => post(notification, triggerOf(notification)),
    listScheduledIds: async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
    async clear() {
      await Promise.all([
        Notifications.cancelAllScheduledNotificationsAsync(),
        Notifications.dismissAllNotificationsAsync(),
      ]);
    },
    onTap(listener) {
      function hear(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.opens as NotificationTarget | undefined;
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(hear);
      hear(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
