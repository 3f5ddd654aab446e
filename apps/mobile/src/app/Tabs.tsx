import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActivitiesScreen } from '../features/activities/ActivitiesScreen';
import { DashboardScreen } from '../features/dashboard/DashboardScreen';
import { DevicesScreen } from '../features/devices/DevicesScreen';
import { FoodScreen } from '../features/food/FoodScreen';
import { NotificationTaps } from '../features/notifications/NotificationTaps';
import type { TabRoutes } from '../features/shell/navigation';
import { fonts } from '../ui/fonts';
import { Icon, type IconName } from '../ui/Icon';
import { useTheme } from '../ui/theme';

const Tab = createBottomTabNavigator<TabRoutes>();
const TAB_BAR_HEIGHT = 60;

const tabs: { name: keyof TabRoutes; icon: IconName; getComponent: () => ComponentType }[] = [
  { name: 'Dashboard', icon: 'heart-pulse', getComponent: () => DashboardScreen },
  { name: 'Activities', icon: 'run', getComponent: () => ActivitiesScreen },
  { name: 'Food', icon: 'silverware-fork-knife', getComponent: () => FoodScreen },
  { name: 'Devices', icon: 'bluetooth-connect', getComponent: () => DevicesScreen },
];

export function Tabs(): ReactNode {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <>
      <NotificationTaps />
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarInactiveTintColor: colors.muted,
          tabBarLabelPosition: 'below-icon',
          tabBarLabelStyle: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 18 },
          tabBarAllowFontScaling: false,
          tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        }}
      >
        {tabs.map(({ name, icon, getComponent }) => (
          <Tab.Screen
            key={name}
            name={name}
            getComponent={getComponent}
            options={{
              tabBarIcon: ({ focused }) => (
                <Icon name={icon} size={26} color={focused ? 'accent' : 'muted'} />
              ),
            }}
          />
        ))}
      </Tab.Navigator>
    </>
  );
}
