import { inputsOf, noise } from '@health/dev/insights/inventedDays';
import { expect, test } from 'vitest';
import { findingsOf } from './findings';

const burnOf = (series) => findingsOf(inputsOf(series)).find(({ kind }) => kind === 'burn');
const eating = (kcal) => Array(28).fill(kcal);
const losing = (kcalShort) => Array.from({ length: 28 }, (_, i) => 80 - (i * kcalShort) / 7700);

test('eating 2,000 kcal while losing half a kilogram a week is a burn of 2,550', () => {
  const { kcalPerDay, kgPerWeek } = burnOf({ intakeKcal: eating(2000), weight: losing(550) });
  expect(kcalPerDay).toEqual({ value: 2550, low: 2400, high: 2700 });
  expect(kgPerWeek).toBeCloseTo(-0.5);
});

test('a day with only breakfast logged is left out, not taken for a fast', () => {
  const intakeKcal = eating(2400).map((kcal, i) => (i % 4 === 0 ? 900 : kcal));
  const burn = burnOf({ intakeKcal, weight: losing(0) });
  expect(burn.kcalPerDay.value).toBe(2400);
  expect(burn.intake.days).toHaveLength(21);
});

test('the range holds the true burn nine times in ten, despite water swings and gaps', () => {
  const draw = noise(1);
  const estimates = Array.from({ length: 300 }, () => {
    const [eaten, water, skip] = [draw(28, 2100, 300), draw(28, 0, 0.35, 0.5), draw(28, 0, 1)];
    let kg = 80;
    return burnOf({
      weight: eaten
        .map((kcal, i) => (kg += (kcal - 2500) / 7700) + water[i])
        .map((shown, i) => (skip[i] > 0.7 ? undefined : shown)),
      intakeKcal: eaten.map((kcal, i) => (i % 7 === 3 ? undefined : kcal)),
    })?.kcalPerDay;
  }).filter(Boolean);
  expect(estimates.length).toBeGreaterThan(270);
  expect(
    estimates.filter(({ low, high }) => low <= 2500 && 2500 <= high).length / estimates.length,
  ).toBeGreaterThan(0.9);
});

test('there is no estimate from too few days, weigh-ins bunched together, or a diary that must be missing food', () => {
  expect(burnOf({ intakeKcal: eating(2000).slice(9), weight: losing(300) })).toBeUndefined();
  expect(burnOf({ intakeKcal: eating(2000), weight: losing(300).slice(11) })).toBeUndefined();
  expect(burnOf({ intakeKcal: eating(1100), weight: losing(0) })).toBeUndefined();
});
