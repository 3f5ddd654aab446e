export type NotificationPorts = object;
