import { sum } from '../lists';

/** Half-open: `startAt` is inside and `endAt` is not. */
export interface Span {
  startAt: number;
  endAt: number;
}

export const lengthMs = ({ startAt, endAt }: Span): number => endAt - startAt;

export const totalMs = (spans: readonly Span[]): number => sum(spans.map(lengthMs));

export const overlapMs = (first: Span, second: Span): number =>
  Math.max(0, Math.min(first.endAt, second.endAt) - Math.max(first.startAt, second.startAt));

export const overlaps = (first: Span, second: Span): boolean => overlapMs(first, second) > 0;

/** How much of `span` lies in any of `others`, which must not overlap each other. */
export const coveredMs = (span: Span, others: readonly Span[]): number =>
  others.reduce((total, other) => total + overlapMs(span, other), 0);

/** What is left of a span once the holes are cut out. Holes may overlap and come in any order. */
export function spansOutside(whole: Span, holes: readonly Span[]): Span[] {
  const left: Span[] = [];
  let { startAt } = whole;
  for (const hole of holes.filter((span) => overlaps(span, whole)).sort((a, b) => a.startAt - b.startAt)) {
    if (hole.startAt > startAt) left.push({ startAt, endAt: hole.startAt });
    startAt = Math.max(startAt, hole.endAt);
  }
  return startAt < whole.endAt ? [...left, { startAt, endAt: whole.endAt }] : left;
}
