import type { WallTime } from '@health/domain/time/moment';
import { tableConverter } from '@health/domain/units/converter';
import { type Decoded, decodeWith, hasBit } from './byteReader';
import { readDateTime } from './time';

export interface Temperature {
  tempC: number;
  deviceTime?: WallTime;
  /** Where on the body, as the standard numbers it. */
  temperatureType?: number;
}

/** Temperature Measurement, 0x2A1C. The flag gives the unit, whatever the display shows. */
export const decodeTemperature = (bytes: Uint8Array): Decoded<Temperature> =>
  decodeWith<Temperature>(bytes, (reader) => {
    const flags = reader.u8();
    const value = reader.float();
    const deviceTime = hasBit(flags, 1) ? readDateTime(reader) : undefined;
    const temperatureType = hasBit(flags, 2) ? reader.u8() : undefined;
    if (value === undefined) return 'failed';
    return {
      tempC: tableConverter.convert(value, hasBit(flags, 0) ? 'degF' : 'degC', 'degC'),
      deviceTime,
      temperatureType,
    };
  });
