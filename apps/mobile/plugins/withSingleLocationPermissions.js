const { withAndroidManifest } = require('expo/config-plugins');

/**
 * react-native-ble-plx declares the location permissions for Android 11 and earlier, and expo-location declares
 * them for all versions. Google Play rejects the pair. Mods run last listed first, so this must be listed first.
 */
module.exports = (config) =>
  withAndroidManifest(config, (modded) => {
    const { manifest } = modded.modResults;
    manifest['uses-permission-sdk-23'] = (manifest['uses-permission-sdk-23'] ?? []).filter(
      (permission) => !permission.$['android:name'].endsWith('_LOCATION'),
    );
    return modded;
  });
