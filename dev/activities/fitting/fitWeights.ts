import { type Feature, isWithin, type Rule } from '@health/domain/activities/detection/classifier';
import { mean } from '@health/domain/lists';
import type { Example } from './recordings';

const ROUNDS = 150;

/** Adds weights to a rule: ridge logistic regression on the examples within its limits, a feature at a time. */
export function fitWeights(
  examples: readonly Example[],
  rule: Rule,
  features: readonly Feature[],
  ridge: number,
): Rule {
  const rows = examples.filter((example) => rule.limits.every((limit) => isWithin(example.features, limit)));
  const columns = features.map((feature) => {
    const values = rows.map((row) => row.features[feature]);
    const centre = mean(values);
    const scale = Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));
    return {
      feature,
      centre,
      scale,
      ridge,
      weight: 0,
      values: values.map((value) => (value - centre) / scale),
    };
  });
  const intercept = { ridge: 0, weight: 0, values: rows.map(() => 1) };
  const states = rows.map(({ label }) => ({ truth: Number(label === rule.kind), score: 0 }));

  for (let round = 0; round < ROUNDS; round++) {
    for (const column of [intercept, ...columns]) {
      let slope = -column.ridge * column.weight;
      let curvature = column.ridge;
      states.forEach(({ truth, score }, i) => {
        const chance = 1 / (1 + Math.exp(-score));
        const value = column.values[i] ?? 0;
        slope += (truth - chance) * value;
        curvature += chance * (1 - chance) * value ** 2;
      });
      const step = slope / curvature;
      column.weight += step;
      states.forEach((state, i) => (state.score += step * (column.values[i] ?? 0)));
    }
  }

  return {
    ...rule,
    bias: columns.reduce(
      (bias, { weight, centre, scale }) => bias - (weight * centre) / scale,
      intercept.weight,
    ),
    weights: columns.map(({ feature, weight, scale }) => [feature, weight / scale]),
  };
}
