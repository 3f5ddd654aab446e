import type {
  LocalTime,
  Message,
  NotificationKind,
  NotificationTarget,
} from '@health/domain/notifications/notification';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification extends Message {
  id: string;
  kind: NotificationKind;
}

export interface ScheduledNotification extends LocalNotification {
  at: number;
  /** What `at` stands for, where it should move with the phone's time zone. */
  localTime?: LocalTime;
}

export interface Notifier {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  show(notification: LocalNotification): Promise<void>;
  /** Delivered at `at`, whether or not the app is running. Replaces a scheduled notification with the same `id`. */
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels all that are scheduled and takes away all that are showing. */
  clear(): Promise<void>;
  /** Hears each tap once, including the one that started the app. Returns the way to stop. */
  onTap(listener: (target: NotificationTarget) => void): () => void;
}

export interface NotificationPorts {
  notifier: Notifier;
}
