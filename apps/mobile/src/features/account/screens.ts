import type { ScreensFor } from '../shell/navigation';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { PhonesScreen } from './PhonesScreen';
import type { AccountRoutes } from './routes';
import { SyncStatusScreen } from './SyncStatusScreen';

export const accountScreens: ScreensFor<AccountRoutes> = {
  SyncStatus: { title: 'Sync', getComponent: () => SyncStatusScreen },
  Phones: { title: 'Signed-in phones', getComponent: () => PhonesScreen },
  ChangePassword: { title: 'Change password', getComponent: () => ChangePasswordScreen },
  DeleteAccount: { title: 'Delete account', getComponent: () => DeleteAccountScreen },
};
