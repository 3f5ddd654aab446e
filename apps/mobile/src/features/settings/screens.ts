import type { ScreensFor } from '../shell/navigation';
import { DisclaimerScreen } from './DisclaimerScreen';
import { ProfileScreen } from './ProfileScreen';
import type { SettingsRoutes } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

export const settingsScreens: ScreensFor<SettingsRoutes> = {
  Settings: { title: 'Settings', getComponent: () => SettingsScreen },
  Profile: { title: 'Profile', getComponent: () => ProfileScreen },
  Units: { title: 'Units', getComponent: () => UnitsScreen },
  Disclaimer: { title: 'Disclaimer', getComponent: () => DisclaimerScreen },
};
