import type { ScreensFor } from '../shell/navigation';
import type { FoodRoutes } from './routes';

export const foodScreens: ScreensFor<FoodRoutes> = {};
