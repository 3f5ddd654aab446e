import type { ExpoConfig } from 'expo/config';

const BRAND_BLUE = '#0B5CAB';
const MARK = './assets/mark.png';
const appId = String(process.env.APP_ID ?? 'app.connectedhealthtracker');

const config: ExpoConfig = {
  name: 'Connected Health Tracker',
  slug: 'connected-health-tracker',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: appId,
    // The full name is cut short under a home-screen icon.
    infoPlist: { CFBundleDisplayName: 'Health Tracker' },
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
        locationAlwaysAndWhenInUsePermission:
          'Your location keeps the route going while the screen is off, only during an activity that you start.',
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

export default config;
