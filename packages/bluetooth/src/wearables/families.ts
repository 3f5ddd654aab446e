import type { Advert } from '../gatt/radio';
import { attributes } from '../gatt/uuids';
import type { WearableKind } from './wearableSource';

/** Names come first, because the watch and the band may also advertise the Heart Rate service. */
export function familyOf({ name = '', services }: Advert): WearableKind['type'] | undefined {
  if (name.startsWith('Bangle.js')) return 'watch';
  if (name.startsWith('InfiniTime')) return 'band';
  return services.includes(attributes.heartRate.service) ? 'heartRateStrap' : undefined;
}
