import { expect, test } from 'vitest';
import { getPressureChartRanges } from './pressureChartRanges';

const getLabelAt = (value, { minSystolic, maxDiastolic }) =>
  getPressureChartRanges(minSystolic, maxDiastolic).bands.find(
    ({ from, until }) => from <= value && value < until,
  )?.label;

test('a diastolic of 105 is drawn on a high band', () => {
  expect(getLabelAt(105, { minSystolic: 150, maxDiastolic: 105 })).toBe('High');
});

test('a systolic of 95 is drawn on a normal band', () => {
  expect(getLabelAt(95, { minSystolic: 95, maxDiastolic: 70 })).toBe('Normal');
});

test('values that both series reach have no band', () => {
  expect(getLabelAt(110, { minSystolic: 105, maxDiastolic: 115 })).toBeUndefined();
});
