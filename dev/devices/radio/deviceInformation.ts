import { attributes } from '@health/bluetooth/gatt/uuids';
import type { Identity } from '@health/bluetooth/lifecycle/driver';
import type { SimulatedCharacteristic } from './peripheral';

const text = (value: string) => (): Uint8Array => new TextEncoder().encode(value);

export const deviceInformation = ({ model, serial, firmware }: Identity): SimulatedCharacteristic[] => [
  { attribute: attributes.modelNumber, read: text(model) },
  { attribute: attributes.serialNumber, read: text(serial) },
  { attribute: attributes.firmware, read: text(firmware) },
  { attribute: attributes.systemId, read: () => new Uint8Array(8) },
];

export const batteryLevel = (batteryPct: number): SimulatedCharacteristic => ({
  attribute: attributes.battery,
  read: () => Uint8Array.of(batteryPct),
});
