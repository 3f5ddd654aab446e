/** Rounds as a person would. The nudge keeps 24.95, stored as 24.9499…, from rounding down. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale * (1 + 4 * Number.EPSILON)) / scale + 0;
}
