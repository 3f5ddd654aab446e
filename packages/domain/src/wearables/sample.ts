import type { Span } from '../activities/span';
import { type Bounds, metrics } from '../metrics/catalogue';
import { MINUTE_MS } from '../time/durations';
import type { Moment } from '../time/moment';

/** A whole number at a whole second. One that covers a stretch of time is dated by its start. */
export interface Sample extends Moment {
  value: number;
}

/** A value outside its stream's bounds is impossible, and is not stored. */
export const streamBounds = {
  /** Steps in one minute. A minute with no sample was not observed; a still one holds 0. */
  steps: metrics.steps.bounds,
  /** Steps since midnight, as a band reported them. */
  stepCounter: metrics.steps.bounds,
  hr: metrics.hr.bounds,
  /** Wrist movement in 30 seconds, in the watch's own unit, while it was worn. */
  movement: { min: 0, max: 1_000_000 },
  // The three signals of a MotionEpoch.
  epochSteps: { min: 0, max: 60 },
  intensityMg: { min: 0, max: 8000 },
  tiltDecideg: { min: 0, max: 1800 },
} satisfies Record<string, Bounds>;

export const MOVEMENT_EPOCH_S = 30;

export type Stream = keyof typeof streamBounds;

export const streams = Object.keys(streamBounds) as Stream[];

export type SamplesByStream = Partial<Record<Stream, readonly Sample[]>>;

/** Where several sources saw the same minute, the first in this list wins it. */
export const sampleSources = ['heartRateStrap', 'watch', 'band', 'import'] as const;

export interface SampleOrigin {
  source: (typeof sampleSources)[number];
  /** The device's id, or the import's. */
  sourceId: string;
}

export const isPossible = (stream: Stream, value: number): boolean =>
  value >= streamBounds[stream].min && value <= streamBounds[stream].max;

export const startOfMinute = (at: number): number => Math.floor(at / MINUTE_MS) * MINUTE_MS;

export const within = <Timed extends { at: number }>(
  items: readonly Timed[],
  { startAt, endAt }: Span,
): Timed[] => items.filter(({ at }) => at >= startAt && at < endAt);

/** Joins spans that lie no more than `gapMs` apart. Earliest first. */
export function joinSpans(spans: readonly Span[], gapMs = 0): Span[] {
  const joined: Span[] = [];
  for (const { startAt, endAt } of [...spans].sort((a, b) => a.startAt - b.startAt)) {
    const last = joined.at(-1);
    if (last && startAt - last.endAt <= gapMs) last.endAt = Math.max(last.endAt, endAt);
    else joined.push({ startAt, endAt });
  }
  return joined;
}
