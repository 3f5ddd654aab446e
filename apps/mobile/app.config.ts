import type { ExpoConfig } from 'expo/config';
import { withEntitlementsPlist } from 'expo/config-plugins';

const BRAND_BLUE = '#0B5CAB';
const MARK = './assets/mark.png';
const appId = String(process.env.APP_ID ?? 'app.connectedhealthtracker');

if (
  process.env.NODE_ENV === 'production' &&
  !String(process.env.EXPO_PUBLIC_SERVER_URL).startsWith('https://')
) {
  throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL set to an https:// address.');
}

const config: ExpoConfig = {
  name: 'Connected Health Tracker',
  slug: 'connected-health-tracker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    infoPlist: {
      // The full name is cut short under a home-screen icon.
      CFBundleDisplayName: 'Health Tracker',
      // A development build loads its code from the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    // Health data must not be copied to a cloud backup unasked.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: MARK, monochromeImage: MARK, backgroundColor: BRAND_BLUE },
    // Expo's template asks for these, but files come and go through the system's picker and share sheet.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // Manifest mods run in reverse order, and this one must run last.
    './plugins/withSingleLocationPermissions',
    './plugins/withConnectedDeviceService',
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Bluetooth brings in the readings from your cuff, scale, thermometer and watch.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your location draws the route and measures the distance, only during an activity that you start.',
        // A route starts while the app is open, so "Always" is never needed.
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    ['expo-notifications', { icon: MARK, color: BRAND_BLUE }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      { image: MARK, imageWidth: 200, backgroundColor: BRAND_BLUE, dark: { backgroundColor: '#0C131C' } },
    ],
    'expo-background-task',
  ],
};

// Notifications are local, so the push entitlement that expo-notifications adds is taken out again.
export default withEntitlementsPlist(config, (plist) => {
  delete plist.modResults['aps-environment'];
  return plist;
});
