import { BluetoothError } from '@health/bluetooth/gatt/failure';
import { type LinkEnding } from '@health/bluetooth/gatt/linkEnding';
import type { Link } from '@health/bluetooth/gatt/radio';
import { type Attribute, keyOf } from '@health/bluetooth/gatt/uuids';
import { refuseOperation, type SimulatedCharacteristic, type SimulatedPeripheral } from './peripheral';

interface Subscription {
  key: string;
  active: boolean;
  onValue(bytes: Uint8Array): void;
}

export function simulatedLink(peripheral: SimulatedPeripheral, ending: LinkEnding): Link {
  const subscriptions = new Set<Subscription>();
  const offered = peripheral.accept({
    onClose: ending.onClose,
    hangUp: () => ending.end('disconnected'),
    send(attribute, bytes) {
      const listening = [...subscriptions].filter(({ key, active }) => active && key === keyOf(attribute));
      if (ending.reason) return false;
      for (const subscription of listening) subscription.onValue(bytes);
      return listening.length > 0;
    },
  });
  const characteristics = new Map(offered.map((entry) => [keyOf(entry.attribute), entry]));

  function failIfEnded(): void {
    if (ending.reason) throw new BluetoothError(ending.reason);
  }

  // As over the air, operations take effect later and in the order in which they were asked for.
  let queue: Promise<unknown> = Promise.resolve();
  function operate<Value>(
    attribute: Attribute,
    operation: (characteristic: SimulatedCharacteristic) => Value | Promise<Value>,
  ): Promise<Value> {
    const result = queue.then(async () => {
      failIfEnded();
      const value = await operation(characteristics.get(keyOf(attribute)) ?? refuseOperation());
      failIfEnded();
      return value;
    });
    queue = Promise.allSettled([result]);
    return result;
  }

  return {
    has: (attribute) => characteristics.has(keyOf(attribute)),
    read: (attribute) => operate(attribute, (entry) => (entry.read ? entry.read() : refuseOperation())),
    write: (attribute, bytes) =>
      operate(attribute, (entry) => (entry.write ? entry.write(bytes) : refuseOperation())),
    subscribe(attribute, onValue) {
      const subscription = { key: keyOf(attribute), active: false, onValue };
      subscriptions.add(subscription);
      operate(attribute, (entry) => {
        subscription.active = true;
        entry.onSubscribe?.();
      }).catch((error: unknown) => {
        if (!(error instanceof BluetoothError)) throw error;
        ending.end(error.reason);
      });
      return () => subscriptions.delete(subscription);
    },
    onClose: ending.onClose,
    close: () => Promise.resolve(ending.end('disconnected')),
  };
}
