import type { Clock } from '@health/domain/time/clock';
import { DAY_MS, MINUTE_MS } from '@health/domain/time/durations';
import { addDays, currentDay, momentOnDay } from '@health/domain/time/localDay';
import { currentMoment, minuteOfDay } from '@health/domain/time/moment';
import type { SimulatedWatch } from './watch/simulatedWatch';
import { type Act, patterns } from './watch/wearer';

const BEDTIME_MIN = 22 * 60 + 45;
const RISING_MIN = 7 * 60 + 10;

const act = (doing: Act['doing'], minutes: number): Act => ({ doing, minutes });

/** Asleep from 23:00 to 02:00 and from 02:30 to 07:00. */
const night = [act('sit', 15), act('sleep', 180), act('sit', 30), act('sleep', 270), act('sit', 10)];

/** A walk at 08:00, a nap at 14:00, an hour on the table and a run at 18:00. */
const day = [
  ...[act('walk', 2), act('sit', 48), act('walk', 25), act('sit', 215), act('walk', 4), act('sit', 116)],
  ...[act('sleep', 40), act('sit', 80), act('unworn', 60), act('sit', 60), act('run', 30), act('sit', 255)],
];

function wearUntilNow(watch: SimulatedWatch, clock: Clock, acts: readonly Act[], startAt: number): void {
  let leftMin = Math.floor((clock.now() - startAt) / MINUTE_MS);
  const lived = acts.map(({ doing, minutes }) =>
    act(doing, Math.min(minutes, minutes + (leftMin -= minutes))),
  );
  watch.wear(
    lived.filter(({ minutes }) => minutes > 0),
    startAt,
  );
}

function lastBedtimeAt(clock: Clock): number {
  const nightIsOver = minuteOfDay(currentMoment(clock)) >= RISING_MIN;
  return momentOnDay(addDays(currentDay(clock), nightIsOver ? -1 : -2), BEDTIME_MIN, clock).at;
}

export const sleepLastNight = (watch: SimulatedWatch, clock: Clock): void =>
  wearUntilNow(watch, clock, night, lastBedtimeAt(clock));

export const liveSinceLastNight = (watch: SimulatedWatch, clock: Clock): void =>
  wearUntilNow(watch, clock, [...night, ...day], lastBedtimeAt(clock));

/** Repeats the daily routine from seven nights ago until `clock.now()`. */
export function wearForWeek(watch: SimulatedWatch, clock: Clock): void {
  const week = Array.from({ length: 7 }, () => [...night, ...day]).flat();
  wearUntilNow(watch, clock, week, lastBedtimeAt(clock) - 6 * DAY_MS);
}

export const walkSteps = (watch: SimulatedWatch, steps: number): void =>
  watch.wear([{ doing: 'walk', minutes: Math.ceil(steps / patterns.walk.stepsPerMin), steps }]);

/** The rest afterwards gives the recovery figure. */
export const exercise = (watch: SimulatedWatch, doing: Act['doing'], minutes: number): void =>
  watch.wear([act(doing, minutes), act('sit', 6)]);
