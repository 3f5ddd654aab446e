import { accountScreens } from '../features/account/screens';
import { activityScreens } from '../features/activities/screens';
import { deviceScreens } from '../features/devices/screens';
import { doctorScreens } from '../features/doctor/screens';
import { foodScreens } from '../features/food/screens';
import { goalScreens } from '../features/goals/screens';
import { insightScreens } from '../features/insights/screens';
import { metricScreens } from '../features/metrics/screens';
import { notificationScreens } from '../features/notifications/screens';
import { settingsScreens } from '../features/settings/screens';
import type { FeatureRoutes, ScreensFor } from '../features/shell/navigation';
import { transferScreens } from '../features/transfer/screens';
import { wearableScreens } from '../features/wearables/screens';

/** Every screen that opens over the tabs. */
export const screens: ScreensFor<FeatureRoutes> = {
  ...accountScreens,
  ...activityScreens,
  ...deviceScreens,
  ...doctorScreens,
  ...foodScreens,
  ...goalScreens,
  ...insightScreens,
  ...metricScreens,
  ...notificationScreens,
  ...settingsScreens,
  ...transferScreens,
  ...wearableScreens,
};
