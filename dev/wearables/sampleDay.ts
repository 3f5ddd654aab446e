import type { Effort } from '@health/domain/activities/detection/detectEfforts';
import { MINUTE_MS, SECOND_MS } from '@health/domain/time/durations';
import { addDays, type LocalDay, momentOnDay } from '@health/domain/time/localDay';
import { type Sample, startOfMinute } from '@health/domain/wearables/sample';
import { sampleWorkoutsOn } from '../sample/sampleActivities';
import { dayNumberOf, diceFor, type SamplePlan } from '../sample/samplePlan';
import { generateSampleNight } from '../sleep/sampleNight';
import { patterns } from './watch/wearer';

// The watch app's duty cycle.
const REST_SAMPLE_INTERVAL_MS = 2 * MINUTE_MS;
const EXERCISE_SAMPLE_INTERVAL_MS = 5 * SECOND_MS;
const RECOVERY_MS = 2 * MINUTE_MS;

const HEART_RATE_TIME_CONSTANT_MS = 150 * SECOND_MS;
const AWAKE_EXTRA_BPM = 15;
const BPM_PER_STEP_PER_MIN = 0.28;

/** Exponential rise from `baseBpm` during the workout, and exponential decay after it. */
function getWorkoutBpm(workout: Effort, at: number, baseBpm: number): number {
  const rise = 1 - Math.exp((workout.startAt - at) / HEART_RATE_TIME_CONSTANT_MS);
  const decay = Math.exp(Math.min(0, workout.endAt - at) / HEART_RATE_TIME_CONSTANT_MS);
  const terrainFactor = 0.94 + 0.1 * Math.sin(Math.min(at, workout.endAt) / (2 * MINUTE_MS));
  return baseBpm + (patterns[workout.kind].bpm - baseBpm) * terrainFactor * rise * decay;
}

/** The steps and heart rate that a watch worn for all of `day` would log, up to `plan.clock.now()`. */
export function generateSampleDay(
  day: LocalDay,
  plan: SamplePlan,
  restSampleIntervalMs = REST_SAMPLE_INTERVAL_MS,
): { steps: Sample[]; hr: Sample[] } {
  const { clock } = plan;
  const { next, normal } = diceFor(plan, 'wearables', day);
  const start = momentOnDay(day, 0, clock);
  const end = momentOnDay(addDays(day, 1), 0, clock);
  const lastNight = generateSampleNight(day, plan);
  const nextBedtimeAt = generateSampleNight(addDays(day, 1), plan).startAt;
  const workouts = sampleWorkoutsOn(day, plan);
  const sleepDeficitMin = 450 - lastNight.asleepMin;
  const sleepingBpm = normal(64 + 2 * Math.sin(dayNumberOf(day) / 60) + sleepDeficitMin / 25, 1);
  const awakeBpm = sleepingBpm + AWAKE_EXTRA_BPM;
  const walkProbability = 0.015 + 0.015 * next();

  const hasOffsetChange = start.utcOffsetMin !== end.utcOffsetMin;
  const createSample = (at: number, value: number): Sample => ({
    at,
    utcOffsetMin: hasOffsetChange ? clock.utcOffsetMinAt(at) : start.utcOffsetMin,
    value: Math.round(value),
  });

  const steps: Sample[] = [];
  const hr: Sample[] = [];
  const endAt = Math.min(end.at, startOfMinute(clock.now()));
  let walkEndAt = 0;
  for (let at = start.at; at < endAt; at += MINUTE_MS) {
    const workout = workouts.find((span) => at >= span.startAt && at < span.endAt + RECOVERY_MS);
    if (workout) {
      const cadence = at < workout.endAt ? patterns[workout.kind].stepsPerMin : 0;
      steps.push(createSample(at, cadence * normal(1, 0.02)));
      for (let sampleAt = at; sampleAt < at + MINUTE_MS; sampleAt += EXERCISE_SAMPLE_INTERVAL_MS)
        hr.push(createSample(sampleAt, normal(getWorkoutBpm(workout, sampleAt, awakeBpm), 1)));
      continue;
    }
    const isInBed = (at >= lastNight.startAt && at < lastNight.endAt) || at >= nextBedtimeAt;
    if (!isInBed && next() < walkProbability) walkEndAt = at + Math.ceil(7 * next()) * MINUTE_MS;
    const stepCount = !isInBed && at < walkEndAt ? 25 + 80 * next() : 0;
    steps.push(createSample(at, stepCount));
    const meanBpm = isInBed ? sleepingBpm : awakeBpm + BPM_PER_STEP_PER_MIN * stepCount;
    if (at % restSampleIntervalMs === 0) hr.push(createSample(at, normal(meanBpm, isInBed ? 1.5 : 4)));
  }
  return { steps, hr };
}
