import type { ScreensFor } from '../shell/navigation';
import type { InsightRoutes } from './routes';

export const insightScreens: ScreensFor<InsightRoutes> = {};
