import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { type LinkEnding, linkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Advert, Radio } from '@health/bluetooth/gatt/radio';
import { SECOND_MS } from '@health/domain/time/durations';
import { toByteArray } from 'base64-js';
import { reaction, when } from 'mobx';
import type { BleManager, Device } from 'react-native-ble-plx';
import { bleErrorCodes, getErrorCode, getFailureReason } from './bleErrors';
import { cancelConnection, openBleLink } from './bleLink';
import { type BleSystem, watchBleState } from './bleState';

/** Keeps retries under Android's limit of five scan starts in 30 seconds. */
const SCAN_RETRY_DELAY_MS = 15 * SECOND_MS;
const androidScanModes = { balanced: 1, lowLatency: 2 };

/** `localName` comes first: `name` is cached by the system and can lack the prefix that identifies a model. */
const toAdvert = ({ id, localName, name, serviceUUIDs, manufacturerData }: Device): Advert => ({
  bleId: id,
  name: localName ?? name ?? undefined,
  services: (serviceUUIDs ?? []).map((uuid) => uuid.toLowerCase()),
  manufacturerData: manufacturerData ? toByteArray(manufacturerData) : undefined,
});

/** On iOS this resolves at once for a connection that state restoration has already opened. */
async function connectDevice(manager: BleManager, bleId: string, timeoutMs?: number): Promise<void> {
  try {
    await manager.connectToDevice(bleId, timeoutMs === undefined ? {} : { timeout: timeoutMs });
  } catch (error) {
    // On Android the library reports an expired `timeout` as a cancellation.
    if (getErrorCode(error) === bleErrorCodes.cancelled) throw new BluetoothError('timedOut');
    throw error;
  }
}

const rejectOnClose = (ending: LinkEnding): Promise<never> =>
  new Promise((_, reject) => ending.onClose((reason) => reject(new BluetoothError(reason))));

/** The GATT port over react-native-ble-plx. */
export function createBleRadio(manager: BleManager, system: BleSystem): Radio {
  const state = watchBleState(manager, system);

  const scan: Radio['scan'] = (services, onAdvert) => {
    const filtered = services.length > 0;
    const options = {
      allowDuplicates: true,
      scanMode: androidScanModes[filtered ? 'balanced' : 'lowLatency'],
    };
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let stopped = false;
    function stopScan(): void {
      clearTimeout(retryTimer);
      void Promise.allSettled([manager.stopDeviceScan()]);
    }
    function handleError(error: unknown): void {
      if (stopped) return;
      stopScan();
      retryTimer = setTimeout(startScan, SCAN_RETRY_DELAY_MS);
      if (getErrorCode(error) === bleErrorCodes.locationOff) state.setLocationOff();
    }
    function startScan(): void {
      manager
        .startDeviceScan(filtered ? [...services] : null, options, (error, device) =>
          device ? onAdvert(toAdvert(device)) : handleError(error),
        )
        .catch(handleError);
    }
    startScan();
    return () => {
      if (!stopped) stopScan();
      stopped = true;
    };
  };

  const connect: Radio['connect'] = async (bleId, { timeoutMs, signal }) => {
    const ending = linkEnding();
    // A disconnection event is not guaranteed when the adapter is switched off.
    ending.onClose(
      when(
        () => state.get() !== 'ready',
        () => ending.end('radioOff'),
      ),
    );
    const handleAbort = (): void => ending.end('cancelled');
    if (signal.aborted) handleAbort();
    if (ending.reason) throw new BluetoothError(ending.reason);

    signal.addEventListener('abort', handleAbort);
    try {
      await Promise.race([connectDevice(manager, bleId, timeoutMs), rejectOnClose(ending)]);
      return await openBleLink(manager, bleId, ending);
    } catch (error) {
      const reason = ending.reason ?? getFailureReason(error);
      ending.end(reason);
      await cancelConnection(manager, bleId);
      // Android reports status 133 as a disconnection, and an interrupted discovery as a cancellation.
      const retryable = ['disconnected', 'refused', 'cancelled'].includes(reason) && !signal.aborted;
      throw new BluetoothError(retryable ? 'unreachable' : reason);
    } finally {
      signal.removeEventListener('abort', handleAbort);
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
