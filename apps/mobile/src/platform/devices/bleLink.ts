import { BluetoothError, type FailureReason } from '@health/bluetooth/gatt/failure';
import type { LinkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Link } from '@health/bluetooth/gatt/radio';
import { type Attribute, keyOf } from '@health/bluetooth/gatt/uuids';
import { pause, within } from '@health/bluetooth/gatt/waiting';
import { SECOND_MS } from '@health/domain/time/durations';
import { fromByteArray, toByteArray } from 'base64-js';
import type { BleManager, Characteristic, Subscription } from 'react-native-ble-plx';
import { BONDING_PAUSES_MS, reasonOf } from './bleErrors';

/** iOS holds an operation back for as long as its pairing request is open. */
const OPERATION_TIMEOUT_MS = 40 * SECOND_MS;

/** Android keeps a failed connection's slot until it is cancelled, and cancelling an ended one is an error. */
export const disconnect = async (manager: BleManager, bleId: string): Promise<void> =>
  void (await Promise.allSettled([manager.cancelDeviceConnection(bleId)]));

async function discover(manager: BleManager, bleId: string): Promise<Characteristic[]> {
  await manager.discoverAllServicesAndCharacteristicsForDevice(bleId);
  const services = await manager.servicesForDevice(bleId);
  return (await Promise.all(services.map((service) => service.characteristics()))).flat();
}

/** Makes a `Link` of a connection that the manager has just made. */
export async function openBleLink(manager: BleManager, bleId: string, ending: LinkEnding): Promise<Link> {
  const characteristics = new Map<string, Characteristic>();
  const hangUps = manager.onDeviceDisconnected(bleId, (error) =>
    ending.end(error && reasonOf(error) === 'staleBond' ? 'staleBond' : 'disconnected'),
  );
  let disconnected: Promise<void> | undefined;
  ending.onClose(() => {
    hangUps.remove();
    disconnected = disconnect(manager, bleId);
  });

  /** Operations that a hang-up cuts short are reported as cancelled. */
  const whyFailed = (error: unknown): FailureReason =>
    ending.reason ?? (reasonOf(error) === 'cancelled' ? 'disconnected' : reasonOf(error));

  async function operate<Value>(
    attribute: Attribute,
    operation: (on: Characteristic) => Promise<Value>,
  ): Promise<Value> {
    const characteristic = characteristics.get(keyOf(attribute));
    for (let attempt = 0; ; attempt++) {
      if (ending.reason || !characteristic) throw new BluetoothError(ending.reason ?? 'refused');
      try {
        return await within(link, OPERATION_TIMEOUT_MS, operation(characteristic));
      } catch (error) {
        const pauseMs = BONDING_PAUSES_MS[attempt];
        if (whyFailed(error) !== 'notBonded' || pauseMs === undefined)
          throw new BluetoothError(whyFailed(error));
        await pause(pauseMs);
        // Declining the request makes Android hang up.
        if (ending.reason === 'disconnected') throw new BluetoothError('notBonded');
      }
    }
  }

  const subscribe: Link['subscribe'] = (attribute, onValue) => {
    let subscription: Subscription | undefined;
    let stopped = false;
    function monitor(attempt: number): void {
      if (stopped || ending.reason) return;
      function onError(reason: FailureReason): void {
        const pauseMs = BONDING_PAUSES_MS[attempt];
        if (reason === 'notBonded' && pauseMs !== undefined) setTimeout(() => monitor(attempt + 1), pauseMs);
        else if (reason !== 'cancelled') ending.end(reason);
      }
      // Not removed when the link ends: Android can report the hang-up before the last value.
      subscription = characteristics.get(keyOf(attribute))?.monitor(
        (error, changed) =>
          error ? onError(reasonOf(error)) : stopped || onValue(toByteArray(changed?.value ?? '')),
        undefined,
        // Falls back to notifications. Where both are offered, only indications are acknowledged.
        'indication',
      );
    }
    monitor(0);
    return () => {
      stopped = true;
      subscription?.remove();
    };
  };

  const link: Link = {
    has: (attribute) => characteristics.has(keyOf(attribute)),
    read: async (attribute) => toByteArray((await operate(attribute, (on) => on.read())).value ?? ''),
    async write(attribute, bytes) {
      const value = fromByteArray(bytes);
      await operate(attribute, (on) =>
        on.isWritableWithoutResponse && !on.isWritableWithResponse
          ? on.writeWithoutResponse(value)
          : on.writeWithResponse(value),
      );
    },
    subscribe,
    onClose: ending.onClose,
    async close() {
      ending.end('disconnected');
      await disconnected;
    },
  };

  for (const found of await within(link, OPERATION_TIMEOUT_MS, discover(manager, bleId)))
    characteristics.set(
      keyOf({ service: found.serviceUUID, characteristic: found.uuid }).toLowerCase(),
      found,
    );
  return link;
}
