import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { linkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Advert, Radio } from '@health/bluetooth/gatt/radio';
import { SECOND_MS } from '@health/domain/time/durations';
import { toByteArray } from 'base64-js';
import { reaction, when } from 'mobx';
import type { BleManager, Device } from 'react-native-ble-plx';
import { bleCodes, codeOf, reasonOf } from './bleErrors';
import { disconnect, openBleLink } from './bleLink';
import { type BleSystem, watchBleState } from './bleState';

/** Long enough to stay within Android's ration of scan starts. */
const SCAN_RETRY_MS = 15 * SECOND_MS;
const androidScanModes = { balanced: 1, lowLatency: 2 };

/** `name` is the phone's cached one, and loses the prefix by which some makers are recognised. */
const toAdvert = ({ id, localName, name, serviceUUIDs, manufacturerData }: Device): Advert => ({
  bleId: id,
  name: localName ?? name ?? undefined,
  services: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  manufacturerData: manufacturerData ? toByteArray(manufacturerData) : undefined,
});

/** The GATT port over react-native-ble-plx. */
export function bleRadio(manager: BleManager, system: BleSystem): Radio {
  const state = watchBleState(manager, system);

  const scan: Radio['scan'] = (services, onAdvert) => {
    const filtered = services.length > 0;
    const options = {
      allowDuplicates: true,
      scanMode: androidScanModes[filtered ? 'balanced' : 'lowLatency'],
    };
    let retry: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    function halt(): void {
      clearTimeout(retry);
      void Promise.allSettled([manager.stopDeviceScan()]);
    }
    function onError(error: unknown): void {
      if (stopped) return;
      halt();
      retry = setTimeout(start, SCAN_RETRY_MS);
      if (codeOf(error) === bleCodes.locationOff) state.noteLocationOff();
    }
    function start(): void {
      manager
        .startDeviceScan(filtered ? [...services] : null, options, (error, device) =>
          device ? onAdvert(toAdvert(device)) : onError(error),
        )
        .catch(onError);
    }
    start();
    return () => {
      if (!stopped) halt();
      stopped = true;
    };
  };

  const connect: Radio['connect'] = async (bleId, { timeoutMs, signal }) => {
    const ending = linkEnding();
    // Neither platform reports a disconnection when Bluetooth itself goes off.
    ending.onClose(
      when(
        () => state.get() !== 'ready',
        () => ending.end('radioOff'),
      ),
    );
    const cancel = (): void => ending.end('cancelled');
    if (signal.aborted) cancel();
    if (ending.reason) throw new BluetoothError(ending.reason);

    signal.addEventListener('abort', cancel);
    try {
      await new Promise((resolve, reject) => {
        ending.onClose((reason) => reject(new BluetoothError(reason)));
        // iOS may have restored the connection while it relaunched the app.
        manager
          .connectToDevice(bleId, timeoutMs === undefined ? {} : { timeout: timeoutMs })
          .then(resolve, (error: Error) =>
            codeOf(error) === bleCodes.alreadyConnected ? resolve(error) : reject(error),
          );
      });
      return await openBleLink(manager, bleId, ending);
    } catch (error) {
      const reason = ending.reason ?? reasonOf(error);
      ending.end(reason);
      await disconnect(manager, bleId);
      // Android's catch-all status 133 arrives as a disconnection.
      const unasked = reason === 'cancelled' && !signal.aborted;
      throw new BluetoothError(
        unasked || reason === 'disconnected' || reason === 'refused' ? 'unreachable' : reason,
      );
    } finally {
      signal.removeEventListener('abort', cancel);
    }
  };

  return {
    waitsBy: system.androidApiLevel === undefined ? 'connecting' : 'scanning',
    watchState: (listener) => reaction(state.get, (next) => listener(next), { fireImmediately: true }),
    requestPermission: state.requestPermission,
    openSettings: system.openSettings,
    scan,
    connect,
  };
}
