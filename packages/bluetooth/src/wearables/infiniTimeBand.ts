import { MINUTE_MS } from '@health/domain/time/durations';
import { currentMoment, wallTimeOf } from '@health/domain/time/moment';
import type { Sample } from '@health/domain/wearables/sample';
import { decodeWith } from '../codecs/byteReader';
import { encodeCurrentTime } from '../codecs/time';
import { optional } from '../gatt/failure';
import type { Link } from '../gatt/radio';
import { type Attribute, attributes } from '../gatt/uuids';
import { readBatteryPct } from '../lifecycle/deviceInformation';
import { familyOf } from './families';
import { identifyIfOffers, rateIn } from './heartRateService';
import type { RateListener, SourceContext, WearableKind, WearableSource } from './wearableSource';

/** Steps since the band's midnight: InfiniTime's doc/MotionService.md. */
export const stepCount: Attribute = {
  service: '00030000-78fc-48fe-8e23-433b3a1942d0',
  characteristic: '00030001-78fc-48fe-8e23-433b3a1942d0',
};

function openInfiniTime(link: Link, { clock, advertisedName }: SourceContext): WearableSource {
  const unsavedRates: Sample[] = [];
  let onRate: RateListener | undefined;
  if (link.has(attributes.heartRate))
    link.subscribe(attributes.heartRate, (bytes) => {
      const value = rateIn(bytes);
      if (onRate) onRate(value);
      else if (value) unsavedRates.push({ ...currentMoment(clock), value });
    });

  return {
    identify: () => identifyIfOffers(link, stepCount, advertisedName),

    async sync({ save }) {
      // Before the clock: moving that across midnight would reset the count.
      const steps = decodeWith(await link.read(stepCount), (reader) => ({
        ...currentMoment(clock),
        value: reader.u32(),
      }));
      await save({ samples: { stepCounter: steps.ok ? [steps.value] : [], hr: unsavedRates.splice(0) } });
      await optional(link.write(attributes.currentTime, encodeCurrentTime(wallTimeOf(currentMoment(clock)))));
      return { batteryPct: await readBatteryPct(link) };
    },

    async startLive(listener) {
      onRate = listener;
      const current = await optional(link.read(attributes.heartRate));
      if (current) listener(rateIn(current));
      return () => Promise.resolve((onRate = undefined));
    },
  };
}

export const infiniTimeBand: WearableKind = {
  type: 'band',
  nameIn: (advert) => (familyOf(advert) === 'band' ? advert.name : undefined),
  pairingSteps: [
    'This works with a PineTime that runs InfiniTime. Wake it and keep it close.',
    'Disconnect it from other apps.',
  ],
  wakeAdvice: 'Bring the band close, and check that it is not connected to another phone or app.',
  staysConnected: true,
  // It keeps no history, so the phone learns when steps were taken only by asking often.
  restMs: MINUTE_MS,
  // It sends a rate only when that changes.
  rateLastsMs: Infinity,
  open: openInfiniTime,
};
