import { hexToBytes } from '@noble/hashes/utils.js';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { decodeBattery } from './battery';
import { decodeBloodPressure } from './bloodPressure';
import { decodeBodyComposition } from './bodyComposition';
import { ByteReader } from './byteReader';
import { decodeHeartRate } from './heartRate';
import { decodeTemperature } from './temperature';
import { encodeCurrentTime, encodeDateTime, readDateTime } from './time';
import { decodeWeight } from './weight';

// docs/devices.md lists the sources of the captured packets.
test.each([
  [
    'a Beurer BF720 weight',
    decodeWeight,
    '0e783eea07050c12353601ee002607',
    { weightKg: 79.96, userId: 1, bmi: 23.8, heightM: 1.83 },
  ],
  ['a weight in pounds (synthetic)', decodeWeight, '018444', { weightKg: expect.closeTo(79.56, 2) }],
  ['an unknown user (synthetic)', decodeWeight, '04783eff', { userId: undefined }],
  [
    'a Beurer BF720 composition',
    decodeBodyComposition,
    '9803c200df1a9701cc2fca21a811',
    { bodyFatPct: 19.4, musclePct: 40.7, softLeanMassKg: 61.18, bodyWaterKg: 43.25, impedanceOhm: 452 },
  ],
  [
    'an A&D UT-201BLE temperature',
    decodeTemperature,
    '06730100ffe40705020a281302',
    { tempC: 37.1, deviceTime: Date.parse('2020-05-02T10:40:19Z') },
  ],
  [
    'a Pyle PHTM60BTBL temperature',
    decodeTemperature,
    '04530d00fe09',
    { tempC: 34.11, deviceTime: undefined, temperatureType: 9 },
  ],
  ['98.6 °F (synthetic)', decodeTemperature, '01da0300ff', { tempC: expect.closeTo(37, 6) }],
  [
    'a Polar H7 heart rate',
    decodeHeartRate,
    '1652ad02',
    { bpm: 82, contact: true, rrMs: [expect.closeTo(668.95, 2)] },
  ],
  [
    'a 16-bit heart rate with energy (synthetic)',
    decodeHeartRate,
    '0901013200',
    { bpm: 257, energyKj: 50, contact: undefined },
  ],
  ['a full battery', decodeBattery, '64', { batteryPct: 100 }],
])('decodes %s', (_, decode, hex, expectedFields) => {
  expect(decode(hexToBytes(hex)).value).toMatchObject(expectedFields);
});

test.each([
  ['weight 0xFFFF (synthetic)', 'failed', decodeWeight, '00ffff'],
  ['body fat 0xFFFF (synthetic)', 'failed', decodeBodyComposition, '0000ffff'],
  ['a zero-filled Beurer BF788 composition', 'failed', decodeBodyComposition, '9803000096230000000000000000'],
  ['a NaN temperature (synthetic)', 'failed', decodeTemperature, '00ffff7f00'],
  ['a battery level of 101 (synthetic)', 'malformed', decodeBattery, '65'],
])('%s is %s', (_, expectedFailure, decode, hex) => {
  expect(decode(hexToBytes(hex)).failure).toBe(expectedFailure);
});

describe.each([
  ['0x2A35', decodeBloodPressure, '167d0050006600e10701100c273640000000'],
  ['0x2A9D', decodeWeight, '0e783eea07050c12353601ee002607'],
  ['0x2A9C', decodeBodyComposition, '9803c200df1a9701cc2fca21a811'],
  ['0x2A1C', decodeTemperature, '06730100ffe40705020a281302'],
  ['0x2A37', decodeHeartRate, '1652ad02'],
  ['0x2A19', decodeBattery, '64'],
])('the %s codec', (_, decode, hex) => {
  const packet = hexToBytes(hex);

  test('rejects every truncation of a valid packet', () => {
    for (let length = 0; length < packet.length; length++)
      expect(decode(packet.subarray(0, length)).failure).toBe('malformed');
  });

  test('ignores a surplus byte', () => {
    expect(decode(Uint8Array.of(...packet, 0xaa))).toEqual(decode(packet));
  });

  test('returns only finite numbers for arbitrary bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 32, size: 'max' }), (bytes) => {
      const numbers = Object.values(decode(bytes).value ?? {}).filter((field) => typeof field === 'number');
      expect(numbers.every(Number.isFinite)).toBe(true);
    });
    fc.assert(property, { numRuns: 500 });
  });
});

test('a date and time survives encoding and decoding', () => {
  const property = fc.property(fc.nat(4_000_000_000), (seconds) => {
    expect(readDateTime(new ByteReader(encodeDateTime(seconds * 1000)))).toBe(seconds * 1000);
  });
  fc.assert(property);
});

test('Current Time has ten bytes and numbers Sunday as 7', () => {
  expect(encodeCurrentTime(Date.parse('2026-06-14T09:30:15.500Z'))).toEqual(
    hexToBytes('ea07060e091e0f078001'),
  );
});
