import { expect, test } from 'vitest';
import { groupPackets } from './groupPackets';

const createWeightPacket = (hex) => ({ channel: 'weight', hex });
const createCompositionPacket = (hex) => ({ channel: 'bodyComposition', hex });
const listValues = (...packets) => groupPackets(packets).map(({ measured }) => measured.value?.values);

// Captured from a Beurer BF720 and BF788. docs/devices.md lists the source.
const bf720Weight = createWeightPacket('0e783eea07050c12353601ee002607');
const bf720Composition = createCompositionPacket('9803c200df1a9701cc2fca21a811');
const bf788Weight = createWeightPacket('0e205cea07070e1729200140018007');
const zeroComposition = createCompositionPacket('9803000096230000000000000000');

test('derives water share and bone mass from a weight and its composition', () => {
  expect(listValues(bf720Weight, bf720Composition)).toEqual([
    { weight: 79.96, bodyFatPct: 19.4, musclePct: 40.7, waterPct: 54.1, boneKg: 3.27 },
  ]);
});

test('a composition joins only the weight immediately before it', () => {
  const readings = listValues(bf788Weight, bf720Weight, bf720Composition);
  expect(readings.map(({ bodyFatPct }) => bodyFatPct)).toEqual([undefined, 19.4]);
});

test('a zero-filled composition leaves a weight-only reading', () => {
  expect(listValues(bf788Weight, zeroComposition)).toEqual([{ weight: 117.92 }]);
});

test('a composition for another user does not join the weight (synthetic)', () => {
  expect(listValues(bf720Weight, createCompositionPacket('0400c20002'))[0]).toEqual({ weight: 79.96 });
});

test('a composition that carries its own weight is a reading (synthetic)', () => {
  expect(listValues(createCompositionPacket('0004c800803e'))).toEqual([{ weight: 80, bodyFatPct: 20 }]);
});

test('joins a composition that is split across two packets (synthetic)', () => {
  const [musclePart, waterPart] = ['1010c8009001', '0011c8006022'].map(createCompositionPacket);
  expect(listValues(createWeightPacket('00803e'), musclePart, waterPart)).toEqual([
    { weight: 80, bodyFatPct: 20, musclePct: 40, waterPct: 55 },
  ]);
});

test('an impossible pulse does not discard the pressures (synthetic)', () => {
  expect(listValues({ channel: 'bloodPressure', hex: '04780050005a00e803' })).toEqual([
    { systolic: 120, diastolic: 80 },
  ]);
});
