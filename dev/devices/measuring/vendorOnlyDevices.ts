import { attributeAt, attributes } from '@health/bluetooth/gatt/uuids';
import { batteryLevel } from '../radio/deviceInformation';
import type { SimulatedPeripheral } from '../radio/peripheral';

/** Has the standard characteristic with a non-standard resolution, which would decode as a tenth of the weight. */
export const renphoScale: SimulatedPeripheral = {
  bleId: 'simulated:renpho',
  advert: () => ({ name: 'Renpho-Scale', services: [attributes.weight.service] }),
  accept: () => [{ attribute: attributes.weight }],
};

/** Advertises the Blood Pressure service but does not implement it. */
export const vendorOnlyCuff: SimulatedPeripheral = {
  bleId: 'simulated:vendor-cuff',
  advert: () => ({ name: 'HEM-7361T', services: [attributes.bloodPressure.service] }),
  accept: () => [batteryLevel(70), { attribute: attributeAt(0xfe4a, 1) }],
};
