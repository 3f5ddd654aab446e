import { activeSpansOf, type ActivityKind, type ActivitySession } from '../activities/activitySession';
import { coveredMs, totalMs } from '../activities/span';
import { maxHrOf } from '../heart/zones';
import { MINUTE_MS } from '../time/durations';
import type { WornMinute } from '../wearables/wornMinutes';
import { type Body, rateAtCadence, rateAtHeartRate, rateAtMet, restingRate } from './burnRates';
import { EXERCISE_MAX_HR_PCT, metAtOwnPace, metAtSpeed } from './mets';

type Exercise = Pick<
  ActivitySession,
  'kind' | 'startAt' | 'endAt' | 'pauses' | 'distanceM' | 'movingS' | 'untrackedS'
>;

function measuredRate(kind: ActivityKind, { steps, bpm = 0 }: WornMinute, body: Body): number | undefined {
  // The heart-rate formula was fitted on hard exercise, and reads high for a walk.
  if (kind === 'walk' && steps > 0) return rateAtCadence(steps, body);
  if (bpm * 100 >= EXERCISE_MAX_HR_PCT * maxHrOf(body.person)) return rateAtHeartRate(bpm, body);
  return kind === 'run' && steps > 0 ? rateAtCadence(steps, body) : undefined;
}

/** All the energy of a session, resting burn included: by speed, else by what was worn, else by its kind. */
export function estimateSessionKcal(exercise: Exercise, minutes: readonly WornMinute[], body: Body): number {
  const { kind, distanceM = 0, movingS = 0, untrackedS = 0 } = exercise;
  const active = activeSpansOf(exercise);
  const totalMin = totalMs(active) / MINUTE_MS;
  const resting = restingRate(body);

  let measuredMin = 0;
  let measuredKcal = 0;
  for (const minute of minutes) {
    const rate = measuredRate(kind, minute, body);
    if (rate === undefined) continue;
    const share = coveredMs({ startAt: minute.at, endAt: minute.at + MINUTE_MS }, active) / MINUTE_MS;
    measuredMin += share;
    measuredKcal += share * Math.max(resting, rate);
  }

  const movingMin = Math.min(totalMin, movingS / 60);
  // A route with less moving time than this indicates a treadmill or a lost signal.
  if (movingMin > Math.max(measuredMin / 2, totalMin / 10)) {
    const met = metAtSpeed(kind, (3.6 * distanceM) / movingS);
    // Untracked time counts at the route's speed, up to the exercise time that a wearable measured.
    const maxExerciseMin = measuredMin > 0 ? Math.max(movingMin, measuredMin) : totalMin;
    const exerciseMin = Math.min(maxExerciseMin, movingMin + untrackedS / 60);
    return exerciseMin * rateAtMet(met, body) + (totalMin - exerciseMin) * resting;
  }
  // Where steps were being counted, a minute without any was a rest.
  const rested = kind !== 'cycle' && measuredMin > totalMin / 2 && minutes.some(({ steps }) => steps > 0);
  return measuredKcal + (totalMin - measuredMin) * (rested ? resting : rateAtMet(metAtOwnPace[kind], body));
}
