import type { ScreensFor } from '../shell/navigation';
import { ImportScreen } from './ImportScreen';
import { RestoreScreen } from './RestoreScreen';
import type { TransferRoutes } from './routes';

export const transferScreens: ScreensFor<TransferRoutes> = {
  Import: { title: 'Import', component: ImportScreen },
  Restore: { title: 'Restore a backup', component: RestoreScreen },
};
