import { u16Bytes } from '@health/bluetooth/codecs/byteReader';
import { encodeDateTime } from '@health/bluetooth/codecs/time';
import type { Channel } from '@health/bluetooth/packets/rawPacket';
import type { WallTime } from '@health/domain/time/moment';

export interface Packet {
  channel: Channel;
  bytes: Uint8Array;
}

/** One measurement. `encode` returns its packets for the device's timestamp. */
export interface SimulatedMeasurement {
  slot?: number;
  encode(timestamp: WallTime | undefined): Packet[];
}

const SFLOAT_NAN = 0x07ff;

const encodeU16 = (value: number): number[] => u16Bytes(Math.round(value));
const encodeSfloat = (value: number): number[] =>
  encodeU16(Number.isNaN(value) ? SFLOAT_NAN : Math.round(value) & 0x0fff);
const encodeTime = (timestamp: WallTime | undefined): number[] =>
  timestamp === undefined ? [] : [...encodeDateTime(timestamp)];
const encodeSlot = (slot: number | undefined): number[] => (slot === undefined ? [] : [slot]);
const packBits = (...bits: unknown[]): number =>
  bits.reduce<number>((packed, isSet, bit) => packed | (isSet ? 1 << bit : 0), 0);
const createPacket = (channel: Channel, ...fields: number[][]): Packet => ({
  channel,
  bytes: Uint8Array.from(fields.flat()),
});

export interface Pressure {
  /** NaN gives the record of a failed measurement. */
  systolic: number;
  diastolic: number;
  pulse?: number;
  slot?: number;
  bodyMovement?: boolean;
  cuffLoose?: boolean;
  irregularPulse?: boolean;
}

export function createPressureMeasurement(
  values: Pressure,
  layout: 'standard' | 'beurerBm85' = 'standard',
): SimulatedMeasurement {
  const { systolic, diastolic, pulse = 64, slot } = values;
  const pressures = [systolic, diastolic, (systolic + 2 * diastolic) / 3].flatMap(encodeSfloat);
  const status = encodeU16(packBits(values.bodyMovement, values.cuffLoose, values.irregularPulse));
  const tail =
    layout === 'standard'
      ? [encodeSfloat(pulse), encodeSlot(slot), status]
      : [encodeSfloat(pulse).reverse(), [slot ?? 0], status.reverse()];
  const getFlags = (hasTimestamp: boolean): number =>
    layout === 'standard' ? packBits(false, hasTimestamp, true, slot !== undefined, true) : 0x56;
  return {
    slot,
    encode: (timestamp) => [
      createPacket(
        'bloodPressure',
        [getFlags(timestamp !== undefined)],
        pressures,
        encodeTime(timestamp),
        ...tail,
      ),
    ],
  };
}

export interface WeightValues {
  weight: number;
  inPounds?: boolean;
  slot?: number;
  /** If set, adds a body composition packet in Beurer's layout. 0 gives Beurer's placeholder packet. */
  bodyFatPct?: number;
}

export function createWeightMeasurement({
  weight,
  inPounds,
  slot,
  bodyFatPct,
}: WeightValues): SimulatedMeasurement {
  const encodeMass = (value: number): number[] => encodeU16(value * (inPounds ? 100 : 200));
  const fatFreeShare = bodyFatPct ? 1 - bodyFatPct / 100 : 0;
  const composition = createPacket(
    'bodyComposition',
    encodeU16(0x0398 | packBits(inPounds)),
    encodeU16((bodyFatPct ?? 0) * 10),
    encodeU16(6800),
    encodeU16(fatFreeShare * 500),
    encodeMass(weight * fatFreeShare * 0.95),
    encodeMass(weight * fatFreeShare * 0.7),
    encodeU16(bodyFatPct ? 4500 : 0),
  );
  return {
    slot,
    encode: (timestamp) => [
      createPacket(
        'weight',
        [packBits(inPounds, timestamp !== undefined, slot !== undefined)],
        encodeMass(weight),
        encodeTime(timestamp),
        encodeSlot(slot),
      ),
      ...(bodyFatPct === undefined ? [] : [composition]),
    ],
  };
}

const EAR_DRUM = 9;
const HUNDREDTHS = 0xfe;

export const createTemperatureMeasurement = (tempC: number): SimulatedMeasurement => ({
  encode: (timestamp) => [
    createPacket(
      'temperature',
      [packBits(false, timestamp !== undefined, true)],
      encodeU16(tempC * 100),
      [0, HUNDREDTHS],
      encodeTime(timestamp),
      [EAR_DRUM],
    ),
  ],
});
