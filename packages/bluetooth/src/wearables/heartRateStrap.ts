import { HOUR_MS, SECOND_MS } from '@health/domain/time/durations';
import { attributes } from '../gatt/uuids';
import { readBatteryPct } from '../lifecycle/deviceInformation';
import { familyOf } from './families';
import { identifyIfOffers, rateIn } from './heartRateService';
import type { WearableKind } from './wearableSource';

/** Any sensor with the standard Heart Rate service. It has no memory, so it records only while live. */
export const heartRateStrap: WearableKind = {
  type: 'heartRateStrap',
  nameIn: (advert) =>
    familyOf(advert) === 'heartRateStrap' ? (advert.name ?? 'Heart rate strap') : undefined,
  pairingSteps: [
    'Moisten the strap’s contacts and put it on. It wakes when it feels a pulse.',
    'Disconnect it from other apps and machines.',
  ],
  wakeAdvice: 'Put the strap on to wake it. It records during Live Heart Rate and during a session.',
  staysConnected: false,
  restMs: HOUR_MS,
  rateLastsMs: 10 * SECOND_MS,
  open: (link, { advertisedName }) => ({
    identify: () => identifyIfOffers(link, attributes.heartRate, advertisedName),
    sync: async () => ({ batteryPct: await readBatteryPct(link) }),
    startLive(onRate) {
      const stop = link.subscribe(attributes.heartRate, (bytes) => onRate(rateIn(bytes)));
      return Promise.resolve(() => Promise.resolve(stop()));
    },
  }),
};
