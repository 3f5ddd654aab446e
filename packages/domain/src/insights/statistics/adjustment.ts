/** Takes out of a series whatever the calendar alone explains, by least squares. */
export interface Adjustment {
  apply(values: readonly number[]): number[];
  /** The degrees of freedom that this uses up. */
  cost: number;
}

export interface Calendar {
  /** The drift is a line that may bend once in about this many steps of time. */
  bendEvery: number;
  weekdays: boolean;
}

const NEGLIGIBLE = 1e-6;

export const dot = (first: readonly number[], second: readonly number[]): number =>
  first.reduce((total, value, i) => total + value * (second[i] ?? 0), 0);

export const plusMultiple = (values: readonly number[], factor: number, other: readonly number[]): number[] =>
  values.map((value, i) => value + factor * (other[i] ?? 0));

export const isFlat = (adjusted: readonly number[]): boolean => dot(adjusted, adjusted) < NEGLIGIBLE;

function driftColumns(times: readonly number[], bendEvery: number): number[][] {
  const first = Math.min(...times);
  const span = Math.max(...times) - first;
  const pieces = Math.max(1, Math.round(span / bendEvery));
  return Array.from({ length: pieces + 1 }, (_, knot) =>
    times.map((time) => Math.max(0, 1 - Math.abs((pieces * (time - first)) / span - knot))),
  );
}

const weekdayColumns = (times: readonly number[]): number[][] =>
  Array.from({ length: 7 }, (_, weekday) => times.map((time) => Number(time % 7 === weekday)));

/** `times` are distinct whole days or weeks, and may have gaps. */
export function adjustmentFor(times: readonly number[], { bendEvery, weekdays }: Calendar): Adjustment {
  const basis: number[][] = [];
  const apply = (values: readonly number[]): number[] =>
    basis.reduce((rest, axis) => plusMultiple(rest, -dot(rest, axis), axis), [...values]);
  // Gram-Schmidt, which drops a column that a gap has emptied or that others already cover.
  for (const column of [...driftColumns(times, bendEvery), ...(weekdays ? weekdayColumns(times) : [])]) {
    const rest = apply(column);
    const length = Math.sqrt(dot(rest, rest));
    if (!isFlat(rest)) basis.push(rest.map((value) => value / length));
  }
  return { apply, cost: basis.length };
}
