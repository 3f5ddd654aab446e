import type { RadioState, SettingsPage } from '@health/bluetooth/gatt/radio';
import { action, observable, reaction } from 'mobx';
import type { BleManager, State } from 'react-native-ble-plx';
import type { CorePorts } from '../../services/account/corePorts';

/** The operating system functions that the radio needs and react-native-ble-plx does not provide. */
export interface BleSystem extends Pick<CorePorts, 'inForeground' | 'reportError'> {
  /** Undefined on iOS, which requests permission automatically and reports a denial as an adapter state. */
  androidApiLevel: number | undefined;
  isGranted(permission: AndroidPermission): Promise<boolean>;
  request(permissions: AndroidPermission[]): Promise<unknown>;
  openSettings(page: SettingsPage): Promise<void>;
}

type AndroidPermission =
  `android.permission.${'BLUETOOTH_SCAN' | 'BLUETOOTH_CONNECT' | 'ACCESS_FINE_LOCATION'}`;

interface StateInputs {
  power: RadioState;
  granted: boolean | undefined;
  asked: boolean;
  locationOff: boolean;
}

export interface BleState {
  /** A mobx observable. */
  get(): RadioState;
  requestPermission(): Promise<void>;
  /** The library reports disabled location services only as a scan error. */
  setLocationOff(): void;
}

const ANDROID_12 = 31;

function getRequiredPermissions(androidApiLevel: number | undefined): AndroidPermission[] {
  if (androidApiLevel === undefined) return [];
  return androidApiLevel >= ANDROID_12
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

const radioStateByPower: Record<`${State}`, RadioState> = {
  Unknown: 'starting',
  Resetting: 'starting',
  Unsupported: 'unsupported',
  Unauthorized: 'denied',
  PoweredOff: 'off',
  PoweredOn: 'ready',
};

export function watchBleState(manager: BleManager, system: BleSystem): BleState {
  const permissions = getRequiredPermissions(system.androidApiLevel);
  const inputs = observable<StateInputs>({
    power: 'starting',
    granted: undefined,
    asked: false,
    locationOff: false,
  });
  const updateInputs = action((changes: Partial<StateInputs>) => void Object.assign(inputs, changes));
  const checkPermissions = async (): Promise<boolean> =>
    (await Promise.all(permissions.map(system.isGranted))).every(Boolean);

  manager.onStateChange((power) => updateInputs({ power: radioStateByPower[power] }), true);
  // Permissions and location services may have changed while the app was in the background.
  reaction(
    () => system.inForeground.get(),
    () =>
      void checkPermissions().then(
        (granted) => updateInputs({ granted, locationOff: false }),
        system.reportError,
      ),
    { fireImmediately: true },
  );

  return {
    get() {
      const { power, granted, asked, locationOff } = inputs;
      if (granted === undefined) return 'starting';
      if (!granted && power !== 'unsupported') return asked ? 'denied' : 'unasked';
      return power === 'ready' && locationOff ? 'locationOff' : power;
    },
    async requestPermission() {
      if (permissions.length > 0) await system.request(permissions);
      updateInputs({ granted: await checkPermissions(), asked: true });
    },
    setLocationOff: () => updateInputs({ locationOff: true }),
  };
}
