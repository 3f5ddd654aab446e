import type { ScreensFor } from '../shell/navigation';
import { DeviceDetailScreen } from './DeviceDetailScreen';
import { ReadingTimeScreen } from './inbox/ReadingTimeScreen';
import { ReviewInboxScreen } from './inbox/ReviewInboxScreen';
import { AddDeviceScreen } from './pairing/AddDeviceScreen';
import { PairDeviceScreen } from './pairing/PairDeviceScreen';
import { RenameDeviceScreen } from './RenameDeviceScreen';
import type { DeviceRoutes } from './routes';

export const deviceScreens: ScreensFor<DeviceRoutes> = {
  AddDevice: { title: 'Add device', component: AddDeviceScreen },
  PairDevice: { title: 'Pair device', component: PairDeviceScreen },
  DeviceDetail: { title: 'Device', component: DeviceDetailScreen },
  RenameDevice: { title: 'Rename device', component: RenameDeviceScreen },
  ReviewInbox: { title: 'Review readings', component: ReviewInboxScreen },
  ReadingTime: { title: 'Date and time', component: ReadingTimeScreen },
};
