import { fail, type Result, succeed } from '@health/domain/result';

/** `failed`: well formed, but the device says that it measured nothing. */
export type PacketFailure = 'malformed' | 'failed';

export type Decoded<Value> = Result<Value, PacketFailure>;

const signed = (value: number, bits: number): number => (value << (32 - bits)) >> (32 - bits);

/** IEEE 11073-20601. The five mantissas furthest from zero mean NaN, the infinities and the like. */
function medicalFloat(exponent: number, mantissa: number, mantissaBits: number): number | undefined {
  if (exponent === 0 && Math.abs(mantissa) >= 2 ** (mantissaBits - 1) - 2) return undefined;
  // Dividing keeps 371 × 10⁻¹ at exactly 37.1.
  return exponent < 0 ? mantissa / 10 ** -exponent : mantissa * 10 ** exponent;
}

/** Reads little-endian fields in order. Past the end it gives zeros, and `remaining` turns negative. */
export class ByteReader {
  private readonly bytes: Uint8Array;
  private offset = 0;

  constructor(bytes: Uint8Array) {
    this.bytes = bytes;
  }

  get remaining(): number {
    return this.bytes.length - this.offset;
  }

  u8(): number {
    return this.bytes[this.offset++] ?? 0;
  }

  u16(): number {
    return this.u8() | (this.u8() << 8);
  }

  u32(): number {
    return this.u16() + this.u16() * 0x1_0000;
  }

  sfloat(): number | undefined {
    const raw = this.u16();
    return medicalFloat(signed(raw >> 12, 4), signed(raw, 12), 12);
  }

  float(): number | undefined {
    const raw = this.u32();
    return medicalFloat(raw >> 24, signed(raw, 24), 24);
  }
}

export const hasBit = (flags: number, bit: number): boolean => (flags & (1 << bit)) !== 0;

export const u16Bytes = (value: number): number[] => [value & 0xff, (value >> 8) & 0xff];

export const u32Bytes = (value: number): number[] => [...u16Bytes(value), ...u16Bytes(value >>> 16)];

/** A packet shorter than its flags announce is malformed. Surplus bytes are ignored: real devices send them. */
export function decodeWith<Value extends object>(
  bytes: Uint8Array,
  read: (reader: ByteReader) => Value | PacketFailure,
): Decoded<Value> {
  const reader = new ByteReader(bytes);
  const value = read(reader);
  if (reader.remaining < 0) return fail('malformed');
  return typeof value === 'string' ? fail(value) : succeed(value);
}
