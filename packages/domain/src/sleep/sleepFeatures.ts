import { mean } from '../lists';

export const sleepFeatures = ['constant', 'settling', 'thisMinute', 'nearby', 'earlier'] as const;

export type SleepFeatures = Record<(typeof sleepFeatures)[number], number>;

// Sleepers differ in how often they stir. Beyond these shares of epochs, it says more about the night than the sleeper.
const USUAL_MOVING_SHARE = { min: 0.03, max: 0.1 };

/** Movement relative to the rest of that night, so the watch's unit drops out. The root keeps one jolt from ruling. */
function relativeMovement(movement: readonly (number | null)[]): number[] {
  const sizes = movement.map((value) => (value && value > 0 ? Math.sqrt(Math.sqrt(value)) : 0));
  const moving = sizes.filter((size) => size > 0);
  if (moving.length === 0) return sizes;
  const share = Math.min(
    USUAL_MOVING_SHARE.max,
    Math.max(USUAL_MOVING_SHARE.min, moving.length / sizes.length),
  );
  const usual = mean(moving) * share;
  return sizes.map((size) => size / usual);
}

/** A running mean in which each value fades over this many epochs. */
function faded(values: readonly number[], epochs: number, direction: 'forwards' | 'backwards'): number[] {
  const kept = Math.exp(-1 / epochs);
  const means = [...values];
  const step = direction === 'forwards' ? 1 : -1;
  let running = 0;
  for (let i = step > 0 ? 0 : values.length - 1; i >= 0 && i < values.length; i += step)
    means[i] = running = kept * running + (1 - kept) * (values[i] ?? 0);
  return means;
}

/** Takes the epochs of one time in bed, with `null` for a gap. */
export function sleepFeaturesOf(movement: readonly (number | null)[], epochS: number): SleepFeatures[] {
  const relative = relativeMovement(movement);
  const epochsIn = (minutes: number): number => (minutes * 60) / epochS;
  const before = (minutes: number): number[] => faded(relative, epochsIn(minutes), 'forwards');
  const after = (minutes: number): number[] => faded(relative, epochsIn(minutes), 'backwards');
  const [justBefore, justAfter, nearBefore, nearAfter, earlier] = [
    before(0.5),
    after(0.5),
    before(4),
    after(4),
    before(10),
  ];
  return relative.map((_, i) => ({
    constant: 1,
    settling: Math.exp(-i / epochsIn(10)),
    thisMinute: Math.sqrt((justBefore[i] ?? 0) + (justAfter[i] ?? 0)),
    nearby: Math.sqrt((nearBefore[i] ?? 0) + (nearAfter[i] ?? 0)),
    earlier: Math.sqrt(earlier[i] ?? 0),
  }));
}
