import { MINUTE_MS } from '../time/durations';
import type { Moment } from '../time/moment';
import type { Span } from './span';

/** What was worn measured in the minute that begins at `at`. A watch measures motion in six 10-second epochs. */
export interface MinuteSample extends Moment {
  steps?: number;
  bpm?: number;
  /** The steps of the busiest epoch. */
  peakSteps?: number;
  /** Mean amplitude deviation of acceleration, in thousandths of g. */
  intensityMg?: number;
  /** The intensity of the calmest epoch. */
  leastIntensityMg?: number;
  /** How far the wrist turned from its mean direction in the steadiest epoch. */
  leastTiltDeg?: number;
}

export interface HeartSample {
  at: number;
  bpm: number;
}

export const spanOfMinute = ({ at }: { at: number }): Span => ({ startAt: at, endAt: at + MINUTE_MS });
