import { decodeBattery } from '@health/bluetooth/codecs/battery';
import { decodeBloodPressure, decodeCuffPressure } from '@health/bluetooth/codecs/bloodPressure';
import { decodeBodyComposition } from '@health/bluetooth/codecs/bodyComposition';
import type { Decoded } from '@health/bluetooth/codecs/byteReader';
import { decodeHeartRate } from '@health/bluetooth/codecs/heartRate';
import { decodeTemperature } from '@health/bluetooth/codecs/temperature';
import { decodeWeight } from '@health/bluetooth/codecs/weight';
import { modelNamed } from '@health/bluetooth/measuring/models';
import { formatDeviceTime } from '@health/domain/devices/deviceReading';
import { hexToBytes } from '@noble/hashes/utils.js';

const CUFF_PRESSURE = 0x2a36;

const decoders: Record<number, (bytes: Uint8Array) => Decoded<object>> = {
  0x2a35: decodeBloodPressure,
  [CUFF_PRESSURE]: decodeCuffPressure,
  0x2a9d: decodeWeight,
  0x2a9c: decodeBodyComposition,
  0x2a1c: decodeTemperature,
  0x2a37: decodeHeartRate,
  0x2a19: decodeBattery,
};

export function answer(packet: { characteristic: string; hex: string; device?: string | null }): object {
  const characteristic = parseInt(packet.characteristic, 16);
  const decode = decoders[characteristic];
  if (!decode || modelNamed(packet.device ?? '').unsupported) return { result: 'unsupported' };
  const decoded = decode(hexToBytes(packet.hex));
  if (!decoded.ok) return { result: decoded.failure };
  const { deviceTime, ...fields } = decoded.value as { deviceTime?: number };
  const result = characteristic === CUFF_PRESSURE ? 'intermediate' : 'reading';
  return { result, ...fields, localTime: formatDeviceTime(deviceTime) };
}
