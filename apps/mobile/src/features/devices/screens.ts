import type { ScreensFor } from '../shell/navigation';
import { AddDeviceScreen } from './AddDeviceScreen';
import type { DeviceRoutes } from './routes';

export const deviceScreens: ScreensFor<DeviceRoutes> = {
  AddDevice: { title: 'Add device', component: AddDeviceScreen },
};
