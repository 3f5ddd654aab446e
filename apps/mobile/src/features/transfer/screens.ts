import type { ScreensFor } from '../shell/navigation';
import { ImportScreen } from './ImportScreen';
import { RestoreScreen } from './RestoreScreen';
import type { TransferRoutes } from './routes';

export const transferScreens: ScreensFor<TransferRoutes> = {
  Import: { title: 'Import', getComponent: () => ImportScreen },
  Restore: { title: 'Restore a backup', getComponent: () => RestoreScreen },
};
