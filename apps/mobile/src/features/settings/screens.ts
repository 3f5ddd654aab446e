import type { ScreensFor } from '../shell/navigation';
import { DisclaimerScreen } from './DisclaimerScreen';
import { ProfileScreen } from './ProfileScreen';
import type { SettingsRoutes } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { UnitsScreen } from './UnitsScreen';

export const settingsScreens: ScreensFor<SettingsRoutes> = {
  Settings: { title: 'Settings', component: SettingsScreen },
  Profile: { title: 'Profile', component: ProfileScreen },
  Units: { title: 'Units', component: UnitsScreen },
  Disclaimer: { title: 'Disclaimer', component: DisclaimerScreen },
};
