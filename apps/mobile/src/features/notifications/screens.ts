import type { ScreensFor } from '../shell/navigation';
import { NotificationsScreen } from './NotificationsScreen';
import type { NotificationRoutes } from './routes';

export const notificationScreens: ScreensFor<NotificationRoutes> = {
  Notifications: { title: 'Notifications', getComponent: () => NotificationsScreen },
};
