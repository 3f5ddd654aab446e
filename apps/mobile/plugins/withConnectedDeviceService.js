const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const SERVICE = 'com.asterinet.react.bgactions.RNBackgroundActionsTask';

const permissions = [
  'android.permission.FOREGROUND_SERVICE',
  'android.permission.FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'android.permission.WAKE_LOCK',
];

/** Android 14 stops an app whose foreground service has no declared type, and the library declares none. */
module.exports = (config) =>
  withAndroidManifest(AndroidConfig.Permissions.withPermissions(config, permissions), (modded) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modded.modResults);
    application.service = [
      ...(application.service ?? []).filter((service) => service.$['android:name'] !== SERVICE),
      { $: { 'android:name': SERVICE, 'android:foregroundServiceType': 'connectedDevice' } },
    ];
    return modded;
  });
