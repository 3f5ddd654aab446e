import { MODERATE } from '../../energy/mets';
import { mean } from '../../lists';
import { MINUTE_MS, SECOND_MS } from '../../time/durations';
import { MOTION_EPOCH_S, type MotionEpoch } from '../../wearables/motionEpoch';
import { type Sample, startOfMinute } from '../../wearables/sample';
import { wornMinutesOf } from '../../wearables/wornMinutes';
import { type ActivityKind, MAX_SESSION_MS } from '../activitySession';
import type { Span } from '../span';
import { classify } from './classifier';
import { fittedRules } from './fittedRules';
import { featuresAround, featuresOf, kindByCadence, type Motion } from './motionFeatures';

/** A stretch of one activity, as the watch's motion shows it. */
export interface Effort extends Span {
  kind: ActivityKind;
  utcOffsetMin: number;
}

export const OPENING_MS = 10 * MINUTE_MS;
const CLOSING_MS = 5 * MINUTE_MS;
// A shorter halt, as at a kerb, leaves the opening minutes continuous.
const BREAK_MS = MINUTE_MS;
const AGREEMENT = 2 / 3;

const EPOCH_MS = MOTION_EPOCH_S * SECOND_MS;
const EPOCHS_PER_MINUTE = MINUTE_MS / EPOCH_MS;

export const classifyEpoch = (epochs: readonly Motion[], index: number): ActivityKind | undefined =>
  classify(featuresAround(epochs, index), fittedRules);

const candidateOf = (epoch: Motion): ActivityKind => kindByCadence(epoch) ?? 'cycle';

/** Judged on these ten minutes alone, so that samples from a later sync cannot undo it. */
function opens(epochs: readonly MotionEpoch[], { kind, startAt, endAt }: Effort): boolean {
  const opening = epochs.filter(({ at }) => at < endAt);
  let activeUntil = startAt;
  for (const epoch of opening) {
    if (candidateOf(epoch) === kind && epoch.at - activeUntil < BREAK_MS) activeUntil = epoch.at + EPOCH_MS;
  }
  const agrees = (index: number): boolean => classifyEpoch(opening, index) === kind;
  return (
    activeUntil >= endAt &&
    agrees(0) &&
    agrees(opening.length - 1) &&
    opening.filter((_, i) => agrees(i)).length >= AGREEMENT * opening.length
  );
}

function minuteFrom(epochs: readonly MotionEpoch[], index: number): MotionEpoch[] {
  const endAt = (epochs[index]?.at ?? 0) + MINUTE_MS;
  return epochs.slice(index, index + EPOCHS_PER_MINUTE).filter(({ at }) => at < endAt);
}

function minuteUntil(epochs: readonly MotionEpoch[], index: number): MotionEpoch[] {
  const afterAt = (epochs[index]?.at ?? 0) - MINUTE_MS;
  return epochs.slice(Math.max(0, index + 1 - EPOCHS_PER_MINUTE), index + 1).filter(({ at }) => at > afterAt);
}

/** Most of a minute must be active, so that a few steps about the house neither begin nor prolong a session. */
function isActive(minute: readonly MotionEpoch[], kind: ActivityKind): boolean {
  const least = AGREEMENT * EPOCHS_PER_MINUTE;
  return kind === 'cycle'
    ? minute.length >= least && classify(featuresOf(minute), fittedRules) === kind
    : minute.filter(kindByCadence).length >= least;
}

const isModerate = (bpm: number, maxHr: number): boolean => bpm * 100 >= MODERATE.maxHrPct * maxHr;

/** The predicate is true if the mean heart rate in the `OPENING_MS` from `startAt` is at least moderate. */
function createExertionPredicate(heartRate: readonly Sample[], maxHr: number): (startAt: number) => boolean {
  const bpmByMinute = new Map(wornMinutesOf([], heartRate).map(({ at, bpm }) => [at, bpm]));
  let cached = { minuteAt: NaN, raised: false };
  return (startAt) => {
    const minuteAt = startOfMinute(startAt);
    if (minuteAt !== cached.minuteAt) {
      const rates = Array.from({ length: OPENING_MS / MINUTE_MS }, (_, i) =>
        bpmByMinute.get(minuteAt + i * MINUTE_MS),
      ).filter((bpm) => bpm !== undefined);
      cached = { minuteAt, raised: rates.length > 0 && isModerate(mean(rates), maxHr) };
    }
    return cached.raised;
  };
}

/** The lookup returns the latest heart rate within `OPENING_MS` before `at`, or 0. `at` must not decrease. */
function createHeartRateLookup(heartRate: readonly Sample[]): (at: number) => number {
  let nextIndex = 0;
  return (at) => {
    while ((heartRate[nextIndex]?.at ?? Infinity) <= at) nextIndex += 1;
    const latest = heartRate[nextIndex - 1];
    return latest && at - latest.at <= OPENING_MS ? latest.value : 0;
  };
}

/**
 * A session opens after 10 continuous minutes of one activity. It closes after 5 minutes of inactivity,
 * or when another opens. Takes samples oldest first.
 */
export function detectEfforts(
  epochs: readonly MotionEpoch[],
  heartRate: readonly Sample[],
  maxHr: number,
): Effort[] {
  // A wrist on a handlebar moves much like one at a keyboard, so a ride also needs a raised pulse.
  const pulseIsRaised = createExertionPredicate(heartRate, maxHr);
  const getLatestBpm = createHeartRateLookup(heartRate);
  const getOpeningEndBpm = createHeartRateLookup(heartRate);
  const efforts: Effort[] = [];
  let open: Effort | undefined;

  epochs.forEach((epoch, i) => {
    const { at, utcOffsetMin } = epoch;
    if (open && at < open.endAt) return;
    if (open && (at - open.endAt >= CLOSING_MS || at + EPOCH_MS - open.startAt > MAX_SESSION_MS))
      open = undefined;

    const kind = candidateOf(epoch);
    const canOpen =
      kind !== 'cycle' ||
      (pulseIsRaised(at) && isModerate(getOpeningEndBpm(at + OPENING_MS - EPOCH_MS), maxHr));
    if (kind !== open?.kind && canOpen && isActive(minuteFrom(epochs, i), kind)) {
      const effort = { kind, startAt: at, endAt: at + OPENING_MS, utcOffsetMin };
      if (opens(epochs.slice(i, i + OPENING_MS / EPOCH_MS), effort)) {
        efforts.push((open = effort));
        return;
      }
    }
    // A change of pace is not inactivity, so steps keep any session open.
    if (!open) return;
    const continuesRide = open.kind === 'cycle' && (canOpen || isModerate(getLatestBpm(at), maxHr));
    if (kind === 'cycle' && !continuesRide) return;
    if (isActive(minuteUntil(epochs, i), kind) || isActive(minuteFrom(epochs, i), kind))
      open.endAt = at + EPOCH_MS;
  });
  return efforts;
}
