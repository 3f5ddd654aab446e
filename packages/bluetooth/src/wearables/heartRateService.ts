import { isPossible } from '@health/domain/wearables/sample';
import { decodeHeartRate } from '../codecs/heartRate';
import { BluetoothError } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import type { Attribute } from '../gatt/uuids';
import { readIdentity } from '../lifecycle/deviceInformation';
import type { Identity } from '../lifecycle/driver';

/** Sensors send 0 while they search for a pulse. Their contact flag is not to be trusted. */
export function rateIn(bytes: Uint8Array): number | undefined {
  const decoded = decodeHeartRate(bytes);
  return decoded.ok && isPossible('hr', decoded.value.bpm) ? decoded.value.bpm : undefined;
}

/** An advert can promise what the device then lacks. */
export const identifyIfOffers = (
  link: Link,
  needed: Attribute,
  advertisedName: string | undefined,
): Promise<Identity> =>
  link.has(needed) ? readIdentity(link, advertisedName) : Promise.reject(new BluetoothError('unsupported'));
