import { tableConverter } from '@health/domain/units/converter';
import type { ByteReader } from './byteReader';

/** A weight or a share of fat that the scale could not measure. */
export const UNSUCCESSFUL = 0xffff;

const UNKNOWN_USER = 0xff;

export function readUserId(reader: ByteReader): number | undefined {
  const userId = reader.u8();
  return userId === UNKNOWN_USER ? undefined : userId;
}

export const massKg = (raw: number, imperial: boolean): number =>
  imperial ? tableConverter.convert(raw / 100, 'lb', 'kg') : raw / 200;

export const heightM = (raw: number, imperial: boolean): number =>
  imperial ? tableConverter.convert(raw / 10, 'in', 'm') : raw / 1000;
