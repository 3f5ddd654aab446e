export const ascending = (values: number[]): number[] => values.sort((a, b) => a - b);

/** The nearest of the sorted values, or 0 if there are none. */
export const quantile = (sorted: readonly number[], share: number): number =>
  sorted[Math.round(share * (sorted.length - 1))] ?? 0;
