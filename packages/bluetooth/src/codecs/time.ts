import type { WallTime } from '@health/domain/time/moment';
import { type ByteReader, u16Bytes } from './byteReader';

const FIRST_YEAR = 1582;
const LAST_YEAR = 9999;
const SET_MANUALLY = 1;

/** Date Time, 0x2A08, which also starts Current Time. An unknown or impossible date gives nothing. */
export function readDateTime(reader: ByteReader): WallTime | undefined {
  const [year, month, day] = [reader.u16(), reader.u8(), reader.u8()];
  const [hour, minute, second] = [reader.u8(), reader.u8(), reader.u8()];
  if (year < FIRST_YEAR || year > LAST_YEAR || hour > 23 || minute > 59 || second > 59) return undefined;
  const wallTime = Date.UTC(year, month - 1, day, hour, minute, second);
  return new Date(wallTime).getUTCMonth() === month - 1 ? wallTime : undefined;
}

export function encodeDateTime(wallTime: WallTime): Uint8Array {
  const date = new Date(wallTime);
  return Uint8Array.of(
    ...u16Bytes(date.getUTCFullYear()),
    date.getUTCMonth() + 1,
    date.getUTCDate(),
    date.getUTCHours(),
    date.getUTCMinutes(),
    date.getUTCSeconds(),
  );
}

/** Current Time, 0x2A2B. Devices refuse fewer than all ten bytes. */
export function encodeCurrentTime(wallTime: WallTime): Uint8Array {
  const date = new Date(wallTime);
  const weekday = date.getUTCDay() || 7;
  const fractions256 = Math.floor((date.getUTCMilliseconds() * 256) / 1000);
  return Uint8Array.of(...encodeDateTime(wallTime), weekday, fractions256, SET_MANUALLY);
}
