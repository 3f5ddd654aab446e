import type { ScreensFor } from '../shell/navigation';
import type { AccountRoutes } from './routes';

export const accountScreens: ScreensFor<AccountRoutes> = {};
