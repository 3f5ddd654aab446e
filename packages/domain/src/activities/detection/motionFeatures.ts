import { RUNNING_STEPS_PER_MIN } from '../../energy/mets';
import { MOTION_EPOCH_S, type MotionEpoch } from '../../wearables/motionEpoch';
import { ascending, quantile } from '../quantile';

export type Motion = Pick<MotionEpoch, 'steps' | 'intensityMg' | 'tiltDeg'>;

/** What a stretch of wrist motion is like. Quantiles ignore a glance at the watch or a wave. */
export interface MotionFeatures {
  /** The shares of epochs at a walking and at a running cadence. */
  walkingShare: number;
  runningShare: number;
  /** The interquartile range of steps an epoch, while stepping. */
  stepSpread: number;
  /** The median. */
  intensityMg: number;
  logIntensity: number;
  /** The calmest tenth's intensity over the median: 1 for motion that never lets up. */
  steadiness: number;
  /** The lower quartile. */
  lowTiltDeg: number;
  logLeastTilt: number;
  logMedianTilt: number;
}

const WALKING_STEPS_PER_MIN = 60;

// Two minutes either side.
const WINDOW_REACH = 12;

export function kindByCadence({ steps }: Motion): 'walk' | 'run' | undefined {
  const stepsPerMin = (steps * 60) / MOTION_EPOCH_S;
  if (stepsPerMin >= RUNNING_STEPS_PER_MIN) return 'run';
  return stepsPerMin >= WALKING_STEPS_PER_MIN ? 'walk' : undefined;
}

export function featuresOf(epochs: readonly Motion[]): MotionFeatures {
  const shareOf = (kind: string): number =>
    epochs.filter((epoch) => kindByCadence(epoch) === kind).length / epochs.length;
  const steps = ascending(epochs.map((epoch) => epoch.steps).filter((count) => count > 0));
  const intensities = ascending(epochs.map(({ intensityMg }) => intensityMg));
  const tilts = ascending(epochs.map(({ tiltDeg }) => tiltDeg));
  const intensityMg = quantile(intensities, 0.5);
  return {
    walkingShare: shareOf('walk'),
    runningShare: shareOf('run'),
    stepSpread: quantile(steps, 0.75) - quantile(steps, 0.25),
    intensityMg,
    logIntensity: Math.log(intensityMg + 1),
    steadiness: quantile(intensities, 0.1) / Math.max(1, intensityMg),
    lowTiltDeg: quantile(tilts, 0.25),
    logLeastTilt: Math.log(quantile(tilts, 0.1) + 0.1),
    logMedianTilt: Math.log(quantile(tilts, 0.5) + 0.1),
  };
}

export const featuresAround = (epochs: readonly Motion[], index: number): MotionFeatures =>
  featuresOf(epochs.slice(Math.max(0, index - WINDOW_REACH), index + WINDOW_REACH + 1));
