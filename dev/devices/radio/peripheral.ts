import { BluetoothError } from '@health/bluetooth/gatt/failure';
import type { Advert, Link } from '@health/bluetooth/gatt/radio';
import type { Attribute } from '@health/bluetooth/gatt/uuids';

/** A handler refuses an operation by throwing a `BluetoothError`. */
export interface SimulatedCharacteristic {
  attribute: Attribute;
  read?(): Uint8Array | Promise<Uint8Array>;
  write?(bytes: Uint8Array): void | Promise<void>;
  onSubscribe?(): void;
}

export function refuseOperation(): never {
  throw new BluetoothError('refused');
}

/** The device's end of a link. */
export interface PeripheralConnection extends Pick<Link, 'onClose'> {
  /** False where the phone is not subscribed, or has gone, so that the packet was not delivered. */
  send(attribute: Attribute, bytes: Uint8Array): boolean;
  hangUp(): void;
}

/** A device below the GATT port. It speaks only bytes, to one phone at a time. */
export interface SimulatedPeripheral {
  /** Must outlast a reload of the page, as the app stores it. */
  bleId: string;
  /** Nothing while it is asleep or out of range. */
  advert(): Omit<Advert, 'bleId'> | undefined;
  /** Called for each connection. Gives the characteristics that the phone then discovers. */
  accept(connection: PeripheralConnection): SimulatedCharacteristic[];
}
