import { assert, constantFrom, double, integer, property, string } from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createFormats } from '../format/formats';
import { bmiOf } from '../metrics/bmi';
import { tableConverter } from '../units/converter';
import { readBirthDate } from './birthDateInput';
import { metricRule, readQuantity, toTypedQuantity } from './quantityInput';
import { meaningsOfNumber } from './typedNumber';

const formatsIn = (weightUnit, locale = 'en-GB') =>
  createFormats(locale, { units: 'metric', weightUnit }, tableConverter);
const read = (metric, typed, formats = formatsIn('kg')) =>
  readQuantity(typed, metricRule(metric, formats), formats);

describe('typed numbers', () => {
  test.each(['82,4', '82.4', ' 82,40 ', '８２．４', '٨٢٫٤', '82,400'])('%s kg is 82.4', (text) => {
    expect(read('weight', { text })).toEqual({ ok: true, value: 82.4 });
  });

  test.each(['8000', '8,000', '8.000', '8 000', "8'000"])('%s steps is eight thousand', (text) => {
    expect(read('steps', { text })).toEqual({ ok: true, value: 8000 });
  });

  test.each(['abc', '82,4,1', '8 2', '1e2', '0x50', 'Infinity', ','])('%s is not a number', (text) => {
    expect(read('weight', { text })).toEqual({ ok: false, failure: 'Weight must be a number' });
  });

  test('a number with two possible meanings gets a question', () => {
    const formats = formatsIn('kg');
    const rule = { label: 'Amount', unit: formats.units.of('boneKg'), bounds: { min: 1, max: 2000 } };
    expect(readQuantity({ text: '1,200' }, rule, formats).failure).toMatch('Do you mean 1.2 or 1200?');
  });

  test('a value out of range names the range in the units shown', () => {
    expect(read('weight', { text: '824' }).failure).toBe('Weight must be between 20.0 kg and 300.0 kg');
    expect(read('weight', { text: '30' }, formatsIn('lb')).failure).toBe(
      'Weight must be between 44.1 lb and 661.4 lb',
    );
    expect(read('weight', { text: '661.4' }, formatsIn('lb')).value).toBe(300);
    expect(read('systolic', { text: '120.5' }).failure).toBe('Systolic must be a whole number');
  });

  test('no text gives a number that is not finite', () => {
    assert(
      property(string({ unit: constantFrom(...'0123456789.,- e') }), (text) =>
        meaningsOfNumber(text).every(Number.isFinite),
      ),
    );
  });

  test('any locale’s spelling of a number is understood', () => {
    const locales = constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'sv-SE');
    assert(
      property(integer({ min: 0, max: 99_999_999 }), locales, (tenths, locale) =>
        meaningsOfNumber(formatsIn('kg', locale).number(tenths / 10, 1)).includes(tenths / 10),
      ),
    );
  });
});

describe('units', () => {
  test.each([
    ['233', 105.68702],
    ['232', 105.23343],
  ])('%s lb survives being opened and saved ten times', (text, kg) => {
    const formats = formatsIn('lb');
    let stored = read('weight', { text }, formats).value;
    for (let i = 0; i < 10; i++) {
      stored = read('weight', toTypedQuantity(stored, formats.units.of('weight'), formats), formats).value;
      expect(stored).toBeCloseTo(kg, 5);
    }
    expect(formats.metric('weight', stored)).toBe(`${text}.0 lb`);
  });

  test('stones are shown with pounds, and never fourteen of them', () => {
    expect([87, 88.89].map((kg) => formatsIn('st').metric('weight', kg))).toEqual([
      '13 st 9.8 lb',
      '14 st 0.0 lb',
    ]);
  });

  test('175 cm with 154.3 lb is a BMI of 22.9', () => {
    const formats = formatsIn('lb');
    expect(formats.quantity(175, formats.units.height)).toBe('175 cm');
    expect(formats.metric('bmi', bmiOf(read('weight', { text: '154.3' }, formats).value, 175))).toBe('22.9');
  });

  test('retyping a weight as it is shown never changes how it is shown', () => {
    assert(
      property(
        double({ min: 20, max: 300, noNaN: true }),
        constantFrom('kg', 'lb', 'st'),
        constantFrom('en-GB', 'de-DE'),
        (kg, unit, locale) => {
          const formats = formatsIn(unit, locale);
          const { text, majorText } = toTypedQuantity(kg, formats.units.of('weight'), formats);
          expect(formats.metric('weight', read('weight', { text, majorText }, formats).value)).toBe(
            formats.metric('weight', kg),
          );
        },
      ),
    );
  });

  test('the imperial preset covers temperature, height and distance', () => {
    const formats = createFormats('en-US', { units: 'imperial' }, tableConverter);
    expect(formats.metric('tempC', 37)).toBe('98.6 °F');
    expect(formats.difference('tempC', -1)).toBe('1.8 °F');
    expect(formats.quantity(182.5, formats.units.height)).toBe('6 ft');
    expect(formats.quantity(5000, formats.units.distance)).toBe('3.11 mi');
  });
});

test.each([
  [['7', '3', '1958'], { value: '1958-03-07' }],
  [['31', '2', '1958'], { failure: expect.stringMatching('does not exist') }],
  [['7', '3', '58'], { failure: expect.stringMatching('four digits') }],
  [['7', '3', '2030'], { failure: expect.stringMatching('future') }],
  [['7', '3', '1858'], { failure: expect.stringMatching('over 120 years') }],
])('the birth date %j is read or refused with its cause', ([day, month, year], expected) => {
  expect(readBirthDate({ day, month, year }, '2026-06-10')).toMatchObject(expected);
});
