import type { ScreensFor } from '../shell/navigation';
import type { ActivityRoutes } from './routes';

export const activityScreens: ScreensFor<ActivityRoutes> = {};
