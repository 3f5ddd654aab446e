import { isWithinBounds, type SentReading } from '@health/domain/devices/deviceReading';
import { roundTo } from '@health/domain/metrics/rounding';
import { type CuffFlag, cuffFlagLabels, type MeasurementType } from '@health/domain/readings/measurement';
import type { MeasuredValues } from '@health/domain/readings/reading';
import type { BloodPressure } from '../codecs/bloodPressure';
import type { BodyComposition } from '../codecs/bodyComposition';
import type { Temperature } from '../codecs/temperature';
import type { Weight } from '../codecs/weight';

export type Measured = Pick<SentReading, 'kind' | 'values' | 'flags' | 'slot' | 'deviceTime'>;

/** An absurd pulse or share of water is left out, so that it does not hold up a good pressure or weight. */
const believable = (values: MeasuredValues): MeasuredValues =>
  Object.fromEntries(
    Object.entries(values).filter(([type, value]) => isWithinBounds(type as MeasurementType, value)),
  );

export function fromBloodPressure(packet: BloodPressure): Measured {
  const flags = (Object.keys(cuffFlagLabels) as CuffFlag[]).filter((flag) => packet.status?.[flag]);
  return {
    kind: 'systolic',
    values: {
      systolic: roundTo(packet.systolicMmHg, 0),
      diastolic: roundTo(packet.diastolicMmHg, 0),
      ...believable({ pulse: packet.pulseBpm }),
    },
    flags: flags.length > 0 ? flags : undefined,
    slot: packet.userId,
    deviceTime: packet.deviceTime,
  };
}

export const fromTemperature = ({ tempC, deviceTime }: Temperature): Measured => ({
  kind: 'tempC',
  values: { tempC },
  deviceTime,
});

/** The scale's own BMI is not kept: it rests on whatever height the scale was told. */
export const fromWeight = ({ weightKg, userId, deviceTime }: Weight): Measured => ({
  kind: 'weight',
  values: { weight: weightKg },
  slot: userId,
  deviceTime,
});

/** The standard gives water as a mass and has no bone: that is the fat-free mass which is not soft. */
export function withComposition(weighed: Measured, parts: readonly BodyComposition[]): Measured {
  const field = (name: Exclude<keyof BodyComposition, 'multiPacket'>): number | undefined =>
    parts.find((part) => part[name] !== undefined)?.[name];
  const { weight = NaN } = weighed.values;
  const shareOf = (kg = NaN): number => roundTo((100 * kg) / weight, 1);
  const bodyFatPct = field('bodyFatPct') ?? NaN;
  const fatFreeKg = field('fatFreeMassKg') ?? weight * (1 - bodyFatPct / 100);
  const composition = believable({
    bodyFatPct,
    musclePct: field('musclePct') ?? shareOf(field('muscleMassKg')),
    waterPct: shareOf(field('bodyWaterKg')),
    boneKg: roundTo(fatFreeKg - (field('softLeanMassKg') ?? NaN), 2),
  });
  return {
    kind: 'weight',
    values: { weight, ...(composition.bodyFatPct === undefined ? {} : composition) },
    slot: weighed.slot ?? field('userId'),
    deviceTime: weighed.deviceTime ?? field('deviceTime'),
  };
}
