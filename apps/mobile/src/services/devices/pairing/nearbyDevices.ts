import type { Advert } from '@health/bluetooth/gatt/radio';
import type { DeviceDriver } from '@health/bluetooth/lifecycle/driver';
import { type DeviceType, deviceTypeLabels } from '@health/domain/devices/deviceType';
import { deviceText } from '../deviceRecords';

/** A busy street has hundreds of phones and earbuds. */
const MOST_UNKNOWN_DEVICES = 20;

export interface NearbyDevice {
  advert: Advert;
  name: string;
  hint?: string;
  /** `unknown` may still work: an advert need not name its services. */
  match: 'likely' | 'unsupported' | 'unknown';
}

/** The name and the services often come in separate packets. */
const joined = (earlier: Advert | undefined, advert: Advert): Advert => ({
  bleId: advert.bleId,
  name: advert.name ?? earlier?.name,
  services: advert.services.length > 0 ? advert.services : (earlier?.services ?? []),
  manufacturerData: advert.manufacturerData ?? earlier?.manufacturerData,
});

function describe(
  advert: Advert,
  type: DeviceType,
  drivers: readonly DeviceDriver[],
): NearbyDevice | undefined {
  const recognitions = drivers.flatMap((driver) => driver.recognise(advert) ?? []);
  const recognition = recognitions.find(({ types }) => types.includes(type));
  const name = deviceText(recognition?.name ?? advert.name ?? '');
  if (!recognition) return recognitions.length === 0 && name ? { advert, name, match: 'unknown' } : undefined;
  const match = recognition.unsupported ? 'unsupported' : 'likely';
  return { advert, name: name || deviceTypeLabels[type], hint: recognition.hint, match };
}

/** Keeps the order of discovery, so that no row moves under a finger. Gives `nearby` itself if nothing is new. */
export function withAdvert(
  nearby: readonly NearbyDevice[],
  advert: Advert,
  type: DeviceType,
  drivers: readonly DeviceDriver[],
): readonly NearbyDevice[] {
  const earlier = nearby.find((device) => device.advert.bleId === advert.bleId);
  const heard = describe(joined(earlier?.advert, advert), type, drivers);
  const essence = (device?: NearbyDevice): string =>
    String([device?.name, device?.hint, device?.match, device?.advert.services]);
  if (essence(heard) === essence(earlier)) return nearby;
  if (earlier) return nearby.flatMap((device) => (device === earlier ? (heard ?? []) : device));
  const crowded = nearby.filter(({ match }) => match === 'unknown').length >= MOST_UNKNOWN_DEVICES;
  return !heard || (crowded && heard.match === 'unknown') ? nearby : [...nearby, heard];
}
