import type { LocalDay } from '@health/domain/time/localDay';
import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ComponentType, useLayoutEffect } from 'react';
import type { AccountRoutes } from '../account/routes';
import type { ActivityRoutes } from '../activities/routes';
import type { DeviceRoutes } from '../devices/routes';
import type { DoctorRoutes } from '../doctor/routes';
import type { FoodRoutes } from '../food/routes';
import type { GoalRoutes } from '../goals/routes';
import type { InsightRoutes } from '../insights/routes';
import type { MetricRoutes } from '../metrics/routes';
import type { NotificationRoutes } from '../notifications/routes';
import type { SettingsRoutes } from '../settings/routes';
import type { TransferRoutes } from '../transfer/routes';
import type { WearableRoutes } from '../wearables/routes';

export type TabRoutes = {
  Dashboard: undefined;
  Activities: undefined;
  Food: { day?: LocalDay } | undefined;
  Devices: undefined;
};

export type FeatureRoutes = AccountRoutes &
  ActivityRoutes &
  DeviceRoutes &
  DoctorRoutes &
  FoodRoutes &
  GoalRoutes &
  InsightRoutes &
  MetricRoutes &
  NotificationRoutes &
  SettingsRoutes &
  TransferRoutes &
  WearableRoutes;

export type Routes = FeatureRoutes & { Tabs: NavigatorScreenParams<TabRoutes> };

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

/** Metro inlines requires, so `getComponent` defers loading a screen's module until the screen opens. */
export type ScreensFor<Own> = {
  [Name in keyof Own & keyof Routes]: { title: string; getComponent: () => ComponentType<ScreenProps<Name>> };
};

export const useAppNavigation = (): NativeStackNavigationProp<Routes> => useNavigation();

/** For a screen whose title depends on what it shows. */
export function useTitle(title: string): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
