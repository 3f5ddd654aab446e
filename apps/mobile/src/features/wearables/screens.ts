import type { ScreensFor } from '../shell/navigation';
import { LiveHeartRateScreen } from './LiveHeartRateScreen';
import type { WearableRoutes } from './routes';

export const wearableScreens: ScreensFor<WearableRoutes> = {
  LiveHeartRate: { title: 'Live heart rate', component: LiveHeartRateScreen },
};
