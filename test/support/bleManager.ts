import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { linkEnding } from '@health/bluetooth/gatt/linkEnding';
import { keyOf } from '@health/bluetooth/gatt/uuids';
import { pause } from '@health/bluetooth/gatt/waiting';
import type { SimulatedPeripheral } from '@health/dev/devices/radio/peripheral';
import { createBleRadio } from '@health/mobile/src/platform/devices/bleRadio';
import { observable } from 'mobx';

type Platform = 'android' | 'ios';

const ADVERT_INTERVAL_MS = 100;
const OPERATION_LATENCY_MS = 5;

/** Copied from the library's BleError.js, independently of the adapter's table. */
export const BleErrorCode = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  DeviceDisconnected: 201,
  DeviceAlreadyConnected: 203,
  DeviceNotConnected: 205,
  CharacteristicWriteFailed: 401,
  CharacteristicReadFailed: 402,
  CharacteristicNotifyChangeFailed: 403,
  CharacteristicNotFound: 404,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};

const ATT_NOT_PERMITTED = 0x03;
const ATT_INSUFFICIENT_AUTHENTICATION = 0x05;

export const createBleError = (errorCode: number, codes = {}) =>
  Object.assign(new Error(`BleError ${errorCode}`), {
    errorCode,
    attErrorCode: null,
    iosErrorCode: null,
    androidErrorCode: null,
    ...codes,
  });

const encodeBase64 = (bytes: Uint8Array) => Buffer.from(bytes).toString('base64');

/** One GATT connection. Operations run in order, and values are base64. */
function openConnection(peripheral: SimulatedPeripheral, platform: Platform) {
  const ending = linkEnding();
  const monitors = new Map();
  let queue: Promise<unknown> = Promise.resolve();

  function enqueueOperation(errorCode: number, operation: () => unknown) {
    const result = queue.then(async () => {
      await pause(OPERATION_LATENCY_MS);
      if (ending.reason) throw createBleError(BleErrorCode.DeviceDisconnected);
      try {
        return await operation();
      } catch (error) {
        const lacksBond = error instanceof BluetoothError && error.reason === 'notBonded';
        // ErrorConverter.java discards the status of a failed subscription.
        if (platform === 'android' && errorCode === BleErrorCode.CharacteristicNotifyChangeFailed)
          throw createBleError(errorCode);
        throw createBleError(errorCode, {
          attErrorCode: lacksBond ? ATT_INSUFFICIENT_AUTHENTICATION : ATT_NOT_PERMITTED,
        });
      }
    });
    queue = Promise.allSettled([result]);
    return result;
  }

  const toCharacteristic = (entry) => ({
    serviceUUID: entry.attribute.service,
    uuid: entry.attribute.characteristic,
    isIndicatable: true,
    isWritableWithResponse: true,
    read: () =>
      enqueueOperation(BleErrorCode.CharacteristicReadFailed, async () => ({
        value: encodeBase64(await entry.read()),
      })),
    writeWithResponse: (value) =>
      enqueueOperation(BleErrorCode.CharacteristicWriteFailed, () =>
        entry.write(Uint8Array.from(Buffer.from(value, 'base64'))),
      ),
    // Returns at once. Failures, disconnection and removal all reach the listener as errors.
    monitor(listener) {
      const key = keyOf(entry.attribute);
      enqueueOperation(BleErrorCode.CharacteristicNotifyChangeFailed, () => {
        monitors.set(key, listener);
        entry.onSubscribe?.();
      }).catch((error) => {
        monitors.delete(key);
        listener(error, null);
      });
      return {
        remove: () => monitors.delete(key) && listener(createBleError(BleErrorCode.OperationCancelled), null),
      };
    },
    ...entry.overrides,
  });

  const entries = peripheral.accept({
    onClose: ending.onClose,
    hangUp: () => ending.end('disconnected'),
    send(attribute, bytes) {
      const listener = ending.reason ? undefined : monitors.get(keyOf(attribute));
      // BleModule.java emits values on another thread, so a disconnection event can precede the last value.
      if (listener) setTimeout(() => listener(null, { value: encodeBase64(bytes) }), 1);
      return listener !== undefined;
    },
  });
  ending.onClose(() =>
    setTimeout(
      () => monitors.forEach((listener) => listener(createBleError(BleErrorCode.DeviceDisconnected), null)),
      2,
    ),
  );
  return { ending, characteristics: entries.map(toCharacteristic) };
}

