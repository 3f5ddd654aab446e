import type { Span } from '@health/domain/activities/span';
import { sleepIdAt } from '@health/domain/sleep/detectSleep';
import type { SleepNight } from '@health/domain/sleep/sleepNight';
import { figuresOf } from '@health/domain/sleep/timeline';
import { MINUTE_MS } from '@health/domain/time/durations';
import { addDays, type LocalDay, midnightOf, momentOnDay } from '@health/domain/time/localDay';
import { sampleWorkoutsOn } from '../sample/sampleActivities';
import { diceFor, type SamplePlan } from '../sample/samplePlan';

const EPOCH_S = 60;

const isWeekend = (day: LocalDay): boolean => [0, 6].includes(new Date(midnightOf(day)).getUTCDay());

/** The night that ends on `day`. It is longer and less fragmented after a workout, so insights have a correlation to find. */
export function generateSampleNight(day: LocalDay, plan: SamplePlan): SleepNight & Span {
  const { next, normal } = diceFor(plan, 'sleep', day);
  const followsWorkout = sampleWorkoutsOn(addDays(day, -1), plan).length > 0;
  const meanBedtimeMin = (followsWorkout ? -100 : -70) + (isWeekend(day) ? 30 : 0);
  const start = momentOnDay(day, Math.round(normal(meanBedtimeMin, 22)), plan.clock);
  const end = momentOnDay(day, 6 * 60 + 20 + Math.floor(25 * next()), plan.clock);

  const minuteCount = (end.at - start.at) / MINUTE_MS;
  const isAsleep = new Array<boolean>(minuteCount).fill(true);
  isAsleep.fill(false, 0, 6 + Math.floor(18 * next()));
  isAsleep.fill(false, minuteCount - 2 - Math.floor(8 * next()));
  const interruptionCount = (followsWorkout ? 2 : 4) + Math.floor(3 * next());
  for (let index = 0; index < interruptionCount; index++) {
    const startIndex = 45 + Math.floor((minuteCount - 90) * next());
    isAsleep.fill(false, startIndex, startIndex + 1 + Math.floor(24 * next() ** 3));
  }

  return {
    id: sleepIdAt(start.at),
    date: day,
    startAt: start.at,
    endAt: end.at,
    utcOffsetMin: end.utcOffsetMin,
    ...(start.utcOffsetMin !== end.utcOffsetMin && { startUtcOffsetMin: start.utcOffsetMin }),
    ...figuresOf(isAsleep, EPOCH_S),
  };
}
