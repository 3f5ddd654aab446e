import { hexToBytes } from '@noble/hashes/utils.js';
import { expect, test } from 'vitest';
import { decodeBloodPressure, decodeCuffPressure } from './bloodPressure';

// docs/devices.md lists the sources of the captured packets.
const decodeHex = (hex) => decodeBloodPressure(hexToBytes(hex));

test('decodes a packet captured from an A&D UA-651BLE', () => {
  expect(decodeHex('167d0050006600e10701100c273640000000').value).toMatchObject({
    systolicMmHg: 125,
    diastolicMmHg: 80,
    meanArterialMmHg: 102,
    pulseBpm: 64,
    deviceTime: Date.parse('2017-01-16T12:39:54Z'),
    userId: undefined,
  });
});

test('a captured packet with NaN pressures and a clear status is a failed measurement', () => {
  expect(decodeHex('16ff07ff07ff07e107010e162c04ff070000').failure).toBe('failed');
});

test('decodes the big-endian pulse and unflagged user of a captured Beurer BM85 packet', () => {
  expect(decodeHex('56770046000000ea07080b1439000057010040').value).toMatchObject({
    systolicMmHg: 119,
    diastolicMmHg: 70,
    pulseBpm: 87,
    userId: 1,
  });
});

test('applies a negative exponent (synthetic)', () => {
  expect(decodeHex('00f6f416f3e8f3').value).toMatchObject({ systolicMmHg: 127, diastolicMmHg: 79 });
});

test('a NaN mean pressure does not fail the measurement (synthetic)', () => {
  expect(decodeHex('0078005000ff07').value).toMatchObject({ systolicMmHg: 120, meanArterialMmHg: undefined });
});

test.each(['ff07', '0008', 'fe07', '0208', '0108'])('the special SFLOAT %s is not a pressure', (sfloat) => {
  expect(decodeHex(`00${sfloat}50005a00`).failure).toBe('failed');
});

test('converts 16.0 kPa to 120 mmHg (synthetic)', () => {
  expect(decodeHex('01a0f06bf07df0').value.systolicMmHg).toBeCloseTo(120.01, 2);
});

test.each([
  ['0100', 'bodyMovement'],
  ['0200', 'cuffLoose'],
  ['0400', 'irregularPulse'],
  ['2000', 'improperPosition'],
])('status %s sets only %s (synthetic)', (statusHex, expectedFlag) => {
  const { status } = decodeHex(`10780050005a00${statusHex}`).value;
  expect(Object.keys(status).filter((flag) => status[flag] === true)).toEqual([expectedFlag]);
});

test.each([
  ['year 0', '0000041114293b'],
  ['day 0', 'ea07040014293b'],
  ['31 February', 'ea07021f14293b'],
  ['hour 24', 'ea070411180000'],
])('a timestamp with %s is unknown (synthetic)', (_, timeHex) => {
  expect(decodeHex(`02780050005a00${timeHex}`).value).toMatchObject({ deviceTime: undefined });
});

test('a captured intermediate packet gives only the cuff pressure', () => {
  const bytes = hexToBytes('1e9c00ff07ff07e30708090d1835ff07001000');
  expect(decodeCuffPressure(bytes).value).toEqual({ cuffPressureMmHg: 156 });
});
