import { LiveHeartRateScreen } from '../heart/LiveHeartRateScreen';
import { MaxHeartRateScreen } from '../heart/MaxHeartRateScreen';
import type { ScreensFor } from '../shell/navigation';
import type { WearableRoutes } from './routes';

export const wearableScreens: ScreensFor<WearableRoutes> = {
  LiveHeartRate: { title: 'Live heart rate', getComponent: () => LiveHeartRateScreen },
  MaxHeartRate: { title: 'Maximum heart rate', getComponent: () => MaxHeartRateScreen },
};
