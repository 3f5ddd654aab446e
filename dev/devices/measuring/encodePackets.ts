import { u16Bytes } from '@health/bluetooth/codecs/byteReader';
import { encodeDateTime } from '@health/bluetooth/codecs/time';
import type { Channel } from '@health/bluetooth/packets/rawPacket';
import type { WallTime } from '@health/domain/time/moment';

export interface Packet {
  channel: Channel;
  bytes: Uint8Array;
}

/** One use of a device. It becomes packets once the device has stamped it. */
export interface Use {
  slot?: number;
  encode(stamp: WallTime | undefined): Packet[];
}

const SFLOAT_NAN = 0x07ff;

const u16 = (value: number): number[] => u16Bytes(Math.round(value));
const sfloat = (value: number): number[] =>
  u16(Number.isNaN(value) ? SFLOAT_NAN : Math.round(value) & 0x0fff);
const timeBytes = (stamp: WallTime | undefined): number[] =>
  stamp === undefined ? [] : [...encodeDateTime(stamp)];
const slotBytes = (slot: number | undefined): number[] => (slot === undefined ? [] : [slot]);
const bits = (...set: unknown[]): number =>
  set.reduce<number>((all, on, bit) => all | (on ? 1 << bit : 0), 0);
const packet = (channel: Channel, ...fields: number[][]): Packet => ({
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

export function pressure(taken: Pressure, layout: 'standard' | 'beurerBm85' = 'standard'): Use {
  const { systolic, diastolic, pulse = 64, slot } = taken;
  const pressures = [systolic, diastolic, (systolic + 2 * diastolic) / 3].flatMap(sfloat);
  const status = u16(bits(taken.bodyMovement, taken.cuffLoose, taken.irregularPulse));
  const tail =
    layout === 'standard'
      ? [sfloat(pulse), slotBytes(slot), status]
      : [sfloat(pulse).reverse(), [slot ?? 0], status.reverse()];
  const flags = (stamped: boolean): number =>
    layout === 'standard' ? bits(false, stamped, true, slot !== undefined, true) : 0x56;
  return {
    slot,
    encode: (stamp) => [
      packet('bloodPressure', [flags(stamp !== undefined)], pressures, timeBytes(stamp), ...tail),
    ],
  };
}

export interface Weighing {
  weight: number;
  inPounds?: boolean;
  slot?: number;
  /** With it, a composition packet follows in Beurer's layout. Zero gives their filler. */
  bodyFatPct?: number;
}

export function weighing({ weight, inPounds, slot, bodyFatPct }: Weighing): Use {
  const mass = (value: number): number[] => u16(value * (inPounds ? 100 : 200));
  const fatFreeShare = bodyFatPct ? 1 - bodyFatPct / 100 : 0;
  const composition = packet(
    'bodyComposition',
    u16(0x0398 | bits(inPounds)),
    u16((bodyFatPct ?? 0) * 10),
    u16(6800),
    u16(fatFreeShare * 500),
    mass(weight * fatFreeShare * 0.95),
    mass(weight * fatFreeShare * 0.7),
    u16(bodyFatPct ? 4500 : 0),
  );
  return {
    slot,
    encode: (stamp) => [
      packet(
        'weight',
        [bits(inPounds, stamp !== undefined, slot !== undefined)],
        mass(weight),
        timeBytes(stamp),
        slotBytes(slot),
      ),
      ...(bodyFatPct === undefined ? [] : [composition]),
    ],
  };
}

const EAR_DRUM = 9;
const HUNDREDTHS = 0xfe;

export const temperature = (tempC: number): Use => ({
  encode: (stamp) => [
    packet(
      'temperature',
      [bits(false, stamp !== undefined, true)],
      u16(tempC * 100),
      [0, HUNDREDTHS],
      timeBytes(stamp),
      [EAR_DRUM],
    ),
  ],
});
