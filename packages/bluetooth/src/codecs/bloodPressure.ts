import type { CuffFlag } from '@health/domain/readings/measurement';
import type { WallTime } from '@health/domain/time/moment';
import { type ByteReader, type Decoded, decodeWith, hasBit } from './byteReader';
import { readUserId } from './fields';
import { readDateTime } from './time';

const MMHG_PER_KPA = 7.50062;

const pulseRanges = ['within', 'above', 'below'] as const;

type CuffStatus = Record<CuffFlag, boolean> & { pulseRange?: (typeof pulseRanges)[number] };

export interface BloodPressure {
  systolicMmHg: number;
  diastolicMmHg: number;
  meanArterialMmHg?: number;
  deviceTime?: WallTime;
  pulseBpm?: number;
  userId?: number;
  status?: CuffStatus;
}

const toStatus = (bits: number): CuffStatus => ({
  bodyMovement: hasBit(bits, 0),
  cuffLoose: hasBit(bits, 1),
  irregularPulse: hasBit(bits, 2),
  pulseRange: pulseRanges[(bits >> 3) & 0b11],
  improperPosition: hasBit(bits, 5),
});

function readFields(reader: ByteReader): Partial<BloodPressure> {
  const flags = reader.u8();
  function pressure(): number | undefined {
    const value = reader.sfloat();
    return value !== undefined && hasBit(flags, 0) ? value * MMHG_PER_KPA : value;
  }
  return {
    systolicMmHg: pressure(),
    diastolicMmHg: pressure(),
    meanArterialMmHg: pressure(),
    deviceTime: hasBit(flags, 1) ? readDateTime(reader) : undefined,
    pulseBpm: hasBit(flags, 2) ? reader.sfloat() : undefined,
    userId: hasBit(flags, 3) ? readUserId(reader) : undefined,
    status: hasBit(flags, 4) ? toStatus(reader.u16()) : undefined,
  };
}

/**
 * The Beurer BM85 sends a user byte without its flag, and the pulse and status big-endian.
 * Its flags and length give it away, so models that share its firmware are read rightly too.
 */
function inStandardLayout(bytes: Uint8Array): Uint8Array {
  if (bytes[0] !== 0x56 || bytes.length !== 19) return bytes;
  const standard = Uint8Array.from(bytes);
  standard[0] = 0x1e;
  standard.subarray(14, 16).reverse();
  standard.subarray(17, 19).reverse();
  return standard;
}

/** Blood Pressure Measurement, 0x2A35. A failed one has NaN for a pressure and often a clear status. */
export const decodeBloodPressure = (bytes: Uint8Array): Decoded<BloodPressure> =>
  decodeWith<BloodPressure>(inStandardLayout(bytes), (reader) => {
    const { systolicMmHg, diastolicMmHg, ...rest } = readFields(reader);
    if (systolicMmHg === undefined || diastolicMmHg === undefined) return 'failed';
    return { systolicMmHg, diastolicMmHg, ...rest };
  });

/** Intermediate Cuff Pressure, 0x2A36: the cuff is still measuring, so this is never a result. */
export const decodeCuffPressure = (bytes: Uint8Array): Decoded<{ cuffPressureMmHg?: number }> =>
  decodeWith(bytes, (reader) => ({ cuffPressureMmHg: readFields(reader).systolicMmHg }));
