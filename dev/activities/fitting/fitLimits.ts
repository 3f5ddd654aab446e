import {
  type Feature,
  isWithin,
  type Limit,
  type Rule,
} from '@health/domain/activities/detection/classifier';
import type { Example } from './recordings';

type Side = readonly [Feature, Limit[1]];

const ROUNDS = 3;
const NEARLY_BEST = 0.02;

/** The middle of the values whose F1 is nearly the best, which carries over to new people better than the best. */
function bestLimit(rows: readonly Example[], kind: string, total: number, [feature, side]: Side): Limit {
  const sign = side === '>=' ? -1 : 1;
  const sorted = [...rows].sort((a, b) => sign * (a.features[feature] - b.features[feature]));
  let found = 0;
  const cuts = sorted.flatMap(({ label, features }, i) => {
    if (label === kind) found += 1;
    const [value, next] = [features[feature], sorted[i + 1]?.features[feature]];
    return value === next ? [] : { value, next: next ?? value, f1: (2 * found) / (i + 1 + total) };
  });
  const best = Math.max(...cuts.map(({ f1 }) => f1));
  const good = cuts.filter(({ f1 }) => f1 >= best - NEARLY_BEST);
  return [feature, side, ((good[0]?.value ?? 0) + (good.at(-1)?.next ?? 0)) / 2];
}

/** Adds limits to a rule, moving each in turn while the others hold still. */
export function fitLimits(examples: readonly Example[], rule: Rule, sides: readonly Side[]): Rule {
  const total = examples.filter(({ label }) => label === rule.kind).length;
  const fitted: Limit[] = [];
  for (let round = 0; round < ROUNDS; round++) {
    sides.forEach((side, i) => {
      const others = [...rule.limits, ...fitted.filter((_, j) => j !== i)];
      const rows = examples.filter(({ features }) => others.every((limit) => isWithin(features, limit)));
      fitted[i] = bestLimit(rows, rule.kind, total, side);
    });
  }
  return { ...rule, limits: [...rule.limits, ...fitted] };
}
