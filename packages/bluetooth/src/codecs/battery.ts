import { type Decoded, decodeWith } from './byteReader';

interface Battery {
  batteryPct: number;
}

/** Battery Level, 0x2A19. */
export const decodeBattery = (bytes: Uint8Array): Decoded<Battery> =>
  decodeWith<Battery>(bytes, (reader) => {
    const batteryPct = reader.u8();
    return batteryPct > 100 ? 'malformed' : { batteryPct };
  });
