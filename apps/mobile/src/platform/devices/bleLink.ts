import { BluetoothError, type FailureReason } from '@health/bluetooth/gatt/failure';
import type { LinkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Link } from '@health/bluetooth/gatt/radio';
import { type Attribute, keyOf } from '@health/bluetooth/gatt/uuids';
import { pause, within } from '@health/bluetooth/gatt/waiting';
import { SECOND_MS } from '@health/domain/time/durations';
import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic } from 'react-native-ble-plx';
import { getFailureReason } from './bleErrors';
import { BOND_RETRY_DELAYS_MS, createBleSubscriptions } from './bleSubscriptions';

/** iOS blocks an operation while its pairing dialog is open, which is up to 30 seconds. */
const OPERATION_TIMEOUT_MS = 40 * SECOND_MS;

/** Never rejects. Android leaks a failed connection until it is cancelled, and cancelling a closed one throws. */
export async function cancelConnection(manager: BleManager, bleId: string): Promise<void> {
  await Promise.allSettled([manager.cancelDeviceConnection(bleId)]);
}

async function discoverCharacteristics(manager: BleManager, bleId: string): Promise<Characteristic[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const services = await manager.servicesForDevice(bleId);
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

function writeCharacteristic(characteristic: Characteristic, bytes: Uint8Array): Promise<unknown> {
  return characteristic.isWritableWithoutResponse && !characteristic.isWritableWithResponse
    ? characteristic.writeWithoutResponse(fromByteArray(bytes))
    : characteristic.writeWithResponse(fromByteArray(bytes));
}

/** Discovers the services of the connected device `bleId` and wraps the connection as a `Link`. */
export async function openBleLink(manager: BleManager, bleId: string, ending: LinkEnding): Promise<Link> {
  const characteristics = new Map<string, Characteristic>();
  const subscriptions = createBleSubscriptions(ending);
  const disconnectListener = manager.onDeviceDisconnected(bleId, () => ending.end('disconnected'));
  let cancellation: Promise<void> | undefined;
  ending.onClose(() => {
    disconnectListener.remove();
    cancellation = cancelConnection(manager, bleId);
  });

  /** The library reports an operation interrupted by a disconnection as cancelled. */
  function getOperationFailure(error: unknown): FailureReason {
    const reason = getFailureReason(error);
    return ending.reason ?? (reason === 'cancelled' ? 'disconnected' : reason);
  }

  async function runOperation<Value>(
    attribute: Attribute,
    operation: (characteristic: Characteristic) => Promise<Value>,
  ): Promise<Value> {
    const characteristic = characteristics.get(keyOf(attribute));
    for (let attempt = 0; ; attempt++) {
      if (ending.reason || !characteristic) throw new BluetoothError(ending.reason ?? 'refused');
      try {
        return await within(link, OPERATION_TIMEOUT_MS, operation(characteristic));
      } catch (error) {
        const reason = getOperationFailure(error);
        const delayMs = BOND_RETRY_DELAYS_MS[attempt];
        if (reason !== 'notBonded' || delayMs === undefined) throw new BluetoothError(reason);
        await pause(delayMs);
        // Android disconnects when the user declines the pairing dialog.
        if (ending.reason === 'disconnected') throw new BluetoothError('notBonded');
      }
    }
  }

  const link: Link = {
    has: (attribute) => characteristics.has(keyOf(attribute)),
    async read(attribute) {
      const { value } = await runOperation(attribute, (characteristic) => characteristic.read());
      if (subscriptions.pendingRetries.size === 0) return toByteArray(value ?? '');
      // A completed read must prove that earlier subscriptions are active, so it is repeated after their retries.
      await Promise.all(subscriptions.pendingRetries);
      return link.read(attribute);
    },
    async write(attribute, bytes) {
      await runOperation(attribute, (characteristic) => writeCharacteristic(characteristic, bytes));
    },
    subscribe(attribute, onValue) {
      const characteristic = characteristics.get(keyOf(attribute));
      if (characteristic) return subscriptions.add(characteristic, onValue);
      ending.end('refused');
      return () => undefined;
    },
    onClose: ending.onClose,
    async close() {
      ending.end('disconnected');
      await cancellation;
    },
  };

  const discovered = await within(link, OPERATION_TIMEOUT_MS, discoverCharacteristics(manager, bleId));
  for (const characteristic of discovered) {
    const key = keyOf({ service: characteristic.serviceUUID, characteristic: characteristic.uuid });
    characteristics.set(key.toLowerCase(), characteristic);
  }
  return link;
}
