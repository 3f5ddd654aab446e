import type { WallTime } from '@health/domain/time/moment';
import { type Decoded, decodeWith, hasBit } from './byteReader';
import { heightM, massKg, readUserId, UNSUCCESSFUL } from './fields';
import { readDateTime } from './time';

export interface BodyComposition {
  /** Absent where the scale took only the weight, as it does through socks. */
  bodyFatPct?: number;
  deviceTime?: WallTime;
  userId?: number;
  basalMetabolismKj?: number;
  musclePct?: number;
  muscleMassKg?: number;
  fatFreeMassKg?: number;
  softLeanMassKg?: number;
  bodyWaterKg?: number;
  impedanceOhm?: number;
  weightKg?: number;
  heightM?: number;
  /** One of two packets that together make the measurement. */
  multiPacket: boolean;
}

/** Body Composition Measurement, 0x2A9C. Beurer scales fill a failed one with zeros. */
export const decodeBodyComposition = (bytes: Uint8Array): Decoded<BodyComposition> =>
  decodeWith<BodyComposition>(bytes, (reader) => {
    const flags = reader.u16();
    const imperial = hasBit(flags, 0);
    const tenths = (bit: number): number | undefined => (hasBit(flags, bit) ? reader.u16() / 10 : undefined);
    const mass = (bit: number): number | undefined =>
      hasBit(flags, bit) ? massKg(reader.u16(), imperial) : undefined;

    const rawFat = reader.u16();
    if (rawFat === UNSUCCESSFUL) return 'failed';
    const composition = {
      bodyFatPct: rawFat === 0 ? undefined : rawFat / 10,
      deviceTime: hasBit(flags, 1) ? readDateTime(reader) : undefined,
      userId: hasBit(flags, 2) ? readUserId(reader) : undefined,
      basalMetabolismKj: hasBit(flags, 3) ? reader.u16() : undefined,
      musclePct: tenths(4),
      muscleMassKg: mass(5),
      fatFreeMassKg: mass(6),
      softLeanMassKg: mass(7),
      bodyWaterKg: mass(8),
      impedanceOhm: tenths(9),
      weightKg: mass(10),
      heightM: hasBit(flags, 11) ? heightM(reader.u16(), imperial) : undefined,
      multiPacket: hasBit(flags, 12),
    };
    return rawFat === 0 && !composition.weightKg ? 'failed' : composition;
  });
