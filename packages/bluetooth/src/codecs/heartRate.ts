import { type Decoded, decodeWith, hasBit } from './byteReader';

export interface HeartRate {
  bpm: number;
  /** Absent where the sensor does not report it. Some say `false` beside a good rate. */
  contact?: boolean;
  energyKj?: number;
  /** As sent, so impossible intervals are still here. */
  rrMs: number[];
}

/** Heart Rate Measurement, 0x2A37. */
export const decodeHeartRate = (bytes: Uint8Array): Decoded<HeartRate> =>
  decodeWith<HeartRate>(bytes, (reader) => {
    const flags = reader.u8();
    const bpm = hasBit(flags, 0) ? reader.u16() : reader.u8();
    const energyKj = hasBit(flags, 3) ? reader.u16() : undefined;
    const rrMs: number[] = [];
    // The flag announces at least one interval.
    while (hasBit(flags, 4) && (rrMs.length === 0 || reader.remaining >= 2))
      rrMs.push((reader.u16() * 1000) / 1024);
    return { bpm, contact: hasBit(flags, 2) ? hasBit(flags, 1) : undefined, energyKj, rrMs };
  });
