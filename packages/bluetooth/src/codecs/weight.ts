import type { WallTime } from '@health/domain/time/moment';
import { type Decoded, decodeWith, hasBit } from './byteReader';
import { heightM, massKg, readUserId, UNSUCCESSFUL } from './fields';
import { readDateTime } from './time';

export interface Weight {
  weightKg: number;
  deviceTime?: WallTime;
  userId?: number;
  bmi?: number;
  heightM?: number;
}

/** Weight Measurement, 0x2A9D. */
export const decodeWeight = (bytes: Uint8Array): Decoded<Weight> =>
  decodeWith<Weight>(bytes, (reader) => {
    const flags = reader.u8();
    const imperial = hasBit(flags, 0);
    const rawWeight = reader.u16();
    if (rawWeight === UNSUCCESSFUL) return 'failed';
    return {
      weightKg: massKg(rawWeight, imperial),
      deviceTime: hasBit(flags, 1) ? readDateTime(reader) : undefined,
      userId: hasBit(flags, 2) ? readUserId(reader) : undefined,
      bmi: hasBit(flags, 3) ? reader.u16() / 10 : undefined,
      heightM: hasBit(flags, 3) ? heightM(reader.u16(), imperial) : undefined,
    };
  });
