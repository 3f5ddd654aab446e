import type { ScreensFor } from '../shell/navigation';
import type { NotificationRoutes } from './routes';

export const notificationScreens: ScreensFor<NotificationRoutes> = {};
