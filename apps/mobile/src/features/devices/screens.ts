import type { ScreensFor } from '../shell/navigation';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { ReadingTimeScreen } from './inbox/ReadingTimeScreen';
import { ReviewInboxScreen } from './inbox/ReviewInboxScreen';
import { AddDeviceScreen } from './pairing/AddDeviceScreen';
import { PairDeviceScreen } from './pairing/PairDeviceScreen';
import { RenameDeviceScreen } from './RenameDeviceScreen';
import type { DeviceRoutes } from './routes';

export const deviceScreens: ScreensFor<DeviceRoutes> = {
  AddDevice: { title: 'Add device', getComponent: () => AddDeviceScreen },
  PairDevice: { title: 'Pair device', getComponent: () => PairDeviceScreen },
  DeviceDetail: { title: 'Device', getComponent: () => DeviceDetailScreen },
  RenameDevice: { title: 'Rename device', getComponent: () => RenameDeviceScreen },
  ReviewInbox: { title: 'Review readings', getComponent: () => ReviewInboxScreen },
  ReadingTime: { title: 'Date and time', getComponent: () => ReadingTimeScreen },
};
