import { createInsightInputs, createSeriesGenerator } from '@health/dev/insights/syntheticDays';
import { describe, expect, test } from 'vitest';
import { findingsOf } from './findings';

const findBurn = (series) => findingsOf(createInsightInputs(series)).find(({ kind }) => kind === 'burn');
const createIntake = (kcal) => Array(28).fill(kcal);
const createWeights = (deficitKcal) =>
  Array.from({ length: 28 }, (_, index) => 80 - (index * deficitKcal) / 7700);

test('eating 2,000 kcal while losing 0.5 kg a week gives a burn of 2,550 kcal', () => {
  expect(findBurn({ intakeKcal: createIntake(2000), weight: createWeights(550) })).toMatchObject({
    kcalPerDay: { value: 2550, low: 2400, high: 2700 },
    kgPerWeek: expect.closeTo(-0.5),
  });
});

test('partly logged days do not lower the estimate', () => {
  const intakeKcal = createIntake(2400).map((kcal, index) => (index % 4 === 0 ? 900 : kcal));
  expect(findBurn({ intakeKcal, weight: createWeights(0) }).kcalPerDay.value).toBe(2400);
});

test('19 fully logged days give no estimate', () => {
  expect(findBurn({ intakeKcal: createIntake(2000).slice(9), weight: createWeights(300) })).toBeUndefined();
});

test('three weigh-ins in the first fortnight give no estimate', () => {
  expect(findBurn({ intakeKcal: createIntake(2000), weight: createWeights(300).slice(11) })).toBeUndefined();
});

test('a result below the resting burn is withheld', () => {
  expect(findBurn({ intakeKcal: createIntake(1100), weight: createWeights(0) })).toBeUndefined();
});

describe('with autocorrelated weight noise and missing days', () => {
  const TRUE_BURN_KCAL = 2500;
  const HISTORY_COUNT = 300;

  function createNoisySeries(generate) {
    const intakeKcal = generate(28, 2100, 300);
    const noiseKg = generate(28, 0, 0.35, 0.5);
    const isMissing = generate(28, 0, 1).map((value) => value > 0.7);
    let trueWeightKg = 80;
    const weight = intakeKcal.map((kcal, index) => {
      trueWeightKg += (kcal - TRUE_BURN_KCAL) / 7700;
      return isMissing[index] ? undefined : trueWeightKg + noiseKg[index];
    });
    return { weight, intakeKcal: intakeKcal.map((kcal, index) => (index % 7 === 3 ? undefined : kcal)) };
  }

  function simulateEstimates() {
    const generate = createSeriesGenerator(1);
    const histories = Array.from({ length: HISTORY_COUNT }, () => createNoisySeries(generate));
    return histories.flatMap((series) => findBurn(series)?.kcalPerDay ?? []);
  }

  test('over 90% of histories get an estimate', () => {
    expect(simulateEstimates().length / HISTORY_COUNT).toBeGreaterThan(0.9);
  });

  test('over 90% of the intervals contain the true burn', () => {
    const estimates = simulateEstimates();
    const covering = estimates.filter(({ low, high }) => low <= TRUE_BURN_KCAL && TRUE_BURN_KCAL <= high);
    expect(covering.length / estimates.length).toBeGreaterThan(0.9);
  });
});
