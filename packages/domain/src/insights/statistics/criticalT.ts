import { probit } from 'simple-statistics';

/**
 * The size of Student's t that luck alone passes, in either direction, with this chance.
 * Wallace's approximation takes the fractional degrees of freedom that autocorrelation leaves.
 */
export function criticalT(chance: number, freedom: number): number {
  const z = (probit(1 - chance / 2) * (8 * freedom + 3)) / (8 * freedom + 1);
  return Math.sqrt(freedom * Math.expm1(z ** 2 / freedom));
}

/** Half the width of a 95% interval. */
export const marginOf = (standardError: number, freedom: number): number =>
  standardError * criticalT(0.05, freedom);