/** A stand-in for react-native-ble-plx 3.5.1's `BleManager`, modelled on its JavaScript and native source. */
function createBleManager(platform: Platform) {
  const peripherals = new Map<string, SimulatedPeripheral>();
  const connections = new Map<string, ReturnType<typeof openConnection>>();
  const pendingIds = new Set<string>();
  const stateListeners = [];
  let scanTimer;

  function emitAdverts(serviceUuids, listener) {
    if (manager.scanError) return listener(manager.scanError, null);
    for (const [id, peripheral] of peripherals) {
      const advert = connections.has(id) ? undefined : peripheral.advert();
      if (!advert || serviceUuids?.every((uuid) => !advert.services.includes(uuid))) continue;
      listener(null, {
        id,
        name: 'Cached name',
        localName: advert.name ?? null,
        serviceUUIDs: advert.services.length > 0 ? advert.services : null,
        manufacturerData: advert.manufacturerData ? encodeBase64(advert.manufacturerData) : null,
      });
    }
  }

  const manager = {
    peripherals,
    connections,
    pendingIds,
    scanError: undefined,
    /** Each connection attempt throws the next of these. */
    connectErrors: [],
    cancelCount: 0,
    emitState: (state) => stateListeners.forEach((listener) => listener(state)),

    onStateChange(listener) {
      stateListeners.push(listener);
      void Promise.resolve().then(() => listener('PoweredOn'));
    },
    async startDeviceScan(serviceUuids, _options, listener) {
      scanTimer = setInterval(() => emitAdverts(serviceUuids, listener), ADVERT_INTERVAL_MS);
    },
    stopDeviceScan: async () => clearInterval(scanTimer),

    async connectToDevice(id, { timeout = Infinity }) {
      if (manager.connectErrors.length > 0) throw manager.connectErrors.shift();
      // iOS resolves with an existing connection. On Android, BleManager.js closes it first.
      if (platform === 'ios' && connections.has(id)) return;
      connections.get(id)?.ending.end('disconnected');
      // On Android the timeout disposes of the connection, whose doFinally reports a cancellation first.
      const timeoutCode = BleErrorCode[platform === 'android' ? 'OperationCancelled' : 'OperationTimedOut'];
      pendingIds.add(id);
      for (let elapsedMs = 0; !peripherals.get(id).advert(); elapsedMs += ADVERT_INTERVAL_MS) {
        if (elapsedMs >= timeout) throw createBleError(timeoutCode);
        await pause(ADVERT_INTERVAL_MS);
        if (!pendingIds.has(id)) throw createBleError(BleErrorCode.OperationCancelled);
      }
      pendingIds.delete(id);
      const connection = openConnection(peripherals.get(id), platform);
      connections.set(id, connection);
      connection.ending.onClose(() => connections.delete(id));
    },
    async cancelDeviceConnection(id) {
      manager.cancelCount++;
      if (!pendingIds.delete(id) && !connections.has(id))
        throw createBleError(BleErrorCode.DeviceNotConnected);
      connections.get(id)?.ending.end('disconnected');
    },
    onDeviceDisconnected: (id, listener) => ({
      remove: connections.get(id).ending.onClose(() => listener(null, { id })),
    }),
    discoverAllServicesAndCharacteristicsForDevice: () => pause(OPERATION_LATENCY_MS),
    async servicesForDevice(id) {
      const { characteristics } = connections.get(id);
      return [{ characteristics: async () => characteristics }];
    },
  };
  return manager;
}

/** The production adapter over the stand-in manager. `add` registers a simulated peripheral. */
export function createTestBleRadio(platform: Platform, systemOverrides = {}) {
  const manager = createBleManager(platform);
  const system = {
    androidApiLevel: platform === 'android' ? 34 : undefined,
    inForeground: observable.box(true),
    isGranted: async () => true,
    ...systemOverrides,
  };
  return {
    ...createBleRadio(manager, system),
    manager,
    system,
    add: (peripheral: SimulatedPeripheral) => void manager.peripherals.set(peripheral.bleId, peripheral),
  };
}
