import type { SettingsPage } from '@health/bluetooth/gatt/radio';
import { Linking, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import type { CorePorts } from '../../services/account/corePorts';
import type { DevicePorts } from '../../services/devices/ports';
import { createBackgroundWork } from './backgroundWork';
import { createBleRadio } from './bleRadio';

const androidIntents: Partial<Record<SettingsPage, string>> = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};

/** iOS lets an app open only its own page. */
function openSettings(page: SettingsPage): Promise<void> {
  const intent = Platform.OS === 'android' && androidIntents[page];
  return intent ? Linking.sendIntent(intent) : Linking.openSettings();
}

export function createDevicePorts({ inForeground, reportError }: CorePorts): DevicePorts {
  // With these options iOS relaunches the app for a pending connection. `restoreStateFunction` has no work to do:
  // the services connect to each paired device at start-up, which reuses a restored connection.
  const manager = new BleManager({
    restoreStateIdentifier: 'devices',
    restoreStateFunction: () => undefined,
  });
  return {
    backgroundWork: createBackgroundWork(reportError),
    radio: createBleRadio(manager, {
      inForeground,
      reportError,
      openSettings,
      androidApiLevel: Platform.OS === 'android' ? Platform.Version : undefined,
      isGranted: (permission) => PermissionsAndroid.check(permission),
      request: (permissions) => PermissionsAndroid.requestMultiple(permissions),
    }),
  };
}
