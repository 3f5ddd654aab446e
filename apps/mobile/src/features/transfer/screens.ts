import type { ScreensFor } from '../shell/navigation';
import type { TransferRoutes } from './routes';

export const transferScreens: ScreensFor<TransferRoutes> = {};
